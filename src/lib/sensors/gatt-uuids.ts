/** Expands a 16-bit Bluetooth SIG UUID, or the first eight digits of a Concept2 UUID. */
export function expandUuid(shortUuid: string): string {
  return shortUuid.length === 4
    ? `0000${shortUuid}-0000-1000-8000-00805f9b34fb`
    : `${shortUuid}-43e5-11e4-916c-0800200c9a66`;
}

export const SERVICES = {
  pm5Discovery: expandUuid('ce060000'),
  pm5Information: expandUuid('ce060010'),
  fitnessMachine: expandUuid('1826'),
  cyclingPower: expandUuid('1818'),
  cyclingSpeedCadence: expandUuid('1816'),
  heartRate: expandUuid('180d'),
};

/** A PM5 advertises a different subset of these on each machine and firmware line. */
export const SCAN_SERVICE_UUIDS = Object.values(SERVICES);

export const CHARACTERISTICS = {
  pm5GeneralStatus: expandUuid('ce060031'),
  pm5AdditionalStatus: expandUuid('ce060032'),
  pm5StrokeData: expandUuid('ce060036'),
  rowerData: expandUuid('2ad1'),
  indoorBikeData: expandUuid('2ad2'),
  cyclingPower: expandUuid('2a63'),
  cyclingSpeedCadence: expandUuid('2a5b'),
  runningSpeedCadence: expandUuid('2a53'),
  heartRate: expandUuid('2a37'),
};
