import type { Origin } from '../search/types';
import { getSettledSession, type SessionState } from '../stores/sessionTypes';
import { useLocationState, useSessionState, useSettings } from './useStores';

function selectSearchOrigin(state: SessionState): Origin | null {
  const session = getSettledSession(state.session);
  if (session.status === 'idle') {
    return null;
  }
  return session.status === 'error' ? session.origin : session.search.origin;
}

/** Returns the origin of the displayed search, else that of the next one. Null when unknown. */
export function useOrigin(): Origin | null {
  const searchOrigin = useSessionState(selectSearchOrigin);
  const typedLocation = useSettings(settings => settings.typedLocation);
  const devicePosition = useLocationState(state => state.devicePosition);
  return searchOrigin ?? typedLocation ?? (devicePosition && { ...devicePosition, name: null });
}
