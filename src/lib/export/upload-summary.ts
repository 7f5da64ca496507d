import { RATE_LABELS, THRESHOLD_SOURCE_NAMES, WORKOUT_TITLES } from '~/lib/format/labels';
import { formatDistance, formatDuration, joinValueAndUnit } from '~/lib/format/measurements';
import {
  getAverageRate,
  getDurationSeconds,
  hasZoneSeconds,
} from '~/lib/recording/workout-summary';
import type { UploadSummary } from '~/types/export';
import type { SpeedUnit } from '~/types/settings';
import type { Workout } from '~/types/workout';

export function createUploadSummary(workout: Workout, speedUnit: SpeedUnit): UploadSummary {
  const { machine, isTest, avgWatts, maxWatts, distanceM, avgHr, zoneSeconds } = workout;
  const avgRate = getAverageRate(workout);
  const zoneTimes = zoneSeconds.flatMap((seconds, index) =>
    seconds > 0 ? `Z${index + 1} ${formatDuration(seconds)}` : [],
  );
  const sentences = [
    `${formatDuration(getDurationSeconds(workout))} at an average of ${avgWatts} W (max ${maxWatts} W).`,
    distanceM && `Distance ${joinValueAndUnit(formatDistance(distanceM, machine, speedUnit))}.`,
    avgRate && `${RATE_LABELS[machine].name} ${avgRate} ${RATE_LABELS[machine].unit}.`,
    avgHr && `Heart rate ${avgHr} bpm.`,
    hasZoneSeconds(workout) && `Time in zone: ${zoneTimes.join(', ')}.`,
    'Recorded with Zonewheel.',
  ];
  return {
    title:
      isTest === 'none'
        ? WORKOUT_TITLES[machine]
        : `${WORKOUT_TITLES[machine]}: ${THRESHOLD_SOURCE_NAMES[isTest]}`,
    description: sentences.filter(Boolean).join(' '),
  };
}
