import { dayOf, repeatSchema, titleSchema, type Day, type Repeat } from '@voice-planner/language';
import { eq, isNull, or } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { goals, INBOX_ID } from '@/lib/db/schema';
import { plannedDayOf, planTask, unplanTask } from '@/lib/plan/entries';

import { firstOccurrence, followingDate } from './repeat';
import { changeTasks, findTask, idsOf, subtasksOf, type Task } from './rows';
import { createTask, reminderAfterMove, setTaskDone, updateTask } from './tasks';
import { deleteTasks } from './trash';
import { moveTasks, setParent } from './tree';

/** A subtask in the editor. Until it is saved, its id is only a key. */
export type SubtaskDraft = Pick<Task, 'id' | 'title' | 'done' | 'dueAt'>;

export type TaskForm = Pick<
  Task,
  'title' | 'done' | 'dueAt' | 'reminderMinutesBefore' | 'repeat' | 'listId' | 'goalId' | 'syncToDevice'
> & {
  notes: string;
  planDay: Day | null;
  parent: Pick<Task, 'id' | 'title'> | null;
  subtasks: SubtaskDraft[];
};

export const blankForm = (listId = INBOX_ID): TaskForm => ({
  title: '',
  notes: '',
  done: false,
  dueAt: null,
  reminderMinutesBefore: null,
  repeat: null,
  listId,
  goalId: null,
  syncToDevice: false,
  planDay: null,
  parent: null,
  subtasks: [],
});

export async function loadForm(db: Db, id: string): Promise<TaskForm | null> {
  const task = await findTask(db, id);
  if (!task) return null;
  const { title, done, dueAt, reminderMinutesBefore, repeat, listId, goalId, syncToDevice } = task;
  const parent = task.parentId ? await findTask(db, task.parentId) : null;
  return {
    ...{ title, done, dueAt, reminderMinutesBefore, repeat, listId, goalId, syncToDevice },
    notes: task.notes ?? '',
    planDay: await plannedDayOf(db, id),
    parent: parent && { id: parent.id, title: parent.title },
    subtasks: (await subtasksOf(db, id)).map((row) => ({
      id: row.id,
      title: row.title,
      done: row.done,
      dueAt: row.dueAt,
    })),
  };
}

/** The open goals, and the task's own even if that is achieved. */
export const goalChoices = (db: Db, ownId: string | null): Promise<{ id: string; name: string }[]> =>
  db
    .select({ id: goals.id, name: goals.name })
    .from(goals)
    .where(or(isNull(goals.achievedAt), eq(goals.id, ownId ?? '')))
    .orderBy(goals.createdAt);

export const withDue = (form: TaskForm, dueAt: string | null): Partial<TaskForm> => ({
  dueAt,
  reminderMinutesBefore: reminderAfterMove(form.reminderMinutesBefore, form.dueAt, dueAt),
  repeat: dueAt && form.repeat ? followingDate(form.repeat, dayOf(form.dueAt ?? dueAt), dayOf(dueAt)) : null,
});

/** A repeat needs a day to start from. One that it chose itself follows the rule as that is edited. */
export function withRepeat(form: TaskForm, repeat: Repeat | null, today: Day): Partial<TaskForm> {
  const automatic =
    !form.dueAt ||
    (!!form.repeat && form.repeat.every === repeat?.every && form.dueAt === firstOccurrence(form.repeat, today));
  return { repeat, dueAt: repeat && automatic ? firstOccurrence(repeat, today) : form.dueAt };
}

export const titleError = (title: string): string | undefined => titleSchema.safeParse(title).error?.issues[0]?.message;

export const isSavable = ({ title, repeat, subtasks }: TaskForm): boolean =>
  [title, ...subtasks.map((subtask) => subtask.title)].every((text) => !titleError(text)) &&
  repeatSchema.nullable().safeParse(repeat).success;

/** The fields of `after` that differ from those of `before`. */
export const editsBetween = <T extends object>(before: T, after: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof T])),
  ) as Partial<T>;

async function saveSubtasks(tx: Tx, parentId: string, before: SubtaskDraft[], after: SubtaskDraft[]): Promise<void> {
  await deleteTasks(tx, idsOf(before.filter(({ id }) => !after.some((kept) => kept.id === id))));
  for (const [sortOrder, draft] of after.entries()) {
    const stored = before.find(({ id }) => id === draft.id);
    const { title, dueAt, done } = stored ? editsBetween(stored, draft) : draft;
    const id = stored?.id ?? (await createTask(tx, { title: draft.title, dueAt, parentId }));
    if (!(await findTask(tx, id))) continue;
    if (stored && (title !== undefined || dueAt !== undefined)) await updateTask(tx, id, { title, dueAt });
    if (done !== undefined) await setTaskDone(tx, id, done);
    await changeTasks(tx, [id], { sortOrder });
  }
}

/** Writes only what the user edited, so a change made meanwhile, by voice or from a notification, stays. */
export async function saveForm(tx: Tx, taskId: string | undefined, before: TaskForm, form: TaskForm): Promise<string> {
  const { done, listId, planDay, parent, subtasks, ...content } = taskId ? editsBetween(before, form) : form;
  // The form shows the reminder that a new date gets, so no default may replace it.
  if (content.dueAt !== undefined) content.reminderMinutesBefore = form.reminderMinutesBefore;
  const id = taskId ?? (await createTask(tx, { ...content, title: form.title, listId }));
  // A subtask cannot repeat, so it leaves its parent before it gains a repeat, and joins one after losing it.
  if (parent === null) await setParent(tx, id, null);
  if (taskId) await updateTask(tx, id, content);
  if (subtasks) await saveSubtasks(tx, id, before.subtasks, subtasks);
  if (parent) await setParent(tx, id, parent.id);
  if (listId && !form.parent) await moveTasks(tx, [id], listId);
  if (planDay) await planTask(tx, id, planDay);
  else if (planDay === null) await unplanTask(tx, id);
  if (done !== undefined) await setTaskDone(tx, id, done);
  return id;
}
