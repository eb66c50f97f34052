import { useCallback, useEffect, useState } from 'react';

import { loadOffer, purchasePlan, restorePlan } from '../store/plan/thunks';
import type { PlanOffer } from '../types/services';
import { useAppDispatch } from './useAppStore';
import { useCommand } from './useCommand';

type StoreAction = 'subscribe' | 'restore';
/** An answer from the store that neither activates the plan nor is a failure. */
type StoreOutcome = 'pending' | 'cancelled' | 'nothingToRestore';

export interface PlanPurchase {
  offer: PlanOffer | null;
  offerError: string | null;
  reloadOffer: () => void;
  runningAction: StoreAction | null;
  outcome: StoreOutcome | null;
  errorMessage: string | null;
  runAction: (action: StoreAction) => void;
}

export function usePlanPurchase(): PlanPurchase {
  const dispatch = useAppDispatch();
  const [offer, setOffer] = useState<PlanOffer | null>(null);
  const [lastAction, setLastAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const { run: runOfferRequest, errorMessage: offerError } = useCommand();
  const { run, isRunning, errorMessage } = useCommand();

  const reloadOffer = useCallback(
    () => void runOfferRequest(async () => setOffer(await dispatch(loadOffer()))),
    [dispatch, runOfferRequest],
  );
  useEffect(reloadOffer, [reloadOffer]);

  const runAction = (action: StoreAction): void =>
    void run(async () => {
      setLastAction(action);
      setOutcome(null);
      const result = await (action === 'subscribe'
        ? dispatch(purchasePlan())
        : dispatch(restorePlan()));
      if (result !== 'purchased' && result !== 'restored') setOutcome(result);
    });

  return {
    offer,
    offerError,
    reloadOffer,
    runningAction: isRunning ? lastAction : null,
    outcome,
    errorMessage,
    runAction,
  };
}
