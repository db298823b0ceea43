import { foldText } from '@voice-planner/language';
import { and, isNotNull, ne, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { categories, habits, taskLists, tasks } from '@/lib/db/schema';

import { settledCaptures } from './settled-captures';
import type { Records, Row } from './tables';

// An export is older than the device, or from another one. These keep the features' rules true across the two.

const keyOf = ({ name, direction }: Row): string => `${direction} ${foldText(String(name))}`;

/** For each incoming row that has a namesake here under another id, that namesake's id. */
function namesakes(incoming: Row[], here: Row[]): Map<unknown, unknown> {
  const ids = new Set(here.map(({ id }) => id));
  const byName = new Map(here.filter(({ archived }) => !archived).map((row) => [keyOf(row), row.id]));
  const twins = incoming.filter((row) => !row.archived && !ids.has(row.id) && byName.has(keyOf(row)));
  return new Map(twins.map((row) => [row.id, byName.get(keyOf(row))]));
}

/** A transaction holds its category by name, which may be another here, or be spelled another way. */
function recategorised(
  { transactions, categories: incoming }: Records,
  here: Row[],
  same: Map<unknown, unknown>,
): Row[] {
  const namesHere = new Map(here.map(({ id, name }) => [id, name]));
  const names = new Map(
    incoming.map(({ id, direction, name }) => [`${direction} ${name}`, namesHere.get(same.get(id) ?? id)]),
  );
  return transactions.map((row) => ({
    ...row,
    category: names.get(`${row.direction} ${row.category}`) ?? row.category,
  }));
}

/**
 * A list, habit or category that was made again by name is the same one. A task that is here keeps its own plan,
 * and a capture that was settled here stays so.
 */
export async function fitIn(db: Db, records: Records): Promise<Records> {
  const categoriesHere = await db.select().from(categories);
  const same = new Map([
    ...namesakes(records.taskLists, await db.select().from(taskLists)),
    ...namesakes(records.habits, await db.select().from(habits)),
    ...namesakes(records.categories, categoriesHere),
  ]);
  const unmatched = (rows: Row[]): Row[] => rows.filter(({ id }) => !same.has(id));
  const repointed = (rows: Row[], key: string): Row[] =>
    rows.map((row) => (same.has(row[key]) ? { ...row, [key]: same.get(row[key]) } : row));

  const waiting = JSON.stringify(records.planEntries.filter(({ outcome }) => !outcome).map(({ taskId }) => taskId));
  const here = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(sql`${tasks.id} in (select value from json_each(${waiting}))`);
  const hereIds = new Set<unknown>(here.map(({ id }) => id));
  const settled = new Set<unknown>(await settledCaptures(db));
  return {
    ...records,
    taskLists: unmatched(records.taskLists),
    habits: unmatched(records.habits),
    categories: unmatched(records.categories),
    tasks: repointed(records.tasks, 'listId'),
    habitLogs: repointed(records.habitLogs, 'habitId'),
    transactions: recategorised(records, categoriesHere, same),
    pendingCaptures: records.pendingCaptures.filter(({ id }) => !settled.has(id)),
    planEntries: records.planEntries.filter(({ outcome, taskId }) => outcome || !hereIds.has(taskId)),
  };
}

/** A subtask that came back stands alone if its parent can no longer hold it, and otherwise joins its parent's list. */
export async function mendSubtasks(tx: Tx): Promise<void> {
  const parent = sql`from tasks as parent where parent.id = tasks.parent_id`;
  const unfit = sql`parent.parent_id is not null or (tasks.deleted_at is null and (parent.deleted_at is not null or parent.done > tasks.done))`;
  const parentsList = sql<string>`(select parent.list_id ${parent})`;
  await tx
    .update(tasks)
    .set({ parentId: null })
    .where(and(isNotNull(tasks.parentId), sql`exists (select 1 ${parent} and (${unfit}))`));
  await tx
    .update(tasks)
    .set({ listId: parentsList })
    .where(and(isNotNull(tasks.parentId), ne(tasks.listId, parentsList)));
}
