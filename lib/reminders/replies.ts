import { StackActions } from '@react-navigation/native';
import { eq } from 'drizzle-orm';

import { commit } from '@/lib/common/commit';
import { showError } from '@/lib/common/errors';
import { navigation } from '@/lib/common/navigation';
import { read } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { notifier } from '@/lib/device/notifier';
import { SNOOZE_MINUTES, type Reply } from '@/lib/device/notifier-types';
import { setTaskDone } from '@/lib/tasks/tasks';

import { minutesAfter } from './implied';
import { subjectOf, type Subject } from './subject';

const EDITORS = { task: 'TaskEdit', event: 'EventEdit' };

function open(subject: Subject): void {
  if (!navigation.isReady()) {
    const stop = navigation.addListener('ready', () => {
      stop();
      open(subject);
    });
    return;
  }
  const top = navigation.getCurrentRoute() as { params?: { id?: string } } | undefined;
  // Navigating would swap the record under an editor that is already open, and lose its edits.
  if (top?.params?.id !== subject.id) navigation.dispatch(StackActions.push(EDITORS[subject.kind], { id: subject.id }));
}

async function changeTask(id: string, action: 'done' | 'snooze'): Promise<void> {
  const task = await read((db) => db.select().from(tasks).where(eq(tasks.id, id)).get());
  if (!task || task.done || task.deletedAt) return;
  if (action === 'done') await commit((tx) => setTaskDone(tx, id, true), `Completed “${task.title}”`);
  else
    await commit(
      (tx) =>
        tx
          .update(tasks)
          .set({ snoozedUntil: minutesAfter(now(), SNOOZE_MINUTES) })
          .where(eq(tasks.id, id)),
      `Snoozed “${task.title}” for ${SNOOZE_MINUTES} minutes`,
    );
}

export const dismissReminder = (id: string): Promise<void> => notifier.dismiss(id).catch(showError);

/** Does what a tap on a reminder, or one of its buttons, asks for. */
export async function answerReminder({ id, action }: Reply): Promise<void> {
  const subject = subjectOf(id);
  if (!subject) return;
  if (action === 'open') open(subject);
  else await changeTask(subject.id, action).catch(showError);
  // Android leaves a notification on show after one of its buttons.
  await dismissReminder(id);
}
