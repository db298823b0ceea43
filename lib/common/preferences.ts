import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccentName } from '@/constants/theme';
import { regionCurrency } from '@/lib/device/locale';
import { smallStorage } from '@/lib/device/small-storage';

export type Preferences = {
  currency: string;
  theme: 'system' | 'light' | 'dark';
  accent: AccentName;
  autoSave: boolean;
  /** A capture that the shortcut started stops by itself after a pause in speech. */
  stopAfterPause: boolean;
  listenOnOpen: boolean;
  lastExportAt: string | null;
};

const defaults = (): Preferences => ({
  currency: regionCurrency(),
  theme: 'system',
  accent: 'blue',
  autoSave: false,
  stopAfterPause: true,
  listenOnOpen: false,
  lastExportAt: null,
});

let markLoaded: () => void;
/** Settles once the stored choices have replaced the defaults. */
export const preferencesLoaded = new Promise<void>((resolve) => (markLoaded = resolve));

export const usePreferences = create<Preferences>()(
  persist(defaults, {
    name: 'preferences',
    storage: createJSONStorage(() => smallStorage),
    onRehydrateStorage: () => () => markLoaded(),
  }),
);

export const setPreferences = (change: Partial<Preferences>): void => void usePreferences.setState(change);
