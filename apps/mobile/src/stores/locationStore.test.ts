import { CHICAGO, FIXED_CITIES, NEW_YORK, UNCOVERED_POSITION } from '../../dev/fixedPlaces';
import { buildPlace } from '../../test/builders';
import { startStores, type StoreHarness } from '../../test/startStores';
import { advanceTime, createPendingPromise, resolveAfter } from '../../test/time';
import { ApiError } from '../services/apiTypes';

const CHICAGO_LOCATION = { ...CHICAGO, name: 'Chicago' };
const WITHOUT_LOCATION = { permissions: { location: 'denied' } } as const;

async function typeLocation(app: StoreHarness, query: string) {
  app.location.setQuery(query);
  await advanceTime(250);
}

describe('the device’s position', () => {
  test.each([
    [120_000, 1],
    [120_001, 2],
  ])('after %i ms has been read %i times', async (ageMs, expectedCount) => {
    const app = await startStores();
    await app.typeRequest('ramen');

    await advanceTime(ageMs);
    await app.typeRequest('tacos');

    expect(app.services.location.getCurrentPosition).toHaveBeenCalledTimes(expectedCount);
  });

  test('is read while the request is interpreted', async () => {
    const app = await startStores();
    app.services.api.interpretTranscript.mockImplementation(createPendingPromise);

    await app.typeRequest('ramen');

    expect(app.services.location.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  test('gives an error when it does not arrive', async () => {
    const app = await startStores();
    app.services.location.getCurrentPosition.mockImplementation(createPendingPromise);

    await app.typeRequest('ramen');
    await advanceTime(10_000);

    expect(app.getSession()).toMatchObject({ errorKind: 'location_unavailable' });
  });

  test('is read again on Retry', async () => {
    const app = await startStores();
    app.services.location.getCurrentPosition.mockRejectedValue(new Error('no provider'));
    await app.typeRequest('ramen');

    app.services.location.getCurrentPosition.mockResolvedValue(NEW_YORK);
    app.session.retrySearch();
    await advanceTime();

    expect(app.getSession().status).toBe('results');
  });

  test('has its permission requested by the first search that needs it', async () => {
    const app = await startStores({ permissions: { location: 'undetermined' } });
    await app.typeRequest('ramen');
    expect(app.getLastPlaceQuery()).toMatchObject(NEW_YORK);
  });
});

describe('suggestions', () => {
  test('are requested once typing pauses', async () => {
    const app = await startStores();

    app.location.setQuery('C');
    await typeLocation(app, 'Chi');

    expect(app.services.api.geocodeLocation).toHaveBeenCalledTimes(1);
    expect(app.location.getState().suggestions).toMatchObject([CHICAGO_LOCATION]);
  });

  test('for an earlier query never replace later ones', async () => {
    const app = await startStores();
    app.services.api.geocodeLocation.mockReturnValueOnce(
      resolveAfter(2000).then(() => FIXED_CITIES),
    );

    await typeLocation(app, 'New');
    await typeLocation(app, 'Chi');
    await advanceTime(2000);

    expect(app.location.getState().suggestions).toMatchObject([CHICAGO_LOCATION]);
  });

  test('report an unknown location', async () => {
    const app = await startStores();
    await typeLocation(app, 'Atlantis');
    expect(app.location.getState().suggestionStatus).toBe('unknown');
  });

  test('report a failed request', async () => {
    const app = await startStores();
    app.services.api.geocodeLocation.mockRejectedValue(new ApiError('refused', 'status 500'));
    await typeLocation(app, 'Chicago');
    expect(app.location.getState().suggestionStatus).toBe('failed');
  });
});

describe('without the location permission', () => {
  test('a search asks for a location', async () => {
    const app = await startStores(WITHOUT_LOCATION);
    await app.typeRequest('tacos');
    expect(app.getSession()).toMatchObject({ errorKind: 'location_required' });
  });

  test('choosing a location resumes the search', async () => {
    const app = await startStores(WITHOUT_LOCATION);
    await app.typeRequest('tacos');

    app.location.selectLocation(buildPlace(CHICAGO_LOCATION));
    await advanceTime();

    expect(app.getResultNames()).toContain('Lakeshore Taqueria');
  });

  test('granting the permission resumes the search', async () => {
    const app = await startStores(WITHOUT_LOCATION);
    await app.typeRequest('tacos');

    app.services.permissions.statuses.location = 'granted';
    await app.setAppActive(true);

    expect(app.getResultNames()).toContain('Casa Verde');
  });

  test('unknown text in the location field stops the search', async () => {
    const app = await startStores({
      ...WITHOUT_LOCATION,
      settings: { typedLocation: CHICAGO_LOCATION },
    });

    app.location.setQuery('Atlantis');
    await app.typeRequest('tacos');

    expect(app.getSession()).toMatchObject({ errorKind: 'location_unknown' });
  });
});

describe('a typed location', () => {
  test.each([
    ['denied', CHICAGO],
    ['undetermined', CHICAGO],
    ['granted', NEW_YORK],
  ] as const)(
    'after a restart with the permission %s gives %j',
    async (location, expectedOrigin) => {
      const app = await startStores({
        permissions: { location },
        settings: { typedLocation: CHICAGO_LOCATION },
      });
      await app.typeRequest('tacos');
      expect(app.getLastPlaceQuery()).toMatchObject(expectedOrigin);
    },
  );

  test('outlasts a return to the foreground', async () => {
    const app = await startStores();
    app.location.selectLocation(buildPlace(CHICAGO_LOCATION));

    await app.setAppActive(true);
    await app.typeRequest('tacos');

    expect(app.getLastPlaceQuery()).toMatchObject(CHICAGO);
  });

  test('moves a search from an area without data to a covered city', async () => {
    const app = await startStores({ position: UNCOVERED_POSITION });
    await app.typeRequest('tacos');
    expect(app.getSession()).toMatchObject({ status: 'empty', coverage: { isCovered: false } });

    app.location.selectLocation(buildPlace(CHICAGO_LOCATION));
    await advanceTime();

    expect(app.getResultNames()).toContain('Lakeshore Taqueria');
  });
});
