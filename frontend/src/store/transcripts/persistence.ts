import type { Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { requireUid } from '../auth/selectors';
import type { AppThunk } from '../types';
import { selectOpenTranscript } from './selectors';
import { segmentsUpdated, summaryRecordSaved } from './slice';

// Storage changes first, then the state, so the screen never shows what is not stored.

/** Returns the segments from the state if the transcript is open, and otherwise from storage. */
export function readSegments(meetingId: string): AppThunk<Promise<Segment[]>> {
  return async (_dispatch, getState, { repositories }) => {
    const transcript = selectOpenTranscript(getState(), meetingId);
    if (transcript?.status === 'loaded') return transcript.segments;
    return repositories.segments.loadSegments(requireUid(getState()), meetingId);
  };
}

export function readSummaryRecord(meetingId: string): AppThunk<Promise<SummaryRecord | null>> {
  return async (_dispatch, getState, { repositories }) =>
    repositories.summaries.loadRecord(requireUid(getState()), meetingId);
}

export function updateSegments(
  meetingId: string,
  indexes: readonly number[],
  updateSegment: (segment: Segment) => Segment,
): AppThunk<Promise<Segment[]>> {
  return async (dispatch, getState, { repositories }) => {
    const uid = requireUid(getState());
    const segments = await repositories.segments.updateSegments(
      uid,
      meetingId,
      indexes,
      updateSegment,
    );
    dispatch(segmentsUpdated({ meetingId, segments }));
    return segments;
  };
}

/** `updateRecord` returns null to leave the record as it is. Resolves to whether it changed. */
export function updateSummaryRecord(
  meetingId: string,
  updateRecord: (record: SummaryRecord | null) => SummaryRecord | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories }) => {
    const uid = requireUid(getState());
    const summaryRecord = await repositories.summaries.updateRecord(uid, meetingId, updateRecord);
    if (summaryRecord) dispatch(summaryRecordSaved({ meetingId, summaryRecord }));
    return summaryRecord !== null;
  };
}
