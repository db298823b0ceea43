import { and, eq, gte, ne, sql } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Tx } from '@/lib/db';
import { tasks } from '@/lib/db/schema';

import { changeTasks, orderAt, requireTask, siblingsAt, subtasksOf, type Task } from './rows';
import { prepareParent } from './tasks';

/** Subtasks follow their parent, deleted ones too. A subtask that moves alone becomes a task. */
export async function moveTasks(tx: Tx, ids: string[], listId: string): Promise<void> {
  for (const id of ids) {
    const task = await requireTask(tx, id);
    if (task.listId === listId || (task.parentId && ids.includes(task.parentId))) continue;
    const place = { listId, parentId: null };
    await changeTasks(tx, [id], { ...place, sortOrder: await orderAt(tx, place, 'bottom') });
    await tx.update(tasks).set({ listId }).where(eq(tasks.parentId, id));
  }
}

/** Puts a task straight after one of its siblings, or first. Usually only its own row changes. */
export async function placeTask(tx: Tx, id: string, afterId: string | null): Promise<void> {
  const task = await requireTask(tx, id);
  const sortOrder = afterId ? await orderAfter(tx, task, afterId) : await orderAt(tx, task, 'top');
  await changeTasks(tx, [id], { sortOrder });
}

async function orderAfter(tx: Tx, task: Task, afterId: string): Promise<number> {
  const { sortOrder: low } = await requireTask(tx, afterId);
  const [next] = await tx
    .select({ high: tasks.sortOrder })
    .from(tasks)
    .where(and(siblingsAt(task), gte(tasks.sortOrder, low), ne(tasks.id, afterId), ne(tasks.id, task.id)))
    .orderBy(tasks.sortOrder)
    .limit(1);
  if (!next) return low + 1;
  const between = (low + next.high) / 2;
  if (low < between && between < next.high) return between;
  // Two siblings tie, or halving has used up the gap.
  await tx.run(sql`update ${tasks} set sort_order = place
    from (select id as placed, row_number() over (order by sort_order, rowid) as place from ${tasks} where ${siblingsAt(task)})
    where id = placed`);
  return (await requireTask(tx, afterId)).sortOrder + 0.5;
}

/** Makes a task the last subtask of another or, with `null`, a task of its own after its former parent. */
export async function setParent(tx: Tx, id: string, parentId: string | null): Promise<void> {
  const task = await requireTask(tx, id);
  if (task.parentId === parentId) return;
  if (!parentId) {
    await changeTasks(tx, [id], { parentId });
    return placeTask(tx, id, task.parentId);
  }
  if (parentId === id) throw new RuleError('A task cannot be its own subtask.');
  if ((await subtasksOf(tx, id)).length) throw new RuleError('A task that has subtasks cannot become one.');
  const place = { parentId, listId: (await prepareParent(tx, parentId, task)).listId };
  // Its deleted subtasks can now come back only as tasks.
  await tx.update(tasks).set({ parentId: null }).where(eq(tasks.parentId, id));
  await changeTasks(tx, [id], { ...place, sortOrder: await orderAt(tx, place, 'bottom') });
}
