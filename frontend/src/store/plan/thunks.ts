import { AppError, withErrorCode } from '../../services/api/errors';
import type { PlanOffer, PlanStatus, PurchaseResult } from '../../types/services';
import { toPlanFields } from '../../utils/plan';
import { ignoreReportedError } from '../ignoreReportedError';
import { updateProfile } from '../profile/persistence';
import { selectProfile } from '../profile/selectors';
import type { AppThunk } from '../types';
import { selectPlanState } from './selectors';
import { limitsLoaded } from './slice';

/** A purchase counts even if the write fails; the next check stores it again. */
function savePlanStatus(status: PlanStatus): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(updateProfile(toPlanFields(status, Date.now()))).catch(ignoreReportedError);
}

/** Asks the store for the plan's status. If it cannot answer, the last known status stays. */
export function checkPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    const status = await services.billing.getStatus().catch(() => null);
    // A purchase or a restore that finished meanwhile has the newer status.
    const isSuperseded = selectProfile(getState())?.planCheckedAt !== profile.planCheckedAt;
    if (status && (status.isActive || !isSuperseded)) await dispatch(savePlanStatus(status));
  };
}

export function loadOffer(): AppThunk<Promise<PlanOffer>> {
  return (_dispatch, _getState, { services }) =>
    withErrorCode('store_unavailable', services.billing.getOffer());
}

export function loadLimits(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(limitsLoaded(await api.getLimits()));
  };
}

export function purchasePlan(): AppThunk<Promise<PurchaseResult['outcome']>> {
  return async (dispatch, _getState, { services }) => {
    const result = await withErrorCode('purchase_failed', services.billing.purchase());
    if (result.outcome !== 'purchased') return result.outcome;
    if (!result.status.isActive) {
      throw new AppError('purchase_failed', 'The store reported a purchase with no active plan');
    }
    await dispatch(savePlanStatus(result.status));
    return 'purchased';
  };
}

export function restorePlan(): AppThunk<Promise<'restored' | 'nothingToRestore'>> {
  return async (dispatch, getState, { services }) => {
    const status = await withErrorCode('store_unavailable', services.billing.restore());
    await dispatch(savePlanStatus(status));
    return selectPlanState(getState(), Date.now()) === 'active' ? 'restored' : 'nothingToRestore';
  };
}
