import { undo, write, type Tx } from '@/lib/db';

import { showError } from './errors';
import { hideToast, showToast } from './toast';

function takeBack(): void {
  hideToast();
  undo().catch(showError);
}

/**
 * A write that the user asked for. It answers whether it was saved, and shows the failure if not.
 * With `undoMessage`, it also says what happened and offers Undo, if anything changed.
 */
export async function commit<T>(
  work: (tx: Tx) => Promise<T>,
  undoMessage?: string | ((result: T) => string),
): Promise<boolean> {
  function onUndoReady(result: T): void {
    const message = typeof undoMessage === 'function' ? undoMessage(result) : (undoMessage ?? '');
    showToast({ message, action: { label: 'Undo', run: takeBack } });
  }
  try {
    await write(work, { undoable: undoMessage !== undefined, onUndoReady });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
