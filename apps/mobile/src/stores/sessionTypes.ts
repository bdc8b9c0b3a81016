import type { CompletedSearch, RankedResult, SearchErrorKind } from '../search/types';
import type { Coverage } from '../services/apiTypes';

/** A state in which the session waits for the user. */
export type SettledSession =
  | { status: 'idle' }
  | { status: 'results'; search: CompletedSearch; results: RankedResult[] }
  | { status: 'empty'; search: CompletedSearch; coverage: Coverage | null }
  | { status: 'error'; errorKind: SearchErrorKind; transcript: string | null };

/** `previous` stays on screen while the microphone is open, and returns if no search follows. */
export type VoiceInputSession = {
  status: 'listening' | 'transcribing';
  partialTranscript: string;
  previous: SettledSession;
};

export type PendingSession = { status: 'interpreting' | 'searching'; transcript: string };

export type SearchSession = SettledSession | VoiceInputSession | PendingSession;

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
