import type { Meeting, Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { formatActionItem, toSingleLine } from '../../utils/text';
import { throwIfCancelled } from '../api/errors';
import type { Repositories } from '../storage/createRepositories';
import { type FoldedMeeting, FoldedTextCache } from './FoldedTextCache';
import { containsQuery, foldQuery, foldSegments, foldText, getSegmentTexts } from './matching';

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

interface SearchContext {
  uid: string;
  foldedQuery: string;
  pagesByMeeting: Map<string, number[]>;
  /** Awaited between units of work. It yields to the event loop, and rejects once aborted. */
  checkpoint: () => Promise<void>;
}

type Matches = Pick<MeetingSearchResult, 'matchCount' | 'matches'>;

const MAX_MATCHES_PER_MEETING = 3;
/** Half a frame: how long a search runs before it lets input and rendering run. */
const TIME_SLICE_MS = 8;
const PROGRESS_INTERVAL_MS = 100;

function createCheckpoint(signal: AbortSignal): SearchContext['checkpoint'] {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfCancelled(signal);
  };
}

/** Returns the numbers of the lines of `foldedText` that contain `foldedQuery`. */
function findMatchingLines(foldedText: string, foldedQuery: string): number[] {
  if (!foldedText.includes(foldedQuery)) return [];
  const lineNumbers: number[] = [];
  foldedText.split('\n').forEach((line, lineNumber) => {
    if (line.includes(foldedQuery)) lineNumbers.push(lineNumber);
  });
  return lineNumbers;
}

function listSummaryLines(record: SummaryRecord | null): string[] {
  return Object.values(record?.byLang ?? {})
    .flatMap(({ topics, actionItems = [] }) => [
      ...topics.flatMap(({ title, points }) => [title, ...points]),
      ...actionItems.map(formatActionItem),
    ])
    .map(toSingleLine);
}

function toSegmentMatch(segment: Segment, foldedQuery: string): SearchMatch {
  const text =
    getSegmentTexts(segment).find((candidate) => containsQuery(candidate, foldedQuery)) ??
    segment.originalText;
  const field = text === segment.originalText ? 'original' : 'translation';
  return { field, text, segmentIndex: segment.index };
}

/** Searches stored meetings in time slices, and caches their folded text between keystrokes. */
export class MeetingSearch {
  readonly cache = new FoldedTextCache();

  constructor(private readonly repositories: Repositories) {}

  async findMeetings(request: SearchRequest): Promise<MeetingSearchResult[]> {
    const { uid, meetings, query, signal, onProgress } = request;
    const foldedQuery = foldQuery(query);
    if (foldedQuery === '') return [];

    const checkpoint = createCheckpoint(signal);
    const pagesByMeeting = await this.repositories.segments.listPagesByMeeting(uid);
    const context = { uid, foldedQuery, pagesByMeeting, checkpoint };
    const results: MeetingSearchResult[] = [];
    let reportedCount = 0;
    let reportedAtMs = Date.now();
    for (const meeting of meetings) {
      const result = await this.matchMeeting(meeting, context);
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

  private async matchMeeting(
    { id: meetingId, title }: Meeting,
    context: SearchContext,
  ): Promise<MeetingSearchResult> {
    const titleMatches: SearchMatch[] = containsQuery(title, context.foldedQuery)
      ? [{ field: 'title', text: title, segmentIndex: null }]
      : [];
    const { matchCount, matches } = await this.matchContent(meetingId, context);
    return {
      meetingId,
      matchCount: titleMatches.length + matchCount,
      matches: [...titleMatches, ...matches].slice(0, MAX_MATCHES_PER_MEETING),
    };
  }

  private async matchContent(meetingId: string, context: SearchContext): Promise<Matches> {
    const entry = this.cache.getEntry(meetingId);
    if (entry.absentQuery !== null && context.foldedQuery.includes(entry.absentQuery)) {
      return { matchCount: 0, matches: [] };
    }
    const text = entry.text ?? (await this.loadFoldedText(meetingId, context));
    this.cache.storeText(meetingId, entry, text);

    const transcript = await this.matchTranscript(meetingId, text, context);
    const summaryMatches = findMatchingLines(text.foldedSummary, context.foldedQuery)
      .flatMap((lineNumber) => text.summaryLines[lineNumber] ?? [])
      .map((line): SearchMatch => ({ field: 'summary', text: line, segmentIndex: null }));
    const matchCount = transcript.matchCount + summaryMatches.length;
    if (matchCount === 0) entry.absentQuery = context.foldedQuery;
    return { matchCount, matches: [...transcript.matches, ...summaryMatches] };
  }

  /** Counts in the folded text, and reads only the pages of the matches that are returned. */
  private async matchTranscript(
    meetingId: string,
    text: FoldedMeeting,
    { uid, foldedQuery }: SearchContext,
  ): Promise<Matches> {
    const matches: SearchMatch[] = [];
    let matchCount = 0;
    for (const { pageNumber, foldedText } of text.pages) {
      const lineNumbers = findMatchingLines(foldedText, foldedQuery);
      matchCount += lineNumbers.length;
      const returnedLineNumbers = lineNumbers.slice(0, MAX_MATCHES_PER_MEETING - matches.length);
      if (returnedLineNumbers.length === 0) continue;
      const page = await this.repositories.segments.loadPage(uid, meetingId, pageNumber);
      const segments = returnedLineNumbers.flatMap((lineNumber) => page[lineNumber] ?? []);
      matches.push(...segments.map((segment) => toSegmentMatch(segment, foldedQuery)));
    }
    return { matchCount, matches };
  }

  private async loadFoldedText(meetingId: string, context: SearchContext): Promise<FoldedMeeting> {
    const { uid, pagesByMeeting, checkpoint } = context;
    const pages: FoldedMeeting['pages'] = [];
    for (const pageNumber of pagesByMeeting.get(meetingId) ?? []) {
      const segments = await this.repositories.segments.loadPage(uid, meetingId, pageNumber);
      pages.push({ pageNumber, foldedText: foldSegments(segments) });
      await checkpoint();
    }
    const summaryRecord = await this.repositories.summaries.loadRecord(uid, meetingId);
    const summaryLines = listSummaryLines(summaryRecord);
    return { pages, summaryLines, foldedSummary: foldText(summaryLines.join('\n')) };
  }
}
