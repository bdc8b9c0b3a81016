import { AppState, Platform } from 'react-native';
import { appLifecycle } from './appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
] as const)('converts the state "%s" to isActive %s', (state, expectedIsActive) => {
  AppState.currentState = state;

  expect(appLifecycle.isActive()).toBe(expectedIsActive);
});

it('reports the start and end of a phone call', () => {
  const listener = jest.fn();
  appLifecycle.onChange(listener);
  const emitState = addEventListener.mock.lastCall?.[1];

  emitState?.(Platform.OS === 'ios' ? 'inactive' : 'background');
  emitState?.('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes its subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
