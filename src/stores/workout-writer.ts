import type { Recording } from '~/lib/recording/recording-state';
import { summarizeWorkout } from '~/lib/recording/workout-summary';
import type { Repositories } from '~/lib/storage/repositories';
import type { Clock } from '~/types/platform';
import type { Sample, UnfinishedWorkout, Workout } from '~/types/workout';
import type { HistoryStore } from './history.store';
import type { MachinesStore } from './machines.store';

/** Stores one recording as it progresses. */
export interface WorkoutWriter {
  /** Writes `samples`, and whatever else has changed in `recording` since the previous call. */
  writeChanges: (recording: Recording, samples: Sample[]) => void;
  /** Returns null when `recording` has no sample. */
  createWorkout: (recording: Recording) => Workout | null;
}

export interface WorkoutWriterDependencies {
  clock: Clock;
  history: HistoryStore;
  machines: MachinesStore;
  repositories: Repositories;
}

/** Call it when the workout clock starts. */
export function createWorkoutWriter(
  { id, machine, thresholdWatts, test }: Recording,
  { clock, history, machines, repositories }: WorkoutWriterDependencies,
): WorkoutWriter {
  const startDate = new Date(clock.getTimeMs());
  const appendToTrack = repositories.tracks.createTrackWriter(id);
  let writtenMarkerCount = 0;
  let header: UnfinishedWorkout = {
    id,
    // The timestamp keeps this sequence above that of a workout whose read failed.
    sequence: Math.max((history.getState().workouts[0]?.sequence ?? 0) + 1, startDate.getTime()),
    status: 'recording',
    machine,
    startedAt: startDate.toISOString(),
    utcOffsetMinutes: 0 - startDate.getTimezoneOffset(),
    thresholdAtStart: thresholdWatts,
    isTest: test?.type ?? 'none',
    testResult: null,
  };
  repositories.workouts.saveUnfinishedWorkout(header);

  return {
    writeChanges(recording, samples) {
      appendToTrack({ samples, markers: recording.markers.slice(writtenMarkerCount) });
      writtenMarkerCount = recording.markers.length;

      const testResult = recording.test?.result ?? null;
      if (testResult !== header.testResult) {
        header = { ...header, testResult };
        repositories.workouts.saveUnfinishedWorkout(header);
        machines.getState().saveTestThreshold(header);
      }
    },
    createWorkout: ({ totals, markers }) => summarizeWorkout(header, totals, markers),
  };
}
