import { Platform } from 'react-native';
import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import { ignoreError } from '~/lib/ignore-error';
import { SCAN_SERVICE_UUIDS } from '~/lib/sensors/gatt-uuids';
import type { Advertisement, BleTransport, ScanFailure } from '~/types/bluetooth';

interface ScanClient {
  onAdvertisement: (advertisement: Advertisement) => void;
  onFailure: (failure: ScanFailure) => void;
}

/** The library supports one scan at a time, so all callers share it. */
export function createBleScanner(getManager: () => BleManager): BleTransport['scan'] {
  const clients = new Set<ScanClient>();

  function handleError(error: BleError): void {
    const failure =
      error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed';
    clients.forEach((client) => client.onFailure(failure));
  }

  function handleScanEvent(error: BleError | null, device: Device | null): void {
    if (error) handleError(error);
    if (!device) return;
    const advertisement = {
      deviceId: device.id,
      // `name` is cached by iOS and can lack the PM5's machine suffix.
      name: device.localName ?? device.name,
      // iOS reports 127 when it has no RSSI value.
      rssi: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
      serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    };
    clients.forEach((client) => client.onAdvertisement(advertisement));
  }

  /** A sensor that another iOS app has connected stops advertising, but can still be shared. */
  async function reportSystemConnections(client: ScanClient, serviceUuid: string): Promise<void> {
    for (const { id, name } of await getManager().connectedDevices([serviceUuid])) {
      if (clients.has(client))
        client.onAdvertisement({ deviceId: id, name, rssi: null, serviceUuids: [serviceUuid] });
    }
  }

  return (onAdvertisement, onFailure) => {
    const client = { onAdvertisement, onFailure };
    clients.add(client);
    if (clients.size === 1) {
      getManager()
        .startDeviceScan(
          SCAN_SERVICE_UUIDS,
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          handleScanEvent,
        )
        .catch(handleError);
    }
    if (Platform.OS === 'ios') {
      // The scan itself reports any problem with Bluetooth.
      SCAN_SERVICE_UUIDS.forEach(
        (uuid) => void reportSystemConnections(client, uuid).catch(ignoreError),
      );
    }

    return () => {
      // Stopping fails only when the scan has already ended.
      if (clients.delete(client) && clients.size === 0)
        getManager().stopDeviceScan().catch(ignoreError);
    };
  };
}
