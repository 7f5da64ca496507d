import { calculateWorkKj, estimateEnergyKcal } from '~/lib/analysis/power';
import type { HealthPayload } from '~/types/export';
import type { Sample, Workout } from '~/types/workout';

/** Zero energy and zero distance are omitted. Distance is written for bike and row only. */
export function createHealthPayload(workout: Workout, samples: Sample[]): HealthPayload {
  const startMs = Date.parse(workout.startedAt);
  return {
    workoutId: workout.id,
    machine: workout.machine,
    startMs,
    endMs: Date.parse(workout.endedAt),
    energyKcal: estimateEnergyKcal(calculateWorkKj(samples)) || null,
    distanceM: workout.machine === 'ski' ? null : workout.distanceM || null,
    heartRateSamples: samples.flatMap(({ t, hr }) =>
      hr === null ? [] : { timeMs: startMs + t * 1000, bpm: hr },
    ),
  };
}
