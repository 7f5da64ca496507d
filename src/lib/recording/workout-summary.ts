import { addSeconds } from 'date-fns/addSeconds';
import type { Marker, Workout, WorkoutHeader } from '~/types/workout';
import { calculateAverage } from './aggregate';
import { countPausedSeconds, listPauses } from './pauses';
import type { SampleTotals } from './sample-totals';

const SHORT_WORKOUT_SECONDS = 60;

/** Returns the time on the workout clock: active and gap seconds, without pauses. */
export function getDurationSeconds(workout: Workout): number {
  return workout.activeSeconds + workout.gapSeconds;
}

/** Returns cadence on a bike, and stroke rate on a rower or ski erg. */
export function getAverageRate({ avgCadence, avgStrokeRate }: Workout): number | null {
  return avgCadence ?? avgStrokeRate;
}

export function hasZoneSeconds(workout: Workout): boolean {
  return workout.zoneSeconds.some((seconds) => seconds > 0);
}

/** Completes a workout at its last sample. Returns null when it has no sample. */
export function summarizeWorkout(
  header: WorkoutHeader,
  totals: SampleTotals,
  markers: Marker[],
): Workout | null {
  if (!totals.lastSample) return null;

  const endT = totals.lastSample.t + 1;
  const activeSeconds = totals.watts.count;
  const pausedSeconds = countPausedSeconds(listPauses(markers, endT), { startT: 0, endT });
  const maxWatts = totals.watts.max ?? 0;
  const avgRate = calculateAverage(totals.rate);
  return {
    ...header,
    status: 'completed',
    endedAt: addSeconds(header.startedAt, endT).toISOString(),
    activeSeconds,
    gapSeconds: Math.max(0, endT - activeSeconds - pausedSeconds),
    pausedSeconds,
    avgWatts: calculateAverage(totals.watts) ?? 0,
    maxWatts,
    avgCadence: header.machine === 'bike' ? avgRate : null,
    avgStrokeRate: header.machine === 'bike' ? null : avgRate,
    distanceM: totals.lastSample.distanceM,
    avgHr: calculateAverage(totals.hr),
    maxHr: totals.hr.max,
    zoneSeconds: totals.zoneSeconds,
    isKept: activeSeconds >= SHORT_WORKOUT_SECONDS && maxWatts > 0,
    healthSaved: false,
    uploadState: 'none',
    uploadMessage: null,
  };
}
