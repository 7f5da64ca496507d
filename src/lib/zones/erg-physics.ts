import type { Machine } from '~/types/machine';

/** Concept2 monitors define speed by watts = factor × (metres per second)³. */
const POWER_FACTORS: Record<Machine, number> = { bike: 0.35, row: 2.8, ski: 2.8 };

const PACE_DISTANCE_M = 500;

export function convertSpeedToWatts(speedMps: number, machine: Machine): number {
  return POWER_FACTORS[machine] * speedMps ** 3;
}

export function convertWattsToSpeed(watts: number, machine: Machine): number {
  return Math.cbrt(watts / POWER_FACTORS[machine]);
}

/** Returns seconds per 500 m, or null at a standstill. */
export function convertSpeedToPace(speedMps: number | null): number | null {
  return speedMps ? PACE_DISTANCE_M / speedMps : null;
}

export function convertPaceToSpeed(pace500s: number): number {
  return pace500s === 0 ? 0 : PACE_DISTANCE_M / pace500s;
}
