import { AppError } from '../../services/api/errors';
import { selectUnfinishedMeeting } from '../meetings/selectors';
import type { RootState } from '../types';
import type { AuthStatus } from './slice';

export function selectAuthStatus(state: RootState): AuthStatus {
  return state.auth.status;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.auth.isSessionExpired;
}

export function selectUid(state: RootState): string | null {
  return state.auth.uid;
}

/** For commands that need an account. Throws `invalid_token` if none is signed in. */
export function requireUid(state: RootState): string {
  if (state.auth.uid === null) throw new AppError('invalid_token', 'No account is signed in');
  return state.auth.uid;
}

/** An expired session is closed only when that interrupts no recording. */
export function selectMustSignOut(state: RootState): boolean {
  return (
    state.auth.status === 'signedIn' &&
    state.auth.isSessionExpired &&
    selectUnfinishedMeeting(state)?.status !== 'live'
  );
}
