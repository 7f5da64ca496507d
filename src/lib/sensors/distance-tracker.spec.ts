import { createDistanceTracker } from './distance-tracker';

function trackCounter(countersM, intervalSeconds = 1) {
  const trackDistance = createDistanceTracker();
  return countersM.map((totalDistanceM, index) =>
    trackDistance({ totalDistanceM }, index * intervalSeconds * 1000),
  );
}

it('uses the first counter value as a baseline', () => {
  expect(trackCounter([3000, 3004])).toEqual([0, 4]);
});

it('continues across a counter reset', () => {
  expect(trackCounter([248, 2, 6])).toEqual([0, 2, 4]);
});

it('ignores a backward step that is not a reset', () => {
  expect(trackCounter([5000, 4999])).toEqual([0, 0]);
});

it('ignores a jump that no athlete can cover', () => {
  expect(trackCounter([5000, 0, 5008, 5012])).toEqual([0, 0, 0, 4]);
});

it.each([
  [20, 160],
  [121, 0],
])('after a dropout of %i s counts %i of 160 m', (intervalSeconds, expectedM) => {
  expect(trackCounter([0, 160], intervalSeconds)[1]).toBe(expectedM);
});

it('integrates speed without a counter', () => {
  const trackDistance = createDistanceTracker();
  trackDistance({ speedMps: 8 }, 0);

  expect(trackDistance({ speedMps: 8 }, 500)).toBe(4);
});

it('ignores speed once a counter has been sent', () => {
  const trackDistance = createDistanceTracker();
  trackDistance({ totalDistanceM: 10 }, 0);

  expect(trackDistance({ speedMps: 8 }, 500)).toBeUndefined();
});
