import type { Translation } from '../../types';
import type { paywall as en } from '../en/paywall';

export const paywall: Translation<typeof en> = {
  title: '每场会议，都有双语记录',
  reason: {
    freeAvailable: '首场会议免费，之后的会议需要订阅。',
    freeUsed: '你的免费会议已用完。',
    expired: '你的订阅已到期，已有的会议仍可查看。',
    active: 'Tolka Pro 已开通',
  },
  meetings: {
    title: '会议场次不限',
    limits: '每场最长 {{meetingHours}} 小时，每天最多 {{dailyHours}} 小时',
    limitsUnknown: '每场最长 {{meetingHours}} 小时，每天设有上限',
  },
  translation: {
    title: '实时翻译',
    languages: '中文、English 和 Tiếng Việt',
  },
  summaries: {
    title: '摘要与导出',
    limits: '可导出 Markdown，每天 {{summaryCount}} 份摘要',
    limitsUnknown: '议题、要点和 Markdown',
  },
  planName: 'Tolka Pro',
  renewal: '自动续订，可随时取消',
  period: {
    week: '/ 周',
    month: '/ 月',
    year: '/ 年',
  },
  loadingPrice: '正在获取价格…',
  subscribe: '订阅',
  restore: '恢复购买',
  outcome: {
    pending: '购买正在等待批准，商店确认后订阅即会生效。',
    cancelled: '已取消购买，未产生费用。',
    nothingToRestore: '此商店账号没有可恢复的有效订阅。',
  },
};
