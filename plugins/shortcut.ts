import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withAppDelegate,
  withMainActivity,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { nativeSource, withAndroidFiles } from './native-files';

/** Each piece can be turned off, should it fail to build. Run `expo prebuild --clean` after a change. */
type Pieces = {
  appIntent: boolean;
  iosHaptics: boolean;
  androidShortcut: boolean;
  androidAssistant: boolean;
  androidLaunchFilter: boolean;
};

const CAPTURE_ACTIVITY = '.CaptureActivity';
const SHORTCUTS = 'android.app.shortcuts';
const SUPER_DID_LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions';
const SUPER_ON_CREATE = 'super.onCreate(null)';
const ACTIVITY_START = /class MainActivity : ReactActivity\(\) \{\n/;
const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    settleLaunchLink(intent, false)
    super.onNewIntent(intent)
  }

`;

const named = (name: string): { $: { 'android:name': string } } => ({ $: { 'android:name': name } });

/** In the app's own target, the only place where iOS finds an intent. */
const withSwiftFile: ConfigPlugin<string> = (config, name) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: name,
    contents: nativeSource(name),
    overwrite: true,
  });

const withListeningHaptics: ConfigPlugin = (config) =>
  withAppDelegate(withSwiftFile(config, 'ListeningHaptics.swift'), (delegate) => {
    const { contents } = delegate.modResults;
    if (contents.includes('allowHapticsWhileListening')) return delegate;
    if (!contents.includes(SUPER_DID_LAUNCH))
      throw new Error('AppDelegate has changed shape: update plugins/shortcut.ts.');
    delegate.modResults.contents = contents.replace(SUPER_DID_LAUNCH, 'allowHapticsWhileListening()\n    $&');
    return delegate;
  });

const withCaptureActivity: ConfigPlugin<{ assistant: boolean }> = (config, { assistant }) =>
  withAndroidManifest(withAndroidFiles(config, ['CaptureActivity.kt']), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const assist = {
      action: [named('android.intent.action.ASSIST')],
      category: [named('android.intent.category.DEFAULT')],
    };
    const activity = {
      $: {
        'android:name': CAPTURE_ACTIVITY,
        'android:exported': 'true' as const,
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
      'intent-filter': assistant ? [assist] : [],
    };
    const others = application.activity?.filter(({ $ }) => $['android:name'] !== CAPTURE_ACTIVITY) ?? [];
    application.activity = [...others, activity];
    return manifest;
  });

const withStaticShortcut: ConfigPlugin = (config) => {
  const labelled = withStringsXml(withAndroidFiles(config, ['shortcuts.xml']), (strings) => {
    AndroidConfig.Strings.setStringItem([{ $: { name: 'capture_shortcut' }, _: 'Capture' }], strings.modResults);
    return strings;
  });
  return withAndroidManifest(labelled, (manifest) => {
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults) as {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    };
    const others = main['meta-data']?.filter(({ $ }) => $['android:name'] !== SHORTCUTS) ?? [];
    main['meta-data'] = [...others, { $: { 'android:name': SHORTCUTS, 'android:resource': '@xml/shortcuts' } }];
    return manifest;
  });
};

/** It must run before `super`, where React Native and expo-linking read the intent. */
const withLaunchFilter: ConfigPlugin = (config) =>
  withMainActivity(withAndroidFiles(config, ['LaunchLink.kt']), (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes('settleLaunchLink')) return activity;
    if (!contents.includes(SUPER_ON_CREATE) || !ACTIVITY_START.test(contents))
      throw new Error('MainActivity has changed shape: update plugins/shortcut.ts.');
    activity.modResults.contents = contents
      .replace(SUPER_ON_CREATE, 'settleLaunchLink(intent, savedInstanceState != null)\n    $&')
      .replace(ACTIVITY_START, `$&${ON_NEW_INTENT}`);
    return activity;
  });

/** Lets the phone's buttons fire the capture link, and lets the hand feel that it is listening. */
const withShortcut: ConfigPlugin<Pieces> = (config, pieces) => {
  const plugins: Parameters<typeof withPlugins>[1] = [];
  if (pieces.appIntent) plugins.push([withSwiftFile, 'CaptureIntent.swift']);
  if (pieces.iosHaptics) plugins.push(withListeningHaptics);
  if (pieces.androidShortcut || pieces.androidAssistant)
    plugins.push([withCaptureActivity, { assistant: pieces.androidAssistant }]);
  if (pieces.androidShortcut) plugins.push(withStaticShortcut);
  if (pieces.androidLaunchFilter) plugins.push(withLaunchFilter);
  return withPlugins(config, plugins);
};

export default withShortcut;
