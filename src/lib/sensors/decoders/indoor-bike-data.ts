import { readFtmsFlags } from './ftms-flags';
import { hasFlag, readFields, selectFields, type PacketField } from './packet-fields';

interface IndoorBikeData {
  speedMps?: number;
  rate?: number;
  totalDistanceM?: number;
  watts?: number;
  hr?: number;
}

const CADENCE_BIT = 2;
const AVERAGE_CADENCE_BIT = 3;

const LAYOUT: PacketField<keyof IndoorBikeData>[] = [
  { byteCount: 2 }, // flags
  { bit: 0, byteCount: 2, name: 'speedMps', divisor: 360, sentinel: 0xffff }, // 0.01 km/h
  { bit: 1, byteCount: 2 }, // average speed
  { bit: CADENCE_BIT, byteCount: 2, name: 'rate', divisor: 2, sentinel: 0xffff },
  { bit: AVERAGE_CADENCE_BIT, byteCount: 2 },
  { bit: 4, byteCount: 3, name: 'totalDistanceM', sentinel: 0xffffff },
  { bit: 5, byteCount: 2 }, // resistance
  { bit: 6, byteCount: 2, name: 'watts', isSigned: true, sentinel: 0x7fff },
  { bit: 7, byteCount: 2 }, // average power
  { bit: 8, byteCount: 5 }, // energy
  { bit: 9, byteCount: 1, name: 'hr', sentinel: 0xff },
  { bit: 10, byteCount: 1 }, // metabolic equivalent
  { bit: 11, byteCount: 2 }, // elapsed time
  { bit: 12, byteCount: 2 }, // remaining time
];

/** Decodes FTMS Indoor Bike Data (0x2AD2). */
export function decodeIndoorBikeData(bytes: Uint8Array): IndoorBikeData {
  const flags = readFtmsFlags(bytes);

  // Life Fitness bikes send cadence with its flag clear, following a misprint in FTMS 1.0.
  if (hasFlag(flags, AVERAGE_CADENCE_BIT)) {
    const fieldsWithCadence = selectFields(LAYOUT, flags | (1 << CADENCE_BIT));
    const lengthWithCadence = fieldsWithCadence.reduce((sum, field) => sum + field.byteCount, 0);
    if (bytes.length === lengthWithCadence) return readFields(bytes, fieldsWithCadence);
  }
  return readFields(bytes, selectFields(LAYOUT, flags));
}
