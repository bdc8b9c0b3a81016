import { Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import { locationProvider } from './locationProvider';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const getNativePosition = jest.mocked(Geolocation.getCurrentPosition);

/** Permission, unavailable and timeout; Android adds Play services, settings and internal errors. */
const ERROR_CODES = Platform.OS === 'ios' ? [1, 2, 3] : [1, 2, 3, 4, 5, -1];

beforeEach(() => getNativePosition.mockReset());

it('resolves with the coordinates only', async () => {
  const position = { coords: { latitude: 42.36, longitude: -71.09, heading: 90 } } as GeoPosition;
  getNativePosition.mockImplementation(onSuccess => onSuccess(position));

  expect(await locationProvider.getCurrentPosition()).toEqual({ lat: 42.36, lng: -71.09 });
});

it.each(ERROR_CODES)('rejects on error code %d', async code => {
  getNativePosition.mockImplementation((_, onError) => onError?.({ code, message: 'No position' }));

  await expect(locationProvider.getCurrentPosition()).rejects.toThrow(`code ${code}: No position`);
});

it.each(['maximumAge', 'timeout'] as const)('limits %s, whose default is infinite', optionName => {
  locationProvider.getCurrentPosition();

  expect(getNativePosition.mock.lastCall?.[2]?.[optionName]).toBeLessThan(60_000);
});

it('shows no settings dialog, which would cancel listening', () => {
  locationProvider.getCurrentPosition();

  expect(getNativePosition.mock.lastCall?.[2]?.showLocationDialog).toBe(false);
});
