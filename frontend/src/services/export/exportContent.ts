/** The wording that the Markdown file and the plain-text summary share. */
import { format } from 'date-fns/format';

import { type Lang, LANGUAGE_NAMES } from '../../types/language';
import type { AudioGap, Meeting, Segment } from '../../types/meeting';
import type { Summary } from '../../types/summary';
import { hasSpeech } from '../../utils/text';
import { EXPORT_LABELS } from './labels';

export interface ExportContent {
  meeting: Meeting;
  segments: readonly Segment[];
  summary: Summary | null;
  completedActionIds: readonly string[];
  /** The language of the labels. */
  lang: Lang;
}

/** Formats `mm:ss`; minutes keep counting past an hour. */
export function formatTimestamp(timeMs: number): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(2, '0');
  return `${minutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  if (minutes === 0) return `${Math.floor(durationSec)} s`;
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatMeetingDetails(meeting: Meeting): string {
  return [
    format(new Date(meeting.createdAt), 'yyyy-MM-dd HH:mm'),
    formatDuration(meeting.durationSec),
    `${LANGUAGE_NAMES[meeting.sourceLang]} → ${LANGUAGE_NAMES[meeting.targetLang]}`,
  ].join(' · ');
}

/** Names the dropped audio and the rejected utterances; null if everything was captured. */
export function formatNotCapturedNote({ meeting, segments, lang }: ExportContent): string | null {
  const ranges: AudioGap[] = [...meeting.gaps, ...segments.filter((item) => !hasSpeech(item))];
  if (ranges.length === 0) return null;
  const times = ranges
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ startMs, endMs }) => `${formatTimestamp(startMs)}–${formatTimestamp(endMs)}`);
  return EXPORT_LABELS[lang].notCaptured + times.join(', ');
}
