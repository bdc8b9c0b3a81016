import { NOW } from './builders';

/** Replaces the timers, and sets the clock to `NOW`. */
export function installFakeClock(): void {
  jest.useFakeTimers({ now: NOW });
}

/** Advances the fake clock, and runs every promise that becomes ready. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function resolveAfter(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Makes every call of `mock` wait for `beforeCall`, then run the current implementation. */
export function interceptCalls<Result, Parameters extends unknown[]>(
  mock: jest.Mock<Promise<Result>, Parameters>,
  beforeCall: () => Promise<void>,
): void {
  const implementation = mock.getMockImplementation();
  if (!implementation) {
    throw new Error('mock has no implementation to intercept');
  }
  mock.mockImplementation((...parameters) =>
    beforeCall().then(() => implementation(...parameters)),
  );
}
