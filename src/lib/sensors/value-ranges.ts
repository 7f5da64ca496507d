import type { Machine } from '~/types/machine';
import type { PacketValues } from './protocols/protocol';

const MAX_WATTS = 3000;
export const MAX_CADENCE_RPM = 220;
const MAX_STROKE_RATE_SPM = 120;
export const MAX_SPEED_MPS = 35;
const MIN_HR_BPM = 25;
const MAX_HR_BPM = 250;

function keepInRange(value: number | undefined, min: number, max: number): number | undefined {
  return value !== undefined && value >= min && value <= max ? value : undefined;
}

/** Clamps negative watts to zero and removes values that no athlete can produce. */
export function applyValueRanges(
  { watts, rate, speedMps, totalDistanceM, hr }: PacketValues,
  machine: Machine,
): PacketValues {
  const clampedWatts = watts === undefined ? undefined : Math.max(0, Math.round(watts));
  return {
    watts: keepInRange(clampedWatts, 0, MAX_WATTS),
    rate: keepInRange(rate, 0, machine === 'bike' ? MAX_CADENCE_RPM : MAX_STROKE_RATE_SPM),
    speedMps: keepInRange(speedMps, 0, MAX_SPEED_MPS),
    totalDistanceM,
    hr: keepInRange(hr, MIN_HR_BPM, MAX_HR_BPM),
  };
}
