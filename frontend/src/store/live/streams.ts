import { MeetingStream } from '../../services/live/MeetingStream';
import type { SeqRange } from '../../services/live/audioChunk';
import { type PendingAudio, PendingAudioQueue } from '../../services/live/PendingAudioQueue';
import { PendingAudioRepository } from '../../services/live/PendingAudioRepository';
import { PendingAudioWriter } from '../../services/live/PendingAudioWriter';
import { INITIAL_STREAM_STATUS } from '../../services/live/StreamStatusTracker';
import type { Meeting, SegmentPosition } from '../../types/meeting';
import { requireUid } from '../auth/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { completeMeeting } from '../meetings/completion';
import { updateMeeting } from '../meetings/persistence';
import { selectMeetingById } from '../meetings/selectors';
import type { AppThunk } from '../types';
import { streamStatusChanged } from './slice';
import { createStreamListener } from './streamListener';
import { closeStream } from './teardown';

/** Where a stream begins. */
export interface StreamPosition {
  pendingAudio: PendingAudio;
  savedRows: SeqRange[];
  lastFinal: SegmentPosition | null;
}

export const START_OF_MEETING: StreamPosition = {
  pendingAudio: { chunks: [], ackedSeq: -1, nextSeq: 0 },
  savedRows: [],
  lastFinal: null,
};

export function openAudioRepository(meetingId: string): AppThunk<PendingAudioRepository> {
  return (_dispatch, getState, { repositories }) =>
    new PendingAudioRepository(repositories.openMeetingStore(requireUid(getState()), meetingId));
}

export function openStream(meeting: Meeting, position: StreamPosition): AppThunk<MeetingStream> {
  return (dispatch, _getState, { services, api, liveSessions }) => {
    const { id: meetingId, sourceLang, targetLang } = meeting;
    const repository = dispatch(openAudioRepository(meetingId));
    const queue = new PendingAudioQueue(position.pendingAudio);
    const stream = new MeetingStream(
      {
        transport: services.transport,
        network: services.network,
        tokens: api,
        queue,
        writer: new PendingAudioWriter(queue, repository, position.savedRows),
        pair: { sourceLang, targetLang },
        lastFinal: position.lastFinal,
      },
      dispatch(
        createStreamListener(meetingId, () => void dispatch(finishUpload(meetingId, repository))),
      ),
    );
    liveSessions.streams.set(meetingId, stream);
    dispatch(streamStatusChanged({ meetingId, status: INITIAL_STREAM_STATUS }));
    stream.start();
    return stream;
  };
}

/** Marks the meeting as ended. Its stream goes on until all audio is transcribed. */
export function endStream(meetingId: string, stream: MeetingStream): AppThunk<void> {
  return (dispatch, getState) => {
    stream.end();
    void dispatch(
      updateMeeting(meetingId, {
        status: 'ended',
        endedAt: selectMeetingById(getState(), meetingId)?.endedAt ?? new Date().toISOString(),
        durationSec: stream.recordedSec,
        hasPendingAudio: true,
      }),
    );
  };
}

function finishUpload(
  meetingId: string,
  repository: PendingAudioRepository,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(closeStream(meetingId));
    await dispatch(completeMeeting(meetingId));
    // Recovery needs the stored ack until the meeting is complete.
    await repository.deleteAudio().catch(ignoreReportedError);
  };
}
