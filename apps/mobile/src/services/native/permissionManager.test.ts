import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { permissionManager } from './permissionManager';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ANDROID, IOS } = PERMISSIONS;
const MICROPHONE = Platform.OS === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO;

/** Every permission outside `statuses` is blocked. */
function setSystemStatuses(statuses: Record<string, string>) {
  const getStatuses = async (permissions: string[]) =>
    Object.fromEntries(permissions.map(name => [name, statuses[name] ?? 'blocked']));
  (checkMultiple as jest.Mock).mockImplementation(getStatuses);
  (requestMultiple as jest.Mock).mockImplementation(getStatuses);
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemStatuses({});
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('converts the checked status "%s" to "%s"', async (systemStatus, expectedStatus) => {
  setSystemStatuses({ [MICROPHONE]: systemStatus });

  expect(await permissionManager.checkPermission('microphone')).toBe(expectedStatus);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('converts the requested status "%s" to "%s"', async (systemStatus, expectedStatus) => {
  setSystemStatuses({ [MICROPHONE]: systemStatus });

  expect(await permissionManager.requestPermission('microphone')).toBe(expectedStatus);
});

it('shows no dialog for a check', async () => {
  await permissionManager.checkPermission('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it.each([
    ['speechRecognition', IOS.SPEECH_RECOGNITION],
    ['location', IOS.LOCATION_WHEN_IN_USE],
  ] as const)('requests %s as %s', async (name, expectedPermission) => {
    await permissionManager.requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith([expectedPermission]);
  });
} else {
  it('grants speech recognition, for which Android has no permission', async () => {
    expect(await permissionManager.requestPermission('speechRecognition')).toBe('granted');
  });

  it('requests precise and approximate location in one dialog', async () => {
    await permissionManager.requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
  });

  it('accepts approximate location', async () => {
    setSystemStatuses({ [ANDROID.ACCESS_COARSE_LOCATION]: 'granted' });

    expect(await permissionManager.requestPermission('location')).toBe('granted');
  });
}
