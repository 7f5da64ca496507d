import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Metric } from './ui/metric';
import { Text } from './ui/text';

interface FeaturedMetricProps {
  label: string;
  value: string;
  unit?: string;
  size: number;
  className?: string;
}

/** A labelled number on a featured card. */
export function FeaturedMetric({
  label,
  className,
  ...metricProps
}: FeaturedMetricProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="label" tone="primary">
        {label}
      </Text>
      <Metric {...metricProps} />
    </View>
  );
}
