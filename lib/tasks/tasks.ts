import { foldText, titleSchema } from '@voice-planner/language';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { INBOX_ID, tasks } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

export type Task = typeof tasks.$inferSelect;
export type NewTask = Pick<Task, 'title'> &
  Partial<Pick<Task, 'listId' | 'notes' | 'dueAt' | 'reminderMinutesBefore' | 'repeat' | 'goalId' | 'parentId'>> & {
    subtasks?: string[];
  };

const isOpen = and(eq(tasks.done, false), isNull(tasks.deletedAt));

export const openTasksIn = (db: Db, listId: string): Promise<Task[]> =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.listId, listId), isOpen, isNull(tasks.parentId)))
    .orderBy(tasks.sortOrder);

export const tasksDueBy = (db: Db, day: string): Promise<Task[]> =>
  db
    .select()
    .from(tasks)
    .where(and(isOpen, lt(tasks.dueAt, `${day}U`)))
    .orderBy(tasks.dueAt);

export async function createTask(tx: Tx, { subtasks = [], listId = INBOX_ID, ...task }: NewTask): Promise<string> {
  const id = newId();
  await tx.insert(tasks).values({
    ...task,
    id,
    listId,
    title: titleSchema.parse(task.title),
    searchText: foldText(`${task.title} ${task.notes ?? ''}`),
    sortOrder: sql`(select coalesce(max(rowid), 0) + 1 from ${tasks})`,
    createdAt: now(),
    updatedAt: now(),
  });
  for (const title of subtasks) await createTask(tx, { title, listId, parentId: id });
  return id;
}

export async function setTaskDone(tx: Tx, id: string, done: boolean): Promise<void> {
  await tx
    .update(tasks)
    .set({ done, doneAt: done ? now() : null, updatedAt: now() })
    .where(or(eq(tasks.id, id), eq(tasks.parentId, id)));
}
