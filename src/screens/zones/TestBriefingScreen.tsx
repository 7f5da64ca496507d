import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FeaturedMetric } from '~/components/FeaturedMetric';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui/button';
import { FeaturedCard } from '~/components/ui/featured-card';
import { Note } from '~/components/ui/note';
import { Text } from '~/components/ui/text';
import { MACHINE_NAMES, THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import { formatDuration } from '~/lib/format/measurements';
import {
  createThresholdTest,
  MAX_DROPPED_SECONDS,
  TEST_DURATION_SECONDS,
} from '~/lib/recording/threshold-test';
import { isProvisional, MIN_AVERAGE_WATTS, THRESHOLD_PERCENT } from '~/lib/zones/threshold';
import type { ScreenProps } from '~/navigation/routes';
import { useRecordingStore } from '~/stores/store-hooks';
import type { TestType } from '~/types/workout';
import { useSelectedMachine } from '../use-selected-machine';
import { Checklist } from './components/Checklist';

const PACING_ADVICE: Record<TestType, string[]> = {
  test20: [
    'Hold back a little for the first 5 minutes.',
    'Settle at the hardest effort you can keep steady.',
    'Give everything in the last 3 minutes.',
  ],
  test8: [
    'Start hard, but don’t sprint.',
    'Settle at the hardest effort you can keep steady.',
    'Give everything in the last minute.',
  ],
};

const ELIGIBILITY_RULES = [
  'You complete the full time without a pause.',
  `The erg’s signal drops for no more than ${MAX_DROPPED_SECONDS} seconds in total.`,
  `You average at least ${MIN_AVERAGE_WATTS} W.`,
];

export function TestBriefingScreen({
  navigation,
  route,
}: ScreenProps<'TestBriefing'>): ReactElement {
  const { testType } = route.params;
  const { machine, thresholdWatts } = useSelectedMachine().machineSettings;
  const startWorkout = useRecordingStore((state) => state.startWorkout);
  const percent = THRESHOLD_PERCENT[testType];

  function handleStart(phase: 'warmUp' | 'ready'): void {
    startWorkout(createThresholdTest(testType, phase));
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Live' }] });
  }

  return (
    <Screen
      title={THRESHOLD_SOURCE_NAMES[testType]}
      footer={
        <View className="flex-row gap-2">
          <Button
            size="large"
            variant="secondary"
            label="Start now"
            onPress={() => handleStart('ready')}
            className="flex-1"
          />
          <Button
            size="large"
            label="Warm up first"
            onPress={() => handleStart('warmUp')}
            className="flex-1"
          />
        </View>
      }
    >
      <FeaturedCard className="gap-1">
        <FeaturedMetric
          label={`${MACHINE_NAMES[machine]} · your best effort for`}
          value={formatDuration(TEST_DURATION_SECONDS[testType])}
          size={42}
        />
        <Text tone="default">
          Your {isProvisional(testType) && 'provisional '}threshold will be {percent}% of your
          average watts.
          {thresholdWatts !== null &&
            ` Average ${Math.round((thresholdWatts * 100) / percent)} W to match your current ${thresholdWatts} W.`}
        </Text>
      </FeaturedCard>
      <Checklist title="How to pace it" items={PACING_ADVICE[testType]} />
      <Checklist title="What makes it count" items={ELIGIBILITY_RULES} />
      <Note>
        Warm up for about 10 minutes, then tap Start test. With Start now, the countdown begins as
        soon as you move.
      </Note>
      <Note>This is a maximal effort. Stop if you feel unwell.</Note>
    </Screen>
  );
}
