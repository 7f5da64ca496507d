import { listPauses } from '~/lib/recording/pauses';
import { TEST_DURATION_SECONDS } from '~/lib/recording/threshold-test';
import { getDurationSeconds } from '~/lib/recording/workout-summary';
import { estimateThreshold, isValidAverageWatts } from '~/lib/zones/threshold';
import type { Workout, WorkoutTrack } from '~/types/workout';
import { findBestEffort } from './best-efforts';
import { createChartSeries, type ChartSeries } from './chart-series';
import { calculateLaps, getTrackEndT, type Lap } from './laps';
import { calculateWeightedWatts, calculateWorkKj } from './power';

const BEST_EFFORT_DURATIONS_SECONDS = [5, 60, 300, TEST_DURATION_SECONDS.test20];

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

/** Takes time proportional to the sample count. */
export async function analyzeWorkout(
  workout: Workout,
  track: WorkoutTrack,
): Promise<WorkoutAnalysis> {
  const { samples, markers } = track;
  const pauses = listPauses(markers, getTrackEndT(track));
  const hasLaps = markers.some((marker) => marker.type === 'lap');
  return {
    weightedWatts: calculateWeightedWatts(samples),
    workKj: calculateWorkKj(samples),
    bestEfforts: BEST_EFFORT_DURATIONS_SECONDS.map((durationSeconds) => ({
      durationSeconds,
      watts: findBestEffort(samples, pauses, durationSeconds),
    })),
    powerSeries: createChartSeries(samples, pauses, getDurationSeconds(workout), 'watts'),
    heartRateSeries: createChartSeries(samples, pauses, getDurationSeconds(workout), 'hr'),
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
