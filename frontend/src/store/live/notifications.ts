import { i18n } from '../../i18n/i18n';
import type { RecordingNotification } from '../../types/services';

export function createNotification(
  titleKey: 'recordingTitle' | 'pausedTitle',
): RecordingNotification {
  return {
    channelName: i18n.t('notification.channelName'),
    title: i18n.t(`notification.${titleKey}`),
    body: i18n.t('notification.body'),
  };
}
