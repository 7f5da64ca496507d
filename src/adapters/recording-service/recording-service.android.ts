import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import { ignoreError } from '~/lib/ignore-error';
import type { RecordingNotification, RecordingService } from '~/types/platform';
import { HEADLESS_TASK_KEY, recordingServiceModule } from '../../../modules/recording-service';

const NOTIFICATION_PERMISSION_MIN_API_LEVEL = 33;

/** Every native failure is ignored: without the service, recording still works in the foreground. */
export function createRecordingService(): RecordingService {
  let isRequested = false;
  let hasAskedForNotifications = false;
  let displayedNotification: RecordingNotification | undefined;
  let endTask: (() => void) | undefined;

  // React Native stops all JS timers in the background unless a headless task is pending.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => {
    endTask?.();
    if (isRequested) await new Promise<void>((resolve) => (endTask = resolve));
  });

  async function startService({ title, text }: RecordingNotification): Promise<void> {
    isRequested = true;
    const isStarted = await recordingServiceModule.start(title, text);
    if (
      !isStarted ||
      hasAskedForNotifications ||
      Number(Platform.Version) < NOTIFICATION_PERMISSION_MIN_API_LEVEL
    )
      return;

    // A refusal only hides the notification, so the service does not wait for the answer.
    hasAskedForNotifications = true;
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    displayedNotification = undefined;
  }

  return {
    start: (notification) => startService(notification).catch(ignoreError),

    updateNotification({ title, text }) {
      if (
        !isRequested ||
        (title === displayedNotification?.title && text === displayedNotification.text)
      )
        return;
      displayedNotification = { title, text };
      recordingServiceModule.updateNotification(title, text).catch(ignoreError);
    },

    stop() {
      isRequested = false;
      displayedNotification = undefined;
      endTask?.();
      recordingServiceModule.stop().catch(ignoreError);
    },
  };
}
