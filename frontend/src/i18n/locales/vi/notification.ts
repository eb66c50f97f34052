import type { Translation } from '../../types';
import type { notification as en } from '../en/notification';

export const notification: Translation<typeof en> = {
  channelName: 'Cuộc họp đang diễn ra',
  recordingTitle: 'Tolka đang nghe',
  pausedTitle: 'Cuộc họp đã tạm dừng',
  body: 'Chạm để quay lại cuộc họp.',
};
