import type { EventMesg, LapMesg, RecordMesg, SessionMesg } from '@garmin/fitsdk';
import { addSeconds } from 'date-fns/addSeconds';
import type { Lap } from '~/lib/analysis/laps';
import { estimateEnergyKcal } from '~/lib/analysis/power';
import { calculateAverage } from '~/lib/recording/aggregate';
import { listPauses } from '~/lib/recording/pauses';
import { getSampleRate } from '~/lib/recording/sample';
import {
  getAverageRate,
  getDurationSeconds,
  hasZoneSeconds,
} from '~/lib/recording/workout-summary';
import type { Machine } from '~/types/machine';
import type { Marker, Sample, Workout } from '~/types/workout';

/** FIT has no ski-erg value. */
const SPORTS: Record<Machine, Pick<SessionMesg, 'sport' | 'subSport'>> = {
  bike: { sport: 'cycling', subSport: 'indoorCycling' },
  row: { sport: 'rowing', subSport: 'indoorRowing' },
  ski: { sport: 'crossCountrySkiing', subSport: 'indoorSkiing' },
};

interface TimerEvent {
  t: number;
  message: EventMesg;
}

function getSecondsIncludingPauses(workout: Workout): number {
  return getDurationSeconds(workout) + workout.pausedSeconds;
}

/** Returns the start, each pause and resume, and the final stop, in order. */
export function createTimerEvents(workout: Workout, markers: Marker[]): TimerEvent[] {
  function createEvent(
    t: number,
    eventType: 'start' | 'stopAll',
    isAutomatic: boolean,
  ): TimerEvent {
    // For a timer event, `data` is the trigger: 0 is manual and 1 is automatic.
    return {
      t,
      message: {
        timestamp: addSeconds(workout.startedAt, t),
        event: 'timer',
        eventType,
        data: Number(isAutomatic),
      },
    };
  }

  const endT = getSecondsIncludingPauses(workout);
  return [
    createEvent(0, 'start', false),
    ...listPauses(markers, endT).flatMap((pause) => [
      createEvent(pause.startT, 'stopAll', pause.trigger !== 'user'),
      createEvent(pause.endT, 'start', pause.trigger !== 'user'),
    ]),
    createEvent(endT, 'stopAll', false),
  ];
}

export function createRecordMessage(startMs: number, sample: Sample): RecordMesg {
  return {
    timestamp: new Date(startMs + sample.t * 1000),
    power: sample.watts,
    cadence: getSampleRate(sample) ?? undefined,
    heartRate: sample.hr ?? undefined,
    distance: sample.distanceM ?? undefined,
    speed: sample.speedMps ?? undefined,
  };
}

export function createLapMessages(workout: Workout, laps: Lap[]): LapMesg[] {
  return laps.map(({ startT, endT, durationSeconds, totals }, index) => {
    const endDistanceM = totals.lastSample?.distanceM ?? null;
    const startDistanceM = laps[index - 1]?.totals.lastSample?.distanceM ?? 0;
    return {
      ...SPORTS[workout.machine],
      messageIndex: index,
      event: 'lap',
      eventType: 'stop',
      lapTrigger: index === laps.length - 1 ? 'sessionEnd' : 'manual',
      startTime: addSeconds(workout.startedAt, startT),
      timestamp: addSeconds(workout.startedAt, endT),
      totalElapsedTime: endT - startT,
      totalTimerTime: durationSeconds,
      totalDistance: endDistanceM === null ? undefined : endDistanceM - startDistanceM,
      totalWork: totals.watts.sum,
      avgPower: calculateAverage(totals.watts) ?? undefined,
      maxPower: totals.watts.max ?? undefined,
      avgCadence: calculateAverage(totals.rate) ?? undefined,
      avgHeartRate: calculateAverage(totals.hr) ?? undefined,
      maxHeartRate: totals.hr.max ?? undefined,
    };
  });
}

export function createSessionMessage(workout: Workout, laps: Lap[]): SessionMesg {
  const workJoules = laps.reduce((sum, lap) => sum + lap.totals.watts.sum, 0);
  return {
    ...SPORTS[workout.machine],
    messageIndex: 0,
    event: 'session',
    eventType: 'stop',
    firstLapIndex: 0,
    numLaps: laps.length,
    startTime: new Date(workout.startedAt),
    timestamp: new Date(workout.endedAt),
    totalElapsedTime: getSecondsIncludingPauses(workout),
    totalTimerTime: getDurationSeconds(workout),
    totalDistance: workout.distanceM ?? undefined,
    totalWork: workJoules,
    totalCalories: estimateEnergyKcal(workJoules / 1000),
    avgPower: workout.avgWatts,
    maxPower: workout.maxWatts,
    avgCadence: getAverageRate(workout) ?? undefined,
    avgHeartRate: workout.avgHr ?? undefined,
    maxHeartRate: workout.maxHr ?? undefined,
    thresholdPower: workout.thresholdAtStart ?? undefined,
    timeInPowerZone: hasZoneSeconds(workout) ? workout.zoneSeconds : undefined,
  };
}
