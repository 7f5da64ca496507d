import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Metric } from '~/components/ui/metric';
import { CardSection } from '~/components/ui/section';
import { Text } from '~/components/ui/text';
import type { BestEffort } from '~/lib/analysis/analyze-workout';
import { formatQuantity } from '~/lib/format/measurements';

interface BestEffortsCardProps {
  bestEfforts: BestEffort[];
}

export function BestEffortsCard({ bestEfforts }: BestEffortsCardProps): ReactElement {
  return (
    <CardSection title="Best efforts">
      <View className="flex-row">
        {bestEfforts.map(({ durationSeconds, watts }) => (
          <View key={durationSeconds} accessible className="flex-1 justify-between">
            <Text>
              {durationSeconds < 60 ? `${durationSeconds} s` : `${durationSeconds / 60} min`}
            </Text>
            <Metric {...formatQuantity(watts, 'W')} size={20} unitSize={12} />
          </View>
        ))}
      </View>
    </CardSection>
  );
}
