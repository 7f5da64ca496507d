import { convertPaceToSpeed, convertSpeedToWatts } from '~/lib/zones/erg-physics';
import { decodeRowerData } from '../decoders/rower-data';
import { STOPPED_VALUES, type PacketHandler } from './protocol';

const PROGRESS_TIMEOUT_MS = 6000;

/** Stopped rowers repeat their last power, so a stop is detected from the two counters. */
export function createRowerDataHandler(): PacketHandler {
  let counters = { strokeCount: 0, totalDistanceM: 0 };
  let progressTimeMs: number | undefined;
  let hasSentWatts = false;

  return (bytes, timeMs) => {
    const data = decodeRowerData(bytes);
    if (Object.keys(data).length === 0) return {};

    const { strokeCount = counters.strokeCount, totalDistanceM = counters.totalDistanceM } = data;
    if (strokeCount !== counters.strokeCount || totalDistanceM !== counters.totalDistanceM) {
      counters = { strokeCount, totalDistanceM };
      progressTimeMs = timeMs;
    }
    const values = { totalDistanceM: data.totalDistanceM, hr: data.hr };
    // A rower whose counters have never left zero does not implement them.
    if (progressTimeMs !== undefined && timeMs - progressTimeMs >= PROGRESS_TIMEOUT_MS) {
      return { ...values, ...STOPPED_VALUES };
    }

    hasSentWatts ||= data.watts !== undefined;
    const speedMps = data.pace500s === undefined ? undefined : convertPaceToSpeed(data.pace500s);
    const watts =
      hasSentWatts || speedMps === undefined ? data.watts : convertSpeedToWatts(speedMps, 'row');
    return { ...values, watts, rate: data.rate, speedMps };
  };
}
