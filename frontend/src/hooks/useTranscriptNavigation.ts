import { useDeferredValue, useMemo, useState } from 'react';

import { findMatchingSegments } from '../services/search/matching';
import { selectSegments } from '../store/transcripts/selectors';
import type { Segment } from '../types/meeting';
import { filterBookmarked } from '../utils/transcriptItems';
import { useAppSelector } from './useAppStore';

export interface TranscriptNavigation {
  /** The lines that pass the bookmark filter. */
  segments: Segment[];
  isBookmarksOnly: boolean;
  setIsBookmarksOnly: (isBookmarksOnly: boolean) => void;
  /** The text of the search field, or null while the search is closed. */
  searchText: string | null;
  setSearchText: (searchText: string | null) => void;
  /** What the matches and highlights are for. It lags behind fast typing. */
  query: string;
  matchCount: number;
  /** Zero-based; -1 without matches. */
  matchPosition: number;
  /** Wraps around at both ends. */
  moveToMatch: (step: 1 | -1) => void;
  focusedSegmentIndex: number | undefined;
  /** Rises with each request, so that asking for the focused line again scrolls back to it. */
  focusRequestCount: number;
  /** Closes the search and the filter, either of which could hide the line. */
  showSegment: (segmentIndex: number) => void;
}

/** Which lines of a stored transcript are shown, which match the search, and which is focused. */
export function useTranscriptNavigation(
  meetingId: string,
  initial: { segmentIndex?: number; query?: string },
): TranscriptNavigation {
  const allSegments = useAppSelector((state) => selectSegments(state, meetingId));
  const [isBookmarksOnly, setIsBookmarksOnly] = useState(false);
  const [searchText, setSearchText] = useState(initial.query ?? null);
  const [request, setRequest] = useState({ segmentIndex: initial.segmentIndex, count: 0 });
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const query = searchText === null ? '' : deferredSearchText.trim();

  const segments = useMemo(
    () => (isBookmarksOnly ? filterBookmarked(allSegments) : allSegments),
    [allSegments, isBookmarksOnly],
  );
  const matches = useMemo(() => findMatchingSegments(segments, query), [query, segments]);
  const requestedPosition = matches.findIndex(({ index }) => index === request.segmentIndex);
  const matchPosition = matches.length === 0 ? -1 : Math.max(0, requestedPosition);

  function requestFocus(segmentIndex: number | undefined): void {
    setRequest(({ count }) => ({ segmentIndex, count: count + 1 }));
  }

  return {
    segments,
    isBookmarksOnly,
    setIsBookmarksOnly,
    searchText,
    setSearchText: (text) => {
      setSearchText(text);
      requestFocus(undefined);
    },
    query,
    matchCount: matches.length,
    matchPosition,
    moveToMatch: (step) => requestFocus(matches.at((matchPosition + step) % matches.length)?.index),
    focusedSegmentIndex: query === '' ? request.segmentIndex : matches[matchPosition]?.index,
    focusRequestCount: request.count,
    showSegment: (segmentIndex) => {
      setSearchText(null);
      setIsBookmarksOnly(false);
      requestFocus(segmentIndex);
    },
  };
}
