import type { Marker, PauseTrigger } from '~/types/workout';

/** The seconds [startT, endT) of a workout. */
export interface Interval {
  startT: number;
  endT: number;
}

export interface PauseInterval extends Interval {
  trigger: PauseTrigger;
}

/** Returns the pauses that ended before `endT`, the end of the last sample. */
export function listPauses(markers: Marker[], endT: number): PauseInterval[] {
  const timerMarkers = markers.filter((marker) => marker.type !== 'lap' && marker.t < endT);
  return timerMarkers.flatMap((marker, index) => {
    const resumeT = timerMarkers[index + 1]?.t ?? marker.t;
    return marker.type === 'pause' && resumeT > marker.t
      ? [{ startT: marker.t, endT: resumeT, trigger: marker.trigger }]
      : [];
  });
}

export function countPausedSeconds(pauses: Interval[], { startT, endT }: Interval): number {
  return pauses.reduce(
    (sum, pause) => sum + Math.max(0, Math.min(pause.endT, endT) - Math.max(pause.startT, startT)),
    0,
  );
}
