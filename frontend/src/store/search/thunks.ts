import type { MeetingSearchResult } from '../../services/search/MeetingSearch';
import { requireUid } from '../auth/selectors';
import { selectMeetings } from '../meetings/selectors';
import type { AppThunk } from '../types';

/** Resolves to the matching meetings, newest first. Rejects with `cancelled` once aborted. */
export function searchMeetings(
  query: string,
  signal: AbortSignal,
  onProgress?: (results: MeetingSearchResult[]) => void,
): AppThunk<Promise<MeetingSearchResult[]>> {
  return async (_dispatch, getState, { search }) => {
    const uid = requireUid(getState());
    const meetings = selectMeetings(getState());
    return search.findMeetings({ uid, meetings, query, signal, onProgress });
  };
}

/** Frees the text that is cached between keystrokes. */
export function endSearch(): AppThunk {
  return (_dispatch, _getState, { search }) => search.cache.clear();
}
