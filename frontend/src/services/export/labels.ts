import type { Lang } from '../../types/language';

export interface ExportLabels {
  actionItems: string;
  noSummary: string;
  /** Followed by the time ranges. */
  notCaptured: string;
  notTranscribed: string;
  notTranslated: string;
}

/** An export is worded in the language of its summary, not that of the interface. */
export const EXPORT_LABELS: Record<Lang, ExportLabels> = {
  en: {
    actionItems: 'Action items',
    noSummary: 'This meeting has no summary.',
    notCaptured: 'Part of this meeting was not captured: ',
    notTranscribed: '(Couldn’t transcribe this part)',
    notTranslated: '(not translated)',
  },
  zh: {
    actionItems: '待办事项',
    noSummary: '本场会议没有摘要。',
    notCaptured: '本场会议有部分内容未能录下：',
    notTranscribed: '（这部分未能转写）',
    notTranslated: '（未翻译）',
  },
  vi: {
    actionItems: 'Việc cần làm',
    noSummary: 'Cuộc họp này không có bản tóm tắt.',
    notCaptured: 'Một phần cuộc họp không được ghi lại: ',
    notTranscribed: '(Không chép lời được đoạn này)',
    notTranslated: '(chưa dịch)',
  },
};
