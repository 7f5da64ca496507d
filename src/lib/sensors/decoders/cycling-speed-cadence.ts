import { readFields, selectFields, type PacketField } from './packet-fields';

export interface RevolutionData {
  wheelCount?: number;
  wheelTicks?: number;
  crankCount?: number;
  crankTicks?: number;
}

export const CRANK_TICKS_PER_SECOND = 1024;
export const CSC_WHEEL_TICKS_PER_SECOND = 1024;

const LAYOUT: PacketField<keyof RevolutionData>[] = [
  { byteCount: 1 }, // flags
  { bit: 0, byteCount: 4, name: 'wheelCount' },
  { bit: 0, byteCount: 2, name: 'wheelTicks' },
  { bit: 1, byteCount: 2, name: 'crankCount' },
  { bit: 1, byteCount: 2, name: 'crankTicks' },
];

/** Decodes CSC Measurement (0x2A5B). */
export function decodeCyclingSpeedCadence(bytes: Uint8Array): RevolutionData {
  return readFields(bytes, selectFields(LAYOUT, bytes[0] ?? 0));
}
