import {
  calculateTargetDeviation,
  calculateZoneTable,
  findZone,
  type ZoneRange,
  type ZoneTable,
} from '~/lib/zones/zone-table';
import type { Machine, Zone } from '~/types/machine';
import type { Marker, PauseTrigger } from '~/types/workout';
import type { Aggregate } from './aggregate';
import type { HeldValues, Measurement } from './held-values';
import type { RollingWindow } from './rolling-watts';
import { EMPTY_TOTALS, type SampleTotals } from './sample-totals';
import { finishTest, pauseTest, type ThresholdTest } from './threshold-test';

export interface ActivePause {
  trigger: PauseTrigger;
  startT: number;
  /** False after a user pause until power has been zero or absent: a flywheel spins down slowly. */
  canAutoResume: boolean;
  poweredSeconds: number;
}

/** The current lap, while it has a target zone. */
interface TargetLap {
  zone: Zone;
  elapsedSeconds: number;
  watts: Aggregate;
}

export interface RecordingOptions {
  id: string;
  machine: Machine;
  thresholdWatts: number | null;
  test: ThresholdTest | null;
}

export interface Recording extends RecordingOptions {
  /** `waiting` lasts until the first watts reading, which starts the clock. */
  status: 'waiting' | 'recording' | 'paused' | 'completed';
  zoneTable: ZoneTable | null;
  /** Timestamp of the start of second 0. */
  originMs: number;
  /** Index of the second that is still open. */
  t: number;
  /** Active and gap seconds. */
  elapsedSeconds: number;
  consecutiveIdleSeconds: number;
  consecutiveGapSeconds: number;
  held: HeldValues;
  distanceM: number | null;
  /** The values of the last closed second, also while paused, with `watts` as a rolling average. */
  display: Measurement;
  displayWindow: RollingWindow;
  pause: ActivePause | null;
  targetLap: TargetLap | null;
  totals: SampleTotals;
  markers: Marker[];
}

export function createRecording(options: RecordingOptions, timeMs: number): Recording {
  return {
    ...options,
    status: 'waiting',
    zoneTable: calculateZoneTable(options.thresholdWatts),
    originMs: timeMs,
    t: 0,
    elapsedSeconds: 0,
    consecutiveIdleSeconds: 0,
    consecutiveGapSeconds: 0,
    held: {},
    distanceM: null,
    display: { watts: null, rate: null, speedMps: null, hr: null },
    displayWindow: [],
    pause: null,
    targetLap: null,
    totals: EMPTY_TOTALS,
    markers: [],
  };
}

/** Returns the timestamp at which the open second ends. */
export function getSecondEndMs({ originMs, t }: Recording): number {
  return originMs + (t + 1) * 1000;
}

/** Returns null without a threshold or a watts reading. */
export function getCurrentZoneRange({
  zoneTable,
  display: { watts },
}: Recording): ZoneRange | null {
  return zoneTable && watts !== null ? zoneTable[findZone(watts, zoneTable)] : null;
}

/** Returns null without a target zone or a watts reading. */
export function getTargetDeviation({
  zoneTable,
  targetLap,
  display: { watts },
}: Recording): number | null {
  return zoneTable && targetLap && watts !== null
    ? calculateTargetDeviation(watts, zoneTable[targetLap.zone])
    : null;
}

export function pauseRecording(recording: Recording, trigger: PauseTrigger): Recording {
  const { status, t, markers, test } = recording;
  if (status !== 'recording') return recording;
  return {
    ...recording,
    status: 'paused',
    pause: { trigger, startT: t, canAutoResume: trigger !== 'user', poweredSeconds: 0 },
    markers: [...markers, { type: 'pause', t, trigger }],
    test: test && pauseTest(test),
  };
}

export function resumeRecording(recording: Recording): Recording {
  const { status, t, markers, totals } = recording;
  if (status !== 'paused') return recording;
  return {
    ...recording,
    status: 'recording',
    pause: null,
    consecutiveIdleSeconds: 0,
    consecutiveGapSeconds: 0,
    // Paused seconds leave the window, so the displayed zone equals the recorded zone.
    displayWindow: totals.rollingWindow,
    markers: [...markers, { type: 'resume', t }],
  };
}

export function finishRecording(recording: Recording): Recording {
  return { ...recording, status: 'completed', test: recording.test && finishTest(recording.test) };
}
