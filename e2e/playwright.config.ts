import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import { createExpoServer, ROOT_DIRECTORY } from './expoServer';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  E2E_DATABASE_URL,
  E2E_REDIS_URL,
  PROCESSOR_PORT,
} from './support/addresses';
import { MICROPHONE_AUDIO_PATH } from './support/microphoneAudio';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  // The fake processors have one script position, and one set of failures.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [
        ...CHROMIUM_LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_AUDIO_PATH}%noloop`,
      ],
    },
  },
  webServer: [
    {
      command: `pdm run -p backend dev --fakes-only --port ${API_PORT} --processor-port ${PROCESSOR_PORT}`,
      cwd: ROOT_DIRECTORY,
      url: `${API_URL}/health`,
      env: { DATABASE_URL: E2E_DATABASE_URL, REDIS_URL: E2E_REDIS_URL },
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    createExpoServer(APP_PORT, { EXPO_PUBLIC_API_URL: API_URL }),
  ],
});
