import type { Translation } from '../../types';
import type { common as en } from '../en/common';

export const common: Translation<typeof en> = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  delete: '删除',
  dismiss: '知道了',
  retry: '重试',
  save: '保存',
  loading: '正在加载',
  clearSearch: '清除搜索',
  openSettings: '打开设置',
  from: '源语言',
  to: '目标语言',
  readerLang: '我的语言',
  languages: { zh: '中文', en: '英语', vi: '越南语' },
  terms: '使用条款',
  privacy: '隐私政策',
  discard: {
    title: '放弃修改？',
    message: '你输入的内容尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  duration: {
    seconds: '{{seconds}} 秒',
    minutes: '{{minutes}} 分钟',
    hours: '{{hours}} 小时',
    hoursMinutes: '{{hours}} 小时 {{minutes}} 分钟',
  },
  today: '今天',
  yesterday: '昨天',
  fault: {
    title: '此页面出了问题',
    message: '你的会议记录完好无损，正在进行的录音也会继续。',
    reload: '重新加载',
  },
  storageNotice: {
    recordUnreadable: '有一条记录已损坏，无法读取。其他会议不受影响。',
    newerFormat: '部分记录来自更新版本的 Tolka，请更新应用后再打开。',
  },
};
