import { CHUNKS_PER_SECOND, DURATION_WARNING_SEC, MAX_DURATION_SEC } from '../../config/live';
import { measureInputLevel } from '../../services/live/inputLevel';
import type { MeetingStream } from '../../services/live/MeetingStream';
import { Recorder } from '../../services/live/Recorder';
import type { LanguagePair } from '../../types/language';
import type { PauseReason } from '../../types/live';
import { createMeeting, updateMeeting } from '../meetings/persistence';
import { selectUnfinishedMeeting } from '../meetings/selectors';
import { openTranscript } from '../transcripts/thunks';
import type { AppThunk } from '../types';
import type { Recording } from './liveSessions';
import { createNotification } from './notifications';
import { selectPauseReason } from './selectors';
import { audioRecorded, pauseReasonChanged, recordingOpened } from './slice';
import { endStream, openStream, START_OF_MEETING } from './streams';
import { closeRecording } from './teardown';

const WARNING_CHUNK_COUNT = DURATION_WARNING_SEC * CHUNKS_PER_SECOND;
const MAX_CHUNK_COUNT = MAX_DURATION_SEC * CHUNKS_PER_SECOND;

/** Starts no second meeting while one is unfinished. Rejects if the meeting cannot be stored. */
export function startMeeting(
  details: LanguagePair & { title: string },
): AppThunk<Promise<'started' | 'microphoneDenied'>> {
  return async (dispatch, getState, { services, liveSessions }) => {
    if (!(await services.microphone.requestPermission())) return 'microphoneDenied';
    if (liveSessions.isCreatingMeeting || selectUnfinishedMeeting(getState())) return 'started';

    liveSessions.isCreatingMeeting = true;
    const meeting = await dispatch(createMeeting(details)).finally(() => {
      liveSessions.isCreatingMeeting = false;
    });
    const stream = dispatch(openStream(meeting, START_OF_MEETING));
    const { recorder } = dispatch(openRecording(meeting.id, stream, null));
    await recorder.record(createNotification('recordingTitle'));
    return 'started';
  };
}

export function pauseMeeting(): AppThunk<Promise<void>> {
  return async (dispatch) => dispatch(pauseRecording('user'));
}

/** If capture then fails, the meeting pauses again with the reason 'microphone'. */
export function resumeMeeting(): AppThunk<Promise<'resumed' | 'microphoneDenied'>> {
  return async (dispatch, getState, { services, liveSessions }) => {
    if (!(await services.microphone.requestPermission())) return 'microphoneDenied';
    const { recording } = liveSessions;
    if (!recording || selectPauseReason(getState()) === null) return 'resumed';

    dispatch(pauseReasonChanged(null));
    void dispatch(updateMeeting(recording.meetingId, { status: 'live' }));
    await recording.recorder.record(createNotification('recordingTitle'));
    return 'resumed';
  };
}

export function changeLanguages({ sourceLang, targetLang }: LanguagePair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { liveSessions: { recording } }) => {
    // The server refuses equal languages, and would refuse the queued audio on every connection.
    if (sourceLang === targetLang) {
      throw new RangeError(`sourceLang and targetLang must differ, got ${sourceLang} for both`);
    }
    if (!recording) return;
    recording.stream.setLanguages({ sourceLang, targetLang });
    void dispatch(updateMeeting(recording.meetingId, { sourceLang, targetLang }));
  };
}

/** Waits for neither storage nor the network. */
export function endMeeting(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { liveSessions: { recording } }) => {
    if (!recording) return;
    dispatch(closeRecording());
    dispatch(endStream(recording.meetingId, recording.stream));
  };
}

/** Makes a meeting the live one, without starting the microphone. */
export function openRecording(
  meetingId: string,
  stream: MeetingStream,
  pauseReason: PauseReason | null,
): AppThunk<Recording> {
  return (dispatch, _getState, { services, liveSessions }) => {
    const recorder = new Recorder(services, {
      onChunk: (samples) => dispatch(recordChunk(stream, samples)),
      onFailure: () => dispatch(pauseRecording('microphone')),
      onInterruptionBegan: () => dispatch(handleCallBegan()),
      onInterruptionEnded: () => dispatch(handleCallEnded()),
    });
    liveSessions.recording = { meetingId, recorder, stream };
    void dispatch(openTranscript(meetingId));
    dispatch(recordingOpened({ meetingId, pauseReason, elapsedSec: stream.recordedSec }));
    return liveSessions.recording;
  };
}

/** The sample count drives the length limit, so that it needs no timer. */
function recordChunk(stream: MeetingStream, samples: Int16Array): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    if (stream.recordedChunkCount < MAX_CHUNK_COUNT) stream.appendAudio(samples);
    const inputLevel = measureInputLevel(samples);
    dispatch(audioRecorded({ elapsedSec: stream.recordedSec, inputLevel }));

    if (stream.recordedChunkCount === WARNING_CHUNK_COUNT) services.device.vibrate();
    if (stream.recordedChunkCount >= MAX_CHUNK_COUNT && selectPauseReason(getState()) === null) {
      services.device.vibrate();
      void dispatch(endMeeting());
    }
  };
}

function pauseRecording(reason: PauseReason): AppThunk<void> {
  return (dispatch, getState, { services, liveSessions: { recording } }) => {
    if (!recording || selectPauseReason(getState()) !== null) return;
    // Before capture stops, because iOS then suspends an app that is in the background.
    if (reason === 'microphone') services.device.vibrate();

    const { meetingId, recorder, stream } = recording;
    dispatch(pauseReasonChanged(reason));
    recorder.pause(createNotification('pausedTitle'));
    stream.pause();
    void dispatch(updateMeeting(meetingId, { status: 'paused', durationSec: stream.recordedSec }));
  };
}

function handleCallBegan(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectPauseReason(getState()) === 'callEnded') dispatch(pauseReasonChanged('call'));
    else dispatch(pauseRecording('call'));
  };
}

function handleCallEnded(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    if (selectPauseReason(getState()) !== 'call') return;
    dispatch(pauseReasonChanged('callEnded'));
    services.device.vibrate();
  };
}
