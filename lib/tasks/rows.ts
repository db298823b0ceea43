import { foldText } from '@voice-planner/language';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { findRow } from '@/lib/records/rows';

export type Task = typeof tasks.$inferSelect;
type Place = Pick<Task, 'listId' | 'parentId'>;

export const notDeleted = isNull(tasks.deletedAt);
export const isOpen = and(eq(tasks.done, false), notDeleted);

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export const taskSearchText = ({ title, notes }: { title: string; notes?: string | null }): string =>
  foldText(`${title} ${notes ?? ''}`);

/** A deleted task is not found. */
export async function findTask(db: Db, id: string): Promise<Task | null> {
  const task = await findRow(db, tasks, id);
  return task && !task.deletedAt ? task : null;
}

export async function requireTask(db: Db, id: string): Promise<Task> {
  const task = await findTask(db, id);
  if (!task) throw new RuleError('That task has been deleted.');
  return task;
}

export const subtasksOf = (db: Db, parentId: string): Promise<Task[]> =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.parentId, parentId), notDeleted))
    .orderBy(tasks.sortOrder);

/** The tasks that are shown together, and so share one order. */
export const siblingsAt = ({ listId, parentId }: Place): SQL | undefined =>
  parentId
    ? and(eq(tasks.parentId, parentId), notDeleted)
    : and(eq(tasks.listId, listId), isOpen, isNull(tasks.parentId));

/** A sort order that comes before, or after, every sibling's. */
export async function orderAt(db: Db, place: Place, edge: 'top' | 'bottom'): Promise<number> {
  const outermost = edge === 'top' ? sql`min(${tasks.sortOrder})` : sql`max(${tasks.sortOrder})`;
  const [row] = await db
    .select({ order: sql<number | null>`${outermost}` })
    .from(tasks)
    .where(siblingsAt(place));
  return (row?.order ?? 0) + (edge === 'top' ? -1 : 1);
}

export async function changeTasks(tx: Tx, ids: string[], change: Partial<Task>): Promise<void> {
  if (!ids.length) return;
  await tx
    .update(tasks)
    .set({ updatedAt: now(), ...change })
    .where(inArray(tasks.id, ids));
}
