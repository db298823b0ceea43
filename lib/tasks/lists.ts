import { foldText, nameSchema } from '@voice-planner/language';
import { eq, sql } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { INBOX_ID, taskLists, tasks } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

import { orderAt } from './rows';

export type TaskList = typeof taskLists.$inferSelect;
export type CountedList = TaskList & { open: number };

export const allLists = (db: Db): Promise<TaskList[]> => db.select().from(taskLists).orderBy(taskLists.sortOrder);

export const countedLists = (db: Db): Promise<CountedList[]> =>
  db
    .select({
      id: taskLists.id,
      name: taskLists.name,
      sortOrder: taskLists.sortOrder,
      open: sql<number>`(select count(*) from tasks
        where list_id = task_lists.id and done = 0 and deleted_at is null and parent_id is null)`,
    })
    .from(taskLists)
    .orderBy(taskLists.sortOrder);

/** What is wrong with this name for a list, if anything. Lists are named aloud, so no two may sound alike. */
export function listNameError(name: string, lists: TaskList[], ownId?: string): string | undefined {
  const twin = lists.find((list) => list.id !== ownId && foldText(list.name) === foldText(name));
  return (
    nameSchema.safeParse(name).error?.issues[0]?.message ?? (twin && `There is already a list called “${twin.name}”.`)
  );
}

async function checkedName(db: Db, name: string, ownId?: string): Promise<string> {
  const error = listNameError(name, await allLists(db), ownId);
  if (error) throw new RuleError(error);
  return name.trim();
}

export async function createList(tx: Tx, name: string): Promise<string> {
  const id = newId();
  await tx
    .insert(taskLists)
    .values({ id, name: await checkedName(tx, name), sortOrder: sql`(select max(sort_order) + 1 from ${taskLists})` });
  return id;
}

export async function renameList(tx: Tx, id: string, name: string): Promise<void> {
  if (id === INBOX_ID) throw new RuleError('Inbox cannot be renamed.');
  await tx
    .update(taskLists)
    .set({ name: await checkedName(tx, name, id) })
    .where(eq(taskLists.id, id));
}

/** Puts a list straight after another, or first. Inbox stays ahead of them all. */
export async function placeList(tx: Tx, id: string, afterId: string | null): Promise<void> {
  if (id === INBOX_ID) return;
  const order = (await allLists(tx)).map((list) => list.id).filter((other) => other !== id);
  order.splice(Math.max(0, order.indexOf(afterId ?? INBOX_ID)) + 1, 0, id);
  for (const [sortOrder, listId] of order.entries())
    await tx.update(taskLists).set({ sortOrder }).where(eq(taskLists.id, listId));
}

/** Its tasks go to the end of Inbox, in their order. */
export async function deleteList(tx: Tx, id: string): Promise<void> {
  if (id === INBOX_ID) throw new RuleError('Inbox cannot be deleted.');
  const shift =
    (await orderAt(tx, { listId: INBOX_ID, parentId: null }, 'bottom')) -
    (await orderAt(tx, { listId: id, parentId: null }, 'top'));
  await tx
    .update(tasks)
    .set({ listId: INBOX_ID, sortOrder: sql`${tasks.sortOrder} + ${shift}` })
    .where(eq(tasks.listId, id));
  await tx.delete(taskLists).where(eq(taskLists.id, id));
}
