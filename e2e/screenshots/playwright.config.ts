import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';
import { createExpoServer } from '../expoServer';
import { VARIANTS, type Variant } from './variants';

const APP_PORT = 8091;

export default defineConfig<object, { variant: Variant }>({
  testMatch: '*.scenes.ts',
  timeout: 90_000,
  reporter: 'dot',
  use: { baseURL: `http://localhost:${APP_PORT}`, launchOptions: CHROMIUM_LAUNCH_OPTIONS },
  projects: Object.entries(VARIANTS).map(([name, variant]) => ({ name, use: { variant } })),
  webServer: { ...createExpoServer(APP_PORT), reuseExistingServer: true },
});
