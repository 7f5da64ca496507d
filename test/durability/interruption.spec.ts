import { buildHistory } from '../builders';
import { flushPromises } from '../fakes/fake-clock';
import { createFakeServices } from '../fakes/fake-services';
import { launchStores, loadStoredTrack } from '../launch';
import { launchTestApp } from '../test-app';

/** Returns the content of `storage` before each write or removal that `action` causes, and after the last. */
async function captureStorageStates(storage, action) {
  const states = [];
  storage.failWhen((operation) => {
    if (operation === 'write' || operation === 'remove') states.push(storage.getEntries());
    return false;
  });
  await action();
  await flushPromises();
  return [...states, storage.getEntries()];
}

/** Launches on `storedEntries`, checks that each workout has all its samples, and returns their counts. */
async function listSampleCounts(storedEntries) {
  const app = await launchTestApp({ storedEntries });
  const tracks = await Promise.all(
    app.getWorkouts().map((workout) => loadStoredTrack(app.services, workout)),
  );
  const sampleCounts = tracks.map(({ samples }) => samples.length);

  expect(sampleCounts).toEqual(app.getWorkouts().map(({ activeSeconds }) => activeSeconds));
  expect(app.stores.history.getState().corruptWorkoutIds).toEqual([]);
  return sampleCounts;
}

const STORED_SAMPLE_COUNTS = [70, 69, 68, 67, 66, 65, 64, 63, 62, 61];

it('loses nothing when recording and finishing an 11th workout stops at any write', async () => {
  const app = await launchTestApp({ pairedIds: ['bike'], workouts: await buildHistory(10) });
  const states = await captureStorageStates(app.services.storage, async () => {
    await app.startWorkout();
    await app.sendWatts(200, 205);
    await app.finishWorkout();
  });

  const histories = new Set();
  for (const state of states) histories.add((await listSampleCounts(state)).join());

  // The new workout grows by one sample per write, and replaces the oldest from 60 samples.
  const expectedHistories = Array.from({ length: 205 }, (_, index) =>
    [index + 1, ...STORED_SAMPLE_COUNTS.slice(0, index + 1 < 60 ? 10 : 9)].join(),
  );
  expect([...histories]).toEqual([STORED_SAMPLE_COUNTS.join(), ...expectedHistories]);
});

it('keeps the newest workout when Clear older stops at any write', async () => {
  const app = await launchTestApp({ workouts: await buildHistory(10) });

  const states = await captureStorageStates(
    app.services.storage,
    app.stores.history.getState().clearOlderWorkouts,
  );

  expect(states.length).toBeGreaterThan(18);
  for (const state of states) expect((await listSampleCounts(state))[0]).toBe(70);
});

it('gives the same history when recovery stops at any write', async () => {
  const app = await launchTestApp({ pairedIds: ['bike'], workouts: await buildHistory(10) });
  await app.startWorkout();
  await app.sendWatts(200, 90);
  const services = createFakeServices({ storedEntries: app.services.storage.getEntries() });

  const states = await captureStorageStates(services.storage, () => launchStores(services));

  expect(states.length).toBeGreaterThan(3);
  for (const state of states)
    expect(await listSampleCounts(state)).toEqual([90, ...STORED_SAMPLE_COUNTS.slice(0, 9)]);
});
