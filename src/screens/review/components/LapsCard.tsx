import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Metric } from '~/components/ui/metric';
import { CardSection } from '~/components/ui/section';
import { Text } from '~/components/ui/text';
import { ZoneChip } from '~/components/ZoneChip';
import { calculateOnTargetShare, type Lap } from '~/lib/analysis/laps';
import { formatDuration, formatPercent, formatQuantity } from '~/lib/format/measurements';
import { calculateAverage } from '~/lib/recording/aggregate';

interface LapsCardProps {
  laps: Lap[];
}

export function LapsCard({ laps }: LapsCardProps): ReactElement {
  return (
    <CardSection title="Laps">
      {laps.map((lap, index) => {
        const onTargetShare = calculateOnTargetShare(lap);
        return (
          <View key={lap.startT} accessible className="flex-row items-center gap-2">
            <Text isTabular className="min-w-4">
              {index + 1}
            </Text>
            {lap.targetZone && <ZoneChip zone={lap.targetZone} />}
            <Text
              variant="row"
              tone={onTargetShare === null ? 'secondary' : 'default'}
              className="flex-1"
            >
              {onTargetShare === null ? 'No target' : `${formatPercent(onTargetShare)} on target`}
            </Text>
            <Text isTabular>{formatDuration(lap.durationSeconds)}</Text>
            <View className="min-w-16 items-end">
              <Metric
                {...formatQuantity(calculateAverage(lap.totals.watts), 'W')}
                size={18}
                unitSize={12}
              />
            </View>
          </View>
        );
      })}
    </CardSection>
  );
}
