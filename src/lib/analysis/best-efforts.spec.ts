import { buildSamples } from '../../../test/builders';
import { findBestEffort } from './best-efforts';

it('finds the strongest window', () => {
  expect(findBestEffort(buildSamples([20, 100], [4, 500], [20, 200]), [], 5)).toBe(440);
});

it('includes the window that ends with the workout', () => {
  expect(findBestEffort(buildSamples([20, 100], [5, 500]), [], 5)).toBe(500);
});

it('has no result for a workout shorter than the window', () => {
  expect(findBestEffort(buildSamples([1199, 250]), [], 1200)).toBeNull();
});

it.each([
  [10, 250],
  [11, null],
])('over 20 minutes with a gap of %i s is %s', (gapSeconds, expectedWatts) => {
  expect(findBestEffort(buildSamples([600, 250], [gapSeconds, null], [600, 250]), [], 1200)).toBe(
    expectedWatts,
  );
});

it('rejects a window that contains a pause', () => {
  expect(
    findBestEffort(
      buildSamples([600, 250], [2, null], [600, 250]),
      [{ startT: 600, endT: 602 }],
      1200,
    ),
  ).toBeNull();
});
