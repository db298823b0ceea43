import type { Instant } from '@voice-planner/language';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { smallStorage } from '@/lib/device/small-storage';

type LastPress = { at: Instant | null };

/** When the link last arrived, which shows the user that their button is wired up. */
export const useLastPress = create<LastPress>()(
  persist((): LastPress => ({ at: null }), {
    name: 'last-shortcut-press',
    storage: createJSONStorage(() => smallStorage),
    // From cold the link arrives before the stored time has been read.
    merge: (stored, latest) => (latest.at ? latest : { ...latest, ...(stored as LastPress | undefined) }),
  }),
);
