import type { Tokens, TokenStore } from '../src/types/services';

export class FakeTokenStore implements TokenStore {
  tokens: Tokens | null = null;

  async loadTokens(): Promise<Tokens | null> {
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
  }
}
