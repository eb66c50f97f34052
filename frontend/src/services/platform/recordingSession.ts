import { recordingSessionModule } from '../../../modules/recording-session';
import type { RecordingSession } from '../../types/services';

export function createRecordingSession(): RecordingSession {
  return {
    startSession: ({ channelName, title, body }) =>
      recordingSessionModule.start(channelName, title, body),
    stopSession: () => recordingSessionModule.stop(),
    subscribe(listener) {
      const subscription = recordingSessionModule.addListener('onRecordingEvent', ({ type }) =>
        listener(type),
      );
      return () => subscription.remove();
    },
  };
}
