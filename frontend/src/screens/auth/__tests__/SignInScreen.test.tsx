import { act, screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../../dev/testLogin';
import { createFakeServices } from '../../../../test/createFakeServices';
import { fillField, pressButton, selectRadio } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../../config/limits';

beforeEach(() => jest.useFakeTimers());

async function submitSignIn({ email = TEST_LOGIN.email, password = TEST_LOGIN.password } = {}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('password sign-in', () => {
  it('accepts an address with capitals and spaces around it', async () => {
    await renderApp();
    await submitSignIn({ email: ' Demo@Example.com ' });
    expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
  });

  it('shows an error beside each empty field', async () => {
    await renderApp();
    await pressButton('Sign in');
    expect(await screen.findByText('Enter your e-mail')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('announces a wrong password', async () => {
    const { services } = await renderApp();
    await submitSignIn({ password: 'incorrect' });
    await screen.findByText('Wrong password');
    expect(services.device.announcements).toContain('Wrong password');
  });

  it('clears the error when the password is edited', async () => {
    await renderApp();
    await submitSignIn({ password: 'incorrect' });
    await screen.findByText('Wrong password');
    await fillField('Password', 'incorrec');
    expect(screen.queryByText('Wrong password')).toBeNull();
  });

  it('shows "No connection" offline', async () => {
    const { services } = await renderApp();
    await act(async () => services.network.setOnline(false));
    await submitSignIn();
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('shows an error after the request timeout', async () => {
    const { services } = await renderApp();
    services.transport.delayRoute('POST /auth/login', 2 * REQUEST_TIMEOUT_MS);
    await submitSignIn();
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });

  it('disables the button while the request runs', async () => {
    const { services } = await renderApp();
    services.transport.delayRoute('POST /auth/login', 5000);
    await submitSignIn();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('reveals the password on request', async () => {
    await renderApp();
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('platform sign-in', () => {
  it.each([
    ['apple', 'Continue with Apple'],
    ['google', 'Continue with Google'],
  ] as const)('signs in with %s', async (provider, name) => {
    const services = createFakeServices();
    services.platformSignIn.provider = provider;
    await renderApp(services);
    await pressButton(name);
    expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
  });

  it('shows no error when the prompt is cancelled', async () => {
    const { services } = await renderApp();
    services.platformSignIn.identityToken = null;
    await pressButton('Continue with Apple');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains that the address has a password account', async () => {
    const { services } = await renderApp();
    services.platformSignIn.identityToken = TEST_LOGIN.email;
    await pressButton('Continue with Apple');
    expect(await screen.findByText(/already has an account with a password/)).toBeOnTheScreen();
  });
});

describe('the reader language', () => {
  it('switches the interface while signed out', async () => {
    await renderApp();
    await pressButton('I read English');
    await selectRadio('Tiếng Việt');
    expect(await screen.findByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
  });
});
