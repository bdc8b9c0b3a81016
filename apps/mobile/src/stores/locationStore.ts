import { createStore } from 'zustand/vanilla';
import { createTimer } from '../search/cancellation';
import { pickCoordinates } from '../search/distance';
import { geocodeLocation } from '../search/geocoding';
import type { OriginResult } from '../search/pipeline';
import type { Coordinates, Place } from '../services/apiTypes';
import type { Services } from '../services/types';
import type { DeviceStore } from './deviceStore';
import { createPositionCache } from './positionCache';
import type { SettingsStore } from './settingsStore';
import type { ReadonlyStore } from './store';

const SUGGESTION_DELAY_MS = 250;

interface LocationState {
  devicePosition: Coordinates | null;
  /** The text in the location field. The chosen location is `typedLocation` in the settings. */
  query: string;
  suggestions: Place[];
  suggestionStatus: 'idle' | 'loading' | 'found' | 'unknown' | 'failed';
}

export interface LocationStore extends ReadonlyStore<LocationState> {
  setQuery(query: string): void;
  /** Selects the best match of the query. Resolves to false when there is none. */
  submitQuery(): Promise<boolean>;
  selectLocation(location: Place): void;
  selectDevicePosition(): void;
  /** Updates `devicePosition` if searches start from it. Never requests the permission. */
  refreshPosition(): Promise<void>;
  /** May request the permission, and submits any text that is left in the location field. */
  resolveOrigin(): Promise<OriginResult>;
  /** True when `resolveOrigin` would do neither. */
  canResolveOriginSilently(): boolean;
}

export function createLocationStore(
  services: Services,
  settings: SettingsStore,
  device: DeviceStore,
): LocationStore {
  const store = createStore<LocationState>(() => ({
    devicePosition: null,
    query: '',
    suggestions: [],
    suggestionStatus: 'idle',
  }));
  const positionCache = createPositionCache(services.location);
  const suggestionTimer = createTimer();
  let suggestionController = new AbortController();

  const getQuery = () => store.getState().query.trim();
  const hasPermission = () => device.getState().permissions.location === 'granted';
  const getTypedLocation = () => settings.getState().typedLocation;

  function cancelSuggestions() {
    suggestionTimer.cancel();
    suggestionController.abort();
    suggestionController = new AbortController();
  }

  /** Returns no suggestions when a newer query has replaced this one. */
  async function loadSuggestions(): Promise<Place[]> {
    cancelSuggestions();
    const { signal } = suggestionController;
    const position = store.getState().devicePosition ?? getTypedLocation();
    const matches = await geocodeLocation(services.api, getQuery(), position, signal).catch(
      () => null,
    );
    if (signal.aborted) {
      return [];
    }
    const suggestions = matches ?? [];
    const successStatus = suggestions.length > 0 ? 'found' : 'unknown';
    store.setState({ suggestions, suggestionStatus: matches ? successStatus : 'failed' });
    return suggestions;
  }

  function setQuery(query: string) {
    cancelSuggestions();
    if (query.trim() === '') {
      store.setState({ query, suggestions: [], suggestionStatus: 'idle' });
    } else {
      store.setState({ query, suggestionStatus: 'loading' });
      suggestionTimer.start(SUGGESTION_DELAY_MS, loadSuggestions);
    }
  }

  function selectLocation(location: Place | null) {
    setQuery('');
    const typedLocation = location && { ...pickCoordinates(location), name: location.name };
    settings.updateSettings({ typedLocation });
  }

  async function submitQuery() {
    const [bestMatch] = getQuery() === '' ? [] : await loadSuggestions();
    if (bestMatch) {
      selectLocation(bestMatch);
    }
    return bestMatch !== undefined;
  }

  async function refreshPosition() {
    if (getTypedLocation() === null) {
      store.setState({
        devicePosition: hasPermission() ? await positionCache.getPosition() : null,
      });
    }
  }

  async function resolveDeviceOrigin(): Promise<OriginResult> {
    await device.requestPermissions(['location']);
    await refreshPosition();
    const { devicePosition } = store.getState();
    return devicePosition
      ? { origin: { ...devicePosition, name: null } }
      : { origin: null, errorKind: hasPermission() ? 'location_unavailable' : 'location_required' };
  }

  async function resolveOrigin(): Promise<OriginResult> {
    if (getQuery() !== '' && !(await submitQuery())) {
      const hasFailed = store.getState().suggestionStatus === 'failed';
      return { origin: null, errorKind: hasFailed ? 'unreachable' : 'location_unknown' };
    }
    const origin = getTypedLocation();
    return origin ? { origin } : resolveDeviceOrigin();
  }

  return {
    ...store,
    setQuery,
    submitQuery,
    selectLocation,
    selectDevicePosition: () => selectLocation(null),
    refreshPosition,
    resolveOrigin,
    canResolveOriginSilently: () =>
      getQuery() === '' && (getTypedLocation() !== null || hasPermission()),
  };
}
