import { hasFlag, readUint } from './packet-fields';

const WIDE_VALUE_BIT = 0;
const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;

/** Decodes Heart Rate Measurement (0x2A37). A strap without skin contact gives no value. */
export function decodeHeartRate(bytes: Uint8Array): { hr?: number } {
  const flags = bytes[0] ?? 0;
  if (hasFlag(flags, CONTACT_SUPPORTED_BIT) && !hasFlag(flags, CONTACT_DETECTED_BIT)) return {};
  return { hr: readUint(bytes, 1, hasFlag(flags, WIDE_VALUE_BIT) ? 2 : 1) };
}
