import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** Instants; for an all-day event, its first and last day. */
    startAt: text().notNull(),
    endAt: text().notNull(),
    allDay: integer({ mode: 'boolean' }).notNull(),
    reminderMinutesBefore: integer(),
    syncToDevice: integer({ mode: 'boolean' }).notNull().default(false),
    deviceEventId: text(),
    updatedAt: text().notNull(),
  },
  (table) => [index('events_by_end').on(table.endAt, table.startAt)],
);
