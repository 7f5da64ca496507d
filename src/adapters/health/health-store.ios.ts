import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type QuantitySampleForSaving,
  type QuantityTypeIdentifierWriteable,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import type { HealthAccess, HealthPayload, HealthStore } from '~/types/export';
import type { Machine } from '~/types/machine';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const ROWING_DISTANCE_MIN_IOS_VERSION = 18;
/** The text of an NSError with the code HKError.errorNoData. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

const ACTIVITY_TYPES: Record<Machine, WorkoutActivityType> = {
  bike: WorkoutActivityType.cycling,
  row: WorkoutActivityType.rowing,
  ski: WorkoutActivityType.crossCountrySkiing,
};

/** A type that the installed iOS does not know makes the whole save fail. */
function getDistanceTypes(): Partial<Record<Machine, QuantityTypeIdentifierWriteable>> {
  const bike = 'HKQuantityTypeIdentifierDistanceCycling';
  const hasRowingDistance =
    parseInt(String(Platform.Version), 10) >= ROWING_DISTANCE_MIN_IOS_VERSION;
  return hasRowingDistance ? { bike, row: 'HKQuantityTypeIdentifierDistanceRowing' } : { bike };
}

function listWrittenTypes(): SampleTypeIdentifierWriteable[] {
  return [WORKOUT_TYPE, HEART_RATE_TYPE, ENERGY_TYPE, ...Object.values(getDistanceTypes())];
}

function isAuthorized(type: SampleTypeIdentifierWriteable): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

function getAccess(): HealthAccess {
  if (!isHealthDataAvailable()) return 'unavailable';
  return isAuthorized(WORKOUT_TYPE) ? 'granted' : 'denied';
}

function createQuantities({
  machine,
  startMs,
  endMs,
  energyKcal,
  distanceM,
  heartRateSamples,
}: HealthPayload): QuantitySampleForSaving[] {
  const interval = { startDate: new Date(startMs), endDate: new Date(endMs) };
  const distanceType = getDistanceTypes()[machine];
  const quantities = heartRateSamples.map(({ timeMs, bpm }): QuantitySampleForSaving => {
    const date = new Date(timeMs);
    return {
      quantityType: HEART_RATE_TYPE,
      quantity: bpm,
      unit: 'count/min',
      startDate: date,
      endDate: date,
    };
  });
  if (energyKcal !== null)
    quantities.push({ ...interval, quantityType: ENERGY_TYPE, quantity: energyKcal, unit: 'kcal' });
  if (distanceM !== null && distanceType)
    quantities.push({ ...interval, quantityType: distanceType, quantity: distanceM, unit: 'm' });
  return quantities;
}

/** A save is not atomic, so an earlier attempt may have left the workout or some of its samples. */
async function deleteEarlierCopy(
  type: SampleTypeIdentifierWriteable,
  workoutId: string,
): Promise<void> {
  try {
    await deleteObjects(type, {
      metadata: {
        withMetadataKey: 'HKExternalUUID',
        operatorType: ComparisonPredicateOperator.equalTo,
        value: workoutId,
      },
    });
  } catch (error) {
    if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
  }
}

export const healthStore: HealthStore = {
  async requestAccess() {
    // The result says only that the prompt completed, not what the user chose.
    if (isHealthDataAvailable()) await requestAuthorization({ toShare: listWrittenTypes() });
    return getAccess();
  },

  async save(payload) {
    const access = getAccess();
    if (access !== 'granted') return access;

    const authorizedTypes = listWrittenTypes().filter(isAuthorized);
    for (const type of authorizedTypes) await deleteEarlierCopy(type, payload.workoutId);
    await saveWorkoutSample(
      ACTIVITY_TYPES[payload.machine],
      createQuantities(payload).filter(({ quantityType }) =>
        authorizedTypes.some((type) => type === quantityType),
      ),
      new Date(payload.startMs),
      new Date(payload.endMs),
      { distance: payload.distanceM ?? undefined, energyBurned: payload.energyKcal ?? undefined },
      // The library copies this metadata to each sample, so HKSyncIdentifier would merge them all.
      { HKExternalUUID: payload.workoutId, HKIndoorWorkout: true },
    );
    return access;
  },
};
