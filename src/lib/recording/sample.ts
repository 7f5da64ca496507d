import { convertSpeedToPace } from '~/lib/zones/erg-physics';
import type { Sample, WorkoutHeader } from '~/types/workout';

interface SampleValues extends Pick<Sample, 't' | 'watts' | 'speedMps' | 'distanceM' | 'hr'> {
  rate: number | null;
}

export function createSample(
  { id, machine }: Pick<WorkoutHeader, 'id' | 'machine'>,
  { t, watts, rate, speedMps, distanceM, hr }: SampleValues,
): Sample {
  const isBike = machine === 'bike';
  return {
    workoutId: id,
    t,
    watts,
    cadence: isBike ? rate : null,
    strokeRate: isBike ? null : rate,
    speedMps,
    pace500s: isBike ? null : convertSpeedToPace(speedMps),
    distanceM,
    hr,
  };
}

/** Returns cadence on a bike, and stroke rate on a rower or ski erg. */
export function getSampleRate(sample: Sample): number | null {
  return sample.cadence ?? sample.strokeRate;
}
