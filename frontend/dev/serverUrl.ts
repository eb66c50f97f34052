import Constants from 'expo-constants';

/** A phone finds the backend on the computer that serves it the bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8000`;

/** `npm run dev:app` sets it, to run the app without the backend. */
export const USES_FAKE_SERVER = process.env.EXPO_PUBLIC_FAKE_SERVER === 'true';
