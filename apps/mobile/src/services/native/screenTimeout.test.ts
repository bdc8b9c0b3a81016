import { extendScreenTimeout, KEEP_AWAKE_DURATION_MS } from './screenTimeout';

let mockIsKeptAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsKeptAwake = true),
  deactivateKeepAwake: () => (mockIsKeptAwake = false),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockIsKeptAwake = false;
  extendScreenTimeout();
});

afterEach(() => jest.useRealTimers());

it('keeps the screen on', () => {
  jest.advanceTimersByTime(KEEP_AWAKE_DURATION_MS - 1);

  expect(mockIsKeptAwake).toBe(true);
});

it('lets the screen lock after the conversation', () => {
  jest.advanceTimersByTime(KEEP_AWAKE_DURATION_MS);

  expect(mockIsKeptAwake).toBe(false);
});

it('restarts its timer on every call', () => {
  jest.advanceTimersByTime(KEEP_AWAKE_DURATION_MS - 1);

  extendScreenTimeout();
  jest.advanceTimersByTime(KEEP_AWAKE_DURATION_MS - 1);

  expect(mockIsKeptAwake).toBe(true);
});
