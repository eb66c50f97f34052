import { withErrorCode } from '../../services/api/errors';
import {
  passwordResetSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '../../utils/validation';
import { ignoreReportedError } from '../ignoreReportedError';
import { parseInput } from '../parseInput';
import { selectReaderLang } from '../profile/selectors';
import type { AppThunk } from '../types';
import { closeSession, openSession } from './session';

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
