import type {
  AppLifecycle,
  DeepLinkSource,
  KeyValueStorage,
  LocationProvider,
  NetworkMonitor,
  PermissionManager,
  UrlLauncher,
} from '../../src/services/types';
import { previewStore } from '../previewStore';

export const location: LocationProvider = {
  async getCurrentPosition() {
    const { position } = previewStore.getState();
    if (!position) {
      throw new Error('The simulated position is null');
    }
    return position;
  },
};

export const permissions: PermissionManager = {
  checkPermission: async name => previewStore.getState().permissions[name],
  async requestPermission(name) {
    const status = previewStore.getState().permissions[name] === 'denied' ? 'denied' : 'granted';
    previewStore.setState(state => ({ permissions: { ...state.permissions, [name]: status } }));
    return status;
  },
};

export const network: NetworkMonitor = {
  onChange(listener) {
    listener(previewStore.getState().isOnline);
    return previewStore.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        listener(state.isOnline);
      }
    });
  },
};

/** On a phone, the user leaves the app and returns to change a permission or install an app. */
export const lifecycle: AppLifecycle = {
  isActive: () => true,
  onChange: listener =>
    previewStore.subscribe((state, previousState) => {
      if (
        state.permissions !== previousState.permissions ||
        state.isGoogleMapsInstalled !== previousState.isGoogleMapsInstalled
      ) {
        listener(false);
        listener(true);
      }
    }),
};

async function recordUrl(url: string): Promise<void> {
  previewStore.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
}

export const urlLauncher: UrlLauncher = {
  canOpenUrl: async url =>
    !url.startsWith('comgooglemaps:') || previewStore.getState().isGoogleMapsInstalled,
  openUrl: recordUrl,
  openSystemSettings: () => recordUrl('app-settings:'),
  async shareText(sharedText) {
    previewStore.setState({ sharedText });
  },
};

/** The page's `link` query parameter stands for the URL that launched the app. */
export const deepLinks: DeepLinkSource = {
  onUrl(listener) {
    const launchUrl = new URLSearchParams(window.location.search).get('link');
    if (launchUrl) {
      listener(launchUrl);
    }
    return () => {};
  },
};

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
