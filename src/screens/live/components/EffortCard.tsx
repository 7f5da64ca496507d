import type { ReactElement } from 'react';
import type { LiveProps } from '../live-props';
import { TargetCard } from './TargetCard';
import { TestCard } from './TestCard';

/** Shows what the athlete is working towards: the target zone, or else the test. */
export function EffortCard({ recording, isDense }: LiveProps): ReactElement | null {
  const { test, targetLap, thresholdWatts, zoneTable } = recording;
  if (test && !targetLap)
    return <TestCard test={test} currentWatts={thresholdWatts} isDense={isDense} />;
  return zoneTable && <TargetCard recording={recording} isDense={isDense} />;
}
