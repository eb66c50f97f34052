import { PLAN_GRACE_MS } from '../config/limits';
import type { UserProfile } from '../types/profile';
import type { PlanStatus } from '../types/services';

export type PlanState = 'freeAvailable' | 'freeUsed' | 'active' | 'expired';

function isPlanActive(profile: UserProfile, nowMs: number): boolean {
  const { planActive, planExpiresAt, planCheckedAt } = profile;
  if (!planActive || planExpiresAt === null || planCheckedAt === null) return false;
  // The absolute value stops a clock that was set back from extending the grace period.
  const checkAgeMs = Math.abs(nowMs - Date.parse(planCheckedAt));
  return nowMs < Date.parse(planExpiresAt) && checkAgeMs <= PLAN_GRACE_MS;
}

export function getPlanState(profile: UserProfile, nowMs: number): PlanState {
  if (isPlanActive(profile, nowMs)) return 'active';
  if (!profile.freeMeetingUsed) return 'freeAvailable';
  return profile.planExpiresAt === null ? 'freeUsed' : 'expired';
}

/** Returns the profile fields that record the store's answer at `nowMs`. */
export function toPlanFields(status: PlanStatus, nowMs: number): Partial<UserProfile> {
  const fields = { planActive: status.isActive, planCheckedAt: new Date(nowMs).toISOString() };
  if (status.expiresAt !== null) {
    return { ...fields, planExpiresAt: status.expiresAt, hasPlanExpiryDate: true };
  }
  if (status.isActive) {
    const planExpiresAt = new Date(nowMs + PLAN_GRACE_MS).toISOString();
    return { ...fields, planExpiresAt, hasPlanExpiryDate: false };
  }
  // The earlier `planExpiresAt` stays: it distinguishes an expired plan from none.
  return { ...fields, hasPlanExpiryDate: false };
}
