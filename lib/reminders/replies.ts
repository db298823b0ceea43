import { StackActions } from '@react-navigation/native';

import { commit } from '@/lib/common/commit';
import { showError } from '@/lib/common/errors';
import { navigation, type Routes } from '@/lib/common/navigation';
import { read } from '@/lib/db';
import { now } from '@/lib/device/clock';
import { notifier } from '@/lib/device/notifier';
import { SNOOZE_MINUTES, type Reply } from '@/lib/device/notifier-types';
import { findTask, setTaskDone, snoozeTask } from '@/lib/tasks/tasks';

import { minutesAfter } from './implied';
import { subjectOf, type Subject } from './subject';

const EDITORS = { task: 'TaskEdit', event: 'EventEdit' } satisfies Record<Subject['kind'], keyof Routes>;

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
  const task = await read((db) => findTask(db, id));
  if (!task || task.done) return;
  if (action === 'done') await commit((tx) => setTaskDone(tx, id, true), `Completed “${task.title}”`);
  else
    await commit(
      (tx) => snoozeTask(tx, id, minutesAfter(now(), SNOOZE_MINUTES)),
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
