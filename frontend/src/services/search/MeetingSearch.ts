import type { Meeting } from '../../types/meeting';
import { throwIfCancelled } from '../api/errors';
import type { Repositories } from '../storage/createRepositories';
import {
  buildMeetingText,
  findMatchingLines,
  type LineMatches,
  type MeetingText,
  type SearchMatch,
  toLinePattern,
} from './meetingText';
import { MeetingTextCache } from './MeetingTextCache';
import { compileQuery, normalizeQuery } from './queryPattern';

export type { SearchMatch };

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
  normalizedQuery: string;
  pattern: RegExp;
  linePattern: RegExp;
  pagesByMeeting: Map<string, number[]>;
}

const MAX_MATCHES_PER_MEETING = 3;
/** Half a frame: how long a search runs before it lets input and rendering run. */
const TIME_SLICE_MS = 8;
const PROGRESS_INTERVAL_MS = 100;

/** The result is awaited between meetings. It yields to the event loop, and rejects once aborted. */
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

/** Searches stored meetings in time slices, and caches their text between keystrokes. */
export class MeetingSearch {
  readonly cache = new MeetingTextCache();

  constructor(private readonly repositories: Repositories) {}

  async findMeetings(request: SearchRequest): Promise<MeetingSearchResult[]> {
    const { uid, meetings, query, signal, onProgress } = request;
    const pattern = compileQuery(query);
    if (!pattern) return [];

    const checkpoint = createCheckpoint(signal);
    const context: SearchContext = {
      uid,
      normalizedQuery: normalizeQuery(query),
      pattern,
      linePattern: toLinePattern(pattern),
      pagesByMeeting: await this.repositories.segments.listPagesByMeeting(uid),
    };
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
    const titleMatches: SearchMatch[] = context.pattern.test(title)
      ? [{ field: 'title', text: title, segmentIndex: null }]
      : [];
    const { matchCount, matches } = await this.matchContent(meetingId, context);
    return {
      meetingId,
      matchCount: titleMatches.length + matchCount,
      matches: [...titleMatches, ...matches].slice(0, MAX_MATCHES_PER_MEETING),
    };
  }

  private async matchContent(meetingId: string, context: SearchContext): Promise<LineMatches> {
    const { normalizedQuery, linePattern } = context;
    const entry = this.cache.getEntry(meetingId);
    if (entry.absentQuery !== null && normalizedQuery.includes(entry.absentQuery)) {
      return { matchCount: 0, matches: [] };
    }
    const meetingText = entry.meetingText ?? (await this.loadMeetingText(meetingId, context));
    this.cache.storeText(meetingId, entry, meetingText);

    const result = findMatchingLines(meetingText, linePattern, MAX_MATCHES_PER_MEETING);
    if (result.matchCount === 0) entry.absentQuery = normalizedQuery;
    return result;
  }

  private async loadMeetingText(meetingId: string, context: SearchContext): Promise<MeetingText> {
    const { uid, pagesByMeeting } = context;
    const { segments, summaries } = this.repositories;
    return buildMeetingText(
      await segments.loadSegmentsForSearch(uid, meetingId, pagesByMeeting.get(meetingId) ?? []),
      await summaries.loadRecord(uid, meetingId),
    );
  }
}
