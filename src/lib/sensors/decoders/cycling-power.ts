import type { RevolutionData } from './cycling-speed-cadence';
import { readFields, readUint, selectFields, type PacketField } from './packet-fields';

export interface CyclingPowerData extends RevolutionData {
  watts?: number;
}

export const POWER_WHEEL_TICKS_PER_SECOND = 2048;

const LAYOUT: PacketField<keyof CyclingPowerData>[] = [
  { byteCount: 2 }, // flags
  { byteCount: 2, name: 'watts', isSigned: true },
  { bit: 0, byteCount: 1 }, // pedal balance
  { bit: 2, byteCount: 2 }, // accumulated torque
  { bit: 4, byteCount: 4, name: 'wheelCount' },
  { bit: 4, byteCount: 2, name: 'wheelTicks' },
  { bit: 5, byteCount: 2, name: 'crankCount' },
  { bit: 5, byteCount: 2, name: 'crankTicks' },
];

/** Decodes Cycling Power Measurement (0x2A63). */
export function decodeCyclingPower(bytes: Uint8Array): CyclingPowerData {
  return readFields(bytes, selectFields(LAYOUT, readUint(bytes, 0, 2) ?? 0));
}
