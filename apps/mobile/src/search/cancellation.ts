// React Native's AbortSignal has no `throwIfAborted`, `reason`, `timeout` or `any`.

export class AbortError extends Error {
  constructor() {
    super('The operation was aborted');
    this.name = 'AbortError';
  }
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation exceeded its timeout of ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError();
  }
}

/** A rejection handler that rethrows everything but an `AbortError`. */
export function ignoreAbort(error: unknown): void {
  if (!(error instanceof AbortError)) {
    throw error;
  }
}

/** Settles like `promise`, or rejects with an `AbortError` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AbortError());
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Settles like `promise`, or rejects with a `TimeoutError` after `timeoutMs`. */
export function rejectOnTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs `operation` with a signal that aborts after `timeoutMs` or when `signal` does. */
export async function runWithTimeout<Value>(
  timeoutMs: number,
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  throwIfAborted(signal);
  const controller = new AbortController();
  try {
    return await rejectOnTimeout(rejectOnAbort(operation(controller.signal), signal), timeoutMs);
  } finally {
    controller.abort();
  }
}

/** Like `runWithTimeout`, but gives null after a failure. Rejects only when `signal` aborts. */
export async function tryWithTimeout<Value>(
  timeoutMs: number,
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Value>,
): Promise<Value | null> {
  try {
    return await runWithTimeout(timeoutMs, signal, operation);
  } catch {
    throwIfAborted(signal);
    return null;
  }
}

interface Timer {
  /** Replaces the pending callback, if there is one. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
}

export function createTimer(): Timer {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  return {
    start(delayMs, callback) {
      clearTimeout(timerId);
      timerId = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timerId),
  };
}
