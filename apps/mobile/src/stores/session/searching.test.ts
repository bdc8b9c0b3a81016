import { CHICAGO } from '../../../dev/fixedPlaces';
import { buildHistoryEntry, buildPlace } from '../../../test/builders';
import { startStores, type StoreHarness } from '../../../test/startStores';
import { advanceTime, createPendingPromise, resolveAfter } from '../../../test/time';
import { ApiError } from '../../services/apiTypes';

const REFUSAL = new ApiError('refused', 'status 500');

async function rerunLatestEntry(app: StoreHarness) {
  app.history.getState().entries.slice(0, 1).forEach(app.session.rerunHistoryEntry);
  await advanceTime();
}

async function widenSearch(app: StoreHarness) {
  app.session.widenSearch();
  await advanceTime();
}

test('a spoken search passes through every state', async () => {
  const app = await startStores();
  const statuses = new Set<string>();
  app.session.subscribe(({ session }) => statuses.add(session.status));

  await app.sayRequest('ramen');

  expect([...statuses].join(' ')).toBe(
    'idle listening transcribing interpreting searching results',
  );
});

test('a late response does not replace newer results', async () => {
  const app = await startStores();
  app.services.api.searchPlaces.mockReturnValueOnce(resolveAfter(3000).then(() => [buildPlace()]));

  await app.typeRequest('ramen');
  await app.typeRequest('tacos');
  await advanceTime(3000);

  expect(app.getSession()).toMatchObject({ search: { transcript: 'tacos' } });
});

test('resetting the session aborts its request', async () => {
  const app = await startStores();
  app.services.api.searchPlaces.mockImplementation(createPendingPromise);
  await app.typeRequest('ramen');

  app.session.resetSession();
  await advanceTime();

  expect(app.services.api.searchPlaces.mock.lastCall?.[1].aborted).toBe(true);
});

test('a search continues in the background', async () => {
  const app = await startStores();
  app.session.submitText('ramen');
  await app.setAppActive(false);
  expect(app.getSession().status).toBe('results');
});

test('a request over 500 characters is refused without a network request', async () => {
  const app = await startStores();

  await app.typeRequest('a'.repeat(501));

  expect(app.presenter.showToast).toHaveBeenCalledWith(expect.stringContaining('too long'));
  expect(app.services.api.interpretTranscript).not.toHaveBeenCalled();
});

describe('when interpretation fails', () => {
  test('the transcript is the search text', async () => {
    const app = await startStores();
    app.services.api.interpretTranscript.mockRejectedValue(REFUSAL);

    await app.typeRequest('good ramen nearby');

    expect(app.getLastPlaceQuery()?.text).toBe('good ramen nearby');
  });

  test('by timeout, results follow after 6 s with no wait for relevance', async () => {
    const app = await startStores();
    app.services.api.interpretTranscript.mockImplementation(createPendingPromise);

    await app.typeRequest('ramen');
    await advanceTime(5999);
    expect(app.getSession().status).toBe('interpreting');
    await advanceTime(1);

    expect(app.getSession().status).toBe('results');
  });

  test('the history entry is interpreted when it is run again', async () => {
    const app = await startStores();
    app.services.api.interpretTranscript.mockRejectedValueOnce(REFUSAL);
    await app.typeRequest('cheap ramen');

    await rerunLatestEntry(app);

    expect(app.getLastPlaceQuery()).toMatchObject({ text: 'ramen', maxPriceLevel: 2 });
  });
});

describe('Retry', () => {
  async function retryFailedSearch() {
    const app = await startStores();
    app.services.api.searchPlaces.mockRejectedValueOnce(REFUSAL);
    await app.typeRequest('ramen');
    app.session.retrySearch();
    await advanceTime();
    return app;
  }

  test('repeats the failed search', async () => {
    expect((await retryFailedSearch()).getResultNames()).toContain('Ramen Ten');
  });

  test('adds no history entry', async () => {
    expect((await retryFailedSearch()).getHistoryTranscripts()).toEqual(['ramen']);
  });
});

