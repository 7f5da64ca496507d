import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateMetricWidth, Metric, METRIC_LINE_HEIGHT } from '~/components/ui/metric';
import type { Tone } from '~/components/ui/palette';
import { useLayoutSize } from '~/components/ui/use-layout-size';
import { formatQuantity } from '~/lib/format/measurements';

/** The unit and the side margins, as a multiple of the font size. */
const RESERVED_WIDTH = 0.7;

interface WattsFigureProps {
  watts: number | null;
  tone: Tone;
}

/** Fills the available space. The size is constant up to three digits. */
export function WattsFigure({ watts, tone }: WattsFigureProps): ReactElement {
  const { size, handleLayout } = useLayoutSize({ width: 280, height: 60 });
  const { value, unit } = formatQuantity(watts, 'W');
  const fontSize = Math.min(
    size.height / METRIC_LINE_HEIGHT,
    size.width / (estimateMetricWidth(value.padStart(3, '0')) + RESERVED_WIDTH),
  );

  return (
    <View
      accessible
      aria-label={watts === null ? 'No power reading' : `${watts} watts`}
      className="flex-1"
      onLayout={handleLayout}
    >
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        <Metric value={value} unit={unit} size={Math.max(1, fontSize)} tone={tone} />
      </View>
    </View>
  );
}
