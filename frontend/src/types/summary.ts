import type { Lang } from './language';

export interface Topic {
  title: string;
  points: string[];
  /** The index of the segment where the topic starts. */
  segmentIndex?: number | null;
}

export interface ActionItem {
  /** The same in every language of a summary. */
  id: string;
  text: string;
  owner: string | null;
  dueDate: string | null;
  segmentIndex: number | null;
}

export interface Summary {
  meetingId: string;
  lang: Lang;
  topics: Topic[];
  actionItems?: ActionItem[];
  generatedAt: string;
  model: string;
}

/** Everything stored about one meeting's summary. */
export interface SummaryRecord {
  byLang: Partial<Record<Lang, Summary>>;
  completedActionIds?: string[];
  /** True when a line was corrected after the summary was made. */
  isOutdated?: boolean;
}
