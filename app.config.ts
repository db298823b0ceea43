import type { ExpoConfig } from 'expo/config';

import brand from './constants/brand.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.voiceplanner';
const FONTS = ['400Regular', '600SemiBold', '700Bold'].map(
  (face) => `./node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
);

const config: ExpoConfig = {
  name: 'Voice Planner',
  slug: 'voice-planner',
  version,
  scheme: 'voiceplanner',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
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
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
};

export default config;
