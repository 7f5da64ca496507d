import type { Machine } from '~/types/machine';
import type { SensorKind, SensorProfile } from '~/types/sensor';

/** Returns the sensor to use on `machine`. `profiles` is sorted with the most recently used first. */
export function findPreferredProfile(
  profiles: SensorProfile[],
  kind: SensorKind,
  machine: Machine,
): SensorProfile | undefined {
  return profiles.find(
    (profile) => profile.kind === kind && (kind === 'hr' || profile.machine === machine),
  );
}
