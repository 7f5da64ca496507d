import { calculateAverage } from '~/lib/recording/aggregate';
import {
  hasTestFailed,
  TEST_DURATION_SECONDS,
  type ThresholdTest,
} from '~/lib/recording/threshold-test';
import { estimateThreshold, MIN_AVERAGE_WATTS } from '~/lib/zones/threshold';
import { formatDuration, formatWattsChange } from './measurements';

export function formatRemainingTime({ type, elapsedSeconds }: ThresholdTest): string {
  return formatDuration(TEST_DURATION_SECONDS[type] - elapsedSeconds);
}

/** Describes a test that has not ended. `currentWatts` is the threshold that it would replace. */
export function describeTestProgress(
  { type, phase, watts }: ThresholdTest,
  currentWatts: number | null,
): string {
  const avgWatts = calculateAverage(watts);
  if (phase === 'warmUp') return 'Warm up, then tap Start test.';
  if (avgWatts === null) return 'The countdown starts when you do.';
  if (avgWatts < MIN_AVERAGE_WATTS) return `Your average needs to reach ${MIN_AVERAGE_WATTS} W.`;

  const projectedWatts = estimateThreshold(avgWatts, type);
  const change =
    currentWatts === null ? '' : ` (${formatWattsChange(projectedWatts - currentWatts)})`;
  return `On course for a ${projectedWatts} W threshold${change}`;
}

/** Describes a test in any phase in at most 24 characters. */
export function summarizeTest(test: ThresholdTest): string {
  if (hasTestFailed(test)) return 'Test can’t count';
  if (test.result) return `Threshold saved: ${test.result.thresholdWatts} W`;
  if (test.phase === 'warmUp') return 'Warming up';
  if (test.droppedSeconds > 0)
    return `${formatRemainingTime(test)} left · ${test.droppedSeconds} s dropped`;
  return `${formatRemainingTime(test)} left · ${calculateAverage(test.watts) ?? 0} W`;
}
