import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserProfile } from '../../types/profile';

export type AuthStatus = 'loading' | 'signedOut' | 'signedIn';

export interface AuthState {
  status: AuthStatus;
  uid: string | null;
  /** True from the server's rejection of the refresh token until the next sign-in. */
  isSessionExpired: boolean;
  /** True after a deletion request got no response: the server may have carried it out. */
  isDeletionUnconfirmed: boolean;
}

const initialState: AuthState = {
  status: 'loading',
  uid: null,
  isSessionExpired: false,
  isDeletionUnconfirmed: false,
};

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload: profile }: PayloadAction<UserProfile>): AuthState => ({
      ...initialState,
      status: 'signedIn',
      uid: profile.uid,
    }),
    signedOut: ({ isSessionExpired }): AuthState => ({
      ...initialState,
      status: 'signedOut',
      isSessionExpired,
    }),
    sessionExpired(state) {
      state.isSessionExpired = true;
    },
    deletionWentUnanswered(state) {
      state.isDeletionUnconfirmed = true;
    },
    accountDeleted(state) {
      state.isSessionExpired = false;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, deletionWentUnanswered, accountDeleted } =
  authSlice.actions;
export const authReducer = authSlice.reducer;
