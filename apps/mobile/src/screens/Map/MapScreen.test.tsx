import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { FakeMapView } from '../../../test/FakeMapView';
import { createFakeServices } from '../../../test/fakeServices';
import { advanceApp, launchApp, pressControl, sayPhrase } from '../../../test/renderApp';
import { createPendingPromise } from '../../../test/time';
import { ApiError } from '../../services/apiTypes';
import type { MapViewProps } from '../../services/mapTypes';
import { TILE_TIMEOUT_MS } from './useTileStatus';

const TILE_NOTICE = 'The map couldn’t load.';

async function renderMap() {
  const services = createFakeServices();
  const fitMarkers = jest.fn();
  const MapView = jest.fn(function ControllableMapView(props: MapViewProps) {
    useImperativeHandle(props.ref, () => ({ fitMarkers }));
    return <FakeMapView {...props} />;
  });
  await launchApp({ ...services, MapView });
  await pressControl('Map', 'tab');
  return { services, fitMarkers, getMapProps: () => MapView.mock.lastCall?.[0] };
}

async function renderMapWithSheet() {
  const map = await renderMap();
  await sayPhrase(map.services, 'ramen');
  await pressControl(/^Pin 1/);
  return map;
}

const queryGoButton = () => screen.queryByRole('button', { name: /^Go to/ });

test('shows the position of the user before any search', async () => {
  await renderMap();

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

test('the recenter button fits the markers again', async () => {
  const { fitMarkers } = await renderMap();

  await pressControl('Recenter map');

  expect(fitMarkers).toHaveBeenCalledTimes(1);
});

test.each([
  ['Finding…', createPendingPromise],
  ['No matches nearby', async () => []],
  ['Something went wrong', () => Promise.reject(new ApiError('refused', 'Status 503'))],
])('shows "%s" without leaving the Map', async (expectedTitle, searchPlaces) => {
  const { services } = await renderMap();
  services.api.searchPlaces.mockImplementation(searchPlaces);

  await sayPhrase(services, 'ramen');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

describe('the sheet of a pin', () => {
  test('also opens from the number of its result', async () => {
    const { services } = await renderMap();
    await sayPhrase(services, 'ramen');

    await pressControl(/^Result 2/);

    expect(queryGoButton()).toHaveAccessibleName('Go to Kumo Noodle Bar');
  });

  test('opens Detail', async () => {
    await renderMapWithSheet();

    await pressControl(/^1\. Ramen Ten/);

    expect(screen.getByRole('heading', { name: 'Ramen Ten' })).toBeOnTheScreen();
  });

  test('closes on a tap on the map', async () => {
    const { getMapProps } = await renderMapWithSheet();

    act(() => getMapProps()?.onBackgroundPress?.());

    expect(queryGoButton()).not.toBeOnTheScreen();
  });

  test('closes on a tap on its selected number', async () => {
    await renderMapWithSheet();

    await pressControl(/^Result 1/);

    expect(queryGoButton()).not.toBeOnTheScreen();
  });

  test('closes when a new search replaces the pins', async () => {
    const { services } = await renderMapWithSheet();

    await sayPhrase(services, 'tacos');

    expect(queryGoButton()).not.toBeOnTheScreen();
  });
});

test('shows a notice when no tile loads in time', async () => {
  await renderMap();

  await advanceApp(TILE_TIMEOUT_MS);

  expect(screen.getByText(TILE_NOTICE)).toBeOnTheScreen();
});

test('removes the notice when the tiles load late', async () => {
  const { getMapProps } = await renderMap();
  await advanceApp(TILE_TIMEOUT_MS);

  act(() => getMapProps()?.onTilesLoaded?.());

  expect(screen.queryByText(TILE_NOTICE)).not.toBeOnTheScreen();
});

test('a build without a Google Maps key leads back to the list', async () => {
  await launchApp({ ...createFakeServices(), MapView: null });
  await pressControl('Search for ramen');
  await pressControl('Map', 'tab');

  await pressControl('Show list');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});
