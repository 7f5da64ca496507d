import { flushPromises } from '../../test/fakes/fake-clock';
import { startTestRide } from '../../test/test-app';

async function startRide(musicEnabled = true) {
  const app = await startTestRide({ settings: { musicEnabled } });
  await app.sendWatts(200, 5);
  return app;
}

it('keeps the last state when a command fails', async () => {
  const app = await startRide();
  app.services.musicControl.setCommandBehavior('fail');

  app.stores.music.getState().skipTrack();
  await flushPromises();

  expect(app.stores.music.getState().playback).toEqual({ title: 'Night Drive', isPlaying: true });
});

it('does not delay Finish when the pause command hangs', async () => {
  const app = await startRide();
  app.services.musicControl.setCommandBehavior('hang');

  app.stores.recording.getState().finishWorkout();

  expect(app.getRecording()).toBeNull();
});

it('sends no command at Finish while the setting is off', async () => {
  const app = await startRide(false);

  await app.finishWorkout();

  expect(app.services.musicControl.commands).toEqual([]);
});

it('sends no command when the workout finishes by itself', async () => {
  const app = await startRide();

  await app.services.clock.advanceTime(3 * 3_600_000);

  expect([app.getRecording(), app.services.musicControl.commands]).toEqual([null, []]);
});
