import { and, eq, gte, isNull } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { deviceMirrors, events, tasks, type SyncKind } from '@/lib/db/schema';
import { deviceCalendar, deviceReminders } from '@/lib/device/calendar';
import type { DeviceStore, EventItem, ReminderItem } from '@/lib/device/calendar-types';

export type { SyncKind };
export type Mirror = typeof deviceMirrors.$inferSelect;

/** How one kind of record maps to its store on the phone. */
export interface Mapping<Item = unknown> {
  store: DeviceStore<Item>;
  /** What the store should hold for a record: nothing once it is deleted or its toggle is off. */
  wanted(db: Db, id: string): Promise<Item | undefined>;
  /** The mirrors worth checking at each return to the app. Older ones are checked when they are edited. */
  current(db: Db, since: string): Promise<{ mirror: Mirror }[]>;
  mark(tx: Tx, id: string, deviceId: string | null, toggle?: { syncToDevice: false }): Promise<unknown>;
}

const event: Mapping<EventItem> = {
  store: deviceCalendar,
  wanted: (db, id) =>
    db
      .select()
      .from(events)
      .where(and(eq(events.id, id), eq(events.syncToDevice, true)))
      .get(),
  current: (db, since) =>
    db
      .select({ mirror: deviceMirrors })
      .from(events)
      .innerJoin(deviceMirrors, eq(deviceMirrors.id, events.id))
      .where(gte(events.endAt, since)),
  mark: (tx, id, deviceEventId, toggle) =>
    tx
      .update(events)
      .set({ deviceEventId, ...toggle })
      .where(eq(events.id, id)),
};

const task: Mapping<ReminderItem> = {
  store: deviceReminders,
  wanted: (db, id) =>
    db
      .select()
      .from(tasks)
      .where(and(eq(tasks.id, id), eq(tasks.syncToDevice, true), isNull(tasks.deletedAt)))
      .get(),
  current: (db) =>
    db
      .select({ mirror: deviceMirrors })
      .from(deviceMirrors)
      .innerJoin(tasks, eq(deviceMirrors.id, tasks.id))
      .where(eq(tasks.done, false)),
  mark: (tx, id, deviceReminderId, toggle) =>
    tx
      .update(tasks)
      .set({ deviceReminderId, ...toggle })
      .where(eq(tasks.id, id)),
};

export const MAPPINGS: Record<SyncKind, Mapping> = { event, task };
