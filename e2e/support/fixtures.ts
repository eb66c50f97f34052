import { test as base, expect, type BrowserContextOptions } from '@playwright/test';

import {
  controlProcessors,
  endMeeting,
  getText,
  MEETING_TITLE,
  openApp,
  signUp,
  startMeeting,
  waitForLines,
} from './actions';

type StorageState = BrowserContextOptions['storageState'];

/** Opens the app signed out, with healthy processors, and fails on any uncaught error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await controlProcessors({
      transcriptionStatus: 200,
      translationStatus: 200,
      summaryStatus: 200,
    });
    await openApp(page);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the app on Meetings, on a copy of a phone that holds one summarised meeting. */
export const testWithMeeting = test.extend<object, { recordedState: StorageState }>({
  recordedState: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale, permissions, viewport } = project.use;
      const context = await browser.newContext({ baseURL, locale, permissions, viewport });
      const page = await context.newPage();
      await controlProcessors({ transcriptionStatus: 200, summaryStatus: 200 });
      await openApp(page);
      await signUp(page);
      await startMeeting(page);
      await waitForLines(page, 6);
      await endMeeting(page);
      await expect(getText(page, 'Price and payment')).toBeVisible();
      await page.reload();
      await expect(getText(page, MEETING_TITLE)).toBeVisible();
      const state = await context.storageState();
      await context.close();
      await provide(state);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  storageState: ({ recordedState }, provide) => provide(recordedState),
});
