import { createPlace, NEW_YORK, offsetNorth } from '../dev/fixedPlaces';
import type { PermissionName } from '../src/services/types';
import { test } from './screenshots.fixture';

const RAMEN_REQUEST = 'good ramen nearby that’s open now';
/** About 7 km from the sample's small town, so that the default radius doubles. */
const SPARSE_POSITION = { lat: 30.37, lng: -104.0206 };
const UNCOVERED_POSITION = { lat: 46.8772, lng: -96.7898 };
const GO_LABEL = /^Go$/;

const SPARSE_RECORDS = [
  'Café Añejo & Bakehouse at the Old Fire Station',
  '珈琲とサンドイッチの店 ひだまり',
  'مقهى الياسمين',
].map((name, index) =>
  createPlace({ name, types: ['coffee'], ...offsetNorth(NEW_YORK, 120 + index * 400) }),
);

function denyPermissions(...names: PermissionName[]) {
  const getStatus = (name: PermissionName) => (names.includes(name) ? 'denied' : 'undetermined');
  return {
    permissions: {
      microphone: getStatus('microphone'),
      speechRecognition: getStatus('speechRecognition'),
      location: getStatus('location'),
    },
  } as const;
}

test('first launch', async ({ phone, captureScreen }) => {
  await phone.installApp();
  await captureScreen('onboarding', 'Microphone');
  await phone.setState(denyPermissions('location'));
  await phone.pressButton('Continue');
  await captureScreen('onboarding-denied', 'Open Settings');
});

test('a build without a Google Maps key', async ({ phone, captureScreen }) => {
  await phone.installApp({ path: '/?noMapsKey' });
  await phone.completeOnboarding();
  await phone.typeRequest('pizza with a patio');
  await phone.pressButton(/^1\. /);
  await captureScreen('detail-without-map', 'Directions');
  await phone.pressButton('Back');
  await phone.selectTab('Map');
  await captureScreen('map-without-key', 'Show list');
});

