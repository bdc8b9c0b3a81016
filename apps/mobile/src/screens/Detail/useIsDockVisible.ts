import { useEffect, useState } from 'react';
import { useSessionState } from '../../hooks/useStores';
import { isVoiceInputSession } from '../../stores/sessionTypes';

/** A touch stops the speech as it starts, and the dock must stay mounted until that tap ends. */
export const DOCK_HIDE_DELAY_MS = 600;

/** Returns true while the app speaks or listens, and for `DOCK_HIDE_DELAY_MS` afterward. */
export function useIsDockVisible(): boolean {
  const isInConversation = useSessionState(
    state => state.isSpeaking || isVoiceInputSession(state.session),
  );
  const [wasInConversation, setWasInConversation] = useState(isInConversation);

  useEffect(() => {
    const delayMs = isInConversation ? 0 : DOCK_HIDE_DELAY_MS;
    const timer = setTimeout(() => setWasInConversation(isInConversation), delayMs);
    return () => clearTimeout(timer);
  }, [isInConversation]);

  return isInConversation || wasInConversation;
}
