import type { AudioGap, Segment } from '../types/meeting';

/** A transcript row. Items are the store's own objects, so unchanged rows keep their identity. */
export type TranscriptItem = Segment | AudioGap;

export function isSegment(item: TranscriptItem): item is Segment {
  return 'index' in item;
}

/** A partial and its final share a key, so the row is replaced in place. */
export function getItemKey(item: TranscriptItem): string {
  return isSegment(item) ? `segment-${item.index}` : `gap-${item.startMs}`;
}

/** Places each gap before the first segment that starts at or after it. */
export function insertGaps(segments: Segment[], gaps: AudioGap[]): TranscriptItem[] {
  const items: TranscriptItem[] = [...segments];
  for (const gap of gaps) {
    const position = items.findIndex((item) => item.startMs >= gap.startMs);
    items.splice(position === -1 ? items.length : position, 0, gap);
  }
  return items;
}

export function filterBookmarked(segments: Segment[]): Segment[] {
  return segments.filter((segment) => segment.isBookmarked);
}
