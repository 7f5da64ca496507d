import { MAX_DROPPED_SECONDS, TEST_DURATION_SECONDS } from '~/lib/recording/threshold-test';
import { MIN_AVERAGE_WATTS } from '~/lib/zones/threshold';
import type { TestFailure, TestResult, TestType } from '~/types/workout';
import { formatDuration, formatWattsChange } from './measurements';

/** Returns one sentence for each reason that the test saved no threshold. */
export function describeTestFailures(
  { failures, elapsedSeconds, droppedSeconds, avgWatts }: TestResult,
  type: TestType,
): string[] {
  const elapsed = formatDuration(elapsedSeconds);
  const descriptions: Record<TestFailure, string> = {
    notStarted: 'The workout ended before the test began.',
    interrupted: 'The app was closed before the test ended.',
    incomplete: `The test stopped at ${elapsed} of ${formatDuration(TEST_DURATION_SECONDS[type])}.`,
    paused: `The test was paused at ${elapsed}.`,
    droppedData: `The erg’s signal dropped for ${droppedSeconds} s; the limit is ${MAX_DROPPED_SECONDS} s.`,
    lowPower: `The average was ${avgWatts} W; it needs to be at least ${MIN_AVERAGE_WATTS} W.`,
  };
  return failures.map((failure) => descriptions[failure]);
}

export function describeThresholdChange(
  thresholdWatts: number,
  previousWatts: number | null,
): string {
  if (previousWatts === null) return 'Your first threshold';
  return `Was ${previousWatts} W (${formatWattsChange(thresholdWatts - previousWatts)})`;
}
