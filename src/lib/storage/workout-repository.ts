import { ignoreError } from '~/lib/ignore-error';
import type { UnfinishedWorkout, Workout } from '~/types/workout';
import { workoutIndexSchema, workoutSchema } from './schemas';
import { parseValue, serializeValue } from './stored-value';
import { getWorkoutKey, parseWorkoutKeys, WORKOUT_INDEX_KEY } from './workout-keys';
import type { WriteQueue } from './write-queue';

export interface WorkoutRepository {
  /** Rejects when a read fails. */
  listWorkoutIds: () => Promise<string[]>;
  /** Rejects when the read fails. */
  loadWorkout: (workoutId: string) => Promise<UnfinishedWorkout | Workout | 'absent' | 'corrupt'>;
  saveUnfinishedWorkout: (workout: UnfinishedWorkout) => void;
  saveWorkout: (workout: Workout) => void;
  /** The workout is removed only after each of `keptWorkoutIds` has reached storage. */
  deleteWorkout: (workoutId: string, keptWorkoutIds?: string[]) => void;
  /** Removes the chunks of deleted workouts and rebuilds the index. Never rejects. */
  collectGarbage: () => Promise<void>;
}

/**
 * A workout exists exactly when its `workout/<id>` key does. The index only spares the launch a
 * listing of all keys: it is removed before a workout is added, and rebuilt afterwards.
 */
export function createWorkoutRepository(queue: WriteQueue): WorkoutRepository {
  async function scanKeys(): Promise<{ workoutIds: string[]; orphanKeys: string[] }> {
    const keys = parseWorkoutKeys(await queue.listKeys());
    const workoutIds = keys
      .filter(({ type }) => type === 'workout')
      .map(({ workoutId }) => workoutId);
    const orphanKeys = keys
      .filter(({ workoutId }) => !workoutIds.includes(workoutId))
      .map(({ key }) => key);
    return { workoutIds, orphanKeys };
  }

  async function collectGarbage(): Promise<void> {
    const { workoutIds, orphanKeys } = await scanKeys();
    queue.enqueueWrite(WORKOUT_INDEX_KEY, serializeValue(workoutIds));
    if (orphanKeys.length === 0) return;
    await queue.removeKeys(orphanKeys);
    // A write that failed on a full disk may fit now.
    await queue.retryWrites();
  }

  return {
    async listWorkoutIds() {
      const indexedIds = parseValue(await queue.readValue(WORKOUT_INDEX_KEY), workoutIndexSchema);
      return indexedIds ?? (await scanKeys()).workoutIds;
    },
    async loadWorkout(workoutId) {
      const text = await queue.readValue(getWorkoutKey(workoutId));
      return text === null ? 'absent' : (parseValue(text, workoutSchema) ?? 'corrupt');
    },
    saveUnfinishedWorkout(workout) {
      queue.enqueueWrite(WORKOUT_INDEX_KEY, null);
      queue.enqueueWrite(getWorkoutKey(workout.id), serializeValue(workout), [WORKOUT_INDEX_KEY]);
    },
    saveWorkout(workout) {
      const pendingChunkKeys = parseWorkoutKeys(queue.listPendingKeys())
        .filter(({ type, workoutId }) => type !== 'workout' && workoutId === workout.id)
        .map(({ key }) => key);
      queue.enqueueWrite(getWorkoutKey(workout.id), serializeValue(workout), [
        WORKOUT_INDEX_KEY,
        ...pendingChunkKeys,
      ]);
    },
    deleteWorkout(workoutId, keptWorkoutIds = []) {
      queue.enqueueWrite(getWorkoutKey(workoutId), null, keptWorkoutIds.map(getWorkoutKey));
    },
    // The next collection repeats whatever this one could not do.
    collectGarbage: () => collectGarbage().catch(ignoreError),
  };
}
