import type { Workout, WorkoutHeader, WorkoutTrack } from '~/types/workout';
import { calculateTotals } from './sample-totals';
import { createUnmeasuredResult } from './threshold-test';
import { summarizeWorkout } from './workout-summary';

/** Completes a workout that the app did not finish. Resolves null when it has no sample. */
export async function completeUnfinishedWorkout(
  header: WorkoutHeader,
  { samples, markers }: WorkoutTrack,
): Promise<Workout | null> {
  const totals = await calculateTotals(samples, header.thresholdAtStart);
  const testResult =
    header.isTest === 'none' ? null : (header.testResult ?? createUnmeasuredResult('interrupted'));
  return summarizeWorkout({ ...header, testResult }, totals, markers);
}
