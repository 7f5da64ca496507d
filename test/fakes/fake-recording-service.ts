import type { RecordingNotification, RecordingService } from '~/types/platform';

export interface FakeRecordingService extends RecordingService {
  /** Returns null while the service is stopped. */
  getNotification: () => RecordingNotification | null;
}

export function createFakeRecordingService(): FakeRecordingService {
  let notification: RecordingNotification | null = null;

  return {
    getNotification: () => notification,
    start(firstNotification) {
      notification ??= firstNotification;
      return Promise.resolve();
    },
    updateNotification(nextNotification) {
      notification &&= nextNotification;
    },
    stop() {
      notification = null;
    },
  };
}
