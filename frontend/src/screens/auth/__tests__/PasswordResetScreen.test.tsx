import { screen } from '@testing-library/react-native';

import { FAKE_RESET_CODE } from '../../../../dev/fakeServer/FakeAccounts';
import { TEST_LOGIN } from '../../../../dev/testLogin';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openReset() {
  const app = await renderApp();
  await fillField('E-mail', TEST_LOGIN.email);
  await pressButton('Forgot password?');
  return app;
}

async function submitCode(code: string) {
  await pressButton('Send code');
  await fillField('Code', code);
  await fillField('New password', 'a new password');
  await pressButton('Reset password');
}

it('starts with the address that was typed on Sign-in', async () => {
  await openReset();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
});

it('signs in after a reset', async () => {
  await openReset();
  await submitCode(FAKE_RESET_CODE);
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});

it('rejects a wrong code', async () => {
  await openReset();
  await submitCode('000000');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

it('requests a new code', async () => {
  const { services } = await openReset();
  await pressButton('Send code');
  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way');
  const routes = services.transport.requests.map(({ route }) => route);
  expect(routes).toEqual(['POST /auth/reset-code', 'POST /auth/reset-code']);
});

it('explains the limit on codes', async () => {
  const { services } = await openReset();
  services.transport.refuseRoute('POST /auth/reset-code', 429, 'reset_limit');
  await pressButton('Send code');
  expect(await screen.findByText(/Too many codes requested/)).toBeOnTheScreen();
});
