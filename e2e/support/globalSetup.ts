import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';
import { APP_URL } from './addresses';
import { writeMicrophoneAudio } from './microphoneAudio';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Metro builds the bundle on its first request, which takes longer than a test may. */
async function buildBundle(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  await page.goto(APP_URL, { timeout: BUNDLE_TIMEOUT_MS });
  await browser.close();
}

export default async function setUp(): Promise<void> {
  writeMicrophoneAudio();
  await buildBundle();
}
