import path from 'node:path';

import { test as base, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type {} from '../../frontend/dev/scenes/SceneControls';
import { i18n } from '../../frontend/src/i18n/i18n';
import type { FakeServices } from '../../frontend/test/createFakeServices';
import type { AccountSeed } from '../../frontend/test/seedAccount';
import { ROOT_DIRECTORY } from '../expoServer';
import { DEFAULT_VARIANT, type Variant } from './variants';

const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_MS = 500;

/** Runs in the browser, so it can use no variable from the scene's file. */
type ServicesCallback = (services: FakeServices) => unknown;

export interface SceneContext {
  page: Page;
  /** The interface text in the variant's language. */
  t: TFunction;
  control(callback: ServicesCallback): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
}

export interface Scene {
  /** The signed-in account's records; without it the app starts signed out. */
  seed?: AccountSeed;
  /** Sets up the fakes before the app starts. */
  prepare?: ServicesCallback;
  /** Brings the app to the state, and waits until it shows. */
  act(context: SceneContext): Promise<unknown>;
}

/** Each worker loads the bundle once, and mounts the app anew for each scene. */
const test = base.extend<object, { variant: Variant; scenePage: Page }>({
  variant: [DEFAULT_VARIANT, { scope: 'worker', option: true }],
  scenePage: [
    async ({ browser, variant }, provide, { project }) => {
      const page = await browser.newPage({
        viewport: { width: variant.width, height: variant.height },
        deviceScaleFactor: 2,
        colorScheme: variant.colorScheme,
      });
      page.setDefaultTimeout(20_000);
      // Fast Refresh would restart a scene when a source file is saved.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
      await page.goto(`${project.use.baseURL}/?scene`, { timeout: BUNDLE_TIMEOUT_MS });
      await page.waitForFunction(() => window.scene);
      if (variant.fontScale !== 1) {
        await page.evaluate((fontScale) => window.scene.setFontScale(fontScale), variant.fontScale);
      }
      await provide(page);
    },
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],
});

/** Captures each scene to screenshots/<variant>/<name>.png. */
export function defineScenes(scenes: Record<string, Scene>): void {
  for (const [name, scene] of Object.entries(scenes)) {
    test(name, async ({ scenePage: page, variant }, { project }) => {
      const control = async (callback: ServicesCallback): Promise<void> => {
        await page.evaluate(`(${callback})(window.scene.services)`);
      };
      await page.evaluate(({ lang, seed }) => window.scene.resetServices(lang, seed), {
        lang: variant.lang,
        seed: scene.seed ?? null,
      });
      if (scene.prepare) await control(scene.prepare);
      await page.evaluate(() => window.scene.mountApp());

      await scene.act({
        page,
        t: i18n.getFixedT(variant.lang),
        control,
        pressButton: (buttonName) =>
          page.getByRole('button', { name: buttonName, exact: true }).last().click(),
      });

      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    });
  }
}
