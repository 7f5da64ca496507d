import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
} from 'react-native-health-connect';
import { WORKOUT_TITLES } from '~/lib/format/labels';
import type { HealthAccess, HealthPayload, HealthStore } from '~/types/export';
import type { Machine } from '~/types/machine';

const RECORD_TYPES = ['ExerciseSession', 'HeartRate', 'Distance', 'ActiveCaloriesBurned'] as const;
/** Health Connect limits the size of one record. */
const HEART_RATE_SAMPLES_PER_RECORD = 600;

const EXERCISE_TYPES: Record<Machine, number> = {
  bike: ExerciseType.BIKING_STATIONARY,
  row: ExerciseType.ROWING_MACHINE,
  ski: ExerciseType.SKIING,
};

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The session is last, so it appears in Health Connect only when all of its data is there. */
function createRecords({
  workoutId,
  machine,
  startMs,
  endMs,
  energyKcal,
  distanceM,
  heartRateSamples,
}: HealthPayload): HealthConnectRecord[] {
  const records: HealthConnectRecord[] = [];
  const interval = { startTime: formatTime(startMs), endTime: formatTime(endMs) };

  /** Inserting a known `clientRecordId` replaces that record, so a retry adds no duplicate. */
  function createMetadata(suffix: string): HealthConnectRecord['metadata'] {
    return {
      clientRecordId: `${workoutId}-${suffix}`,
      clientRecordVersion: 1,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    };
  }

  for (let index = 0; index < heartRateSamples.length; index += HEART_RATE_SAMPLES_PER_RECORD) {
    const chunk = heartRateSamples.slice(index, index + HEART_RATE_SAMPLES_PER_RECORD);
    const timesMs = chunk.map(({ timeMs }) => timeMs);
    records.push({
      recordType: 'HeartRate',
      startTime: formatTime(Math.min(...timesMs)),
      endTime: formatTime(Math.max(...timesMs) + 1000),
      samples: chunk.map(({ timeMs, bpm }) => ({ time: formatTime(timeMs), beatsPerMinute: bpm })),
      metadata: createMetadata(`heart-rate-${index}`),
    });
  }
  if (distanceM !== null) {
    records.push({
      ...interval,
      recordType: 'Distance',
      distance: { value: distanceM, unit: 'meters' },
      metadata: createMetadata('distance'),
    });
  }
  if (energyKcal !== null) {
    records.push({
      ...interval,
      recordType: 'ActiveCaloriesBurned',
      energy: { value: energyKcal, unit: 'kilocalories' },
      metadata: createMetadata('energy'),
    });
  }
  records.push({
    ...interval,
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[machine],
    title: WORKOUT_TITLES[machine],
    metadata: createMetadata('session'),
  });
  return records;
}

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function listWritableTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await initializeClient())) return 'unavailable';
  return (await listWritableTypes()).includes('ExerciseSession') ? 'granted' : 'denied';
}

export const healthStore: HealthStore = {
  async requestAccess() {
    const access = await getAccess();
    if (access !== 'denied') return access;
    await requestPermission(
      RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
    );
    return getAccess();
  },

  async save(payload) {
    const access = await getAccess();
    if (access !== 'granted') return access;

    const writableTypes = await listWritableTypes();
    // One call accepts records of a single type only.
    for (const record of createRecords(payload)) {
      if (writableTypes.includes(record.recordType)) await insertRecords([record]);
    }
    return access;
  },
};
