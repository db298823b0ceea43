import { showError } from '@/lib/common/errors';
import { replaceScreen } from '@/lib/common/navigation';
import { preferencesLoaded, usePreferences } from '@/lib/common/preferences';
import { read } from '@/lib/db';
import { feel } from '@/lib/device/haptics';

import { confidentItems } from './auto-save';
import type { Draft } from './drafts';
import { isUnderReview, saveCard } from './settle';
import { submitCapture } from './submit';

async function autoSave(id: string): Promise<boolean> {
  await preferencesLoaded;
  const items = usePreferences.getState().autoSave && (await read((db) => confidentItems(db, id)));
  // Someone who has moved on would never see what was saved.
  return !!items && isUnderReview(id) && saveCard(id, items);
}

/**
 * Takes the finished words from the Capture screen, which Review replaces. Only this first answer may
 * save itself; one that comes from a retry waits for the user. It never rejects.
 */
export async function finishCapture(draft: Draft): Promise<void> {
  const submitted = submitCapture(draft);
  replaceScreen('Review', { captureId: draft.id });
  try {
    await submitted;
    if (!(await autoSave(draft.id)) && isUnderReview(draft.id)) feel('waiting');
  } catch (error) {
    showError(error);
  }
}
