import type { Clock } from '~/types/platform';

export interface SkippableClock extends Clock {
  /** Adds `durationMs` to the time and fires the timers that become due. */
  skipTime: (durationMs: number) => void;
}

export function createSkippableClock(): SkippableClock {
  const dueTimesMs = new Map<() => void, number>();
  let skippedMs = 0;

  function getTimeMs(): number {
    return Date.now() + skippedMs;
  }

  return {
    getTimeMs,

    startTimer(callback, delayMs) {
      const timer = setTimeout(fireTimer, delayMs);
      dueTimesMs.set(fireTimer, getTimeMs() + delayMs);

      function cancelTimer(): void {
        clearTimeout(timer);
        dueTimesMs.delete(fireTimer);
      }

      function fireTimer(): void {
        cancelTimer();
        callback();
      }

      return cancelTimer;
    },

    skipTime(durationMs) {
      skippedMs += durationMs;
      for (const [fireTimer, dueTimeMs] of dueTimesMs) {
        if (dueTimeMs <= getTimeMs()) fireTimer();
      }
    },
  };
}
