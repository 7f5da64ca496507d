import { buildSamples, buildWorkoutFromSamples } from '../../../test/builders';
import { createUploadSummary } from './upload-summary';

it('describes a complete workout', async () => {
  const { workout } = await buildWorkoutFromSamples(buildSamples([100, 200]));

  expect(createUploadSummary(workout, 'km')).toEqual({
    title: 'Indoor ride',
    description:
      '1:40 at an average of 200 W (max 200 W). Distance 0.80 km. Cadence 90 rpm. Heart rate 140 bpm. Time in zone: Z3 1:40. Recorded with Zonewheel.',
  });
});

it('omits absent values', async () => {
  const samples = buildSamples([100, 200]).map((sample) => ({
    ...sample,
    cadence: null,
    distanceM: null,
    hr: null,
  }));
  const { workout } = await buildWorkoutFromSamples(samples, [], { thresholdAtStart: null });

  expect(createUploadSummary(workout, 'km').description).toBe(
    '1:40 at an average of 200 W (max 200 W). Recorded with Zonewheel.',
  );
});
