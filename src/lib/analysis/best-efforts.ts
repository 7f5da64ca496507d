import type { Interval } from '~/lib/recording/pauses';
import { MAX_DROPPED_SECONDS, TEST_DURATION_SECONDS } from '~/lib/recording/threshold-test';
import type { Sample } from '~/types/workout';

/**
 * Returns the highest average over `durationSeconds` of clock time, or null when no window
 * qualifies. As in a threshold test, a window has no pause and at most 10 gap seconds per 20 minutes.
 */
export function findBestEffort(
  samples: Sample[],
  pauses: Interval[],
  durationSeconds: number,
): number | null {
  const maxGapSeconds = Math.floor(
    (durationSeconds * MAX_DROPPED_SECONDS) / TEST_DURATION_SECONDS.test20,
  );
  const lastT = samples.at(-1)?.t ?? 0;
  let bestWatts = -Infinity;
  let pauseIndex = 0;
  let endIndex = 0;
  let wattsSum = 0;

  samples.forEach((first, startIndex) => {
    const endT = first.t + durationSeconds;
    for (let next = samples[endIndex]; next && next.t < endT; next = samples[endIndex]) {
      wattsSum += next.watts;
      endIndex += 1;
    }
    while ((pauses[pauseIndex]?.startT ?? Infinity) < first.t) pauseIndex += 1;

    const sampleCount = endIndex - startIndex;
    const limitT = pauses[pauseIndex]?.startT ?? lastT + 1;
    if (endT <= limitT && durationSeconds - sampleCount <= maxGapSeconds) {
      bestWatts = Math.max(bestWatts, wattsSum / sampleCount);
    }
    wattsSum -= first.watts;
  });
  return bestWatts === -Infinity ? null : Math.round(bestWatts);
}
