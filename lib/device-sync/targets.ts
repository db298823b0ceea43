import { and, eq } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { deviceTargets } from '@/lib/db/schema';

import { installId } from './install-id';
import type { SyncKind } from './kinds';

/** The calendar or list that the user chose for new items. `null` leaves it to the phone. */
export async function chosenTarget(db: Db, kind: SyncKind): Promise<string | null> {
  const row = await db
    .select()
    .from(deviceTargets)
    .where(and(eq(deviceTargets.id, kind), eq(deviceTargets.installId, await installId())))
    .get();
  return row?.targetId ?? null;
}

export async function chooseTarget(tx: Tx, kind: SyncKind, targetId: string | null): Promise<void> {
  await tx.delete(deviceTargets).where(eq(deviceTargets.id, kind));
  if (targetId) await tx.insert(deviceTargets).values({ id: kind, targetId, installId: await installId() });
}
