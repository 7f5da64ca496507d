import * as v from 'valibot';
import { createSample, getSampleRate } from '~/lib/recording/sample';
import type { Sample, WorkoutHeader } from '~/types/workout';
import type { Schema } from './stored-value';

export type SampleTuple = [
  t: number,
  watts: number,
  rate: number | null,
  speedCmps: number | null,
  distanceM: number | null,
  hr: number | null,
];

// One predicate in place of a three-step pipe: this schema runs six times per sample that is read.
const unsignedInteger = v.custom<number>(
  (input) => typeof input === 'number' && Number.isInteger(input) && input >= 0,
);
const nullableInteger = v.nullable(unsignedInteger);

export const sampleChunkSchema: Schema<SampleTuple[]> = v.array(
  v.tuple([
    unsignedInteger,
    unsignedInteger,
    nullableInteger,
    nullableInteger,
    nullableInteger,
    nullableInteger,
  ]),
);

export function encodeSample(sample: Sample): SampleTuple {
  const speedCmps = sample.speedMps === null ? null : Math.round(sample.speedMps * 100);
  return [sample.t, sample.watts, getSampleRate(sample), speedCmps, sample.distanceM, sample.hr];
}

export function decodeSample(
  [t, watts, rate, speedCmps, distanceM, hr]: SampleTuple,
  workout: WorkoutHeader,
): Sample {
  return createSample(workout, {
    t,
    watts,
    rate,
    speedMps: speedCmps === null ? null : speedCmps / 100,
    distanceM,
    hr,
  });
}
