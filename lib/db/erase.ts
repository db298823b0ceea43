import { sql } from 'drizzle-orm';

import { enqueue } from './queue';
import { ensureStructure } from './structure';
import { forgetUndo, write, type Tx } from './write';

/** Empties every table. `keep` may write something back in the same transaction. */
export async function eraseRecords(keep?: (tx: Tx) => Promise<void>): Promise<void> {
  await write(async (tx) => {
    await tx.run(sql`PRAGMA defer_foreign_keys = ON`);
    // Deleting a record can queue work for the device, so those tables are emptied last.
    const names = await tx.values<[string]>(
      sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name LIKE 'device%'`,
    );
    for (const [name] of names) await tx.run(sql`DELETE FROM ${sql.identifier(name)}`);
    await ensureStructure(tx);
    await keep?.(tx);
  });
  forgetUndo();
}

/** Rewrites the file and empties its log, so that nothing deleted can be read back out of either. */
export const scrubFile = (): Promise<void> =>
  enqueue(({ file }) => file.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
