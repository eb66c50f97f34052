/** Loads and unloads an account's data on this phone. */
import type { Account } from '../../services/api/types';
import type { Tokens } from '../../types/services';
import { ignoreReportedError } from '../ignoreReportedError';
import { recoverLiveMeetings } from '../live/recovery';
import { suspendLiveMeetings } from '../live/teardown';
import { meetingsLoaded } from '../meetings/slice';
import { checkPlan } from '../plan/thunks';
import { updateProfile } from '../profile/persistence';
import { selectReaderLang } from '../profile/selectors';
import { resumeSummaries } from '../summaries/generation';
import type { AppThunk } from '../types';
import { selectUid } from './selectors';
import { signedIn, signedOut } from './slice';

function loadAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const { deviceLang, isDeviceLangChosen } = getState().profile;
    const profile = await repositories.accounts.loadProfile(account, deviceLang);
    dispatch(signedIn(isDeviceLangChosen ? { ...profile, readerLang: deviceLang } : profile));

    const meetings = await repositories.meetings
      .loadMeetings(account.uid)
      .catch(ignoreReportedError);
    if (selectUid(getState()) !== account.uid) return;
    dispatch(meetingsLoaded(meetings ?? []));

    void dispatch(checkPlan());
    dispatch(resumeSummaries());
    await dispatch(recoverLiveMeetings()).catch(ignoreReportedError);
  };
}

/** Signs in the account that was signed in when the app last ran. Sends no request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, repositories }) => {
    const account = await repositories.accounts.loadSignedInAccount();
    // Undefined if the keychain cannot be read now, which must not sign the user out.
    const tokens = await api.session.loadTokens().catch(ignoreReportedError);
    if (account && tokens !== null) return dispatch(loadAccount(account));

    // On iOS, tokens survive a reinstall and the records do not.
    if (tokens) await api.session.clearTokens().catch(ignoreReportedError);
    dispatch(signedOut());
  };
}

/** Signs in the account that `tokens` belong to. */
export function openSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, repositories }) => {
    const account = await api.getAccount(tokens.accessToken);
    if (selectUid(getState()) !== null) await dispatch(closeSession());

    // The account record is cleared first and saved last, so it never names another account than
    // the stored tokens do, wherever the app is killed.
    await repositories.accounts.clearSignedInAccount();
    await api.session.saveTokens(tokens);
    // On a full disk the user must still get in, to delete meetings.
    await repositories.accounts.saveSignedInAccount(account).catch(ignoreReportedError);
    await dispatch(loadAccount(account));

    const readerLang = selectReaderLang(getState());
    await dispatch(updateProfile({ readerLang })).catch(ignoreReportedError);
  };
}

/** Stops the account's work and forgets its tokens. Its records stay on the phone. */
export function closeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, repositories, tasks }) => {
    const uid = selectUid(getState());
    await dispatch(suspendLiveMeetings());
    await Promise.all([
      repositories.accounts.clearSignedInAccount().catch(ignoreReportedError),
      api.session.clearTokens().catch(ignoreReportedError),
    ]);
    if (selectUid(getState()) !== uid) return;
    tasks.cancelAllTasks();
    dispatch(signedOut());
  };
}
