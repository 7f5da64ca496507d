import type { Machine, Zone } from './machine';

export const TEST_TYPES = ['test20', 'test8'] as const;
export type TestType = (typeof TEST_TYPES)[number];

export const TEST_FAILURES = [
  'notStarted',
  'interrupted',
  'incomplete',
  'paused',
  'droppedData',
  'lowPower',
] as const;
export type TestFailure = (typeof TEST_FAILURES)[number];

export interface TestResult {
  /** Length of the test window that elapsed, gaps included. */
  elapsedSeconds: number;
  droppedSeconds: number;
  avgWatts: number | null;
  /** Null exactly when `failures` is not empty. */
  thresholdWatts: number | null;
  failures: TestFailure[];
}

export const UPLOAD_STATES = ['none', 'pending', 'done', 'failed'] as const;
type UploadState = (typeof UPLOAD_STATES)[number];

/** The fields that are known while a workout is still being recorded. */
export interface WorkoutHeader {
  id: string;
  /** Increases with each saved workout, also across a backward clock change. */
  sequence: number;
  machine: Machine;
  startedAt: string;
  /** Local time minus UTC at the start. */
  utcOffsetMinutes: number;
  thresholdAtStart: number | null;
  isTest: TestType | 'none';
  testResult: TestResult | null;
}

export interface UnfinishedWorkout extends WorkoutHeader {
  status: 'recording';
}

export interface Workout extends WorkoutHeader {
  status: 'completed';
  /** End of the last sample: `startedAt` plus active, gap and paused seconds. */
  endedAt: string;
  /** Equal to the sample count, and at least 1. */
  activeSeconds: number;
  /** Unpaused seconds without a signal from the erg. */
  gapSeconds: number;
  pausedSeconds: number;
  avgWatts: number;
  maxWatts: number;
  avgCadence: number | null;
  avgStrokeRate: number | null;
  distanceM: number | null;
  avgHr: number | null;
  maxHr: number | null;
  /** Seven values, all zero when `thresholdAtStart` is null. */
  zoneSeconds: number[];
  /** False for a short workout until the user answers Keep or Discard. */
  isKept: boolean;
  healthSaved: boolean;
  uploadState: UploadState;
  /** User-facing cause of a pending or failed upload. */
  uploadMessage: string | null;
}

/** One recorded second, covering [t, t + 1). */
export interface Sample {
  workoutId: string;
  /** Seconds from the start, pauses and gaps included. */
  t: number;
  watts: number;
  cadence: number | null;
  strokeRate: number | null;
  speedMps: number | null;
  pace500s: number | null;
  /** Accumulated since the start of the workout. */
  distanceM: number | null;
  hr: number | null;
}

export const PAUSE_TRIGGERS = ['user', 'inactivity', 'ergLoss'] as const;
export type PauseTrigger = (typeof PAUSE_TRIGGERS)[number];

/** A state change that applies from second `t` onwards. */
export type Marker =
  | { type: 'pause'; t: number; trigger: PauseTrigger }
  | { type: 'resume'; t: number }
  | { type: 'lap'; t: number; targetZone: Zone | null };

/** The part of a workout that grows with its length. Both lists are sorted by `t`. */
export interface WorkoutTrack {
  samples: Sample[];
  markers: Marker[];
}
