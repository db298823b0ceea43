import { foldText } from '@voice-planner/language';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RuleError } from '@/lib/common/errors';
import { forgetUndo, write, type Tx } from '@/lib/db';

import { fitIn, mendSubtasks } from './fit-in';
import type { Records } from './read-export';
import { recordTables, type RecordKey } from './tables';

export type Added = Partial<Record<RecordKey, number>>;
export type OnProgress = (done: number, total: number) => void;

const CHUNK_ROWS = 2000;

const searchTextOf = ({ text, title, notes }: Record<string, unknown>): string =>
  foldText(String(text ?? `${title} ${notes ?? ''}`));

/** One statement for the lot, with the rows as one JSON parameter. Answers how many were new. */
async function insertMissing(tx: Tx, table: SQLiteTable, records: Record<string, unknown>[]): Promise<number> {
  const columns = Object.entries(getTableColumns(table));
  const rows = records.map((record) =>
    columns.map(([name, column]) =>
      name === 'searchText' ? searchTextOf(record) : (record[name] ?? column.default ?? null),
    ),
  );
  const names = columns.map(([name]) => `"${toSnakeCase(name)}"`).join();
  const values = columns.map((_, index) => `value ->> ${index}`).join();
  await tx.run(
    sql`insert into ${table} (${sql.raw(names)}) select ${sql.raw(values)} from json_each(${JSON.stringify(rows)}) where true on conflict do nothing`,
  );
  const [changed] = await tx.values<[number]>(sql`select changes()`);
  return changed?.[0] ?? 0;
}

async function addMissing(tx: Tx, exported: Records, onProgress?: OnProgress): Promise<Added> {
  const records = await fitIn(tx, exported);
  const total = Object.values(records).reduce((sum, rows) => sum + rows.length, 0);
  const added: Added = {};
  let done = 0;
  // A subtask may come before its parent.
  await tx.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const [key, { table }] of recordTables) {
    for (let start = 0; start < records[key].length; start += CHUNK_ROWS) {
      const chunk = records[key].slice(start, start + CHUNK_ROWS);
      const count = await insertMissing(tx, table, chunk);
      if (count) added[key] = (added[key] ?? 0) + count;
      onProgress?.((done += chunk.length), total);
    }
  }
  const [broken] = await tx.values<[string, string]>(sql`select "table", parent from pragma_foreign_key_check limit 1`);
  if (broken)
    throw new RuleError(
      `This export is damaged: one of its ${broken[0]} belongs to one of ${broken[1]} that is missing.`.replaceAll(
        '_',
        ' ',
      ),
    );
  await mendSubtasks(tx);
  return added;
}

/** What a restore would add. It is a real restore, rolled back, so the counts are exact. */
export const previewRestore = (records: Records, onProgress?: OnProgress): Promise<Added> =>
  write(async (tx) => {
    await tx.run(sql`SAVEPOINT preview`);
    const added = await addMissing(tx, records, onProgress);
    await tx.run(sql`ROLLBACK TO preview`);
    return added;
  });

/** Adds what is missing and changes nothing that is here, so twice is the same as once. */
export async function restore(records: Records, onProgress?: OnProgress): Promise<Added> {
  const added = await write((tx) => addMissing(tx, records, onProgress));
  forgetUndo();
  return added;
}
