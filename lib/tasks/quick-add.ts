import {
  capitalise,
  dayOf,
  draftTask,
  findHighlights,
  joinDayAndTime,
  type FieldsOf,
  type Setting,
} from '@voice-planner/language';

import type { Tx } from '@/lib/db';
import { openGoals } from '@/lib/goals/goals';

import { titleError } from './form';
import { MAX_LINES } from './lines';
import { allLists } from './lists';
import { idNamed } from './names';
import { createTask, type NewTask } from './tasks';

/** Something that typed words can say besides the title. */
export type Reading = 'when' | 'repeat' | 'reminder' | 'list' | 'goal' | 'details';

/** A task as typed, which knows its list and goal by name. */
export type TypedTask = NewTask & { list?: string; goal?: string };

/** A subtask can have a date, but takes no other reading. */
export const NOT_FOR_SUBTASKS: Reading[] = ['repeat', 'reminder', 'list', 'goal', 'details'];

/** Letters that mean nothing to the grammar. */
const standIn = (index: number): string => `Zqx${'q'.repeat(index)}xqz`;
const STAND_IN = /zqx(q*)xqz/gi;
const MAX_HIDDEN = 20;
const LONGEST_READ = 1000;

/** For words that the grammar has not made a title of. A link or "iPhone" keeps its small first letter. */
const asTitle = (words: string): string => (/^\S*[\p{Lu}.:@]\S/u.test(words) ? words : capitalise(words));

/** Drafts the task with the refused words hidden from the grammar, so that they stay in the title, in their place. */
function draftWithout(text: string, refused: Reading[], setting: Setting): FieldsOf<'task'> {
  const hidden: string[] = [];
  const hide = (words: string): string => standIn(hidden.push(words) - 1);
  let rest = text;
  while (refused.length && hidden.length < MAX_HIDDEN) {
    const span = findHighlights(rest, setting).find(({ kind }) => refused.includes(kind as Reading));
    if (!span) break;
    rest = rest.slice(0, span.start) + hide(rest.slice(span.start, span.end)) + rest.slice(span.end);
  }
  const restore = (words: string): string => words.replace(STAND_IN, (found, marks) => hidden[marks.length] ?? found);
  const { fields } = draftTask(rest, setting);
  return {
    ...fields,
    title: asTitle(restore(fields.title)),
    notes: fields.notes && restore(fields.notes),
    subtasks: fields.subtasks?.map(restore),
  };
}

/** The readings that a task holds, in the order in which they are shown. */
export function readingsOf(task: TypedTask): Reading[] {
  const held: [Reading, unknown][] = [
    ['when', task.dueAt],
    ['repeat', task.repeat],
    ['reminder', task.reminderMinutesBefore !== undefined],
    ['list', task.list],
    ['goal', task.goal],
    ['details', task.notes || task.subtasks?.length],
  ];
  return held.filter(([, value]) => value).map(([reading]) => reading);
}

/** Reads one typed line as a task, on the phone. Words whose reading is refused stay in the title. */
export function readLine(text: string, setting: Setting, refused: Reading[] = []): TypedTask {
  const { title, notes, subtasks, date, time, repeat, reminderMinutesBefore, list, goal } = draftWithout(
    text,
    refused,
    setting,
  );
  // The grammar fits long speech into a title and notes. Someone who is typing is told of the limit instead.
  if (notes && titleError(text)) return { title: text };
  const day = date ?? (time && dayOf(setting.now));
  const task: TypedTask = {
    ...{ title, notes, subtasks, repeat, list, goal },
    dueAt: day && joinDayAndTime(day, time),
    reminderMinutesBefore: day ? reminderMinutesBefore : undefined,
  };
  // Words that were lifted out and then found no use would otherwise be lost.
  const lost =
    (list && !setting.context?.lists.includes(list)) ||
    (goal && !setting.context?.goals.includes(goal)) ||
    (!day && reminderMinutesBefore !== undefined);
  return lost || readingsOf(task).some((reading) => refused.includes(reading)) ? { title: asTitle(text) } : task;
}

/** A task for each line. Text that is far too long to be added is not worth reading at each keystroke. */
export function readLines(lines: string[], setting: Setting, refused: Reading[]): TypedTask[] {
  const readable = (line: string): boolean => lines.length <= MAX_LINES && line.length <= LONGEST_READ;
  return lines.map((line) => (readable(line) ? readLine(line, setting, refused) : { title: line }));
}

type Defaults = Pick<NewTask, 'listId' | 'goalId'>;

/** A list or goal that the words name wins over the default. */
export async function createTyped(
  tx: Tx,
  { list, goal, ...task }: TypedTask,
  defaults: Defaults = {},
  edge?: 'top',
): Promise<string> {
  const listId = (list && idNamed(await allLists(tx), list)) || defaults.listId;
  const goalId = (goal && idNamed(await openGoals(tx), goal)) || defaults.goalId;
  return createTask(tx, { ...task, listId, goalId }, edge);
}

/** They go to the top of their lists, in the order given. */
export async function addAtTop(tx: Tx, tasks: TypedTask[], listId: string): Promise<void> {
  for (const task of [...tasks].reverse()) await createTyped(tx, task, { listId }, 'top');
}
