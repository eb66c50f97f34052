import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Serves the app's dev entry on `port`. */
export function createExpoServer(port: number, env: Record<string, string> = {}): WebServer {
  return {
    command: `npx expo start frontend/dev --localhost --port ${port}`,
    cwd: ROOT_DIRECTORY,
    url: `http://localhost:${port}/status`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
    timeout: 180_000,
  };
}
