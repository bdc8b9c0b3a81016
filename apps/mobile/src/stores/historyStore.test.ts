import { NEW_YORK } from '../../dev/fixedPlaces';
import { buildHistoryEntry, buildResults, buildSearch, NOW } from '../../test/builders';
import { createFakeStorage, serializeState } from '../../test/fakeServices';
import { advanceTime, installFakeClock } from '../../test/time';
import type { ResultsOutcome } from '../search/types';
import { createHistoryStore, HISTORY_KEY, type HistoryStore } from './historyStore';

async function loadHistory(storedText: string) {
  const storage = createFakeStorage({ [HISTORY_KEY]: storedText });
  const showMessage = jest.fn();
  const store = createHistoryStore(storage, showMessage);
  await store.loadHistory();
  return { ...store, storage, showMessage };
}

const loadEntries = (entries: unknown[]) => loadHistory(serializeState({ entries }));

function buildOutcome(transcript: string): ResultsOutcome {
  const results = buildResults({ placeId: 'p_101' });
  return {
    status: 'results',
    search: buildSearch({ transcript }),
    results,
    remainingCandidates: [],
  };
}

function getTranscripts(history: HistoryStore): string[] {
  return history.getState().entries.map(entry => entry.transcript);
}

beforeEach(installFakeClock);

test('an entry holds only the transcript, intent, time, coordinates and place ids', async () => {
  const history = await loadEntries([]);

  history.saveOutcome(buildOutcome('ramen'));

  expect(history.getState().entries).toEqual([
    {
      id: 'search-1',
      transcript: 'ramen',
      intentJson: JSON.stringify(buildSearch().intent),
      createdAt: NOW.toISOString(),
      ...NEW_YORK,
      resultPlaceIds: ['p_101'],
    },
  ]);
});

test('the 51st entry removes the oldest', async () => {
  const transcripts = Array.from({ length: 50 }, (_, index) => `dish ${index}`);
  const history = await loadEntries(transcripts.map(transcript => buildHistoryEntry(transcript)));

  history.saveOutcome(buildOutcome('ramen'));

  expect(getTranscripts(history)).toEqual(['ramen', ...transcripts.slice(0, 49)]);
});

test('a repeated request moves to the top', async () => {
  const history = await loadEntries([buildHistoryEntry('tacos'), buildHistoryEntry('ramen')]);
  history.saveOutcome(buildOutcome('Ramen.'));
  expect(getTranscripts(history)).toEqual(['Ramen.', 'tacos']);
});

test.each([
  ['null', null],
  ['a missing field', { id: 'entry-1' }],
  ['an invalid time', buildHistoryEntry('pizza', { createdAt: 'yesterday' })],
])('an entry with %s costs only that entry', async (_description, damagedEntry) => {
  const history = await loadEntries([
    buildHistoryEntry('tacos'),
    damagedEntry,
    buildHistoryEntry('ramen'),
  ]);
  expect(getTranscripts(history)).toEqual(['tacos', 'ramen']);
});

test('a search that is still displayed does not restore its cleared entry', async () => {
  const history = await loadEntries([]);
  history.saveOutcome(buildOutcome('ramen'));

  history.clearHistory();
  history.saveOutcome(buildOutcome('ramen, cheaper'));

  expect(getTranscripts(history)).toEqual([]);
});

test('a failed deletion is shown', async () => {
  const history = await loadEntries([buildHistoryEntry('ramen')]);
  history.storage.setItem.mockRejectedValue(new Error('disk full'));

  history.deleteEntry('entry-ramen');
  await advanceTime();

  expect(history.showMessage).toHaveBeenCalledWith('Couldn’t save the change to your history.');
});

test.each([
  ['valid data', serializeState({ entries: [buildHistoryEntry('ramen')] })],
  ['damaged data', '{"transcript":"ramen'],
  ['data of a newer version', serializeState({ searches: ['ramen'] }, 2)],
])('clearing the history erases %s from the storage', async (_description, storedText) => {
  const history = await loadHistory(storedText);

  history.clearHistory();
  await advanceTime();

  expect([...history.storage.items.values()].join()).not.toContain('ramen');
});
