import { expandUuid } from '~/lib/sensors/gatt-uuids';
import { encodePacket } from '../dev/simulator/packet-encoders';

/** Concatenates hexadecimal fields. */
export function parseHex(...fields: string[]) {
  return Uint8Array.from(Buffer.from(fields.join(''), 'hex'));
}

export function buildDevice(characteristics: string[], overrides = {}) {
  return {
    deviceId: 'erg',
    name: 'Test erg',
    rssi: -50,
    serviceUuids: [expandUuid('1826')],
    characteristicUuids: characteristics.map(expandUuid),
    ...overrides,
  };
}

export function encodeBikeData({ watts = 200, cadence = 90, speedMps = 8 }) {
  return encodePacket('2ad2', 8, [
    [0, 2, 0x0044],
    [2, 2, speedMps * 360],
    [4, 2, cadence * 2],
    [6, 2, watts],
  ]);
}

/** With null `watts`, the packet has no power field. */
export function encodeRowerData({ watts = 150 as number | null, strokeCount = 1, pace500s = 125 }) {
  return encodePacket('2ad1', 9, [
    [0, 2, watts === null ? 0x0008 : 0x0028],
    [2, 1, 48],
    [3, 2, strokeCount],
    [5, 2, pace500s],
    [7, 2, watts ?? 0],
  ]);
}

export function encodeCyclingPower(watts: number) {
  return encodePacket('2a63', 4, [[2, 2, watts]]);
}

export function encodeCrankEvent(count: number, ticks: number) {
  return encodePacket('2a5b', 5, [
    [0, 1, 0x02],
    [1, 2, count],
    [3, 2, ticks],
  ]);
}
