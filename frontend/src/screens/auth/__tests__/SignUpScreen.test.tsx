import { screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../../dev/testLogin';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function submitSignUp(email: string, password: string) {
  await renderApp();
  await pressButton('Create an account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

it('opens Meetings for a new account', async () => {
  await submitSignUp('new@example.com', 'a long password');
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});

it('names the minimum length of a password', async () => {
  await submitSignUp('new@example.com', 'short');
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('says that an address is taken', async () => {
  await submitSignUp(TEST_LOGIN.email, 'a long password');
  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
