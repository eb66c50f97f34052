import { act, screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../../dev/testLogin';
import { createFakeServices } from '../../../../test/createFakeServices';
import type { FakeBillingService } from '../../../../test/FakeBillingService';
import { openTab, pressButton, selectRadio } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../../config/limits';
import type { UserProfile } from '../../../types/profile';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 41) }));

async function openSettings(
  profile: Partial<UserProfile> = {},
  billing: Partial<FakeBillingService> = {},
) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  await renderSignedInApp({ profile }, services);
  await openTab('Settings');
  return services;
}

describe('languages', () => {
  it('changes a default language', async () => {
    await openSettings();
    await pressButton('To, Tiếng Việt');
    await selectRadio('中文');
    expect(await screen.findByRole('button', { name: 'To, 中文' })).toBeOnTheScreen();
  });

  it("swaps the defaults when the other side's language is chosen", async () => {
    await openSettings();
    await pressButton('To, Tiếng Việt');
    await selectRadio('English');
    expect(await screen.findByRole('button', { name: 'From, Tiếng Việt' })).toBeOnTheScreen();
  });

  it('switches the interface with "I read"', async () => {
    await openSettings();
    await pressButton('I read, English');
    await selectRadio('中文');
    expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it.each([
    ['1 free meeting', false, {}],
    ['Free meeting used', true, {}],
    ['Until 9 Feb 2027', true, { state: 'active' }],
    ['Active', true, { state: 'active', reportsExpiryDate: false }],
    ['Expired', true, { state: 'expired' }],
  ] as const)('shows "%s"', async (expectedText, freeMeetingUsed, billing) => {
    await openSettings({ freeMeetingUsed }, billing);
    expect(await screen.findByRole('button', { name: `Plan, ${expectedText}` })).toBeOnTheScreen();
  });

  it("opens the store's page for an active plan", async () => {
    const { billing, device } = await openSettings({}, { state: 'active' });
    await pressButton(/^Plan, Until/);
    expect(device.openedUrls).toEqual([billing.managementUrl]);
  });

  it("loads the server's limits on Retry", async () => {
    const { transport } = await openSettings();
    transport.refuseRoute('GET /limits', 503, 'service_unavailable');
    await pressButton('Limits');
    await screen.findByText('Couldn’t load the daily limits.');
    transport.restoreRoute('GET /limits');
    await pressButton('Retry');
    expect(await screen.findByText('12 h')).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('shows the e-mail address', async () => {
    await openSettings();
    expect(await screen.findByText(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('warns that deletion does not cancel a subscription', async () => {
    await openSettings();
    await pressButton('Delete account and data');
    expect(await screen.findByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('cannot be cancelled while the deletion runs', async () => {
    const { transport } = await openSettings();
    transport.delayRoute('DELETE /account', 5000);
    await pressButton('Delete account and data');
    await pressButton('Delete account');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('says that the deletion is unconfirmed after a timeout', async () => {
    const { transport } = await openSettings();
    transport.delayRoute('DELETE /account', 2 * REQUEST_TIMEOUT_MS);
    await pressButton('Delete account and data');
    await pressButton('Delete account');
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
    expect(await screen.findByText(/Couldn’t confirm the deletion/)).toBeOnTheScreen();
  });

  it('says that nothing was deleted when the server is unreachable', async () => {
    const { transport } = await openSettings();
    transport.setReachable(false);
    await pressButton('Delete account and data');
    await pressButton('Delete account');
    expect(await screen.findByText(/Nothing on this phone was deleted/)).toBeOnTheScreen();
  });
});
