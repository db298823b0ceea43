import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

const MAX_KEPT = 200;
/** Others, pragmas above all, may do their work as they are prepared. */
const REUSABLE = /^(select|insert|update|delete)/;

export type RunStatement = (sql: string, params: SQLiteBindValue[]) => Promise<unknown[][]>;

// Finalizing repeats a failed statement's error, which is already on its way out.
const release = (statement: SQLiteStatement): Promise<void> => statement.finalizeAsync().catch(() => undefined);

/** Each step of a statement is a trip to another thread, so keeping the recent ones prepared halves the trips. */
export function statementRunner(file: SQLiteDatabase): RunStatement {
  const kept = new Map<string, SQLiteStatement>();
  return async (sql, params) => {
    const reused = kept.get(sql);
    // While it runs it is out of the map, so the same SQL run meanwhile gets a statement of its own.
    kept.delete(sql);
    const statement = reused ?? (await file.prepareAsync(sql));
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      const rows = (await result.getAllAsync()) as unknown[][];
      if (REUSABLE.test(sql) && !kept.has(sql)) kept.set(sql, statement);
      return rows;
    } finally {
      if (kept.get(sql) !== statement) await release(statement);
      const [oldest] = kept;
      if (oldest && kept.size > MAX_KEPT && kept.delete(oldest[0])) await release(oldest[1]);
    }
  };
}
