import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Events go to the phone's calendar, and tasks to its reminders. */
export const SYNC_KINDS = ['event', 'task'] as const;
export type SyncKind = (typeof SYNC_KINDS)[number];

/** One row for each change that the phone's store has yet to hear of. Triggers fill it: see `device-outbox.ts`. */
export const deviceOutbox = sqliteTable(
  'device_outbox',
  {
    id: integer().primaryKey(),
    kind: text({ enum: SYNC_KINDS }).notNull(),
    recordId: text().notNull(),
  },
  (table) => [index('device_outbox_by_record').on(table.recordId)],
);

/**
 * The item that stands for a record in the phone's store. Sync trusts this and not the record's own
 * copy of the id, which goes when the record is deleted and comes back stale with Undo.
 */
export const deviceMirrors = sqliteTable(
  'device_mirrors',
  {
    /** The record's id. */
    id: text().primaryKey(),
    kind: text({ enum: SYNC_KINDS }).notNull(),
    deviceId: text().notNull(),
    /** A restored phone may use the same device id for someone else's event. */
    installId: text().notNull(),
  },
  (table) => [index('device_mirrors_by_item').on(table.deviceId)],
);

/** The calendar and the reminders list that the user chose for new items. */
export const deviceTargets = sqliteTable('device_targets', {
  id: text({ enum: SYNC_KINDS }).primaryKey(),
  targetId: text().notNull(),
  installId: text().notNull(),
});
