import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { Banner } from '~/components/ui/banner';
import { suggestThreshold, type BestEffort } from '~/lib/analysis/analyze-workout';
import { useMachinesStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';

interface ThresholdOfferProps {
  workout: Workout;
  bestEfforts: BestEffort[];
}

export function ThresholdOffer({
  workout: { machine, isTest, testResult },
  bestEfforts,
}: ThresholdOfferProps): ReactElement | null {
  const currentWatts = useMachinesStore((state) => state.machineSettings[machine].thresholdWatts);
  const saveThreshold = useMachinesStore((state) => state.saveThreshold);
  const [isSaved, setIsSaved] = useState(false);
  const suggestion = suggestThreshold(bestEfforts, currentWatts);
  const isEligibleTest20 = isTest === 'test20' && testResult?.failures.length === 0;

  function handleSave(thresholdWatts: number): void {
    saveThreshold(machine, thresholdWatts, 'manual20');
    setIsSaved(true);
  }

  if (isSaved)
    return (
      <Banner
        tone="primary"
        icon={Check}
        message={`Your ${machine} threshold is now ${currentWatts} W.`}
      />
    );
  if (!suggestion || isEligibleTest20) return null;

  const { averageWatts, thresholdWatts } = suggestion;
  const comparison = currentWatts === null ? '' : `, up from ${currentWatts} W`;
  return (
    <Banner
      tone="primary"
      icon={Zap}
      message={`Your best 20 minutes (${averageWatts} W) suggest a ${thresholdWatts} W threshold${comparison}.`}
      action={{ label: 'Use it', onPress: () => handleSave(thresholdWatts) }}
    />
  );
}
