import { like } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { facts, pendingCaptures } from '@/lib/db/schema';

// A saved capture leaves no trace of itself, so an export that holds it would bring it back to be saved twice.
// Each capture that has been in an export is therefore noted: once its row is gone, it has been settled.

const PREFIX = 'exported-capture:';

const waitingIds = async (db: Db): Promise<string[]> =>
  (await db.select({ id: pendingCaptures.id }).from(pendingCaptures)).map(({ id }) => id);

export async function noteCaptures(tx: Tx, ids: string[]): Promise<void> {
  for (const id of ids)
    await tx
      .insert(facts)
      .values({ id: PREFIX + id, value: id })
      .onConflictDoNothing();
}

export const noteWaitingCaptures = async (tx: Tx): Promise<void> => noteCaptures(tx, await waitingIds(tx));

/** The ids of the captures that some export holds, and that have been saved or discarded since. */
export async function settledCaptures(db: Db): Promise<string[]> {
  const waiting = new Set(await waitingIds(db));
  const noted = await db
    .select({ id: facts.value })
    .from(facts)
    .where(like(facts.id, `${PREFIX}%`));
  return noted.map(({ id }) => id).filter((id) => !waiting.has(id));
}
