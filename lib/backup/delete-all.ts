import { setOwner } from '@/lib/account/owner';
import { currentSession } from '@/lib/api/session';
import { releaseAllWords } from '@/lib/capture/unstored';
import { ask, confirmDanger } from '@/lib/common/ask';
import { errorText } from '@/lib/common/errors';
import { countOf } from '@/lib/common/format';
import { setPreferences } from '@/lib/common/preferences';
import { hideToast, showToast } from '@/lib/common/toast';
import { read } from '@/lib/db';
import { eraseRecords, scrubFile } from '@/lib/db/erase';
import { countMirroredItems, removeMirroredItems } from '@/lib/device-sync/mirrored';
import { files } from '@/lib/device/files';
import { clearSymptoms } from '@/lib/health/symptoms';

import { shareExport } from './export';

const deleteAnyway = (error: unknown): Promise<boolean> =>
  confirmDanger('Some synced items had to stay', errorText(error), 'Delete anyway');

/** Answers false if the user backs out at the question about synced items. */
async function eraseEverything(owner?: string): Promise<boolean> {
  const mirrored = await read(countMirroredItems);
  if (mirrored) {
    const choice = await ask({
      title: 'Remove synced items too?',
      message: `Voice Planner put ${countOf(mirrored, 'item')} in this phone’s calendar or reminders.`,
      choices: [
        { key: 'leave', label: 'Leave them there' },
        { key: 'remove', label: 'Remove them', danger: true },
      ],
    });
    if (!choice) return false;
    if (choice === 'remove' && !(await removeMirroredItems().then(() => true, deleteAnyway))) return false;
  }
  // Years of records take seconds. This also takes the place of any toast that offers Undo.
  showToast({ message: 'Erasing…' });
  await eraseRecords(owner ? (tx) => setOwner(tx, owner) : undefined).finally(hideToast);
  releaseAllWords();
  setPreferences({ lastExportAt: null });
  const cleanUps = await Promise.allSettled([scrubFile(), clearSymptoms()]);
  if (cleanUps.some(({ status }) => status === 'rejected')) {
    showToast({
      message:
        'Your records are erased, but traces may remain on the device. Free some space and delete all data again.',
      tone: 'error',
    });
  }
  return true;
}

export async function deleteAllData(): Promise<boolean> {
  // What a signed-in user makes next is theirs too.
  const owner = (await currentSession())?.user.email;
  const message =
    'Every task, event, entry, habit, transaction, mood and capture on this device is erased. This cannot be undone.';
  if (!(await confirmDanger('Delete all data?', message, 'Delete everything')) || !(await eraseEverything(owner)))
    return false;
  files.clearShared();
  return true;
}

/** The exported file stays until the next launch, since the app that takes it may still be reading it. */
export async function exportThenErase(): Promise<boolean> {
  await shareExport();
  const message =
    'The app cannot see whether the exported file was saved. Go on only if it was: it will be the only copy.';
  return (await confirmDanger('Erase the records now?', message, 'Erase records')) && eraseEverything();
}
