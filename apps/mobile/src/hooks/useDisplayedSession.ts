import {
  isVoiceInputSession,
  type PendingSession,
  type SettledSession,
} from '../stores/sessionTypes';
import { useSessionState } from './useStores';

export type DisplayedSession = SettledSession | PendingSession;

/** Returns the session that Results and Map show. Voice input changes only their dock. */
export function useDisplayedSession(): DisplayedSession {
  return useSessionState(({ session }) =>
    isVoiceInputSession(session) ? session.previous : session,
  );
}
