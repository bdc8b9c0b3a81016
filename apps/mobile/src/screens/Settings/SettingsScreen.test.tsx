import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { buildHistoryEntry } from '../../../test/builders';
import { pressControl, renderApp, sayPhrase } from '../../../test/renderApp';
import { THEMES } from '../../theme';

async function renderSettings() {
  const history = [buildHistoryEntry('ramen'), buildHistoryEntry('tacos')];
  const services = await renderApp({ history });
  await pressControl('Settings');
  return services;
}

const queryHistoryRows = () => screen.queryAllByRole('button', { name: /^Search again/ });

test('the chosen maps app opens the directions', async () => {
  const { urlLauncher } = await renderSettings();

  await pressControl('Google Maps', 'radio');

  await pressControl('Search again for ramen');
  await pressControl('Go to Ramen Ten');
  expect(urlLauncher.openUrl).toHaveBeenCalledWith(expect.stringContaining('google'));
});

test('the distance unit applies to the cards', async () => {
  await renderSettings();

  await pressControl('Kilometers', 'radio');

  await pressControl('Search again for ramen');
  expect(screen.getByRole('button', { name: /^3\. / })).toHaveTextContent(/1\.3 km/);
});

test('the radius applies to the next search', async () => {
  const { api } = await renderSettings();

  fireEvent(screen.getByTestId('radius-slider', { hidden: true }), 'slidingComplete', 12);

  await pressControl('Search again for ramen');
  expect(api.searchPlaces.mock.lastCall?.[0].radiusKm).toBe(12);
});

test('a screen reader changes the radius in steps of 1 km', async () => {
  await renderSettings();
  const slider = screen.getByRole('adjustable', { name: 'Search radius' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(slider).toHaveAccessibilityValue({ text: '4 kilometers' });
});

test('turning off "Read results aloud" makes a spoken search silent', async () => {
  const services = await renderSettings();

  fireEvent(screen.getByLabelText('Read results aloud'), 'valueChange', false);

  await pressControl('Back');
  await sayPhrase(services, 'ramen');
  expect(services.speechSynthesizer.speakText).not.toHaveBeenCalled();
});

test('the dark theme applies at once', async () => {
  await renderSettings();

  await pressControl('Dark theme', 'radio');

  expect(screen.getByText('Theme')).toHaveStyle({ color: THEMES.dark.colors.label });
});

test('the dark theme applies to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderSettings();

  await pressControl('Dark theme', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('"Clear history" announces its question', async () => {
  const { screenReader } = await renderSettings();

  await pressControl('Clear history');

  expect(screenReader.announceText).toHaveBeenLastCalledWith('Clear history?');
});

test('"Clear history" deletes every entry after confirmation', async () => {
  await renderSettings();
  await pressControl('Clear history');

  await pressControl('Delete all');

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
});

test('"Clear history" deletes nothing after Cancel', async () => {
  await renderSettings();
  await pressControl('Clear history');

  await pressControl('Cancel');

  expect(queryHistoryRows()).toHaveLength(2);
});

test('a long history shows five entries until it is expanded', async () => {
  const history = Array.from({ length: 7 }, (_, index) => buildHistoryEntry(`dish ${index}`));
  await renderApp({ history });
  await pressControl('Settings');
  expect(queryHistoryRows()).toHaveLength(5);

  await pressControl('Show all 7');

  expect(queryHistoryRows()).toHaveLength(7);
});

test('credits OpenStreetMap with its license', async () => {
  await renderSettings();

  expect(screen.getByText(/© OpenStreetMap contributors \(ODbL\)/)).toBeOnTheScreen();
});

test('shows the version of the app', async () => {
  const { appVersion } = await renderSettings();

  expect(screen.getByText(appVersion)).toBeOnTheScreen();
});
