import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserProfile } from '../../types/profile';

export type AuthStatus = 'loading' | 'signedOut' | 'signedIn';

export interface AuthState {
  status: AuthStatus;
  uid: string | null;
  /** True from the server's rejection of the refresh token until the next sign-in. */
  isSessionExpired: boolean;
}

const initialState: AuthState = {
  status: 'loading',
  uid: null,
  isSessionExpired: false,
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
    accountDeleted(state) {
      state.isSessionExpired = false;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, accountDeleted } = authSlice.actions;
export const authReducer = authSlice.reducer;
