import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '../../services/storage/RecordStore';

export interface AppState {
  isOnline: boolean;
  storageNotice: StorageProblem | null;
}

const initialState: AppState = { isOnline: true, storageNotice: null };

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    storageProblemOccurred(state, { payload: problem }: PayloadAction<StorageProblem>) {
      // A failed write is the most urgent notice: the user can still prevent a loss.
      if (state.storageNotice !== 'saveFailed') state.storageNotice = problem;
    },
    storageNoticeDismissed(state) {
      state.storageNotice = null;
    },
  },
});

export const { connectivityChanged, storageProblemOccurred, storageNoticeDismissed } =
  appSlice.actions;
export const appReducer = appSlice.reducer;
