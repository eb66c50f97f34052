import type { Lang } from '../../src/types/language';

export type LocalizedText = Record<Lang, string>;

export interface ScriptLine {
  text: LocalizedText;
  /** A fixed language, or the side of the meeting's current pair that speaks the line. */
  speaker: Lang | 'source' | 'target';
  /** Makes the final arrive as it does after a processor failure. */
  failure?: 'transcription' | 'translation';
}

export interface ScriptTopic {
  title: LocalizedText;
  points: LocalizedText[];
  lineIndex: number;
}

export interface ScriptAction {
  text: LocalizedText;
  owner: LocalizedText | null;
  dueDate: LocalizedText | null;
  lineIndex: number;
}

function localize(en: string, vi: string, zh: string): LocalizedText {
  return { en, vi, zh };
}

export const SCRIPT_LINES: ScriptLine[] = [
  { speaker: 'source', text: localize('Hello team.', 'Chào cả nhóm.', '大家好。') },
  {
    speaker: 'source',
    text: localize(
      'Can you hold the price at 5,000 units?',
      'Anh có thể giữ giá này cho 5.000 chiếc không?',
      '订五千件的话，能保持这个价格吗？',
    ),
  },
  {
    speaker: 'target',
    text: localize(
      'Yes, if you pay a 30% deposit this week.',
      'Được, nếu bên chị đặt cọc 30% trong tuần này.',
      '可以，只要你们本周付30%的定金。',
    ),
  },
  {
    speaker: 'source',
    text: localize(
      'That works. When can the samples ship?',
      'Vậy được. Khi nào có thể gửi hàng mẫu?',
      '没问题。样品什么时候能发货？',
    ),
  },
  {
    speaker: 'target',
    text: localize(
      'Next Friday, before the factory closes for Tết.',
      'Thứ Sáu tuần sau, trước khi nhà máy nghỉ Tết.',
      '下周五，在工厂春节放假之前。',
    ),
  },
  {
    speaker: 'source',
    text: localize(
      'Please send the tracking number that day.',
      'Vui lòng gửi mã vận đơn trong ngày hôm đó.',
      '请当天把快递单号发过来。',
    ),
  },
  {
    speaker: 'target',
    text: localize(
      'The defect rate for this batch is 1.2%.',
      'Tỷ lệ lỗi của lô hàng này là 1,2%.',
      '这批货的不良率是百分之一点二。',
    ),
  },
  {
    speaker: 'source',
    text: localize(
      'Which line did the defects come from?',
      'Hàng lỗi đến từ dây chuyền nào?',
      '这些不良品来自哪条生产线？',
    ),
  },
  {
    speaker: 'target',
    text: localize(
      'Mostly line two. The mould has been replaced.',
      'Chủ yếu là dây chuyền số hai. Khuôn đã được thay.',
      '主要是二号线，模具已经换过了。',
    ),
  },
  {
    speaker: 'source',
    text: localize('Thank you, everyone.', 'Cảm ơn mọi người.', '谢谢大家。'),
  },
];

export const SCRIPT_TOPICS: ScriptTopic[] = [
  {
    title: localize('Unit price', 'Đơn giá', '单价'),
    points: [
      localize(
        'The price holds for an order of 5,000 units.',
        'Giá được giữ nguyên cho đơn hàng 5.000 chiếc.',
        '订购五千件时价格不变。',
      ),
      localize(
        'A 30% deposit is due this week.',
        'Cần đặt cọc 30% trong tuần này.',
        '本周需支付30%的定金。',
      ),
    ],
    lineIndex: 1,
  },
  {
    title: localize('Samples', 'Hàng mẫu', '样品'),
    points: [
      localize(
        'Samples ship next Friday, before the factory closes for Tết.',
        'Hàng mẫu được gửi vào thứ Sáu tuần sau, trước khi nhà máy nghỉ Tết.',
        '样品下周五发货，赶在工厂春节放假之前。',
      ),
    ],
    lineIndex: 3,
  },
];

export const SCRIPT_ACTIONS: ScriptAction[] = [
  {
    text: localize('Pay the 30% deposit', 'Đặt cọc 30%', '支付30%的定金'),
    owner: localize('Buyer', 'Bên mua', '买方'),
    dueDate: localize('this week', 'tuần này', '本周'),
    lineIndex: 2,
  },
  {
    text: localize('Send the tracking number', 'Gửi mã vận đơn', '发送快递单号'),
    owner: null,
    dueDate: null,
    lineIndex: 5,
  },
];
