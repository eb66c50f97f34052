import { toApiGlossary } from '../../services/api/glossary';
import type { SegmentMessage } from '../../services/api/types';
import { mergeGaps, sumGapDurationMs } from '../../services/live/audioGaps';
import type { StreamListener } from '../../services/live/MeetingStream';
import type { Segment } from '../../types/meeting';
import { updateMeeting } from '../meetings/persistence';
import { selectMeetingById } from '../meetings/selectors';
import { selectGlossary } from '../profile/selectors';
import { saveFinalSegment } from '../transcripts/thunks';
import type { AppThunk } from '../types';
import { selectIsBufferNearlyFull, selectPauseReason } from './selectors';
import { audioDropped, partialReceived, partialsRemoved, streamStatusChanged } from './slice';

/** Applies the events of a meeting's stream to the store. */
export function createStreamListener(
  meetingId: string,
  onComplete: () => void,
): AppThunk<StreamListener> {
  return (dispatch, getState, { services }) => {
    /** A line keeps one id from its first partial to its saved final. */
    const openIdsByIndex = new Map<number, string>();

    function toSegment({ type: _type, ...fields }: SegmentMessage): Segment {
      const id = openIdsByIndex.get(fields.index) ?? services.device.createUuid();
      openIdsByIndex.set(fields.index, id);
      return { ...fields, id, meetingId };
    }

    function removePartials(isObsolete: (index: number) => boolean): void {
      const indexes = [...openIdsByIndex.keys()].filter(isObsolete);
      indexes.forEach((index) => openIdsByIndex.delete(index));
      dispatch(partialsRemoved({ meetingId, indexes }));
    }

    return {
      getGlossary: () => toApiGlossary(selectGlossary(getState())),
      async saveFinal(message) {
        await dispatch(saveFinalSegment(toSegment(message)));
        removePartials((index) => index <= message.index);
      },
      // A final is shown as a partial until it is saved.
      onCaption: (message) => dispatch(partialReceived({ ...toSegment(message), isFinal: false })),
      onPartialDiscarded: (discardedIndex) => removePartials((index) => index === discardedIndex),
      onPartialsCleared: (lastFinalIndex) => removePartials((index) => index > lastFinalIndex),
      onStatusChange(status) {
        const wasNearlyFull = selectIsBufferNearlyFull(getState());
        dispatch(streamStatusChanged({ meetingId, status }));
        const hasBecomeNearlyFull = !wasNearlyFull && selectIsBufferNearlyFull(getState());
        if (hasBecomeNearlyFull && selectPauseReason(getState()) === null) {
          services.device.vibrate();
        }
      },
      onAudioDropped(droppedGaps) {
        const earlierGaps = selectMeetingById(getState(), meetingId)?.gaps ?? [];
        const gaps = mergeGaps([...earlierGaps, ...droppedGaps]);
        void dispatch(updateMeeting(meetingId, { gaps }));
        dispatch(audioDropped({ meetingId, durationMs: sumGapDurationMs(droppedGaps) }));
      },
      onComplete,
    };
  };
}
