import { AppError } from '../../services/api/errors';
import type { LanguagePair } from '../../types/language';
import type { Meeting } from '../../types/meeting';
import { titleSchema } from '../../utils/validation';
import { requireUid } from '../auth/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { parseInput } from '../parseInput';
import type { AppThunk } from '../types';
import { selectMeetingById } from './selectors';
import { meetingChanged, type MeetingChanges, meetingCreated } from './slice';

/** Creates a meeting with the status `live`. Rejects if it cannot be stored. */
export function createMeeting(input: LanguagePair & { title: string }): AppThunk<Promise<Meeting>> {
  return async (dispatch, getState, { repositories, services }) => {
    const { sourceLang, targetLang } = input;
    if (sourceLang === targetLang) {
      throw new AppError('invalid_request', `sourceLang and targetLang are both ${sourceLang}`);
    }
    const meeting: Meeting = {
      id: services.device.createUuid(),
      title: parseInput(titleSchema, input.title),
      createdAt: new Date().toISOString(),
      endedAt: null,
      durationSec: 0,
      sourceLang,
      targetLang,
      status: 'live',
      hasPendingAudio: false,
      gaps: [],
    };
    await repositories.meetings.saveMeeting(requireUid(getState()), meeting);
    dispatch(meetingCreated(meeting));
    return meeting;
  };
}

/**
 * Changes the state at once, then storage, and resolves to whether the write succeeded. After a
 * failure the change stays in the state and is stored with the meeting's next update.
 */
export function updateMeeting(
  meetingId: string,
  changes: MeetingChanges,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories }) => {
    const meeting = selectMeetingById(getState(), meetingId);
    if (!meeting) return false;
    // Queued before the dispatch, so that an update made by a listener is written after this one.
    const write = repositories.meetings.saveMeeting(requireUid(getState()), {
      ...meeting,
      ...changes,
    });
    dispatch(meetingChanged({ meetingId, changes }));
    return (await write.then(() => true, ignoreReportedError)) ?? false;
  };
}
