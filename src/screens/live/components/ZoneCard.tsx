import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '~/components/ui/merge-classes';
import { Metric } from '~/components/ui/metric';
import { Text } from '~/components/ui/text';
import { formatWattsRange, formatZone } from '~/lib/format/zones';
import { getCurrentZoneRange } from '~/lib/recording/recording-state';
import { ZONE_NAMES } from '~/lib/zones/zone-table';
import type { LiveProps } from '../live-props';
import { WattsFigure } from './WattsFigure';
import { ZoneFill } from './ZoneFill';

export function ZoneCard({ recording, isDense }: LiveProps): ReactElement {
  const range = getCurrentZoneRange(recording);

  return (
    <View className="flex-1 overflow-hidden rounded-xl border border-outline bg-card">
      <ZoneFill zone={range?.zone} opacity={0.08} />
      <View
        accessible
        className={mergeClasses(
          'flex-row items-center justify-between',
          isDense ? 'h-11 px-3' : 'h-16 px-4',
        )}
      >
        <ZoneFill zone={range?.zone} />
        <Metric
          value={formatZone(range?.zone)}
          size={isDense ? 30 : 36}
          tone={range ? 'inverse' : 'secondary'}
        />
        {range && (
          <View className="items-end">
            <Text variant="strong" tone="inverse">
              {ZONE_NAMES[range.zone]}
            </Text>
            <Text variant="heading" tone="inverse" isTabular>
              {formatWattsRange(range)} W
            </Text>
          </View>
        )}
        {!recording.zoneTable && (
          <Text>
            {recording.test?.result?.thresholdWatts ? 'From your next workout' : 'No zones set'}
          </Text>
        )}
      </View>
      <WattsFigure
        watts={recording.display.watts}
        tone={recording.status === 'recording' ? 'default' : 'secondary'}
      />
    </View>
  );
}
