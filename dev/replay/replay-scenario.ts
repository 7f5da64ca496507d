import { calculateWeightedWatts, calculateWorkKj } from '~/lib/analysis/power';
import { createThresholdTest } from '~/lib/recording/threshold-test';
import { CHARACTERISTICS, expandUuid } from '~/lib/sensors/gatt-uuids';
import type { Stores } from '~/stores/create-stores';
import type { MachineSettings } from '~/types/machine';
import type { Workout, WorkoutTrack } from '~/types/workout';
import { flushPromises } from '../../test/fakes/fake-clock';
import { createFakeServices, type FakeServices } from '../../test/fakes/fake-services';
import { launchStores, loadStoredTrack, relaunchApp, storeSensorProfiles } from '../../test/launch';
import { SIMULATED_STRAP, STRAP_ID } from '../simulator/simulated-devices';
import type { SimulatedDevice } from '../simulator/simulated-transport';
import type { Command, Scenario } from './scenario';

const ERG_ID = 'erg';
const FINISH_DELAY_MS = 1000;

interface ReplayResult {
  /** Null when the scenario produced no sample. */
  workout: Workout | null;
  track: WorkoutTrack;
  machineSettings: MachineSettings;
  analysis: { weightedWatts: number | null; workKj: number };
}

function createDevices({ events }: Scenario): SimulatedDevice[] {
  const uuids = new Set(
    events.flatMap((event) => ('characteristic' in event ? expandUuid(event.characteristic) : [])),
  );
  const hasStrap = uuids.delete(CHARACTERISTICS.heartRate);
  const erg = {
    deviceId: ERG_ID,
    name: 'Erg',
    rssi: null,
    serviceUuids: [],
    characteristicUuids: [...uuids],
  };
  return hasStrap ? [erg, SIMULATED_STRAP] : [erg];
}

/** Resolves false when the scenario terminates the app. */
async function deliverEvents(
  { events }: Scenario,
  { bleTransport, clock }: FakeServices,
  { recording }: Stores,
): Promise<boolean> {
  const commands: Record<Exclude<Command, 'terminateApp'>, () => void | Promise<void>> = {
    pause: recording.getState().pauseWorkout,
    resume: recording.getState().resumeWorkout,
    dropErg: () => bleTransport.setReachable(ERG_ID, false),
    restoreErg: () => bleTransport.setReachable(ERG_ID, true),
    dropHeartRate: () => bleTransport.setReachable(STRAP_ID, false),
    restoreHeartRate: () => bleTransport.setReachable(STRAP_ID, true),
    suspendTimers: clock.suspendTimers,
    resumeTimers: clock.resumeTimers,
  };
  const startMs = clock.getTimeMs();

  for (const event of events) {
    await clock.advanceTime(startMs + Math.round(event.tMs) - clock.getTimeMs());
    if ('characteristic' in event) {
      const characteristicUuid = expandUuid(event.characteristic);
      const deviceId = characteristicUuid === CHARACTERISTICS.heartRate ? STRAP_ID : ERG_ID;
      bleTransport.sendPacket(deviceId, {
        characteristicUuid,
        bytes: Uint8Array.from(Buffer.from(event.hex, 'hex')),
      });
    } else if (event.command === 'terminateApp') {
      return false;
    } else {
      await commands[event.command]();
    }
  }
  return true;
}

/** Runs `scenario` through the app's stores, then relaunches the app and reads the result. */
export async function replayScenario(scenario: Scenario): Promise<ReplayResult> {
  const { machine, thresholdWatts, test } = scenario;
  const devices = createDevices(scenario);
  const services = createFakeServices({ devices });
  await storeSensorProfiles(
    services,
    devices.map((device) => ({ device, machine: device.deviceId === ERG_ID ? machine : null })),
  );

  const stores = await launchStores(services);
  stores.settings.getState().updateSettings({ selectedMachine: machine });
  if (thresholdWatts) stores.machines.getState().saveThreshold(machine, thresholdWatts, 'manual20');
  stores.recording.getState().startWorkout(test ? createThresholdTest(test, 'ready') : undefined);
  if (await deliverEvents(scenario, services, stores)) {
    await services.clock.advanceTime(FINISH_DELAY_MS);
    stores.recording.getState().finishWorkout();
    await flushPromises();
  }

  const relaunched = await relaunchApp(services);
  const { history, machines } = relaunched.stores;
  history.getState().workouts.forEach(({ id }) => history.getState().keepWorkout(id));
  const [workout = null] = history.getState().workouts;
  const track = workout
    ? await loadStoredTrack(relaunched.services, workout)
    : { samples: [], markers: [] };
  return {
    workout,
    track,
    machineSettings: machines.getState().machineSettings[machine],
    analysis: {
      weightedWatts: calculateWeightedWatts(track.samples),
      workKj: calculateWorkKj(track.samples),
    },
  };
}
