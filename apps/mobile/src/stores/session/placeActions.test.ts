import { Platform } from 'react-native';
import { buildPlace } from '../../../test/builders';
import { startStores, type StoreHarness } from '../../../test/startStores';
import { advanceTime } from '../../../test/time';
import type { MapsApp } from '../../search/types';

const PLACE = buildPlace({ name: 'Ramen Ten', address: '12 Oak St', lat: 40.7, lng: -74.01 });
const APPLE_URL = 'maps://?daddr=40.7,-74.01';
const GOOGLE_URL =
  'https://www.google.com/maps/dir/?api=1&destination=40.7,-74.01&dir_action=navigate';
const LAUNCH_ERROR = new Error('no app handles the URL');

async function openDirections(app: StoreHarness, mapsApp?: MapsApp) {
  app.session.openDirections(PLACE, mapsApp);
  await advanceTime();
  return { urls: app.getOpenedUrls(), toasts: app.presenter.showToast.mock.calls.flat() };
}

afterEach(() => jest.restoreAllMocks());

describe('directions on iOS', () => {
  test.each([
    ['apple', APPLE_URL],
    ['google', GOOGLE_URL],
  ] as const)('give %s the coordinates and no name', async (preferredMapsApp, url) => {
    const app = await startStores({ settings: { preferredMapsApp } });
    expect(await openDirections(app)).toEqual({ urls: [url], toasts: [] });
  });

  test('use the app that the user picks', async () => {
    expect((await openDirections(await startStores(), 'google')).urls).toEqual([GOOGLE_URL]);
  });

  test('fall back to Apple Maps when Google Maps was removed', async () => {
    const app = await startStores({
      settings: { preferredMapsApp: 'google' },
      isGoogleMapsInstalled: false,
    });
    expect(await openDirections(app)).toEqual({
      urls: [APPLE_URL],
      toasts: ['Couldn’t open Google Maps. Using Apple Maps instead.'],
    });
  });

  test('fall back to Google Maps when Apple Maps fails', async () => {
    const app = await startStores();
    app.services.urlLauncher.openUrl.mockRejectedValueOnce(LAUNCH_ERROR);
    expect(await openDirections(app)).toEqual({
      urls: [APPLE_URL, GOOGLE_URL],
      toasts: ['Couldn’t open Apple Maps. Using Google Maps instead.'],
    });
  });

  test('report that nothing opened', async () => {
    const app = await startStores();
    app.services.urlLauncher.openUrl.mockRejectedValue(LAUNCH_ERROR);
    expect((await openDirections(app)).toasts).toEqual(['Couldn’t open a maps app.']);
  });
});

describe('directions on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('start navigation in Google Maps', async () => {
    const { urls } = await openDirections(await startStores());
    expect(urls).toEqual(['google.navigation:q=40.7,-74.01']);
  });

  test('fall back to the browser', async () => {
    expect(await openDirections(await startStores({ isGoogleMapsInstalled: false }))).toEqual({
      urls: [GOOGLE_URL],
      toasts: ['Couldn’t open Google Maps. Using your browser instead.'],
    });
  });
});

test('opening directions releases the microphone', async () => {
  const app = await startStores();
  await app.tapWaveform();

  await openDirections(app);

  expect(app.services.transcriber.isAcquired()).toBe(false);
});

test.each([
  ['+1 617-555-0100', 'tel:+16175550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['617 555 0100 ext. 12', 'tel:6175550100'],
  ['617 555 0100; 617 555 0199', 'tel:6175550100'],
])('calling %s dials %s', async (phone, expectedUrl) => {
  const app = await startStores();

  app.session.callPlace(buildPlace({ phone }));
  await advanceTime();

  expect(app.getOpenedUrls()).toEqual([expectedUrl]);
});

test('a website that does not open is reported', async () => {
  const app = await startStores();
  app.services.urlLauncher.openUrl.mockRejectedValue(LAUNCH_ERROR);

  app.session.openWebsite(buildPlace({ website: 'https://ramen.example' }));
  await advanceTime();

  expect(app.presenter.showToast).toHaveBeenCalledWith('Couldn’t open the website.');
});

test('sharing sends the name, the address and a map link', async () => {
  const app = await startStores();
  app.session.sharePlace(PLACE);
  expect(app.services.urlLauncher.shareText).toHaveBeenCalledWith(
    'Ramen Ten\n12 Oak St\nhttps://www.google.com/maps/search/?api=1&query=40.7,-74.01',
  );
});
