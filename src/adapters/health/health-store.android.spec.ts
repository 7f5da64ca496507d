import * as healthConnect from 'react-native-health-connect';
import { buildHealthPayload, START_MS } from '../../../test/builders';
import { healthStore } from './health-store.android';

jest.mock('react-native-health-connect', () => ({
  ExerciseType: { BIKING_STATIONARY: 9, ROWING_MACHINE: 54, SKIING: 61 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

let recordsById;
let grantedTypes;

function listStoredTypes() {
  return [...recordsById.values()].map(({ recordType }) => recordType);
}

beforeEach(() => {
  recordsById = new Map();
  grantedTypes = ['ExerciseSession', 'HeartRate', 'Distance', 'ActiveCaloriesBurned'];
  jest.mocked(healthConnect.getSdkStatus).mockResolvedValue(3);
  jest.mocked(healthConnect.requestPermission).mockResolvedValue([]);
  jest
    .mocked(healthConnect.getGrantedPermissions)
    .mockImplementation(async () =>
      grantedTypes.map((recordType) => ({ accessType: 'write', recordType })),
    );
  jest.mocked(healthConnect.insertRecords).mockImplementation(async (records) => {
    const types = [...new Set(records.map(({ recordType }) => recordType))];
    if (types.length !== 1 || !grantedTypes.includes(types[0]))
      throw new Error(`Cannot insert record types [${types}]`);
    records.forEach((record) => recordsById.set(record.metadata.clientRecordId, record));
  });
});

it('leaves one copy after two saves, with the session written last', async () => {
  await healthStore.save(buildHealthPayload());
  await healthStore.save(buildHealthPayload());

  expect(listStoredTypes()).toEqual([
    'HeartRate',
    'Distance',
    'ActiveCaloriesBurned',
    'ExerciseSession',
  ]);
});

it('writes only the session when the other values are absent', async () => {
  await healthStore.save(
    buildHealthPayload({ machine: 'row', energyKcal: null, distanceM: null, heartRateSamples: [] }),
  );

  expect([...recordsById.values()]).toMatchObject([
    { recordType: 'ExerciseSession', exerciseType: 54 },
  ]);
});

it('splits heart rate into records of 600 samples', async () => {
  const heartRateSamples = Array.from({ length: 1201 }, (_, index) => ({
    timeMs: START_MS + index * 1000,
    bpm: 140,
  }));

  await healthStore.save(buildHealthPayload({ heartRateSamples }));

  expect([...recordsById.values()].flatMap(({ samples }) => samples?.length ?? [])).toEqual([
    600, 600, 1,
  ]);
});

it('omits a denied record type', async () => {
  grantedTypes = ['ExerciseSession', 'Distance'];

  await healthStore.save(buildHealthPayload());

  expect(listStoredTypes()).toEqual(['Distance', 'ExerciseSession']);
});

it('reports a refused request', async () => {
  grantedTypes = [];

  expect(await healthStore.requestAccess()).toBe('denied');
});

it('reports a granted request', async () => {
  grantedTypes = [];
  jest
    .mocked(healthConnect.requestPermission)
    .mockImplementation(
      async (permissions) => (grantedTypes = permissions.map(({ recordType }) => recordType)),
    );

  expect(await healthStore.requestAccess()).toBe('granted');
});

it.each([1, 2])('reports SDK status %i as unavailable', async (sdkStatus) => {
  jest.mocked(healthConnect.getSdkStatus).mockResolvedValue(sdkStatus);

  expect(await healthStore.requestAccess()).toBe('unavailable');
});
