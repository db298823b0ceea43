import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

export const findRow = async <T extends RecordTable>(db: Db, table: T, id: string): Promise<T['$inferSelect'] | null> =>
  (await db.select().from(table).where(eq(table.id, id)))[0] ?? null;

/** Undo can take a record away while its editor is open. Saving must then fail, or what was typed would be lost. */
export async function updateRow<T extends RecordTable>(
  tx: Tx,
  table: T,
  id: string,
  columns: SQLiteUpdateSetSource<T>,
): Promise<void> {
  const changed = await tx.update(table).set(columns).where(eq(table.id, id)).returning({ id: table.id });
  if (!changed.length) throw new RuleError('Not saved: this was deleted while you were editing it.');
}

export async function deleteRow(tx: Tx, table: RecordTable, id: string): Promise<void> {
  await tx.delete(table).where(eq(table.id, id));
}
