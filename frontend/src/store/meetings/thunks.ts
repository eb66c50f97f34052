import { AppError, withErrorCode } from '../../services/api/errors';
import { titleSchema } from '../../utils/validation';
import { requireUid } from '../auth/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { recoverLiveMeetings } from '../live/recovery';
import { discardLiveMeeting } from '../live/teardown';
import { parseInput } from '../parseInput';
import type { AppThunk } from '../types';
import { applyFreeMeetingRule } from './completion';
import { updateMeeting } from './persistence';
import { selectMeetingById } from './selectors';
import { meetingChanged, meetingDeleted } from './slice';

/** Restores the previous title if the new one cannot be stored. */
export function renameMeeting(input: {
  meetingId: string;
  title: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { meetingId } = input;
    const title = parseInput(titleSchema, input.title);
    const meeting = selectMeetingById(getState(), meetingId);
    if (!meeting || (await dispatch(updateMeeting(meetingId, { title })))) return;

    dispatch(meetingChanged({ meetingId, changes: { title: meeting.title } }));
    throw new AppError('storage_failed', `The title of meeting ${meetingId} was not stored`);
  };
}

/** Stops the meeting's recording and background work, and removes its records and exports. */
export function deleteMeeting(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories, services, tasks }) => {
    const uid = requireUid(getState());
    await withErrorCode('storage_failed', services.sharing.deleteMeetingExports(uid, meetingId));
    await dispatch(discardLiveMeeting(meetingId));
    await dispatch(applyFreeMeetingRule(meetingId)).catch(ignoreReportedError);
    try {
      await repositories.meetings.deleteMeeting(uid, meetingId);
    } catch (error) {
      // The meeting remains, so its recording or upload must be usable again.
      await dispatch(recoverLiveMeetings()).catch(ignoreReportedError);
      throw error;
    }
    tasks.cancelMeetingTasks(meetingId);
    dispatch(meetingDeleted({ meetingId }));
  };
}
