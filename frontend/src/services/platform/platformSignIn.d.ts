import type { PlatformSignIn } from '../../types/services';

/** Apple on iOS and Google on Android. Each platform links only its own provider's library. */
export function createPlatformSignIn(googleWebClientId: string): PlatformSignIn;
