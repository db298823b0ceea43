import { getTableName, type Table } from 'drizzle-orm';

import { beginChanges, commitChanges, type Changes } from './change-log';
import type { Connection, Db } from './connection';
import { enqueue } from './queue';

declare const inTransaction: unique symbol;
/** The database inside a transaction. A feature's write functions take this and never queue. */
export type Tx = Db & { [inTransaction]: true };

const listeners = new Set<(tables: string[]) => void>();
let undoScript: string | null = null;

/** Calls back after each commit, with the names of the tables that it changed. */
export function onCommit(listener: (tables: string[]) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls back after each commit that changed one of these tables. */
export function onChange(tables: Table[], listener: () => void): () => void {
  const names: string[] = tables.map(getTableName);
  return onCommit((changed) => changed.some((name) => names.includes(name)) && listener());
}

type Options<T> = {
  undoable?: boolean;
  /** Called only if this write is now the one that Undo takes back, which one that changed nothing is not. */
  onUndoReady?: (result: T) => void;
};

async function transact<T>(
  { file, run, db }: Connection,
  work: (tx: Tx) => Promise<T>,
  { undoable = false, onUndoReady }: Options<T> = {},
): Promise<T> {
  let result: T;
  let changes: Changes;
  try {
    await beginChanges(file, undoable);
    result = await work(db as Tx);
    changes = await commitChanges(file, run);
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    if (await file.isInTransactionAsync()) await file.execAsync('ROLLBACK');
    throw error;
  }
  if (changes.inverse) {
    undoScript = changes.inverse;
    onUndoReady?.(result);
  }
  if (changes.tables.length) for (const listener of [...listeners]) listener(changes.tables);
  return result;
}

/** The one way to write: queued, in one transaction, and announced once it has committed. */
export const write = <T>(work: (tx: Tx) => Promise<T>, options?: Options<T>): Promise<T> =>
  enqueue((connection) => transact(connection, work, options));

/** Takes back the latest undoable write. Columns that it did not change keep their later values. */
export const undo = (): Promise<void> =>
  enqueue(async (connection) => {
    const script = undoScript;
    if (!script) return;
    await transact(connection, () => connection.file.execAsync(`PRAGMA defer_foreign_keys = ON; ${script}`));
    undoScript = null;
  });

export function forgetUndo(): void {
  undoScript = null;
}
