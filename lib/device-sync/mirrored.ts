import { eq } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import { countOf } from '@/lib/common/format';
import { read, write, type Db } from '@/lib/db';
import { deviceMirrors } from '@/lib/db/schema';

import { installId } from './install-id';
import { MAPPINGS } from './kinds';
import { stopSyncing } from './links';
import { sendChanges } from './sync';

/** How many items this install has put in the phone's calendar and reminders. */
export const countMirroredItems = async (db: Db): Promise<number> =>
  db.$count(deviceMirrors, eq(deviceMirrors.installId, await installId()));

/** Takes every one of them out again. It rejects with words for the user if any had to stay. */
export async function removeMirroredItems(): Promise<void> {
  await sendChanges();
  const install = await installId();
  const mirrors = await read((db) => db.select().from(deviceMirrors).where(eq(deviceMirrors.installId, install)));
  let left = 0;
  for (const mirror of mirrors) {
    try {
      await MAPPINGS[mirror.kind].store.remove(mirror.deviceId);
      await write((tx) => stopSyncing(tx, mirror));
    } catch {
      left += 1;
    }
  }
  if (left)
    throw new RuleError(
      `${countOf(left, 'synced item')} could not be removed. Check calendar and reminders access in the system settings.`,
    );
}
