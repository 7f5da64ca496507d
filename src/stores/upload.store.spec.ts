import { buildWorkout } from '../../test/builders';
import { flushPromises } from '../../test/fakes/fake-clock';
import { launchStores } from '../../test/launch';
import { launchTestApp } from '../../test/test-app';

const DESTINATION = {
  url: 'https://example.com/',
  accessKey: 'secret-key',
  authScheme: 'bearer',
  authName: '',
};

/** Uploads once with `behavior`. Later uploads succeed. */
async function attemptUpload(behavior) {
  const app = await launchTestApp({
    workouts: [await buildWorkout()],
    settings: { uploadBetaEnabled: true },
  });
  await app.stores.upload.getState().saveDestination(DESTINATION);
  app.services.uploadService.setBehavior(behavior);
  void app.stores.upload.getState().uploadWorkout('workout');
  await flushPromises();
  app.services.uploadService.setBehavior('done');
  await app.setForeground(false);
  return app;
}

it.each([
  ['offline', 2],
  ['failed', 1],
  ['hang', 1],
  ['done', 1],
])(
  'after behaviour %s and a foregrounding has made %i requests',
  async (behavior, expectedCount) => {
    const app = await attemptUpload(behavior);

    await app.setForeground(true);

    expect(app.services.uploadService.uploads).toHaveLength(expectedCount);
  },
);

it('completes at launch an upload that a termination interrupted', async () => {
  const app = await attemptUpload('hang');

  const stores = await launchStores(app.services);

  expect(stores.history.getState().workouts[0].uploadState).toBe('done');
});

it('stops retrying when the beta is turned off', async () => {
  const app = await attemptUpload('offline');

  app.stores.settings.getState().updateSettings({ uploadBetaEnabled: false });
  await app.setForeground(true);

  expect(app.services.uploadService.uploads).toHaveLength(1);
});

it('keeps the link and the key out of unencrypted storage', async () => {
  const app = await attemptUpload('failed');

  expect(JSON.stringify(app.services.storage.getEntries())).not.toMatch(/secret-key|example\.com/);
});
