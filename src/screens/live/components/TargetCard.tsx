import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '~/components/ui/card';
import { mergeClasses } from '~/components/ui/merge-classes';
import { Metric } from '~/components/ui/metric';
import { Text } from '~/components/ui/text';
import { formatDuration, formatQuantity, joinValueAndUnit } from '~/lib/format/measurements';
import { formatTargetDeviation } from '~/lib/format/zones';
import { calculateAverage } from '~/lib/recording/aggregate';
import { getTargetDeviation } from '~/lib/recording/recording-state';
import type { LiveProps } from '../live-props';

/** The height is the same with and without a target, so a tap does not move the gauge. */
export function TargetCard({ recording, isDense }: LiveProps): ReactElement {
  const { targetLap } = recording;
  const className = mergeClasses(
    'flex-row items-center justify-between py-0',
    isDense ? 'h-[50px]' : 'h-[68px]',
  );

  if (!targetLap) {
    return (
      <Card className={className}>
        <Text className="flex-1 text-center">Tap a zone to make it your target.</Text>
      </Card>
    );
  }

  const deviationWatts = getTargetDeviation(recording);
  const lapAverage = joinValueAndUnit(formatQuantity(calculateAverage(targetLap.watts), 'W'));
  const size = isDense ? 18 : 21;
  return (
    <Card accessible className={className}>
      <View className="gap-0.5">
        <Text variant="label">Target · Zone {targetLap.zone}</Text>
        <Metric
          value={formatTargetDeviation(deviationWatts)}
          size={size}
          tone={deviationWatts === 0 ? 'success' : 'warning'}
        />
      </View>
      <View className="items-end gap-0.5">
        <Text variant="label">This block</Text>
        <Metric value={`${formatDuration(targetLap.elapsedSeconds)} · ${lapAverage}`} size={size} />
      </View>
    </Card>
  );
}
