import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteDatabase } from 'expo-sqlite';

import { installChangeLog } from './change-log';
import { installDeviceOutbox } from './device-outbox';
import { migrate } from './migrate';
import { JOURNAL_PRAGMAS, openFile } from './open-file';
import { statementRunner, type RunStatement } from './statements';
import { ensureStructure } from './structure';

export type Db = SqliteRemoteDatabase;

export type Connection = {
  file: SQLiteDatabase;
  run: RunStatement;
  db: Db;
  /** Set while a read is being watched, to learn which tables it depends on. */
  onStatement?: (sql: string) => void;
};

export async function connect(): Promise<Connection> {
  const file = await openFile();
  const run = statementRunner(file);
  const connection: Connection = {
    file,
    run,
    db: drizzle(
      async (sql, params, method) => {
        connection.onStatement?.(sql);
        const rows = await run(sql, params);
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      // drizzle reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    ),
  };
  await migrate(file);
  // Ten years of indexes outgrow SQLite's usual 2 MB of cache.
  await file.execAsync(`${JOURNAL_PRAGMAS}; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`);
  await ensureStructure(connection.db);
  await installChangeLog(file);
  await installDeviceOutbox(file);
  return connection;
}
