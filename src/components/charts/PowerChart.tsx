import type { ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import type { ChartSeries } from '~/lib/analysis/chart-series';
import { getDurationSeconds } from '~/lib/recording/workout-summary';
import { calculateZoneTable, findZone } from '~/lib/zones/zone-table';
import type { Workout } from '~/types/workout';
import { colors, zoneColors } from '../ui/palette';
import { TimeChart, type ChartScales } from './TimeChart';

const MIN_AXIS_WATTS = 50;

interface PowerChartProps {
  workout: Workout;
  series: ChartSeries;
}

export function PowerChart({ workout, series }: PowerChartProps): ReactElement {
  const { thresholdAtStart, avgWatts, maxWatts } = workout;
  const durationSeconds = getDurationSeconds(workout);
  const zoneTable = calculateZoneTable(thresholdAtStart);
  const buckets = series.flat();

  function renderSeries({ x, y }: ChartScales): ReactElement {
    // One path per colour keeps the number of native views constant.
    const pathByColor: Record<string, string> = {};
    for (const { startSecond, endSecond, value } of buckets) {
      const color = zoneTable
        ? zoneColors[findZone(Math.round(value), zoneTable)]
        : colors.primary.light;
      pathByColor[color] =
        `${pathByColor[color] ?? ''}M${x(startSecond)},${y(0)}V${y(value)}H${x(endSecond)}V${y(0)}Z`;
    }
    return (
      <>
        {Object.entries(pathByColor).map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
        {thresholdAtStart !== null && (
          <Line
            x1={x(0)}
            x2={x(durationSeconds)}
            y1={y(thresholdAtStart)}
            y2={y(thresholdAtStart)}
            stroke={colors.secondary}
            strokeDasharray="3 4"
          />
        )}
      </>
    );
  }

  return (
    <TimeChart
      description={`Power chart: average ${avgWatts} watts, maximum ${maxWatts} watts`}
      durationSeconds={durationSeconds}
      valueRange={[
        0,
        Math.max(MIN_AXIS_WATTS, thresholdAtStart ?? 0, ...buckets.map(({ value }) => value)),
      ]}
      renderSeries={renderSeries}
    />
  );
}
