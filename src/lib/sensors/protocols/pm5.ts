import { convertSpeedToWatts } from '~/lib/zones/erg-physics';
import type { Machine } from '~/types/machine';
import {
  decodePm5AdditionalStatus,
  type Pm5AdditionalStatus,
} from '../decoders/pm5-additional-status';
import { decodePm5GeneralStatus } from '../decoders/pm5-general-status';
import { decodePm5StrokeData } from '../decoders/pm5-stroke-data';
import { CHARACTERISTICS } from '../gatt-uuids';
import { STOPPED_VALUES, type PacketValues, type Protocol } from './protocol';

const PROGRESS_TIMEOUT_MS = 2500;
/** One stroke at 10 strokes per minute. After this timeout, watts are derived from speed. */
const STROKE_TIMEOUT_MS = 6000;

export interface MachineBinding {
  getMachine: () => Machine;
  /** Called for each 0x0032 packet, with undefined when the firmware reports no machine type. */
  onMachineReport: (machine: Machine | undefined) => void;
}

/**
 * A stopped PM5 repeats its last speed and stroke rate indefinitely, and its rowing state is
 * unreliable, so activity is derived from the progress of its distance counter.
 */
export function createPm5Protocol({ getMachine, onMachineReport }: MachineBinding): Protocol {
  let activity: 'unknown' | 'active' | 'stopped' = 'unknown';
  let previousDistanceM: number | undefined;
  let progressTimeMs = -Infinity;
  let status: Pm5AdditionalStatus = {};
  let isStatusStale = false;
  let stroke: { watts: number; timeMs: number } | null = null;
  let stopTimeMs = -Infinity;
  let strokeCountSinceStop = 0;

  function getCurrentValues(timeMs: number): PacketValues {
    if (activity === 'unknown') return {};
    if (activity === 'stopped' || isStatusStale) return STOPPED_VALUES;

    const { speedMps, rate, machine = getMachine() } = status;
    // A coasting BikeErg reports speed with zero cadence.
    if (machine === 'bike' && rate === 0) return { watts: 0, rate, speedMps };

    const strokeWatts =
      stroke && timeMs - stroke.timeMs <= STROKE_TIMEOUT_MS ? stroke.watts : undefined;
    const speedWatts = speedMps === undefined ? undefined : convertSpeedToWatts(speedMps, machine);
    // The first stroke after a stop carries a false rate of up to 165 strokes per minute.
    const isFirstStroke =
      machine !== 'bike' && strokeCountSinceStop < 2 && timeMs - stopTimeMs <= STROKE_TIMEOUT_MS;
    return { watts: strokeWatts ?? speedWatts, rate: isFirstStroke ? undefined : rate, speedMps };
  }

  function handleGeneralStatus(bytes: Uint8Array, timeMs: number): PacketValues {
    const { totalDistanceM, rowingState } = decodePm5GeneralStatus(bytes);
    if (totalDistanceM === undefined) return {};

    const isFirstPacket = previousDistanceM === undefined;
    const hasProgress =
      !isFirstPacket && totalDistanceM > 0 && totalDistanceM !== previousDistanceM;
    previousDistanceM = totalDistanceM;
    if (hasProgress) progressTimeMs = timeMs;

    const hasRecentProgress = isFirstPacket || timeMs - progressTimeMs <= PROGRESS_TIMEOUT_MS;
    activity = hasProgress || (rowingState === 1 && hasRecentProgress) ? 'active' : 'stopped';
    if (activity === 'stopped') {
      isStatusStale = true;
      stroke = null;
      stopTimeMs = timeMs;
      strokeCountSinceStop = 0;
    }
    return { ...getCurrentValues(timeMs), totalDistanceM };
  }

  function handleAdditionalStatus(bytes: Uint8Array, timeMs: number): PacketValues {
    const nextStatus = decodePm5AdditionalStatus(bytes);
    if (nextStatus.speedMps === undefined) return {};

    // The monitor recalculates speed once per stroke.
    if (nextStatus.speedMps !== status.speedMps && activity === 'active') strokeCountSinceStop += 1;
    status = nextStatus;
    isStatusStale = activity === 'stopped';
    onMachineReport(status.machine);
    return { ...getCurrentValues(timeMs), hr: status.hr };
  }

  function handleStrokeData(bytes: Uint8Array, timeMs: number): PacketValues {
    const { watts } = decodePm5StrokeData(bytes);
    if (watts === undefined) return {};

    stroke = { watts, timeMs };
    return getCurrentValues(timeMs);
  }

  return {
    [CHARACTERISTICS.pm5GeneralStatus]: handleGeneralStatus,
    [CHARACTERISTICS.pm5AdditionalStatus]: handleAdditionalStatus,
    [CHARACTERISTICS.pm5StrokeData]: handleStrokeData,
  };
}
