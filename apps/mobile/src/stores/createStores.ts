import { createStore } from 'zustand/vanilla';
import type { Services, Unsubscribe } from '../services/types';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createAudioChannel } from './session/audioChannel';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import type { Presenter } from './sessionTypes';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { ReadonlyStore } from './store';
import { subscribeToEvents } from './subscriptions';

export interface Stores {
  /** `isLoaded` becomes true when the settings, the history and the permissions have been read. */
  startup: ReadonlyStore<{ isLoaded: boolean }>;
  settings: SettingsStore;
  history: HistoryStore;
  device: DeviceStore;
  location: LocationStore;
  session: SessionStore;
  /** Loads the stored data and subscribes to the device's events. */
  start(): void;
  /** Unsubscribes, and ends any listening, search or speech. */
  stop(): void;
}

export function createStores(services: Services, presenter: Presenter): Stores {
  const audio = createAudioChannel(services);

  function showMessage(message: string) {
    presenter.showToast(message);
    audio.announceText(message);
  }

  const startup = createStore(() => ({ isLoaded: false }));
  const settings = createSettingsStore(services.storage, showMessage);
  const history = createHistoryStore(services.storage, showMessage);
  const device = createDeviceStore(services, showMessage);
  const location = createLocationStore(services, settings, device);
  const stores = { settings, history, device, location };
  const dependencies = { ...stores, services, presenter, audio, showMessage };
  const session = createSessionStore(dependencies);
  let unsubscribe: Unsubscribe | undefined;

  async function loadStores() {
    await Promise.all([settings.loadSettings(), history.loadHistory()]);
    // The settings come first, because a granted location permission clears `typedLocation`.
    await device.refreshDevice();
    startup.setState({ isLoaded: true });
  }

  return {
    ...stores,
    startup,
    session,
    start() {
      unsubscribe = subscribeToEvents({ ...dependencies, session }, loadStores());
    },
    stop() {
      unsubscribe?.();
      session.resetSession();
    },
  };
}
