import { commit } from '@/lib/common/commit';
import { goBack, navigation } from '@/lib/common/navigation';
import { showToast } from '@/lib/common/toast';
import type { Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { feel } from '@/lib/device/haptics';
import { offerSupport } from '@/lib/mood/support';

import { savedMessage } from './describe';
import { removeCapture } from './drafts';
import type { CardItem } from './items';
import { saveCapture } from './save';

/** Whether the screen on top is this capture's card. */
export function isUnderReview(id: string): boolean {
  const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
  return route?.name === 'Review' && (route.params as { captureId?: string }).captureId === id;
}

export const sayKept = (): void => showToast({ message: 'Kept under “To review” on Today.' });

export function closeCard(): void {
  goBack();
  sayKept();
}

const settling = new Set<string>();

/** Ends a capture, with Undo, and closes its card. Presses that come meanwhile do nothing. */
async function settle(id: string, work: (tx: Tx) => Promise<unknown>, message: string): Promise<boolean> {
  if (settling.has(id)) return false;
  settling.add(id);
  const done = await commit(work, message);
  settling.delete(id);
  if (done && isUnderReview(id)) goBack();
  return done;
}

export async function saveCard(id: string, items: CardItem[]): Promise<boolean> {
  let moodId: string | undefined;
  const saved = await settle(
    id,
    async (tx) => (moodId = await saveCapture(tx, id, items)),
    savedMessage(items, today()),
  );
  if (saved) feel('saved');
  if (saved && moodId) void offerSupport(moodId);
  return saved;
}

export const discardCard = (id: string): Promise<boolean> =>
  settle(id, (tx) => removeCapture(tx, id), 'Capture discarded');
