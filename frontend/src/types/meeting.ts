import type { Lang, LanguagePair } from './language';

export type MeetingStatus =
  'live' | 'paused' | 'ended' | 'summarizing' | 'summarized' | 'summaryFailed';

/** A range of meeting time whose audio was dropped before it was transcribed. */
export interface AudioGap {
  startMs: number;
  endMs: number;
}

export interface Meeting extends LanguagePair {
  id: string;
  title: string;
  createdAt: string;
  endedAt: string | null;
  durationSec: number;
  status: MeetingStatus;
  /** True from End until the server has transcribed all buffered audio. */
  hasPendingAudio: boolean;
  gaps: AudioGap[];
  /** The summary's topic titles, so that the list reads no summary record. */
  topicTitles?: string[];
}

export interface Segment {
  id: string;
  meetingId: string;
  index: number;
  startMs: number;
  endMs: number;
  /** Null for a fourth language. */
  spokenLang: Lang | null;
  /** Empty in a final that the processor rejected. */
  originalText: string;
  /** Empty until a failed or outdated translation is filled in. */
  translatedText: string;
  targetLang: Lang;
  isFinal: boolean;
  /** Translations into languages that neither column is in. */
  extraTranslations?: Partial<Record<Lang, string>>;
  isBookmarked?: boolean;
}

/** How far a transcript reaches. */
export type SegmentPosition = Pick<Segment, 'index' | 'endMs'>;
