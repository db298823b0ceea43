import { HABIT_TYPES, JOURNAL_KINDS } from '@voice-planner/language';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    kind: text({ enum: JOURNAL_KINDS }).notNull(),
    text: text().notNull(),
    /** The text without case or accents. */
    searchText: text().notNull(),
    createdAt: text().notNull(),
    sourceCaptureId: text(),
  },
  (table) => [
    index('journal_entries_by_time').on(table.createdAt),
    index('journal_entries_by_kind').on(table.kind, table.createdAt),
  ],
);

export const habits = sqliteTable('habits', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text({ enum: HABIT_TYPES }).notNull(),
  target: integer().notNull(),
  unit: text(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
  createdOn: text().notNull(),
});

export const habitLogs = sqliteTable(
  'habit_logs',
  {
    id: text().primaryKey(),
    habitId: text()
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    value: integer().notNull(),
  },
  (table) => [uniqueIndex('habit_logs_by_habit').on(table.habitId, table.date)],
);

export const moodLogs = sqliteTable(
  'mood_logs',
  {
    id: text().primaryKey(),
    level: integer().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    note: text(),
    supportText: text(),
    loggedAt: text().notNull(),
  },
  (table) => [index('mood_logs_by_time').on(table.loggedAt)],
);
