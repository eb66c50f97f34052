import { selectPlanState } from '../store/plan/selectors';
import type { PlanState } from '../utils/plan';
import { useAppSelector } from './useAppStore';
import { useNow } from './useNow';

export function usePlanState(): PlanState {
  const nowMs = useNow();
  return useAppSelector((state) => selectPlanState(state, nowMs));
}
