import { Platform } from 'react-native';

import { storeBillingModule } from '../../../../modules/store-billing';
import { createBilling } from '../billing';

jest.mock('../../../../modules/store-billing', () => ({
  storeBillingModule: {
    getProduct: jest.fn(),
    getEntitlement: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const nativeModule = jest.mocked(storeBillingModule);
const billing = createBilling('plan');

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-10T00:00:00.000Z') });
  nativeModule.getEntitlement.mockResolvedValue({ isActive: true });
});

test.each([
  ['P7D', 'week'],
  ['P1W', 'week'],
  ['P1M', 'month'],
  ['P1Y', 'year'],
])('maps billing period %s to %s', async (billingPeriod, period) => {
  nativeModule.getProduct.mockResolvedValue({ price: '249.000 ₫', billingPeriod });

  expect(await billing.getOffer()).toEqual({ price: '249.000 ₫', period });
});

test('rejects an unsupported billing period', async () => {
  nativeModule.getProduct.mockResolvedValue({ price: '$24.99', billingPeriod: 'P3M' });

  await expect(billing.getOffer()).rejects.toThrow('Product plan has billing period P3M');
});

test('reports the expiry as an ISO date', async () => {
  const expiresAt = '2027-02-10T00:00:00.000Z';
  nativeModule.getEntitlement.mockResolvedValue({
    isActive: true,
    expiresAtMs: Date.parse(expiresAt),
  });

  expect(await billing.getStatus()).toEqual({ isActive: true, expiresAt });
});

test.each([true, false])('reports isActive %s without an expiry date', async (isActive) => {
  nativeModule.getEntitlement.mockResolvedValue({ isActive });

  expect(await billing.getStatus()).toEqual({ isActive, expiresAt: null });
});

test('keeps the plan active in a billing grace period', async () => {
  nativeModule.getEntitlement.mockResolvedValue({ isActive: true, expiresAtMs: Date.now() - 1 });

  expect(await billing.getStatus()).toEqual({ isActive: true, expiresAt: null });
});

test('rejects when the store is unreachable', async () => {
  nativeModule.getEntitlement.mockRejectedValue(new Error('Service unavailable'));

  await expect(billing.getStatus()).rejects.toThrow('Service unavailable');
});

test("returns the store's status after a purchase", async () => {
  nativeModule.purchase.mockResolvedValue('purchased');

  expect(await billing.purchase()).toEqual({
    outcome: 'purchased',
    status: { isActive: true, expiresAt: null },
  });
});

test.each(['pending', 'cancelled'] as const)('returns no status when %s', async (outcome) => {
  nativeModule.purchase.mockResolvedValue(outcome);

  expect(await billing.purchase()).toEqual({ outcome });
});

test('restore synchronises purchases only on iOS', async () => {
  await billing.restore();

  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test("links to the platform's subscription page", () => {
  expect(billing.managementUrl).toContain(Platform.OS === 'ios' ? 'apple.com' : 'play.google.com');
});
