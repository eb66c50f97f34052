import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Meeting } from '../../types/meeting';
import { signedOut } from '../auth/slice';

export type MeetingChanges = Partial<Omit<Meeting, 'id' | 'createdAt'>>;

export interface MeetingsState {
  isLoaded: boolean;
  byId: Record<string, Meeting>;
}

const initialState: MeetingsState = { isLoaded: false, byId: {} };

const meetingsSlice = createSlice({
  name: 'meetings',
  initialState,
  reducers: {
    meetingsLoaded(state, { payload: meetings }: PayloadAction<Meeting[]>) {
      for (const meeting of meetings) state.byId[meeting.id] ??= meeting;
      state.isLoaded = true;
    },
    meetingCreated(state, { payload: meeting }: PayloadAction<Meeting>) {
      state.byId[meeting.id] = meeting;
    },
    meetingChanged(
      state,
      { payload }: PayloadAction<{ meetingId: string; changes: MeetingChanges }>,
    ) {
      const meeting = state.byId[payload.meetingId];
      if (meeting) Object.assign(meeting, payload.changes);
    },
    meetingDeleted(state, { payload }: PayloadAction<{ meetingId: string }>) {
      delete state.byId[payload.meetingId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { meetingsLoaded, meetingCreated, meetingChanged, meetingDeleted } =
  meetingsSlice.actions;
export const meetingsReducer = meetingsSlice.reducer;
