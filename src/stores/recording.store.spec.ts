import { createThresholdTest } from '~/lib/recording/threshold-test';
import { launchTestApp, relaunchTestApp, startTestRide } from '../../test/test-app';

const HOUR_MS = 3_600_000;

describe('recording', () => {
  it('stores every sample in the background while no timer fires', async () => {
    const app = await startTestRide();
    await app.setForeground(false);
    app.services.clock.suspendTimers();

    await app.sendWatts(200, 300);

    // Second 299 is still open.
    expect((await relaunchTestApp(app)).getWorkouts()).toMatchObject([{ activeSeconds: 299 }]);
  });

  it('adds no time and loses no sample when the clock is set back', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 60);

    app.services.clock.shiftWallTime(-HOUR_MS);
    await app.sendWatts(200, 60);
    await app.finishWorkout();

    expect(app.getWorkouts()).toMatchObject([
      { activeSeconds: 120, gapSeconds: 0, pausedSeconds: 0 },
    ]);
  });

  it('keeps recording when the clock is set forward', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 60);

    app.services.clock.shiftWallTime(HOUR_MS);
    await app.sendWatts(200, 60);
    await app.finishWorkout();

    expect(app.getWorkouts()).toMatchObject([{ activeSeconds: 120 }]);
  });

  it('ignores a second Start', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 10);

    await app.startWorkout();

    expect(app.getRecording().elapsedSeconds).toBe(10);
  });

  it('ignores a second Finish', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 10);

    await app.finishWorkout();
    await app.finishWorkout();

    expect(app.getWorkouts()).toHaveLength(1);
  });

  it('leaves no timer after Finish', async () => {
    const app = await startTestRide({ pairedIds: ['bike', 'strap'] });
    await app.sendWatts(200, 10);
    await app.setReachable('strap', false);

    await app.finishWorkout();

    expect(app.services.clock.getTimerCount()).toBe(0);
  });

  it('keeps the threshold that the workout started with', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 10);

    app.stores.machines.getState().saveThreshold('bike', 100, 'manual20');
    await app.sendWatts(200, 10);
    await app.finishWorkout();

    expect(app.getWorkouts()).toMatchObject([
      { thresholdAtStart: 238, zoneSeconds: [0, 0, 20, 0, 0, 0, 0] },
    ]);
  });

  it('saves a workout that stays paused for 2 hours and tells the user', async () => {
    const app = await startTestRide();
    await app.sendWatts(200, 70);
    app.stores.recording.getState().pauseWorkout();

    await app.services.clock.advanceTime(2 * HOUR_MS);

    expect(app.stores.history.getState()).toMatchObject({
      workouts: [{ activeSeconds: 70 }],
      completionNotice: { cause: 'timeLimit' },
    });
  });
});

describe('recording service', () => {
  it('shows zone, watts and elapsed time in the background', async () => {
    const app = await startTestRide();
    await app.setForeground(false);

    await app.sendWatts(209, 75);

    expect(app.services.recordingService.getNotification()).toEqual({
      title: 'Zone 3 · 209 W',
      text: 'Bike · 1:15',
    });
  });

  it('keeps running through a pause', async () => {
    const app = await startTestRide();

    await app.sendWatts(0, 200);

    expect(app.services.recordingService.getNotification().title).toBe('Paused');
  });

  it('stops at Finish', async () => {
    const app = await startTestRide();

    await app.finishWorkout();

    expect(app.services.recordingService.getNotification()).toBeNull();
  });
});

describe('threshold test', () => {
  async function startTest(machine = 'bike') {
    const app = await launchTestApp({ pairedIds: [machine], machine });
    await app.startWorkout(createThresholdTest('test8', 'ready'));
    return app;
  }

  it.each(['bike', 'row', 'ski'])(
    'on %s writes the settings of no other machine',
    async (machine) => {
      const app = await startTest(machine);

      await app.sendWatts(300, 480);

      expect(
        Object.keys(app.services.storage.getEntries()).filter((key) =>
          key.startsWith('thresholds/'),
        ),
      ).toEqual([`thresholds/${machine}`]);
    },
  );

  it('keeps one copy of the threshold after a termination in the cool-down', async () => {
    const app = await startTest();
    await app.sendWatts(300, 490);

    const relaunched = await relaunchTestApp(app);

    expect(relaunched.getMachineSettings('bike').history).toMatchObject([
      { thresholdWatts: 270, source: 'test8' },
    ]);
  });

  it('saves the threshold during recovery when its own write was lost', async () => {
    const app = await startTest();
    app.services.storage.failWhen((_operation, key) => key === 'thresholds/bike');
    await app.sendWatts(300, 480);

    const relaunched = await relaunchTestApp(app);

    expect(relaunched.getMachineSettings('bike').thresholdWatts).toBe(270);
  });

  it('reports a termination inside the window', async () => {
    const app = await startTest();
    await app.sendWatts(300, 100);

    const relaunched = await relaunchTestApp(app);

    expect(relaunched.getWorkouts()[0].testResult.failures).toEqual(['interrupted']);
  });

  it('keeps the threshold when its workout is deleted', async () => {
    const app = await startTest();
    await app.sendWatts(300, 480);
    await app.finishWorkout();

    app.stores.history.getState().deleteWorkouts(app.getWorkoutIds());

    expect((await relaunchTestApp(app)).getMachineSettings('bike').thresholdWatts).toBe(270);
  });
});
