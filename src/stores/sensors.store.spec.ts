import { buildDevice } from '../../test/packets';
import { flushPromises } from '../../test/fakes/fake-clock';
import { launchTestApp, relaunchTestApp, startTestRide } from '../../test/test-app';

const ALL_DEVICE_IDS = ['bike', 'row', 'ski', 'strap'];
const ROWER = { id: 'row', kind: 'erg', name: 'PM5', machine: null, signal: null };

async function listLinks(app) {
  await flushPromises();
  return app.services.bleTransport.listLinkedDeviceIds().sort();
}

async function pairRower(app) {
  void app.stores.sensors.getState().pairSensor(ROWER);
  await flushPromises();
  await app.sendWatts(100, 1);
}

it('connects only the erg of the selected machine, and the strap, at launch', async () => {
  const app = await launchTestApp({ pairedIds: ALL_DEVICE_IDS });

  expect(await listLinks(app)).toEqual(['bike', 'strap']);
});

it('switches the erg with the selected machine', async () => {
  const app = await launchTestApp({ pairedIds: ALL_DEVICE_IDS });

  app.stores.settings.getState().updateSettings({ selectedMachine: 'ski' });

  expect(await listLinks(app)).toEqual(['ski', 'strap']);
});

it('connects a newly paired erg after a relaunch', async () => {
  const app = await launchTestApp();

  await pairRower(app);

  expect(await listLinks(await relaunchTestApp(app))).toEqual(['row']);
});

it('returns to the remembered erg after a failed pairing', async () => {
  const app = await launchTestApp({ pairedIds: ['bike'] });
  await app.setReachable('row', false);

  await pairRower(app);
  await app.sendWatts(100, 15);

  expect(await listLinks(app)).toEqual(['bike']);
});

it('prefers the most recently used of two ergs for one machine', async () => {
  const devices = ['first', 'second'].map((deviceId) => buildDevice(['2ad2'], { deviceId }));
  const app = await launchTestApp({ devices, pairedIds: ['first', 'second'] });
  const { profiles, connectSensor } = app.stores.sensors.getState();

  connectSensor(profiles[1]);
  await app.setForeground(false);
  await app.setForeground(true);

  expect(await listLinks(app)).toEqual(['second']);
});

it('connects at once when Bluetooth turns on', async () => {
  const app = await launchTestApp({ pairedIds: ['bike'] });
  app.services.bleTransport.setState('off');
  await app.services.clock.advanceTime(600_000);

  app.services.bleTransport.setState('on');

  expect(await listLinks(app)).toEqual(['bike']);
});

it('stops retrying a forgotten sensor', async () => {
  const app = await launchTestApp({ pairedIds: ['bike'] });
  const { profiles, forgetSensor } = app.stores.sensors.getState();
  await app.setReachable('bike', false);

  forgetSensor(profiles[0]);
  await app.setReachable('bike', true);
  await app.sendWatts(100, 10);

  expect(await listLinks(app)).toEqual([]);
});

it('disconnects in the background outside a workout', async () => {
  const app = await launchTestApp({ pairedIds: ALL_DEVICE_IDS });

  await app.setForeground(false);

  expect(await listLinks(app)).toEqual([]);
});

it('keeps the erg of a workout when another one is tapped', async () => {
  const app = await startTestRide();
  await app.sendWatts(200, 1);

  await pairRower(app);

  expect(await listLinks(app)).toEqual(['bike']);
});

describe('after Finish', () => {
  async function finishRide() {
    const app = await startTestRide();
    await app.sendWatts(200, 5);
    await app.finishWorkout();
    return app;
  }

  it('stays disconnected on a return to Review', async () => {
    const app = await finishRide();
    await app.stores.review.getState().openReview(app.getWorkoutIds()[0]);

    await app.setForeground(false);
    await app.setForeground(true);

    expect(await listLinks(app)).toEqual([]);
  });

  it('reconnects on a return to another screen', async () => {
    const app = await finishRide();

    await app.setForeground(false);
    await app.setForeground(true);

    expect(await listLinks(app)).toEqual(['bike']);
  });

  it('reconnects on Start', async () => {
    const app = await finishRide();

    await app.startWorkout();

    expect(await listLinks(app)).toEqual(['bike']);
  });
});
