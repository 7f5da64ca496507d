import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import type { Machine, MachineSettings, ThresholdEntry, ThresholdSource } from '~/types/machine';
import { calculatePercentage } from './zone-table';

export const THRESHOLD_PERCENT: Record<ThresholdSource, number> = {
  test20: 95,
  test8: 90,
  manual20: 95,
};
export const MIN_AVERAGE_WATTS = 30;
export const MAX_AVERAGE_WATTS = 2000;
export const THRESHOLD_HISTORY_LIMIT = 20;
const RETEST_INTERVAL_WEEKS = 6;

export function estimateThreshold(averageWatts: number, source: ThresholdSource): number {
  return calculatePercentage(averageWatts, THRESHOLD_PERCENT[source]);
}

export function isProvisional(source: ThresholdSource | undefined): boolean {
  return source === 'test8';
}

export function isValidAverageWatts(watts: number): boolean {
  return watts >= MIN_AVERAGE_WATTS && watts <= MAX_AVERAGE_WATTS;
}

/** Accepts surrounding spaces, full-width digits and a "W" suffix. Returns null for invalid text. */
export function parseAverageWatts(text: string): number | null {
  const digits = /^(\d+)\s*w?$/i.exec(text.normalize('NFKC').trim())?.[1];
  const watts = Number(digits);
  return isValidAverageWatts(watts) ? watts : null;
}

export function createMachineSettings(
  machine: Machine,
  history: ThresholdEntry[],
): MachineSettings {
  const [current] = history;
  return {
    machine,
    thresholdWatts: current?.thresholdWatts ?? null,
    source: current?.source ?? null,
    provisional: isProvisional(current?.source),
    updatedAt: current?.updatedAt ?? null,
    history,
  };
}

export function isRetestDue({ updatedAt }: MachineSettings, nowMs: number): boolean {
  return updatedAt !== null && differenceInWeeks(nowMs, updatedAt) >= RETEST_INTERVAL_WEEKS;
}
