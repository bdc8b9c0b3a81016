import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetworkMonitor } from './networkMonitor';

// The library's JavaScript runs unchanged, on top of a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const AIRPLANE_MODE = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: false };

const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

async function subscribeToNetwork(initialState: object) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [WIFI, true],
  [AIRPLANE_MODE, false],
  [UNKNOWN, true],
])('converts the initial state %j to isOnline %s', async (state, expectedIsOnline) => {
  const listener = await subscribeToNetwork(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports a lost connection', async () => {
  const listener = await subscribeToNetwork(WIFI);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', AIRPLANE_MODE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('sends no reachability probe', async () => {
  await subscribeToNetwork(WIFI);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
