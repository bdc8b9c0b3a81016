import { useEffect } from 'react';
import { isVoiceInputSession } from '../stores/sessionTypes';
import { useServices } from './useServices';
import { useSessionState } from './useStores';

/** Makes a screen reader announce `text`. It waits while the microphone is open. */
export function useAnnouncement(text: string): void {
  const { screenReader } = useServices();
  const isMicrophoneOpen = useSessionState(state => isVoiceInputSession(state.session));
  useEffect(() => {
    if (!isMicrophoneOpen) {
      screenReader.announceText(text);
    }
  }, [isMicrophoneOpen, screenReader, text]);
}
