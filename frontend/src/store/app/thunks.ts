import { finishAccountDeletions } from '../auth/deletion';
import { restoreSession } from '../auth/session';
import { ignoreReportedError } from '../ignoreReportedError';
import { checkPlan } from '../plan/thunks';
import { deviceLangLoaded } from '../profile/slice';
import type { AppThunk } from '../types';
import { selectIsOnline } from './selectors';
import { connectivityChanged } from './slice';

/** Dispatched once per store. Resolves when local data is loaded, without waiting on the network. */
export function initializeApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, repositories }) => {
    services.network.subscribe((isOnline) => {
      if (isOnline === selectIsOnline(getState())) return;
      dispatch(connectivityChanged(isOnline));
      if (isOnline) void dispatch(finishAccountDeletions());
    });
    services.device.subscribeToForeground(() => {
      // Renewals and approved purchases reach the store while the app is in the background.
      void dispatch(checkPlan());
      void dispatch(finishAccountDeletions());
    });

    await repositories.finishDeletions().catch(ignoreReportedError);
    const deviceLang = await repositories.accounts.loadDeviceLang();
    if (deviceLang) dispatch(deviceLangLoaded(deviceLang));
    await dispatch(restoreSession());
    void dispatch(finishAccountDeletions());
  };
}
