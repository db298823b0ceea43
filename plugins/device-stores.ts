import { AndroidConfig, withEntitlementsPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import brand from '../constants/brand.json';

const ANDROID_PERMISSIONS = [
  // Without this, Android 12 and later may deliver a reminder late.
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.health.READ_BODY_TEMPERATURE',
  'android.permission.health.READ_INTERMENSTRUAL_BLEEDING',
  'android.permission.health.READ_MENSTRUATION',
];

/** expo-notifications always asks for remote push, and every reminder here is local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Sets up the phone's calendar, reminders, notifications and health store. */
const withDeviceStores: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Changes to one file run in the reverse of this order, so the first has the last word.
    withoutPush,
    ['expo-notifications', { icon: './assets/mark.png', color: brand.accent }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Voice Planner shows your calendar beside your plans, and adds the events that you sync.',
        remindersPermission: 'Voice Planner adds the tasks that you sync to Reminders, and keeps them up to date.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Voice Planner shows your symptoms of the last 30 days. They stay on this phone.',
        // The library links HealthKit's write calls, so the App Store wants this text although it is never shown.
        NSHealthUpdateUsageDescription: 'Voice Planner never changes your health data.',
      },
    ],
    'react-native-health-connect',
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);

export default withDeviceStores;
