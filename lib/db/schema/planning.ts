import { index, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const goals = sqliteTable('goals', {
  id: text().primaryKey(),
  name: text().notNull(),
  why: text(),
  targetDay: text(),
  achievedAt: text(),
  createdAt: text().notNull(),
});

export const planEntries = sqliteTable(
  'plan_entries',
  {
    id: text().primaryKey(),
    day: text().notNull(),
    /** Not a foreign key: an entry outlives its task, so that past weeks' figures never change. */
    taskId: text().notNull(),
    position: real().notNull(),
    outcome: text({ enum: ['done', 'carried'] }),
  },
  (table) => [
    uniqueIndex('plan_entries_by_day').on(table.day, table.taskId),
    index('plan_entries_by_task').on(table.taskId),
  ],
);
