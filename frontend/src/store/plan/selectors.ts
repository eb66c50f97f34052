import type { Limits } from '../../services/api/types';
import { getPlanState, type PlanState } from '../../utils/plan';
import { selectProfile } from '../profile/selectors';
import type { RootState } from '../types';

export function selectPlanState(state: RootState, nowMs: number): PlanState {
  const profile = selectProfile(state);
  return profile ? getPlanState(profile, nowMs) : 'freeUsed';
}

export function selectCanStartMeeting(state: RootState, nowMs: number): boolean {
  const planState = selectPlanState(state, nowMs);
  return planState === 'active' || planState === 'freeAvailable';
}

export function selectLimits(state: RootState): Limits | null {
  return state.plan.limits;
}
