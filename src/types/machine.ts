export const MACHINES = ['bike', 'row', 'ski'] as const;
export type Machine = (typeof MACHINES)[number];

export const ZONES = [1, 2, 3, 4, 5, 6, 7] as const;
export type Zone = (typeof ZONES)[number];

export const THRESHOLD_SOURCES = ['test20', 'test8', 'manual20'] as const;
export type ThresholdSource = (typeof THRESHOLD_SOURCES)[number];

export interface ThresholdEntry {
  thresholdWatts: number;
  source: ThresholdSource;
  /** ISO time of the test or manual entry. Restoring an entry keeps this value. */
  updatedAt: string;
  restoredAt: string | null;
}

export interface MachineSettings {
  machine: Machine;
  thresholdWatts: number | null;
  source: ThresholdSource | null;
  provisional: boolean;
  updatedAt: string | null;
  /** Newest first. The other fields are derived from the first entry. */
  history: ThresholdEntry[];
}
