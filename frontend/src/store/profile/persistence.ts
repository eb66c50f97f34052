import type { UserProfile } from '../../types/profile';
import type { AppThunk } from '../types';
import { selectProfile } from './selectors';
import { profileChanged } from './slice';

/** Changes the state at once, then storage. If the write fails it rejects, and the state stays. */
export function updateProfile(changes: Partial<UserProfile>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    dispatch(profileChanged(changes));
    await repositories.accounts.updateProfile(profile, changes);
  };
}
