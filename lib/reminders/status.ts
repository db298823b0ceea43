import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Access } from '@/lib/device/access';
import { notifier } from '@/lib/device/notifier';
import { smallStorage } from '@/lib/device/small-storage';

type ReminderStatus = {
  access?: Access;
  /** Android would prompt again straight after a refusal, so the app asks once a run. */
  asked: boolean;
  /** The device refused to take or drop a reminder in the last run. */
  failed: boolean;
};

export const useReminderStatus = create<ReminderStatus>(() => ({ asked: false, failed: false }));

export const remindsInPage = notifier.inPage;
export const { openExactAlarmSettings } = notifier;

/** The library cannot tell whether exact alarms are allowed, so the offer stands until the user has seen the setting. */
export const useExactAlarmOffer = create<{ seen: boolean }>()(
  persist((): { seen: boolean } => ({ seen: false }), {
    name: 'exact-alarms',
    storage: createJSONStorage(() => smallStorage),
  }),
);

export async function refreshAccess(): Promise<Access> {
  const found = await notifier.access();
  const access = found === 'unasked' && useReminderStatus.getState().asked ? 'denied' : found;
  useReminderStatus.setState({ access });
  return access;
}

export async function askForNotifications(): Promise<void> {
  await notifier.requestAccess();
  useReminderStatus.setState({ asked: true });
  await refreshAccess();
}
