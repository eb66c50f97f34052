// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { readReleaseSettings } from './src/config/releaseSettings';

const APPLICATION_ID = 'app.tolka';
const PRIMARY_COLOR = '#187773';

const MICROPHONE_USAGE = {
  en: 'Tolka uses the microphone to transcribe and translate your meeting. The audio is sent to outside services for processing.',
  zh: 'Tolka 使用麦克风来转写和翻译你的会议。音频会发送至外部服务进行处理。',
  vi: 'Tolka dùng micrô để chép lời và dịch cuộc họp của bạn. Âm thanh được gửi đến các dịch vụ bên ngoài để xử lý.',
};

/** Permissions that Expo's template or a library requests, and that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const APP_CONFIG: ExpoConfig = {
  name: 'Tolka',
  slug: 'tolka',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSMicrophoneUsageDescription: MICROPHONE_USAGE.en } },
    'zh-Hans': { ios: { NSMicrophoneUsageDescription: MICROPHONE_USAGE.zh } },
    vi: { ios: { NSMicrophoneUsageDescription: MICROPHONE_USAGE.vi } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Themed icons use only the alpha channel.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-apple-authentication',
    // The recording-session module has the foreground service; expo-audio's serves only recorders.
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE.en, enableBackgroundPlayback: false }],
    // Its extraction rules also exclude the database from device transfer; allowBackup does not.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F7F9FB',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F172A' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMb: 2048 }],
  ],
};

export default function createConfig(): ExpoConfig {
  // Expo sets NODE_ENV to production when it bundles a release, which invalid settings must fail.
  if (process.env.NODE_ENV === 'production') readReleaseSettings();
  return APP_CONFIG;
}
