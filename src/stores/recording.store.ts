import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatRecordingNotification } from '~/lib/format/recording-notification';
import { reduceRecording, type RecordingEvent } from '~/lib/recording/recording-reducer';
import { createRecording, getSecondEndMs, type Recording } from '~/lib/recording/recording-state';
import type { ThresholdTest } from '~/lib/recording/threshold-test';
import type { SensorSource } from '~/lib/sensors/sensor-source';
import type { Zone } from '~/types/machine';
import type { AppLifecycle, CancelTimer, Clock, RecordingService } from '~/types/platform';
import type { MusicStore } from './music.store';
import type { SensorsStore } from './sensors.store';
import type { SettingsStore } from './settings.store';
import {
  createWorkoutWriter,
  type WorkoutWriter,
  type WorkoutWriterDependencies,
} from './workout-writer';

interface RecordingState {
  /** The workout in progress. At any packet rate, it changes once per second and on a user action. */
  snapshot: Recording | null;
  /** The workout that the last recording produced; null if it had no sample. */
  finishedWorkoutId: string | null;
  /** Does nothing while a workout is in progress. */
  startWorkout: (test?: ThresholdTest) => void;
  pauseWorkout: () => void;
  resumeWorkout: () => void;
  beginTest: () => void;
  toggleTargetZone: (zone: Zone) => void;
  finishWorkout: () => void;
}

export type RecordingStore = StoreApi<RecordingState>;

interface RecordingStoreDependencies extends WorkoutWriterDependencies {
  appLifecycle: AppLifecycle;
  createUuid: () => string;
  monotonicClock: Clock;
  music: MusicStore;
  recordingService: RecordingService;
  sensors: SensorsStore;
  sensorSource: SensorSource;
  settings: SettingsStore;
}

export function createRecordingStore(dependencies: RecordingStoreDependencies): RecordingStore {
  const {
    appLifecycle,
    createUuid,
    history,
    machines,
    monotonicClock,
    music,
    recordingService,
    sensors,
    sensorSource,
    settings,
  } = dependencies;

  return createStore<RecordingState>((set) => {
    let recording: Recording | null = null;
    let writer: WorkoutWriter | null = null;
    let cancelTick: CancelTimer | undefined;

    /** A timer that fires before `secondEndMs` is restarted, because its tick would close no second. */
    function scheduleTick(secondEndMs: number): void {
      cancelTick = monotonicClock.startTimer(() => {
        if (monotonicClock.getTimeMs() < secondEndMs) scheduleTick(secondEndMs);
        else dispatchEvent({ type: 'tick' });
      }, secondEndMs - monotonicClock.getTimeMs());
    }

    function publishRecording(): void {
      cancelTick?.();
      if (recording) {
        scheduleTick(getSecondEndMs(recording));
        recordingService.updateNotification(formatRecordingNotification(recording));
      }
      set({ snapshot: recording });
    }

    function completeWorkout(completed: Recording, isUserAction: boolean): void {
      const workout = writer?.createWorkout(completed);
      recording = null;
      writer = null;
      set({ finishedWorkoutId: workout?.id ?? null });
      if (workout) history.getState().addWorkout(workout, isUserAction ? undefined : 'timeLimit');
      if (isUserAction) music.getState().pauseMusic();
      sensors.getState().setWorkoutPhase('finished');
      recordingService.stop();
    }

    function dispatchEvent(
      event: RecordingEvent,
      timeMs: number = monotonicClock.getTimeMs(),
    ): void {
      if (!recording) return;
      const previous = recording;
      const { recording: next, samples } = reduceRecording(previous, event, timeMs);
      recording = next;

      if (!writer && next.status === 'recording') {
        writer = createWorkoutWriter(next, dependencies);
        sensors.getState().setWorkoutPhase('recording');
      }
      writer?.writeChanges(next, samples);
      if (next.status === 'completed') completeWorkout(next, event.type === 'finish');
      if (event.type !== 'reading' || next.t !== previous.t || next.status !== previous.status)
        publishRecording();
    }

    function createWaitingRecording(test: ThresholdTest | null): void {
      const machine = settings.getState().settings.selectedMachine;
      const { thresholdWatts } = machines.getState().machineSettings[machine];
      recording = createRecording(
        { id: createUuid(), machine, thresholdWatts, test },
        monotonicClock.getTimeMs(),
      );
      publishRecording();
    }

    /** Android allows the start only in the foreground, and only with Bluetooth permission. */
    function startRecordingService(): void {
      if (recording && appLifecycle.isForeground())
        void recordingService.start(formatRecordingNotification(recording));
    }

    sensorSource.onSample((reading) => dispatchEvent({ type: 'reading', reading }, reading.timeMs));
    sensorSource.onConnectionChange((kind, { status }) => {
      if (status !== 'connected') dispatchEvent({ type: 'sensorLost', kind });
      startRecordingService();
    });
    appLifecycle.onForegroundChange(() => {
      dispatchEvent({ type: 'tick' });
      startRecordingService();
    });
    // Pairing an erg selects its machine, and a workout that has not begun follows that selection.
    settings.subscribe((state) => {
      if (recording?.status === 'waiting' && recording.machine !== state.settings.selectedMachine)
        createWaitingRecording(recording.test);
    });

    return {
      snapshot: null,
      finishedWorkoutId: null,

      startWorkout(test) {
        if (recording) return;
        createWaitingRecording(test ?? null);
        sensors.getState().setWorkoutPhase('waiting');
        sensors.getState().reconnectSensors();
        startRecordingService();
      },
      pauseWorkout: () => dispatchEvent({ type: 'pause' }),
      resumeWorkout: () => dispatchEvent({ type: 'resume' }),
      beginTest: () => dispatchEvent({ type: 'beginTest' }),
      toggleTargetZone: (zone) => dispatchEvent({ type: 'toggleTarget', zone }),
      finishWorkout: () => dispatchEvent({ type: 'finish' }),
    };
  });
}
