import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Limits } from '../../services/api/types';

/** The plan's status is part of the profile. */
export interface PlanSliceState {
  limits: Limits | null;
}

const initialState: PlanSliceState = { limits: null };

const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    limitsLoaded(state, { payload: limits }: PayloadAction<Limits>) {
      state.limits = limits;
    },
  },
});

export const { limitsLoaded } = planSlice.actions;
export const planReducer = planSlice.reducer;
