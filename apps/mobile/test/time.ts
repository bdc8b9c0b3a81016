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
