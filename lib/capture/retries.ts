import { eq } from 'drizzle-orm';

import { useSession } from '@/lib/api/session';
import { inTurn } from '@/lib/common/in-turn';
import { navigation, openScreen } from '@/lib/common/navigation';
import { hideToast, showToast, useToast } from '@/lib/common/toast';
import { onChange, read, write, type Db } from '@/lib/db';
import { pendingCaptures } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { onForeground } from '@/lib/device/foreground';
import { useNetwork } from '@/lib/device/network';

import type { Capture } from './drafts';
import { capturePlace } from './listening-screen';
import { isUnderReview } from './settle';
import { canSend, captureById, sendCapture } from './submit';
import { copyWhenLeaving, storeSpareCopies } from './unstored';

const isPending = eq(pendingCaptures.status, 'pending');

const pending = (db: Db): Promise<Capture[]> =>
  db.select().from(pendingCaptures).where(isPending).orderBy(pendingCaptures.createdAt);

/** Tells of a card that came while the user was elsewhere, but never over a capture or an offer of Undo. */
async function offerCard(id: string): Promise<void> {
  if (!navigation.isReady() || isUnderReview(id)) return;
  const ready = (await read((db) => captureById(db, id)))?.status === 'parsed';
  if (!ready || capturePlace() === 'on-top' || useToast.getState().toast?.action) return;
  function review(): void {
    hideToast();
    openScreen('Review', { captureId: id });
  }
  showToast({ message: 'Your words have been read.', action: { label: 'Review', run: review } });
}

/** Sends each pending capture when its time comes, and at once on reconnecting or signing in. */
export function startRetries(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // One capture a run: its outcome is a write, and that starts the next run.
  const sendNext = inTurn(async () => {
    clearTimeout(timer);
    if (!(await canSend())) return;
    const captures = await read(pending);
    const due = captures.find(({ retryAt }) => !retryAt || retryAt <= now());
    if (due) return sendCapture(due).then(() => offerCard(due.id));
    const soonest = Math.min(...captures.map(({ retryAt }) => Date.parse(retryAt ?? '')));
    if (captures.length) timer = setTimeout(check, soonest - Date.now());
  });

  // If the database fails, the captures stay as they are and the next occasion tries again.
  const check = (): void => void sendNext().catch(() => undefined);
  const stopWaiting = (): void =>
    void write(async (tx) => tx.update(pendingCaptures).set({ retryAt: null }).where(isPending)).catch(check);

  void storeSpareCopies();
  check();
  const stops = [
    onChange([pendingCaptures], check),
    onForeground(check),
    copyWhenLeaving(),
    useNetwork.subscribe(({ online }, before) => online && !before.online && stopWaiting()),
    useSession.subscribe(({ session }, before) => session && before.session === null && stopWaiting()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
