import type { ReactElement } from 'react';
import { joinValueAndUnit, type FormattedValue } from '~/lib/format/measurements';
import { Card } from './ui/card';
import { mergeClasses } from './ui/merge-classes';
import { estimateMetricWidth, Metric } from './ui/metric';
import type { Tone } from './ui/palette';
import { Text } from './ui/text';
import { useLayoutSize } from './ui/use-layout-size';

const HORIZONTAL_INSET = 28;
const UNIT_CHARACTER_WIDTH = 8.5;
/** A larger label would break inside a word. */
const LABEL_MAX_FONT_SCALE = 1.2;

interface StatTileProps extends FormattedValue {
  label: string;
  maxSize?: number;
  tone?: Tone;
  className?: string;
}

/** A labelled value. A value that is too wide for the tile is set smaller than `maxSize`. */
export function StatTile({
  label,
  value,
  unit,
  maxSize = 24,
  tone,
  className,
}: StatTileProps): ReactElement {
  const { size, handleLayout } = useLayoutSize({ width: Infinity, height: 0 });
  const valueWidth = size.width - HORIZONTAL_INSET - unit.length * UNIT_CHARACTER_WIDTH;

  return (
    <Card
      accessible
      aria-label={`${label}: ${joinValueAndUnit({ value, unit })}`}
      onLayout={handleLayout}
      className={mergeClasses('flex-1 justify-between gap-1 pr-1', className)}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        className="tracking-[0.8px]"
      >
        {label}
      </Text>
      <Metric
        value={value}
        unit={unit}
        unitSize={13}
        tone={tone}
        size={Math.min(maxSize, valueWidth / estimateMetricWidth(value))}
      />
    </Card>
  );
}
