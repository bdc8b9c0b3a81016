import { screen } from '@testing-library/react-native';
import { buildPlace, NOW } from '../../../test/builders';
import { advanceApp, pressControl, renderApp, sayPhrase, typeText } from '../../../test/renderApp';
import { createPendingPromise } from '../../../test/time';
import { ApiError } from '../../services/apiTypes';

const getFirstCard = () => screen.getByRole('button', { name: /^1\. / });

test('shows the transcript while the search runs', async () => {
  const { api } = await renderApp();
  api.searchPlaces.mockImplementation(createPendingPromise);

  await pressControl('Search for ramen');

  expect(screen.getByRole('heading', { name: 'Finding…' })).toBeOnTheScreen();
  expect(screen.getByText('“ramen”')).toBeOnTheScreen();
});

test('a card names the data that its place lacks', async () => {
  await renderApp({ places: [buildPlace({ types: ['ramen'] })] });

  await pressControl('Search for ramen');

  expect(getFirstCard()).toHaveTextContent(/Not rated.*Hours unknown/);
});

test('a card changes to "Closes soon" while it is on screen', async () => {
  const closesAt = new Date(NOW.getTime() + 61 * 60_000).toISOString();
  await renderApp({ places: [buildPlace({ types: ['ramen'], openNow: true, closesAt })] });
  await pressControl('Search for ramen');
  expect(getFirstCard()).toHaveTextContent(/Open/);

  await advanceApp(60_000);

  expect(getFirstCard()).toHaveTextContent(/Closes soon/);
});

test('the header says when the radius was doubled', async () => {
  await renderApp({ settings: { radiusKm: 1, unit: 'km' } });

  await pressControl('Search for ramen');

  expect(screen.getByText(/within 1 km.*2 km/)).toBeOnTheScreen();
});

test('"Something else" shows the next places', async () => {
  const places = [100, 200, 300, 400].map(distanceM =>
    buildPlace({ name: `Ramen ${distanceM}`, types: ['ramen'], distanceM }),
  );
  await renderApp({ places });
  await pressControl('Search for ramen');

  await pressControl('Something else');

  expect(getFirstCard()).toHaveTextContent(/Ramen 400/);
});

test('fewer than three results offer a wider search', async () => {
  await renderApp({ places: [buildPlace({ types: ['ramen'] })] });

  await pressControl('Search for ramen');

  expect(screen.getByRole('button', { name: 'Widen search' })).toBeOnTheScreen();
});

test('Retry runs a failed search again', async () => {
  const { api } = await renderApp();
  api.searchPlaces.mockRejectedValueOnce(new ApiError('refused', 'GET /places returned 503'));
  await pressControl('Search for ramen');

  await pressControl('Retry');

  expect(getFirstCard()).toHaveTextContent(/Ramen Ten/);
});

test('an area without data offers a covered city, and searches there', async () => {
  await renderApp({ position: { lat: 48.85, lng: 2.35 } });
  await pressControl('Search for tacos');

  await pressControl(/^Chicago/);

  expect(getFirstCard()).toHaveTextContent(/Lakeshore Taqueria/);
});

test('a position that cannot be determined offers both the location field and Retry', async () => {
  const { location } = await renderApp();
  location.getCurrentPosition.mockRejectedValue(new Error('No position is available'));

  await pressControl('Search for tacos');

  expect(screen.getByLabelText('Location')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('the dock', () => {
  test('searches for a typed request', async () => {
    await renderApp();
    await pressControl('Search for tacos');
    await pressControl('Type a request');
    await typeText('Your request', 'ramen');

    await pressControl('Search');

    expect(getFirstCard()).toHaveTextContent(/Ramen Ten/);
  });

  test('keeps the results on screen while it listens', async () => {
    await renderApp();
    await pressControl('Search for ramen');

    await pressControl('Search by voice');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    expect(getFirstCard()).toHaveTextContent(/Ramen Ten/);
  });

  test('stops the spoken results', async () => {
    const services = await renderApp();
    await sayPhrase(services, 'ramen');

    await pressControl('Stop speaking');

    expect(services.speechSynthesizer.isSpeaking()).toBe(false);
  });
});
