import type { Sample } from '~/types/workout';

const ROLLING_WINDOW_SECONDS = 3;

export type RollingWindow = Pick<Sample, 't' | 'watts'>[];

/** Appends `sample` and keeps the samples of the last three clock seconds. */
export function advanceRollingWindow(
  window: RollingWindow,
  sample: RollingWindow[number],
): RollingWindow {
  return [...window.filter(({ t }) => t > sample.t - ROLLING_WINDOW_SECONDS), sample];
}

/** `window` must not be empty. */
export function calculateRollingWatts(window: RollingWindow): number {
  return Math.round(window.reduce((sum, { watts }) => sum + watts, 0) / window.length);
}
