import { expandUuid } from '~/lib/sensors/gatt-uuids';
import { convertWattsToSpeed } from '~/lib/zones/erg-physics';
import { MACHINES, type Machine } from '~/types/machine';
import type { Effort } from './athlete';
import {
  encodeHeartRate,
  encodePm5AdditionalStatus,
  encodePm5GeneralStatus,
  encodePm5StrokeData,
} from './packet-encoders';
import type { Packet, SimulatedDevice, SimulatedTransport } from './simulated-transport';

function createPm5Device(
  deviceId: string,
  name: string,
  rssi: number,
  advertisedService: string,
): SimulatedDevice {
  return {
    deviceId,
    name,
    rssi,
    serviceUuids: [expandUuid(advertisedService)],
    characteristicUuids: ['ce060031', 'ce060032', 'ce060036'].map(expandUuid),
  };
}

/** The device id of each erg is its machine. */
export const STRAP_ID = 'strap';

export const SIMULATED_STRAP: SimulatedDevice = {
  deviceId: STRAP_ID,
  name: 'Chest strap',
  rssi: -72,
  serviceUuids: [expandUuid('180d')],
  characteristicUuids: [expandUuid('2a37')],
};

export const SIMULATED_DEVICES: SimulatedDevice[] = [
  createPm5Device('bike', 'PM5 430000001', -52, '1816'),
  createPm5Device('row', 'PM5 430000002 Row', -60, 'ce060000'),
  createPm5Device('ski', 'PM5 430000003 Ski', -84, 'ce060000'),
  SIMULATED_STRAP,
];

/** Returns a function that gives the packets of the next second. */
function createPm5Monitor(machine: Machine): (effort: Effort) => Packet[] {
  let distanceM = 0;
  let status = { speedMps: 0, rate: 0 };

  return ({ watts, cadence, strokeRate }) => {
    const isMoving = watts > 0;
    // A stopped rower or ski erg repeats its last speed and stroke rate, as a real PM5 does.
    if (isMoving || machine === 'bike') {
      status = {
        speedMps: convertWattsToSpeed(watts, machine),
        rate: machine === 'bike' ? cadence : strokeRate,
      };
      distanceM += status.speedMps;
    }
    const packets = [
      encodePm5GeneralStatus(distanceM, isMoving),
      encodePm5AdditionalStatus({ ...status, machine }),
    ];
    return isMoving ? [...packets, encodePm5StrokeData(watts)] : packets;
  };
}

/** Returns a function that makes every simulated device send one second of `effort`. */
export function createEffortSender(transport: SimulatedTransport): (effort: Effort) => void {
  const monitors = MACHINES.map((machine) => ({ machine, getPackets: createPm5Monitor(machine) }));
  return (effort) => {
    transport.sendPacket(STRAP_ID, encodeHeartRate(effort.hr));
    for (const { machine, getPackets } of monitors) {
      getPackets(effort).forEach((packet) => transport.sendPacket(machine, packet));
    }
  };
}
