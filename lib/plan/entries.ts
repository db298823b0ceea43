import { daySchema, type Day } from '@voice-planner/language';
import { and, eq, gt, gte, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { requireTask } from '@/lib/tasks/rows';

// A task has at most one entry that is waiting, with no outcome. No write adds, removes or completes
// an entry of a day that is over, so that day's figures never change.

export const isWaiting = isNull(planEntries.outcome);

/** A deleted task keeps its place in case it is restored. Until then, that entry is no part of any plan. */
export const isShelved = sql`(${isWaiting} and exists
  (select 1 from ${tasks} owner where owner.id = plan_entries.task_id and owner.deleted_at is not null))`;

/** In a query of tasks: the day on whose plan each is waiting, which may be over. */
export const waitingDay = sql<Day | null>`(select max(day) from ${planEntries} where task_id = tasks.id and outcome is null)`;

const ofTask = (taskId: string): SQL => eq(planEntries.taskId, taskId);

/** The day, from today on, for which an open task is planned. */
export async function plannedDayOf(db: Db, taskId: string): Promise<Day | null> {
  const [entry] = await db
    .select({ day: planEntries.day })
    .from(planEntries)
    .where(and(ofTask(taskId), isWaiting, gte(planEntries.day, today())));
  return entry?.day ?? null;
}

/** Puts a task at the end of a day's plan. If it was planned for today or earlier, that day keeps it as unfinished. */
export async function planTask(tx: Tx, taskId: string, day: Day): Promise<void> {
  if (daySchema.parse(day) < today()) throw new RuleError('That day is over. Plan it for today or later.');
  const task = await requireTask(tx, taskId);

  const elsewhere = and(ofTask(taskId), ne(planEntries.day, day));
  await tx.delete(planEntries).where(and(elsewhere, (task.done ? gte : gt)(planEntries.day, today())));
  await tx.update(planEntries).set({ outcome: 'carried' }).where(and(elsewhere, isWaiting));
  const outcome = task.done ? 'done' : null;
  const position = sql`(select coalesce(max(position), 0) + 1 from ${planEntries} where day = ${day})`;
  await tx
    .insert(planEntries)
    .values({ id: newId(), day, taskId, position, outcome })
    .onConflictDoUpdate({ target: [planEntries.day, planEntries.taskId], set: { outcome } });
}

/** Takes an open task off the plan. A day that is over keeps it as unfinished. */
export async function unplanTask(tx: Tx, taskId: string): Promise<void> {
  const waiting = and(ofTask(taskId), isWaiting);
  await tx.delete(planEntries).where(and(waiting, gte(planEntries.day, today())));
  await tx.update(planEntries).set({ outcome: 'carried' }).where(waiting);
}

const waitingInPast = (taskIds: string[]): SQL | undefined =>
  and(inArray(planEntries.taskId, taskIds), isWaiting, lt(planEntries.day, today()));

/** For tasks that are being deleted: a day that is over keeps them as unfinished. */
export async function shelveEntries(tx: Tx, taskIds: string[]): Promise<void> {
  await tx.update(planEntries).set({ outcome: 'carried' }).where(waitingInPast(taskIds));
}

/** For tasks that are being restored: a day that ended without them stays so. */
export async function unshelveEntries(tx: Tx, taskIds: string[]): Promise<void> {
  await tx.delete(planEntries).where(waitingInPast(taskIds));
}

/** Done on its day, or ahead of it, counts. Done late does not. */
export async function recordCompletion(tx: Tx, taskIds: string[], done: boolean): Promise<void> {
  const entries = await tx.select().from(planEntries).where(inArray(planEntries.taskId, taskIds));
  for (const { id, day, taskId, outcome } of entries) {
    const entry = eq(planEntries.id, id);
    const settle = (next: typeof outcome): Promise<unknown> =>
      tx.update(planEntries).set({ outcome: next }).where(entry);
    if (day < today()) {
      if (done && !outcome) await settle('carried');
    } else if (!done) {
      if (outcome === 'done') await settle(null);
    } else if (day > today() && entries.some((other) => other.taskId === taskId && other.day === today())) {
      // It was put off, and then done today after all.
      await tx.delete(planEntries).where(entry);
    } else await settle('done');
  }
}

/** Moves a task within a day's plan to follow another, or to the top. */
export async function placeInPlan(tx: Tx, day: Day, taskId: string, afterId: string | null): Promise<void> {
  const ofDay = eq(planEntries.day, day);
  const [anchor] = await tx
    .select({ position: planEntries.position })
    .from(planEntries)
    .where(afterId ? and(ofDay, ofTask(afterId)) : ofDay)
    .orderBy(planEntries.position)
    .limit(1);
  if (!anchor) return;
  const after = afterId ? anchor.position : anchor.position - 1;
  await tx
    .update(planEntries)
    .set({ position: sql`${planEntries.position} + 1` })
    .where(and(ofDay, gt(planEntries.position, after)));
  await tx
    .update(planEntries)
    .set({ position: after + 1 })
    .where(and(ofDay, ofTask(taskId)));
}

/** Plans for `to` whatever is unfinished on `from`, in the same order. Answers how many tasks moved. */
export async function carryOver(tx: Tx, from: Day, to: Day): Promise<number> {
  const rest = await tx
    .select({ id: tasks.id })
    .from(planEntries)
    .crossJoin(tasks)
    .where(and(eq(planEntries.day, from), isWaiting, eq(tasks.id, planEntries.taskId), isNull(tasks.deletedAt)))
    .orderBy(planEntries.position);
  for (const { id } of rest) await planTask(tx, id, to);
  return rest.length;
}
