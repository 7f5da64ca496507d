import type { ReactElement } from 'react';
import { formatWorkoutDay } from '~/lib/format/dates';
import { THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import { formatDuration } from '~/lib/format/measurements';
import { getDurationSeconds, hasZoneSeconds } from '~/lib/recording/workout-summary';
import type { Workout } from '~/types/workout';
import { ZoneStrip } from './charts/ZoneStrip';
import { MACHINE_ICONS } from './machine-icons';
import { RowContent } from './ui/list-row';
import { Metric } from './ui/metric';

interface WorkoutSummaryProps {
  workout: Workout;
  title: string;
  nowMs: number;
}

/** The content of a workout card. */
export function WorkoutSummary({ workout, title, nowMs }: WorkoutSummaryProps): ReactElement {
  return (
    <>
      <RowContent
        icon={MACHINE_ICONS[workout.machine]}
        title={title}
        badge={
          workout.isTest === 'none'
            ? undefined
            : { label: THRESHOLD_SOURCE_NAMES[workout.isTest], tone: 'primary' }
        }
        detail={`${formatWorkoutDay(workout, nowMs)} · ${formatDuration(getDurationSeconds(workout))}`}
      >
        <Metric value={String(workout.avgWatts)} unit="W" tone="accent" />
      </RowContent>
      {hasZoneSeconds(workout) && <ZoneStrip zoneSeconds={workout.zoneSeconds} />}
    </>
  );
}
