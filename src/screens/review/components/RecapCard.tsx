import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { ZoneBars } from '~/components/charts/ZoneBars';
import { Logo } from '~/components/Logo';
import { MACHINE_ICONS } from '~/components/machine-icons';
import { Icon } from '~/components/ui/icon';
import { Metric } from '~/components/ui/metric';
import { colors } from '~/components/ui/palette';
import { MaxFontScaleContext, Text } from '~/components/ui/text';
import { PICTURE_SIZE } from '~/lib/export/export-file';
import { listRecapStats, type RecapStat } from '~/lib/export/recap-stats';
import { formatStartDate } from '~/lib/format/dates';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { hasZoneSeconds } from '~/lib/recording/workout-summary';
import type { SpeedUnit } from '~/types/settings';
import type { Workout } from '~/types/workout';

interface RecapCardProps {
  workout: Workout;
  speedUnit: SpeedUnit;
}

/** Converts pixels of the picture to layout points, so that the capture needs no rescaling. */
function convertPixels(pixels: number): number {
  return pixels / PixelRatio.get();
}

function renderStat({ label, value, unit }: RecapStat, sizePixels: number): ReactElement {
  return (
    <View key={label} style={{ gap: convertPixels(8) }}>
      <Text
        variant="label"
        style={{ fontSize: convertPixels(34), letterSpacing: convertPixels(4) }}
      >
        {label}
      </Text>
      <Metric
        value={value}
        unit={unit}
        size={convertPixels(sizePixels)}
        unitSize={convertPixels(28 + sizePixels / 7)}
      />
    </View>
  );
}

export function RecapCard({ workout, speedUnit }: RecapCardProps): ReactElement {
  const hasZones = hasZoneSeconds(workout);

  return (
    <MaxFontScaleContext value={1}>
      <LinearGradient
        colors={[colors.primary.darkest, colors.background]}
        locations={[0, 0.7]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={{
          width: convertPixels(PICTURE_SIZE.width),
          height: convertPixels(PICTURE_SIZE.height),
          padding: convertPixels(66),
          justifyContent: 'space-between',
        }}
      >
        <View className="flex-row items-center" style={{ gap: convertPixels(24) }}>
          <Icon as={MACHINE_ICONS[workout.machine]} tone="primary" size={convertPixels(66)} />
          <Text variant="heading" className="flex-1" style={{ fontSize: convertPixels(56) }}>
            {MACHINE_NAMES[workout.machine]}
          </Text>
          <Text variant="caption" style={{ fontSize: convertPixels(40) }}>
            {formatStartDate(workout, 'd MMMM yyyy')}
          </Text>
        </View>
        {renderStat(
          { label: 'Average power', value: String(workout.avgWatts), unit: 'W' },
          hasZones ? 210 : 340,
        )}
        <View className="flex-row justify-between">
          {listRecapStats(workout, speedUnit).map((stat) => renderStat(stat, 72))}
        </View>
        {hasZones && <ZoneBars zoneSeconds={workout.zoneSeconds} fontSize={convertPixels(34)} />}
        <View className="flex-row items-center" style={{ gap: convertPixels(24) }}>
          <Logo size={convertPixels(54)} />
          <Text variant="heading" style={{ fontSize: convertPixels(44) }}>
            Zonewheel
          </Text>
        </View>
      </LinearGradient>
    </MaxFontScaleContext>
  );
}
