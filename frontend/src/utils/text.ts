import type { Lang } from '../types/language';
import type { Segment } from '../types/meeting';
import type { ActionItem } from '../types/summary';

// Excludes a single space between words, which needs no replacement.
const IRREGULAR_WHITESPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** Returns the segment's text in `lang`, or null if it has none in that language. */
export function getTextInLang(segment: Segment, lang: Lang): string | null {
  if (segment.spokenLang === lang) return segment.originalText || null;
  if (segment.targetLang === lang && segment.translatedText) return segment.translatedText;
  return segment.extraTranslations?.[lang] ?? null;
}

/** False for a final that the processor rejected. */
export function hasSpeech(segment: Segment): boolean {
  return segment.originalText !== '';
}

/** True if the translation failed, or was removed by a correction. */
export function lacksTranslation(segment: Segment): boolean {
  return hasSpeech(segment) && segment.translatedText === '';
}

export function formatActionItem({ text, owner, dueDate }: ActionItem): string {
  return [text, owner, dueDate].filter(Boolean).join(' · ');
}

/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
