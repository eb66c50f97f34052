export const paywall = {
  title: 'Keep every meeting in two languages',
  reason: {
    freeAvailable: 'Your first meeting is free. Subscribe for the rest.',
    freeUsed: 'You’ve used your free meeting.',
    expired: 'Your plan has ended. Your meetings stay readable.',
    active: 'Tolka Pro is active',
  },
  meetings: {
    title: 'Unlimited meetings',
    limits: 'Up to {{meetingHours}} hours each, {{dailyHours}} hours a day',
    limitsUnknown: 'Up to {{meetingHours}} hours each, within a daily limit',
  },
  translation: {
    title: 'Live translation',
    languages: '中文, English and Tiếng Việt',
  },
  summaries: {
    title: 'Summaries and export',
    limits: 'Markdown, and {{summaryCount}} summaries a day',
    limitsUnknown: 'Topics, points and Markdown',
  },
  planName: 'Tolka Pro',
  renewal: 'Renews until you cancel',
  period: {
    week: 'per week',
    month: 'per month',
    year: 'per year',
  },
  loadingPrice: 'Getting the price…',
  subscribe: 'Subscribe',
  restore: 'Restore',
  outcome: {
    pending:
      'Your purchase is waiting for approval. The plan starts as soon as the store confirms it.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    nothingToRestore: 'This store account has no active plan to restore.',
  },
} as const;
