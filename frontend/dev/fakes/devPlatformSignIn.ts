import { Platform } from 'react-native';

import type { PlatformSignIn } from '../../src/types/services';

const EMAIL = 'platform@example.com';

/** Asks the backend's dev entry for an identity token that is signed with its local key. */
export function createDevPlatformSignIn(serverUrl: string): PlatformSignIn {
  const provider = Platform.OS === 'android' ? 'google' : 'apple';
  return {
    provider,
    async requestIdentityToken() {
      const response = await fetch(`${serverUrl}/dev/identity-token`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, email: EMAIL }),
      });
      const body: { identityToken: string } = await response.json();
      return body.identityToken;
    },
  };
}
