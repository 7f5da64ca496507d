import { readUint } from './packet-fields';

/** FTMS sends the fields of bit 0 (More Data) when it is clear. The result has that bit inverted. */
export function readFtmsFlags(bytes: Uint8Array): number {
  return (readUint(bytes, 0, 2) ?? 0) ^ 1;
}
