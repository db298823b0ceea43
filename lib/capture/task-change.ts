import {
  capitalise,
  dayOf,
  foldText,
  joinDayAndTime,
  timeOf,
  type Day,
  type Setting,
  type WallTime,
} from '@voice-planner/language';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { planTask } from '@/lib/plan/entries';
import { findOpenTasks } from '@/lib/tasks/match';
import { rescheduleTask, setTaskDone, type Task } from '@/lib/tasks/tasks';

import { editItem, type CardFields, type CardItem } from './items';
import { retype } from './retype';

/** The task that a change is for: the only match, or the one that the user picked. */
export const chosenTask = (matches: Task[], { taskId }: CardFields): Task | undefined =>
  taskId || matches.length > 1 ? matches.find(({ id }) => id === taskId) : matches[0];

/** "To Friday" keeps the task's time, and "to 3 pm" its day. */
export const movedDueAt = ({ dueAt }: Task, { date, time }: CardFields, day: Day): Day | WallTime =>
  joinDayAndTime(date ?? dayOf(dueAt ?? day), time ?? timeOf(dueAt ?? day));

export async function applyChange(tx: Tx, fields: CardFields): Promise<void> {
  const { match = '' } = fields;
  const matches = await findOpenTasks(tx, match);
  const task = chosenTask(matches, fields);
  if (!task)
    throw new RuleError(
      matches.length
        ? `Choose the task that “${match}” means.`
        : `No open task matches “${match}”. Drop it, or add it as a new task.`,
    );
  if (fields.action === 'complete') await setTaskDone(tx, task.id, true);
  else if (fields.action === 'plan') await planTask(tx, task.id, fields.date ?? today());
  else await rescheduleTask(tx, task.id, movedDueAt(task, fields, today()));
}

/** A change to no task, as a new one. In "move the sofa" the verb belongs to the title; in "mark it done" it does not. */
export function asNewTask(change: CardItem, setting: Setting): CardItem {
  // One of several in a sentence has words of its own.
  const own = change.heard?.fields?.match;
  const task = retype(own ? { ...change, heard: { text: own } } : change, 'task', setting);
  const { action, match = '' } = change.fields;
  return action === 'complete' ? editItem(task, { title: capitalise(match) }) : task;
}

const gistOf = (title: string): string =>
  foldText(title)
    .split(/[\s.,!?]+/)
    .filter((word) => word && !['a', 'an', 'the', 'my', 'some'].includes(word))
    .join(' ');

/** An open task that says the same, give or take an article. */
export const likelyDuplicate = async (db: Db, title: string): Promise<Task | null> =>
  (await findOpenTasks(db, title)).find((task) => gistOf(task.title) === gistOf(title)) ?? null;
