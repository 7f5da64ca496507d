import { Linking, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, type State } from 'react-native-ble-plx';
import { ignoreError } from '~/lib/ignore-error';
import type { BleTransport, BluetoothState, ScanFailure } from '~/types/bluetooth';
import { openBleLink } from './ble-link';
import { hasBluetoothPermission, requestBluetoothPermission } from './ble-permissions';
import { createBleScanner } from './ble-scanner';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Resetting: 'unknown',
  Unknown: 'unknown',
};

const ANDROID_SETTINGS_ACTIONS: Partial<Record<BluetoothState | ScanFailure, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createBlePlxTransport(): BleTransport {
  let manager: BleManager | undefined;
  const scan = createBleScanner(getManager);

  /** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  /** Resolves when the device advertises, the scan fails or `signal` aborts. */
  function waitForAdvertisement(deviceId: string, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const stopScan = scan((advertisement) => {
        if (advertisement.deviceId === deviceId) endWait();
      }, endWait);
      signal.addEventListener('abort', endWait);

      function endWait(): void {
        stopScan();
        signal.removeEventListener('abort', endWait);
        resolve();
      }
    });
  }

  return {
    scan,
    // The request rejects when no Activity is visible; `watchState` then reports `denied`.
    requestPermission: () => requestBluetoothPermission().catch(ignoreError),

    watchState(listener) {
      let isWatching = true;
      const subscription = getManager().onStateChange((state) => {
        // Android never reports the Unauthorized state.
        void hasBluetoothPermission().then((hasPermission) => {
          if (isWatching) listener(hasPermission ? BLUETOOTH_STATES[state] : 'denied');
        });
      }, true);
      return () => {
        isWatching = false;
        subscription.remove();
      };
    },

    openSystemSettings(problem) {
      const action = Platform.OS === 'android' && ANDROID_SETTINGS_ACTIONS[problem];
      return action ? Linking.sendIntent(action) : Linking.openSettings();
    },

    async connect(deviceId, options) {
      try {
        return await openBleLink(getManager(), deviceId, options);
      } catch (error) {
        const isUnknownDevice =
          error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotFound;
        if (!isUnknownDevice || options.signal.aborted) throw error;
        // iOS has forgotten this peripheral id and accepts it again after a scan has seen it.
        await waitForAdvertisement(deviceId, options.signal);
        return openBleLink(getManager(), deviceId, options);
      }
    },
  };
}
