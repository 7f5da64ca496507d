import type { Zone } from '~/types/machine';
import type { SensorKind, SensorReading } from '~/types/sensor';
import type { Sample } from '~/types/workout';
import { EMPTY_AGGREGATE } from './aggregate';
import { closeSecond } from './close-second';
import { clearSensorValues, holdReading } from './held-values';
import {
  finishRecording,
  getSecondEndMs,
  pauseRecording,
  resumeRecording,
  type Recording,
} from './recording-state';
import { canBeginTest, createThresholdTest } from './threshold-test';

export type RecordingEvent =
  | { type: 'tick' | 'pause' | 'resume' | 'beginTest' | 'finish' }
  | { type: 'reading'; reading: SensorReading }
  | { type: 'sensorLost'; kind: SensorKind }
  | { type: 'toggleTarget'; zone: Zone };

function applyReading(recording: Recording, reading: SensorReading): Recording {
  const { status, held, distanceM } = recording;
  const next = { ...recording, held: holdReading(held, reading) };
  if (reading.distanceDeltaM !== undefined) {
    next.distanceM = (distanceM ?? 0) + (status === 'recording' ? reading.distanceDeltaM : 0);
  }
  if (status === 'waiting' && reading.watts !== undefined) {
    return { ...next, status: 'recording', originMs: reading.timeMs, t: 0 };
  }
  return next;
}

function toggleTarget(recording: Recording, zone: Zone): Recording {
  const targetZone = recording.targetLap?.zone === zone ? null : zone;
  const t = recording.status === 'waiting' ? 0 : recording.t;
  return {
    ...recording,
    targetLap: targetZone && { zone: targetZone, elapsedSeconds: 0, watts: EMPTY_AGGREGATE },
    markers: [...recording.markers, { type: 'lap', t, targetZone }],
  };
}

function beginTest(recording: Recording): Recording {
  const { test, targetLap } = recording;
  if (!test || !canBeginTest(test)) return recording;
  const withoutTarget = targetLap ? toggleTarget(recording, targetLap.zone) : recording;
  return { ...resumeRecording(withoutTarget), test: createThresholdTest(test.type, 'ready') };
}

function applyEvent(recording: Recording, event: RecordingEvent): Recording {
  switch (event.type) {
    case 'tick':
      return recording;
    case 'reading':
      return applyReading(recording, event.reading);
    case 'sensorLost':
      return { ...recording, held: clearSensorValues(recording.held, event.kind) };
    case 'pause':
      return pauseRecording(recording, 'user');
    case 'resume':
      return resumeRecording(recording);
    case 'toggleTarget':
      return toggleTarget(recording, event.zone);
    case 'beginTest':
      return beginTest(recording);
    case 'finish':
      return finishRecording(recording);
  }
}

/**
 * Closes every second that ended by `timeMs`, then applies `event`. Deadlines therefore apply at
 * the right second however late the event arrives. `timeMs` must never decrease.
 */
export function reduceRecording(
  previous: Recording,
  event: RecordingEvent,
  timeMs: number,
): { recording: Recording; samples: Sample[] } {
  const samples: Sample[] = [];
  let recording = previous;
  while (recording.status !== 'completed' && getSecondEndMs(recording) <= timeMs) {
    const closed = closeSecond(recording);
    recording = closed.recording;
    if (closed.sample) samples.push(closed.sample);
  }
  return {
    recording: recording.status === 'completed' ? recording : applyEvent(recording, event),
    samples,
  };
}
