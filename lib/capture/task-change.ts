import {
  capitalise,
  dayOf,
  findDelay,
  foldText,
  joinDayAndTime,
  readSpeech,
  timeOf,
  type Day,
  type Setting,
  type WallTime,
} from '@voice-planner/language';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { plannedDayOf, planTask } from '@/lib/plan/entries';
import { findOpenTasks, nameOneTask } from '@/lib/tasks/match';
import { requireTask } from '@/lib/tasks/rows';
import { rescheduleTask, setTaskDone, type Task } from '@/lib/tasks/tasks';

import { editItem, wordsOf, type CardFields, type CardItem } from './items';
import { retype } from './retype';

/** The task that a change is for: the only match, or the one that the user picked. */
export const chosenTask = (matches: Task[], { taskId }: CardFields): Task | undefined =>
  taskId || matches.length > 1 ? matches.find(({ id }) => id === taskId) : matches[0];

/** "To Friday" keeps the task's time, and "to 3 pm" its day. */
export const movedDueAt = ({ dueAt }: Task, { date, time }: CardFields, day: Day): Day | WallTime =>
  joinDayAndTime(date ?? dayOf(dueAt ?? day), time ?? timeOf(dueAt ?? day));

/** The parser sees no tasks, so it counts "back two days" from today. For a task due later, that would be forward. */
export function delayedFromDue(change: CardItem, matches: Task[], setting: Setting): CardItem {
  const { fields, heard, unsure } = change;
  const due = chosenTask(matches, fields)?.dueAt;
  if (fields.action !== 'reschedule' || !unsure?.includes('date') || !due || due < setting.now) return change;
  function delayedFrom(now: WallTime): Day | undefined {
    const speech = readSpeech(heard?.text ?? '', { ...setting, now });
    return findDelay(speech, { from: 0, to: speech.tokens.length })?.date;
  }
  if (delayedFrom(setting.now) !== fields.date) return change;
  return { ...change, fields: { ...fields, date: delayedFrom(`${dayOf(due)}T00:00`) } };
}

async function requireChosen(db: Db, fields: CardFields): Promise<Task> {
  const { match = '' } = fields;
  const matches = await findOpenTasks(db, match);
  const task = chosenTask(matches, fields);
  if (task) return task;
  throw new RuleError(
    matches.length
      ? `Choose the task that “${match}” means.`
      : `No open task matches “${match}”. Drop it, or add it as a new task.`,
  );
}

/** A task that is moved to a later day leaves the plan that it was on, for that day's. */
async function moveTask(tx: Tx, id: string, fields: CardFields): Promise<void> {
  await rescheduleTask(tx, id, movedDueAt(await requireTask(tx, id), fields, today()));
  const planned = await plannedDayOf(tx, id);
  if (planned && fields.date && planned < fields.date) await planTask(tx, id, fields.date);
}

/** Every task is found before any is changed, so each is the one that the card showed, never a repeat's next. */
export async function applyChanges(tx: Tx, changes: CardFields[]): Promise<void> {
  const chosen: [string, CardFields][] = [];
  for (const fields of changes) chosen.push([(await requireChosen(tx, fields)).id, fields]);
  for (const [id, fields] of chosen) {
    if (fields.action === 'complete') await setTaskDone(tx, id, true);
    else if (fields.action === 'plan') await planTask(tx, id, fields.date ?? today());
    else await moveTask(tx, id, fields);
  }
}

const areSiblings = (one: CardItem, other: CardItem): boolean =>
  one.type === 'task_change' && other.type === 'task_change' && one.heard?.text === other.heard?.text;

/** The parser cuts "tick off salt and pepper" in two. Only the phone knows whether that is one task's title. */
export async function rejoinChanges(db: Db, items: CardItem[]): Promise<CardItem[]> {
  const joined: CardItem[] = [];
  for (const item of items) {
    const last = joined.at(-1);
    const [first = '', second = ''] = [last?.fields.match, item.fields.match];
    if (last?.heard && areSiblings(last, item) && (await nameOneTask(db, first, second))) {
      const match = `${first} and ${second}`;
      const heard = { ...last.heard, fields: { ...last.heard.fields, match } };
      joined[joined.length - 1] = { ...last, heard, fields: { ...last.fields, match } };
    } else joined.push(item);
  }
  return joined;
}

/** "Add the taxes to my plan", but not "plan the party". */
const NAMES_THE_PLAN = /\splan\b/i;

/** A change to no task, as a new one. In "move the sofa" the verb belongs to the title; in "mark it done" it does not. */
export function asNewTask(change: CardItem, setting: Setting): CardItem {
  // One of several in a sentence has words of its own.
  const own = change.heard?.fields?.match;
  const task = retype(own ? { ...change, heard: { text: own } } : change, 'task', setting);
  const { action, match = '', date } = change.fields;
  if (action === 'complete') return editItem(task, { title: capitalise(match) });
  if (action !== 'plan') return task;
  const title = NAMES_THE_PLAN.test(wordsOf(task)) ? capitalise(match) : wordsOf(task);
  const plannedFor = date ?? dayOf(setting.now);
  // A place on a plan is no deadline, unless it has an hour.
  return { ...task, fields: { ...task.fields, title, plannedFor, date: task.fields.time ? date : undefined } };
}

const gistOf = (title: string): string =>
  foldText(title)
    .split(/[\s.,!?]+/)
    .filter((word) => word && !['a', 'an', 'the', 'my', 'some'].includes(word))
    .join(' ');

/** An open task that says the same, give or take an article. */
export const likelyDuplicate = async (db: Db, title: string): Promise<Task | null> =>
  (await findOpenTasks(db, title)).find((task) => gistOf(task.title) === gistOf(title)) ?? null;
