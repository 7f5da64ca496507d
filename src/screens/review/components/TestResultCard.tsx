import type { ReactElement } from 'react';
import { NewThreshold } from '~/components/NewThreshold';
import { FeaturedCard } from '~/components/ui/featured-card';
import { CardSection } from '~/components/ui/section';
import { Text } from '~/components/ui/text';
import { THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import { describeTestFailures } from '~/lib/format/test-result';
import type { Workout } from '~/types/workout';

interface TestResultCardProps {
  workout: Workout;
}

export function TestResultCard({
  workout: { isTest, testResult, thresholdAtStart },
}: TestResultCardProps): ReactElement | null {
  if (isTest === 'none' || !testResult) return null;
  const { thresholdWatts, avgWatts } = testResult;

  if (thresholdWatts !== null) {
    return (
      <FeaturedCard className="gap-1">
        <NewThreshold
          testType={isTest}
          thresholdWatts={thresholdWatts}
          previousWatts={thresholdAtStart}
          avgWatts={avgWatts}
          size={40}
        />
      </FeaturedCard>
    );
  }

  return (
    <CardSection
      title={THRESHOLD_SOURCE_NAMES[isTest]}
      accessory={avgWatts !== null && <Text>average {avgWatts} W</Text>}
    >
      <Text variant="heading">No threshold saved</Text>
      {describeTestFailures(testResult, isTest).map((reason) => (
        <Text key={reason} tone="warning">
          {reason}
        </Text>
      ))}
    </CardSection>
  );
}
