import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Metric } from '~/components/ui/metric';
import { Text } from '~/components/ui/text';
import { formatDuration, joinValueAndUnit } from '~/lib/format/measurements';
import { summarizeTest } from '~/lib/format/test-progress';
import { formatTargetDeviation } from '~/lib/format/zones';
import { getTargetDeviation, type Recording } from '~/lib/recording/recording-state';
import { useLiveMetrics } from './use-live-metrics';

interface CompactReadoutProps {
  recording: Recording;
}

function summarizeEffort(recording: Recording): string | null {
  const { targetLap, test } = recording;
  if (!targetLap) return test && summarizeTest(test);
  return `${formatTargetDeviation(getTargetDeviation(recording))} · ${formatDuration(targetLap.elapsedSeconds)}`;
}

export function CompactReadout({ recording }: CompactReadoutProps): ReactElement {
  const effort = summarizeEffort(recording);
  const { rate, speed, hr } = useLiveMetrics(recording);

  return (
    <View className="w-[176px] items-end justify-center">
      <Metric value={formatDuration(recording.elapsedSeconds)} size={28} />
      <Text variant="row" isTabular>
        {joinValueAndUnit(rate)} · {joinValueAndUnit(speed)}
      </Text>
      {hr && (
        <Text variant="row" tone="heart" isTabular>
          {hr.value} bpm
        </Text>
      )}
      {effort !== null && (
        <Text variant="row" tone="primary" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {effort}
        </Text>
      )}
    </View>
  );
}
