import { foldText } from '@voice-planner/language';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { forgetUndo, read, write, type Tx } from '@/lib/db';
import { taskSearchText } from '@/lib/tasks/rows';

import { mendSubtasks } from './fit-in';
import { missingRecords } from './missing';
import type { Export, OnProgress } from './read-export';
import { noteCaptures, noteWaitingCaptures } from './settled-captures';
import { recordTables, type RecordKey, type Records, type Row } from './tables';

export type Added = Partial<Record<RecordKey, number>>;

const CHUNK_ROWS = 2000;

const countsOf = (records: Records): Added =>
  Object.fromEntries(recordTables.flatMap(([key]) => (records[key].length ? [[key, records[key].length]] : [])));

export const totalOf = (added: Added): number => Object.values(added).reduce((sum, count) => sum + count, 0);

const searchTextOf = (row: Row): string =>
  typeof row.text === 'string' ? foldText(row.text) : taskSearchText(row as { title: string });

/** One statement for the lot, with the rows as one JSON parameter. */
async function insertRows(tx: Tx, table: SQLiteTable, records: Row[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const rows = records.map((record) =>
    columns.map(([name, column]) =>
      name === 'searchText' ? searchTextOf(record) : (record[name] ?? column.default ?? null),
    ),
  );
  const names = columns.map(([name]) => `"${toSnakeCase(name)}"`).join();
  const values = columns.map((_, index) => `fields ->> '$[${index}]'`).join();
  // As text, a row would be looked at again for each of its columns.
  await tx.run(sql`insert into ${table} (${sql.raw(names)})
    with parsed as materialized (select jsonb(value) as fields from json_each(${JSON.stringify(rows)}))
    select ${sql.raw(values)} from parsed`);
}

/** What a restore would add. */
export const previewRestore = async ({ records }: Export): Promise<Added> =>
  countsOf(await read((db) => missingRecords(db, records)));

/** Adds what is missing and changes nothing that is here, so twice is the same as once. */
export async function restore({ records, settledCaptures }: Export, onProgress?: OnProgress): Promise<Added> {
  const added = await write(async (tx) => {
    const missing = await missingRecords(tx, records);
    const counts = countsOf(missing);
    let done = 0;
    // A subtask may come before its parent.
    await tx.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const [key, { table }] of recordTables) {
      for (let start = 0; start < missing[key].length; start += CHUNK_ROWS) {
        const chunk = missing[key].slice(start, start + CHUNK_ROWS);
        await insertRows(tx, table, chunk);
        void onProgress?.((done += chunk.length), totalOf(counts));
      }
    }
    await mendSubtasks(tx);
    await noteWaitingCaptures(tx);
    await noteCaptures(tx, settledCaptures);
    return counts;
  });
  forgetUndo();
  return added;
}
