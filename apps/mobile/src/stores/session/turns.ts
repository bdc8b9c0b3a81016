import type { StoreApi } from 'zustand/vanilla';
import { ignoreAbort, throwIfAborted } from '../../search/cancellation';
import type { Services } from '../../services/types';
import type { DeviceStore } from '../deviceStore';
import type { HistoryStore } from '../historyStore';
import type { LocationStore } from '../locationStore';
import {
  getSettledSession,
  type Presenter,
  type SessionState,
  type SettledSession,
} from '../sessionTypes';
import type { SettingsStore } from '../settingsStore';
import type { AudioChannel } from './audioChannel';

export interface SessionDependencies {
  services: Services;
  presenter: Presenter;
  audio: AudioChannel;
  settings: SettingsStore;
  history: HistoryStore;
  device: DeviceStore;
  location: LocationStore;
  /** Shows a toast and announces it. */
  showMessage(message: string): void;
}

/**
 * Everything that follows from one user action: listening, searching, replying and listening
 * again. One turn runs at a time, and the next action aborts it.
 */
export interface Turn extends SessionDependencies {
  signal: AbortSignal;
  getState(): SessionState;
  getSettledSession(): SettledSession;
  /** Throws an `AbortError` in an aborted turn, so a late response never changes the state. */
  setState(changes: Partial<SessionState>): void;
}

interface TurnRunner {
  /** When `task` ends without a new outcome, the last settled state returns. */
  runTurn(task: (turn: Turn) => Promise<void>): void;
  /** Stops listening, searching and speaking, and restores the last settled state. */
  cancelTurn(): void;
}

export function createTurnRunner(
  store: StoreApi<SessionState>,
  dependencies: SessionDependencies,
): TurnRunner {
  let controller = new AbortController();
  const getSettled = () => getSettledSession(store.getState().session);

  function cancelTurn() {
    controller.abort();
    store.setState({ session: getSettled(), isSpeaking: false });
  }

  function runTurn(task: (turn: Turn) => Promise<void>) {
    controller.abort();
    controller = new AbortController();
    store.setState({ isSpeaking: false });
    const { signal } = controller;
    const turn: Turn = {
      ...dependencies,
      signal,
      getState: store.getState,
      getSettledSession: getSettled,
      setState(changes) {
        throwIfAborted(signal);
        store.setState(changes);
      },
    };
    task(turn)
      .catch(ignoreAbort)
      .finally(() => {
        if (!signal.aborted) {
          cancelTurn();
        }
      });
  }

  return { runTurn, cancelTurn };
}
