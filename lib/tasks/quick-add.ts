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

import { titleError } from './form';
import { MAX_LINES } from './lines';
import { idNamed, type Named } from './names';
import { createTask, type NewTask } from './tasks';

/** Something that typed words can say besides the title. */
export type Reading = 'when' | 'repeat' | 'reminder' | 'list' | 'goal' | 'details';

export type Known = { setting: Setting; lists: Named[]; goals: Named[] };

/** Letters that mean nothing to the grammar. */
const standIn = (index: number): string => `Zqx${'q'.repeat(index)}xqz`;
const STAND_IN = /zqx(q*)xqz/gi;
const MAX_HIDDEN = 20;
/** Links, addresses and names such as "iPhone", which hold no date and take no capital. */
const VERBATIM = /\S+(?::\/\/|@\w+\.)\S+|\bwww\.\S+|\b[a-z][A-Z][a-z]+/g;
const LONGEST_READ = 1000;

const asTitle = (words: string): string => (words.search(VERBATIM) === 0 ? words : capitalise(words));

/** Drafts the task with the refused words hidden from the grammar, so that they stay in the title, in their place. */
function draftWithout(text: string, refused: Reading[], setting: Setting): FieldsOf<'task'> {
  const hidden: string[] = [];
  const hide = (words: string): string => standIn(hidden.push(words) - 1);
  let rest = text.replace(VERBATIM, hide);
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
export function readingsOf(task: NewTask): Reading[] {
  const held: [Reading, unknown][] = [
    ['when', task.dueAt],
    ['repeat', task.repeat],
    ['reminder', task.reminderMinutesBefore !== undefined],
    ['list', task.listId],
    ['goal', task.goalId],
    ['details', task.notes || task.subtasks?.length],
  ];
  return held.filter(([, value]) => value).map(([reading]) => reading);
}

/** Reads one typed line as a task, on the phone. Words whose reading is refused stay in the title. */
export function readLine(text: string, { setting, lists, goals }: Known, refused: Reading[] = []): NewTask {
  const { title, notes, subtasks, date, time, repeat, reminderMinutesBefore, list, goal } = draftWithout(
    text,
    refused,
    setting,
  );
  // The grammar fits long speech into a title and notes. Someone who is typing is told of the limit instead.
  if (notes && titleError(text)) return { title: text };
  const day = date ?? (time && dayOf(setting.now));
  const task: NewTask = {
    ...{ title, notes, subtasks, repeat },
    dueAt: day && joinDayAndTime(day, time),
    reminderMinutesBefore: day ? reminderMinutesBefore : undefined,
    listId: idNamed(lists, list),
    goalId: idNamed(goals, goal),
  };
  // Words that were lifted out and then found no use would otherwise be lost.
  const lost = (list && !task.listId) || (goal && !task.goalId) || (!day && reminderMinutesBefore !== undefined);
  return lost || readingsOf(task).some((reading) => refused.includes(reading)) ? { title: asTitle(text) } : task;
}

/** A task for each line. Text that is far too long to be added is not worth reading at each keystroke. */
export function readLines(lines: string[], known: Known, refused: Reading[]): NewTask[] {
  const readable = (line: string): boolean => lines.length <= MAX_LINES && line.length <= LONGEST_READ;
  return lines.map((line) =>
    readable(line) ? readLine(line, known, lines.length > 1 ? [] : refused) : { title: line },
  );
}

/** They go to the top of their lists, in the order given. */
export async function addAtTop(tx: Tx, tasks: NewTask[], listId: string): Promise<void> {
  for (const task of [...tasks].reverse()) await createTask(tx, { ...task, listId: task.listId ?? listId }, 'top');
}
