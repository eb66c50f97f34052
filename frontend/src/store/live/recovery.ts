import { restoreAudio } from '../../services/live/restoreAudio';
import { storageProblemOccurred } from '../app/slice';
import { ignoreReportedError } from '../ignoreReportedError';
import { updateMeeting } from '../meetings/persistence';
import { isUnfinished, selectMeetingById, selectMeetings } from '../meetings/selectors';
import { loadLastPosition } from '../transcripts/thunks';
import type { AppThunk } from '../types';
import { endStream, openAudioRepository, openStream } from './streams';
import { openRecording } from './thunks';

/** Reopens the unfinished meeting as paused, and resumes the uploads of ended ones. */
export function recoverLiveMeetings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const meetings = selectMeetings(getState()).filter(
      (meeting) => isUnfinished(meeting) || meeting.hasPendingAudio,
    );
    await Promise.all(
      meetings.map(({ id }) => dispatch(recoverMeeting(id)).catch(ignoreReportedError)),
    );
  };
}

function recoverMeeting(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { liveSessions }) => {
    const stored = await dispatch(openAudioRepository(meetingId)).loadAudio();
    const lastFinal = await dispatch(loadLastPosition(meetingId));
    const meeting = selectMeetingById(getState(), meetingId);
    if (!meeting || liveSessions.streams.has(meetingId)) return;
    if (stored.hasUnreadableRows) dispatch(storageProblemOccurred('recordUnreadable'));

    const { pendingAudio, gaps } = restoreAudio(stored, meeting, lastFinal);
    const position = { pendingAudio, savedRows: stored.rows, lastFinal };
    const stream = dispatch(openStream(meeting, position));
    void dispatch(updateMeeting(meetingId, { gaps }));

    // An older unfinished meeting is one whose End could not be stored.
    if (selectMeetings(getState()).find(isUnfinished)?.id === meetingId) {
      const durationSec = stream.recordedSec;
      void dispatch(updateMeeting(meetingId, { status: 'paused', durationSec }));
      dispatch(openRecording(meetingId, stream, 'restart'));
    } else {
      dispatch(endStream(meetingId, stream));
    }
  };
}
