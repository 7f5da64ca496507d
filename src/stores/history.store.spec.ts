import { buildHistory } from '../../test/builders';
import { flushPromises } from '../../test/fakes/fake-clock';
import { relaunchTestApp, startTestRide } from '../../test/test-app';

function listKeysOfOldest(app) {
  return Object.keys(app.services.storage.getEntries()).filter((key) => key.includes('stored-0'));
}

async function recordEleventhWorkout(durationSeconds, options) {
  const app = await startTestRide({ workouts: await buildHistory(10), ...options });
  await app.sendWatts(200, durationSeconds);
  return app;
}

describe('history limit', () => {
  it('deletes the samples of the oldest workout', async () => {
    const app = await recordEleventhWorkout(60);

    await app.finishWorkout();

    expect(listKeysOfOldest(app)).toEqual([]);
  });

  it('orders by save sequence when the clock is earlier than the history', async () => {
    const app = await recordEleventhWorkout(120, { startMs: Date.parse('2020-01-01') });

    await app.finishWorkout();

    expect((await relaunchTestApp(app)).getWorkouts()[0].activeSeconds).toBe(120);
  });

  it('keeps the oldest workout when a short one is discarded', async () => {
    const app = await recordEleventhWorkout(10);
    await app.finishWorkout();

    app.stores.history.getState().deleteWorkouts([app.getWorkoutIds()[0]]);
    await flushPromises();

    expect((await relaunchTestApp(app)).getWorkoutIds().at(-1)).toBe('stored-0');
  });

  it('deletes the oldest workout when a short one is kept', async () => {
    const app = await recordEleventhWorkout(10);
    await app.finishWorkout();

    app.stores.history.getState().keepWorkout(app.getWorkoutIds()[0]);
    await flushPromises();

    expect(listKeysOfOldest(app)).toEqual([]);
  });

  it('keeps the oldest workout in storage while the new one cannot be written', async () => {
    const app = await recordEleventhWorkout(60);
    app.services.storage.failWhen((operation) => operation === 'write');

    await app.finishWorkout();

    expect(listKeysOfOldest(app)).toHaveLength(2);
  });
});

describe('recovery', () => {
  it('gives the workout that Finish would have given', async () => {
    const app = await startTestRide({ pairedIds: ['bike', 'strap'] });
    await app.sendWatts(250, 70);
    await app.sendWatts(0, 200);
    await app.sendWatts(150, 70);

    const relaunched = await relaunchTestApp(app);
    await app.finishWorkout();

    expect(relaunched.getWorkouts()).toEqual(app.getWorkouts());
  });

  it('completes a paused workout at its last sample', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 70);
    app.stores.recording.getState().pauseWorkout();
    await app.sendWatts(0, 30);

    const relaunched = await relaunchTestApp(app);

    expect(relaunched.getWorkouts()).toMatchObject([
      { status: 'completed', activeSeconds: 70, pausedSeconds: 0 },
    ]);
  });

  it('keeps laps', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 10);
    app.stores.recording.getState().toggleTargetZone(4);
    await app.sendWatts(230, 10);

    const relaunched = await relaunchTestApp(app);

    expect((await relaunched.loadLatestTrack()).markers).toEqual([
      { type: 'lap', t: 10, targetZone: 4 },
    ]);
  });

  it('applies the history limit', async () => {
    const app = await recordEleventhWorkout(60);

    expect(listKeysOfOldest(await relaunchTestApp(app))).toEqual([]);
  });

  it('does not complete the workout in progress when loading is requested again', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 10);

    await app.stores.storage.getState().loadStoredData();

    expect(app.getWorkouts()).toEqual([]);
  });
});
