import { countPausedSeconds, listPauses, type Interval } from '~/lib/recording/pauses';
import {
  calculateTotals,
  SAMPLES_PER_BATCH,
  type SampleTotals,
} from '~/lib/recording/sample-totals';
import { createPeriodicYield } from '~/lib/time/batches';
import type { Zone } from '~/types/machine';
import type { Sample, WorkoutTrack } from '~/types/workout';

export interface Lap extends Interval {
  targetZone: Zone | null;
  /** Active and gap seconds. */
  durationSeconds: number;
  totals: SampleTotals;
}

interface LapSamples {
  startT: number;
  targetZone: Zone | null;
  samples: Sample[];
}

export function getTrackEndT({ samples }: WorkoutTrack): number {
  return (samples.at(-1)?.t ?? -1) + 1;
}

/** A lap marker that no sample follows, such as a corrected tap, starts no lap. */
function groupSamplesByLap({ samples, markers }: WorkoutTrack): LapSamples[] {
  const lapMarkers = markers.filter((marker) => marker.type === 'lap');
  const groups: LapSamples[] = [{ t: 0, targetZone: null }, ...lapMarkers].map(
    ({ t, targetZone }) => ({ startT: t, targetZone, samples: [] }),
  );
  let groupIndex = 0;
  for (const sample of samples) {
    while (sample.t >= (groups[groupIndex + 1]?.startT ?? Infinity)) groupIndex += 1;
    groups[groupIndex]?.samples.push(sample);
  }
  return groups.filter((group) => group.samples.length > 0);
}

/** Returns consecutive laps that cover the whole track. A track without lap markers has one. */
export async function calculateLaps(
  track: WorkoutTrack,
  thresholdWatts: number | null,
): Promise<Lap[]> {
  const trackEndT = getTrackEndT(track);
  const pauses = listPauses(track.markers, trackEndT);
  const groups = groupSamplesByLap(track);
  const yieldAfterSamples = createPeriodicYield(SAMPLES_PER_BATCH);
  const laps: Lap[] = [];
  for (const [index, { targetZone, samples }] of groups.entries()) {
    const previousLap = laps.at(-1);
    const interval = {
      startT: previousLap?.endT ?? 0,
      endT: groups[index + 1]?.startT ?? trackEndT,
    };
    laps.push({
      ...interval,
      targetZone,
      durationSeconds: interval.endT - interval.startT - countPausedSeconds(pauses, interval),
      totals: await calculateTotals(samples, thresholdWatts, previousLap?.totals.rollingWindow),
    });
    await yieldAfterSamples(samples.length);
  }
  return laps;
}

/** Returns the share of the lap's samples in its target zone, from 0 to 1, or null without a target. */
export function calculateOnTargetShare({ targetZone, totals }: Lap): number | null {
  return targetZone === null
    ? null
    : (totals.zoneSeconds[targetZone - 1] ?? 0) / totals.watts.count;
}
