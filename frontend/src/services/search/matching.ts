import type { Segment } from '../../types/meeting';
import { toSingleLine } from '../../utils/text';

export interface MatchRange {
  start: number;
  end: number;
}

const COMBINING_MARKS = /[\u0300-\u036f]+/g;
const NON_SPACE_WHITESPACE = /[^\S ]/g;

/** Characters that NFKD leaves distinct, but that a query should not have to distinguish. */
const EQUIVALENTS: Record<string, string> = {
  đ: 'd',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '。': '.',
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes differences of case, diacritics and character width. Line breaks are kept. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character] ?? character);
}

// On Android each `normalize` and `toLowerCase` call crosses into Java, which is slow per character.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? foldText(character);
  foldedCharacters.set(character, folded);
  return folded;
}

/** The result contains no whitespace other than single spaces. */
export function foldQuery(query: string): string {
  return toSingleLine(foldText(query));
}

function toSpaces(text: string): string {
  return text.replace(NON_SPACE_WHITESPACE, ' ');
}

export function containsQuery(text: string, foldedQuery: string): boolean {
  return foldText(toSpaces(text)).includes(foldedQuery);
}

/** Returns the original, then each translation. */
export function getSegmentTexts(segment: Segment): string[] {
  const { originalText, translatedText, extraTranslations = {} } = segment;
  return [originalText, translatedText, ...Object.values(extraTranslations)];
}

/** Returns one folded line per segment. Tabs separate its texts, so no query matches across them. */
export function foldSegments(segments: readonly Segment[]): string {
  const lines = segments.map((segment) => getSegmentTexts(segment).map(toSpaces).join('\t'));
  return foldText(lines.join('\n'));
}

/** Returns the ranges of `text` that match `query`, in UTF-16 offsets, without overlaps. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === '' || !containsQuery(text, foldedQuery)) return [];

  // Folding changes lengths, so record the source range of each folded code unit.
  const sourceRanges: MatchRange[] = [];
  let foldedText = '';
  let offset = 0;
  for (const character of toSpaces(text)) {
    const foldedCharacter = foldCharacter(character);
    const range = { start: offset, end: offset + character.length };
    const previousRange = sourceRanges.at(-1);
    // A combining mark belongs to the preceding character.
    if (foldedCharacter === '' && previousRange) previousRange.end = range.end;
    for (let unit = 0; unit < foldedCharacter.length; unit += 1) sourceRanges.push(range);
    foldedText += foldedCharacter;
    offset = range.end;
  }

  const matches: MatchRange[] = [];
  let matchOffset = foldedText.indexOf(foldedQuery);
  while (matchOffset !== -1) {
    const first = sourceRanges[matchOffset];
    const last = sourceRanges[matchOffset + foldedQuery.length - 1];
    if (first && last && first.start >= (matches.at(-1)?.end ?? 0)) {
      matches.push({ start: first.start, end: last.end });
    }
    matchOffset = foldedText.indexOf(foldedQuery, matchOffset + foldedQuery.length);
  }
  return matches;
}

// Segments are immutable, so each is folded once, not on every keystroke.
const foldedSegments = new WeakMap<Segment, string>();

/** A blank query matches nothing. */
export function findMatchingSegments(segments: readonly Segment[], query: string): Segment[] {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === '') return [];

  const newSegments = segments.filter((segment) => !foldedSegments.has(segment));
  const newLines = foldSegments(newSegments).split('\n');
  newSegments.forEach((segment, position) => foldedSegments.set(segment, newLines[position] ?? ''));
  return segments.filter((segment) => foldedSegments.get(segment)?.includes(foldedQuery));
}
