import { addDays } from '@voice-planner/language';
import { and, countDistinct, eq, lte, ne } from 'drizzle-orm';

import { inTurn } from '@/lib/common/in-turn';
import { onChange, read, write } from '@/lib/db';
import { deviceMirrors, deviceOutbox, SYNC_KINDS } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { onForeground } from '@/lib/device/foreground';

import { installId } from './install-id';
import { MAPPINGS, type SyncKind } from './kinds';
import { link, stopSyncing, unlink } from './links';
import { obstacleTo, refreshStatus, useSyncStatus, type StoreStatus } from './status';
import { chosenTarget } from './targets';

const CHECKED_DAYS_BACK = 31;

/** Makes the store's item match the record as it is now, whatever changes led there. */
async function push(kind: SyncKind, id: string, { targets }: StoreStatus): Promise<void> {
  const { store, wanted } = MAPPINGS[kind];
  const { item, mirror, chosen } = await read(async (db) => ({
    item: await wanted(db, id),
    mirror: await db.select().from(deviceMirrors).where(eq(deviceMirrors.id, id)).get(),
    chosen: await chosenTarget(db, kind),
  }));
  const install = await installId();
  if (mirror) {
    if (mirror.installId !== install) return write((tx) => stopSyncing(tx, mirror));
    const outcome = item ? await store.update(mirror.deviceId, item) : await store.remove(mirror.deviceId);
    if (outcome === 'updated') return;
    if (outcome === 'missing') return write((tx) => stopSyncing(tx, mirror));
    await write((tx) => unlink(tx, mirror));
  }
  if (!item) return;
  const deviceId = await store.create(item, targets.some((target) => target.id === chosen) ? chosen : null);
  await write((tx) => link(tx, { id, kind, deviceId, installId: install })).catch(async (error: unknown) => {
    // An item whose id was not kept would be made again by the next try.
    await store.remove(deviceId);
    throw error;
  });
}

async function emptyOutbox(kind: SyncKind, status: StoreStatus): Promise<void> {
  const queued = await read((db) =>
    db.select().from(deviceOutbox).where(eq(deviceOutbox.kind, kind)).orderBy(deviceOutbox.id),
  );
  for (const [id, newest] of new Map(queued.map((row) => [row.recordId, row.id]))) {
    try {
      await push(kind, id, status);
      // A change made meanwhile has a newer row, which stays for the next run.
      await write((tx) =>
        tx.delete(deviceOutbox).where(and(eq(deviceOutbox.recordId, id), lte(deviceOutbox.id, newest))),
      );
    } catch {
      // It waits in the outbox, where the user is told of it, and holds up no other record.
    }
  }
}

async function noticeDeletions(kind: SyncKind): Promise<void> {
  const { store, current } = MAPPINGS[kind];
  for (const { mirror } of await read((db) => current(db, addDays(today(), -CHECKED_DAYS_BACK))))
    if (!(await store.has(mirror.deviceId))) await write((tx) => stopSyncing(tx, mirror));
}

async function forgetOtherInstalls(): Promise<void> {
  const install = await installId();
  await write(async (tx) => {
    const foreign = await tx.select().from(deviceMirrors).where(ne(deviceMirrors.installId, install));
    for (const mirror of foreign) await stopSyncing(tx, mirror);
  });
}

let lookOutside = false;

const run = inTurn(async () => {
  const thorough = lookOutside;
  lookOutside = false;
  try {
    // The screens show these, so they come before any wait for the database.
    const stores = await Promise.all(SYNC_KINDS.map(async (kind) => ({ kind, status: await refreshStatus(kind) })));
    if (thorough) await forgetOtherInstalls();
    for (const { kind, status } of stores) {
      await emptyOutbox(kind, status);
      if (thorough && status.access === 'granted') await noticeDeletions(kind);
    }
  } finally {
    const [left] = await read((db) => db.select({ count: countDistinct(deviceOutbox.recordId) }).from(deviceOutbox));
    useSyncStatus.setState(({ round }) => ({ waiting: left?.count ?? 0, round: round + 1 }));
  }
});

/** Sends what waits in the outbox. It never rejects: what fails is counted as waiting, and tried again. */
export const sendChanges = (): Promise<void> => run().catch(() => undefined);

/** Also looks for what changed outside the app: permissions, and items that were deleted there. */
export function syncDevice(): Promise<void> {
  lookOutside = true;
  return sendChanges();
}

/** Asks for access to a store, and answers whether it can now be written to. */
export async function connectStore(kind: SyncKind): Promise<boolean> {
  await MAPPINGS[kind].store.requestAccess();
  const status = await refreshStatus(kind);
  void syncDevice();
  return status.access === 'granted' && !obstacleTo(kind, status);
}

export function startDeviceSync(): () => void {
  void syncDevice();
  const stops = [onChange([deviceOutbox], sendChanges), onForeground(syncDevice)];
  return () => stops.forEach((stop) => stop());
}
