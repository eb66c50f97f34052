import { createSelector } from '@reduxjs/toolkit';

import type { Meeting } from '../../types/meeting';
import type { RootState } from '../types';

function selectMeetingsById(state: RootState): Record<string, Meeting> {
  return state.meetings.byId;
}

export function isUnfinished(meeting: Meeting): boolean {
  return meeting.status === 'live' || meeting.status === 'paused';
}

export function selectAreMeetingsLoaded(state: RootState): boolean {
  return state.meetings.isLoaded;
}

export function selectMeetingById(state: RootState, meetingId: string): Meeting | undefined {
  return state.meetings.byId[meetingId];
}

/** Newest first. */
export const selectMeetings = createSelector([selectMeetingsById], (byId): Meeting[] =>
  Object.values(byId)
    .map((meeting) => ({ meeting, createdAtMs: Date.parse(meeting.createdAt) }))
    .sort((a, b) => b.createdAtMs - a.createdAtMs)
    .map(({ meeting }) => meeting),
);

export const selectUnfinishedMeeting = createSelector(
  [selectMeetingsById],
  (byId): Meeting | undefined => Object.values(byId).find(isUnfinished),
);
