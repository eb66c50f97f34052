import { format } from 'date-fns/format';

import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { Meeting, MeetingStatus, Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { hasSpeech, truncateText } from '../../utils/text';

/**
 * Derives an index entry from a meeting's other records, so that the meeting can still be read,
 * exported and deleted when its own entry is lost.
 */
export function rebuildMeeting(
  meetingId: string,
  segments: readonly Segment[],
  summaryRecord: SummaryRecord | null,
): Meeting {
  const firstSegment = segments.find(hasSpeech);
  const [summary] = Object.values(summaryRecord?.byLang ?? {});
  const date = summary?.generatedAt ?? new Date().toISOString();
  const title =
    summary?.topics[0]?.title || firstSegment?.originalText || format(date, 'yyyy-MM-dd');
  const targetLang = firstSegment?.targetLang ?? 'vi';
  const statusWithoutSummary: MeetingStatus = firstSegment ? 'summaryFailed' : 'ended';
  return {
    id: meetingId,
    title: truncateText(title, MAX_TITLE_LENGTH),
    createdAt: date,
    endedAt: date,
    durationSec: Math.ceil((segments.at(-1)?.endMs ?? 0) / 1000),
    sourceLang: firstSegment?.spokenLang ?? (targetLang === 'en' ? 'vi' : 'en'),
    targetLang,
    status: summary ? 'summarized' : statusWithoutSummary,
    hasPendingAudio: false,
    gaps: [],
  };
}
