import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ChartBucket, ChartSeries } from '~/lib/analysis/chart-series';
import { getDurationSeconds } from '~/lib/recording/workout-summary';
import type { Workout } from '~/types/workout';
import { colors } from '../ui/palette';
import { TimeChart, type ChartScales } from './TimeChart';

const AXIS_PADDING_BPM = 3;

interface HeartRateChartProps {
  workout: Workout;
  /** Must not be empty. */
  series: ChartSeries;
}

/** The line spans its whole run, so a run of one bucket is visible too. */
function createRunPath(run: ChartBucket[], { x, y }: ChartScales): string | null {
  const points = run.flatMap(({ startSecond, endSecond, value }, index): [number, number][] => {
    const endPoint: [number, number] = [x(endSecond), y(value)];
    return index === 0 ? [[x(startSecond), y(value)], endPoint] : [endPoint];
  });
  return line().curve(curveMonotoneX)(points);
}

export function HeartRateChart({ workout, series }: HeartRateChartProps): ReactElement {
  const values = series.flat().map(({ value }) => value);

  return (
    <TimeChart
      description={`Heart-rate chart: average ${workout.avgHr}, maximum ${workout.maxHr} beats per minute`}
      durationSeconds={getDurationSeconds(workout)}
      valueRange={[Math.min(...values) - AXIS_PADDING_BPM, Math.max(...values) + AXIS_PADDING_BPM]}
      renderSeries={(scales) => (
        <Path
          d={series.map((run) => createRunPath(run, scales)).join('')}
          fill="none"
          stroke={colors.heart.DEFAULT}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    />
  );
}
