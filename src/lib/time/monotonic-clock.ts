import type { Clock } from '~/types/platform';

/**
 * Wraps `clock` so that its time never decreases: a backward change is absorbed by an offset.
 * The wall clock is the source because the platform's uptime clock stops while the phone sleeps.
 */
export function createMonotonicClock(clock: Clock): Clock {
  let offsetMs = 0;
  let previousWallTimeMs = clock.getTimeMs();

  return {
    startTimer: clock.startTimer,
    getTimeMs() {
      const wallTimeMs = clock.getTimeMs();
      offsetMs += Math.max(0, previousWallTimeMs - wallTimeMs);
      previousWallTimeMs = wallTimeMs;
      return wallTimeMs + offsetMs;
    },
  };
}
