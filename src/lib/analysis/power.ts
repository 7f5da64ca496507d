import type { Sample } from '~/types/workout';

const WEIGHTING_WINDOW_SAMPLES = 30;

/** Returns the fourth-power mean of the 30-sample rolling average, or null below 30 samples. */
export function calculateWeightedWatts(samples: Sample[]): number | null {
  const windowCount = samples.length - WEIGHTING_WINDOW_SAMPLES + 1;
  if (windowCount < 1) return null;

  let windowSum = 0;
  let fourthPowerSum = 0;
  samples.forEach(({ watts }, index) => {
    windowSum += watts;
    const firstIndex = index - WEIGHTING_WINDOW_SAMPLES + 1;
    if (firstIndex < 0) return;
    fourthPowerSum += (windowSum / WEIGHTING_WINDOW_SAMPLES) ** 4;
    windowSum -= samples[firstIndex]?.watts ?? 0;
  });
  return Math.round((fourthPowerSum / windowCount) ** 0.25);
}

/** Each sample lasts one second, so its watts equal its joules. */
export function calculateWorkKj(samples: Sample[]): number {
  return Math.round(samples.reduce((sum, { watts }) => sum + watts, 0) / 1000);
}

/** At a muscular efficiency of about 24%, one kilojoule of work uses one kilocalorie. */
export function estimateEnergyKcal(workKj: number): number {
  return Math.round(workKj);
}
