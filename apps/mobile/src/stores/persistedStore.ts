import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/types';
import type { ReadonlyStore } from './store';
import { createTaskQueue } from './taskQueue';

type Update<State> = (state: State) => State;

interface PersistenceOptions<State> {
  storage: KeyValueStorage;
  key: string;
  /** Increases with every change of the format. `schema` must still read the older formats. */
  version: number;
  schema: v.GenericSchema<unknown, State>;
  defaultState: State;
  onSaveFailure(): void;
}

interface PersistedStore<State> {
  store: ReadonlyStore<State>;
  loadState(): Promise<void>;
  /** Applies `update` at once, then saves. */
  updateState(update: Update<State>): void;
  /** Restores the default state and erases the stored data, whether or not it was readable. */
  eraseState(): void;
}

/**
 * Stored data is overwritten only after it has been read. Until then, and for data of a newer
 * version, updates stay in memory and are reported as failed saves. Damaged data is backed up.
 */
export function createPersistedStore<State extends object>(
  options: PersistenceOptions<State>,
): PersistedStore<State> {
  const { storage, key, version, defaultState, onSaveFailure } = options;
  const store = createStore(() => defaultState);
  const enqueueTask = createTaskQueue();
  /** The updates to replay on the stored state. Null once that state may be overwritten. */
  let pendingUpdates: Update<State>[] | null = [];

  async function mergeStoredState() {
    const stored = await readStoredState(options);
    if (pendingUpdates !== null) {
      store.setState(pendingUpdates.reduce((state, update) => update(state), stored.state));
      pendingUpdates = stored.isNewerVersion ? pendingUpdates : null;
    }
  }

  async function saveState() {
    if (pendingUpdates !== null) {
      await mergeStoredState();
    }
    if (pendingUpdates !== null) {
      throw new Error(`The stored version of ${key} is newer than ${version}`);
    }
    await storage.setItem(key, JSON.stringify({ version, state: store.getState() }));
  }

  return {
    store,
    // After a failed read, the default state applies and the next save reads again.
    loadState: () => enqueueTask(mergeStoredState).catch(() => {}),
    updateState(update) {
      pendingUpdates?.push(update);
      store.setState(update);
      enqueueTask(saveState).catch(onSaveFailure);
    },
    eraseState() {
      pendingUpdates = null;
      store.setState(defaultState);
      enqueueTask(async () => {
        await saveState();
        await storage.setItem(getBackupKey(key), '');
      }).catch(onSaveFailure);
    },
  };
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), state: v.unknown() }),
);

async function readStoredState<State>(options: PersistenceOptions<State>) {
  const { storage, key, version, schema, defaultState } = options;
  const text = await storage.getItem(key);
  const envelope = v.safeParse(envelopeSchema, text);
  const state = v.safeParse(schema, envelope.success ? envelope.output.state : undefined);
  const isNewerVersion = envelope.success && envelope.output.version > version;
  if (text !== null && !state.success && !isNewerVersion) {
    await storage.setItem(getBackupKey(key), text);
  }
  return { state: state.success ? state.output : defaultState, isNewerVersion };
}

function getBackupKey(key: string): string {
  return `${key}.damaged`;
}
