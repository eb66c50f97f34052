import { useEffect } from 'react';

import { closeTranscript, openTranscript } from '../store/transcripts/thunks';
import { useAppDispatch } from './useAppStore';

/** Keeps a meeting's segments and summaries in the store while the component is mounted. */
export function useOpenTranscript(meetingId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(openTranscript(meetingId));
    return () => dispatch(closeTranscript(meetingId));
  }, [dispatch, meetingId]);
}
