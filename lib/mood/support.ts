import { CRISIS_MESSAGE, moodMentionsSelfHarm } from '@voice-planner/language';
import { eq } from 'drizzle-orm';

import { moodClient } from '@/lib/api/mood-client';
import { ask } from '@/lib/common/ask';
import { showToast, useToast } from '@/lib/common/toast';
import { read, write } from '@/lib/db';
import { moodLogs } from '@/lib/db/schema';

import { CRISIS_TITLE } from './crisis';
import { findMood, isSameMood, type Mood } from './moods';

export const LOCAL_SUPPORT = 'Thanks for checking in. However today feels, be kind to yourself.';

async function messageFor({ level, tags, note }: Mood): Promise<string> {
  // These words never leave the phone for a message, and their answer never waits on the network.
  if (moodMentionsSelfHarm({ tags, note })) return CRISIS_MESSAGE;
  return moodClient.support({ level, tags, note: note ?? undefined }).then(
    ({ text }) => text,
    () => LOCAL_SUPPORT,
  );
}

/** Fetches and keeps the message of a mood that has none. Answers nothing if the mood was changed or undone meanwhile. */
export async function storeSupport(moodId: string): Promise<string | undefined> {
  const asked = await read((db) => findMood(db, moodId));
  if (!asked || asked.supportText) return undefined;
  const supportText = await messageFor(asked);
  return write(async (tx) => {
    const current = await findMood(tx, moodId);
    if (!current || !isSameMood(asked, current)) return undefined;
    await tx.update(moodLogs).set({ supportText }).where(eq(moodLogs.id, moodId));
    return supportText;
    // The mood itself is saved, so a message that cannot be kept is still worth showing.
  }).catch(() => supportText);
}

/** For a mood saved away from the Mood screen. Call it after showing the toast that says so. */
export async function offerSupport(moodId: string): Promise<void> {
  const saved = useToast.getState().toast;
  const text = await storeSupport(moodId);
  if (!text) return;
  if (text === CRISIS_MESSAGE)
    return void ask({ title: CRISIS_TITLE, message: text, choices: [], cancelLabel: 'Close' });
  // It joins the save's own toast, so that Undo stays, and never pushes a later toast aside.
  const { toast } = useToast.getState();
  if (!toast) showToast({ message: text });
  else if (toast === saved) showToast({ ...toast, message: `${toast.message}\n${text}` });
}
