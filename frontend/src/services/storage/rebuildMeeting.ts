import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { Meeting, Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { hasSpeech, truncateText } from '../../utils/text';

/**
 * Derives an index entry from a meeting's other records, so that a lost entry does not hide its
 * transcript. Returns null if the meeting has no speech.
 */
export function rebuildMeeting(
  segments: readonly Segment[],
  summaryRecord: SummaryRecord | null,
): Meeting | null {
  const firstSegment = segments.find(hasSpeech);
  if (!firstSegment) return null;

  const { meetingId, originalText, spokenLang, targetLang } = firstSegment;
  const [summary] = Object.values(summaryRecord?.byLang ?? {});
  const date = summary?.generatedAt ?? new Date().toISOString();
  const fallbackSourceLang = targetLang === 'en' ? 'vi' : 'en';
  return {
    id: meetingId,
    title: truncateText(summary?.topics[0]?.title || originalText, MAX_TITLE_LENGTH),
    createdAt: date,
    endedAt: date,
    durationSec: Math.ceil((segments.at(-1) ?? firstSegment).endMs / 1000),
    sourceLang: spokenLang ?? fallbackSourceLang,
    targetLang,
    status: summary ? 'summarized' : 'summaryFailed',
    hasPendingAudio: false,
    gaps: [],
  };
}
