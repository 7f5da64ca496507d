import { RATE_LABELS } from '~/lib/format/labels';
import {
  formatDistance,
  formatDuration,
  formatQuantity,
  MISSING_VALUE,
  type FormattedValue,
} from '~/lib/format/measurements';
import { getAverageRate, getDurationSeconds } from '~/lib/recording/workout-summary';
import type { SpeedUnit } from '~/types/settings';
import type { Workout } from '~/types/workout';

const STAT_COUNT = 3;

export interface RecapStat extends FormattedValue {
  label: string;
}

/** Maximum power and rate take the column of a missing distance or heart rate. */
export function listRecapStats(workout: Workout, speedUnit: SpeedUnit): RecapStat[] {
  const rateLabel = RATE_LABELS[workout.machine];
  return [
    { label: 'Duration', value: formatDuration(getDurationSeconds(workout)), unit: '' },
    { label: 'Distance', ...formatDistance(workout.distanceM, workout.machine, speedUnit) },
    { label: 'Heart rate', ...formatQuantity(workout.avgHr, 'bpm') },
    { label: 'Max power', ...formatQuantity(workout.maxWatts, 'W') },
    {
      label: rateLabel.name,
      ...formatQuantity(getAverageRate(workout), rateLabel.unit),
    },
  ]
    .filter(({ value }) => value !== MISSING_VALUE)
    .slice(0, STAT_COUNT);
}
