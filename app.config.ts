import type { ExpoConfig } from 'expo/config';

import brand from './constants/brand.json';
import links from './constants/links.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.voiceplanner';
const FONTS = ['400Regular', '600SemiBold', '700Bold'].map(
  (face) => `./node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
);

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
/** iOS offers passkeys only for a domain that the app claims, and only over HTTPS. */
const associatedDomains = /^https:/i.test(API_URL) ? [`webcredentials:${new URL(API_URL).hostname}`] : undefined;

/** The template and libraries ask for these, and the app uses none. A debug build keeps its own overlay permission. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-secure-store can ask for a fingerprint.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications brings push, the install referrer and each launcher's icon badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Voice Planner',
  slug: 'voice-planner',
  version,
  scheme: links.scheme,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Android's theme follows the system by itself.
    userInterfaceStyle: 'automatic',
    associatedDomains,
    // The passkey library asks whether Face ID is there before every prompt.
    infoPlist: { NSFaceIDUsageDescription: 'Voice Planner signs you in with your passkey.' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: brand.accent,
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-font', { fonts: FONTS }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: brand.lightPage,
        dark: { backgroundColor: brand.darkPage },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Voice Planner listens while you capture a task, note or expense.',
        speechRecognitionPermission: 'Voice Planner turns what you say into text that you can review.',
      },
    ],
    [
      'expo-build-properties',
      {
        // Health Connect needs Android 8.
        android: { minSdkVersion: 26, usesCleartextTraffic: false },
        // Built with Xcode 27, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      './plugins/shortcut',
      { appIntent: true, iosHaptics: true, androidShortcut: true, androidAssistant: true, androidLaunchFilter: true },
    ],
    './plugins/backup-rules',
    './plugins/device-stores',
  ],
};

export default config;
