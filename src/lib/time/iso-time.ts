import type { Clock } from '~/types/platform';

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
