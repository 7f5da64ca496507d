import * as v from 'valibot';
import { AUTH_SCHEMES, type UploadDestination } from '~/types/export';
import { MACHINES, THRESHOLD_SOURCES, ZONES, type ThresholdEntry } from '~/types/machine';
import { SENSOR_KINDS, type SensorProfile } from '~/types/sensor';
import { SPEED_UNITS, type AppSettings } from '~/types/settings';
import {
  PAUSE_TRIGGERS,
  TEST_FAILURES,
  TEST_TYPES,
  UPLOAD_STATES,
  type Marker,
  type UnfinishedWorkout,
  type Workout,
} from '~/types/workout';
import type { Schema } from './stored-value';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const machine = v.picklist(MACHINES);

export const appSettingsSchema: Schema<AppSettings> = v.object({
  selectedMachine: machine,
  speedUnit: v.picklist(SPEED_UNITS),
  musicEnabled: v.boolean(),
  healthEnabled: v.boolean(),
  uploadBetaEnabled: v.boolean(),
  autoLockHintDismissed: v.boolean(),
});

export const thresholdHistorySchema: Schema<ThresholdEntry[]> = v.array(
  v.object({
    thresholdWatts: count,
    source: v.picklist(THRESHOLD_SOURCES),
    updatedAt: timestamp,
    restoredAt: v.nullable(timestamp),
  }),
);

export const sensorProfilesSchema: Schema<SensorProfile[]> = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(SENSOR_KINDS),
    name: v.string(),
    machine: v.nullable(machine),
    lastConnectedAt: timestamp,
    autoReconnect: v.boolean(),
  }),
);

export const uploadDestinationSchema: Schema<UploadDestination> = v.object({
  url: v.string(),
  accessKey: v.string(),
  authScheme: v.picklist(AUTH_SCHEMES),
  authName: v.string(),
});

export const workoutIndexSchema: Schema<string[]> = v.array(v.string());

const workoutHeaderEntries = {
  id: v.string(),
  sequence: count,
  machine,
  startedAt: timestamp,
  utcOffsetMinutes: v.pipe(v.number(), v.minValue(-24 * 60), v.maxValue(24 * 60)),
  thresholdAtStart: v.nullable(count),
  isTest: v.picklist([...TEST_TYPES, 'none']),
  testResult: v.nullable(
    v.object({
      elapsedSeconds: count,
      droppedSeconds: count,
      avgWatts: v.nullable(count),
      thresholdWatts: v.nullable(count),
      failures: v.array(v.picklist(TEST_FAILURES)),
    }),
  ),
};

export const workoutSchema: Schema<UnfinishedWorkout | Workout> = v.variant('status', [
  v.object({ ...workoutHeaderEntries, status: v.literal('recording') }),
  v.object({
    ...workoutHeaderEntries,
    status: v.literal('completed'),
    endedAt: timestamp,
    activeSeconds: count,
    gapSeconds: count,
    pausedSeconds: count,
    avgWatts: count,
    maxWatts: count,
    avgCadence: v.nullable(count),
    avgStrokeRate: v.nullable(count),
    distanceM: v.nullable(count),
    avgHr: v.nullable(count),
    maxHr: v.nullable(count),
    zoneSeconds: v.pipe(v.array(count), v.length(ZONES.length)),
    isKept: v.boolean(),
    healthSaved: v.boolean(),
    uploadState: v.picklist(UPLOAD_STATES),
    uploadMessage: v.nullable(v.string()),
  }),
]);

export const markerChunkSchema: Schema<Marker[]> = v.array(
  v.variant('type', [
    v.object({ type: v.literal('pause'), t: count, trigger: v.picklist(PAUSE_TRIGGERS) }),
    v.object({ type: v.literal('resume'), t: count }),
    v.object({ type: v.literal('lap'), t: count, targetZone: v.nullable(v.picklist(ZONES)) }),
  ]),
);
