import { eq } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { facts } from '@/lib/db/schema';

const OWNER = 'owner';

/** The email that these records belong to, once anyone has signed in. */
export const ownerOf = async (db: Db): Promise<string | undefined> =>
  (await db.select().from(facts).where(eq(facts.id, OWNER)).get())?.value;

export async function setOwner(tx: Tx, email: string): Promise<void> {
  await tx
    .insert(facts)
    .values({ id: OWNER, value: email })
    .onConflictDoUpdate({ target: facts.id, set: { value: email } });
}
