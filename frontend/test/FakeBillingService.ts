import { addDays } from 'date-fns';

import type { BillingService, PlanOffer, PlanStatus, PurchaseResult } from '../src/types/services';

export type FakeBillingState = 'none' | 'active' | 'expired' | 'failing';

export class FakeBillingService implements BillingService {
  readonly managementUrl = 'https://example.com/subscriptions';
  state: FakeBillingState = 'none';
  purchaseOutcome: PurchaseResult['outcome'] | 'failed' = 'purchased';
  /** False behaves as Google Play, which reports no expiry date. */
  reportsExpiryDate = true;
  delayMs = 0;

  async getOffer(): Promise<PlanOffer> {
    await this.contactStore();
    return { price: '$9.99', period: 'month' };
  }

  async getStatus(): Promise<PlanStatus> {
    await this.contactStore();
    const isActive = this.state === 'active';
    const hasDate = this.reportsExpiryDate && this.state !== 'none';
    const expiresAt = hasDate ? addDays(Date.now(), isActive ? 30 : -1).toISOString() : null;
    return { isActive, expiresAt };
  }

  async purchase(): Promise<PurchaseResult> {
    await this.contactStore();
    if (this.purchaseOutcome === 'failed') throw new Error('The fake store declined the purchase.');
    if (this.purchaseOutcome !== 'purchased') return { outcome: this.purchaseOutcome };
    this.state = 'active';
    return { outcome: 'purchased', status: await this.getStatus() };
  }

  restore(): Promise<PlanStatus> {
    return this.getStatus();
  }

  private async contactStore(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.state === 'failing') throw new Error('The fake store is unreachable.');
  }
}
