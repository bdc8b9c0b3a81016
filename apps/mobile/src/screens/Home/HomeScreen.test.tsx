import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildHistoryEntry } from '../../../test/builders';
import { advanceApp, pressControl, renderApp, typeText } from '../../../test/renderApp';

const SUGGESTION_DEBOUNCE_MS = 300;

test('shows the transcript while listening', async () => {
  const { transcriber } = await renderApp();
  await pressControl('Search by voice');

  act(() => transcriber.emitPartial('good ramen'));

  expect(screen.getByText('good ramen')).toBeOnTheScreen();
});

test('asks again after silence', async () => {
  await renderApp();
  await pressControl('Search by voice');

  await pressControl('Stop listening');

  expect(screen.getByText('Didn’t catch that. Try again.')).toBeOnTheScreen();
});

test('offers Retry when the recognizer fails', async () => {
  const { transcriber } = await renderApp();
  await pressControl('Search by voice');
  transcriber.emitResult({ status: 'failed' });
  await advanceApp();

  await pressControl('Retry');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('searches for a typed request', async () => {
  await renderApp();
  await pressControl('Type a request');
  await typeText('Your request', 'ramen');

  await pressControl('Search');

  expect(screen.getByRole('button', { name: 'Go to Ramen Ten' })).toBeOnTheScreen();
});

test('shows the waveform again after a food button replaces a typed request', async () => {
  await renderApp();
  await pressControl('Type a request');
  await pressControl('Search for ramen');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Search by voice' })).toBeOnTheScreen();
});

test('does not submit a blank request', async () => {
  await renderApp();
  await pressControl('Type a request');

  await typeText('Your request', '   ');

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test.each(['microphone', 'speechRecognition'])(
  'a text field replaces the waveform when %s is denied',
  async name => {
    await renderApp({ permissions: { [name]: 'denied' } });

    expect(screen.getByLabelText('Your request')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Search by voice' })).not.toBeOnTheScreen();
  },
);

test('one notice names every denied permission', async () => {
  await renderApp({ permissions: { microphone: 'denied', location: 'denied' } });

  expect(screen.getByText(/^Turn on the microphone and location/)).toBeOnTheScreen();
});

describe('history chips', () => {
  const history = ['ramen', 'tacos', 'coffee', 'pizza'].map(cuisine => buildHistoryEntry(cuisine));

  test('show only the last three searches', async () => {
    await renderApp({ history });

    expect(screen.getAllByRole('button', { name: /^Search again/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Search again for pizza' })).not.toBeOnTheScreen();
  });

  test('run their search again', async () => {
    await renderApp({ history });

    await pressControl('Search again for ramen');

    expect(screen.getByRole('button', { name: 'Go to Ramen Ten' })).toBeOnTheScreen();
  });

  test('are disabled offline', async () => {
    await renderApp({ history, isOnline: false });

    expect(screen.getByRole('button', { name: 'Search again for ramen' })).toBeDisabled();
  });
});

describe('the location field', () => {
  async function typeLocation(text: string): Promise<void> {
    await renderApp();
    await pressControl('Near you');
    await typeText('Location', text);
    await advanceApp(SUGGESTION_DEBOUNCE_MS);
  }

  test('moves the origin to a chosen suggestion', async () => {
    await typeLocation('Chi');

    await pressControl(/^Chicago/);

    expect(screen.getByRole('button', { name: 'Near Chicago' })).toBeOnTheScreen();
  });

  test('takes the best match on the return key', async () => {
    await typeLocation('Chi');

    fireEvent(screen.getByLabelText('Location'), 'submitEditing');
    await advanceApp();

    expect(screen.getByRole('button', { name: 'Near Chicago' })).toBeOnTheScreen();
  });

  test('says when a location is unknown', async () => {
    await typeLocation('Atlantis');

    expect(screen.getByRole('alert')).toHaveTextContent(/don’t know that place/);
  });

  test('keeps a request that is being typed', async () => {
    await renderApp();
    await pressControl('Type a request');
    await typeText('Your request', 'vegan tacos');

    await pressControl('Near you');

    expect(screen.getByLabelText('Your request')).toHaveDisplayValue('vegan tacos');
  });

  test('ignores its text after Cancel', async () => {
    await typeLocation('Chicago');

    await pressControl('Cancel typing');

    await pressControl('Search for ramen');
    expect(screen.getByRole('button', { name: 'Go to Ramen Ten' })).toBeOnTheScreen();
  });

  test('returns to the position of the device', async () => {
    await typeLocation('Chi');
    await pressControl(/^Chicago/);
    await pressControl('Near Chicago');

    await pressControl('Use my current location');

    expect(screen.getByRole('button', { name: 'Near you' })).toBeOnTheScreen();
  });
});
