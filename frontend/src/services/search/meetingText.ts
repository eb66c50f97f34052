/** A meeting's searchable text as one string, which is compact to cache and quick to scan. */
import type { Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { formatActionItem } from '../../utils/text';
import { getSegmentTexts } from './matching';

export interface MeetingText {
  /** One line per segment, then one per topic title, point and action item of each summary. */
  text: string;
  segmentIndexes: number[];
}

export interface SearchMatch {
  field: 'title' | 'original' | 'translation' | 'summary';
  text: string;
  segmentIndex: number | null;
}

export interface LineMatches {
  matchCount: number;
  matches: SearchMatch[];
}

// Control characters, which no query contains, so no match spans two texts.
const LINE_SEPARATOR = '\u001e';
const FIELD_SEPARATOR = '\u001f';

function listSummaryLines(record: SummaryRecord | null): string[] {
  return Object.values(record?.byLang ?? {}).flatMap(({ topics, actionItems = [] }) => [
    ...topics.flatMap(({ title, points }) => [title, ...points]),
    ...actionItems.map(formatActionItem),
  ]);
}

export function buildMeetingText(segments: Segment[], record: SummaryRecord | null): MeetingText {
  const segmentLines = segments.map((segment) => getSegmentTexts(segment).join(FIELD_SEPARATOR));
  return {
    text: [...segmentLines, ...listSummaryLines(record)].join(LINE_SEPARATOR),
    segmentIndexes: segments.map(({ index }) => index),
  };
}

/** `match` extends from the query to the end of its line. */
function toSearchMatch({ text, segmentIndexes }: MeetingText, match: RegExpExecArray): SearchMatch {
  const precedingLines = text.slice(0, match.index).split(LINE_SEPARATOR);
  const lineStart = precedingLines.pop() ?? '';
  const fieldPosition = lineStart.split(FIELD_SEPARATOR).length - 1;
  const fieldText = (lineStart + match[0]).split(FIELD_SEPARATOR)[fieldPosition] ?? '';
  const segmentIndex = segmentIndexes[precedingLines.length];
  if (segmentIndex === undefined) return { field: 'summary', text: fieldText, segmentIndex: null };
  return { field: fieldPosition === 0 ? 'original' : 'translation', text: fieldText, segmentIndex };
}

/** Extends `pattern` to the end of the line, so that each line matches at most once. */
export function toLinePattern(pattern: RegExp): RegExp {
  return new RegExp(`${pattern.source}[^${LINE_SEPARATOR}]*`, 'g');
}

/** Counts the lines that match `linePattern`, and returns the first `maxMatchCount` of them. */
export function findMatchingLines(
  meetingText: MeetingText,
  linePattern: RegExp,
  maxMatchCount: number,
): LineMatches {
  const matches = [...meetingText.text.matchAll(linePattern)];
  return {
    matchCount: matches.length,
    matches: matches.slice(0, maxMatchCount).map((match) => toSearchMatch(meetingText, match)),
  };
}
