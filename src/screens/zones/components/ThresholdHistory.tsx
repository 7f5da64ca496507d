import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Metric } from '~/components/ui/metric';
import { Section } from '~/components/ui/section';
import { Text } from '~/components/ui/text';
import { formatShortDate } from '~/lib/format/dates';
import { THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import { formatWattsChange } from '~/lib/format/measurements';
import { useMachinesStore } from '~/stores/store-hooks';
import type { MachineSettings } from '~/types/machine';

interface ThresholdHistoryProps {
  settings: MachineSettings;
  nowMs: number;
}

export function ThresholdHistory({
  settings: { machine, history },
  nowMs,
}: ThresholdHistoryProps): ReactElement {
  const restorePreviousThreshold = useMachinesStore((state) => state.restorePreviousThreshold);
  const previousEntry = history[1];

  return (
    <Section
      title="Your thresholds"
      accessory={
        previousEntry && (
          <Button
            variant="link"
            label={`Restore ${previousEntry.thresholdWatts} W`}
            onPress={() => restorePreviousThreshold(machine)}
          />
        )
      }
      className="gap-0"
    >
      <Card className="gap-3">
        {history.map(({ thresholdWatts, source, updatedAt, restoredAt }, index) => {
          const olderWatts = history[index + 1]?.thresholdWatts;
          return (
            <View key={index} accessible className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="row">{THRESHOLD_SOURCE_NAMES[source]}</Text>
                <Text variant="caption">
                  {formatShortDate(updatedAt, nowMs)}
                  {restoredAt && ` · restored ${formatShortDate(restoredAt, nowMs)}`}
                </Text>
              </View>
              {olderWatts !== undefined && (
                <Text tone={thresholdWatts > olderWatts ? 'success' : 'secondary'}>
                  {formatWattsChange(thresholdWatts - olderWatts)}
                </Text>
              )}
              <Metric
                value={String(thresholdWatts)}
                unit="W"
                size={20}
                tone={index === 0 ? 'accent' : 'default'}
              />
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
