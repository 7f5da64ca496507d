import { ZONES, type Zone } from '~/types/machine';

export interface ZoneRange {
  zone: Zone;
  minWatts: number;
  /** Inclusive. Infinity for zone 7. */
  maxWatts: number;
}

export type ZoneTable = Record<Zone, ZoneRange>;

export const ZONE_NAMES: Record<Zone, string> = {
  1: 'Recovery',
  2: 'Endurance',
  3: 'Tempo',
  4: 'Threshold',
  5: 'VO2 max',
  6: 'Anaerobic',
  7: 'Sprint',
};

/** Zone 7 has no upper bound; a position in it is measured up to this multiple of its lower bound. */
const ZONE_7_SCALE_FACTOR = 1.5;

/** Rounds half up. Multiplying first keeps an exact half exact. */
export function calculatePercentage(watts: number, percent: number): number {
  return Math.round((watts * percent) / 100);
}

/** Zones 2 to 4 start at a rounded percentage and zones 4 to 6 end at one, so no watt is skipped. */
export function calculateZoneTable(thresholdWatts: number | null): ZoneTable | null {
  if (thresholdWatts === null) return null;
  const zone2Min = calculatePercentage(thresholdWatts, 55);
  const zone3Min = calculatePercentage(thresholdWatts, 76);
  const zone4Min = calculatePercentage(thresholdWatts, 91);
  const zone4Max = calculatePercentage(thresholdWatts, 105);
  const zone5Max = calculatePercentage(thresholdWatts, 120);
  const zone6Max = calculatePercentage(thresholdWatts, 150);
  return {
    1: { zone: 1, minWatts: 0, maxWatts: zone2Min - 1 },
    2: { zone: 2, minWatts: zone2Min, maxWatts: zone3Min - 1 },
    3: { zone: 3, minWatts: zone3Min, maxWatts: zone4Min - 1 },
    4: { zone: 4, minWatts: zone4Min, maxWatts: zone4Max },
    5: { zone: 5, minWatts: zone4Max + 1, maxWatts: zone5Max },
    6: { zone: 6, minWatts: zone5Max + 1, maxWatts: zone6Max },
    7: { zone: 7, minWatts: zone6Max + 1, maxWatts: Infinity },
  };
}

export function findZone(watts: number, zoneTable: ZoneTable): Zone {
  return ZONES.find((zone) => watts <= zoneTable[zone].maxWatts) ?? 7;
}

/** Returns the position of `watts` inside `range`, from 0 at its lower bound to 1 at its upper. */
export function calculateZonePosition(watts: number, { minWatts, maxWatts }: ZoneRange): number {
  const upperWatts = maxWatts === Infinity ? minWatts * ZONE_7_SCALE_FACTOR : maxWatts;
  return Math.min(1, (watts - minWatts) / Math.max(1, upperWatts - minWatts));
}

/** Returns 0 inside `range`, a negative number below it and a positive number above it. */
export function calculateTargetDeviation(watts: number, { minWatts, maxWatts }: ZoneRange): number {
  if (watts < minWatts) return watts - minWatts;
  return Math.max(0, watts - maxWatts);
}
