import type { Machine } from './machine';

export const SPEED_UNITS = ['km', 'mi'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export interface AppSettings {
  selectedMachine: Machine;
  speedUnit: SpeedUnit;
  musicEnabled: boolean;
  healthEnabled: boolean;
  uploadBetaEnabled: boolean;
  autoLockHintDismissed: boolean;
}
