import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '..');
const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;
const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/app/voiceplanner`;
const copies = [];

/** Prebuild edits package.json, so it runs in a copy. */
function copyProject(editConfig = (source) => source) {
  const folder = mkdtempSync(path.join(tmpdir(), 'voice-planner-prebuild-'));
  copies.push(folder);
  for (const name of ['package.json', 'assets', 'constants', 'plugins'])
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  writeFileSync(path.join(folder, 'app.config.ts'), editConfig(readFileSync(path.join(ROOT, 'app.config.ts'), 'utf8')));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  const text = (name) => readFileSync(path.join(folder, name), 'utf8');
  return {
    text,
    has: (name) => existsSync(path.join(folder, name)),
    plist: (name) => plist.parse(text(`ios/VoicePlanner/${name}`)),
    manifest: async () =>
      (await AndroidConfig.Manifest.readAndroidManifestAsync(path.join(folder, MAIN, 'AndroidManifest.xml'))).manifest,
    prebuild(apiUrl, ...flags) {
      execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', ...flags], {
        cwd: folder,
        env: {
          ...process.env,
          APP_ID: undefined,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: apiUrl,
        },
      });
    },
  };
}

const nameOf = (node) => node.$['android:name'];
const activityIn = (manifest, name) => manifest.application[0].activity.find((activity) => nameOf(activity) === name);
const count = (text, part) => text.split(part).length - 1;

afterAll(() => copies.forEach((folder) => rmSync(folder, { recursive: true })));

describe('the native projects', () => {
  let project;
  let manifest;
  beforeAll(async () => {
    project = copyProject();
    project.prebuild('https://planner.example.com:8443/api');
    // Over its own output, so that every count below also shows that nothing is added twice.
    project.prebuild('https://planner.example.com:8443/api', '--no-clean');
    manifest = await project.manifest();
  }, 240_000);

  test('both open the scheme', () => {
    expect(project.plist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toContain('voiceplanner');
    const main = activityIn(manifest, '.MainActivity');
    const schemes = main['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('voiceplanner');
    expect(main.$['android:launchMode']).toBe('singleTask');
  });

  test('iOS starts from a scene, as Xcode 27 requires', () => {
    const { UISceneConfigurations } = project.plist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    expect(project.text('ios/VoicePlanner/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('the App Intent forwards the link', () => {
    const swift = project.text('ios/VoicePlanner/CaptureIntent.swift');
    expect(swift).toContain('URL(string: "voiceplanner://capture")');
    expect(swift).toContain('AppShortcutsProvider');
  });

  test('iOS allows haptics beside the microphone from launch', () => {
    expect(count(project.text('ios/VoicePlanner/AppDelegate.swift'), 'allowHapticsWhileListening()')).toBe(1);
    expect(project.text('ios/VoicePlanner/ListeningHaptics.swift')).toContain('func allowHapticsWhileListening()');
  });

  test.each(['CaptureIntent.swift', 'ListeningHaptics.swift'])('%s is compiled in the app target', (name) => {
    const sources = /Begin PBXSourcesBuildPhase[^]*End PBXSourcesBuildPhase/.exec(
      project.text('ios/VoicePlanner.xcodeproj/project.pbxproj'),
    )[0];
    expect(count(sources, `${name} in Sources`)).toBe(1);
  });

  test('the static shortcut and the assistant entry reach the activity that forwards the link', () => {
    expect(activityIn(manifest, '.MainActivity')['meta-data'].map(({ $ }) => $)).toEqual([
      { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    ]);
    const shortcuts = project.text(`${MAIN}/res/xml/shortcuts.xml`);
    expect(shortcuts).toContain('android:targetClass="app.voiceplanner.CaptureActivity"');
    expect(project.text(`${MAIN}/res/values/strings.xml`)).toContain('name="capture_shortcut">Capture<');
    expect(manifest.application[0].activity.map(nameOf)).toEqual(['.MainActivity', '.CaptureActivity']);
    const [filter] = activityIn(manifest, '.CaptureActivity')['intent-filter'];
    expect(filter.action.map(nameOf)).toEqual(['android.intent.action.ASSIST']);
    expect(project.text(`${KOTLIN}/CaptureActivity.kt`)).toMatch(
      /^package app\.voiceplanner\n[^]*"voiceplanner:\/\/capture"/,
    );
  });

  test('a replay from Recents loses its link before React Native reads it', () => {
    const activity = project.text(`${KOTLIN}/MainActivity.kt`);
    expect(activity).toMatch(
      /fun onCreate[^}]*settleLaunchLink\(intent, savedInstanceState != null\)[^}]*super\.onCreate/,
    );
    expect(activity).toMatch(/settleLaunchLink\(intent, false\)\s+super\.onNewIntent/);
    expect(count(activity, 'settleLaunchLink')).toBe(2);
    expect(project.text(`${KOTLIN}/LaunchLink.kt`)).toMatch(/LAUNCHED_FROM_HISTORY\) != 0\) \{\s+intent\.data = null/);
  });

  test('each way in which Health Connect asks for the privacy policy leads to the Health screen', () => {
    const asked = project
      .text(`${MAIN}/AndroidManifest.xml`)
      .match(/[\w.]+(PERMISSIONS_RATIONALE|action\.VIEW_PERMISSION_USAGE)/g);
    expect(asked).toHaveLength(2);
    for (const text of [...asked, 'voiceplanner://health'])
      expect(project.text(`${KOTLIN}/LaunchLink.kt`)).toContain(`"${text}"`);
  });

  test('iOS has a usage string of our own for each thing that the app uses, and no other', () => {
    // The development client's string is removed from release builds by its own build phase.
    const { NSLocalNetworkUsageDescription: _, ...info } = project.plist('Info.plist');
    const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(usages.map((key) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'FaceID',
      'HealthShare',
      'HealthUpdate',
      'Microphone',
      'Reminders',
      'RemindersFullAccess',
      'SpeechRecognition',
    ]);
    for (const key of usages) expect(info[key]).toMatch(/^Voice Planner /);
    expect(project.text('ios/VoicePlanner.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test('iOS is entitled to health and the backend’s passkeys, and not to push', () => {
    expect({ ...project.plist('VoicePlanner.entitlements') }).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:planner.example.com'],
      'com.apple.developer.healthkit': true,
    });
  });

  test('Android asks only for what the app uses', () => {
    const permissions = (removed) =>
      manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map((node) => nameOf(node).replace('android.permission.', ''))
        .sort();
    expect(permissions(false)).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      'health.READ_BODY_TEMPERATURE',
      'health.READ_INTERMENSTRUAL_BLEEDING',
      'health.READ_MENSTRUATION',
    ]);
    expect(permissions(true).filter((name) => !/badge|launcher/i.test(name))).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
    expect(manifest.application[0]['activity-alias'].map(nameOf)).toEqual(['ViewPermissionUsageActivity']);
  });

  test('a release allows no cleartext traffic to the internet', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
    expect(project.plist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test.each([
    ['android:fullBackupContent', 1],
    ['android:dataExtractionRules', 2],
  ])('%s takes the records and leaves the secrets', (attribute, sections) => {
    const rules = project.text(`${MAIN}/res/${manifest.application[0].$[attribute].slice(1)}.xml`);
    expect(count(rules, '<include domain="file" path="SQLite" />')).toBe(sections);
    expect(rules).not.toMatch(/domain="(sharedpref|root)"/);
  });
});

test('every native piece can be switched off, and plain HTTP claims no domain', async () => {
  const project = copyProject((source) => source.replace(/\b(appIntent|(?:ios|android)[A-Z]\w+): true/g, '$1: false'));
  project.prebuild('http://localhost:4000');
  const files = ['ios/VoicePlanner/CaptureIntent.swift', `${KOTLIN}/CaptureActivity.kt`, `${KOTLIN}/LaunchLink.kt`];
  expect(files.filter(project.has)).toEqual([]);
  expect(project.text(`${MAIN}/AndroidManifest.xml`)).not.toMatch(/CaptureActivity|shortcuts/);
  expect(project.text(`${KOTLIN}/MainActivity.kt`)).not.toContain('settleLaunchLink');
  expect(project.text('ios/VoicePlanner/AppDelegate.swift')).not.toContain('allowHaptics');
  expect(Object.keys(project.plist('VoicePlanner.entitlements'))).toEqual(['com.apple.developer.healthkit']);
}, 120_000);
