import { showError } from '@/lib/common/errors';
import { replaceScreen } from '@/lib/common/navigation';
import { preferencesLoaded, usePreferences } from '@/lib/common/preferences';
import { read } from '@/lib/db';
import { feel } from '@/lib/device/haptics';

import { confidentItems } from './auto-save';
import type { Draft } from './drafts';
import { isUnderReview, saveCard } from './settle';
import { submitCapture } from './submit';
import { useUnstored } from './unstored';

async function autoSave(id: string): Promise<boolean> {
  await preferencesLoaded;
  const items = usePreferences.getState().autoSave && (await read((db) => confidentItems(db, id)));
  // Someone who has moved on would never see what was saved.
  return !!items && isUnderReview(id) && saveCard(id, items);
}

/** Stores the words and has them read, for a Review screen that is showing them. It never rejects. */
export async function readCapture(draft: Draft): Promise<void> {
  // Review says itself why words could not be stored.
  await submitCapture(draft).catch((error: unknown) => useUnstored.getState()[draft.id] || showError(error));
}

/**
 * Takes the finished words from the Capture screen, which Review replaces. Only this first answer may
 * save itself; one that comes from a retry waits for the user. It never rejects.
 */
export async function finishCapture(draft: Draft): Promise<void> {
  const reading = readCapture(draft);
  replaceScreen('Review', { captureId: draft.id });
  await reading;
  if (useUnstored.getState()[draft.id]) return;
  if (!(await autoSave(draft.id).catch(showError)) && isUnderReview(draft.id)) feel('waiting');
}
