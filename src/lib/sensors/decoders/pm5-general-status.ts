import { readFields, type PacketField } from './packet-fields';

interface Pm5GeneralStatus {
  totalDistanceM?: number;
  /** 0 is inactive and 1 is active. */
  rowingState?: number;
}

const LAYOUT: PacketField<keyof Pm5GeneralStatus>[] = [
  { byteCount: 3 }, // elapsed time
  { byteCount: 3, name: 'totalDistanceM', divisor: 10 },
  { byteCount: 3 }, // workout type, interval type, workout state
  { byteCount: 1, name: 'rowingState' },
];

/** Decodes Concept2 general status (0x0031). */
export function decodePm5GeneralStatus(bytes: Uint8Array): Pm5GeneralStatus {
  return readFields(bytes, LAYOUT);
}
