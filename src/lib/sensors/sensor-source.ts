import { createListeners } from '~/lib/listeners';
import type { Advertisement, BleTransport, ScanFailure } from '~/types/bluetooth';
import type { Machine } from '~/types/machine';
import type { Clock, Unsubscribe } from '~/types/platform';
import type { DiscoveredSensor, SensorConnection, SensorKind, SensorReading } from '~/types/sensor';
import { classifyAdvertisement, mergeAdvertisements } from './discovery';
import type { PairingResult } from './pairing';
import { createSensorChannel, type SensorChannel } from './sensor-channel';

/** Turns Bluetooth bytes into readings, for one erg and one heart-rate sensor at a time. */
export interface SensorSource {
  /** Reports every sensor found so far, in order of discovery. */
  scan: (
    onResults: (sensors: DiscoveredSensor[]) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  pair: (sensor: DiscoveredSensor, selectedMachine: Machine) => Promise<PairingResult>;
  /** Connects the sensor, and reconnects it after each loss, until `disconnect`. */
  connect: (kind: SensorKind, sensorId: string, machine: Machine) => void;
  disconnect: (kind: SensorKind) => void;
  onSample: (listener: (reading: SensorReading) => void) => Unsubscribe;
  onConnectionChange: (
    listener: (kind: SensorKind, connection: SensorConnection) => void,
  ) => Unsubscribe;
}

export function createSensorSource(transport: BleTransport, clock: Clock): SensorSource {
  const readingListeners = createListeners<[SensorReading]>();
  const connectionListeners = createListeners<[SensorKind, SensorConnection]>();

  function createChannel(kind: SensorKind): SensorChannel {
    return createSensorChannel({
      kind,
      transport,
      clock,
      onReading: readingListeners.notify,
      onConnection: (connection) => connectionListeners.notify(kind, connection),
    });
  }

  const channels = { erg: createChannel('erg'), hr: createChannel('hr') };

  return {
    scan(onResults, onFailure) {
      const advertisements = new Map<string, Advertisement>();
      return transport.scan((advertisement) => {
        const { deviceId } = advertisement;
        advertisements.set(
          deviceId,
          mergeAdvertisements(advertisements.get(deviceId), advertisement),
        );
        onResults([...advertisements.values()].map(classifyAdvertisement));
      }, onFailure);
    },
    pair: (sensor, selectedMachine) => channels[sensor.kind].pair(sensor, selectedMachine),
    connect: (kind, sensorId, machine) => channels[kind].connect(sensorId, machine),
    disconnect: (kind) => channels[kind].disconnect(),
    onSample: readingListeners.add,
    onConnectionChange: connectionListeners.add,
  };
}
