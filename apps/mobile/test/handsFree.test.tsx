import { screen } from '@testing-library/react-native';
import { getDefaultDirectionsUrl } from './directionsUrls';
import { SPEECH_DURATION_MS } from './fakeAudio';
import { advanceApp, pressControl, renderApp, sayPhrase, sayWords } from './renderApp';

test('the deep link leads from a craving to directions without a tap', async () => {
  const services = await renderApp({ launchUrl: 'saybite://listen' });

  await sayWords(services, 'ramen');
  expect(screen.getByRole('heading', { name: 'Ramen' })).toBeOnTheScreen();
  await advanceApp(SPEECH_DURATION_MS);
  await sayWords(services, 'the second one');

  expect(services.urlLauncher.openUrl).toHaveBeenCalledWith(
    getDefaultDirectionsUrl('Kumo Noodle Bar'),
  );
});

test('a recognizer that cannot start is replaced by the text field', async () => {
  const services = await renderApp();
  services.transcriber.start.mockRejectedValue(new Error('native module is null'));

  await pressControl('Search by voice');

  expect(screen.getByLabelText('Your request')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
});

test('a part of the request that the data cannot answer is stated', async () => {
  const services = await renderApp();

  await sayPhrase(services, 'romantic Thai');

  expect(screen.getByText(/Couldn’t check: romantic/)).toBeOnTheScreen();
});
