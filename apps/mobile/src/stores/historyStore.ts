import * as v from 'valibot';
import { pickCoordinates } from '../search/distance';
import { normalizeText } from '../search/text';
import type { SearchOutcome } from '../search/types';
import {
  coordinatesSchema,
  createLenientArraySchema,
  intentSchema,
  timestampSchema,
} from '../services/apiSchemas';
import type { Intent } from '../services/apiTypes';
import type { KeyValueStorage } from '../services/types';
import { createPersistedStore } from './persistedStore';
import type { ReadonlyStore } from './store';

export const HISTORY_KEY = 'history';

const MAX_ENTRY_COUNT = 50;

const entrySchema = v.object({
  id: v.string(),
  transcript: v.pipe(v.string(), v.nonEmpty()),
  /** Holds `null` when the transcript was not interpreted. */
  intentJson: v.string(),
  createdAt: v.pipe(
    timestampSchema,
    v.check(text => !Number.isNaN(Date.parse(text))),
  ),
  ...coordinatesSchema.entries,
  resultPlaceIds: v.array(v.string()),
});

const intentJsonSchema = v.pipe(v.string(), v.parseJson(), intentSchema);

export type HistoryEntry = v.InferOutput<typeof entrySchema>;

interface HistoryState {
  /** Newest first. */
  entries: HistoryEntry[];
}

export interface HistoryStore extends ReadonlyStore<HistoryState> {
  loadHistory(): Promise<void>;
  /**
   * Replaces the entry of the same search, and any earlier entry with the same words. A search
   * whose entry was deleted is not saved again.
   */
  saveOutcome(outcome: SearchOutcome): void;
  deleteEntry(id: string): void;
  clearHistory(): void;
}

export function createHistoryStore(
  storage: KeyValueStorage,
  showMessage: (message: string) => void,
): HistoryStore {
  const { store, loadState, updateState, eraseState } = createPersistedStore<HistoryState>({
    storage,
    key: HISTORY_KEY,
    version: 1,
    schema: v.object({ entries: createLenientArraySchema(entrySchema) }),
    defaultState: { entries: [] },
    onSaveFailure: () => showMessage('Couldn’t save the change to your history.'),
  });
  const savedIds = new Set<string>();
  const wasDeleted = (id: string) =>
    savedIds.has(id) && !store.getState().entries.some(entry => entry.id === id);

  return {
    ...store,
    loadHistory: loadState,
    saveOutcome(outcome) {
      const entry = createEntry(outcome);
      if (entry !== null && !wasDeleted(entry.id)) {
        savedIds.add(entry.id);
        updateState(({ entries }) => ({ entries: insertEntry(entries, entry) }));
      }
    },
    deleteEntry: id =>
      updateState(({ entries }) => ({ entries: entries.filter(entry => entry.id !== id) })),
    clearHistory: eraseState,
  };
}

export function parseEntryIntent(entry: HistoryEntry): Intent | null {
  const result = v.safeParse(intentJsonSchema, entry.intentJson);
  return result.success ? result.output : null;
}

/** Returns null for a search that failed before it had a request and an origin. */
function createEntry(outcome: SearchOutcome): HistoryEntry | null {
  const { request, origin } =
    outcome.status === 'error'
      ? outcome
      : { request: outcome.search, origin: outcome.search.origin };
  if (request === null || origin === null) {
    return null;
  }
  const results = outcome.status === 'results' ? outcome.results : [];
  return {
    id: request.id,
    transcript: request.transcript,
    intentJson: JSON.stringify(request.isFallback ? null : request.intent),
    createdAt: new Date().toISOString(),
    ...pickCoordinates(origin),
    resultPlaceIds: results.map(result => result.place.placeId),
  };
}

function insertEntry(entries: HistoryEntry[], newEntry: HistoryEntry): HistoryEntry[] {
  const words = normalizeText(newEntry.transcript);
  const others = entries.filter(
    entry => entry.id !== newEntry.id && normalizeText(entry.transcript) !== words,
  );
  return [newEntry, ...others].slice(0, MAX_ENTRY_COUNT);
}