test.describe('after first launch', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.installApp({ state: { speechDurationMs: 60_000 } });
    await phone.completeOnboarding();
  });

  test('a spoken search', async ({ phone, captureScreen }) => {
    await captureScreen('home-without-history', 'Tap and say');
    await phone.sayPhrase('');
    await phone.pressButton('Stop listening');
    await captureScreen('home-no-speech', 'Didn’t catch that');
    await phone.sayPhrase(RAMEN_REQUEST);
    await captureScreen('home-listening', /^good/);
    await captureScreen('results-speaking', 'Speaking…');
    await phone.pressButton('Stop speaking');
    await captureScreen('results', 'Tap and say');
    await phone.sayPhrase('tell me about number two');
    await captureScreen('results-listening', /^tell/);
    await captureScreen('detail-speaking', 'Speaking…');
  });

  test('results', async ({ phone, captureScreen }) => {
    await phone.typeRequest('romantic cheap Thai food with a patio open late');
    await captureScreen('results-with-notes', 'Couldn’t check');
    await phone.pressButton('Type a request');
    await captureScreen('results-typing', GO_LABEL);
    await phone.typeRequest('coffee with a drive-thru');
    await captureScreen('results-with-amenity', 'drive-thru');
    await phone.setState({ isOnline: false });
    await captureScreen('results-offline', 'You’re offline');
    await phone.setState({ isOnline: true });
    await phone.sayPhrase('');
    await phone.pressButton('Stop listening');
    await captureScreen('results-toast', 'Didn’t catch that');
  });

  test('places with missing data and long names', async ({ page, phone, captureScreen }) => {
    await page.route('**/places?*', route => route.fulfill({ json: SPARSE_RECORDS }));
    await phone.typeRequest('coffee');
    await captureScreen('results-missing-data', GO_LABEL);
    await phone.pressButton(/^\d\. Café/);
    await captureScreen('detail-missing-data', 'Directions');
  });

  test('a screen that fails to render', async ({ page, phone, captureScreen }) => {
    // A card formats its review count with this method.
    await page.evaluate('Number.prototype.toLocaleString = null');
    await phone.typeRequest('ramen');
    await captureScreen('error-boundary', 'Start over');
  });

  test('detail', async ({ phone, captureScreen }) => {
    await phone.typeRequest(RAMEN_REQUEST);
    await phone.pressButton(/^1\. /);
    await captureScreen('detail', 'Today');
    await phone.pressButton('Directions with…');
    await captureScreen('detail-directions-with', 'Preferred');
    await phone.pressButton('Cancel');
    await phone.pressButton(/^Today/);
    await captureScreen('detail-week-hours', 'Sunday');
  });

  test('map', async ({ page, phone, captureScreen }) => {
    await phone.selectTab('Map');
    await captureScreen('map-before-search', 'Tap and say');
    await phone.typeRequest(RAMEN_REQUEST);
    await captureScreen('map', 'open now');
    await phone.pressButton(/^Result 2/);
    await captureScreen('map-pin-selected', GO_LABEL);
    await phone.typeRequest('Icelandic food');
    await captureScreen('map-no-matches', 'No matches nearby');
    await page.route('**/places?*', () => {});
    await phone.typeRequest('vegan tacos');
    await captureScreen('map-finding', 'Finding…');
    await captureScreen('map-timeout', 'That took too long');
  });

  test('a map without tiles', async ({ phone, captureScreen }) => {
    await phone.typeRequest(RAMEN_REQUEST);
    await phone.getButton(/^1\. /).waitFor();
    await phone.setState({ isOnline: false });
    await phone.selectTab('Map');
    await captureScreen('map-without-tiles', 'The map couldn’t load');
  });

  test('failed searches', async ({ page, phone, captureScreen }) => {
    await phone.typeRequest('Icelandic food open now');
    await captureScreen('results-no-matches', 'No matches nearby');
    await page.route('**/places?*', () => {});
    await phone.typeRequest(RAMEN_REQUEST);
    await captureScreen('results-finding', 'Finding…');
    await captureScreen('results-timeout', 'That took too long');
    await page.route('**/places?*', route => route.fulfill({ status: 503 }));
    await phone.pressButton('Retry');
    await captureScreen('results-refused', 'Something went wrong');
  });

  test('a sparse area', async ({ phone, captureScreen }) => {
    await phone.setState({ position: SPARSE_POSITION });
    await phone.typeRequest('tacos');
    await captureScreen('results-doubled-radius', 'Few matches');
  });

  test('an area without data', async ({ phone, captureScreen }) => {
    await phone.setState({ position: UNCOVERED_POSITION });
    await phone.typeRequest('tacos');
    await captureScreen('results-uncovered-area', 'Not in this area yet');
    await phone.selectTab('Map');
    await captureScreen('map-uncovered-area', 'Not in this area yet');
  });

  test('locations', async ({ phone, captureScreen }) => {
    await phone.setState({ position: null });
    await phone.typeRequest('tacos');
    await captureScreen('results-location-unavailable', 'Couldn’t find your location');
    await phone.typeLocation('Chicago');
    await phone
      .getButton(/^Chicago/)
      .first()
      .click();
    await captureScreen('results-typed-location', 'Distances are from');
    await phone.pressButton('Back');
    await phone.pressButton('Near Chicago');
    await phone.typeLocation('San');
    await captureScreen('home-location', 'Where should');
    await phone.typeLocation('Zzyzzx');
    await captureScreen('home-location-unknown', 'We don’t know that place');
  });

  test('denied permissions', async ({ phone, captureScreen }) => {
    await phone.setState(denyPermissions('microphone'));
    await captureScreen('home-microphone-denied', 'the microphone');
    await phone.setState(denyPermissions('location'));
    await captureScreen('home-location-denied', 'Turn on location');
    await phone.setState(denyPermissions('microphone', 'location'));
    await phone.typeLocation('Chi');
    await captureScreen('home-both-denied', 'Chicago');
    await phone.typeRequest('tacos');
    await captureScreen('results-microphone-denied', GO_LABEL);
  });

  test('history and settings', async ({ page, phone, captureScreen }) => {
    for (const request of ['cheap Thai food open late', 'vegan tacos', 'good ramen nearby']) {
      await phone.typeRequest(request);
      await phone.getButton(/^1\. /).waitFor();
      await phone.pressButton('Back');
    }
    await captureScreen('home', 'Recent');
    await phone.pressButton('Type a request');
    await captureScreen('home-typing', 'Recent');
    await phone.pressButton('Cancel typing');
    await phone.setState({ isOnline: false });
    await captureScreen('home-offline', 'You’re offline');
    await phone.setState({ isOnline: true, isGoogleMapsInstalled: false });
    await phone.pressButton('Settings');
    await captureScreen('settings', 'Not installed');
    await phone.swipeHistoryRow('vegan tacos');
    await captureScreen('settings-swipe', 'vegan tacos');
    await phone.pressButton('Clear history');
    await captureScreen('settings-clear-history', 'Clear history?');
    await phone.pressButton('Delete all');
    await captureScreen('settings-empty-history', 'No searches yet');
    await page.getByText('Version').scrollIntoViewIfNeeded();
    await captureScreen('settings-about', 'Version');
  });
});
