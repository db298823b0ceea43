import { eq } from 'drizzle-orm';

import { parserClient } from '@/lib/api/parser-client';
import { errorText } from '@/lib/common/errors';
import { read, write, type Db } from '@/lib/db';
import { pendingCaptures } from '@/lib/db/schema';

import { keepDraft, type Capture, type Draft } from './drafts';
import { knownNames } from './known-names';

export const captureById = async (db: Db, id: string): Promise<Capture | null> =>
  (await db.select().from(pendingCaptures).where(eq(pendingCaptures.id, id)).get()) ?? null;

export const waitingCaptures = (db: Db): Promise<Capture[]> =>
  db.select().from(pendingCaptures).orderBy(pendingCaptures.createdAt);

/** Stores the finished words, then asks the parser. Whatever the backend does, they stay on the phone. */
export async function submitCapture(draft: Draft): Promise<void> {
  await write((tx) => keepDraft(tx, draft, 'pending'));
  const { id, transcript, timezone, createdAt, currency } = draft;
  const outcome = await parserClient
    .parse({ transcript, timezone, now: createdAt, currency, context: await read(knownNames) })
    .then(
      (proposal) => ({ status: 'parsed' as const, proposal }),
      (error: unknown) => ({ error: errorText(error) }),
    );
  await write(async (tx) => tx.update(pendingCaptures).set(outcome).where(eq(pendingCaptures.id, id)));
}
