import { useEffect, useState } from 'react';

import type { MeetingSearchResult } from '../services/search/MeetingSearch';
import { endSearch, searchMeetings } from '../store/search/thunks';
import { useAppDispatch } from './useAppStore';

const DEBOUNCE_MS = 150;

interface SearchState {
  /** The query that `results` belong to, which trails the typed one. */
  query: string;
  results: MeetingSearchResult[];
  isComplete: boolean;
  hasFailed: boolean;
}

interface MeetingSearch extends SearchState {
  retry: () => void;
}

const INITIAL_STATE: SearchState = { query: '', results: [], isComplete: false, hasFailed: false };

/** Searches as `query` changes, and again each time `isActive` turns true. */
export function useMeetingSearch(query: string, isActive: boolean): MeetingSearch {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const updateSearch = (changes: Partial<SearchState>): void => {
      if (!controller.signal.aborted) setSearch({ ...INITIAL_STATE, query, ...changes });
    };
    const showProgress = (results: MeetingSearchResult[]): void => {
      if (controller.signal.aborted) return;
      // A repeated search keeps its complete results, and so the scroll position, until it ends.
      setSearch((current) =>
        current.isComplete && current.query === query
          ? current
          : { ...INITIAL_STATE, query, results },
      );
    };
    const timer = setTimeout(() => {
      dispatch(searchMeetings(query, controller.signal, showProgress))
        .then((results) => updateSearch({ results, isComplete: true }))
        .catch(() => updateSearch({ hasFailed: true }));
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, query, isActive, attemptCount]);

  useEffect(() => () => void dispatch(endSearch()), [dispatch]);

  return {
    ...search,
    isComplete: search.isComplete && search.query === query,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
