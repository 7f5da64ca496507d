import { buildWorkout } from '../../test/builders';
import { flushPromises } from '../../test/fakes/fake-clock';
import { launchTestApp, startTestRide } from '../../test/test-app';

async function finishRide(durationSeconds, healthEnabled) {
  const app = await startTestRide({ settings: { healthEnabled } });
  await app.sendWatts(200, durationSeconds);
  await app.finishWorkout();
  return app;
}

it.each([
  [60, true, true],
  [60, false, false],
  [59, true, false],
])(
  'after %i s with healthEnabled %s sets healthSaved to %s',
  async (durationSeconds, healthEnabled, expectedHealthSaved) => {
    const app = await finishRide(durationSeconds, healthEnabled);

    expect(app.getWorkouts()[0].healthSaved).toBe(expectedHealthSaved);
  },
);

it('saves a short workout once it is kept', async () => {
  const app = await finishRide(59, true);

  app.stores.history.getState().keepWorkout(app.getWorkoutIds()[0]);
  await flushPromises();

  expect(app.services.healthStore.savedPayloads).toHaveLength(1);
});

it('saves once on a double tap', async () => {
  const app = await launchTestApp({ workouts: [await buildWorkout()] });
  const [workout] = app.getWorkouts();
  const { saveToHealth } = app.stores.health.getState();

  await Promise.all([saveToHealth(workout), saveToHealth(workout)]);

  expect(app.services.healthStore.savedPayloads).toHaveLength(1);
});

it('leaves healthSaved false after a failure', async () => {
  const app = await launchTestApp({ workouts: [await buildWorkout()] });
  app.services.healthStore.setFailing(true);

  await app.stores.health.getState().saveToHealth(app.getWorkouts()[0]);

  expect([
    app.getWorkouts()[0].healthSaved,
    app.stores.health.getState().statusByWorkoutId.workout,
  ]).toEqual([false, 'failed']);
});
