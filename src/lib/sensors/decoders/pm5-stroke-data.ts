import { readFields, type PacketField } from './packet-fields';

const LAYOUT: PacketField<'watts'>[] = [
  { byteCount: 3 }, // elapsed time
  { byteCount: 2, name: 'watts', sentinel: 0 }, // a reset sends an all-zero record
];

/** Decodes Concept2 additional stroke data (0x0036). */
export function decodePm5StrokeData(bytes: Uint8Array): { watts?: number } {
  return readFields(bytes, LAYOUT);
}
