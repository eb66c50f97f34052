import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/createFakeServices';
import type { FakeBillingService } from '../../../../test/FakeBillingService';
import { openTab, pressButton } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openPaywall(billing: Partial<FakeBillingService> = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  await renderSignedInApp({ profile: { freeMeetingUsed: true } }, services);
  await pressButton('Start');
  await screen.findByText('Keep every meeting in two languages');
  return services;
}

it("shows the store's price and period", async () => {
  await openPaywall();
  expect(await screen.findByText('$9.99 per month')).toBeOnTheScreen();
});

it("states the server's daily limit", async () => {
  await openPaywall();
  expect(await screen.findByText('Up to 3 hours each, 12 hours a day')).toBeOnTheScreen();
});

it('disables Subscribe until the price is known', async () => {
  await openPaywall({ delayMs: 60_000 });
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('says that an expired plan leaves meetings readable', async () => {
  await openPaywall({ state: 'expired' });
  expect(screen.getByText('Your plan has ended. Your meetings stay readable.')).toBeOnTheScreen();
});

it('opens New Meeting after a purchase', async () => {
  await openPaywall();
  await pressButton('Subscribe');
  expect(await screen.findByText('New meeting')).toBeOnTheScreen();
});

it('confirms the plan inside New Meeting', async () => {
  await openPaywall();
  await screen.findByText(/per month/);
  await pressButton('Subscribe');
  expect(await screen.findByRole('alert', { name: 'Tolka Pro is active' })).toBeOnTheScreen();
});

it('opens New Meeting after a restore', async () => {
  const { billing } = await openPaywall();
  billing.state = 'active';
  await pressButton('Restore');
  expect(await screen.findByText('New meeting')).toBeOnTheScreen();
});

it('opens New Meeting when a pending purchase is approved', async () => {
  const { billing, device } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressButton('Subscribe');
  billing.state = 'active';
  await act(async () => device.emitForeground());
  expect(await screen.findByText('New meeting')).toBeOnTheScreen();
});

it('returns to Settings after a purchase that began there', async () => {
  await renderSignedInApp();
  await openTab('Settings');
  await pressButton(/^Plan, /);
  await pressButton('Subscribe');
  expect(await screen.findByRole('button', { name: /^Plan, Until/ })).toBeOnTheScreen();
});

it.each([
  ['pending', /waiting for approval/],
  ['cancelled', /You haven’t been charged/],
  ['failed', /didn’t go through/],
] as const)('explains a %s purchase', async (purchaseOutcome, expectedText) => {
  await openPaywall({ purchaseOutcome });
  await pressButton('Subscribe');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(await screen.findByText(/no active plan to restore/)).toBeOnTheScreen();
});

it('loads the price on Retry after the store was unavailable', async () => {
  const { billing } = await openPaywall({ state: 'failing' });
  await screen.findByText(/The store can’t be reached/);
  billing.state = 'none';
  await pressButton('Retry');
  expect(await screen.findByText('$9.99 per month')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
] as const)('opens the page behind %s', async (buttonName, linkName) => {
  const { device, legalLinks } = await openPaywall();
  await pressButton(buttonName);
  expect(device.openedUrls).toEqual([legalLinks[linkName]]);
});
