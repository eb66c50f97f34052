import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from '../tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => mockKeychain.clear());

test('loads saved tokens', async () => {
  await createTokenStore().saveTokens(TOKENS);

  expect(await createTokenStore().loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.saveTokens(TOKENS);

  await tokenStore.clearTokens();

  expect(await tokenStore.loadTokens()).toBeNull();
});

test('saves tokens as readable while locked and excluded from other devices', async () => {
  await createTokenStore().saveTokens(TOKENS);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
  );
});
