import { restoreAudio } from '../../services/live/restoreAudio';
import type { Meeting } from '../../types/meeting';
import { updateMeeting } from '../meetings/persistence';
import { selectMeetingById, selectMeetings } from '../meetings/selectors';
import { loadLastSegment } from '../transcripts/thunks';
import type { AppThunk } from '../types';
import { openAudioRepository, openStream } from './streams';
import { openRecording } from './thunks';

function isUnfinished({ status }: Meeting): boolean {
  return status === 'live' || status === 'paused';
}

/** Reopens the unfinished meeting as paused, and resumes the uploads of ended ones. */
export function recoverLiveMeetings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const meetings = selectMeetings(getState()).filter(
      (meeting) => isUnfinished(meeting) || meeting.hasPendingAudio,
    );
    await Promise.all(meetings.map(({ id }) => dispatch(recoverMeeting(id))));
  };
}

function recoverMeeting(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { liveSessions }) => {
    const stored = await dispatch(openAudioRepository(meetingId)).loadAudio();
    const lastFinal = await dispatch(loadLastSegment(meetingId));
    const meeting = selectMeetingById(getState(), meetingId);
    if (!meeting || liveSessions.streams.has(meetingId)) return;

    const { pendingAudio, gaps } = restoreAudio(stored, meeting, lastFinal);
    const position = { pendingAudio, savedRows: stored.rows, lastFinal };
    const stream = dispatch(openStream(meeting, position));
    if (isUnfinished(meeting)) {
      const durationSec = stream.recordedSec;
      void dispatch(updateMeeting(meetingId, { status: 'paused', durationSec, gaps }));
      dispatch(openRecording(meetingId, stream, 'restart'));
    } else {
      void dispatch(updateMeeting(meetingId, { gaps }));
      stream.end();
    }
  };
}
