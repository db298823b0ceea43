import { getTableColumns, getTableName, sql, type Column } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RuleError } from '@/lib/common/errors';
import type { Db } from '@/lib/db';

import { fitIn } from './fit-in';
import { recordTables, type Records, type Row } from './tables';

// The preview counts these rows and Restore inserts them. What makes two rows the same, and what a row must belong
// to, are both read from the schema.

const fieldOf = (column: Column): string =>
  Object.entries(getTableColumns(column.table)).find(([, one]) => one.name === column.name)![0];

/** What these columns hold in the rows that are here, joined as `keyOf` joins them. */
async function keysHere(db: Db, table: SQLiteTable, columns: Column[]): Promise<Set<string>> {
  const key = sql.join(columns, sql` || ' ' || `);
  const [keys] = await db.get<[string]>(sql`select json_group_array(${key}) from ${table}`);
  return new Set(JSON.parse(keys) as string[]);
}

const keyOf = (row: Row, fields: string[]): string => fields.map((field) => row[field]).join(' ');

/** The rows that clash with nothing here nor with each other, and the ids that the table will then hold. */
async function newRows(db: Db, table: SQLiteTable, rows: Row[]): Promise<{ rows: Row[]; ids: Set<string> }> {
  const { columns, indexes } = getTableConfig(table);
  const uniques = indexes.filter(({ config }) => config.unique).map(({ config }) => config.columns as Column[]);
  const keys: { fields: string[]; taken: Set<string> }[] = [];
  for (const key of [columns.filter(({ primary }) => primary), ...uniques])
    keys.push({ fields: key.map(fieldOf), taken: await keysHere(db, table, key) });
  const fresh = rows.filter((row) => {
    if (keys.some(({ fields, taken }) => taken.has(keyOf(row, fields)))) return false;
    for (const { fields, taken } of keys) taken.add(keyOf(row, fields));
    return true;
  });
  return { rows: fresh, ids: keys[0]!.taken };
}

/** The records of an export that this device lacks. It refuses a file in which one of them has lost its owner. */
export async function missingRecords(db: Db, exported: Records): Promise<Records> {
  const records = await fitIn(db, exported);
  const owners = new Map<string, { ids: Set<unknown>; name: string }>();
  for (const [key, { table, names }] of recordTables) {
    const { rows, ids } = await newRows(db, table, records[key]);
    records[key] = rows;
    owners.set(getTableName(table), { ids, name: names[0] });
    for (const foreignKey of getTableConfig(table).foreignKeys) {
      const { columns, foreignTable } = foreignKey.reference();
      const [field, owner] = [fieldOf(columns[0]!), owners.get(getTableName(foreignTable))!];
      if (rows.some((row) => row[field] !== undefined && !owner.ids.has(row[field])))
        throw new RuleError(`This export is damaged: a ${names[0]} belongs to a ${owner.name} that is missing.`);
    }
  }
  return records;
}
