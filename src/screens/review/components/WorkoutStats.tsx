import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FeaturedMetric } from '~/components/FeaturedMetric';
import { StatTile } from '~/components/StatTile';
import { FeaturedCard } from '~/components/ui/featured-card';
import { Note } from '~/components/ui/note';
import type { WorkoutAnalysis } from '~/lib/analysis/analyze-workout';
import { RATE_LABELS } from '~/lib/format/labels';
import { formatDistance, formatDuration, formatQuantity } from '~/lib/format/measurements';
import { getAverageRate, getDurationSeconds } from '~/lib/recording/workout-summary';
import { useSettingsStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';

const NARROW_WINDOW_WIDTH = 360;

interface WorkoutStatsProps {
  workout: Workout;
  analysis: WorkoutAnalysis | null;
}

export function WorkoutStats({ workout, analysis }: WorkoutStatsProps): ReactElement {
  const speedUnit = useSettingsStore((state) => state.settings.speedUnit);
  const { machine, gapSeconds, pausedSeconds } = workout;
  const rateLabel = RATE_LABELS[machine];
  const featuredSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 30 : 40;

  return (
    <View className="gap-2">
      <FeaturedCard className="flex-row flex-wrap justify-between gap-x-2">
        <FeaturedMetric
          label="Duration"
          value={formatDuration(getDurationSeconds(workout))}
          size={featuredSize}
        />
        <FeaturedMetric
          label="Average power"
          value={String(workout.avgWatts)}
          unit="W"
          size={featuredSize}
          className="items-end"
        />
      </FeaturedCard>
      <View className="flex-row gap-2">
        <StatTile label="Max power" {...formatQuantity(workout.maxWatts, 'W')} />
        <StatTile
          label={rateLabel.name}
          {...formatQuantity(getAverageRate(workout), rateLabel.unit)}
        />
        <StatTile label="Distance" {...formatDistance(workout.distanceM, machine, speedUnit)} />
      </View>
      <View className="flex-row gap-2">
        <StatTile label="Heart rate" {...formatQuantity(workout.avgHr, 'bpm')} />
        <StatTile label="Weighted" {...formatQuantity(analysis?.weightedWatts ?? null, 'W')} />
        <StatTile label="Work" {...formatQuantity(analysis?.workKj ?? null, 'kJ')} />
      </View>
      {gapSeconds > 0 && (
        <Note>{`The duration includes ${gapSeconds} s without a signal from the erg.`}</Note>
      )}
      {pausedSeconds > 0 && (
        <Note>{`The duration leaves out ${formatDuration(pausedSeconds)} of pauses.`}</Note>
      )}
    </View>
  );
}
