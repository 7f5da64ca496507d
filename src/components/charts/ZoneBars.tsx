import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatDuration, formatPercent } from '~/lib/format/measurements';
import { ZONES } from '~/types/machine';
import { colors, zoneColors } from '../ui/palette';
import { MaxFontScaleContext, Text } from '../ui/text';

const MIN_BAR_PERCENT = 2;

interface ZoneBarsProps {
  /** At least one value must be positive. */
  zoneSeconds: number[];
  /** Every other dimension is proportional to this. */
  fontSize: number;
}

export function ZoneBars({ zoneSeconds, fontSize }: ZoneBarsProps): ReactElement {
  const totalSeconds = zoneSeconds.reduce((sum, seconds) => sum + seconds, 0);
  const maxSeconds = Math.max(...zoneSeconds);
  const barHeight = fontSize * 0.66;
  const durationWidth = fontSize * 0.66 * formatDuration(maxSeconds).length;

  return (
    <MaxFontScaleContext value={1}>
      <View>
        {ZONES.map((zone) => {
          const seconds = zoneSeconds[zone - 1] ?? 0;
          const percent = formatPercent(seconds / totalSeconds);
          const barPercent = Math.max(MIN_BAR_PERCENT, (seconds / maxSeconds) * 100);
          return (
            <View
              key={zone}
              accessible
              aria-label={`Zone ${zone}: ${formatDuration(seconds)}, ${percent}`}
              className="flex-row items-center"
              style={{ height: fontSize * 1.8 }}
            >
              <Text
                variant="strong"
                isTabular
                style={{ fontSize, width: fontSize * 2.1, color: zoneColors[zone] }}
              >
                Z{zone}
              </Text>
              <View className="flex-1">
                <Svg width="100%" height={barHeight}>
                  <Rect width="100%" height={barHeight} rx={barHeight / 2} fill={colors.input} />
                  {seconds > 0 && (
                    <Rect
                      width={`${barPercent}%`}
                      height={barHeight}
                      rx={barHeight / 2}
                      fill={zoneColors[zone]}
                    />
                  )}
                </Svg>
              </View>
              <Text
                variant="row"
                isTabular
                className="text-right"
                style={{ fontSize, width: durationWidth + fontSize / 2 }}
              >
                {formatDuration(seconds)}
              </Text>
              <Text
                variant="caption"
                isTabular
                className="text-right"
                style={{ fontSize, width: fontSize * 3.3 }}
              >
                {percent}
              </Text>
            </View>
          );
        })}
      </View>
    </MaxFontScaleContext>
  );
}
