/** Deletes an account on the server, then on this phone, also across a kill or a lost response. */
import { getErrorCode } from '../../services/api/errors';
import { storageProblemOccurred } from '../app/slice';
import { ignoreReportedError } from '../ignoreReportedError';
import type { AppThunk } from '../types';
import { requireUid, selectAuthStatus, selectUid } from './selectors';
import { closeSession } from './session';
import { accountDeleted } from './slice';

/** Until a request is this old, the server may still carry it out. */
const DELETION_REQUEST_LIFETIME_MS = 10 * 60 * 1000;

/** The deletion request is removed last, so that an interrupted or failed wipe is repeated. */
function wipeLocalAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories, services, tasks }) => {
    const isSignedIn = selectUid(getState()) === uid;
    if (isSignedIn) tasks.cancelAllTasks();
    const results = await Promise.allSettled([
      repositories.accounts.deleteAccount(uid, { isSignedIn }),
      services.sharing.deleteAccountExports(uid),
    ]);
    if (selectUid(getState()) === uid) await dispatch(closeSession());
    if (selectUid(getState()) === null) dispatch(accountDeleted());

    if (results.some(({ status }) => status === 'rejected')) {
      dispatch(storageProblemOccurred('saveFailed'));
    } else {
      await repositories.accounts.removeDeletionRequest(uid).catch(ignoreReportedError);
    }
  };
}

/** If the server does not confirm the deletion, it rejects and deletes nothing. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, repositories }) => {
    const uid = requireUid(getState());
    // Deleting must work on a full disk.
    await repositories.accounts.saveDeletionRequest(uid, Date.now()).catch(ignoreReportedError);
    try {
      await api.deleteAccount();
    } catch (error) {
      // An earlier request may have deleted the account, and so invalidated its tokens.
      const isDeleted =
        getErrorCode(error) === 'invalid_token' &&
        (await api.isAccountDeleted(uid).catch(ignoreReportedError));
      if (!isDeleted) throw error;
    }
    await dispatch(wipeLocalAccount(uid));
  };
}

/** Wipes each account that this phone asked to delete, and that the server no longer has. */
export function finishAccountDeletions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, repositories }) => {
    // A wipe must know whether its account is signed in. Launch calls this again once it does.
    if (selectAuthStatus(getState()) === 'loading') return;
    const requests = await repositories.accounts.loadDeletionRequests().catch(ignoreReportedError);
    for (const { uid, requestedAtMs } of requests ?? []) {
      // Undefined if the server cannot be reached.
      const isDeleted = await api.isAccountDeleted(uid).catch(ignoreReportedError);
      if (isDeleted) {
        await dispatch(wipeLocalAccount(uid));
      } else if (isDeleted === false && Date.now() - requestedAtMs > DELETION_REQUEST_LIFETIME_MS) {
        await repositories.accounts.removeDeletionRequest(uid).catch(ignoreReportedError);
      }
    }
  };
}
