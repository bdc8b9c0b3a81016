import { CHICAGO, NEW_YORK } from '../../dev/fixedPlaces';
import { buildIntent, buildPlace, buildSearch } from '../../test/builders';
import { createFakeApi } from '../../test/fakeServices';
import { advanceTime, createPendingPromise, installFakeClock } from '../../test/time';
import { ApiError, type Intent } from '../services/apiTypes';
import { runSearch, type SearchEnvironment } from './pipeline';

function searchRamen(environment: Partial<SearchEnvironment>, intent: Partial<Intent> = {}) {
  return runSearch(
    buildSearch({ intent: buildIntent({ cuisine: 'ramen', ...intent }) }),
    {
      api: createFakeApi(),
      settingsRadiusKm: 1,
      resolveOrigin: async () => ({ origin: { ...NEW_YORK, name: null } }),
      ...environment,
    },
    new AbortController().signal,
  );
}

/** Returns an API with one ramen place at each distance. The distance is the place's id. */
function createRamenApi(...distancesM: number[]) {
  return createFakeApi(
    distancesM.map(distanceM =>
      buildPlace({ placeId: `${distanceM}`, types: ['ramen'], distanceM }),
    ),
  );
}

function matchResults(...placeIds: string[]) {
  return placeIds.map(placeId => ({ place: { placeId } }));
}

beforeEach(installFakeClock);

test('every filter of the intent reaches the place search', async () => {
  const api = createRamenApi();
  const filters: Partial<Intent> = {
    excludedTerms: ['pork'],
    dietary: ['halal'],
    amenities: ['wifi'],
    minPriceLevel: 2,
    maxPriceLevel: 3,
    minRating: 4,
    openNow: true,
    openLate: true,
    openAt: 'sunday 07:00',
    radiusKm: 3,
    sortBy: 'distance',
  };

  await searchRamen({ api }, { ...filters, keywords: ['gyoza'] });

  expect(api.searchPlaces.mock.lastCall?.[0]).toEqual({
    ...NEW_YORK,
    ...filters,
    text: 'ramen gyoza',
  });
});

test('the best three are shown and the rest are kept', async () => {
  expect(await searchRamen({ api: createRamenApi(400, 300, 200, 100) })).toMatchObject({
    results: matchResults('100', '200', '300'),
    remainingCandidates: matchResults('400'),
  });
});

describe('relevance', () => {
  test('changes the order', async () => {
    const api = createRamenApi(100, 200);
    api.interpretTranscript.mockResolvedValue({
      intent: buildIntent(),
      relevance: { '100': 0.4, '200': 1 },
      isFollowUp: false,
      hasKnownTerms: true,
    });
    expect(await searchRamen({ api })).toMatchObject({ results: matchResults('200', '100') });
  });

  test('is not needed for results', async () => {
    const api = createRamenApi(100);
    api.interpretTranscript.mockRejectedValue(new ApiError('refused', 'status 500'));
    expect(await searchRamen({ api })).toMatchObject({ results: matchResults('100') });
  });
});

describe('the radius', () => {
  test('stays when it gives three places', async () => {
    const outcome = await searchRamen({ api: createRamenApi(100, 200, 300, 1500) });
    expect(outcome).toMatchObject({ search: { searchedRadiusKm: 1 }, remainingCandidates: [] });
  });

  test('doubles once when it gives fewer', async () => {
    expect(await searchRamen({ api: createRamenApi(400, 1600, 2500) })).toMatchObject({
      search: { requestedRadiusKm: 1, searchedRadiusKm: 2 },
      results: matchResults('400', '1600'),
    });
  });

  test('does not double when the request states it', async () => {
    const outcome = await searchRamen({ api: createRamenApi(400, 800) }, { radiusKm: 0.5 });
    expect(outcome).toMatchObject({ results: matchResults('400') });
  });
});

describe('a spoken location', () => {
  test('moves the search', async () => {
    const outcome = await searchRamen({}, { locationQuery: 'chicago' });
    expect(outcome).toMatchObject({ search: { origin: CHICAGO, unknownLocation: null } });
  });

  test.each([
    ['new york', 'New York'],
    ['chicago', 'Chicago, Illinois'],
  ])('has its area in its name only when distant: %s', async (locationQuery, name) => {
    expect(await searchRamen({}, { locationQuery })).toMatchObject({
      search: { origin: { name } },
    });
  });

  test('keeps the current origin when it is unknown', async () => {
    const outcome = await searchRamen({}, { locationQuery: 'atlantis' });
    expect(outcome).toMatchObject({ search: { origin: NEW_YORK, unknownLocation: 'atlantis' } });
  });

  test.each([
    ['chinatown', NEW_YORK],
    ['chinatown chicago', CHICAGO],
  ])('reaches a distant neighborhood only with its city: %s', async (locationQuery, origin) => {
    const api = createFakeApi();
    api.geocodeLocation.mockResolvedValue([
      buildPlace({ ...CHICAGO, name: 'Chinatown', types: ['neighborhood'] }),
    ]);
    expect(await searchRamen({ api }, { locationQuery })).toMatchObject({ search: { origin } });
  });

  test('is reported as unknown when there is no other origin', async () => {
    const outcome = await searchRamen(
      { resolveOrigin: async () => ({ origin: null, errorKind: 'location_required' }) },
      { locationQuery: 'atlantis' },
    );
    expect(outcome).toMatchObject({ errorKind: 'location_unknown' });
  });

  test('needs no position of the device', async () => {
    const outcome = await searchRamen(
      { resolveOrigin: async () => ({ origin: null, errorKind: 'location_required' }) },
      { locationQuery: 'new york' },
    );
    expect(outcome.status).toBe('results');
  });
});

describe('failures', () => {
  test('a place search times out after 8 s', async () => {
    const api = createRamenApi();
    api.searchPlaces.mockImplementation(createPendingPromise);
    const handleOutcome = jest.fn();
    searchRamen({ api }).then(handleOutcome);

    await advanceTime(7999);
    expect(handleOutcome).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(handleOutcome).toHaveBeenCalledWith(expect.objectContaining({ errorKind: 'timeout' }));
  });

  test.each(['unreachable', 'rate_limited', 'refused'] as const)(
    '%s is an error',
    async errorKind => {
      const api = createRamenApi();
      api.searchPlaces.mockRejectedValue(new ApiError(errorKind, 'test failure'));
      expect(await searchRamen({ api })).toMatchObject({ status: 'error', errorKind });
    },
  );

  test('a failed coverage request still gives the Empty state', async () => {
    const api = createRamenApi();
    api.getCoverage.mockRejectedValue(new ApiError('refused', 'status 500'));
    expect(await searchRamen({ api })).toMatchObject({ status: 'empty', coverage: null });
  });
});
