import { createRevolutionRateTracker } from './revolution-rate';

/** Each event is [count, ticks, second]. */
function trackEvents(...events) {
  const trackRate = createRevolutionRateTracker(1024, 4);
  return events.map(([count, ticks, second]) => trackRate(count, ticks, second * 1000));
}

it('uses the first event as a baseline', () => {
  expect(trackEvents([100, 5000, 0], [103, 7048, 2])).toEqual([undefined, 1.5]);
});

it('handles a rollover of both counters', () => {
  expect(trackEvents([65535, 65024, 0], [0, 512, 1]).at(-1)).toBe(1);
});

it('holds the rate while the sensor repeats an event', () => {
  expect(trackEvents([0, 0, 0], [1, 1024, 1], [1, 1024, 2]).at(-1)).toBe(1);
});

it('reports zero after 3 s of coasting', () => {
  expect(trackEvents([0, 0, 0], [1, 1024, 1], [1, 1024, 4.1]).at(-1)).toBe(0);
});

it('takes a new baseline after coasting', () => {
  expect(trackEvents([0, 0, 0], [1, 20480, 20], [2, 21504, 21])).toEqual([undefined, undefined, 1]);
});

it('takes a new baseline after a counter reset', () => {
  expect(trackEvents([54, 62003, 0], [0, 0, 1], [1, 1024, 2])).toEqual([undefined, undefined, 1]);
});
