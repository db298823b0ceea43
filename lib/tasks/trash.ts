import type { Instant } from '@voice-planner/language';
import { and, desc, eq, gte, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { isWaiting, shelveEntries, unshelveEntries } from '@/lib/plan/entries';
import { findRow } from '@/lib/records/rows';

import { changeTasks, findTask, idsOf, orderAt, subtasksOf, type Task } from './rows';

export const DAYS_IN_TRASH = 30;

const oldestKept = (): Instant => new Date(Date.parse(now()) - DAYS_IN_TRASH * 86_400_000).toISOString();

/** A task and its subtasks share one `deletedAt`, by which they come back together. */
export async function deleteTasks(tx: Tx, ids: string[]): Promise<void> {
  const deletedAt = now();
  for (const id of ids) {
    const task = await findTask(tx, id);
    if (!task) continue;
    const family = idsOf([task, ...(await subtasksOf(tx, id))]);
    await shelveEntries(tx, family);
    await changeTasks(tx, family, { deletedAt, snoozedUntil: null });
  }
}

/** A subtask whose parent is deleted, or was finished without it, comes back as a task of its own. */
export async function restoreTask(tx: Tx, id: string): Promise<void> {
  const task = await findRow(tx, tasks, id);
  if (!task?.deletedAt) return;
  const parent = task.parentId ? await findTask(tx, task.parentId) : null;
  if (task.parentId && (!parent || (parent.done && !task.done))) {
    const place = { listId: task.listId, parentId: null };
    await changeTasks(tx, [id], { ...place, sortOrder: await orderAt(tx, place, 'bottom') });
  }
  const subtasks = await tx
    .select()
    .from(tasks)
    .where(and(eq(tasks.parentId, id), eq(tasks.deletedAt, task.deletedAt)));
  const family = idsOf([task, ...subtasks]);
  await unshelveEntries(tx, family);
  await changeTasks(tx, family, { deletedAt: null });
}

/** Latest first. Subtasks that went with their parent are not listed apart from it. */
export const deletedTasks = (db: Db, limit: number): Promise<Task[]> =>
  db
    .select()
    .from(tasks)
    .where(
      and(
        gte(tasks.deletedAt, oldestKept()),
        sql`not exists (select 1 from tasks parent where parent.id = tasks.parent_id and parent.deleted_at = tasks.deleted_at)`,
      ),
    )
    .orderBy(desc(tasks.deletedAt))
    .limit(limit);

async function eraseDeleted(tx: Tx, filter: SQL): Promise<void> {
  const erased = tx.select({ id: tasks.id }).from(tasks).where(filter);
  await tx.delete(planEntries).where(and(inArray(planEntries.taskId, erased), isWaiting));
  await tx.delete(tasks).where(filter);
}

export const purgeExpiredTasks = (tx: Tx): Promise<void> => eraseDeleted(tx, lt(tasks.deletedAt, oldestKept()));

export const emptyTrash = (tx: Tx): Promise<void> => eraseDeleted(tx, isNotNull(tasks.deletedAt));
