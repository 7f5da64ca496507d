import type { Advertisement } from '~/types/bluetooth';
import { MACHINES, type Machine } from '~/types/machine';
import type { DiscoveredSensor } from '~/types/sensor';
import { SERVICES } from './gatt-uuids';

const ERG_SERVICE_UUIDS = [
  SERVICES.pm5Discovery,
  SERVICES.pm5Information,
  SERVICES.fitnessMachine,
  SERVICES.cyclingPower,
];
const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;
/** Weight of a new RSSI value. Raw values vary by about 10 dB between advertisements. */
const RSSI_SMOOTHING = 0.2;

/** A PM5 is named "PM5 <serial number>", with a machine suffix on newer firmware. */
function parseMachineSuffix(name: string | null): Machine | null {
  if (!name?.startsWith('PM5')) return null;
  return MACHINES.find((machine) => name.trim().toLowerCase().endsWith(` ${machine}`)) ?? null;
}

function classifySignal(rssi: number | null): DiscoveredSensor['signal'] {
  if (rssi === null) return null;
  if (rssi >= STRONG_SIGNAL_DBM) return 'strong';
  return rssi >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

/** The name and the service UUIDs of one device can arrive in separate advertisements. */
export function mergeAdvertisements(
  previous: Advertisement | undefined,
  next: Advertisement,
): Advertisement {
  if (!previous) return next;
  return {
    deviceId: next.deviceId,
    name: next.name ?? previous.name,
    rssi:
      previous.rssi === null || next.rssi === null
        ? (next.rssi ?? previous.rssi)
        : previous.rssi + RSSI_SMOOTHING * (next.rssi - previous.rssi),
    serviceUuids: [...new Set([...previous.serviceUuids, ...next.serviceUuids])],
  };
}

export function classifyAdvertisement({
  deviceId,
  name,
  rssi,
  serviceUuids,
}: Advertisement): DiscoveredSensor {
  // CSC decides nothing: some straps advertise it, and some BikeErgs advertise nothing else.
  const isStrap =
    serviceUuids.includes(SERVICES.heartRate) &&
    !serviceUuids.some((uuid) => ERG_SERVICE_UUIDS.includes(uuid));
  return {
    id: deviceId,
    kind: isStrap ? 'hr' : 'erg',
    name: name?.trim() || (isStrap ? 'Heart-rate sensor' : 'Erg'),
    machine: parseMachineSuffix(name),
    signal: classifySignal(rssi),
  };
}
