import { sql } from 'drizzle-orm';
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
    /** `done` by its day; `carried` once it was put off, dropped or done late; otherwise it is still waiting. */
    outcome: text({ enum: ['done', 'carried'] }),
  },
  (table) => [
    uniqueIndex('plan_entries_by_day').on(table.day, table.taskId),
    index('plan_entries_by_task').on(table.taskId, table.outcome, table.day),
    index('plan_entries_waiting')
      .on(table.day, table.position)
      .where(sql`outcome is null`),
  ],
);
