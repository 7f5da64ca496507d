import { createStore, type StoreApi } from 'zustand/vanilla';
import { yieldToEventLoop } from '~/lib/time/batches';
import type { BluetoothState } from '~/types/bluetooth';
import { MACHINES } from '~/types/machine';
import type { UploadBehavior } from '../fake-upload-service';
import { createAthlete, getSessionWatts } from './athlete';
import { createEffortSender, STRAP_ID } from './simulated-devices';
import type { SimulatedTransport } from './simulated-transport';
import type { SkippableClock } from './skippable-clock';

const SKIPPED_SECONDS_PER_BATCH = 10;

interface SimulatorState {
  /** Null follows the interval session; 0 stops the athlete. */
  fixedWatts: number | null;
  isErgReachable: boolean;
  isStrapReachable: boolean;
  bluetoothState: BluetoothState;
  uploadBehavior: UploadBehavior;
  /** Whether the user grants access to Health and music. */
  hasPermissions: boolean;
  /** Runs `durationSeconds` of the simulation at once. */
  skipTime: (durationSeconds: number) => Promise<void>;
}

export type Simulator = StoreApi<SimulatorState>;

/** Sends one second of packets per real second. The panel controls it through `setState`. */
export function startSimulator(transport: SimulatedTransport, clock: SkippableClock): Simulator {
  const sendEffort = createEffortSender(transport);
  const getEffort = createAthlete();
  let second = 0;

  function simulateSecond(): void {
    sendEffort(getEffort(simulator.getState().fixedWatts ?? getSessionWatts(second)));
    second += 1;
  }

  const simulator = createStore<SimulatorState>(() => ({
    fixedWatts: null,
    isErgReachable: true,
    isStrapReachable: true,
    bluetoothState: 'on',
    uploadBehavior: 'done',
    hasPermissions: true,
    async skipTime(durationSeconds) {
      for (let index = 1; index <= durationSeconds; index += 1) {
        simulateSecond();
        clock.skipTime(1000);
        if (index % SKIPPED_SECONDS_PER_BATCH === 0) await yieldToEventLoop();
      }
    },
  }));

  simulator.subscribe(({ isErgReachable, isStrapReachable, bluetoothState }, previous) => {
    MACHINES.forEach((machine) => transport.setReachable(machine, isErgReachable));
    transport.setReachable(STRAP_ID, isStrapReachable);
    if (bluetoothState !== previous.bluetoothState) transport.setState(bluetoothState);
  });
  transport.watchState((bluetoothState) => simulator.setState({ bluetoothState }));
  setInterval(simulateSecond, 1000);
  return simulator;
}
