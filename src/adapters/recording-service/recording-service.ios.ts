import type { RecordingService } from '~/types/platform';

/** iOS needs no service: the `bluetooth-central` background mode wakes the app for each packet. */
export function createRecordingService(): RecordingService {
  return {
    start: () => Promise.resolve(),
    updateNotification: () => undefined,
    stop: () => undefined,
  };
}
