import type { SQLiteDatabase } from 'expo-sqlite';

import type { RunStatement } from './statements';

// Temporary triggers note each changed row's table, and a statement that reverses the change, so
// no feature writes its own Undo and cascades are covered too (sqlite.org/undoredo.html).

/** Tables that record what happened outside the database, which Undo cannot take back. */
const NEVER_UNDONE = /^device_/;

function triggersFor(table: string, columns: string[]): string {
  const byId = (row: string): string => `' WHERE id = ' || quote(${row}.id)`;
  const changedColumns = columns.map(
    (name) => `iif(old."${name}" IS new."${name}", '', ', "${name}" = ' || quote(old."${name}"))`,
  );
  const oldValues = columns.map((name) => `quote(old."${name}")`).join(` || ',' || `);
  // Some lists are in rowid order, so a row goes back to its place unless that has been taken.
  const oldPlace = `printf('(SELECT %d WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE rowid = %d))', old.rowid, old.rowid)`;
  const inverses = {
    INSERT: `'DELETE FROM ${table}' || ${byId('new')}`,
    UPDATE: `'UPDATE ${table} SET id = id' || ${changedColumns.join(' || ')} || ${byId('old')}`,
    DELETE: `'INSERT INTO ${table} (rowid, "${columns.join('","')}") VALUES (' || ${oldPlace} || ',' || ${oldValues} || ')'`,
  };
  return Object.entries(inverses)
    .map(
      ([change, inverse]) => `CREATE TEMP TRIGGER log_${table}_${change} AFTER ${change} ON main.${table} BEGIN
        INSERT INTO change_log VALUES ('${table}', ${NEVER_UNDONE.test(table) ? 'NULL' : `iif((SELECT wanted FROM undo_switch), ${inverse}, NULL)`}); END;`,
    )
    .join('\n');
}

export async function installChangeLog(file: SQLiteDatabase): Promise<void> {
  const tables = await file.getAllAsync<{ name: string; columns: string }>(
    `SELECT t.name, group_concat(c.name) AS columns FROM sqlite_master t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%' GROUP BY t.name`,
  );
  await file.execAsync(`CREATE TEMP TABLE change_log (name TEXT, inverse TEXT);
    CREATE TEMP TABLE undo_switch AS SELECT 0 AS wanted;
    ${tables.map(({ name, columns }) => triggersFor(name, columns.split(','))).join('\n')}`);
}

export type Changes = { tables: string[]; inverse: string | null };

export const beginChanges = (file: SQLiteDatabase, undoable: boolean): Promise<void> =>
  file.execAsync(`BEGIN IMMEDIATE; UPDATE undo_switch SET wanted = ${Number(undoable)}`);

export async function commitChanges(file: SQLiteDatabase, run: RunStatement): Promise<Changes> {
  const [[tables, inverse]] = (await run(
    `select group_concat(DISTINCT name), group_concat(inverse, ';' ORDER BY rowid DESC) FROM change_log`,
    [],
  )) as [[string | null, string | null]];
  await file.execAsync('DELETE FROM change_log; COMMIT');
  return { tables: tables?.split(',') ?? [], inverse };
}
