import { eq } from 'drizzle-orm';

import type { Tx } from '@/lib/db';
import { deviceMirrors, deviceOutbox } from '@/lib/db/schema';

import { MAPPINGS, type Mirror } from './kinds';

export async function link(tx: Tx, mirror: Mirror): Promise<void> {
  await tx.insert(deviceMirrors).values(mirror).onConflictDoUpdate({ target: deviceMirrors.id, set: mirror });
  await MAPPINGS[mirror.kind].mark(tx, mirror.id, mirror.deviceId);
}

export async function unlink(tx: Tx, { id, kind }: Mirror): Promise<void> {
  await tx.delete(deviceMirrors).where(eq(deviceMirrors.id, id));
  await MAPPINGS[kind].mark(tx, id, null);
}

/** The record stays, with no device id and its toggle off, so that the item is never made again unasked. */
export async function stopSyncing(tx: Tx, { id, kind }: Mirror): Promise<void> {
  await tx.delete(deviceMirrors).where(eq(deviceMirrors.id, id));
  await MAPPINGS[kind].mark(tx, id, null, { syncToDevice: false });
  await tx.delete(deviceOutbox).where(eq(deviceOutbox.recordId, id));
}
