import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { PlatformSignIn } from '../../types/services';

export function createPlatformSignIn(googleWebClientId: string): PlatformSignIn {
  return {
    provider: 'google',
    async requestIdentityToken() {
      GoogleSignin.configure({ webClientId: googleWebClientId });
      await GoogleSignin.hasPlayServices();
      // Otherwise Google reuses the previous account and shows no account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (response.data.idToken === null) {
        throw new Error(`Google returned no idToken for webClientId ${googleWebClientId}.`);
      }
      return response.data.idToken;
    },
  };
}
