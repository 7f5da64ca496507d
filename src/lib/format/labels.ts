import type { Machine, ThresholdSource } from '~/types/machine';

export const MACHINE_NAMES: Record<Machine, string> = { bike: 'Bike', row: 'Row', ski: 'Ski' };

export const WORKOUT_TITLES: Record<Machine, string> = {
  bike: 'Indoor ride',
  row: 'Indoor row',
  ski: 'Ski erg workout',
};

export const RATE_LABELS: Record<Machine, { name: string; unit: string }> = {
  bike: { name: 'Cadence', unit: 'rpm' },
  row: { name: 'Stroke rate', unit: 'spm' },
  ski: { name: 'Stroke rate', unit: 'spm' },
};

export const THRESHOLD_SOURCE_NAMES: Record<ThresholdSource, string> = {
  test20: '20-minute test',
  test8: '8-minute test',
  manual20: 'Entered by hand',
};
