import type { Segment } from '../../types/meeting';
import { compileQuery } from './queryPattern';

export interface MatchRange {
  start: number;
  end: number;
}

/** Returns the original, then each translation. */
export function getSegmentTexts(segment: Segment): string[] {
  const { originalText, translatedText, extraTranslations } = segment;
  return [originalText, translatedText, ...Object.values(extraTranslations ?? {})];
}

/** Returns the ranges of `text` that match `query`, in UTF-16 offsets, without overlaps. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const pattern = compileQuery(query);
  if (!pattern?.test(text)) return [];
  return Array.from(text.matchAll(new RegExp(pattern, 'g')), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A blank query matches nothing. */
export function findMatchingSegments(segments: readonly Segment[], query: string): Segment[] {
  const pattern = compileQuery(query);
  if (!pattern) return [];
  return segments.filter((segment) => getSegmentTexts(segment).some((text) => pattern.test(text)));
}
