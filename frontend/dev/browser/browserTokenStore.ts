import type { TokenStore } from '../../src/types/services';

const TOKENS_KEY = 'dev-tokens';

export function createBrowserTokenStore(): TokenStore {
  return {
    loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  };
}
