import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { Secrets } from './secrets';
import { smallStorage } from './small-storage';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const markerOf = (key: string): string => `has-secret:${key}`;

export const secrets: Secrets = {
  // The iOS keychain outlives the app, so a value with no marker is from an earlier install.
  async get(key) {
    if (await smallStorage.getItem(markerOf(key))) return getItemAsync(key, options);
    await deleteItemAsync(key, options);
    return null;
  },
  async set(key, value) {
    await setItemAsync(key, value, options);
    await smallStorage.setItem(markerOf(key), 'yes');
  },
  remove: (key) => deleteItemAsync(key, options),
};
