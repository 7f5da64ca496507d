import { RETRY_PERIOD_MS } from '~/lib/sensors/sensor-timeouts';
import type { Sample } from '~/types/workout';
import { addToAggregate } from './aggregate';
import { readMeasurement } from './held-values';
import {
  finishRecording,
  getSecondEndMs,
  pauseRecording,
  resumeRecording,
  type ActivePause,
  type Recording,
} from './recording-state';
import { advanceRollingWindow, calculateRollingWatts } from './rolling-watts';
import { createSample, getSampleRate } from './sample';
import { addSampleToTotals } from './sample-totals';
import { advanceTest } from './threshold-test';

const AUTO_PAUSE_SECONDS = 180;
const AUTO_RESUME_SECONDS = 2;
const ERG_LOSS_SECONDS = RETRY_PERIOD_MS / 1000;
const MAX_PAUSE_SECONDS = 2 * 3600;
const MAX_WORKOUT_SECONDS = 24 * 3600;

function applyPausedSecond(
  recording: Recording,
  pause: ActivePause,
  watts: number | null,
): Recording {
  const hasPower = watts !== null && watts > 0;
  const poweredSeconds = hasPower && pause.canAutoResume ? pause.poweredSeconds + 1 : 0;
  if (poweredSeconds >= AUTO_RESUME_SECONDS) return resumeRecording(recording);
  return {
    ...recording,
    pause: { ...pause, poweredSeconds, canAutoResume: pause.canAutoResume || !hasPower },
  };
}

/** `sample` is null for a gap. */
function applyRecordedSecond(
  recording: Recording,
  sample: Sample | null,
  isHeld: boolean,
): Recording {
  const { totals, zoneTable, test, targetLap } = recording;
  const watts = sample?.watts ?? null;
  const isIdle = sample?.watts === 0 && !getSampleRate(sample);
  const next: Recording = {
    ...recording,
    elapsedSeconds: recording.elapsedSeconds + 1,
    consecutiveIdleSeconds: isIdle ? recording.consecutiveIdleSeconds + 1 : 0,
    consecutiveGapSeconds: sample ? 0 : recording.consecutiveGapSeconds + 1,
    totals: sample ? addSampleToTotals(totals, sample, zoneTable) : totals,
    test: test && advanceTest(test, watts, isHeld),
    targetLap: targetLap && {
      zone: targetLap.zone,
      elapsedSeconds: targetLap.elapsedSeconds + 1,
      watts: addToAggregate(targetLap.watts, watts),
    },
  };
  if (next.consecutiveIdleSeconds >= AUTO_PAUSE_SECONDS) return pauseRecording(next, 'inactivity');
  if (next.consecutiveGapSeconds >= ERG_LOSS_SECONDS) return pauseRecording(next, 'ergLoss');
  return next;
}

function hasReachedTimeLimit({ status, t, pause }: Recording): boolean {
  if (status === 'waiting') return t >= MAX_PAUSE_SECONDS;
  return t >= MAX_WORKOUT_SECONDS || (pause !== null && t - pause.startT >= MAX_PAUSE_SECONDS);
}

/** Closes the open second, applies every deadline that it reaches, and opens the next one. */
export function closeSecond(recording: Recording): { recording: Recording; sample: Sample | null } {
  const { status, t, held, pause } = recording;
  const endMs = getSecondEndMs(recording);
  const { watts, rate, speedMps, hr } = readMeasurement(held, endMs);

  const distanceM = recording.distanceM === null ? null : Math.round(recording.distanceM);
  const sample =
    status === 'recording' && watts !== null
      ? createSample(recording, { t, watts, rate, speedMps, distanceM, hr })
      : null;

  const displayWindow =
    watts === null
      ? recording.displayWindow
      : advanceRollingWindow(recording.displayWindow, { t, watts });
  const display = {
    watts: watts === null ? null : calculateRollingWatts(displayWindow),
    rate,
    speedMps,
    hr,
  };
  let next: Recording = { ...recording, t: t + 1, display, displayWindow };
  if (pause) {
    next = applyPausedSecond(next, pause, watts);
  } else if (status === 'recording') {
    const isHeld = held.watts !== undefined && endMs - held.watts.timeMs > 1000;
    next = applyRecordedSecond(next, sample, isHeld);
  }
  return { recording: hasReachedTimeLimit(next) ? finishRecording(next) : next, sample };
}
