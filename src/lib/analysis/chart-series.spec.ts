import { buildSamples } from '../../../test/builders';
import { createChartSeries } from './chart-series';

it('averages the samples of a bucket', () => {
  const [[firstBucket]] = createChartSeries(buildSamples([1, 100], [299, 200]), [], 300, 'watts');

  expect(firstBucket).toEqual({ startSecond: 0, endSecond: 2, value: 150 });
});

it('breaks at a gap', () => {
  const series = createChartSeries(
    buildSamples([60, 200], [20, null], [60, 200]),
    [],
    140,
    'watts',
  );

  expect(series.map((run) => [run[0].startSecond, run.at(-1).endSecond])).toEqual([
    [0, 60],
    [80, 140],
  ]);
});

it('removes paused time from the axis', () => {
  const series = createChartSeries(
    buildSamples([60, 200], [600, null], [60, 200]),
    [{ startT: 60, endT: 660 }],
    120,
    'watts',
  );

  expect(series.flat().at(-1).endSecond).toBe(120);
});

it.each([0, 1, 120])(
  'has at most 450 buckets for 10 hours with a gap of %i s after each sample',
  (gapSeconds) => {
    const samples = Array.from({ length: 36_000 / (gapSeconds + 1) }, (_, index) => ({
      t: index * (gapSeconds + 1),
      watts: 200,
    }));

    expect(createChartSeries(samples, [], 36_000, 'watts').flat().length).toBeLessThanOrEqual(450);
  },
);
