import { readFields, type PacketField } from './packet-fields';

interface RunningData {
  speedMps?: number;
  rate?: number;
}

const LAYOUT: PacketField<keyof RunningData>[] = [
  { byteCount: 1 }, // flags
  { byteCount: 2, name: 'speedMps', divisor: 256 },
  { byteCount: 1, name: 'rate' },
];

/** Decodes RSC Measurement (0x2A53). */
export function decodeRunningSpeedCadence(bytes: Uint8Array): RunningData {
  return readFields(bytes, LAYOUT);
}
