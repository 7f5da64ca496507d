import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatShortDate } from '~/lib/format/dates';
import { MACHINE_NAMES, THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import type { MachineSettings } from '~/types/machine';
import { Badge } from './ui/badge';
import { FeaturedCard } from './ui/featured-card';
import { Icon } from './ui/icon';
import { Metric } from './ui/metric';
import { Text } from './ui/text';

interface ThresholdCardProps {
  settings: MachineSettings;
  nowMs: number;
  onPress?: () => void;
}

export function ThresholdCard({ settings, nowMs, onPress }: ThresholdCardProps): ReactElement {
  const [current] = settings.history;
  const card = (
    <FeaturedCard className="gap-0.5">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between">
        <Text variant="label" tone="primary">
          {MACHINE_NAMES[settings.machine]} threshold
        </Text>
        {settings.provisional && <Badge label="Provisional" tone="warning" />}
      </View>
      <View className="flex-row items-center justify-between">
        {current ? (
          <Metric value={String(current.thresholdWatts)} unit="W" size={42} unitSize={17} />
        ) : (
          <Text variant="metric" className="shrink py-1">
            {onPress ? 'Set your zones' : 'No zones yet'}
          </Text>
        )}
        {onPress && <Icon as={ChevronRight} />}
      </View>
      <Text tone="default" className="opacity-80">
        {current
          ? `Estimate · ${THRESHOLD_SOURCE_NAMES[current.source]} · ${formatShortDate(current.updatedAt, nowMs)}`
          : 'Take a test, or enter the result of an earlier one.'}
      </Text>
    </FeaturedCard>
  );

  if (!onPress) return card;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens Zones"
      className="active:opacity-70"
      onPress={onPress}
    >
      {card}
    </Pressable>
  );
}
