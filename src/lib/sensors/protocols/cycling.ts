import type { CyclingPowerData } from '../decoders/cycling-power';
import { CRANK_TICKS_PER_SECOND } from '../decoders/cycling-speed-cadence';
import { MAX_CADENCE_RPM, MAX_SPEED_MPS } from '../value-ranges';
import type { PacketHandler } from './protocol';
import { createRevolutionRateTracker } from './revolution-rate';

/** A 700×25C tyre, the size that trainers assume by default. */
const WHEEL_CIRCUMFERENCE_M = 2.105;

/** Handles Cycling Power or CSC, which differ in layout and in the unit of the wheel event time. */
export function createCyclingHandler(
  decodePacket: (bytes: Uint8Array) => CyclingPowerData,
  wheelTicksPerSecond: number,
): PacketHandler {
  const trackCrankRate = createRevolutionRateTracker(CRANK_TICKS_PER_SECOND, MAX_CADENCE_RPM / 60);
  const trackWheelRate = createRevolutionRateTracker(
    wheelTicksPerSecond,
    MAX_SPEED_MPS / WHEEL_CIRCUMFERENCE_M,
  );

  return (bytes, timeMs) => {
    const { watts, crankCount, crankTicks, wheelCount, wheelTicks } = decodePacket(bytes);
    const crankRate = trackCrankRate(crankCount, crankTicks, timeMs);
    const wheelRate = trackWheelRate(wheelCount, wheelTicks, timeMs);
    return {
      watts,
      rate: crankRate === undefined ? undefined : crankRate * 60,
      speedMps: wheelRate === undefined ? undefined : wheelRate * WHEEL_CIRCUMFERENCE_M,
    };
  };
}
