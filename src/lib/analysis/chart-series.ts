import type { Interval } from '~/lib/recording/pauses';
import type { Sample } from '~/types/workout';

const BUCKET_COUNT = 150;

/** The average of one field over [startSecond, endSecond) of the workout clock, which skips pauses. */
export interface ChartBucket {
  startSecond: number;
  endSecond: number;
  value: number;
}

/** Runs of buckets, with a gap between each run and the next. */
export type ChartSeries = ChartBucket[][];

/**
 * Averages `field` into at most 3 × BUCKET_COUNT buckets. A gap of less than half a bucket is
 * narrower than a pixel and does not break the series, which bounds the bucket count.
 */
export function createChartSeries(
  samples: Sample[],
  pauses: Interval[],
  durationSeconds: number,
  field: 'watts' | 'hr',
): ChartSeries {
  const bucketSeconds = Math.ceil(durationSeconds / BUCKET_COUNT);
  const series: ChartSeries = [];
  let bucket: ChartBucket | undefined;
  let valueCount = 0;
  let pauseIndex = 0;
  let pausedSeconds = 0;

  for (const sample of samples) {
    for (
      let pause = pauses[pauseIndex];
      pause && pause.endT <= sample.t;
      pause = pauses[pauseIndex]
    ) {
      pausedSeconds += pause.endT - pause.startT;
      pauseIndex += 1;
    }
    const value = sample[field];
    if (value === null) continue;

    const second = sample.t - pausedSeconds;
    const isAfterGap = !bucket || second - bucket.endSecond >= bucketSeconds / 2;
    if (isAfterGap) series.push([]);
    if (!bucket || isAfterGap || second - bucket.startSecond >= bucketSeconds) {
      bucket = { startSecond: second, endSecond: second, value: 0 };
      valueCount = 0;
      series.at(-1)?.push(bucket);
    }
    valueCount += 1;
    bucket.value += (value - bucket.value) / valueCount;
    bucket.endSecond = second + 1;
  }
  return series;
}
