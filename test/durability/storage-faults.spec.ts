import { storeWorkout } from '../../dev/sample-history';
import { buildHistory, buildWorkout } from '../builders';
import { flushPromises } from '../fakes/fake-clock';
import { createFakeServices } from '../fakes/fake-services';
import { launchStores } from '../launch';
import { launchTestApp, relaunchTestApp, startTestRide } from '../test-app';

async function createServicesWithHistory() {
  const app = await launchTestApp({ thresholdWatts: 238, workouts: await buildHistory(3) });
  return createFakeServices({ storedEntries: app.services.storage.getEntries() });
}

describe('failed writes', () => {
  it('are repeated by a later write', async () => {
    const app = await startTestRide();
    app.services.storage.failWhen((operation) => operation === 'write');
    await app.sendWatts(200, 450);

    app.services.storage.failWhen(() => false);
    await app.sendWatts(200, 1);

    expect((await relaunchTestApp(app)).getWorkouts()).toMatchObject([{ activeSeconds: 451 }]);
  });

  it('leave the finished workout readable from memory', async () => {
    const app = await startTestRide();
    app.services.storage.failWhen((operation) => operation === 'write');
    await app.sendWatts(200, 250);
    await app.finishWorkout();

    await app.stores.review.getState().openReview(app.getWorkoutIds()[0]);

    expect(app.stores.review.getState()).toMatchObject({
      status: 'complete',
      analysis: { workKj: 50 },
    });
  });

  it('are repeated when deleting a workout frees space on a full disk', async () => {
    const app = await startTestRide({ workouts: [await buildWorkout({ durationSeconds: 600 })] });
    app.services.storage.setCapacityBytes(app.services.storage.getStoredBytes() + 1000);
    await app.sendWatts(200, 250);
    await app.finishWorkout();

    app.stores.history.getState().deleteWorkouts(['workout']);
    await flushPromises();

    expect((await (await relaunchTestApp(app)).loadLatestTrack()).samples).toHaveLength(250);
  });
});

describe('corrupt values', () => {
  it.each(['{"version":1,"da', '{"version":1,"data":{"id":7}}', '{"version":2,"data":{}}'])(
    'skip only the workout stored as %s',
    async (value) => {
      const services = await createServicesWithHistory();
      await services.storage.setItem('workout/stored-1', value);

      const { history } = await launchStores(services);

      expect(history.getState()).toMatchObject({
        workouts: [{ id: 'stored-2' }, { id: 'stored-0' }],
        corruptWorkoutIds: ['stored-1'],
      });
    },
  );

  it('in the index and the settings cost no workout and no threshold', async () => {
    const services = await createServicesWithHistory();
    await services.storage.multiSet([
      ['workout-index', '{'],
      ['settings', '{'],
    ]);

    const { history, machines } = await launchStores(services);

    expect([
      history.getState().workouts.length,
      machines.getState().machineSettings.bike.thresholdWatts,
    ]).toEqual([3, 238]);
  });

  it('in one chunk leave the other chunks readable', async () => {
    const app = await launchTestApp({ workouts: [await buildWorkout({ durationSeconds: 500 })] });

    await app.services.storage.setItem('samples/workout/1', '{"version":1,"data":[[200,-1]]}');

    const { samples, isPartial } = await app.loadLatestTrack();
    expect([samples.length, isPartial]).toEqual([300, true]);
  });
});

describe('failed reads', () => {
  it.each(['settings', 'thresholds/bike', 'workout-index', 'workout/stored-1'])(
    'of %s remove nothing',
    async (failingKey) => {
      const services = await createServicesWithHistory();
      const expectedKeys = Object.keys(services.storage.getEntries());
      services.storage.failWhen((operation, key) => operation === 'read' && key === failingKey);

      await launchStores(services);

      expect(Object.keys(services.storage.getEntries())).toEqual(expectedKeys);
    },
  );

  it('of a setting stop the launch until a retry succeeds', async () => {
    const services = await createServicesWithHistory();
    services.storage.failWhen((_operation, key) => key === 'thresholds/bike');
    const { storage } = await launchStores(services);
    const firstStatus = storage.getState().loadStatus;

    services.storage.failWhen(() => false);
    await storage.getState().loadStoredData();

    expect([firstStatus, storage.getState().loadStatus]).toEqual(['failed', 'loaded']);
  });

  it('of samples postpone recovery until a retry succeeds', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 250);
    const services = createFakeServices({ storedEntries: app.services.storage.getEntries() });
    services.storage.failWhen((operation, key) => operation === 'read' && key.endsWith('/1'));
    const { history } = await launchStores(services);

    services.storage.failWhen(() => false);
    await history.getState().retryFailedReads();

    expect(history.getState().workouts).toMatchObject([{ activeSeconds: 250 }]);
  });
});

describe('launch', () => {
  it('removes orphan chunks', async () => {
    const app = await launchTestApp({
      storedEntries: { 'samples/deleted/0': '[]', 'markers/deleted/0': '[]' },
    });

    expect(Object.keys(app.services.storage.getEntries())).toEqual(['workout-index']);
  });

  it('reads no samples', async () => {
    const services = await createServicesWithHistory();
    const getItem = jest.spyOn(services.storage, 'getItem');

    await launchStores(services);

    expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^samples\//));
  });
});

describe('size', () => {
  it.each([true, false])(
    'is at most 32 bytes per sample for one hour with hasHeartRate %s',
    async (hasHeartRate) => {
      const { storage, createUuid } = createFakeServices();

      await storeWorkout(
        storage,
        await buildWorkout({ id: createUuid(), durationSeconds: 3600, hasHeartRate }),
      );

      expect(storage.getStoredBytes() / 3600).toBeLessThanOrEqual(32);
    },
  );

  it('is at most 12 kB written per second, with a lap in every second', async () => {
    const app = await startTestRide();
    const { storage } = app.services;
    let maxBytes = 0;

    for (let second = 0; second < 1000; second += 1) {
      const initialBytes = storage.getWrittenBytes();
      app.stores.recording.getState().toggleTargetZone(4);
      await app.sendWatts(1500, 1);
      maxBytes = Math.max(maxBytes, storage.getWrittenBytes() - initialBytes);
    }

    expect(maxBytes).toBeLessThanOrEqual(12_000);
  });
});
