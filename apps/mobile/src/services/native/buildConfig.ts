import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';

const DEV_SERVER_PORT = 4000;

/** Returns `API_URL` from `.env`. A debug build without one uses the dev server. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (__DEV__) {
    return apiUrl || `http://${getMetroHostname()}:${DEV_SERVER_PORT}`;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, but is "${apiUrl}"`);
  }
  return apiUrl;
}

export function hasMapsApiKey(): boolean {
  return Boolean(
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_API_KEY : Config.GOOGLE_MAPS_ANDROID_API_KEY,
  );
}

/** An iPhone that cannot reach Metro loads an embedded bundle, whose URL has no hostname. */
function getMetroHostname(): string {
  const { scriptURL }: { scriptURL: string } = NativeModules.SourceCode.getConstants();
  return new URL(scriptURL).hostname || 'localhost';
}
