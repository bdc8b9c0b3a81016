import { Platform } from 'react-native';
import { UNDETERMINED_PERMISSIONS } from '../../test/fakeServices';
import { startStores } from '../../test/startStores';
import { selectVoiceAvailability } from './deviceStore';

afterEach(() => jest.restoreAllMocks());

test('starting the app requests no permission', async () => {
  const app = await startStores({ permissions: UNDETERMINED_PERMISSIONS });
  expect(app.services.permissions.requestPermission).not.toHaveBeenCalled();
});

test('the permissions are requested in turn, also after a denial', async () => {
  const app = await startStores({ permissions: UNDETERMINED_PERMISSIONS });
  const { requestPermission } = app.services.permissions;
  requestPermission.mockResolvedValueOnce('denied');

  await app.device.requestPermissions();

  expect(requestPermission.mock.calls.flat()).toEqual([
    'microphone',
    'speechRecognition',
    'location',
  ]);
});

test.each(['microphone', 'speechRecognition'])(
  'voice input needs the %s permission',
  async name => {
    const app = await startStores({ permissions: { [name]: 'denied' } });
    expect(selectVoiceAvailability(app.device.getState())).toBe('denied');
  },
);

test('a permission granted in the system settings applies on return', async () => {
  const app = await startStores({ permissions: { microphone: 'denied' } });

  app.services.permissions.statuses.microphone = 'granted';
  await app.setAppActive(true);

  expect(selectVoiceAvailability(app.device.getState())).toBe('available');
});

test.each([
  ['android', 'denied'],
  ['ios', 'undetermined'],
] as const)(
  'on %s, a denial that is then reported as undetermined is %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const app = await startStores({ permissions: { location: 'denied' } });

    app.services.permissions.statuses.location = 'undetermined';
    await app.setAppActive(true);

    expect(app.device.getState().permissions.location).toBe(expected);
  },
);

test('a newly installed Google Maps is detected on return', async () => {
  const app = await startStores({ isGoogleMapsInstalled: false });

  app.services.urlLauncher.canOpenUrl.mockResolvedValue(true);
  await app.setAppActive(true);

  expect(app.device.getState().mapsApps).toContainEqual({ app: 'google', isInstalled: true });
});

test('a changed clock format applies on return', async () => {
  const app = await startStores();

  app.services.locale.uses24HourClock.mockReturnValue(true);
  await app.setAppActive(true);

  expect(app.device.getState().uses24HourClock).toBe(true);
});
