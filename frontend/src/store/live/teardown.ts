import { closeTranscript } from '../transcripts/thunks';
import type { AppThunk } from '../types';
import { recordingClosed, streamClosed } from './slice';

/** Releases the microphone, after passing its last chunk to the stream. */
export function closeRecording(): AppThunk<void> {
  return (dispatch, _getState, { liveSessions }) => {
    const { recording } = liveSessions;
    if (!recording) return;
    liveSessions.recording = null;
    recording.recorder.stop();
    dispatch(recordingClosed());
    dispatch(closeTranscript(recording.meetingId));
  };
}

export function closeStream(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { liveSessions }) => {
    await liveSessions.streams.get(meetingId)?.stop();
    liveSessions.streams.delete(meetingId);
    dispatch(streamClosed({ meetingId }));
  };
}

/** Stops a meeting's recording and upload. Once it resolves, neither writes anything more. */
export function discardLiveMeeting(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { liveSessions }) => {
    if (liveSessions.recording?.meetingId === meetingId) dispatch(closeRecording());
    await dispatch(closeStream(meetingId));
  };
}

/** Stops every recording and upload, and leaves their audio stored for `recoverLiveMeetings`. */
export function suspendLiveMeetings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { liveSessions }) => {
    dispatch(closeRecording());
    await Promise.all([...liveSessions.streams.keys()].map((id) => dispatch(closeStream(id))));
  };
}
