import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';

import { RECORDING_TASK_NAME, recordingSessionModule } from '../../../modules/recording-session';
import type { RecordingNotification, RecordingSession } from '../../types/services';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/**
 * Without the service, Android stops a background app's timers and, in Doze, its network. A meeting
 * that ends in the background has this long to finish its upload and summary.
 */
const BACKGROUND_STOP_DELAY_MS = 30_000;

/** A refusal only hides the notification; the foreground service runs without it. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

/** Android runs JavaScript timers while this task is pending. The native service finishes it. */
export function registerRecordingTask(): void {
  AppRegistry.registerHeadlessTask(RECORDING_TASK_NAME, () => () => new Promise(() => {}));
}

export function hasSilencedClient(): boolean {
  return Platform.OS === 'android' && recordingSessionModule.hasSilencedClient();
}

export function createRecordingSession(): RecordingSession {
  let currentNotification: RecordingNotification | null = null;

  return {
    async startSession(notification) {
      const isNewSession = currentNotification === null;
      currentNotification = notification;
      if (isNewSession) await requestNotificationPermission();
      // The session may have been stopped or updated while the permission prompt was open.
      if (currentNotification === null) return;
      const { channelName, title, body } = currentNotification;
      await recordingSessionModule.start(channelName, title, body);
    },
    async stopSession() {
      currentNotification = null;
      if (Platform.OS === 'android' && AppState.currentState === 'background') {
        await new Promise((resolve) => setTimeout(resolve, BACKGROUND_STOP_DELAY_MS));
      }
      // The next meeting may have started during the delay.
      if (currentNotification === null) await recordingSessionModule.stop();
    },
    subscribe(listener) {
      const subscription = recordingSessionModule.addListener('onRecordingEvent', ({ type }) =>
        listener(type),
      );
      return () => subscription.remove();
    },
  };
}
