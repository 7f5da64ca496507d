import { convertSpeedToPace } from '~/lib/zones/erg-physics';
import type { Machine } from '~/types/machine';
import type { SpeedUnit } from '~/types/settings';

export const MISSING_VALUE = '—';

const METRES_PER_UNIT: Record<SpeedUnit, number> = { km: 1000, mi: 1609.344 };
const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { km: 'km/h', mi: 'mph' };
/** A slower pace is a flywheel that is spinning down. */
const MAX_PACE_SECONDS = 599;

export interface FormattedValue {
  value: string;
  unit: string;
}

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const hours = Math.floor(roundedSeconds / 3600);
  const minutes = String(Math.floor(roundedSeconds / 60) % 60);
  const seconds = String(roundedSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatQuantity(value: number | null, unit: string): FormattedValue {
  return value === null ? { value: MISSING_VALUE, unit: '' } : { value: String(value), unit };
}

export function joinValueAndUnit({ value, unit }: FormattedValue): string {
  return `${value} ${unit}`.trim();
}

export function formatPace(speedMps: number | null): FormattedValue {
  const pace500s = convertSpeedToPace(speedMps);
  return {
    value:
      pace500s === null || pace500s > MAX_PACE_SECONDS ? MISSING_VALUE : formatDuration(pace500s),
    unit: '/500 m',
  };
}

export function formatSpeed(speedMps: number | null, speedUnit: SpeedUnit): FormattedValue {
  const value =
    speedMps === null ? MISSING_VALUE : ((speedMps * 3600) / METRES_PER_UNIT[speedUnit]).toFixed(1);
  return { value, unit: SPEED_UNIT_LABELS[speedUnit] };
}

/** Zero shows as missing: consoles without a distance sensor send a constant zero. */
export function formatDistance(
  distanceM: number | null,
  machine: Machine,
  speedUnit: SpeedUnit,
): FormattedValue {
  if (!distanceM || machine !== 'bike') return formatQuantity(distanceM || null, 'm');
  const distance = distanceM / METRES_PER_UNIT[speedUnit];
  return { value: distance.toFixed(distance < 10 ? 2 : 1), unit: speedUnit };
}

export function formatWattsChange(changeWatts: number): string {
  if (changeWatts === 0) return 'no change';
  return `${changeWatts > 0 ? '+' : '−'}${Math.abs(changeWatts)} W`;
}

/** `share` is between 0 and 1. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}
