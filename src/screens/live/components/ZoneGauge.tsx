import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '~/components/ui/merge-classes';
import { applyOpacity, colors, zoneColors } from '~/components/ui/palette';
import { Text } from '~/components/ui/text';
import { getCurrentZoneRange } from '~/lib/recording/recording-state';
import { calculateZonePosition } from '~/lib/zones/zone-table';
import { useRecordingStore } from '~/stores/store-hooks';
import { ZONES } from '~/types/machine';
import type { LiveProps } from '../live-props';
import { GaugeMarker } from './GaugeMarker';

export function ZoneGauge({ recording, isDense }: LiveProps): ReactElement | null {
  const { zoneTable, display, targetLap, test } = recording;
  const toggleTargetZone = useRecordingStore((state) => state.toggleTargetZone);
  const range = getCurrentZoneRange(recording);

  const isTesting = test !== null && test.phase !== 'ended';

  // A test has no target zone, so in a small window the watts get the height of the gauge.
  if (!zoneTable || (isTesting && isDense)) return null;
  return (
    <View className="-mx-px">
      <View className={mergeClasses('overflow-hidden', isDense ? 'h-2.5' : 'h-3.5')}>
        {range && (
          <GaugeMarker
            zone={range.zone}
            position={calculateZonePosition(display.watts ?? 0, range)}
          />
        )}
      </View>
      <View className="flex-row">
        {ZONES.map((zone) => {
          const isCurrent = zone === range?.zone;
          const isTarget = zone === targetLap?.zone;
          return (
            <Pressable
              key={zone}
              role="button"
              aria-label={`Target zone ${zone}`}
              aria-selected={isTarget}
              disabled={isTesting}
              onPress={() => toggleTargetZone(zone)}
              className={mergeClasses(
                'flex-1 px-px active:opacity-70',
                isDense ? 'h-11' : 'h-[52px]',
              )}
            >
              <View
                className={mergeClasses(
                  'flex-1 items-center justify-center rounded-lg border-foreground',
                  isTarget && 'border-[3px]',
                )}
                style={{ backgroundColor: applyOpacity(zoneColors[zone], isCurrent ? 1 : 0.15) }}
              >
                <Text
                  variant="metric"
                  isTabular
                  className="text-[20px]"
                  style={{ color: isCurrent ? colors.background : zoneColors[zone] }}
                >
                  {zone}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
