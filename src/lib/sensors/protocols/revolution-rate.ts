const COUNTER_MODULUS = 65536;
const COASTING_TIMEOUT_MS = 3000;

type RevolutionRateTracker = (
  count: number | undefined,
  ticks: number | undefined,
  timeMs: number,
) => number | undefined;

/** The low 16 bits suffice for the 32-bit wheel counter too. */
function subtractCounters(current: number, previous: number): number {
  return (((current - previous) % COUNTER_MODULUS) + COUNTER_MODULUS) % COUNTER_MODULUS;
}

/**
 * Derives revolutions per second from a cumulative count and the time of its last event.
 * A result above `maxRate` indicates a counter reset or a reversed wheel, and gives no value.
 */
export function createRevolutionRateTracker(
  ticksPerSecond: number,
  maxRate: number,
): RevolutionRateTracker {
  let baseline: { count: number; ticks: number; timeMs: number } | undefined;
  let rate: number | undefined;

  return (count, ticks, timeMs) => {
    if (count === undefined || ticks === undefined) return undefined;

    baseline ??= { count, ticks, timeMs };
    const countDelta = subtractCounters(count, baseline.count);
    const ticksDelta = subtractCounters(ticks, baseline.ticks);
    const isBaselineExpired = timeMs - baseline.timeMs > COASTING_TIMEOUT_MS;

    // Sensors repeat the last event between revolutions and while coasting.
    if (countDelta === 0 || ticksDelta === 0) {
      if (isBaselineExpired) rate = 0;
      return rate;
    }

    baseline = { count, ticks, timeMs };
    const measuredRate = (countDelta * ticksPerSecond) / ticksDelta;
    rate = isBaselineExpired || measuredRate > maxRate ? undefined : measuredRate;
    return rate;
  };
}
