import type { Db } from './connection';
import { enqueue } from './queue';
import { onCommit } from './write';

export const read = <T>(query: (db: Db) => Promise<T>): Promise<T> => enqueue(({ db }) => query(db));

/** Runs a query now, and again after each commit to a table that its SQL names. */
export function watch<T>(
  query: (db: Db) => Promise<T>,
  onValue: (value: T) => void,
  onError: (error: unknown) => void,
): () => void {
  let statements = '';
  let waiting = false;
  let stopped = false;

  function run(): void {
    if (waiting) return;
    waiting = true;
    enqueue(async (connection) => {
      waiting = false;
      if (stopped) return;
      statements = '';
      connection.onStatement = (sql) => (statements += sql);
      try {
        const value = await query(connection.db);
        if (!stopped) onValue(value);
      } finally {
        connection.onStatement = undefined;
      }
    }).catch((error: unknown) => stopped || onError(error));
  }

  run();
  const stopListening = onCommit((tables) => tables.some((name) => statements.includes(name)) && run());
  return () => {
    stopped = true;
    stopListening();
  };
}
