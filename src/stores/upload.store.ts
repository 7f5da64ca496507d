import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { encodeFitFile } from '~/lib/export/fit-encoder';
import { createUploadSummary } from '~/lib/export/upload-summary';
import { uploadDestinationSchema } from '~/lib/storage/schemas';
import { parseValue, serializeValue } from '~/lib/storage/stored-value';
import type { TrackRepository } from '~/lib/storage/track-repository';
import type { UploadDestination, UploadResult, UploadService } from '~/types/export';
import type { AppLifecycle, SecretStorage } from '~/types/platform';
import type { Workout } from '~/types/workout';
import type { HistoryStore } from './history.store';
import type { SettingsStore } from './settings.store';

/** The link and the key are one value, so a key is never sent to a link that it was not saved with. */
const DESTINATION_KEY = 'upload-destination';

interface UploadStoreState {
  destination: UploadDestination | null;
  uploadingWorkoutIds: string[];
  /** Null removes the destination. Rejects when secure storage fails. */
  saveDestination: (destination: UploadDestination | null) => Promise<void>;
  uploadWorkout: (workoutId: string) => Promise<void>;
  /** Reads the destination, then uploads each pending workout. */
  retryPendingUploads: () => Promise<void>;
}

export type UploadStore = StoreApi<UploadStoreState>;

interface UploadStoreDependencies {
  appLifecycle: AppLifecycle;
  history: HistoryStore;
  secretStorage: SecretStorage;
  settings: SettingsStore;
  tracks: TrackRepository;
  uploadService: UploadService;
}

export function createUploadStore({
  appLifecycle,
  history,
  secretStorage,
  settings,
  tracks,
  uploadService,
}: UploadStoreDependencies): UploadStore {
  const runExclusively = pLimit(1);

  return createStore<UploadStoreState>((set, get) => {
    async function sendWorkout(
      workout: Workout,
      destination: UploadDestination,
    ): Promise<UploadResult> {
      try {
        const fitFile = await encodeFitFile(workout, await tracks.loadTrack(workout));
        return await uploadService.upload(
          fitFile,
          createUploadSummary(workout, settings.getState().settings.speedUnit),
          destination,
        );
      } catch {
        return { state: 'failed', message: 'The FIT file couldn’t be created.' };
      }
    }

    /** The conditions are read here, because they can change while the upload is queued. */
    async function runQueuedUpload(workoutId: string): Promise<void> {
      const { destination } = get();
      const workout = history.getState().findWorkout(workoutId);
      if (!workout || !destination || !settings.getState().settings.uploadBetaEnabled) return;

      const result = await sendWorkout(workout, destination);
      history.getState().updateWorkout(workoutId, {
        uploadState: result.state,
        uploadMessage: result.state === 'done' ? null : result.message,
      });
    }

    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void get().retryPendingUploads();
    });

    return {
      destination: null,
      uploadingWorkoutIds: [],

      async saveDestination(destination) {
        await (destination
          ? secretStorage.setItem(DESTINATION_KEY, serializeValue(destination))
          : secretStorage.removeItem(DESTINATION_KEY));
        set({ destination });
      },

      async uploadWorkout(workoutId) {
        if (get().uploadingWorkoutIds.includes(workoutId)) return;
        set({ uploadingWorkoutIds: [...get().uploadingWorkoutIds, workoutId] });
        // Stored first, so that an upload cut off by a termination is retried.
        history
          .getState()
          .updateWorkout(workoutId, { uploadState: 'pending', uploadMessage: null });
        await runExclusively(runQueuedUpload, workoutId);
        set({ uploadingWorkoutIds: get().uploadingWorkoutIds.filter((id) => id !== workoutId) });
      },

      async retryPendingUploads() {
        if (!get().destination) {
          // A failed read leaves the uploads pending, and the next foregrounding repeats it.
          const text = await secretStorage.getItem(DESTINATION_KEY).catch(() => null);
          set({ destination: get().destination ?? parseValue(text, uploadDestinationSchema) });
        }
        if (!get().destination || !settings.getState().settings.uploadBetaEnabled) return;
        const pendingWorkouts = history
          .getState()
          .workouts.filter(({ uploadState }) => uploadState === 'pending');
        await Promise.all(pendingWorkouts.map(({ id }) => get().uploadWorkout(id)));
      },
    };
  });
}
