import type { Command } from '../search/commands';
import type { RankedResult, SearchOutcome, SearchRequest } from '../search/types';

const SESSION_LIFETIME_MS = 15 * 60 * 1000;

/** A state in which the session waits for the user. */
export type SettledSession = { status: 'idle' } | SearchOutcome;

/** `previous` stays on screen while the microphone is open, and returns if no search follows. */
export type VoiceInputSession = {
  status: 'listening' | 'transcribing';
  partialTranscript: string;
  previous: SettledSession;
};

/** `previous` returns if the search is cancelled. */
export type PendingSession = {
  status: 'interpreting' | 'searching';
  transcript: string;
  previous: SettledSession;
};

export type SearchSession = SettledSession | VoiceInputSession | PendingSession;

export interface SessionState {
  session: SearchSession;
  isSpeaking: boolean;
  /** True when the user has left the conversation, so a pending reply must not be spoken. */
  isMuted: boolean;
  /** The command that the last spoken reply offered, which "yes" accepts. */
  offeredCommand: Command | null;
}

/** What the stores ask of the screens. The navigation layer implements it. */
export interface Presenter {
  /** Shows a starting search: stays on the Map, and opens Results from any other screen. */
  showSearch(): void;
  showList(): void;
  showMap(): void;
  showDetail(result: RankedResult): void;
  /** Returns from Detail or Settings to a screen that has the waveform. */
  showVoiceInput(): void;
  showToast(message: string): void;
}

export function isVoiceInputSession(session: SearchSession): session is VoiceInputSession {
  return session.status === 'listening' || session.status === 'transcribing';
}

export function isPendingSession(session: SearchSession): session is PendingSession {
  return session.status === 'interpreting' || session.status === 'searching';
}

/** Returns `session` if it is settled, else the settled state that preceded it. */
export function getSettledSession(session: SearchSession): SettledSession {
  return 'previous' in session ? session.previous : session;
}

/** Returns the request that led to `session`, if there was one. */
export function getSessionRequest(session: SettledSession): SearchRequest | null {
  if (session.status === 'idle') {
    return null;
  }
  return session.status === 'error' ? session.request : session.search;
}

export function getSessionResults(session: SettledSession): RankedResult[] {
  return session.status === 'results' ? session.results : [];
}

/** An expired search stays on screen, but "somewhere cheap" no longer refines it. */
export function isExpiredSession(session: SettledSession): boolean {
  return 'search' in session && Date.now() - session.search.completedAtMs > SESSION_LIFETIME_MS;
}
