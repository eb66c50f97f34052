import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP_DIRECTORY, runExpo } from './expoCli';

const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_PLAN_PRODUCT_ID: 'example_plan',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example-client-id',
};

const PRODUCTION_SOURCE = /^\/frontend\/(index\.ts$|src\/|modules\/)/;
const TEST_SOURCE = /\/__tests__\/|\.test\./;

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tolka-export-'));

function exportBundles(settings: Record<string, string>) {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  return runExpo(args, APP_DIRECTORY, settings);
}

/** The paths of the bundled files, relative to the workspace root. */
function readBundledPaths(platform: string): string[] {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const sourceMapPath = path.join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

test('an http server address fails the export', async () => {
  await assert.rejects(
    exportBundles({ ...RELEASE_SETTINGS, EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
    /EXPO_PUBLIC_API_URL must be an https:\/\/ URL/,
  );
});

describe('production bundles', () => {
  before(() => exportBundles(RELEASE_SETTINGS));

  for (const platform of ['ios', 'android']) {
    test(`${platform} contains nothing from dev/, test/ or any other tooling`, () => {
      const unexpectedPaths = readBundledPaths(platform)
        .filter((file) => file.startsWith('/') && !file.includes('/node_modules/'))
        .filter((file) => !PRODUCTION_SOURCE.test(file) || TEST_SOURCE.test(file));

      assert.deepEqual(unexpectedPaths, []);
    });

    test(`${platform} contains the bridge to the store's billing`, () => {
      assert.ok(readBundledPaths(platform).includes('/frontend/modules/store-billing/index.ts'));
    });
  }

  test('ios does not import Google sign-in, whose native module it does not link', () => {
    const googlePaths = readBundledPaths('ios').filter((file) => file.includes('google-signin'));

    assert.deepEqual(googlePaths, []);
  });
});
