import type { PacketValues } from './protocols/protocol';
import { READING_TIMEOUT_MS, RETRY_PERIOD_MS } from './sensor-timeouts';
import { MAX_SPEED_MPS } from './value-ranges';

/** Some consoles count in steps of 0.1 km or 0.1 mi. */
const MAX_COUNTER_STEP_M = 200;

/** Returns the metres covered since the previous call, or undefined when `values` cannot tell. */
export type DistanceTracker = (values: PacketValues, timeMs: number) => number | undefined;

/**
 * Converts the erg's distance counter to deltas, and integrates speed when the erg has no counter.
 * One tracker serves successive links, so the distance covered during a short dropout is counted.
 */
export function createDistanceTracker(): DistanceTracker {
  let baseline: { totalDistanceM: number; timeMs: number } | undefined;
  let speedTimeMs = -Infinity;

  function readCounter(totalDistanceM: number, timeMs: number): number {
    const previous = baseline;
    baseline = { totalDistanceM, timeMs };
    if (!previous || timeMs - previous.timeMs > RETRY_PERIOD_MS) return 0;

    const maxDeltaM = MAX_SPEED_MPS * Math.max(1, (timeMs - previous.timeMs) / 1000);
    const deltaM = totalDistanceM - previous.totalDistanceM;
    // A decrease to a small value is a reset, as at the start of each PM5 interval.
    if (deltaM < 0) return totalDistanceM <= maxDeltaM ? totalDistanceM : 0;
    return deltaM <= maxDeltaM + MAX_COUNTER_STEP_M ? deltaM : 0;
  }

  function integrateSpeed(speedMps: number, timeMs: number): number {
    const intervalMs = timeMs - speedTimeMs;
    speedTimeMs = timeMs;
    return intervalMs <= READING_TIMEOUT_MS ? (speedMps * intervalMs) / 1000 : 0;
  }

  return ({ totalDistanceM, speedMps }, timeMs) => {
    if (totalDistanceM !== undefined) return readCounter(totalDistanceM, timeMs);
    if (!baseline && speedMps !== undefined) return integrateSpeed(speedMps, timeMs);
    return undefined;
  };
}
