import { create } from 'zustand';

import type { Access } from '@/lib/device/access';
import type { Target } from '@/lib/device/calendar-types';

import { MAPPINGS, type SyncKind } from './kinds';

export type StoreStatus = { access: Access; targets: Target[] };

type SyncStatus = Partial<Record<SyncKind, StoreStatus>> & {
  /** How many records the last sync had to leave in the outbox. */
  waiting: number;
  /** Counts the syncs, after each of which the phone's own events may differ. */
  round: number;
};

export const useSyncStatus = create<SyncStatus>(() => ({ waiting: 0, round: 0 }));

export async function refreshStatus(kind: SyncKind): Promise<StoreStatus> {
  const { store } = MAPPINGS[kind];
  const access = await store.access();
  const status = { access, targets: access === 'granted' ? await store.targets() : [] };
  useSyncStatus.setState({ [kind]: status });
  return status;
}

const OBSTACLES: Record<SyncKind, Record<'unsupported' | 'denied' | 'empty', string>> = {
  event: {
    unsupported: 'A browser cannot reach your calendar. Sync works in the phone app.',
    denied: 'Calendar access is off. Allow full access in the system settings.',
    empty: 'This phone has no calendar that takes new events. Add one in its calendar app.',
  },
  task: {
    unsupported: 'Only an iPhone has a reminders store to sync with.',
    denied: 'Reminders access is off. Allow it in the system settings.',
    empty: 'Reminders has no list that takes new items. Add one there.',
  },
};

/** Why nothing can be written to a store, if that is so. */
export function obstacleTo(kind: SyncKind, status: StoreStatus | undefined): string | undefined {
  if (!status || status.access === 'unasked') return undefined;
  if (status.access !== 'granted') return OBSTACLES[kind][status.access];
  return status.targets.length ? undefined : OBSTACLES[kind].empty;
}
