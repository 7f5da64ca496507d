import { useState, type ReactElement } from 'react';
import { FeaturedMetric } from '~/components/FeaturedMetric';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui/button';
import { FeaturedCard } from '~/components/ui/featured-card';
import { Text } from '~/components/ui/text';
import { TextField } from '~/components/ui/text-field';
import { ZoneTableCard } from '~/components/ZoneTableCard';
import { describeThresholdChange } from '~/lib/format/test-result';
import {
  estimateThreshold,
  MAX_AVERAGE_WATTS,
  MIN_AVERAGE_WATTS,
  parseAverageWatts,
  THRESHOLD_PERCENT,
} from '~/lib/zones/threshold';
import type { ScreenProps } from '~/navigation/routes';
import { useMachinesStore } from '~/stores/store-hooks';
import { useSelectedMachine } from '../use-selected-machine';

const RANGE_MESSAGE = `Enter a whole number from ${MIN_AVERAGE_WATTS} to ${MAX_AVERAGE_WATTS}.`;

export function ManualEntryScreen({ navigation }: ScreenProps<'ManualEntry'>): ReactElement {
  const { machine, thresholdWatts: previousWatts } = useSelectedMachine().machineSettings;
  const saveThreshold = useMachinesStore((state) => state.saveThreshold);
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const averageWatts = parseAverageWatts(text);
  const thresholdWatts = averageWatts === null ? null : estimateThreshold(averageWatts, 'manual20');

  function handleSave(): void {
    setHasSubmitted(true);
    if (thresholdWatts === null) return;
    saveThreshold(machine, thresholdWatts, 'manual20');
    navigation.goBack();
  }

  return (
    <Screen
      title="Enter an earlier result"
      footer={<Button size="large" label="Save zones" onPress={handleSave} />}
    >
      <Text>
        Enter your average watts from an all-out 20 minutes on the {machine} erg. Your threshold is{' '}
        {THRESHOLD_PERCENT.manual20}% of that.
      </Text>
      <TextField
        label="Average watts"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        error={hasSubmitted && thresholdWatts === null ? RANGE_MESSAGE : undefined}
        inputMode="numeric"
        autoFocus
        className="min-h-14 font-grotesk-bold text-[24px]"
      />
      {thresholdWatts !== null && (
        <>
          <FeaturedCard>
            <FeaturedMetric
              label={`New ${machine} threshold`}
              value={String(thresholdWatts)}
              unit="W"
              size={36}
            />
            <Text tone="default">{describeThresholdChange(thresholdWatts, previousWatts)}</Text>
          </FeaturedCard>
          <ZoneTableCard settings={{ machine, thresholdWatts }} />
        </>
      )}
    </Screen>
  );
}
