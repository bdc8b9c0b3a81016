import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { SILENCE_TIMEOUT_MS } from '../src/search/listening';
import type { Services } from '../src/services/types';
import { createFakeServices, type FakeServiceOptions, type FakeServices } from './fakeServices';
import { advanceTime, installFakeClock } from './time';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// The bottom sheet passes dependency arrays, which Reanimated warns about on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// It also warns that its scroll view has no native handle, which no view has under Jest.
const printWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).includes('scrollable node handle')) {
    printWarning(...parts);
  }
};

/** Renders the whole app on fake services and a fake clock, and waits until it has loaded. */
export async function renderApp(options?: FakeServiceOptions): Promise<FakeServices> {
  const services = createFakeServices(options);
  await launchApp(services);
  return services;
}

export async function launchApp(
  services: Services,
  wrapper?: ComponentType<PropsWithChildren>,
): Promise<void> {
  installFakeClock();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
    { wrapper },
  );
  await advanceApp();
}

export async function restartApp(services: Services): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

/** Advances the fake clock and renders the resulting updates. */
export async function advanceApp(durationMs = 0): Promise<void> {
  await act(() => advanceTime(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}

/** Taps the waveform and says `transcript`. */
export async function sayPhrase(services: FakeServices, transcript: string): Promise<void> {
  await pressControl('Search by voice');
  await sayWords(services, transcript);
}

/** Says `transcript` into the open microphone, and stays silent until listening ends. */
export async function sayWords(services: FakeServices, transcript: string): Promise<void> {
  act(() => services.transcriber.emitPartial(transcript));
  await advanceApp(SILENCE_TIMEOUT_MS);
}
