import { createRepositories } from '~/lib/storage/repositories';
import type { LoadedTrack } from '~/lib/storage/track-repository';
import { createWriteQueue } from '~/lib/storage/write-queue';
import { getIsoTime } from '~/lib/time/iso-time';
import { createStores, type Stores } from '~/stores/create-stores';
import type { Machine } from '~/types/machine';
import type { Services } from '~/types/services';
import type { Workout } from '~/types/workout';
import type { SimulatedDevice } from '../dev/simulator/simulated-transport';
import { flushPromises } from './fakes/fake-clock';
import { createFakeServices, type FakeServices } from './fakes/fake-services';

/** Launches the app without its screens. */
export async function launchStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  await stores.storage.getState().loadStoredData();
  await flushPromises();
  return stores;
}

/** Launches a new runtime on what `previous` has stored so far, as after a termination. */
export async function relaunchApp(
  previous: FakeServices,
): Promise<{ services: FakeServices; stores: Stores }> {
  const services = createFakeServices({
    storedEntries: previous.storage.getEntries(),
    startMs: previous.clock.getTimeMs(),
  });
  return { services, stores: await launchStores(services) };
}

/** Stores each device as paired. A null `machine` marks a heart-rate sensor. */
export async function storeSensorProfiles(
  { storage, clock }: Services,
  bindings: { device: SimulatedDevice; machine: Machine | null }[],
): Promise<void> {
  createRepositories(createWriteQueue(storage)).sensorProfiles.saveValue(
    bindings.map(({ device, machine }) => ({
      id: device.deviceId,
      kind: machine ? 'erg' : 'hr',
      name: device.name ?? device.deviceId,
      machine,
      lastConnectedAt: getIsoTime(clock),
      autoReconnect: true,
    })),
  );
  await flushPromises();
}

export function loadStoredTrack({ storage }: Services, workout: Workout): Promise<LoadedTrack> {
  return createRepositories(createWriteQueue(storage)).tracks.loadTrack(workout);
}
