import * as healthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import { buildHealthPayload } from '../../../test/builders';
import { healthStore } from './health-store.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  ComparisonPredicateOperator: { equalTo: 4 },
  WorkoutActivityType: { cycling: 13, rowing: 35, crossCountrySkiing: 60 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: () => true,
  requestAuthorization: async () => true,
  saveWorkoutSample: jest.fn(),
}));

let storedObjects;
let deniedTypes;

function listStoredTypes() {
  return storedObjects.map(({ type }) => type.replace(/HK(Quantity)?|TypeIdentifier/g, ''));
}

beforeEach(() => {
  storedObjects = [];
  deniedTypes = [];
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.1');
  jest
    .mocked(healthKit.authorizationStatusFor)
    .mockImplementation((type) => (deniedTypes.includes(type) ? 1 : 2));
  jest
    .mocked(healthKit.deleteObjects)
    .mockImplementation(async (type, { metadata: { withMetadataKey, value } }) => {
      const remaining = storedObjects.filter(
        (object) => object.type !== type || object.metadata[withMetadataKey] !== value,
      );
      if (remaining.length === storedObjects.length)
        throw new Error('Error Domain=com.apple.healthkit Code=11 "No data available"');
      storedObjects = remaining;
    });
  jest
    .mocked(healthKit.saveWorkoutSample)
    .mockImplementation(async (activityType, quantities, _start, _end, totals, metadata) => {
      storedObjects.push(
        { type: 'HKWorkoutTypeIdentifier', activityType, totals, metadata },
        ...quantities.map(({ quantityType }) => ({ type: quantityType, metadata })),
      );
    });
});

it.each([
  ['bike', 13],
  ['row', 35],
  ['ski', 60],
])('saves a %s workout as activity type %i', async (machine, activityType) => {
  await healthStore.save(buildHealthPayload({ machine }));

  expect(storedObjects[0]).toMatchObject({
    activityType,
    totals: { energyBurned: 20 },
    metadata: { HKIndoorWorkout: true },
  });
});

it('leaves one copy after two saves', async () => {
  await healthStore.save(buildHealthPayload());
  await healthStore.save(buildHealthPayload());

  expect(listStoredTypes()).toEqual([
    'Workout',
    'HeartRate',
    'ActiveEnergyBurned',
    'DistanceCycling',
  ]);
});

it('keeps other workouts', async () => {
  await healthStore.save(buildHealthPayload({ workoutId: 'first' }));
  await healthStore.save(buildHealthPayload({ workoutId: 'second' }));

  expect(storedObjects).toHaveLength(8);
});

it('saves nothing when an earlier copy cannot be deleted', async () => {
  jest
    .mocked(healthKit.deleteObjects)
    .mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));

  await expect(healthStore.save(buildHealthPayload())).rejects.toThrow();
  expect(storedObjects).toEqual([]);
});

it('gives rowing distance only as a total before iOS 18', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.6');

  await healthStore.save(buildHealthPayload({ machine: 'row' }));

  expect([storedObjects[0].totals.distance, listStoredTypes().includes('DistanceRowing')]).toEqual([
    800,
    false,
  ]);
});

it('omits a denied sample type', async () => {
  deniedTypes = ['HKQuantityTypeIdentifierHeartRate'];

  await healthStore.save(buildHealthPayload());

  expect(listStoredTypes()).toEqual(['Workout', 'ActiveEnergyBurned', 'DistanceCycling']);
});

it('reports denial although the authorization request resolves true', async () => {
  deniedTypes = ['HKWorkoutTypeIdentifier'];

  expect(await healthStore.requestAccess()).toBe('denied');
});
