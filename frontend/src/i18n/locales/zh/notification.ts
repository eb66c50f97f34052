import type { notification as english } from '../en/notification';

export const notification: typeof english = {
  channelName: '进行中的会议',
  recordingTitle: 'Tolka 正在收音',
  pausedTitle: '会议已暂停',
  body: '点按即可返回会议。',
};
