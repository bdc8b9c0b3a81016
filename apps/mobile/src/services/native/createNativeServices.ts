import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { createApiClient } from '../apiClient';
import type { Services } from '../types';
import { appLifecycle } from './appLifecycle';
import { getApiUrl, hasMapsApiKey } from './buildConfig';
import { deviceLocale } from './deviceLocale';
import { GoogleMapView } from './GoogleMapView';
import { haptics } from './haptics';
import { deepLinkSource, urlLauncher } from './linking';
import { locationProvider } from './locationProvider';
import { createNetworkMonitor } from './networkMonitor';
import { permissionManager } from './permissionManager';
import { screenReader } from './screenReader';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { SystemBlurView } from './SystemBlurView';
import { VoiceTranscriber } from './VoiceTranscriber';

export function createNativeServices(): Services {
  return {
    api: createApiClient(getApiUrl()),
    transcriber: new VoiceTranscriber(),
    speechSynthesizer: createSpeechSynthesizer(),
    location: locationProvider,
    permissions: permissionManager,
    network: createNetworkMonitor(),
    urlLauncher,
    deepLinks: deepLinkSource,
    lifecycle: appLifecycle,
    screenReader,
    haptics,
    locale: deviceLocale,
    // Unlike a store from `createAsyncStorage`, the default one is known to opt out of iCloud backup.
    storage: AsyncStorage,
    appVersion: getVersion(),
    // Mounting a Google map without a key crashes in native code.
    MapView: hasMapsApiKey() ? GoogleMapView : null,
    BlurView: Platform.OS === 'ios' ? SystemBlurView : null,
  };
}
