import { MAX_TRANSLATION_ITEMS } from '../../config/limits';
import { selectIsOnline } from '../app/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { selectUnfinishedMeeting } from '../meetings/selectors';
import { selectReaderLang } from '../profile/selectors';
import type { AppThunk, RootState } from '../types';
import { selectOpenTranscript } from './selectors';
import { translationsFailed } from './slice';
import { findMissingTranslations, type MissingTranslation, translateBatch } from './translations';

/** The newest lines come first, because they are the ones on screen. */
function selectNextBatch(state: RootState, meetingId: string): MissingTranslation[] {
  const meeting = selectUnfinishedMeeting(state);
  const transcript = selectOpenTranscript(state, meetingId);
  if (meeting?.id !== meetingId || !transcript || !selectIsOnline(state)) return [];

  const pairLangs = state.transcripts.isFaceToFaceOpen
    ? [meeting.sourceLang, meeting.targetLang]
    : [];
  const { segments, translationBackoffs } = transcript;
  const isDue = ({ segment }: MissingTranslation): boolean =>
    segments.length >= (translationBackoffs[segment.index]?.retryAtSegmentCount ?? 0);
  return findMissingTranslations(segments, [selectReaderLang(state), ...pairLangs])
    .filter(isDue)
    .slice(-MAX_TRANSLATION_ITEMS);
}

/**
 * Fills in what the unfinished meeting lacks, one request at a time. It stops at a failure, and is
 * dispatched again by the next final or a restored connection.
 */
export function fillLiveTranslations(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tasks }) => {
    const meetingId = selectUnfinishedMeeting(getState())?.id;
    if (meetingId === undefined) return;

    const translateBatches = async (signal: AbortSignal): Promise<void> => {
      let batch = selectNextBatch(getState(), meetingId);
      while (batch.length > 0) {
        const failed = await dispatch(translateBatch(meetingId, batch, signal));
        if (failed.length > 0) {
          const indexes = failed.map(({ segment }) => segment.index);
          dispatch(translationsFailed({ meetingId, indexes }));
        }
        if (failed.length === batch.length) return;
        batch = selectNextBatch(getState(), meetingId);
      }
    };
    await tasks.runTask(meetingId, 'liveTranslations', translateBatches).catch(ignoreReportedError);
  };
}
