import { showError } from '@/lib/common/errors';
import { replaceScreen } from '@/lib/common/navigation';
import { feel } from '@/lib/device/haptics';

import type { Draft } from './drafts';
import { submitCapture } from './submit';

/** Takes the finished words from the Capture screen, which Review replaces. It never rejects. */
export async function finishCapture(draft: Draft): Promise<void> {
  const submitted = submitCapture(draft);
  replaceScreen('Review', { captureId: draft.id });
  await submitted.then(() => feel('waiting'), showError);
}
