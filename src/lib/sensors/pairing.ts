import type { Machine } from '~/types/machine';
import type { DiscoveredSensor } from '~/types/sensor';
import { CHARACTERISTICS } from './gatt-uuids';
import { hasPm5Service } from './protocols/select-protocols';

export type PairingFailure = 'unreachable' | 'noData' | 'noPower' | 'noHeartRate' | 'cancelled';

export type PairingResult =
  { isPaired: true; machine: Machine | null } | { isPaired: false; failure: PairingFailure };

/** What has been observed of a device since its connection was requested. */
export interface DeviceObservations {
  /** Null until a link has opened. */
  characteristicUuids: string[] | null;
  hasSentPacket: boolean;
  hasSentWatts: boolean;
  /** Null until a PM5 has sent the packet that can carry its machine type. */
  machineReport: { machine: Machine | undefined } | null;
}

const POWER_CHARACTERISTIC_UUIDS = [
  CHARACTERISTICS.pm5GeneralStatus,
  CHARACTERISTICS.indoorBikeData,
  CHARACTERISTICS.rowerData,
  CHARACTERISTICS.cyclingPower,
];

function inferMachine(characteristicUuids: string[], selectedMachine: Machine): Machine {
  const hasRowerData = characteristicUuids.includes(CHARACTERISTICS.rowerData);
  const hasBikeData = characteristicUuids.includes(CHARACTERISTICS.indoorBikeData);
  if (hasRowerData && hasBikeData) return selectedMachine;
  // FTMS has no ski type, so ski ergs send Rower Data.
  if (hasRowerData) return selectedMachine === 'ski' ? 'ski' : 'row';
  return hasBikeData || characteristicUuids.includes(CHARACTERISTICS.cyclingPower)
    ? 'bike'
    : selectedMachine;
}

/** Returns null while `observations` neither accept nor refuse `sensor`. */
export function evaluatePairing(
  sensor: DiscoveredSensor,
  observations: DeviceObservations,
  selectedMachine: Machine,
): PairingResult | null {
  const { characteristicUuids, hasSentWatts, machineReport } = observations;
  if (!characteristicUuids) return null;

  if (sensor.kind === 'hr') {
    return characteristicUuids.includes(CHARACTERISTICS.heartRate)
      ? { isPaired: true, machine: null }
      : { isPaired: false, failure: 'noHeartRate' };
  }
  if (!characteristicUuids.some((uuid) => POWER_CHARACTERISTIC_UUIDS.includes(uuid))) {
    return { isPaired: false, failure: 'noPower' };
  }
  if (!hasSentWatts || (hasPm5Service(characteristicUuids) && !machineReport)) return null;
  return {
    isPaired: true,
    machine:
      machineReport?.machine ??
      sensor.machine ??
      inferMachine(characteristicUuids, selectedMachine),
  };
}

export function getTimeoutFailure({
  characteristicUuids,
  hasSentPacket,
}: DeviceObservations): PairingFailure {
  if (!characteristicUuids) return 'unreachable';
  return hasSentPacket ? 'noPower' : 'noData';
}
