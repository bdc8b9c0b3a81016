import { useIsFocused } from '@react-navigation/native';
import { isVoiceInputSession, type VoiceInputSession } from '../stores/sessionTypes';
import { useBackButton } from './useBackButton';
import { useSessionState, useStores } from './useStores';

/** Returns the voice input in progress on the focused screen. Android's back button cancels it. */
export function useVoiceInput(): VoiceInputSession | null {
  const { cancelListening } = useStores().session;
  const isFocused = useIsFocused();
  const voiceInput = useSessionState(({ session }) =>
    isFocused && isVoiceInputSession(session) ? session : null,
  );
  useBackButton(cancelListening, voiceInput !== null);
  return voiceInput;
}
