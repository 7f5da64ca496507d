import { completeUnfinishedWorkout } from '~/lib/recording/recovery';
import { createSample } from '~/lib/recording/sample';
import { createRepositories } from '~/lib/storage/repositories';
import { createWriteQueue } from '~/lib/storage/write-queue';
import { convertWattsToSpeed } from '~/lib/zones/erg-physics';
import type { Machine } from '~/types/machine';
import type { KeyValueStorage } from '~/types/platform';
import type { Workout, WorkoutHeader, WorkoutTrack } from '~/types/workout';
import { createAthlete, getSessionWatts } from './simulator/athlete';

export interface WorkoutPlan {
  id: string;
  machine: Machine;
  startMs: number;
  durationSeconds: number;
  thresholdWatts: number | null;
  hasHeartRate: boolean;
}

export interface GeneratedWorkout {
  workout: Workout;
  track: WorkoutTrack;
}

const DAY_MS = 86_400_000;

/** Returns five workouts from the past week, oldest first. */
export function listSamplePlans(nowMs: number, createUuid: () => string): WorkoutPlan[] {
  const plans = [
    { machine: 'row', durationSeconds: 3604, thresholdWatts: 260, hasHeartRate: true },
    { machine: 'bike', durationSeconds: 1500, thresholdWatts: null, hasHeartRate: false },
    { machine: 'row', durationSeconds: 1085, thresholdWatts: 190, hasHeartRate: false },
    { machine: 'ski', durationSeconds: 1812, thresholdWatts: 215, hasHeartRate: true },
    { machine: 'bike', durationSeconds: 2700, thresholdWatts: 238, hasHeartRate: true },
  ] as const;
  return plans.map((plan, index) => ({
    ...plan,
    id: createUuid(),
    startMs: nowMs - (plans.length - index) * DAY_MS,
  }));
}

/** Generates the simulated athlete's interval session as a completed workout. */
export async function generateWorkout({
  id,
  machine,
  startMs,
  durationSeconds,
  thresholdWatts,
  hasHeartRate,
}: WorkoutPlan): Promise<GeneratedWorkout> {
  const startDate = new Date(startMs);
  const header: WorkoutHeader = {
    id,
    sequence: startMs,
    machine,
    startedAt: startDate.toISOString(),
    utcOffsetMinutes: 0 - startDate.getTimezoneOffset(),
    thresholdAtStart: thresholdWatts,
    isTest: 'none',
    testResult: null,
  };
  const getEffort = createAthlete();
  let distanceM = 0;
  const samples = Array.from({ length: durationSeconds }, (_, t) => {
    const { watts, cadence, strokeRate, hr } = getEffort(getSessionWatts(t));
    const speedMps = convertWattsToSpeed(watts, machine);
    distanceM += speedMps;
    return createSample(header, {
      t,
      watts,
      rate: machine === 'bike' ? cadence : strokeRate,
      speedMps,
      distanceM: Math.round(distanceM),
      hr: hasHeartRate ? hr : null,
    });
  });

  const track = { samples, markers: [] };
  const workout = await completeUnfinishedWorkout(header, track);
  if (!workout) throw new Error(`durationSeconds must be at least 1; received ${durationSeconds}`);
  return { workout, track };
}

/** Resolves when the workout has reached `storage`. */
export async function storeWorkout(
  storage: KeyValueStorage,
  { workout, track }: GeneratedWorkout,
): Promise<void> {
  const queue = createWriteQueue(storage);
  const { workouts, tracks } = createRepositories(queue);
  workouts.saveUnfinishedWorkout({ ...workout, status: 'recording' });
  // The header has to precede the chunks, or a running app would collect them as orphans.
  await queue.retryWrites();
  tracks.createTrackWriter(workout.id)(track);
  workouts.saveWorkout(workout);
  await queue.retryWrites();
}
