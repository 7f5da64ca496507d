import type { Stores } from '~/stores/create-stores';
import { MACHINES, type Machine } from '~/types/machine';
import type { AppSettings } from '~/types/settings';
import { storeWorkout, type GeneratedWorkout } from '../dev/sample-history';
import { createEffortSender, SIMULATED_DEVICES } from '../dev/simulator/simulated-devices';
import { flushPromises } from './fakes/fake-clock';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/fake-services';
import { launchStores, loadStoredTrack, relaunchApp, storeSensorProfiles } from './launch';

export interface TestAppOptions extends FakeServicesOptions {
  /** The ids of the paired devices. A custom erg is bound to `machine`. */
  pairedIds?: string[];
  machine?: Machine;
  thresholdWatts?: number;
  settings?: Partial<AppSettings>;
  workouts?: GeneratedWorkout[];
}

export type TestApp = ReturnType<typeof createTestApp>;

function createTestApp(services: FakeServices, stores: Stores) {
  const sendEffort = createEffortSender(services.bleTransport);

  return {
    services,
    stores,
    getRecording: () => stores.recording.getState().snapshot,
    getWorkouts: () => stores.history.getState().workouts,
    getWorkoutIds: () => stores.history.getState().workouts.map(({ id }) => id),
    getMachineSettings: (machine: Machine) => stores.machines.getState().machineSettings[machine],
    loadLatestTrack: () => loadStoredTrack(services, stores.history.getState().workouts[0]!),

    /** Has every simulated device send `watts` once a second. */
    async sendWatts(watts: number, durationSeconds: number) {
      for (let second = 0; second < durationSeconds; second += 1) {
        sendEffort({ watts, cadence: watts && 88, strokeRate: watts && 26, hr: 141 });
        await services.clock.advanceTime(1000);
      }
    },

    async startWorkout(
      test?: Parameters<ReturnType<Stores['recording']['getState']>['startWorkout']>[0],
    ) {
      stores.recording.getState().startWorkout(test);
      await flushPromises();
    },

    async finishWorkout() {
      stores.recording.getState().finishWorkout();
      await flushPromises();
    },

    async setForeground(isForeground: boolean) {
      services.appLifecycle.setForeground(isForeground);
      await flushPromises();
    },

    async setReachable(deviceId: string, isReachable: boolean) {
      services.bleTransport.setReachable(deviceId, isReachable);
      await flushPromises();
    },
  };
}

/** Launches the real stores on fake services. */
export async function launchTestApp({
  pairedIds = [],
  machine = 'bike',
  thresholdWatts,
  settings,
  workouts = [],
  ...serviceOptions
}: TestAppOptions = {}) {
  const services = createFakeServices(serviceOptions);
  const pairedDevices = (serviceOptions.devices ?? SIMULATED_DEVICES).filter(({ deviceId }) =>
    pairedIds.includes(deviceId),
  );
  const findMachine = (deviceId: string) =>
    deviceId === 'strap' ? null : (MACHINES.find((name) => name === deviceId) ?? machine);
  if (pairedDevices.length > 0)
    await storeSensorProfiles(
      services,
      pairedDevices.map((device) => ({ device, machine: findMachine(device.deviceId) })),
    );
  for (const workout of workouts) await storeWorkout(services.storage, workout);

  const stores = await launchStores(services);
  if (settings || machine !== 'bike')
    stores.settings.getState().updateSettings({ selectedMachine: machine, ...settings });
  if (thresholdWatts) stores.machines.getState().saveThreshold(machine, thresholdWatts, 'manual20');
  stores.music.getState().refreshMusic();
  await flushPromises();
  return createTestApp(services, stores);
}

/** Terminates `app` without a final write and launches it again. */
export async function relaunchTestApp(app: TestApp) {
  const { services, stores } = await relaunchApp(app.services);
  return createTestApp(services, stores);
}

/** Launches the app with a paired bike and a threshold of 238 W, and starts a workout. */
export async function startTestRide(options: TestAppOptions = {}) {
  const app = await launchTestApp({ pairedIds: ['bike'], thresholdWatts: 238, ...options });
  await app.startWorkout();
  return app;
}
