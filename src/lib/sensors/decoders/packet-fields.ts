/** One row of a packet layout. A row without `name` is skipped. */
export interface PacketField<Name extends string> {
  /** The flag that announces the field. A field without one is always present. */
  bit?: number;
  byteCount: number;
  name?: Name;
  isSigned?: boolean;
  /** The raw value is divided by this. */
  divisor?: number;
  /** The raw value that means "not available". */
  sentinel?: number;
}

/** Reads a little-endian unsigned integer. Returns undefined when it does not fit in `bytes`. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: number): number | undefined {
  if (offset + byteCount > bytes.length) return undefined;
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

export function hasFlag(flags: number, bit: number): boolean {
  return (flags & (1 << bit)) !== 0;
}

export function selectFields<Name extends string>(
  layout: readonly PacketField<Name>[],
  flags: number,
): PacketField<Name>[] {
  return layout.filter(({ bit }) => bit === undefined || hasFlag(flags, bit));
}

/** Reads consecutive fields from offset 0. Truncated fields are omitted and padding is ignored. */
export function readFields<Name extends string>(
  bytes: Uint8Array,
  fields: readonly PacketField<Name>[],
): Partial<Record<Name, number>> {
  const values: Partial<Record<Name, number>> = {};
  let offset = 0;
  for (const { byteCount, name, isSigned, divisor = 1, sentinel } of fields) {
    const rawValue = name && readUint(bytes, offset, byteCount);
    offset += byteCount;
    if (name === undefined || rawValue === undefined || rawValue === sentinel) continue;
    const valueCount = 256 ** byteCount;
    const isNegative = isSigned && rawValue >= valueCount / 2;
    values[name] = (isNegative ? rawValue - valueCount : rawValue) / divisor;
  }
  return values;
}
