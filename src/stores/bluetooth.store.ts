import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from '~/lib/ignore-error';
import type { SensorSource } from '~/lib/sensors/sensor-source';
import { SCAN_TIMEOUT_MS } from '~/lib/sensors/sensor-timeouts';
import type { BleTransport, BluetoothState, ScanFailure } from '~/types/bluetooth';
import type { AppLifecycle, Clock, Unsubscribe } from '~/types/platform';
import type { DiscoveredSensor } from '~/types/sensor';

type ScanStatus = 'idle' | 'searching' | 'timedOut' | ScanFailure;

interface BluetoothStoreState {
  bluetoothState: BluetoothState;
  scanStatus: ScanStatus;
  /** In order of discovery, so that a row never moves when its signal changes. */
  discoveredSensors: DiscoveredSensor[];
  watchBluetooth: () => void;
  /** Asks for permission and scans. Until `stopScan`, it scans again when Bluetooth turns on. */
  startScan: () => Promise<void>;
  stopScan: () => void;
  openSystemSettings: (problem: BluetoothState | ScanFailure) => void;
}

export type BluetoothStore = StoreApi<BluetoothStoreState>;

interface BluetoothStoreDependencies {
  appLifecycle: AppLifecycle;
  bleTransport: BleTransport;
  clock: Clock;
  sensorSource: SensorSource;
}

export function createBluetoothStore({
  appLifecycle,
  bleTransport,
  clock,
  sensorSource,
}: BluetoothStoreDependencies): BluetoothStore {
  return createStore<BluetoothStoreState>((set, get) => {
    let stopWatching: Unsubscribe | undefined;
    let cancelScan: (() => void) | undefined;
    let isScanRequested = false;

    function endScan(scanStatus: ScanStatus): void {
      cancelScan?.();
      cancelScan = undefined;
      set({ scanStatus });
    }

    function handleResults(sensors: DiscoveredSensor[]): void {
      const { discoveredSensors } = get();
      // Most advertisements change nothing that is displayed.
      if (sensors.some((sensor, index) => !shallow(sensor, discoveredSensors[index])))
        set({ discoveredSensors: sensors });
    }

    function restartScan(): void {
      endScan('idle');
      set({ discoveredSensors: [] });
      if (!isScanRequested || get().bluetoothState !== 'on') return;

      set({ scanStatus: 'searching' });
      const cancelTimer = clock.startTimer(() => endScan('timedOut'), SCAN_TIMEOUT_MS);
      const unsubscribe = sensorSource.scan(handleResults, endScan);
      cancelScan = () => {
        cancelTimer();
        unsubscribe();
      };
    }

    // Android sends no event when the user grants the permission in system settings.
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground && stopWatching) get().watchBluetooth();
    });

    return {
      bluetoothState: 'unknown',
      scanStatus: 'idle',
      discoveredSensors: [],

      watchBluetooth() {
        stopWatching?.();
        stopWatching = bleTransport.watchState((bluetoothState) => {
          if (bluetoothState === get().bluetoothState) return;
          set({ bluetoothState });
          restartScan();
        });
      },

      async startScan() {
        isScanRequested = true;
        restartScan();
        await bleTransport.requestPermission();
        get().watchBluetooth();
      },

      stopScan() {
        isScanRequested = false;
        endScan('idle');
      },

      openSystemSettings(problem) {
        // The banner also describes the remedy, for a phone that lacks this settings page.
        bleTransport.openSystemSettings(problem).catch(ignoreError);
      },
    };
  });
}
