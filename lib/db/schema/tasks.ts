import type { Repeat } from '@voice-planner/language';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import { goals } from './planning';

export const INBOX_ID = '00000000-0000-4000-8000-000000000001';

export const taskLists = sqliteTable('task_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
  sortOrder: integer().notNull(),
});

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    listId: text()
      .notNull()
      .references(() => taskLists.id),
    title: text().notNull(),
    notes: text(),
    /** Title and notes without case or accents. */
    searchText: text().notNull(),
    /** A day or a wall time, never an instant: 09:00 stays 09:00 after a flight. */
    dueAt: text(),
    reminderMinutesBefore: integer(),
    snoozedUntil: text(),
    repeat: text({ mode: 'json' }).$type<Repeat>(),
    /** The day that the repeat gave this occurrence, once it alone has been moved. */
    seriesDay: text(),
    /** The next occurrence, which completing this task made. */
    successorId: text(),
    done: integer({ mode: 'boolean' }).notNull().default(false),
    doneAt: text(),
    parentId: text().references((): AnySQLiteColumn => tasks.id, { onDelete: 'cascade' }),
    goalId: text().references(() => goals.id, { onDelete: 'set null' }),
    syncToDevice: integer({ mode: 'boolean' }).notNull().default(false),
    deviceReminderId: text(),
    sortOrder: real().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [
    index('tasks_by_list').on(table.listId, table.done, table.deletedAt, table.parentId, table.sortOrder),
    index('tasks_by_due').on(table.done, table.deletedAt, table.dueAt, table.reminderMinutesBefore),
    // Orders Completed, and lets a search read the text without visiting the rows.
    index('tasks_by_done').on(table.done, table.deletedAt, table.doneAt, table.searchText),
    // With no statistics SQLite takes the index that matches most columns, so these two repeat the state.
    index('tasks_by_parent')
      .on(table.parentId, table.deletedAt, table.done)
      .where(sql`parent_id is not null`),
    index('tasks_by_goal')
      .on(table.goalId, table.deletedAt, table.done, table.doneAt)
      .where(sql`goal_id is not null`),
    index('tasks_by_snooze')
      .on(table.snoozedUntil)
      .where(sql`snoozed_until is not null`),
    index('tasks_in_trash')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);
