import { openSystemSettings } from '@/lib/device/system-settings';

/** A banner's link to the system's settings, where the platform has one. */
export const settingsAction = openSystemSettings && { label: 'Open settings', onPress: openSystemSettings };
