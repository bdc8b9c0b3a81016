import { createStore } from 'zustand/vanilla';
import { getSearchText } from '../../search/interpretation';
import { OFFLINE_MESSAGE } from '../../search/messages';
import type { Reply } from '../../search/replies';
import type { MapsApp } from '../../search/types';
import type { Place } from '../../services/apiTypes';
import { parseEntryIntent, type HistoryEntry } from '../historyStore';
import {
  getSessionRequest,
  getSettledSession,
  isVoiceInputSession,
  type SessionState,
} from '../sessionTypes';
import type { ReadonlyStore } from '../store';
import { runCommand } from './commandHandlers';
import { announceReply, runConversation } from './conversation';
import { callPlace, openDirections, openWebsite, sharePlace } from './placeActions';
import { repeatSearch, showNotice } from './searching';
import { handleTranscript } from './transcriptHandler';
import { createTurnRunner, type SessionDependencies, type Turn } from './turns';

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Interrupts any speech or search, and listens. */
  startListening(): void;
  /** Ends listening if it is in progress, and starts it otherwise. */
  toggleListening(): void;
  /** Discards the current utterance and stops any speech. A pending search continues. */
  releaseAudio(): void;
  /** Like `releaseAudio`, and the reply to a pending search is not spoken. */
  cancelListening(): void;
  stopSpeaking(): void;
  submitText(text: string): void;
  rerunHistoryEntry(entry: HistoryEntry): void;
  /** Repeats the displayed search, or listens again after a voice error. */
  retrySearch(): void;
  widenSearch(): void;
  showMoreResults(): void;
  /** Discards the search, and any text left in its location field. */
  resetSession(): void;
  /** `app` defaults to the preferred maps app. */
  openDirections(place: Place, app?: MapsApp): void;
  callPlace(place: Place): void;
  openWebsite(place: Place): void;
  sharePlace(place: Place): void;
}

const INITIAL_STATE: SessionState = {
  session: { status: 'idle' },
  isSpeaking: false,
  isMuted: false,
  offeredCommand: null,
};

export function createSessionStore(dependencies: SessionDependencies): SessionStore {
  const { audio } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const { runTurn, cancelTurn } = createTurnRunner(store, dependencies);
  const getSession = () => store.getState().session;
  const startListening = () => runTurn(runConversation);

  function runSilentTurn(task: (turn: Turn) => Promise<Reply | null>) {
    runTurn(async turn => announceReply(turn, await task(turn)));
  }

  function releaseAudio() {
    if (isVoiceInputSession(getSession()) || audio.isRecording() || store.getState().isSpeaking) {
      cancelTurn();
    }
  }

  return {
    ...store,
    startListening,
    toggleListening() {
      if (getSession().status === 'listening') {
        audio.stopRecording();
      } else if (getSession().status !== 'transcribing') {
        startListening();
      }
    },
    releaseAudio,
    cancelListening() {
      store.setState({ isMuted: true });
      releaseAudio();
    },
    stopSpeaking() {
      if (store.getState().isSpeaking) {
        cancelTurn();
      }
    },
    submitText(text) {
      if (text.trim() !== '') {
        runSilentTurn(turn => handleText(turn, text.trim()));
      }
    },
    rerunHistoryEntry: entry => runSilentTurn(turn => rerunEntry(turn, entry)),
    retrySearch() {
      if (getSessionRequest(getSettledSession(getSession())) === null) {
        startListening();
      } else {
        runSilentTurn(turn => runCommand(turn, { action: 'retry' }));
      }
    },
    widenSearch: () => runSilentTurn(turn => runCommand(turn, { action: 'widen' })),
    showMoreResults: () => runSilentTurn(turn => runCommand(turn, { action: 'more' })),
    resetSession() {
      cancelTurn();
      store.setState(INITIAL_STATE);
      dependencies.location.setQuery('');
    },
    openDirections: (place, app) => runTurn(turn => openDirections(turn, place, app)),
    callPlace: place => runTurn(turn => callPlace(turn, place)),
    openWebsite: place => runTurn(turn => openWebsite(turn, place)),
    sharePlace: place => runTurn(turn => sharePlace(turn, place)),
  };
}

async function handleText(turn: Turn, text: string): Promise<Reply | null> {
  return turn.device.getState().isOnline
    ? handleTranscript(turn, text, 'keyboard')
    : showNotice(turn, OFFLINE_MESSAGE);
}

/** The stored intent includes the follow-ups. An entry without one is interpreted again. */
function rerunEntry(turn: Turn, entry: HistoryEntry): Promise<Reply | null> {
  // The entry starts a new search, and must not continue a displayed or pending one.
  turn.setState(INITIAL_STATE);
  const intent = parseEntryIntent(entry);
  if (intent === null) {
    return handleText(turn, entry.transcript);
  }
  return repeatSearch(turn, {
    id: entry.id,
    transcript: entry.transcript,
    relevanceText: getSearchText(intent),
    intent,
    isFallback: false,
    widenedRadiusKm: null,
  });
}
