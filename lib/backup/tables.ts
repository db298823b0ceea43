import { eq, getTableColumns, ne, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from '@/lib/db';
import * as schema from '@/lib/db/schema';

type RecordTable = {
  table: SQLiteTable;
  /** What one row and many rows are called. */
  names: [string, string?];
  /** Picks the rows that the user made, where the table also holds structure. */
  own?: SQL;
};

/** Every table of records, by its key in an export. A table comes after those that its rows belong to. */
const RECORD_TABLES = {
  taskLists: { table: schema.taskLists, names: ['list'], own: ne(schema.taskLists.id, schema.INBOX_ID) },
  goals: { table: schema.goals, names: ['goal'] },
  tasks: { table: schema.tasks, names: ['task'] },
  planEntries: { table: schema.planEntries, names: ['plan entry', 'plan entries'] },
  events: { table: schema.events, names: ['event'] },
  journalEntries: { table: schema.journalEntries, names: ['journal entry', 'journal entries'] },
  habits: { table: schema.habits, names: ['habit'] },
  habitLogs: { table: schema.habitLogs, names: ['habit log'] },
  categories: {
    table: schema.categories,
    names: ['category', 'categories'],
    own: eq(schema.categories.isDefault, false),
  },
  transactions: { table: schema.transactions, names: ['transaction'] },
  moneyGoals: { table: schema.moneyGoals, names: ['money goal'] },
  moodLogs: { table: schema.moodLogs, names: ['mood'] },
  pendingCaptures: { table: schema.pendingCaptures, names: ['capture to review', 'captures to review'] },
} satisfies Record<string, RecordTable>;

export type RecordKey = keyof typeof RECORD_TABLES;
export type Row = Record<string, unknown>;
export type Records = Record<RecordKey, Row[]>;

export const recordTables = Object.entries(RECORD_TABLES) as [RecordKey, RecordTable][];

/** Columns that stay out of an export: another phone's ids mean nothing here, and search text is derived. */
const LOCAL_COLUMNS = new Set(['deviceEventId', 'deviceReminderId', 'syncToDevice', 'searchText']);

export const exportedColumns = (table: SQLiteTable): [field: string, column: Column][] =>
  Object.entries(getTableColumns(table)).filter(([field]) => !LOCAL_COLUMNS.has(field));

export async function hasRecords(db: Db): Promise<boolean> {
  const checks = recordTables.map(
    ([, { table, own }]) =>
      sql`exists ${db
        .select({ one: sql`1` })
        .from(table)
        .where(own)}`,
  );
  const [row] = await db.values<[number]>(sql`select ${sql.join(checks, sql` or `)}`);
  return !!row?.[0];
}
