import { create } from 'zustand';

import { errorText, showError } from '@/lib/common/errors';
import { replaceScreen } from '@/lib/common/navigation';
import { preferencesLoaded, usePreferences } from '@/lib/common/preferences';
import { read } from '@/lib/db';
import { feel } from '@/lib/device/haptics';

import { confidentItems } from './auto-save';
import type { Draft } from './drafts';
import { isUnderReview, saveCard } from './settle';
import { captureById, submitCapture } from './submit';

/** Words that the database would not take, as on a full disk. Review shows them, so that they can be tried again. */
export const useUnkept = create<Record<string, { draft: Draft; error: string } | undefined>>(() => ({}));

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
  useUnkept.setState({ [draft.id]: undefined });
  replaceScreen('Review', { captureId: draft.id });
  try {
    await submitted;
    if (!(await autoSave(draft.id)) && isUnderReview(draft.id)) feel('waiting');
  } catch (error) {
    const kept = await read((db) => captureById(db, draft.id)).catch(() => null);
    if (kept?.transcript === draft.transcript) showError(error);
    else useUnkept.setState({ [draft.id]: { draft, error: errorText(error) } });
  }
}
