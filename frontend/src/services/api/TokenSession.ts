import type { Tokens, TokenStore } from '../../types/services';
import { AppError, getErrorCode, withErrorCode } from './errors';

interface TokenSessionOptions {
  tokenStore: TokenStore;
  requestRefresh(refreshToken: string): Promise<Tokens>;
  /** Called when the server rejects the refresh token, and never for a network failure. */
  onExpired(): void;
}

/** Holds the signed-in account's tokens. Concurrent callers share one refresh request. */
export class TokenSession {
  /** Undefined until the token store has been read. */
  private tokens: Tokens | null | undefined;
  private pendingRefresh: Promise<string> | null = null;
  /** Changes at each sign-in and sign-out, so that no request continues as another account. */
  private sessionId = 0;

  constructor(private readonly options: TokenSessionOptions) {}

  async loadTokens(): Promise<Tokens | null> {
    if (this.tokens === undefined) {
      const stored = await withErrorCode('storage_failed', this.options.tokenStore.loadTokens());
      // A sign-in or sign-out during the read takes precedence.
      if (this.tokens === undefined) this.tokens = stored;
    }
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.replaceSession(tokens);
    await withErrorCode('storage_failed', this.options.tokenStore.saveTokens(tokens));
  }

  async clearTokens(): Promise<void> {
    this.replaceSession(null);
    await withErrorCode('storage_failed', this.options.tokenStore.clearTokens());
  }

  async getAccessToken(): Promise<string> {
    return (await this.requireTokens()).accessToken;
  }

  refreshAccessToken(): Promise<string> {
    if (this.pendingRefresh) return this.pendingRefresh;
    const refresh = this.exchangeRefreshToken().finally(() => {
      if (this.pendingRefresh === refresh) this.pendingRefresh = null;
    });
    this.pendingRefresh = refresh;
    return refresh;
  }

  /** Calls `send` with the access token, and once more if the server rejects that token. */
  async sendWithToken<Data>(send: (accessToken: string) => Promise<Data>): Promise<Data> {
    const { sessionId } = this;
    const sentToken = await this.getAccessToken();
    try {
      return await send(sentToken);
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_token') throw error;
    }
    this.requireSession(sessionId);
    const currentToken = await this.getAccessToken();
    const isAlreadyRefreshed = currentToken !== sentToken;
    return send(isAlreadyRefreshed ? currentToken : await this.refreshAccessToken());
  }

  private replaceSession(tokens: Tokens | null): void {
    this.tokens = tokens;
    this.pendingRefresh = null;
    this.sessionId += 1;
  }

  private requireSession(sessionId: number): void {
    if (sessionId !== this.sessionId) {
      throw new AppError('cancelled', 'The session ended during the request');
    }
  }

  private async requireTokens(): Promise<Tokens> {
    const tokens = await this.loadTokens();
    if (!tokens) throw new AppError('invalid_token', 'No account is signed in');
    return tokens;
  }

  private async exchangeRefreshToken(): Promise<string> {
    const { sessionId } = this;
    const { refreshToken } = await this.requireTokens();
    let refreshed: Tokens;
    try {
      refreshed = await this.options.requestRefresh(refreshToken);
    } catch (error) {
      this.requireSession(sessionId);
      if (getErrorCode(error) === 'invalid_token') this.options.onExpired();
      throw error;
    }

    this.requireSession(sessionId);
    this.tokens = refreshed;
    // The stored refresh token stays valid, so a failed write must not fail the request.
    await this.options.tokenStore.saveTokens(refreshed).catch(() => undefined);
    return refreshed.accessToken;
  }
}
