import * as fc from 'fast-check';
import { flushPromises } from '../fakes/fake-clock';
import { relaunchTestApp, startTestRide } from '../test-app';

const STEPS = {
  sendWatts: (app, { watts, seconds }) => app.sendWatts(watts, seconds % 40),
  sendZeroWatts: (app, { seconds }) => app.sendWatts(0, seconds),
  advanceTime: (app, { seconds, watts }) => app.services.clock.advanceTime(seconds * 1000 + watts),
  setErgReachable: (app, { flag }) => app.setReachable('bike', flag),
  setStrapReachable: (app, { flag }) => app.setReachable('strap', flag),
  setForeground: (app, { flag }) => app.setForeground(flag),
  setTimersSuspended: ({ services }, { flag }) =>
    flag ? services.clock.suspendTimers() : services.clock.resumeTimers(),
  shiftClock: (app, { seconds, flag }) =>
    app.services.clock.shiftWallTime(seconds * (flag ? 1500 : -60_000)),
  pauseWorkout: (app) => app.stores.recording.getState().pauseWorkout(),
  resumeWorkout: (app) => app.stores.recording.getState().resumeWorkout(),
};

const step = fc.record({
  name: fc.constantFrom('sendWatts', 'sendWatts', ...Object.keys(STEPS)),
  watts: fc.integer({ min: 1, max: 900 }),
  seconds: fc.integer({ min: 1, max: 200 }),
  flag: fc.boolean(),
});

it('holds the time invariants for any order of packets, drops, pauses and clock changes', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 30 }),
    fc.boolean(),
    async (steps, isTerminated) => {
      const app = await startTestRide({ pairedIds: ['bike', 'strap'] });
      await app.sendWatts(200, 2);
      for (const { name, ...values } of steps) await STEPS[name](app, values);
      await (isTerminated ? flushPromises() : app.finishWorkout());

      const relaunched = await relaunchTestApp(app);
      const [workout] = relaunched.getWorkouts();
      const { samples } = await relaunched.loadLatestTrack();
      const endT = samples.at(-1).t + 1;

      expect(samples.filter(({ t }, index) => t <= (samples[index - 1]?.t ?? -1))).toEqual([]);
      expect(workout.activeSeconds).toBe(samples.length);
      expect(workout.zoneSeconds.reduce((sum, seconds) => sum + seconds)).toBe(samples.length);
      expect(workout.activeSeconds + workout.gapSeconds + workout.pausedSeconds).toBe(endT);
      expect(Date.parse(workout.endedAt) - Date.parse(workout.startedAt)).toBe(endT * 1000);
      expect(workout.avgWatts).toBe(
        Math.round(samples.reduce((sum, { watts }) => sum + watts, 0) / samples.length),
      );
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
