import type { SensorKind } from '~/types/sensor';
import { decodeCyclingPower, POWER_WHEEL_TICKS_PER_SECOND } from '../decoders/cycling-power';
import {
  CSC_WHEEL_TICKS_PER_SECOND,
  decodeCyclingSpeedCadence,
} from '../decoders/cycling-speed-cadence';
import { decodeHeartRate } from '../decoders/heart-rate';
import { decodeIndoorBikeData } from '../decoders/indoor-bike-data';
import { decodeRunningSpeedCadence } from '../decoders/running-speed-cadence';
import { CHARACTERISTICS } from '../gatt-uuids';
import { createCyclingHandler } from './cycling';
import { createRowerDataHandler } from './ftms-rower';
import { createPm5Protocol, type MachineBinding } from './pm5';
import type { Protocol } from './protocol';

export function hasPm5Service(characteristicUuids: string[]): boolean {
  return characteristicUuids.includes(CHARACTERISTICS.pm5GeneralStatus);
}

/** Creates the protocols for one link, highest priority first. */
export function selectProtocols(
  kind: SensorKind,
  characteristicUuids: string[],
  binding: MachineBinding,
): Protocol[] {
  const heartRate = { [CHARACTERISTICS.heartRate]: decodeHeartRate };
  if (kind === 'hr') return [heartRate];
  if (hasPm5Service(characteristicUuids)) return [createPm5Protocol(binding)];

  const indoorBike = { [CHARACTERISTICS.indoorBikeData]: decodeIndoorBikeData };
  const rower = { [CHARACTERISTICS.rowerData]: createRowerDataHandler() };
  return [
    ...(binding.getMachine() === 'bike' ? [indoorBike, rower] : [rower, indoorBike]),
    {
      [CHARACTERISTICS.cyclingPower]: createCyclingHandler(
        decodeCyclingPower,
        POWER_WHEEL_TICKS_PER_SECOND,
      ),
    },
    {
      [CHARACTERISTICS.cyclingSpeedCadence]: createCyclingHandler(
        decodeCyclingSpeedCadence,
        CSC_WHEEL_TICKS_PER_SECOND,
      ),
    },
    { [CHARACTERISTICS.runningSpeedCadence]: decodeRunningSpeedCadence },
    heartRate,
  ];
}
