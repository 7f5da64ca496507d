import { buildSamples, buildWorkoutFromSamples, START_MS } from '../../../test/builders';
import { createHealthPayload } from './health-payload';

async function buildPayload(samples, overrides) {
  const { workout } = await buildWorkoutFromSamples(samples, [], overrides);
  return createHealthPayload(workout, samples);
}

it.each([
  ['bike', 800],
  ['row', 800],
  ['ski', null],
])('gives a %s workout a distance of %s', async (machine, expectedM) => {
  expect((await buildPayload(buildSamples([100, 200]), { machine })).distanceM).toBe(expectedM);
});

it.each([
  [200, 20],
  [0, null],
])('estimates 100 s at %i W as %s kcal', async (watts, expectedKcal) => {
  expect((await buildPayload(buildSamples([100, watts]))).energyKcal).toBe(expectedKcal);
});

it('timestamps heart-rate samples across a gap', async () => {
  const { heartRateSamples } = await buildPayload(buildSamples([1, 200], [9, null], [1, 200]));

  expect(heartRateSamples.map(({ timeMs }) => timeMs - START_MS)).toEqual([0, 10_000]);
});
