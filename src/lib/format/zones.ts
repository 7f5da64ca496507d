import { convertWattsToSpeed } from '~/lib/zones/erg-physics';
import type { ZoneRange } from '~/lib/zones/zone-table';
import type { Machine, Zone } from '~/types/machine';
import { formatPace, MISSING_VALUE } from './measurements';

export function formatZone(zone: Zone | undefined): string {
  return `Zone ${zone ?? MISSING_VALUE}`;
}

/** Formats as "217–250" or "358+", without a unit. */
export function formatWattsRange({ minWatts, maxWatts }: ZoneRange): string {
  return maxWatts === Infinity ? `${minWatts}+` : `${minWatts}–${maxWatts}`;
}

/** Formats the range as time per 500 m, slowest first. */
export function formatPaceRange({ minWatts, maxWatts }: ZoneRange, machine: Machine): string {
  const formatBound = (watts: number): string =>
    formatPace(convertWattsToSpeed(watts, machine)).value;
  if (minWatts === 0) return `${formatBound(maxWatts)}+`;
  if (maxWatts === Infinity) return `≤ ${formatBound(minWatts)}`;
  return `${formatBound(minWatts)}–${formatBound(maxWatts)}`;
}

export function formatTargetDeviation(deviationWatts: number | null): string {
  if (deviationWatts === null) return MISSING_VALUE;
  if (deviationWatts === 0) return 'On target';
  return `${Math.abs(deviationWatts)} W ${deviationWatts < 0 ? 'under' : 'over'}`;
}
