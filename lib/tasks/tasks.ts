import {
  dayOf,
  daySchema,
  reminderSchema,
  repeatSchema,
  timeOf,
  timeSchema,
  titleSchema,
  type Instant,
} from '@voice-planner/language';

import { RuleError } from '@/lib/common/errors';
import type { Tx } from '@/lib/db';
import { INBOX_ID, tasks } from '@/lib/db/schema';
import { now, today } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { recordCompletion } from '@/lib/plan/entries';

import { dayInSeries, makeSuccessor, withdrawSuccessor } from './occurrences';
import { firstOccurrence } from './repeat';
import { changeTasks, findTask, idsOf, orderAt, requireTask, subtasksOf, taskSearchText, type Task } from './rows';

export { findTask, type Task } from './rows';

type Content = Pick<Task, 'title' | 'notes' | 'dueAt' | 'reminderMinutesBefore' | 'repeat'>;
type TaskChange = Partial<Content & Pick<Task, 'goalId' | 'syncToDevice'>>;
/** With a time and no word on the reminder, it reminds at that time; `null` turns that off. */
export type NewTask = TaskChange &
  Pick<Task, 'title'> &
  Partial<Pick<Task, 'listId' | 'parentId'>> & { subtasks?: string[] };

const BLANK: Content = { title: '', notes: null, dueAt: null, reminderMinutesBefore: null, repeat: null };

/** The reminder once the due date has changed: a first time brings one, and no date can have none. */
export function reminderAfterMove(reminder: number | null, from: string | null, to: string | null): number | null {
  if (!to) return null;
  return reminder ?? (timeOf(to) && !timeOf(from ?? '') ? 0 : null);
}

function checkedDue(dueAt: string): string {
  daySchema.parse(dayOf(dueAt));
  if (dueAt !== dayOf(dueAt)) timeSchema.parse(dueAt.slice(11));
  return dueAt;
}

/** What a task holds after a change, checked, and with its date, repeat and reminder in agreement. */
function applied(before: Content, change: TaskChange): Content & Pick<Task, 'searchText'> {
  const latest = <Key extends keyof Content>(key: Key): Content[Key] =>
    (change[key] === undefined ? before[key] : change[key]) as Content[Key];
  const title = titleSchema.parse(latest('title')).replace(/\s*\n\s*/g, ' ');
  const notes = latest('notes')?.trim() || null;
  const dueAt = latest('dueAt') || (change.repeat ? firstOccurrence(repeatSchema.parse(change.repeat), today()) : null);
  const reminder =
    change.reminderMinutesBefore === undefined
      ? reminderAfterMove(before.reminderMinutesBefore, before.dueAt, dueAt)
      : reminderSchema.nullable().parse(change.reminderMinutesBefore);
  return {
    title,
    notes,
    searchText: taskSearchText({ title, notes }),
    dueAt: dueAt && checkedDue(dueAt),
    reminderMinutesBefore: dueAt ? reminder : null,
    repeat: dueAt ? repeatSchema.nullable().parse(latest('repeat')) : null,
  };
}

/** The task that is about to gain a subtask. An open subtask reopens it. */
export async function prepareParent(tx: Tx, id: string, child: Pick<Task, 'done' | 'repeat'>): Promise<Task> {
  const parent = await requireTask(tx, id);
  if (parent.parentId) throw new RuleError('A subtask cannot have subtasks of its own.');
  if (child.repeat) throw new RuleError('A subtask cannot repeat. Turn off its repeat first.');
  if (parent.done && !child.done) await reopen(tx, parent, []);
  return parent;
}

export async function createTask(tx: Tx, input: NewTask, edge: 'top' | 'bottom' = 'bottom'): Promise<string> {
  const { subtasks = [], parentId = null, goalId, syncToDevice } = input;
  const content = applied(BLANK, input);
  const parent = parentId ? await prepareParent(tx, parentId, { done: false, repeat: content.repeat }) : undefined;
  const place = { parentId, listId: parent?.listId ?? input.listId ?? INBOX_ID };
  const id = newId();
  const sortOrder = await orderAt(tx, place, edge);
  await tx
    .insert(tasks)
    .values({ ...content, ...place, id, goalId, syncToDevice, sortOrder, createdAt: now(), updatedAt: now() });
  for (const title of subtasks) await createTask(tx, { title, parentId: id });
  return id;
}

/** Fields that are left out keep their values. */
export async function updateTask(tx: Tx, id: string, change: TaskChange): Promise<void> {
  const task = await requireTask(tx, id);
  const content = applied(task, change);
  if (task.parentId && content.repeat) throw new RuleError('A subtask cannot repeat.');
  const sameAlarm = content.dueAt === task.dueAt && content.reminderMinutesBefore === task.reminderMinutesBefore;
  const sameSeries = change.repeat === undefined && dayOf(content.dueAt ?? '') === dayOf(task.dueAt ?? '');
  await changeTasks(tx, [id], {
    ...content,
    seriesDay: sameSeries ? task.seriesDay : null,
    goalId: change.goalId,
    syncToDevice: change.syncToDevice,
    snoozedUntil: sameAlarm ? task.snoozedUntil : null,
  });
}

/** Moves this occurrence alone, unless it repeats by days. Taking the date away takes the reminder and the repeat too. */
export async function rescheduleTask(tx: Tx, id: string, dueAt: string | null): Promise<void> {
  const task = await requireTask(tx, id);
  await updateTask(tx, id, { dueAt });
  if (dueAt && task.repeat && task.repeat.every !== 'day')
    await changeTasks(tx, [id], { seriesDay: dayInSeries(task) });
}

/** Does nothing to a task that is done or gone, since a notification can outlive it. */
export async function snoozeTask(tx: Tx, id: string, until: Instant): Promise<void> {
  const task = await findTask(tx, id);
  if (task && !task.done) await changeTasks(tx, [id], { snoozedUntil: until });
}

async function complete(tx: Tx, task: Task): Promise<void> {
  const doneAt = now();
  const successorId = await makeSuccessor(tx, task, doneAt);
  const ids = idsOf([task, ...(await subtasksOf(tx, task.id)).filter(({ done }) => !done)]);
  await changeTasks(tx, ids, { done: true, doneAt, snoozedUntil: null });
  if (successorId) await changeTasks(tx, [task.id], { successorId });
  await recordCompletion(tx, ids, true);
}

async function reopen(tx: Tx, task: Task, subtasks: Task[]): Promise<void> {
  // A successor that stays carries the series on, or there would be two.
  if (task.successorId)
    await changeTasks(tx, [task.id], {
      successorId: null,
      repeat: (await withdrawSuccessor(tx, task)) ? null : task.repeat,
    });
  const ids = idsOf([task, ...subtasks]);
  await changeTasks(tx, ids, { done: false, doneAt: null });
  await recordCompletion(tx, ids, false);
}

/**
 * Completing a task completes its subtasks, and makes the next one if it repeats. Unticking reopens the
 * subtasks that were completed with it. It does nothing to a task that is gone or already so.
 */
export async function setTaskDone(tx: Tx, id: string, done: boolean): Promise<void> {
  const task = await findTask(tx, id);
  if (!task || task.done === done) return;
  if (done) return complete(tx, task);
  if (task.parentId) await prepareParent(tx, task.parentId, { done, repeat: null });
  const completedWithIt = (await subtasksOf(tx, id)).filter(({ doneAt }) => doneAt === task.doneAt);
  await reopen(tx, task, completedWithIt);
}
