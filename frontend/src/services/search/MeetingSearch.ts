import type { Meeting, Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { throwIfCancelled } from '../api/errors';
import type { Repositories } from '../storage/createRepositories';
import { containsQuery, foldQuery, foldText, getSegmentTexts, joinSegmentTexts } from './matching';

export interface SearchMatch {
  field: 'title' | 'original' | 'translation' | 'summary';
  text: string;
  segmentIndex: number | null;
}

export interface MeetingSearchResult {
  meetingId: string;
  /** The number of matching transcript lines and summary lines, plus 1 for the title. */
  matchCount: number;
  /** The first few matches: the title, then the transcript, then the summary. */
  matches: SearchMatch[];
}

export interface SearchRequest {
  uid: string;
  meetings: readonly Meeting[];
  query: string;
  signal: AbortSignal;
  /** Receives the results so far, while a long search continues. */
  onProgress?: (results: MeetingSearchResult[]) => void;
}

/** A meeting's searchable text. Folded text has one line per segment or summary line. */
interface FoldedMeeting {
  pages: { pageNumber: number; foldedText: string }[];
  summaryLines: SearchMatch[];
  foldedSummary: string;
}

const MAX_MATCHES_PER_MEETING = 3;
/** At most 48 MB of UTF-16. Meetings beyond it are read from storage on each search. */
const MAX_CACHED_CHARACTERS = 24_000_000;
/** Half a frame: the longest that a search runs before it lets input and rendering run. */
const TIME_SLICE_MS = 8;
const PROGRESS_INTERVAL_MS = 150;

/** Returns the numbers of the lines of `foldedText` that contain `foldedQuery`. */
function findMatchingLines(foldedText: string, foldedQuery: string): number[] {
  if (!foldedText.includes(foldedQuery)) return [];
  return foldedText
    .split('\n')
    .flatMap((line, lineNumber) => (line.includes(foldedQuery) ? [lineNumber] : []));
}

function listSummaryLines(record: SummaryRecord | null): SearchMatch[] {
  return Object.values(record?.byLang ?? {})
    .flatMap(({ topics, actionItems = [] }) => [
      ...topics.flatMap(({ title, points }) => [title, ...points]),
      ...actionItems.map(({ text, owner, dueDate }) =>
        [text, owner, dueDate].filter(Boolean).join(' · '),
      ),
    ])
    .map((text) => ({ field: 'summary', text: text.replace(/\s/g, ' '), segmentIndex: null }));
}

function toSegmentMatch(segment: Segment, foldedQuery: string): SearchMatch {
  const text =
    getSegmentTexts(segment).find((candidate) => containsQuery(candidate, foldedQuery)) ??
    segment.originalText;
  const field = text === segment.originalText ? 'original' : 'translation';
  return { field, text, segmentIndex: segment.index };
}

function countCachedCharacters({ pages, foldedSummary }: FoldedMeeting): number {
  return pages.reduce((sum, page) => sum + page.foldedText.length, 2 * foldedSummary.length);
}

/** Returns a function to await between units of work. It yields, and rejects once aborted. */
function createCheckpoint(signal: AbortSignal): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfCancelled(signal);
  };
}

/** Searches stored meetings, and caches their folded text between keystrokes. */
export class MeetingSearch {
  private readonly cache = new Map<string, FoldedMeeting>();
  private cachedCharacterCount = 0;
  /** Changes on each invalidation, so that text read before one is not cached after it. */
  private cacheVersion = 0;

  constructor(private readonly repositories: Repositories) {}

  async findMeetings(request: SearchRequest): Promise<MeetingSearchResult[]> {
    const { uid, meetings, query, signal, onProgress } = request;
    const foldedQuery = foldQuery(query);
    if (foldedQuery === '') return [];

    const checkpoint = createCheckpoint(signal);
    const pagesByMeeting = await this.repositories.segments.listPagesByMeeting(uid);
    const results: MeetingSearchResult[] = [];
    let reportedCount = 0;
    let reportedAtMs = Date.now();
    for (const meeting of meetings) {
      const folded =
        this.cache.get(meeting.id) ??
        (await this.foldMeeting(uid, meeting.id, pagesByMeeting.get(meeting.id) ?? [], checkpoint));
      const result = await this.matchMeeting(uid, meeting, folded, foldedQuery);
      if (result.matchCount > 0) results.push(result);
      await checkpoint();
      if (results.length > reportedCount && Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
        onProgress?.([...results]);
        reportedCount = results.length;
        reportedAtMs = Date.now();
      }
    }
    return results;
  }

  invalidateMeeting(meetingId: string): void {
    const folded = this.cache.get(meetingId);
    if (folded) this.cachedCharacterCount -= countCachedCharacters(folded);
    this.cache.delete(meetingId);
    this.cacheVersion += 1;
  }

  clearCache(): void {
    this.cache.clear();
    this.cachedCharacterCount = 0;
    this.cacheVersion += 1;
  }

  private async foldMeeting(
    uid: string,
    meetingId: string,
    pageNumbers: number[],
    checkpoint: () => Promise<void>,
  ): Promise<FoldedMeeting> {
    const startVersion = this.cacheVersion;
    const pages: FoldedMeeting['pages'] = [];
    for (const pageNumber of pageNumbers) {
      const segments = await this.repositories.segments.loadPage(uid, meetingId, pageNumber);
      pages.push({ pageNumber, foldedText: foldText(segments.map(joinSegmentTexts).join('\n')) });
      await checkpoint();
    }
    const summaryRecord = await this.repositories.summaries.loadRecord(uid, meetingId);
    const summaryLines = listSummaryLines(summaryRecord);
    const foldedSummary = foldText(summaryLines.map(({ text }) => text).join('\n'));

    const folded = { pages, summaryLines, foldedSummary };
    const characterCount = this.cachedCharacterCount + countCachedCharacters(folded);
    const isCurrent = this.cacheVersion === startVersion && !this.cache.has(meetingId);
    if (isCurrent && characterCount <= MAX_CACHED_CHARACTERS) {
      this.cache.set(meetingId, folded);
      this.cachedCharacterCount = characterCount;
    }
    return folded;
  }

  private async matchMeeting(
    uid: string,
    meeting: Meeting,
    folded: FoldedMeeting,
    foldedQuery: string,
  ): Promise<MeetingSearchResult> {
    const matches: SearchMatch[] = containsQuery(meeting.title, foldedQuery)
      ? [{ field: 'title', text: meeting.title, segmentIndex: null }]
      : [];
    let matchCount = matches.length;

    for (const { pageNumber, foldedText } of folded.pages) {
      const lineNumbers = findMatchingLines(foldedText, foldedQuery);
      matchCount += lineNumbers.length;
      const shownLineNumbers = lineNumbers.slice(0, MAX_MATCHES_PER_MEETING - matches.length);
      if (shownLineNumbers.length === 0) continue;
      const segments = await this.repositories.segments.loadPage(uid, meeting.id, pageNumber);
      const shownSegments = shownLineNumbers.flatMap((lineNumber) => segments[lineNumber] ?? []);
      matches.push(...shownSegments.map((segment) => toSegmentMatch(segment, foldedQuery)));
    }

    const summaryMatches = findMatchingLines(folded.foldedSummary, foldedQuery).flatMap(
      (lineNumber) => folded.summaryLines[lineNumber] ?? [],
    );
    return {
      meetingId: meeting.id,
      matchCount: matchCount + summaryMatches.length,
      matches: [...matches, ...summaryMatches].slice(0, MAX_MATCHES_PER_MEETING),
    };
  }
}
