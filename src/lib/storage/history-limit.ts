import type { Workout } from '~/types/workout';

export const HISTORY_LIMIT = 10;

/**
 * Splits `workouts`, newest first, after the tenth kept one. A short workout that awaits Keep or
 * Discard does not count, so a mistaken Start deletes nothing.
 */
export function applyHistoryLimit(workouts: Workout[]): {
  retained: Workout[];
  expired: Workout[];
} {
  const lastRetained = workouts.filter((workout) => workout.isKept)[HISTORY_LIMIT - 1];
  const retainedCount = lastRetained ? workouts.indexOf(lastRetained) + 1 : workouts.length;
  return { retained: workouts.slice(0, retainedCount), expired: workouts.slice(retainedCount) };
}
