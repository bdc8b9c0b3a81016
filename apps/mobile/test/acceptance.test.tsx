import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SPARSE_TOWN } from '../dev/fixedPlaces';
import { buildHistoryEntry } from './builders';
import { getDefaultDirectionsUrl } from './directionsUrls';
import { createFakeServices, UNDETERMINED_PERMISSIONS } from './fakeServices';
import {
  advanceApp,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  sayPhrase,
  typeText,
} from './renderApp';

/** Returns the rest of each button label that starts with `prefix`. */
function getButtonNames(prefix: string): string[] {
  return screen
    .queryAllByRole('button', { name: new RegExp(`^${prefix}`) })
    .map(({ props }) => String(props.accessibilityLabel).slice(prefix.length));
}

const getResultNames = () => getButtonNames('Go to ');
const getPinNames = () => getButtonNames('Pin ');
const getHistoryTranscripts = () => getButtonNames('Search again for ');

test('the first search shows three ramen places and is saved', async () => {
  const services = createFakeServices({ permissions: UNDETERMINED_PERMISSIONS });
  services.storage.items.clear();
  await launchApp(services);
  await pressControl('Continue');

  await sayPhrase(services, 'good ramen nearby');

  const cards = screen.getAllByRole('button', { name: /^\d\. / });
  expect(cards).toHaveLength(3);
  expect(cards[0]).toHaveTextContent(/Ramen Ten.*4\.7.*\$\$.*0\.3 mi/);
  expect(cards[1]).toHaveTextContent(/Kumo Noodle Bar.*4\.5.*\$.*0\.2 mi/);
  expect(cards[2]).toHaveTextContent(/Izakaya Hachi.*4\.6.*\$\$\$.*0\.8 mi/);
  await restartApp(services);
  expect(getHistoryTranscripts()).toEqual(['good ramen nearby']);
});

test('"cheap Thai food open late" shows its filters and no place that closes before 22:00', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'good ramen nearby');

  await sayPhrase(services, 'cheap Thai food open late');

  expect(screen.getByRole('heading', { name: 'Thai · $–$$ · open late' })).toBeOnTheScreen();
  expect(getResultNames()).toEqual(['Night Market', 'Soi Basil', 'Little Mekong']);
});

test('"open number one" opens directions to the first card', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'good ramen nearby');

  await sayPhrase(services, 'open number one');

  expect(services.urlLauncher.openUrl.mock.calls).toEqual([[getDefaultDirectionsUrl('Ramen Ten')]]);
});

test('"open number three" with two results opens nothing and says why', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'tacos');

  await sayPhrase(services, 'open number three');

  expect(screen.getByText('There are only 2 results.')).toBeOnTheScreen();
  expect(services.urlLauncher.openUrl).not.toHaveBeenCalled();
});

test('a tap on pin 2 shows the sheet of the second place with Go', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'good ramen nearby');
  await pressControl('Map', 'tab');

  await pressControl(/^Pin 2/);

  expect(getResultNames()).toEqual(['Kumo Noodle Bar']);
});

test('a search from the Map replaces the pins and stays on the Map', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'good ramen nearby');
  await pressControl('Map', 'tab');

  await sayPhrase(services, 'coffee with a drive-thru');

  expect(getPinNames().sort()).toEqual([
    '1, Northside Roasters',
    '2, Pit Stop Espresso',
    '3, Daily Pour',
  ]);
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

// Android has a single maps app, so it has no choice to disable.
if (Platform.OS === 'ios') {
  test('Google Maps cannot be selected when it is not installed', async () => {
    await renderApp({ isGoogleMapsInstalled: false });
    await pressControl('Settings');

    await pressControl(/^Google Maps/, 'radio');

    expect(screen.getByRole('radio', { name: /^Google Maps/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Apple Maps/ })).toBeChecked();
  });
}

test('offline, Home shows the banner and disables the waveform', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search by voice' })).toBeDisabled();
});

test('without the location permission, results are near the typed city', async () => {
  const services = await renderApp({ permissions: { location: 'denied' } });

  await typeText('Location', 'Chicago');
  await sayPhrase(services, 'tacos');

  expect(getResultNames()).toEqual(['Lakeshore Taqueria', 'El Tren']);
});

test('a deleted history entry stays deleted after a restart', async () => {
  const history = ['ramen', 'tacos', 'coffee'].map(cuisine => buildHistoryEntry(cuisine));
  const services = await renderApp({ history });
  await pressControl('Settings');

  const row = screen.getByRole('button', { name: /^Search again for tacos/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceApp();
  await restartApp(services);

  expect(getHistoryTranscripts()).toEqual(['ramen', 'coffee']);
});

test('"Widen search" repeats a search without matches at twice the radius', async () => {
  const services = await renderApp({
    position: SPARSE_TOWN,
    settings: { radiusKm: 1, unit: 'km' },
  });
  await sayPhrase(services, 'Georgian food');
  expect(screen.getByRole('heading', { name: 'No matches nearby' })).toBeOnTheScreen();

  await pressControl('Widen search');

  expect(screen.getByRole('heading', { name: 'Georgian · within 2 km' })).toBeOnTheScreen();
  expect(getResultNames()).toEqual(['Tbilisi Table']);
});
