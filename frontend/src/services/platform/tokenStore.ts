import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStore } from '../../types/services';

const TOKENS_KEY = 'tokens';

/** A token refresh during a meeting accesses the keychain while the phone is locked. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createTokenStore(): TokenStore {
  return {
    async loadTokens() {
      const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
    clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
  };
}
