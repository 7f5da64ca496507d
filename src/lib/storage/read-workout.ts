import { completeUnfinishedWorkout } from '~/lib/recording/recovery';
import type { Workout } from '~/types/workout';
import type { Repositories } from './repositories';

export type WorkoutReadResult = { workoutId: string } & (
  | { outcome: 'completed' | 'recovered'; workout: Workout }
  // `empty` has no key or no sample. `readFailed` may succeed later; `corrupt` will not.
  | { outcome: 'empty' | 'corrupt' | 'readFailed'; workout: null }
);

/** Reads one workout, and completes it in memory if the app was terminated while recording it. */
export async function readWorkout(
  { workouts, tracks }: Repositories,
  workoutId: string,
): Promise<WorkoutReadResult> {
  try {
    const stored = await workouts.loadWorkout(workoutId);
    if (stored === 'absent') return { workoutId, outcome: 'empty', workout: null };
    if (stored === 'corrupt') return { workoutId, outcome: 'corrupt', workout: null };
    if (stored.status === 'completed') return { workoutId, outcome: 'completed', workout: stored };

    const track = await tracks.loadTrack(stored);
    const workout = await completeUnfinishedWorkout(stored, track);
    if (workout) return { workoutId, outcome: 'recovered', workout };
    return { workoutId, outcome: track.isPartial ? 'corrupt' : 'empty', workout: null };
  } catch {
    return { workoutId, outcome: 'readFailed', workout: null };
  }
}
