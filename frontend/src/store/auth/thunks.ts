import { getErrorCode, withErrorCode } from '../../services/api/errors';
import {
  passwordResetSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '../../utils/validation';
import { selectIsOnline } from '../app/selectors';
import { storageProblemOccurred } from '../app/slice';
import { ignoreReportedError } from '../ignoreReportedError';
import { parseInput } from '../parseInput';
import { selectReaderLang } from '../profile/selectors';
import type { AppThunk } from '../types';
import { requireUid } from './selectors';
import { closeSession, openSession } from './session';
import { accountDeleted, deletionWentUnanswered } from './slice';

export interface Credentials {
  email: string;
  password: string;
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(openSession(await api.logIn(parseInput(signInSchema, credentials))));
  };
}

export function signUp(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(openSession(await api.signUp(parseInput(signUpSchema, credentials))));
  };
}

/** Resolves without signing in if the user cancels the system's dialog. */
export function signInWithPlatform(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services: { platformSignIn } }) => {
    const identityToken = await withErrorCode(
      'platform_sign_in_failed',
      platformSignIn.requestIdentityToken(),
    );
    if (identityToken === null) return;
    const { provider } = platformSignIn;
    await dispatch(openSession(await api.signInWithPlatform({ provider, identityToken })));
  };
}

export function requestResetCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api }) => {
    const lang = selectReaderLang(getState());
    await api.requestResetCode({ ...parseInput(resetRequestSchema, { email }), lang });
  };
}

/** Sets the new password and signs in. */
export function resetPassword(reset: Credentials & { code: string }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(openSession(await api.resetPassword(parseInput(passwordResetSchema, reset))));
  };
}

/** Works offline: the server's revocation of the tokens is requested but not awaited. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const tokens = await api.session.loadTokens().catch(ignoreReportedError);
    await dispatch(closeSession());
    if (tokens) api.logOut(tokens.refreshToken).catch(ignoreReportedError);
  };
}

function deleteServerAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { isDeletionUnconfirmed } = getState().auth;
    const isOnline = selectIsOnline(getState());
    try {
      await api.deleteAccount();
    } catch (error) {
      const code = getErrorCode(error);
      // The earlier request deleted the account, and so invalidated its tokens.
      if (code === 'invalid_token' && isDeletionUnconfirmed) return;
      const isUnanswered = code === 'timeout' || code === 'no_connection';
      if (isOnline && isUnanswered) dispatch(deletionWentUnanswered());
      throw error;
    }
  };
}

/** Deletes the account on the server, then everything local. If the server fails, nothing is. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories, services, tasks }) => {
    const uid = requireUid(getState());
    await dispatch(deleteServerAccount());

    tasks.cancelAllTasks();
    const results = await Promise.allSettled([
      repositories.accounts.deleteAccount(uid),
      services.sharing.deleteAccountExports(uid),
    ]);
    if (results.some(({ status }) => status === 'rejected')) {
      dispatch(storageProblemOccurred('saveFailed'));
    }
    await dispatch(closeSession());
    dispatch(accountDeleted());
  };
}
