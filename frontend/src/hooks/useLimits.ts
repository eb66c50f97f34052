import { useCallback, useEffect } from 'react';

import type { Limits } from '../services/api/types';
import { selectLimits } from '../store/plan/selectors';
import { loadLimits } from '../store/plan/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useCommand } from './useCommand';

interface LimitsRequest {
  limits: Limits | null;
  hasFailed: boolean;
  reload: () => void;
}

/** The server's per-account limits, requested when the component mounts. */
export function useLimits(): LimitsRequest {
  const dispatch = useAppDispatch();
  const limits = useAppSelector(selectLimits);
  const { run, errorCode } = useCommand();
  const reload = useCallback(() => void run(() => dispatch(loadLimits())), [dispatch, run]);
  useEffect(reload, [reload]);
  return { limits, hasFailed: errorCode !== null, reload };
}
