import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPlace, type PlaceOverrides } from '../../../test/builders';
import { advanceApp, pressControl, renderApp, sayPhrase } from '../../../test/renderApp';
import { DOCK_HIDE_DELAY_MS } from './useIsDockVisible';

const FRIDAY_AND_SATURDAY_HOURS: PlaceOverrides = {
  timeZone: 'America/New_York',
  openNow: true,
  closesAt: '2027-01-08T23:00:00-05:00',
  weeklyHours: [
    { weekdayIndex: 4, startTime: '11:30', endTime: '14:30' },
    { weekdayIndex: 4, startTime: '17:00', endTime: '23:00' },
    { weekdayIndex: 5, startTime: '10:00', endTime: '22:00' },
  ],
};

async function renderDetail(overrides: PlaceOverrides = {}) {
  const services = await renderApp({ places: [buildPlace({ types: ['ramen'], ...overrides })] });
  await pressControl('Search for ramen');
  await pressControl(/^1\. /);
  return services;
}

test('shows the rating, price, distance, address and credit of the place', async () => {
  await renderDetail({
    rating: 4.5,
    reviewCount: 1204,
    priceLevel: 2,
    distanceM: 500,
    address: '7 Elm St, New York, NY',
    attribution: '© OpenStreetMap contributors',
  });

  for (const text of ['4.5', '1,204 reviews', '$$', '0.3 mi', '7 Elm St', /OpenStreetMap/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('names the data that the place lacks', async () => {
  await renderDetail({ address: '' });

  for (const text of ['Not rated', 'No price listed', 'Hours unknown', 'No address listed']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('offers neither Call nor Website without their data', async () => {
  await renderDetail();

  expect(screen.queryByLabelText(/^(Call|Website)/)).not.toBeOnTheScreen();
});

test('shows every interval of today', async () => {
  await renderDetail(FRIDAY_AND_SATURDAY_HOURS);

  expect(screen.getByText('11:30 AM – 2:30 PM, 5 – 11 PM')).toBeOnTheScreen();
});

test('shows the rest of the week only after a tap on today', async () => {
  await renderDetail(FRIDAY_AND_SATURDAY_HOURS);
  expect(screen.queryByText('10 AM – 10 PM')).not.toBeOnTheScreen();

  await pressControl(/^Today/);

  expect(screen.getByText('10 AM – 10 PM')).toBeOnTheScreen();
});

test('Call dials the number', async () => {
  const { urlLauncher } = await renderDetail({ phone: '+1 212 555 0100' });

  await pressControl(/^Call/);

  expect(urlLauncher.openUrl).toHaveBeenCalledWith('tel:+12125550100');
});

test('Website opens the whole URL', async () => {
  const { urlLauncher } = await renderDetail({ website: 'https://example.com/menu' });

  await pressControl('Website', 'link');

  expect(urlLauncher.openUrl).toHaveBeenCalledWith('https://example.com/menu');
});

test('Share names the place', async () => {
  const { urlLauncher } = await renderDetail();

  await pressControl('Share');

  expect(urlLauncher.shareText).toHaveBeenCalledWith(expect.stringContaining('Ramen Ten'));
});

test('Directions opens the route to the coordinates of the place', async () => {
  const { urlLauncher } = await renderDetail({ lat: 40.73, lng: -73.99 });

  await pressControl('Directions');

  expect(urlLauncher.openUrl).toHaveBeenCalledWith(expect.stringContaining('40.73,-73.99'));
});

describe('while the app speaks about the place', () => {
  function startTouch(name: string): void {
    fireEvent(screen.getByRole('button', { name }), 'startShouldSetResponderCapture');
  }

  beforeEach(async () => {
    const services = await renderApp();
    await pressControl('Search for ramen');
    await sayPhrase(services, 'tell me about number one');
  });

  test('Detail shows the dock', () => {
    expect(screen.getByRole('heading', { name: 'Ramen Ten' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop speaking' })).toBeOnTheScreen();
  });

  test('a tap on the waveform starts listening', async () => {
    startTouch('Search by voice');
    await advanceApp(100);
    await pressControl('Search by voice');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('an interruption restores Directions', async () => {
    startTouch('Stop speaking');
    await advanceApp(DOCK_HIDE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'ios') {
  test('"Directions with…" opens the chosen app', async () => {
    const { urlLauncher } = await renderDetail();
    await pressControl('Directions with…');

    await pressControl('Google Maps');

    expect(urlLauncher.openUrl).toHaveBeenCalledWith(expect.stringContaining('google.com/maps'));
  });
} else {
  test('"Directions with…" is absent where there is one maps app', async () => {
    await renderDetail();

    expect(screen.queryByRole('button', { name: 'Directions with…' })).not.toBeOnTheScreen();
  });
}
