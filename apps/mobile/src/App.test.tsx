import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeServices } from '../test/fakeServices';
import { advanceApp, launchApp, pressControl, renderApp, sayPhrase } from '../test/renderApp';

describe('an input level update', () => {
  // TypeScript resolves Reanimated's declaration for the web, which has no parameter.
  const getStyle = getAnimatedStyle as unknown as (element: unknown) => { height: number };
  const getBarHeight = () => getStyle(screen.getAllByTestId('level-bar')[0]).height;

  test('makes the bars of the waveform taller', async () => {
    const services = await renderApp();
    await pressControl('Search by voice');
    const silentHeight = getBarHeight();

    services.transcriber.emitLevel(1);
    await advanceApp(200);

    expect(getBarHeight()).toBeGreaterThan(silentHeight);
  });

  test('renders no component', async () => {
    const services = createFakeServices();
    const onRender = jest.fn();
    await launchApp(services, ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ));
    await pressControl('Search by voice');
    await advanceApp(500);
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();

    for (const level of [0.2, 0.9, 0.5]) {
      act(() => services.transcriber.emitLevel(level));
      await advanceApp(100);
    }

    expect(onRender).not.toHaveBeenCalled();
  });
});

test('a touch anywhere interrupts the spoken results', async () => {
  const services = await renderApp();
  await sayPhrase(services, 'ramen');
  expect(services.speechSynthesizer.isSpeaking()).toBe(true);

  fireEvent(screen.getByText('“ramen”'), 'startShouldSetResponderCapture');
  await advanceApp();

  expect(services.speechSynthesizer.isSpeaking()).toBe(false);
});

describe('a screen that fails to render', () => {
  function FailingMapView(): never {
    throw new Error('MapView failed to render');
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await launchApp({ ...createFakeServices(), MapView: FailingMapView });
    await pressControl('Map', 'tab');
    consoleError.mockRestore();
  });

  test('is replaced by an explanation', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('leads back to Home', async () => {
    await pressControl('Start over');

    expect(screen.getByRole('tab', { name: 'Ask' })).toBeSelected();
  });
});
