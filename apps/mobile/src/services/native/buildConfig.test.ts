import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl, hasMapsApiKey } from './buildConfig';

jest.mock('react-native-config', () => ({
  API_URL: undefined,
  GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  GOOGLE_MAPS_IOS_API_KEY: undefined,
}));

afterEach(() => jest.restoreAllMocks());

describe('getApiUrl in a debug build', () => {
  it.each([
    ['the iOS simulator', 'http://localhost:8081/index.bundle?platform=ios', 'localhost'],
    ['the Android emulator', 'http://10.0.2.2:8081/index.bundle?platform=android', '10.0.2.2'],
    ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle?platform=ios', '192.168.1.20'],
    ['an embedded bundle', 'file:///var/containers/Saybite.app/main.jsbundle', 'localhost'],
  ])('derives the dev server from the bundle URL of %s', (_, scriptURL, expectedHostname) => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

    expect(getApiUrl()).toBe(`http://${expectedHostname}:4000`);
  });

  it('prefers API_URL', () => {
    jest.replaceProperty(Config, 'API_URL', 'http://192.168.1.30:5000');

    expect(getApiUrl()).toBe('http://192.168.1.30:5000');
  });
});

describe('getApiUrl in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  });

  it('accepts an HTTPS URL', () => {
    jest.replaceProperty(Config, 'API_URL', 'https://api.example.com');

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com'])('rejects %p', apiUrl => {
    jest.replaceProperty(Config, 'API_URL', apiUrl);

    expect(getApiUrl).toThrow('API_URL must start with https://');
  });
});

describe('hasMapsApiKey', () => {
  it.each([
    ['GOOGLE_MAPS_IOS_API_KEY', 'ios'],
    ['GOOGLE_MAPS_ANDROID_API_KEY', 'android'],
  ])('counts %s on %s only', (settingName, platform) => {
    jest.replaceProperty(Config, settingName, 'maps-key');

    expect(hasMapsApiKey()).toBe(Platform.OS === platform);
  });

  it('treats an empty key as missing', () => {
    jest.replaceProperty(Config, 'GOOGLE_MAPS_IOS_API_KEY', '');
    jest.replaceProperty(Config, 'GOOGLE_MAPS_ANDROID_API_KEY', '');

    expect(hasMapsApiKey()).toBe(false);
  });
});
