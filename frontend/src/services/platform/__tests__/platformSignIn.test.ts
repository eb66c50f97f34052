import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';

import { createPlatformSignIn as createGoogleSignIn } from '../platformSignIn.android';
import { createPlatformSignIn as createAppleSignIn } from '../platformSignIn.ios';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 'email' },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

beforeEach(() => jest.resetAllMocks());

describe('Apple', () => {
  const { requestIdentityToken } = createAppleSignIn();

  beforeEach(() => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ identityToken: 'token' } as AppleAuthenticationCredential);
  });

  test('returns the identity token', async () => {
    expect(await requestIdentityToken()).toBe('token');
  });

  test('requests only the e-mail scope', async () => {
    await requestIdentityToken();

    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: ['email'] });
  });

  test('returns null when the user cancels', async () => {
    const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
    jest.mocked(signInAsync).mockRejectedValue(cancellation);

    expect(await requestIdentityToken()).toBeNull();
  });

  test('rethrows any other error', async () => {
    jest.mocked(signInAsync).mockRejectedValue(new Error('Request failed'));

    await expect(requestIdentityToken()).rejects.toThrow('Request failed');
  });
});

describe('Google', () => {
  const { requestIdentityToken } = createGoogleSignIn('client-id');

  function mockIdToken(idToken: string | null) {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'success', data: { idToken } } as SignInResponse);
  }

  beforeEach(() => mockIdToken('token'));

  test('returns an identity token issued for the web client', async () => {
    expect(await requestIdentityToken()).toBe('token');
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'client-id' });
  });

  test('clears the previous account so that the chooser appears', async () => {
    await requestIdentityToken();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestIdentityToken()).toBeNull();
  });

  test('rejects a response without an identity token', async () => {
    mockIdToken(null);

    await expect(requestIdentityToken()).rejects.toThrow('no idToken for webClientId client-id');
  });
});
