import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '~/components/StatTile';
import { mergeClasses } from '~/components/ui/merge-classes';
import { RATE_LABELS } from '~/lib/format/labels';
import type { LiveProps } from '../live-props';
import { useLiveMetrics } from './use-live-metrics';

interface MetricTilesProps extends LiveProps {
  /** Makes the tiles fill the remaining height. */
  isExpanded?: boolean;
}

export function MetricTiles({ recording, isDense, isExpanded }: MetricTilesProps): ReactElement {
  const { machine } = recording;
  const { rate, speed, hr } = useLiveMetrics(recording);
  const isStacked = isExpanded && !isDense;
  const tileProps = {
    maxSize: isStacked ? 56 : 32,
    className: mergeClasses(isDense && 'gap-0 py-1 pl-2', isExpanded && 'justify-center'),
  };

  return (
    <View
      className={mergeClasses(
        !isStacked && 'flex-row',
        isDense ? 'gap-1.5' : 'gap-2',
        isExpanded && 'grow',
      )}
    >
      <StatTile {...tileProps} label={RATE_LABELS[machine].name} {...rate} />
      <StatTile
        {...tileProps}
        label={machine === 'bike' ? speed.unit : '500 m pace'}
        value={speed.value}
        unit=""
      />
      {hr && <StatTile {...tileProps} label="Heart rate" tone="heart" {...hr} />}
    </View>
  );
}
