import type { Clock } from '~/types/platform';

/** Resolves after `delayMs` or when `signal` aborts. A delay of zero or less uses no timer. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs <= 0 || signal.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);

    function endDelay(): void {
      cancelTimer();
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}
