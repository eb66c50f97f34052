import { hasSpeech } from '../../utils/text';
import { requireUid } from '../auth/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { updateProfile } from '../profile/persistence';
import { selectProfile } from '../profile/selectors';
import { generateSummary } from '../summaries/generation';
import type { AppThunk } from '../types';
import { updateMeeting } from './persistence';
import { selectMeetingById } from './selectors';

function checkForSpeech(meetingId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { repositories }) => {
    const segments = await repositories.segments.loadSegments(requireUid(getState()), meetingId);
    return segments.some(hasSpeech);
  };
}

/** Marks the free meeting as used if this meeting has a transcribed line. */
export function applyFreeMeetingRule(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectProfile(getState())?.freeMeetingUsed) return;
    const isUsed = await dispatch(checkForSpeech(meetingId));
    if (isUsed && selectMeetingById(getState(), meetingId)) {
      await dispatch(updateProfile({ freeMeetingUsed: true }));
    }
  };
}

/**
 * Finishes an ended meeting whose audio is all transcribed, and starts its summary without waiting
 * for it. The meeting is written last, so a launch after a kill repeats the whole step.
 */
export function completeMeeting(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(applyFreeMeetingRule(meetingId)).catch(ignoreReportedError);
    // An unreadable transcript fails in the summary, which offers Retry.
    const isSilent =
      (await dispatch(checkForSpeech(meetingId)).catch(ignoreReportedError)) === false;
    if (selectMeetingById(getState(), meetingId)?.status !== 'ended') return;

    const status = isSilent ? 'ended' : 'summarizing';
    await dispatch(updateMeeting(meetingId, { status, hasPendingAudio: false }));
    if (!isSilent) dispatch(generateSummary(meetingId)).catch(ignoreReportedError);
  };
}
