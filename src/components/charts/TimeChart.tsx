import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { colors } from '../ui/palette';
import { useLayoutSize } from '../ui/use-layout-size';

const HEIGHT = 120;
const MARGIN = { top: 8, right: 1, bottom: 20, left: 32 };
const LABEL_STYLE = { fill: colors.secondary, fontFamily: 'SpaceGrotesk_400Regular', fontSize: 11 };
/** A time label closer than this to the right edge is right-aligned. */
const EDGE_LABEL_WIDTH = 22;
const TIME_TICK_SPACING = 100;

export interface ChartScales {
  /** From seconds on the workout clock. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

interface TimeChartProps {
  /** The text alternative for screen readers. */
  description: string;
  durationSeconds: number;
  valueRange: [min: number, max: number];
  renderSeries: (scales: ChartScales) => ReactNode;
}

function selectTimeUnit(durationSeconds: number): { label: string; seconds: number } {
  if (durationSeconds >= 4 * 3600) return { label: 'h', seconds: 3600 };
  return durationSeconds >= 4 * 60 ? { label: 'min', seconds: 60 } : { label: 's', seconds: 1 };
}

export function TimeChart({
  description,
  durationSeconds,
  valueRange,
  renderSeries,
}: TimeChartProps): ReactElement {
  const { size, handleLayout } = useLayoutSize({ width: 260, height: HEIGHT });
  const right = size.width - MARGIN.right;
  const x = scaleLinear([0, durationSeconds], [MARGIN.left, right]);
  const y = scaleLinear(valueRange, [HEIGHT - MARGIN.bottom, MARGIN.top]).nice();
  const timeUnit = selectTimeUnit(durationSeconds);
  const timeTicks = scaleLinear([0, durationSeconds / timeUnit.seconds], [0, 1])
    .ticks(size.width / TIME_TICK_SPACING)
    .filter(Number.isInteger);

  return (
    <View accessible role="img" aria-label={description} onLayout={handleLayout}>
      <Svg width={size.width} height={HEIGHT}>
        {y.ticks(3).map((value) => (
          <G key={value}>
            <Line x1={MARGIN.left} x2={right} y1={y(value)} y2={y(value)} stroke={colors.rule} />
            <SvgText {...LABEL_STYLE} x={0} y={y(value) + 4}>
              {String(value)}
            </SvgText>
          </G>
        ))}
        {timeTicks.map((tick) => {
          const tickX = x(tick * timeUnit.seconds);
          return (
            <SvgText
              key={tick}
              {...LABEL_STYLE}
              x={tickX}
              y={HEIGHT - 3}
              textAnchor={right - tickX < EDGE_LABEL_WIDTH ? 'end' : 'middle'}
            >
              {tick === timeTicks.at(-1) ? `${tick} ${timeUnit.label}` : String(tick)}
            </SvgText>
          );
        })}
        {renderSeries({ x, y })}
      </Svg>
    </View>
  );
}
