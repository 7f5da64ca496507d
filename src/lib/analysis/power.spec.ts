import { buildSamples } from '../../../test/builders';
import { calculateWeightedWatts, calculateWorkKj } from './power';

it('weights the 30-second averages by their fourth power', () => {
  // The two windows average 100 W and 200 W: ((100⁴ + 200⁴) / 2)^¼ = 170.7.
  expect(calculateWeightedWatts(buildSamples([30, 100], [1, 3100]))).toBe(171);
});

it('has no weighted power below 30 samples', () => {
  expect(calculateWeightedWatts(buildSamples([29, 200]))).toBeNull();
});

it('adds no work for a gap', () => {
  expect(calculateWorkKj(buildSamples([50, 200], [100, null], [50, 200]))).toBe(20);
});
