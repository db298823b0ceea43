import {
  addDays,
  dayOf,
  daysBetween,
  joinDayAndTime,
  timeOf,
  type Day,
  type Instant,
  type WallTime,
} from '@voice-planner/language';
import { eq } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Tx } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { wallNow } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { recordCompletion, unplanTask } from '@/lib/plan/entries';
import { findRow } from '@/lib/records/rows';

import { keepingDate, occurrenceAfter } from './repeat';
import { changeTasks, idsOf, requireTask, subtasksOf, type Task } from './rows';

type Step = { repeat: Task['repeat']; days: number };

/** The day from which a task's next occurrence is counted. */
export const dayInSeries = ({ repeat, seriesDay, dueAt }: Task): Day => (repeat && seriesDay) || dayOf(dueAt ?? '');

/** The next occurrence is never in the past, so missed ones do not pile up. Today's counts until its time comes. */
function stepFrom(task: Task, moment: WallTime = wallNow()): Step | undefined {
  const { repeat, dueAt } = task;
  if (!repeat || !dueAt) return undefined;
  const start = dayInSeries(task);
  const today = dayOf(moment);
  const lastMissed = joinDayAndTime(today, timeOf(dueAt)) > moment ? addDays(today, -1) : today;
  const latest = [dayOf(dueAt), lastMissed].reduce((last, day) => (day > last ? day : last), start);
  return { repeat: keepingDate(repeat, start), days: daysBetween(start, occurrenceAfter(repeat, start, latest)) };
}

const startedAfresh = (task: Task, { days }: Step): Partial<Task> => ({
  dueAt: task.dueAt && joinDayAndTime(addDays(dayInSeries(task), days), timeOf(task.dueAt)),
  seriesDay: null,
  done: false,
  doneAt: null,
  snoozedUntil: null,
});

/** When a repeating task would next be due, if it were completed at this moment. */
export function nextDueAt(task: Task, moment: WallTime): string | undefined {
  const step = stepFrom(task, moment);
  return (step && startedAfresh(task, step).dueAt) ?? undefined;
}

/** Copies a repeating task and its subtasks to the next occurrence, stamped with the moment of completion. */
export async function makeSuccessor(tx: Tx, task: Task, doneAt: Instant): Promise<string | null> {
  const step = stepFrom(task);
  if (!step) return null;
  const copyOf = (source: Task): Task => ({
    ...source,
    ...startedAfresh(source, step),
    id: newId(),
    successorId: null,
    deviceReminderId: null,
    createdAt: doneAt,
    updatedAt: doneAt,
  });
  const successor = { ...copyOf(task), repeat: step.repeat };
  await tx.insert(tasks).values(successor);
  for (const subtask of await subtasksOf(tx, task.id))
    await tx.insert(tasks).values({ ...copyOf(subtask), parentId: successor.id });
  return successor.id;
}

/** Removes the successor unless the user has touched it. Answers whether it carries the series on. */
export async function withdrawSuccessor(tx: Tx, { successorId, doneAt }: Task): Promise<boolean> {
  const successor = successorId && (await findRow(tx, tasks, successorId));
  if (!successor) return false;
  if (successor.deletedAt && !successor.done) {
    // Restored, it would be a second series.
    await changeTasks(tx, [successor.id], { repeat: null });
    return false;
  }
  for (const { id, done, updatedAt } of [
    successor,
    ...(await tx.select().from(tasks).where(eq(tasks.parentId, successor.id))),
  ])
    if (done || updatedAt !== doneAt || (await tx.$count(planEntries, eq(planEntries.taskId, id)))) return true;
  await tx.delete(tasks).where(eq(tasks.id, successor.id));
  return false;
}

/** Moves a repeating task on to its next occurrence without completing it. Answers the new due date. */
export async function skipOccurrence(tx: Tx, id: string): Promise<string> {
  const task = await requireTask(tx, id);
  const step = stepFrom(task);
  if (!step || task.done) throw new RuleError('Only an open, repeating task can be skipped.');
  const family = [task, ...(await subtasksOf(tx, id))];
  await recordCompletion(tx, idsOf(family), false);
  for (const row of family) {
    await changeTasks(tx, [row.id], { ...startedAfresh(row, step), repeat: row === task ? step.repeat : null });
    await unplanTask(tx, row.id);
  }
  return (await requireTask(tx, id)).dueAt ?? '';
}
