import { readFtmsFlags } from './ftms-flags';
import { readFields, selectFields, type PacketField } from './packet-fields';

interface RowerData {
  rate?: number;
  strokeCount?: number;
  totalDistanceM?: number;
  /** Zero when the rower reports no pace. */
  pace500s?: number;
  watts?: number;
  hr?: number;
}

const PACE_SENTINEL = 0xffff;

const LAYOUT: PacketField<keyof RowerData>[] = [
  { byteCount: 2 }, // flags
  { bit: 0, byteCount: 1, name: 'rate', divisor: 2, sentinel: 0xff },
  { bit: 0, byteCount: 2, name: 'strokeCount', sentinel: 0xffff },
  { bit: 1, byteCount: 1 }, // average stroke rate
  { bit: 2, byteCount: 3, name: 'totalDistanceM', sentinel: 0xffffff },
  { bit: 3, byteCount: 2, name: 'pace500s' },
  { bit: 4, byteCount: 2 }, // average pace
  { bit: 5, byteCount: 2, name: 'watts', isSigned: true, sentinel: 0x7fff },
  { bit: 6, byteCount: 2 }, // average power
  { bit: 7, byteCount: 2 }, // resistance
  { bit: 8, byteCount: 5 }, // energy
  { bit: 9, byteCount: 1, name: 'hr', sentinel: 0xff },
];

/** Decodes FTMS Rower Data (0x2AD1). */
export function decodeRowerData(bytes: Uint8Array): RowerData {
  const data = readFields(bytes, selectFields(LAYOUT, readFtmsFlags(bytes)));
  return data.pace500s === PACE_SENTINEL ? { ...data, pace500s: 0 } : data;
}
