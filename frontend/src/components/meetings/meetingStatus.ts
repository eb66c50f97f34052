import type { ColorName } from '../../styles/colors';
import type { Meeting, MeetingStatus } from '../../types/meeting';
import type { IconName } from '../common/Icon';

/** The stored status, refined by what the meeting is waiting for. */
export type DisplayStatus = MeetingStatus | 'transcribing' | 'waitingForConnection';

export const STATUS_APPEARANCE: Record<DisplayStatus, { icon: IconName; color: ColorName }> = {
  live: { icon: 'radio-button-on', color: 'error' },
  paused: { icon: 'pause-circle', color: 'warning' },
  transcribing: { icon: 'sync', color: 'primary' },
  waitingForConnection: { icon: 'cloud-offline-outline', color: 'warning' },
  ended: { icon: 'remove-circle-outline', color: 'textMuted' },
  summarizing: { icon: 'sparkles', color: 'primary' },
  summarized: { icon: 'checkmark-circle', color: 'success' },
  summaryFailed: { icon: 'alert-circle', color: 'error' },
};

export function getDisplayStatus(meeting: Meeting, isOnline: boolean): DisplayStatus {
  const needsServer = meeting.hasPendingAudio || meeting.status === 'summarizing';
  if (needsServer && !isOnline) return 'waitingForConnection';
  return meeting.hasPendingAudio ? 'transcribing' : meeting.status;
}
