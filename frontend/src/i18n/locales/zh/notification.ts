import type { Translation } from '../../types';
import type { notification as en } from '../en/notification';

export const notification: Translation<typeof en> = {
  channelName: '进行中的会议',
  recordingTitle: 'Tolka 正在收音',
  pausedTitle: '会议已暂停',
  body: '点按即可返回会议。',
};
