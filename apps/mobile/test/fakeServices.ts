import { NEW_YORK } from '../dev/fixedPlaces';
import { createFixedPlacesApi } from '../dev/fixedPlacesApi';
import type { ApiClient, Coordinates, Place } from '../src/services/apiTypes';
import { createEmitter } from '../src/services/emitter';
import type { PermissionName, PermissionStatus, Services } from '../src/services/types';
import { HISTORY_KEY, type HistoryEntry } from '../src/stores/historyStore';
import { SETTINGS_KEY, type Settings } from '../src/stores/settingsStore';
import { interpretByKeyword } from './cannedInterpreter';
import { createFakeSynthesizer, createFakeTranscriber } from './fakeAudio';
import { FakeMapView } from './FakeMapView';

/** The default is an online phone in New York, past first launch, with every permission. */
export interface FakeServiceOptions {
  settings?: Partial<Settings>;
  history?: HistoryEntry[];
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  position?: Coordinates;
  places?: Place[];
  isOnline?: boolean;
  isGoogleMapsInstalled?: boolean;
  isScreenReaderEnabled?: boolean;
  launchUrl?: string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export const UNDETERMINED_PERMISSIONS: FakeServiceOptions['permissions'] = {
  microphone: 'undetermined',
  speechRecognition: 'undetermined',
  location: 'undetermined',
};

export function createFakeServices(options: FakeServiceOptions = {}) {
  return {
    api: createFakeApi(options.places),
    transcriber: createFakeTranscriber(),
    speechSynthesizer: createFakeSynthesizer(),
    location: { getCurrentPosition: jest.fn(async () => options.position ?? NEW_YORK) },
    permissions: createFakePermissions(options.permissions),
    network: createFakeNetwork(options.isOnline ?? true),
    urlLauncher: {
      canOpenUrl: jest.fn(async (_url: string) => options.isGoogleMapsInstalled ?? true),
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    deepLinks: createFakeDeepLinks(options.launchUrl),
    lifecycle: createFakeLifecycle(),
    screenReader: {
      isEnabled: async () => options.isScreenReaderEnabled ?? false,
      announceText: jest.fn((_text: string) => {}),
    },
    haptics: { playTap: jest.fn() },
    locale: { getCountryCode: jest.fn(() => 'US'), uses24HourClock: jest.fn(() => false) },
    storage: createFakeStorage({
      [SETTINGS_KEY]: serializeState({ onboardingDone: true, ...options.settings }),
      [HISTORY_KEY]: serializeState({ entries: options.history ?? [] }),
    }),
    appVersion: '1.0.0',
    MapView: FakeMapView,
    BlurView: null,
  } satisfies Services;
}

/** Returns `state` in the format of a persisted store. */
export function serializeState(state: unknown, version = 1): string {
  return JSON.stringify({ version, state });
}

export function createFakeStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
  };
}

export function createFakeApi(places?: Place[]) {
  const api: ApiClient = {
    ...createFixedPlacesApi(places),
    interpretTranscript: interpretByKeyword,
  };
  return {
    interpretTranscript: jest.fn(api.interpretTranscript),
    searchPlaces: jest.fn(api.searchPlaces),
    geocodeLocation: jest.fn(api.geocodeLocation),
    getCoverage: jest.fn(api.getCoverage),
  };
}

/** A request grants an undetermined permission. */
function createFakePermissions(initialStatuses: FakeServiceOptions['permissions']) {
  const statuses = { ...initialStatuses };
  return {
    statuses,
    checkPermission: async (name: PermissionName) => statuses[name] ?? 'granted',
    requestPermission: jest.fn(async (name: PermissionName) => {
      const status = statuses[name] === 'denied' ? 'denied' : 'granted';
      statuses[name] = status;
      return status;
    }),
  };
}

function createFakeNetwork(isInitiallyOnline: boolean) {
  const changes = createEmitter<boolean>();
  return {
    setOnline: changes.emit,
    onChange(listener: (isOnline: boolean) => void) {
      listener(isInitiallyOnline);
      return changes.subscribe(listener);
    },
  };
}

function createFakeDeepLinks(launchUrl?: string) {
  const urls = createEmitter<string>();
  return {
    emitUrl: urls.emit,
    onUrl(listener: (url: string) => void) {
      if (launchUrl !== undefined) {
        listener(launchUrl);
      }
      return urls.subscribe(listener);
    },
  };
}

function createFakeLifecycle() {
  const changes = createEmitter<boolean>();
  let isAppActive = true;
  return {
    isActive: () => isAppActive,
    onChange: changes.subscribe,
    setActive(isActive: boolean) {
      isAppActive = isActive;
      changes.emit(isActive);
    },
  };
}
