import type { Segment, SegmentPosition } from '../../types/meeting';
import { segmentTextSchema } from '../../utils/validation';
import { requireUid } from '../auth/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { completeMeeting } from '../meetings/completion';
import { selectMeetingById } from '../meetings/selectors';
import { parseInput } from '../parseInput';
import type { AppThunk } from '../types';
import {
  readSegments,
  readSummaryRecord,
  updateSegments,
  updateSummaryRecord,
} from './persistence';
import { selectTranscriptStatus } from './selectors';
import {
  faceToFaceToggled,
  finalSegmentSaved,
  transcriptClosed,
  transcriptLoaded,
  transcriptLoadFailed,
  transcriptOpened,
} from './slice';

export interface SegmentReference {
  meetingId: string;
  index: number;
}

/** Loads the segments and summaries into the state. Each call needs one `closeTranscript`. */
export function openTranscript(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(transcriptOpened({ meetingId }));
    if (selectTranscriptStatus(getState(), meetingId) === 'loaded') return;

    const [segments, summaryRecord = null] = await Promise.all([
      dispatch(readSegments(meetingId)).catch(ignoreReportedError),
      dispatch(readSummaryRecord(meetingId)).catch(ignoreReportedError),
    ]);
    dispatch(
      segments
        ? transcriptLoaded({ meetingId, segments, summaryRecord })
        : transcriptLoadFailed({ meetingId, summaryRecord }),
    );
  };
}

export function closeTranscript(meetingId: string): AppThunk {
  return (dispatch) => {
    dispatch(transcriptClosed({ meetingId }));
  };
}

/** Resolves once the segment is stored. A second call with the same index changes nothing. */
export function saveFinalSegment(segment: Segment): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const savedSegment = await repositories.segments.addSegment(requireUid(getState()), segment);
    if (savedSegment) dispatch(finalSegmentSaved(savedSegment));
  };
}

export function loadLastPosition(meetingId: string): AppThunk<Promise<SegmentPosition | null>> {
  return async (_dispatch, getState, { repositories }) =>
    repositories.segments.loadLastPosition(requireUid(getState()), meetingId);
}

export function toggleBookmark({ meetingId, index }: SegmentReference): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      updateSegments(meetingId, [index], (segment) => ({
        ...segment,
        isBookmarked: !segment.isBookmarked,
      })),
    );
  };
}

function markSummaryOutdated(meetingId: string): AppThunk<Promise<boolean>> {
  return updateSummaryRecord(meetingId, (record) =>
    record && !record.isOutdated ? { ...record, isOutdated: true } : null,
  );
}

/** Replaces a line's text and removes its translations, which the next summary fills in. */
export function correctSegment(
  correction: SegmentReference & { originalText: string },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { meetingId, index } = correction;
    const originalText = parseInput(segmentTextSchema, correction.originalText);
    const segments = await dispatch(readSegments(meetingId));
    const previous = segments.find((segment) => segment.index === index);
    if (!previous || previous.originalText === originalText) return;

    // In this order, a kill between the writes cannot leave an outdated summary unmarked.
    await dispatch(markSummaryOutdated(meetingId));
    await dispatch(
      updateSegments(meetingId, [index], ({ extraTranslations: _outdated, ...segment }) => ({
        ...segment,
        originalText,
        translatedText: '',
      })),
    );
    // A summary of the old text can be stored between those writes.
    await dispatch(markSummaryOutdated(meetingId));

    // The correction can be the first text of a meeting that had nothing to summarise.
    const meeting = selectMeetingById(getState(), meetingId);
    if (meeting?.status === 'ended' && !meeting.hasPendingAudio) {
      await dispatch(completeMeeting(meetingId));
    }
  };
}

/** While the view is open, each line of the live meeting is translated into both of its languages. */
export function setFaceToFaceOpen(isOpen: boolean): AppThunk {
  return (dispatch) => {
    dispatch(faceToFaceToggled(isOpen));
  };
}
