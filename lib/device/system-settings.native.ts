import { Linking } from 'react-native';

/** This app's own page. */
export const openSystemSettings = (): Promise<void> => Linking.openSettings();

/** One of Android's pages, by its action. A maker can leave any of them out. */
export const openAndroidSettings = (action: string): Promise<void> =>
  Linking.sendIntent(`android.settings.${action}`).catch(openSystemSettings);
