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
  'com.google.android.c2dm.permission.RECEIVE',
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
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    [
      './plugins/shortcut',
      { appIntent: true, androidShortcut: true, androidAssistant: true, androidLaunchFilter: true },
    ],
    './plugins/backup-rules',
    './plugins/device-stores',
  ],
};

export default config;
