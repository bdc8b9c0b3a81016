import { useEffect, useEffectEvent, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useDeviceState, useSessionState, useSettings, useStores } from '../../hooks/useStores';
import { selectVoiceAvailability } from '../../stores/deviceStore';
import { isPendingSession } from '../../stores/sessionTypes';

/** `opened` by the user, or `required` because the input that it replaces is unavailable. */
type FieldStatus = 'hidden' | 'opened' | 'required';

export type HomeFields = ReturnType<typeof useHomeFields>;

function useField(isRequired: boolean, isListening: boolean) {
  const [isOpened, setIsOpened] = useState(false);
  const defaultStatus = isRequired ? 'required' : 'hidden';
  const status: FieldStatus = isOpened && !isListening ? 'opened' : defaultStatus;
  return { status, open: () => setIsOpened(true), close: () => setIsOpened(false) };
}

/** Tracks which of the two text fields Home shows. */
export function useHomeFields(isListening: boolean) {
  const { setQuery } = useStores().location;
  const isVoiceAvailable = useDeviceState(selectVoiceAvailability) === 'available';
  const isLocationDenied = useDeviceState(state => state.permissions.location === 'denied');
  const hasTypedLocation = useSettings(settings => settings.typedLocation !== null);
  const isSearching = useSessionState(state => isPendingSession(state.session));

  const request = useField(!isVoiceAvailable, isListening);
  const location = useField(isLocationDenied && !hasTypedLocation, isListening);
  const isTyping = request.status === 'opened' || location.status === 'opened';

  function closeFields(): void {
    request.close();
    location.close();
  }

  // A food button or a history chip can start a search while a field is open.
  const handleSearchStart = useEffectEvent(closeFields);
  useEffect(() => {
    if (isSearching) {
      handleSearchStart();
    }
  }, [isSearching]);

  function cancelTyping(): void {
    if (location.status === 'opened') {
      setQuery('');
      location.close();
    } else {
      request.close();
    }
  }
  useBackButton(cancelTyping, isTyping);

  return { request, location, isTyping, closeFields, cancelTyping };
}
