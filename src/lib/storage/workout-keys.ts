const KEY_TYPES = ['workout', 'samples', 'markers'] as const;

export type ChunkType = 'samples' | 'markers';

interface WorkoutKey {
  key: string;
  type: (typeof KEY_TYPES)[number];
  workoutId: string;
  /** NaN for the `workout` type. */
  chunkIndex: number;
}

export const WORKOUT_INDEX_KEY = 'workout-index';

export function getWorkoutKey(workoutId: string): string {
  return `workout/${workoutId}`;
}

export function getChunkKey(type: ChunkType, workoutId: string, chunkIndex: number): string {
  return `${type}/${workoutId}/${chunkIndex}`;
}

/** Returns the members of `keys` that belong to a workout. */
export function parseWorkoutKeys(keys: string[]): WorkoutKey[] {
  return keys.flatMap((key) => {
    const [prefix, workoutId, chunkIndex] = key.split('/');
    const type = KEY_TYPES.find((keyType) => keyType === prefix);
    return type && workoutId ? [{ key, type, workoutId, chunkIndex: Number(chunkIndex) }] : [];
  });
}

/** Returns the chunk keys of one workout, in chunk order. */
export function selectChunkKeys(keys: string[], type: ChunkType, workoutId: string): string[] {
  const prefix = `${type}/${workoutId}/`;
  return parseWorkoutKeys(keys.filter((key) => key.startsWith(prefix)))
    .sort((left, right) => left.chunkIndex - right.chunkIndex)
    .map(({ key }) => key);
}
