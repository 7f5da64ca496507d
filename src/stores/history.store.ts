import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyHistoryLimit } from '~/lib/storage/history-limit';
import { readWorkout, type WorkoutReadResult } from '~/lib/storage/read-workout';
import type { Repositories } from '~/lib/storage/repositories';
import type { Workout } from '~/types/workout';

/** Why a workout was completed without a tap on Finish. */
type CompletionCause = 'recovered' | 'timeLimit';

interface HistoryState {
  /** Newest first. Exceeds the history limit while a short workout awaits Keep or Discard. */
  workouts: Workout[];
  corruptWorkoutIds: string[];
  /** Workouts whose read failed. They stay in storage. */
  readFailedWorkoutIds: string[];
  completionNotice: { workoutId: string; cause: CompletionCause } | null;
  findWorkout: (workoutId: string) => Workout | undefined;
  /** Loads the workouts and completes any that the app did not finish. Call it before recording. */
  loadHistory: () => Promise<void>;
  retryFailedReads: () => Promise<void>;
  addWorkout: (workout: Workout, cause?: CompletionCause) => void;
  /** Does nothing when the workout has been deleted. */
  updateWorkout: (workoutId: string, changes: Partial<Workout>) => void;
  keepWorkout: (workoutId: string) => void;
  deleteWorkouts: (workoutIds: string[]) => void;
  clearOlderWorkouts: () => void;
  dismissCompletionNotice: (workoutId: string) => void;
}

export type HistoryStore = StoreApi<HistoryState>;

interface HistoryStoreDependencies {
  repositories: Repositories;
  onWorkoutRecovered: (workout: Workout) => void;
  onWorkoutKept: (workoutId: string) => void;
}

export function createHistoryStore({
  repositories,
  onWorkoutRecovered,
  onWorkoutKept,
}: HistoryStoreDependencies): HistoryStore {
  const repository = repositories.workouts;

  return createStore<HistoryState>((set, get) => {
    function setWorkoutsWithinLimit(workouts: Workout[]): void {
      const { retained, expired } = applyHistoryLimit(
        [...workouts].sort((left, right) => right.sequence - left.sequence),
      );
      const retainedIds = retained.map(({ id }) => id);
      expired.forEach(({ id }) => repository.deleteWorkout(id, retainedIds));
      set({ workouts: retained });
    }

    async function loadWorkouts(workoutIds: string[]): Promise<void> {
      const results = await Promise.all(
        workoutIds.map((workoutId) => readWorkout(repositories, workoutId)),
      );
      const selectResults = (outcome: WorkoutReadResult['outcome']): WorkoutReadResult[] =>
        results.filter((result) => result.outcome === outcome);

      set({
        corruptWorkoutIds: [
          ...get().corruptWorkoutIds,
          ...selectResults('corrupt').map(({ workoutId }) => workoutId),
        ],
        readFailedWorkoutIds: selectResults('readFailed').map(({ workoutId }) => workoutId),
      });
      setWorkoutsWithinLimit([
        ...get().workouts,
        ...selectResults('completed').flatMap(({ workout }) => workout ?? []),
      ]);
      selectResults('empty').forEach(({ workoutId }) => repository.deleteWorkout(workoutId));
      for (const workout of selectResults('recovered').flatMap(({ workout }) => workout ?? [])) {
        onWorkoutRecovered(workout);
        get().addWorkout(workout, 'recovered');
      }
    }

    return {
      workouts: [],
      corruptWorkoutIds: [],
      readFailedWorkoutIds: [],
      completionNotice: null,

      findWorkout: (workoutId) => get().workouts.find(({ id }) => id === workoutId),

      loadHistory: async () => loadWorkouts(await repository.listWorkoutIds()),

      retryFailedReads() {
        const { readFailedWorkoutIds } = get();
        set({ readFailedWorkoutIds: [] });
        return loadWorkouts(readFailedWorkoutIds);
      },

      addWorkout(workout, cause) {
        repository.saveWorkout(workout);
        setWorkoutsWithinLimit([workout, ...get().workouts]);
        void repository.collectGarbage();
        set({ completionNotice: cause ? { workoutId: workout.id, cause } : null });
        if (workout.isKept) onWorkoutKept(workout.id);
      },

      updateWorkout(workoutId, changes) {
        const previous = get().findWorkout(workoutId);
        if (!previous) return;
        const workout = { ...previous, ...changes };
        repository.saveWorkout(workout);
        setWorkoutsWithinLimit(
          get().workouts.map((other) => (other === previous ? workout : other)),
        );
      },

      keepWorkout(workoutId) {
        get().updateWorkout(workoutId, { isKept: true });
        void repository.collectGarbage();
        onWorkoutKept(workoutId);
      },

      deleteWorkouts(workoutIds) {
        for (const workoutId of workoutIds) {
          repository.deleteWorkout(workoutId);
          get().dismissCompletionNotice(workoutId);
        }
        void repository.collectGarbage();
        set({
          workouts: get().workouts.filter(({ id }) => !workoutIds.includes(id)),
          corruptWorkoutIds: get().corruptWorkoutIds.filter((id) => !workoutIds.includes(id)),
        });
      },

      clearOlderWorkouts() {
        const [, ...olderWorkouts] = get().workouts;
        get().deleteWorkouts(olderWorkouts.map(({ id }) => id));
      },

      dismissCompletionNotice(workoutId) {
        if (get().completionNotice?.workoutId === workoutId) set({ completionNotice: null });
      },
    };
  });
}
