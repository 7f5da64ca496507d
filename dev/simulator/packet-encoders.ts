// These layouts are written independently of the decoders, so that an error in one shows in tests.
import { expandUuid } from '~/lib/sensors/gatt-uuids';
import type { Machine } from '~/types/machine';
import type { Packet } from './simulated-transport';

const PM5_MACHINE_TYPES: Record<Machine, number> = { bike: 192, row: 0, ski: 128 };

type Field = [offset: number, byteCount: number, value: number];

/** Writes little-endian `fields` into a zero-filled packet of `length` bytes. */
export function encodePacket(shortUuid: string, length: number, fields: Field[]): Packet {
  const bytes = new Uint8Array(length);
  for (const [offset, byteCount, value] of fields) {
    for (let index = 0; index < byteCount; index += 1)
      bytes[offset + index] = Math.round(value) >> (8 * index);
  }
  return { characteristicUuid: expandUuid(shortUuid), bytes };
}

export function encodePm5GeneralStatus(distanceM: number, isRowing: boolean): Packet {
  return encodePacket('ce060031', 19, [
    [3, 3, distanceM * 10],
    [9, 1, Number(isRowing)],
  ]);
}

/** Without `machine`, the packet has the 16-byte form of old firmware. */
export function encodePm5AdditionalStatus({
  speedMps,
  rate,
  hr = 255,
  machine,
}: {
  speedMps: number;
  rate: number;
  hr?: number;
  machine?: Machine;
}): Packet {
  const fields: Field[] = [
    [3, 2, speedMps * 1000],
    [5, 1, rate],
    [6, 1, hr],
  ];
  return machine
    ? encodePacket('ce060032', 17, [...fields, [16, 1, PM5_MACHINE_TYPES[machine]]])
    : encodePacket('ce060032', 16, fields);
}

export function encodePm5StrokeData(watts: number): Packet {
  return encodePacket('ce060036', 15, [[3, 2, watts]]);
}

export function encodeHeartRate(bpm: number): Packet {
  return encodePacket('2a37', 2, [
    [0, 1, 0x06], // skin contact is supported and detected
    [1, 1, bpm],
  ]);
}
