import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './palette';
import { Text } from './text';

// Multiples of the font size.
export const METRIC_LINE_HEIGHT = 1.15;
const DIGIT_WIDTH = 0.62;
const SEPARATOR_WIDTH = 0.3;

/** Returns the width of a number in a Metric, as a multiple of its font size. */
export function estimateMetricWidth(value: string): number {
  return [...value].reduce(
    (sum, character) => sum + ('.:'.includes(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    0,
  );
}

interface MetricProps {
  value: string;
  unit?: string;
  size?: number;
  unitSize?: number;
  tone?: Tone;
}

/** A large number with its unit. It is sized for its container and ignores the system font scale. */
export function Metric({
  value,
  unit,
  size = 24,
  unitSize = Math.max(14, size / 6),
  tone,
}: MetricProps): ReactElement {
  return (
    <View accessible className="flex-row items-baseline" style={{ gap: unitSize / 3 }}>
      <Text
        variant="metric"
        tone={tone}
        isTabular
        allowFontScaling={false}
        numberOfLines={1}
        style={{
          fontSize: size,
          lineHeight: size * METRIC_LINE_HEIGHT,
        }}
      >
        {value}
      </Text>
      {!!unit && (
        <Text
          variant="row"
          tone={tone === 'inverse' ? tone : 'secondary'}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: unitSize }}
        >
          {unit}
        </Text>
      )}
    </View>
  );
}
