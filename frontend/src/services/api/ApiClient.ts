import createClient, { type Client } from 'openapi-fetch';

import { SUMMARY_TIMEOUT_MS } from '../../config/limits';
import type { Tokens, TokenStore, Transport } from '../../types/services';
import type { paths } from './schema.generated';
import { type FetchResult, type RequestOptions, sendRequest } from './sendRequest';
import { TokenSession } from './TokenSession';
import type {
  Account,
  Limits,
  PasswordResetRequest,
  PlatformSignInRequest,
  ResetCodeRequest,
  SignupRequest,
  SummaryRequest,
  SummaryResponse,
  SummaryTranslationRequest,
  TokenResponse,
  TranslateRequest,
} from './types';

type AuthorizedInit = { signal: AbortSignal; headers: { Authorization: string } };

function toAuthorizedInit(signal: AbortSignal, accessToken: string): AuthorizedInit {
  return { signal, headers: { Authorization: `Bearer ${accessToken}` } };
}

async function requestTokens(
  send: (signal: AbortSignal) => Promise<FetchResult<TokenResponse>>,
): Promise<Tokens> {
  const response = await sendRequest(send);
  return { accessToken: response.access_token, refreshToken: response.refresh_token };
}

/** The server's HTTP routes. Every method rejects with an AppError. */
export class ApiClient {
  readonly session: TokenSession;
  private readonly client: Client<paths>;

  constructor(transport: Transport, tokenStore: TokenStore, onSessionExpired: () => void) {
    this.client = createClient<paths>({
      baseUrl: transport.baseUrl,
      fetch: (request) => transport.fetch(request),
    });
    this.session = new TokenSession({
      tokenStore,
      requestRefresh: (refreshToken) =>
        requestTokens((signal) =>
          this.client.POST('/auth/refresh', { body: { refreshToken }, signal }),
        ),
      onExpired: onSessionExpired,
    });
  }

  getAccessToken(): Promise<string> {
    return this.session.getAccessToken();
  }

  refreshAccessToken(): Promise<string> {
    return this.session.refreshAccessToken();
  }

  signUp(body: SignupRequest): Promise<Tokens> {
    return requestTokens((signal) => this.client.POST('/auth/signup', { body, signal }));
  }

  logIn({ email, password }: SignupRequest): Promise<Tokens> {
    return requestTokens((signal) =>
      this.client.POST('/auth/login', {
        body: { username: email, password },
        bodySerializer: (form) => new URLSearchParams(form).toString(),
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        signal,
      }),
    );
  }

  signInWithPlatform(body: PlatformSignInRequest): Promise<Tokens> {
    return requestTokens((signal) => this.client.POST('/auth/platform', { body, signal }));
  }

  async requestResetCode(body: ResetCodeRequest): Promise<void> {
    await sendRequest((signal) => this.client.POST('/auth/reset-code', { body, signal }));
  }

  resetPassword(body: PasswordResetRequest): Promise<Tokens> {
    return requestTokens((signal) => this.client.POST('/auth/reset-password', { body, signal }));
  }

  async logOut(refreshToken: string): Promise<void> {
    await sendRequest((signal) =>
      this.client.POST('/auth/logout', { body: { refreshToken }, signal }),
    );
  }

  /** Takes the token as an argument, because it runs before the session is stored. */
  getAccount(accessToken: string): Promise<Account> {
    return sendRequest((signal) =>
      this.client.GET('/account', toAuthorizedInit(signal, accessToken)),
    );
  }

  async deleteAccount(): Promise<void> {
    await this.sendAuthorized((init) => this.client.DELETE('/account', init));
  }

  async isAccountDeleted(uid: string): Promise<boolean> {
    const status = await sendRequest((signal) =>
      this.client.POST('/account/status', { body: { uid }, signal }),
    );
    return status.isDeleted;
  }

  getLimits(): Promise<Limits> {
    return sendRequest((signal) => this.client.GET('/limits', { signal }));
  }

  createSummary(body: SummaryRequest, signal: AbortSignal): Promise<SummaryResponse> {
    return this.sendAuthorized((init) => this.client.POST('/summary', { ...init, body }), {
      timeoutMs: SUMMARY_TIMEOUT_MS,
      signal,
    });
  }

  translateSummary(body: SummaryTranslationRequest, signal: AbortSignal): Promise<SummaryResponse> {
    return this.sendAuthorized(
      (init) => this.client.POST('/summary/translation', { ...init, body }),
      { timeoutMs: SUMMARY_TIMEOUT_MS, signal },
    );
  }

  /** Resolves to one translation per item, empty where that item failed. */
  async translateItems(body: TranslateRequest, signal: AbortSignal): Promise<string[]> {
    const response = await this.sendAuthorized(
      (init) => this.client.POST('/translate', { ...init, body }),
      { signal },
    );
    return response.translations;
  }

  private sendAuthorized<Data>(
    send: (init: AuthorizedInit) => Promise<FetchResult<Data>>,
    options?: RequestOptions,
  ): Promise<Data> {
    return this.session.sendWithToken((accessToken) =>
      sendRequest((signal) => send(toAuthorizedInit(signal, accessToken)), options),
    );
  }
}
