import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP_DIRECTORY, resolveLinkedLibraries, runExpo } from './expoCli';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/config'];
const GOOGLE_SIGN_IN_PACKAGE = '@react-native-google-signin/google-signin';

// Prebuild runs on a copy, because it would overwrite a developer's ios/ and android/.
const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tolka-prebuild-'));

function readProjectFile(relativePath: string) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

before(async () => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(APP_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(APP_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  let appManifest: AndroidConfig.Manifest.AndroidManifest;
  /** The app's manifest and those that Gradle merges into it, except from Maven dependencies. */
  let manifests: AndroidConfig.Manifest.AndroidManifest['manifest'][];
  let packageNames: string[];

  function getPermissionNames({ isRemoved }: { isRemoved: boolean }) {
    return manifests
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name']);
  }

  before(async () => {
    const libraries = await resolveLinkedLibraries('android');
    const libraryManifests = await Promise.all(
      libraries.gradleProjectDirectories
        .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
        .filter((manifestPath) => fs.existsSync(manifestPath))
        .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
    );
    appManifest = await readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
    manifests = [appManifest, ...libraryManifests].map(({ manifest }) => manifest);
    packageNames = libraries.packageNames;
  });

  test('requests exactly the permissions that the app uses', () => {
    const requested = new Set(getPermissionNames({ isRemoved: false }));
    const removed = new Set(getPermissionNames({ isRemoved: true }));

    assert.deepEqual([...requested.difference(removed)].sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('removes the permissions of androidx.biometric, which expo-secure-store depends on', () => {
    const removed = getPermissionNames({ isRemoved: true });

    assert.ok(removed.includes('android.permission.USE_BIOMETRIC'));
    assert.ok(removed.includes('android.permission.USE_FINGERPRINT'));
  });

  test('declares one service: the unexported microphone foreground service', () => {
    const services = manifests
      .flatMap((manifest) => manifest.application ?? [])
      .flatMap((application) => application.service ?? [])
      .map(({ $ }) => ({ ...$ }));

    assert.deepEqual(services, [
      {
        'android:name': 'app.tolka.recordingsession.RecordingService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone',
      },
    ]);
  });

  test('disables cloud backup', () => {
    assert.equal(getMainApplicationOrThrow(appManifest).$['android:allowBackup'], 'false');
  });

  test('limits device transfer to shared preferences, which excludes the database', () => {
    const rules = readProjectFile(
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
    );
    const transferRules = rules.slice(rules.indexOf('<device-transfer>'));

    assert.equal(
      getMainApplicationOrThrow(appManifest).$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
    assert.deepEqual(transferRules.match(/(?<=<include domain=")\w+/g), ['sharedpref']);
  });

  test('raises the AsyncStorage size limit', () => {
    assert.match(
      readProjectFile('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=2048$/m,
    );
  });

  test('draws edge to edge', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
  });

  for (const packageName of ['recording-session', 'store-billing', GOOGLE_SIGN_IN_PACKAGE]) {
    test(`links ${packageName}`, () => assert.ok(packageNames.includes(packageName)));
  }
});

describe('iOS', () => {
  let infoPlist: Record<string, unknown>;
  let packageNames: string[];

  before(async () => {
    infoPlist = plist.parse(readProjectFile('ios/Tolka/Info.plist'));
    ({ packageNames } = await resolveLinkedLibraries('ios'));
  });

  test('declares only the audio background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  test('declares only the microphone permission', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys, ['NSMicrophoneUsageDescription']);
  });

  for (const [locale, expectedWord] of [
    ['en', 'microphone'],
    ['zh-Hans', '麦克风'],
    ['vi', 'micrô'],
  ]) {
    test(`localises the microphone prompt for ${locale}`, () => {
      assert.match(
        readProjectFile(`ios/Tolka/Supporting/${locale}.lproj/InfoPlist.strings`),
        new RegExp(`NSMicrophoneUsageDescription.*${expectedWord}`),
      );
    });
  }

  test('follows the system appearance', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  });

  test('has only the Sign in with Apple entitlement', () => {
    const entitlements = plist.parse(readProjectFile('ios/Tolka/Tolka.entitlements'));

    assert.deepEqual(Object.keys(entitlements), ['com.apple.developer.applesignin']);
  });

  for (const packageName of ['recording-session', 'store-billing', 'expo-apple-authentication']) {
    test(`links ${packageName}`, () => assert.ok(packageNames.includes(packageName)));
  }

  test('does not link Google sign-in', () => {
    assert.ok(!packageNames.includes(GOOGLE_SIGN_IN_PACKAGE));
  });
});
