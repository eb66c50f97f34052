import type { PlatformSignIn } from '../src/types/services';

export class FakePlatformSignIn implements PlatformSignIn {
  provider: PlatformSignIn['provider'] = 'apple';
  /** The fake server reads it as the account's e-mail address. Null is a cancelled prompt. */
  identityToken: string | null = 'platform@example.com';

  async requestIdentityToken(): Promise<string | null> {
    return this.identityToken;
  }
}
