import { CHUNK_MS, CHUNKS_PER_SECOND } from '../../config/live';
import type { AudioGap, Meeting, Segment } from '../../types/meeting';
import { type AudioChunk, findSeqRanges, getSeqEndingAt, toAudioGap } from './audioChunk';
import { mergeGaps } from './audioGaps';
import type { PendingAudio } from './PendingAudioQueue';
import type { StoredAudio } from './PendingAudioRepository';

export interface RestoredAudio {
  pendingAudio: PendingAudio;
  /** The meeting's gaps, and any untranscribed audio that storage no longer has. */
  gaps: AudioGap[];
}

function isInGap({ seq }: AudioChunk, gaps: AudioGap[]): boolean {
  return gaps.some((gap) => gap.startMs <= seq * CHUNK_MS && seq * CHUNK_MS < gap.endMs);
}

function findMissingAudio({ chunks, ackedSeq, nextSeq }: PendingAudio): AudioGap[] {
  const gaps: AudioGap[] = [];
  let expectedSeq = ackedSeq + 1;
  for (const range of [...findSeqRanges(chunks), { firstSeq: nextSeq, lastSeq: nextSeq }]) {
    if (range.firstSeq > expectedSeq) {
      gaps.push(toAudioGap({ firstSeq: expectedSeq, lastSeq: range.firstSeq - 1 }));
    }
    expectedSeq = range.lastSeq + 1;
  }
  return gaps;
}

/** Works out where a meeting continues, from records that a kill may have left at any moment. */
export function restoreAudio(
  stored: Pick<StoredAudio, 'ackedSeq' | 'rows' | 'chunks'>,
  meeting: Pick<Meeting, 'durationSec' | 'gaps'>,
  lastFinal: Pick<Segment, 'endMs'> | null,
): RestoredAudio {
  const ackedSeq = Math.max(stored.ackedSeq, getSeqEndingAt(lastFinal?.endMs ?? 0));
  const lastSeq = Math.max(
    ackedSeq,
    meeting.durationSec * CHUNKS_PER_SECOND - 1,
    ...stored.rows.map((row) => row.lastSeq),
    ...meeting.gaps.map((gap) => getSeqEndingAt(gap.endMs)),
  );
  const chunks = stored.chunks.filter(
    (chunk) => chunk.seq > ackedSeq && !isInGap(chunk, meeting.gaps),
  );
  const pendingAudio = { chunks, ackedSeq, nextSeq: lastSeq + 1 };
  return { pendingAudio, gaps: mergeGaps([...meeting.gaps, ...findMissingAudio(pendingAudio)]) };
}
