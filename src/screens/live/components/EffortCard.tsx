import type { ReactElement } from 'react';
import type { LiveProps } from '../live-props';
import { TargetCard } from './TargetCard';
import { TestCard } from './TestCard';

/** Renders TestCard for a test without a target zone, and TargetCard otherwise. */
export function EffortCard({ recording, isDense }: LiveProps): ReactElement | null {
  const { test, targetLap, thresholdWatts, zoneTable } = recording;
  if (test && !targetLap)
    return <TestCard test={test} currentWatts={thresholdWatts} isDense={isDense} />;
  return zoneTable && <TargetCard recording={recording} isDense={isDense} />;
}
