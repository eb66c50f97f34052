import type { Translation } from '../../types';
import type { meetings as en } from '../en/meetings';

export const meetings: Translation<typeof en> = {
  title: '会议',
  start: '开始',
  empty: {
    title: '还没有会议',
    message: '把手机放在桌上，大家一边说，你一边看双语字幕。',
    firstIsFree: '首场会议免费',
  },
  status: {
    live: '正在录音',
    paused: '已暂停',
    transcribing: '正在完成转写',
    waitingForConnection: '等待网络连接',
    ended: '没有可总结的内容',
    summarizing: '正在生成摘要',
    summarized: '已生成摘要',
    summaryFailed: '摘要生成失败',
  },
  unfinished: {
    heading: '未结束的会议',
    open: '打开',
    endFirst: '请先结束这场会议，再开始新的会议',
  },
  deletion: {
    button: '删除“{{title}}”',
    title: '删除这场会议？',
    message: '“{{title}}”的记录和摘要将从这部手机上删除，且无法恢复。',
  },
  search: {
    placeholder: '搜索标题和会议记录',
    searching: '正在搜索…',
    meetingCount_other: '{{count}} 场会议',
    matchCount_other: '{{count}} 处匹配',
    noResultsTitle: '没有搜索结果',
    noResultsMessage: '没有找到与“{{query}}”匹配的内容。换个词或换种语言试试。',
    failedTitle: '无法搜索会议',
    failedMessage: '无法读取这部手机上的会议。',
    fields: {
      original: '原文',
      translation: '译文',
      summary: '摘要',
    },
  },
  new: {
    title: '新会议',
    titleField: '标题（选填）',
    sameLanguages: '请选择两种不同的语言',
    offline: '当前没有网络。你仍可开始：最多会缓存 {{minutes}} 分钟的音频，联网后再转写。',
    privacy: '音频会发送给外部服务进行转写，记录只保存在这部手机上。开始前请告知所有参会者。',
    remoteCall: '远程通话请用另一台设备外放。本机通话会占用麦克风。',
  },
  microphone: {
    title: 'Tolka 需要使用麦克风',
    message: '只有会议进行时才会收音。请在“设置”中允许使用麦克风，然后回来重试。',
  },
};
