import { processInBatches } from '~/lib/time/batches';
import { calculateZoneTable, findZone, type ZoneTable } from '~/lib/zones/zone-table';
import { ZONES } from '~/types/machine';
import type { Sample } from '~/types/workout';
import { addToAggregate, EMPTY_AGGREGATE, type Aggregate } from './aggregate';
import { advanceRollingWindow, calculateRollingWatts, type RollingWindow } from './rolling-watts';
import { getSampleRate } from './sample';

export const SAMPLES_PER_BATCH = 3000;

/** Running totals of constant size, so that recording keeps no list of samples in memory. */
export interface SampleTotals {
  watts: Aggregate;
  rate: Aggregate;
  hr: Aggregate;
  zoneSeconds: number[];
  rollingWindow: RollingWindow;
  lastSample: Sample | null;
}

export const EMPTY_TOTALS: SampleTotals = {
  watts: EMPTY_AGGREGATE,
  rate: EMPTY_AGGREGATE,
  hr: EMPTY_AGGREGATE,
  zoneSeconds: ZONES.map(() => 0),
  rollingWindow: [],
  lastSample: null,
};

export function addSampleToTotals(
  totals: SampleTotals,
  sample: Sample,
  zoneTable: ZoneTable | null,
): SampleTotals {
  const rollingWindow = advanceRollingWindow(totals.rollingWindow, sample);
  const zoneSeconds = totals.zoneSeconds.slice();
  if (zoneTable) {
    const zoneIndex = findZone(calculateRollingWatts(rollingWindow), zoneTable) - 1;
    zoneSeconds[zoneIndex] = (zoneSeconds[zoneIndex] ?? 0) + 1;
  }
  return {
    watts: addToAggregate(totals.watts, sample.watts),
    // Average cadence and stroke rate exclude zeros.
    rate: addToAggregate(totals.rate, getSampleRate(sample) || null),
    hr: addToAggregate(totals.hr, sample.hr),
    zoneSeconds,
    rollingWindow,
    lastSample: sample,
  };
}

/** Totals stored samples. `rollingWindow` holds the samples that precede the first one. */
export async function calculateTotals(
  samples: Sample[],
  thresholdWatts: number | null,
  rollingWindow: RollingWindow = [],
): Promise<SampleTotals> {
  const zoneTable = calculateZoneTable(thresholdWatts);
  let totals = { ...EMPTY_TOTALS, rollingWindow };
  await processInBatches(samples, SAMPLES_PER_BATCH, (batch) => {
    for (const sample of batch) totals = addSampleToTotals(totals, sample, zoneTable);
  });
  return totals;
}
