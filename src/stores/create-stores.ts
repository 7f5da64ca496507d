import { createSensorSource } from '~/lib/sensors/sensor-source';
import { createRepositories } from '~/lib/storage/repositories';
import { createWriteQueue } from '~/lib/storage/write-queue';
import { createMonotonicClock } from '~/lib/time/monotonic-clock';
import type { Services } from '~/types/services';
import { createBluetoothStore, type BluetoothStore } from './bluetooth.store';
import { createLifecycleStore, type LifecycleStore } from './lifecycle.store';
import { createHealthSavingStore, type HealthSavingStore } from './health.store';
import { createHistoryStore, type HistoryStore } from './history.store';
import { createMachinesStore, type MachinesStore } from './machines.store';
import { createMusicStore, type MusicStore } from './music.store';
import { createRecordingStore, type RecordingStore } from './recording.store';
import { createReviewStore, type ReviewStore } from './review.store';
import { createSensorsStore, type SensorsStore } from './sensors.store';
import { createSettingsStore, type SettingsStore } from './settings.store';
import { createSharingStore, type SharingStore } from './sharing.store';
import { createStorageStore, type StorageStore } from './storage.store';
import { createUploadStore, type UploadStore } from './upload.store';

export interface Stores {
  bluetooth: BluetoothStore;
  lifecycle: LifecycleStore;
  health: HealthSavingStore;
  history: HistoryStore;
  machines: MachinesStore;
  music: MusicStore;
  recording: RecordingStore;
  review: ReviewStore;
  sensors: SensorsStore;
  settings: SettingsStore;
  sharing: SharingStore;
  storage: StorageStore;
  upload: UploadStore;
}

/** Builds the stores. They hold defaults until `storage.getState().loadStoredData()` resolves. */
export function createStores(services: Services): Stores {
  const { appLifecycle, bleTransport, clock } = services;
  const monotonicClock = createMonotonicClock(clock);
  const sensorSource = createSensorSource(bleTransport, monotonicClock);
  const writeQueue = createWriteQueue(services.storage);
  const repositories = createRepositories(writeQueue);
  const { tracks } = repositories;

  const lifecycle = createLifecycleStore(appLifecycle, clock);
  const settings = createSettingsStore(repositories.appSettings);
  const machines = createMachinesStore(repositories.thresholds, clock);
  const bluetooth = createBluetoothStore({ ...services, sensorSource });
  const sensors = createSensorsStore({
    ...services,
    bluetooth,
    repository: repositories.sensorProfiles,
    sensorSource,
    settings,
  });
  const history = createHistoryStore({
    repositories,
    onWorkoutRecovered: machines.getState().saveTestThreshold,
    onWorkoutKept: (workoutId) => void health.getState().saveAutomatically(workoutId),
  });
  const health: HealthSavingStore = createHealthSavingStore({
    ...services,
    history,
    settings,
    tracks,
  });
  const music = createMusicStore({ ...services, settings });
  const recording = createRecordingStore({
    ...services,
    history,
    machines,
    monotonicClock,
    music,
    repositories,
    sensors,
    sensorSource,
    settings,
  });
  const review = createReviewStore(history, tracks);
  const sharing = createSharingStore({ ...services, tracks });
  const upload = createUploadStore({ ...services, history, settings, tracks });

  const storage = createStorageStore({
    writeQueue,
    repositories,
    async loadStores() {
      // Sensors need the selected machine, and recovery needs the threshold history.
      await Promise.all([settings.getState().loadSettings(), machines.getState().loadMachines()]);
      await sensors.getState().loadProfiles();
      await history.getState().loadHistory();
    },
    onLoaded() {
      music.getState().refreshMusic();
      void upload.getState().retryPendingUploads();
      void repositories.workouts.collectGarbage();
    },
  });

  // Returning to Review from a share sheet must not reconnect the erg.
  appLifecycle.onForegroundChange((isForeground) => {
    if (isForeground && review.getState().workoutId === null) sensors.getState().reconnectSensors();
  });

  return {
    bluetooth,
    lifecycle,
    health,
    history,
    machines,
    music,
    recording,
    review,
    sensors,
    settings,
    sharing,
    storage,
    upload,
  };
}
