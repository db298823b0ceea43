import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import { installChangeLog } from './change-log';
import { installDeviceOutbox } from './device-outbox';
import { migrate } from './migrate';
import { openFile } from './open-file';
import { ensureStructure } from './structure';

export type Db = SqliteRemoteDatabase;

export type Connection = {
  file: SQLiteDatabase;
  db: Db;
  /** Set while a read is being watched, to learn which tables it depends on. */
  onStatement?: (sql: string) => void;
};

async function rowsOf(file: SQLiteDatabase, sql: string, params: SQLiteBindValue[] = []): Promise<unknown[][]> {
  const statement = await file.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return (await result.getAllAsync()) as unknown[][];
  } finally {
    // Finalizing repeats a failed statement's error, which is already on its way out.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function connect(): Promise<Connection> {
  const file = await openFile();
  const connection: Connection = {
    file,
    db: drizzle(
      async (sql, params, method) => {
        connection.onStatement?.(sql);
        const rows = await rowsOf(file, sql, params);
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      // drizzle reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    ),
  };
  await migrate(file);
  await file.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY',
  );
  await ensureStructure(connection.db);
  await installChangeLog(file);
  await installDeviceOutbox(file);
  return connection;
}
