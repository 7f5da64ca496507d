import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '~/lib/format/measurements';
import { describeThresholdChange } from '~/lib/format/test-result';
import { isProvisional } from '~/lib/zones/threshold';
import type { TestType } from '~/types/workout';
import { FeaturedMetric } from './FeaturedMetric';
import { Badge } from './ui/badge';
import { Text } from './ui/text';

interface NewThresholdProps {
  testType: TestType;
  thresholdWatts: number;
  previousWatts: number | null;
  avgWatts: number | null;
  size: number;
}

/** The result of an eligible test, as the content of a featured card. */
export function NewThreshold({
  testType,
  thresholdWatts,
  previousWatts,
  avgWatts,
  size,
}: NewThresholdProps): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <FeaturedMetric
          label="Threshold saved"
          value={String(thresholdWatts)}
          unit="W"
          size={size}
        />
        <FeaturedMetric
          label="Test average"
          {...formatQuantity(avgWatts, 'W')}
          size={size}
          className="items-end"
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text tone="default">{describeThresholdChange(thresholdWatts, previousWatts)}</Text>
        {isProvisional(testType) && <Badge label="Provisional" tone="warning" />}
      </View>
    </>
  );
}
