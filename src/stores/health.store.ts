import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHealthPayload } from '~/lib/export/health-payload';
import type { TrackRepository } from '~/lib/storage/track-repository';
import type { HealthAccess, HealthStatus, HealthStore } from '~/types/export';
import type { Workout } from '~/types/workout';
import type { HistoryStore } from './history.store';
import type { SettingsStore } from './settings.store';

interface HealthState {
  /** The outcome of turning the setting on. */
  settingStatus: HealthStatus | null;
  statusByWorkoutId: Record<string, HealthStatus>;
  setHealthEnabled: (healthEnabled: boolean) => Promise<void>;
  /** The Review action. Prompts for access. */
  saveToHealth: (workout: Workout) => Promise<void>;
  /** Saves without a prompt, if the setting is on. */
  saveAutomatically: (workoutId: string) => Promise<void>;
}

export type HealthSavingStore = StoreApi<HealthState>;

interface HealthStoreDependencies {
  healthStore: HealthStore;
  history: HistoryStore;
  settings: SettingsStore;
  tracks: TrackRepository;
}

export function createHealthSavingStore({
  healthStore,
  history,
  settings,
  tracks,
}: HealthStoreDependencies): HealthSavingStore {
  return createStore<HealthState>((set, get) => {
    function setStatus(workoutId: string, status: HealthStatus): void {
      set({ statusByWorkoutId: { ...get().statusByWorkoutId, [workoutId]: status } });
    }

    async function writeWorkout(workout: Workout): Promise<HealthAccess> {
      const { samples } = await tracks.loadTrack(workout);
      const access = await healthStore.save(createHealthPayload(workout, samples));
      if (access === 'granted') history.getState().updateWorkout(workout.id, { healthSaved: true });
      return access;
    }

    async function requestAccessAndWrite(workout: Workout): Promise<HealthAccess> {
      const access = await healthStore.requestAccess();
      return access === 'granted' ? writeWorkout(workout) : access;
    }

    async function runSave(
      workout: Workout,
      save: (workout: Workout) => Promise<HealthAccess>,
    ): Promise<void> {
      if (workout.healthSaved || get().statusByWorkoutId[workout.id] === 'busy') return;
      setStatus(workout.id, 'busy');
      setStatus(workout.id, await save(workout).catch(() => 'failed' as const));
    }

    return {
      settingStatus: null,
      statusByWorkoutId: {},

      async setHealthEnabled(healthEnabled) {
        set({ settingStatus: healthEnabled ? 'busy' : null });
        if (healthEnabled)
          set({ settingStatus: await healthStore.requestAccess().catch(() => 'failed' as const) });
        settings.getState().updateSettings({ healthEnabled: get().settingStatus === 'granted' });
      },

      saveToHealth: (workout) => runSave(workout, requestAccessAndWrite),

      async saveAutomatically(workoutId) {
        const workout = history.getState().findWorkout(workoutId);
        if (workout && settings.getState().settings.healthEnabled)
          await runSave(workout, writeWorkout);
      },
    };
  });
}
