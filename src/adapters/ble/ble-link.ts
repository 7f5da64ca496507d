import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type {
  BleManager,
  Characteristic,
  ConnectionOptions,
  Subscription,
} from 'react-native-ble-plx';
import { ignoreError } from '~/lib/ignore-error';
import { RETRY_INTERVAL_MS } from '~/lib/sensors/sensor-timeouts';
import type { BleLink, ConnectOptions } from '~/types/bluetooth';

/** Android's default MTU of 23 truncates FTMS records, which reach 30 bytes. */
const ANDROID_MTU = 185;

function getConnectionOptions(isLowPower: boolean): ConnectionOptions {
  // A pending iOS request wakes the suspended app when the device returns; a timeout would cancel it.
  if (Platform.OS === 'ios') return {};
  return isLowPower ? { autoConnect: true } : { autoConnect: false, timeout: RETRY_INTERVAL_MS };
}

/** The library clears its caches at each connection, so discovery is repeated each time. */
async function discoverCharacteristics(
  manager: BleManager,
  deviceId: string,
): Promise<Characteristic[]> {
  // A device that refuses the larger MTU still works with the default one.
  if (Platform.OS === 'android')
    await manager.requestMTUForDevice(deviceId, ANDROID_MTU).catch(ignoreError);
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const characteristics = await Promise.all(
    services.map(({ uuid }) => manager.characteristicsForDevice(deviceId, uuid)),
  );
  return characteristics.flat();
}

export async function openBleLink(
  manager: BleManager,
  deviceId: string,
  { isLowPower, signal }: ConnectOptions,
): Promise<BleLink> {
  const subscriptions: Subscription[] = [];
  let phase: 'connecting' | 'connected' | 'disconnected' = 'connecting';
  let isClosing = signal.aborted;
  let activeMonitorCount = 0;
  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));

  /** The library rejects a cancellation when nothing is open, and on iOS for a pending attempt. */
  async function cancelConnection(): Promise<void> {
    if (phase !== 'disconnected') await manager.cancelDeviceConnection(deviceId).catch(ignoreError);
    // On Android `connectToDevice` awaits another call first, so the first cancellation can precede it.
    if (phase === 'connecting') await manager.cancelDeviceConnection(deviceId).catch(ignoreError);
  }

  function closeLink(): void {
    if (isClosing) return;
    isClosing = true;
    signal.removeEventListener('abort', closeLink);
    subscriptions.forEach((subscription) => subscription.remove());
    void cancelConnection().then(resolveClosed);
  }

  function handleDisconnection(): void {
    phase = 'disconnected';
    closeLink();
  }

  function assertOpen(): void {
    if (isClosing) throw new Error(`Connection to deviceId ${deviceId} closed during setup`);
  }

  function monitorCharacteristic(
    { serviceUUID, uuid }: Characteristic,
    listener: (bytes: Uint8Array) => void,
  ): void {
    activeMonitorCount += 1;
    const subscription = manager.monitorCharacteristicForDevice(
      deviceId,
      serviceUUID,
      uuid,
      (error, characteristic) => {
        if (isClosing) return;
        if (characteristic?.value) listener(toByteArray(characteristic.value));
        // An error ends this monitor. The link stays useful while another one runs.
        if (error) activeMonitorCount -= 1;
        if (activeMonitorCount === 0) closeLink();
      },
    );
    subscriptions.push(subscription);
  }

  assertOpen();
  signal.addEventListener('abort', closeLink);
  try {
    await manager.connectToDevice(deviceId, getConnectionOptions(isLowPower));
    assertOpen();
    phase = 'connected';
    // Registered after the connection, because the event also fires for each failed attempt.
    subscriptions.push(manager.onDeviceDisconnected(deviceId, handleDisconnection));
    const characteristics = await discoverCharacteristics(manager, deviceId);
    assertOpen();

    return {
      characteristicUuids: characteristics.map(({ uuid }) => uuid.toLowerCase()),
      subscribe(characteristicUuid, listener) {
        const characteristic = characteristics.find(
          ({ uuid }) => uuid.toLowerCase() === characteristicUuid,
        );
        if (characteristic && !isClosing) monitorCharacteristic(characteristic, listener);
      },
      close: closeLink,
      closed,
    };
  } catch (error) {
    closeLink();
    await closed;
    throw error;
  }
}
