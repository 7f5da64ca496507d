import { suggestThreshold } from './analyze-workout';

it.each([
  [252, 238, 239],
  [251, 238, undefined],
  [30, null, 29],
  [29, null, undefined],
  [null, null, undefined],
])(
  'for a best 20 minutes of %s W and a threshold of %s W suggests %s',
  (watts, currentWatts, expectedWatts) => {
    expect(suggestThreshold([{ durationSeconds: 1200, watts }], currentWatts)?.thresholdWatts).toBe(
      expectedWatts,
    );
  },
);
