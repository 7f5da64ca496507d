import { MACHINES, type Machine } from '~/types/machine';
import { readFields, type PacketField } from './packet-fields';

export interface Pm5AdditionalStatus {
  speedMps?: number;
  rate?: number;
  hr?: number;
  machine?: Machine;
}

const MACHINE_TYPE_CODES: Record<Machine, number[]> = {
  bike: [192, 193, 194, 207, 226],
  row: [0, 1, 2, 3, 5, 7, 8, 16, 17, 18, 19, 20, 32, 224],
  ski: [128, 143, 225],
};

const LAYOUT: PacketField<'speedMps' | 'rate' | 'hr' | 'machineType'>[] = [
  { byteCount: 3 }, // elapsed time
  { byteCount: 2, name: 'speedMps', divisor: 1000, sentinel: 0xffff },
  { byteCount: 1, name: 'rate', sentinel: 0xff },
  { byteCount: 1, name: 'hr', sentinel: 0xff },
  { byteCount: 9 }, // pace, average pace, rest distance, rest time
  { byteCount: 1, name: 'machineType' }, // absent on firmware older than 2018
];

/** Decodes Concept2 additional status 1 (0x0032). */
export function decodePm5AdditionalStatus(bytes: Uint8Array): Pm5AdditionalStatus {
  const { machineType, ...status } = readFields(bytes, LAYOUT);
  if (machineType === undefined) return status;
  return {
    ...status,
    machine: MACHINES.find((machine) => MACHINE_TYPE_CODES[machine].includes(machineType)),
  };
}
