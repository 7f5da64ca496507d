import { estimateThreshold, parseAverageWatts } from './threshold';

it.each([
  [250, 'manual20', 238],
  [210, 'test20', 200],
  [305, 'test8', 275],
])('rounds %i W from %s half up to %i W', (averageWatts, source, expectedWatts) => {
  expect(estimateThreshold(averageWatts, source)).toBe(expectedWatts);
});

it.each([
  ['30', 30],
  ['2000', 2000],
  [' 250 ', 250],
  ['250W', 250],
  ['250\u00a0w', 250],
  ['２５０', 250],
])('parses "%s" as %i W', (text, expectedWatts) => {
  expect(parseAverageWatts(text)).toBe(expectedWatts);
});

it.each(['', '29', '2001', '250.5', '2,50', '-250', '2e2', '0x80', '2 50', 'W'])(
  'rejects "%s"',
  (text) => {
    expect(parseAverageWatts(text)).toBeNull();
  },
);
