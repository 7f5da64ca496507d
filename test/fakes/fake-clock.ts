import type { Clock } from '~/types/platform';

interface Timer {
  dueUptimeMs: number;
  callback: () => void;
}

export interface FakeClock extends Clock {
  /** Moves time forward. Due timers fire in order, and promises settle after each one. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Changes the time of day, as the user or the network does. Timers are unaffected. */
  shiftWallTime: (offsetMs: number) => void;
  /** From now on time advances and no timer fires, as in a suspended app. */
  suspendTimers: () => void;
  /** Fires each overdue timer once. */
  resumeTimers: () => Promise<void>;
  getTimerCount: () => number;
}

const DEFAULT_START_MS = new Date(2027, 0, 7, 18, 5).getTime();

/** Resolves after every promise chain that waits for neither I/O nor a timer has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createFakeClock(startMs: number = DEFAULT_START_MS): FakeClock {
  const timers = new Set<Timer>();
  let wallOffsetMs = startMs;
  let uptimeMs = 0;
  let areTimersSuspended = false;

  function findDueTimer(endUptimeMs: number): Timer | undefined {
    if (areTimersSuspended) return undefined;
    return [...timers]
      .filter((timer) => timer.dueUptimeMs <= endUptimeMs)
      .sort((left, right) => left.dueUptimeMs - right.dueUptimeMs)[0];
  }

  async function advanceTime(durationMs: number): Promise<void> {
    const endUptimeMs = uptimeMs + durationMs;
    await flushPromises();
    for (let timer = findDueTimer(endUptimeMs); timer; timer = findDueTimer(endUptimeMs)) {
      timers.delete(timer);
      uptimeMs = Math.max(uptimeMs, timer.dueUptimeMs);
      timer.callback();
      await flushPromises();
    }
    uptimeMs = endUptimeMs;
  }

  return {
    advanceTime,
    getTimeMs: () => wallOffsetMs + uptimeMs,
    getTimerCount: () => timers.size,
    startTimer(callback, delayMs) {
      const timer = { dueUptimeMs: uptimeMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    shiftWallTime(offsetMs) {
      wallOffsetMs += offsetMs;
    },
    suspendTimers() {
      areTimersSuspended = true;
    },
    resumeTimers() {
      areTimersSuspended = false;
      return advanceTime(0);
    },
  };
}
