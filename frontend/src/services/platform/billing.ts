import { Platform } from 'react-native';

import { storeBillingModule } from '../../../modules/store-billing';
import type { BillingService, PlanOffer, PlanStatus } from '../../types/services';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** StoreKit reports a weekly subscription as 7 days. */
const PERIOD_BY_DURATION: Record<string, PlanOffer['period']> = {
  P7D: 'week',
  P1W: 'week',
  P1M: 'month',
  P1Y: 'year',
};

export function createBilling(productId: string): BillingService {
  async function getStatus(): Promise<PlanStatus> {
    const { isActive, expiresAtMs } = await storeBillingModule.getEntitlement(productId);
    // In a billing grace period the entitlement is active although its expiry date has passed.
    const hasFutureExpiry = expiresAtMs !== undefined && expiresAtMs > Date.now();
    return { isActive, expiresAt: hasFutureExpiry ? new Date(expiresAtMs).toISOString() : null };
  }

  return {
    getStatus,
    async getOffer() {
      const { price, billingPeriod } = await storeBillingModule.getProduct(productId);
      const period = PERIOD_BY_DURATION[billingPeriod];
      if (period === undefined) {
        throw new Error(
          `Product ${productId} has billing period ${billingPeriod}; expected P1W, P1M or P1Y.`,
        );
      }
      return { price, period };
    },
    async purchase() {
      const outcome = await storeBillingModule.purchase(productId);
      return outcome === 'purchased' ? { outcome, status: await getStatus() } : { outcome };
    },
    async restore() {
      if (Platform.OS === 'ios') await storeBillingModule.syncPurchases();
      return getStatus();
    },
    managementUrl:
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
  };
}
