export interface Effort {
  watts: number;
  cadence: number;
  strokeRate: number;
  hr: number;
}

const INTERVAL_SESSION: [durationSeconds: number, watts: number][] = [
  [30, 120],
  [60, 160],
  [120, 205],
  [15, 380],
  [75, 110],
  [180, 232],
  [60, 275],
  [90, 150],
  [240, 198],
  [30, 320],
  [90, 105],
  [150, 165],
];

const SESSION_WATTS = INTERVAL_SESSION.flatMap(([durationSeconds, watts]) =>
  Array<number>(durationSeconds).fill(watts),
);

/** Returns the watts of a repeating interval session, with a deterministic variation of about 5%. */
export function getSessionWatts(second: number): number {
  const variation = 0.03 * Math.sin(second / 2.3) + 0.02 * Math.sin(second / 7.1);
  return Math.round((SESSION_WATTS[second % SESSION_WATTS.length] ?? 0) * (1 + variation));
}

/** Returns a function that gives the effort of the next second. Heart rate lags behind watts. */
export function createAthlete(): (watts: number) => Effort {
  let hr = 85;
  return (watts) => {
    hr += (Math.min(195, 72 + watts * 0.38) - hr) / 25;
    return {
      watts,
      cadence: watts && Math.min(140, Math.round(72 + watts / 13)),
      strokeRate: watts && Math.min(50, Math.round(15 + watts / 20)),
      hr: Math.round(hr),
    };
  };
}
