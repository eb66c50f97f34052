import type { notification as english } from '../en/notification';

export const notification: typeof english = {
  channelName: 'Cuộc họp đang diễn ra',
  recordingTitle: 'Tolka đang nghe',
  pausedTitle: 'Cuộc họp đã tạm dừng',
  body: 'Chạm để quay lại cuộc họp.',
};
