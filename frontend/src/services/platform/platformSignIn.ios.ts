import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

import type { PlatformSignIn } from '../../types/services';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export function createPlatformSignIn(): PlatformSignIn {
  return {
    provider: 'apple',
    async requestIdentityToken() {
      try {
        const credential = await signInAsync({ requestedScopes: [AppleAuthenticationScope.EMAIL] });
        return credential.identityToken;
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
