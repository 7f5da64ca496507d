import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HeartRateChart } from '~/components/charts/HeartRateChart';
import { PowerChart } from '~/components/charts/PowerChart';
import { ZoneBars } from '~/components/charts/ZoneBars';
import { Banner } from '~/components/ui/banner';
import { CardSection } from '~/components/ui/section';
import { Skeleton } from '~/components/ui/skeleton';
import { Text } from '~/components/ui/text';
import { hasZoneSeconds } from '~/lib/recording/workout-summary';
import { useReviewStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';
import { BestEffortsCard } from './BestEffortsCard';
import { LapsCard } from './LapsCard';

const ZONE_BARS_FONT_SIZE = 12;
const ZONE_BARS_MAX_FONT_SCALE = 1.5;

interface WorkoutChartsProps {
  workout: Workout;
}

export function WorkoutCharts({ workout }: WorkoutChartsProps): ReactElement {
  const { status, analysis, openReview } = useReviewStore((state) => state);
  const { fontScale } = useWindowDimensions();
  const { thresholdAtStart, maxWatts, maxHr } = workout;

  return (
    <View className="gap-2">
      {hasZoneSeconds(workout) && (
        <CardSection title="Time in zone">
          <ZoneBars
            zoneSeconds={workout.zoneSeconds}
            fontSize={ZONE_BARS_FONT_SIZE * Math.min(fontScale, ZONE_BARS_MAX_FONT_SCALE)}
          />
        </CardSection>
      )}
      {status === 'loading' && <Skeleton height={174} />}
      {status === 'failed' && (
        <Banner
          tone="destructive"
          message="The charts couldn’t be loaded."
          action={{ label: 'Retry', onPress: () => void openReview(workout.id) }}
        />
      )}
      {status === 'partial' && (
        <Banner
          tone="warning"
          message="Part of this recording is damaged. Charts and exports leave that part out."
        />
      )}
      {analysis && (
        <>
          {maxWatts > 0 && analysis.powerSeries.length > 0 && (
            <CardSection
              title="Power"
              accessory={thresholdAtStart !== null && <Text>threshold {thresholdAtStart} W</Text>}
            >
              <PowerChart workout={workout} series={analysis.powerSeries} />
            </CardSection>
          )}
          {analysis.heartRateSeries.length > 0 && (
            <CardSection title="Heart rate" accessory={<Text>max {maxHr}</Text>}>
              <HeartRateChart workout={workout} series={analysis.heartRateSeries} />
            </CardSection>
          )}
          {analysis.bestEfforts.some(({ watts }) => watts) && (
            <BestEffortsCard bestEfforts={analysis.bestEfforts} />
          )}
          {analysis.laps.some(({ targetZone }) => targetZone) && <LapsCard laps={analysis.laps} />}
        </>
      )}
    </View>
  );
}
