import { listPauses } from '~/lib/recording/pauses';
import { TEST_DURATION_SECONDS } from '~/lib/recording/threshold-test';
import { getDurationSeconds } from '~/lib/recording/workout-summary';
import { createPeriodicYield } from '~/lib/time/batches';
import { estimateThreshold, isValidAverageWatts } from '~/lib/zones/threshold';
import type { Workout, WorkoutTrack } from '~/types/workout';
import { findBestEffort } from './best-efforts';
import { createChartSeries, type ChartSeries } from './chart-series';
import { calculateLaps, getTrackEndT, type Lap } from './laps';
import { calculateWeightedWatts, calculateWorkKj } from './power';

const BEST_EFFORT_DURATIONS_SECONDS = [5, 60, 300, TEST_DURATION_SECONDS.test20];
const SAMPLE_VISITS_PER_BATCH = 15_000;

export interface BestEffort {
  durationSeconds: number;
  watts: number | null;
}

export interface WorkoutAnalysis {
  weightedWatts: number | null;
  workKj: number;
  bestEfforts: BestEffort[];
  powerSeries: ChartSeries;
  heartRateSeries: ChartSeries;
  /** Empty when the user set no target zone. */
  laps: Lap[];
}

/** Makes a fixed number of passes over the samples, and yields between them on a long workout. */
export async function analyzeWorkout(
  workout: Workout,
  track: WorkoutTrack,
): Promise<WorkoutAnalysis> {
  const { samples, markers } = track;
  const pauses = listPauses(markers, getTrackEndT(track));
  const hasLaps = markers.some((marker) => marker.type === 'lap');
  const workoutSeconds = getDurationSeconds(workout);
  const yieldAfterSamples = createPeriodicYield(SAMPLE_VISITS_PER_BATCH);

  async function runPass<Result>(calculate: () => Result): Promise<Result> {
    await yieldAfterSamples(samples.length);
    return calculate();
  }

  const bestEfforts: BestEffort[] = [];
  for (const durationSeconds of BEST_EFFORT_DURATIONS_SECONDS) {
    const watts = await runPass(() => findBestEffort(samples, pauses, durationSeconds));
    bestEfforts.push({ durationSeconds, watts });
  }
  return {
    bestEfforts,
    weightedWatts: await runPass(() => calculateWeightedWatts(samples)),
    workKj: await runPass(() => calculateWorkKj(samples)),
    powerSeries: await runPass(() => createChartSeries(samples, pauses, workoutSeconds, 'watts')),
    heartRateSeries: await runPass(() => createChartSeries(samples, pauses, workoutSeconds, 'hr')),
    laps: hasLaps ? await calculateLaps(track, workout.thresholdAtStart) : [],
  };
}

/** Returns the threshold that the best 20 minutes imply, if it exceeds `currentThresholdWatts`. */
export function suggestThreshold(
  bestEfforts: BestEffort[],
  currentThresholdWatts: number | null,
): { averageWatts: number; thresholdWatts: number } | null {
  const averageWatts = bestEfforts.find(
    ({ durationSeconds }) => durationSeconds === TEST_DURATION_SECONDS.test20,
  )?.watts;
  if (!averageWatts || !isValidAverageWatts(averageWatts)) return null;

  const thresholdWatts = estimateThreshold(averageWatts, 'manual20');
  return thresholdWatts > (currentThresholdWatts ?? 0) ? { averageWatts, thresholdWatts } : null;
}
