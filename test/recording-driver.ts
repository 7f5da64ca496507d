import { reduceRecording, type RecordingEvent } from '~/lib/recording/recording-reducer';
import { createRecording } from '~/lib/recording/recording-state';
import { summarizeWorkout } from '~/lib/recording/workout-summary';
import type { SensorReading } from '~/types/sensor';
import type { Sample } from '~/types/workout';
import { buildHeader } from './builders';

/** Feeds timestamped events to the recording reducer. */
export function createRecordingDriver(overrides = {}) {
  let timeMs = 0;
  const driver = {
    recording: createRecording(
      { id: 'workout', machine: 'bike', thresholdWatts: 238, test: null, ...overrides },
      timeMs,
    ),
    samples: [] as Sample[],

    dispatchEvent(event: RecordingEvent) {
      const { recording, samples } = reduceRecording(driver.recording, event, timeMs);
      driver.recording = recording;
      driver.samples.push(...samples);
    },

    sendReading(values: Partial<SensorReading>) {
      driver.dispatchEvent({ type: 'reading', reading: { kind: 'erg', timeMs, ...values } });
    },

    /** Delivers a single tick at the end of the period. */
    advanceSeconds(durationSeconds: number) {
      timeMs += durationSeconds * 1000;
      driver.dispatchEvent({ type: 'tick' });
    },

    sendWatts(watts: number, durationSeconds: number, values: Partial<SensorReading> = {}) {
      for (let second = 0; second < durationSeconds; second += 1) {
        driver.sendReading({ watts, ...values });
        driver.advanceSeconds(1);
      }
    },

    getWorkout: () =>
      summarizeWorkout(buildHeader(), driver.recording.totals, driver.recording.markers),
  };
  return driver;
}