describe('"Widen search"', () => {
  test.each([
    [1, 2],
    [20, 25],
  ])('goes from %i km to %i km', async (radiusKm, requestedRadiusKm) => {
    const app = await startStores({ settings: { radiusKm } });
    await app.typeRequest('georgian');

    await widenSearch(app);

    expect(app.getSession()).toMatchObject({ search: { requestedRadiusKm } });
  });

  test('does not affect the next search', async () => {
    const app = await startStores();
    await app.typeRequest('georgian');
    await widenSearch(app);

    await app.typeRequest('ramen');

    expect(app.getLastPlaceQuery()?.radiusKm).toBe(5);
  });

  test('adds no history entry', async () => {
    const app = await startStores();
    await app.typeRequest('georgian');
    await widenSearch(app);
    expect(app.getHistoryTranscripts()).toEqual(['georgian']);
  });
});

describe('a follow-up', () => {
  async function typeRequests(...transcripts: string[]) {
    const app = await startStores();
    for (const transcript of transcripts) {
      await app.typeRequest(transcript);
    }
    return app;
  }

  test('keeps the previous request', async () => {
    const app = await typeRequests('ramen', 'cheaper');
    expect(app.getLastPlaceQuery()).toMatchObject({ text: 'ramen', maxPriceLevel: 1 });
  });

  test.each([
    ['cheaper', 3],
    ['with a patio', null],
  ])('"%s" is interpreted against a budget of %p', async (transcript, expectedBudget) => {
    const app = await typeRequests('ramen', transcript);
    expect(app.services.api.interpretTranscript).toHaveBeenCalledWith(
      { transcript, previousIntent: expect.objectContaining({ maxPriceLevel: expectedBudget }) },
      expect.anything(),
    );
  });

  test('keeps the diet when it replaces the food', async () => {
    const app = await typeRequests('vegan ramen', 'tacos instead');
    expect(app.getResultNames()).toEqual(['Casa Verde']);
  });

  test('keeps a widened radius', async () => {
    const app = await typeRequests('ramen', 'widen search', 'cheaper');
    expect(app.getLastPlaceQuery()?.radiusKm).toBe(10);
  });

  test('has its relevance measured against the subject', async () => {
    const app = await typeRequests('good ramen', 'cheaper');
    expect(app.services.api.interpretTranscript.mock.lastCall?.[0].transcript).toBe('good ramen');
  });

  test('updates the history entry', async () => {
    const app = await typeRequests('ramen', 'cheaper');
    expect(app.getHistoryTranscripts()).toEqual(['ramen, cheaper']);
  });

  test('that names a new food adds a history entry', async () => {
    const app = await typeRequests('ramen', 'tacos');
    expect(app.getHistoryTranscripts()).toEqual(['tacos', 'ramen']);
  });

  test('is part of the request that its history entry runs', async () => {
    const app = await typeRequests('vegan tacos', 'ramen instead');
    app.session.resetSession();

    await rerunLatestEntry(app);

    expect(app.getResultNames()).toEqual(['Green Bowl']);
  });

  test('is a new request after 15 minutes', async () => {
    const app = await typeRequests('ramen');

    await advanceTime(15 * 60 * 1000 + 1);
    await app.typeRequest('somewhere cheap');

    expect(app.getLastPlaceQuery()?.text).toBeUndefined();
  });
});

test('a history entry runs at the current position', async () => {
  const app = await startStores({ history: [buildHistoryEntry('tacos')], position: CHICAGO });
  await rerunLatestEntry(app);
  expect(app.getResultNames()).toContain('Lakeshore Taqueria');
});

describe('offline', () => {
  test('listening does not start', async () => {
    const app = await startStores({ isOnline: false });
    await app.tapWaveform();
    expect(app.services.transcriber.start).not.toHaveBeenCalled();
  });

  test('typed text is not searched', async () => {
    const app = await startStores({ isOnline: false });
    await app.typeRequest('ramen');
    expect(app.services.api.interpretTranscript).not.toHaveBeenCalled();
  });

  test('a history entry is not run', async () => {
    const app = await startStores({ isOnline: false, history: [buildHistoryEntry('tacos')] });
    await rerunLatestEntry(app);
    expect(app.services.api.searchPlaces).not.toHaveBeenCalled();
  });

  test('ends when the connection returns', async () => {
    const app = await startStores({ isOnline: false });
    app.services.network.setOnline(true);
    await app.typeRequest('ramen');
    expect(app.getSession().status).toBe('results');
  });
});
