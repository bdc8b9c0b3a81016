import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { getMapsApps, isMapsAppInstalled } from '../search/placeLinks';
import type { MapsApp } from '../search/types';
import type { PermissionName, PermissionStatus, Services } from '../services/types';
import type { ReadonlyStore } from './store';

export const VOICE_PERMISSIONS: PermissionName[] = ['microphone', 'speechRecognition'];

const ALL_PERMISSIONS: PermissionName[] = [...VOICE_PERMISSIONS, 'location'];

interface DeviceState {
  isOnline: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** False from a failed start of the recognizer until the next return to the foreground. */
  isRecognizerAvailable: boolean;
  mapsApps: { app: MapsApp; isInstalled: boolean }[];
  countryCode: string;
  uses24HourClock: boolean;
}

type VoiceAvailability = 'available' | 'denied' | 'unavailable';

export interface DeviceStore extends ReadonlyStore<DeviceState> {
  /** Reads what the user can change outside the app: permissions, maps apps and the locale. */
  refreshDevice(): Promise<void>;
  /** Requests each undetermined permission in turn. The default is all three. */
  requestPermissions(names?: PermissionName[]): Promise<void>;
  openSystemSettings(): void;
  setOnline(isOnline: boolean): void;
  /** Makes voice input unavailable, for the reason that a check of the permissions finds. */
  disableRecognizer(): Promise<void>;
}

export function selectVoiceAvailability(state: DeviceState): VoiceAvailability {
  if (VOICE_PERMISSIONS.some(name => state.permissions[name] === 'denied')) {
    return 'denied';
  }
  return state.isRecognizerAvailable ? 'available' : 'unavailable';
}

export function createDeviceStore(
  { permissions, urlLauncher, locale }: Services,
  showMessage: (message: string) => void,
): DeviceStore {
  const readLocale = () => ({
    countryCode: locale.getCountryCode(),
    uses24HourClock: locale.uses24HourClock(),
  });
  const store = createStore<DeviceState>(() => ({
    isOnline: true,
    permissions: {
      microphone: 'undetermined',
      speechRecognition: 'undetermined',
      location: 'undetermined',
    },
    isRecognizerAvailable: true,
    mapsApps: [],
    ...readLocale(),
  }));

  const getStatus = (name: PermissionName) => store.getState().permissions[name];

  function setStatus(name: PermissionName, status: PermissionStatus) {
    store.setState(state => ({ permissions: { ...state.permissions, [name]: status } }));
  }

  async function checkPermission(name: PermissionName) {
    const status = await permissions.checkPermission(name).catch(() => getStatus(name));
    const hidesDenial = Platform.OS === 'android' && status === 'undetermined';
    if (!(hidesDenial && getStatus(name) === 'denied')) {
      setStatus(name, status);
    }
  }

  async function requestPermission(name: PermissionName) {
    setStatus(name, await permissions.requestPermission(name).catch(() => 'denied' as const));
  }

  async function checkMapsApps() {
    const checks = getMapsApps().map(async app => ({
      app,
      isInstalled: await isMapsAppInstalled(urlLauncher, app),
    }));
    store.setState({ mapsApps: await Promise.all(checks) });
  }

  return {
    ...store,
    async refreshDevice() {
      store.setState({ ...readLocale(), isRecognizerAvailable: true });
      await Promise.all([checkMapsApps(), ...ALL_PERMISSIONS.map(checkPermission)]);
    },
    async requestPermissions(names = ALL_PERMISSIONS) {
      for (const name of names) {
        if (getStatus(name) === 'undetermined') {
          await requestPermission(name);
        }
      }
    },
    openSystemSettings() {
      urlLauncher.openSystemSettings().catch(() => showMessage('Couldn’t open Settings.'));
    },
    setOnline: isOnline => store.setState({ isOnline }),
    async disableRecognizer() {
      await Promise.all(VOICE_PERMISSIONS.map(checkPermission));
      store.setState({ isRecognizerAvailable: false });
    },
  };
}
