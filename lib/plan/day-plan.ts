import type { Day } from '@voice-planner/language';
import { and, desc, eq, lt, not, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { isOpen, notDeleted, type Task } from '@/lib/tasks/rows';

import { isShelved, isWaiting } from './entries';

/** True of a task that is waiting in a plan: that day's, or any day's. */
export const isPlanned = (day?: Day): SQL =>
  sql`exists (select 1 from ${planEntries} where ${and(
    eq(planEntries.taskId, tasks.id),
    isWaiting,
    day ? eq(planEntries.day, day) : undefined,
  )})`;

/** A cross join makes SQLite start from the few entries, and not from the many tasks. */
async function tasksOfEntries(db: Db, limit: number, filter: SQL | undefined, ...order: SQL[]): Promise<Task[]> {
  const rows = await db
    .select({ task: tasks })
    .from(planEntries)
    .crossJoin(tasks)
    .where(and(eq(tasks.id, planEntries.taskId), filter))
    .orderBy(...order, planEntries.position)
    .limit(limit);
  return rows.map(({ task }) => task);
}

/** A day's plan in the user's order, without what has been put off. */
export const plannedTasks = (db: Db, limit: number, day: Day): Promise<Task[]> =>
  tasksOfEntries(db, limit, and(eq(planEntries.day, day), notDeleted, or(isWaiting, eq(planEntries.outcome, 'done'))));

export const stillToDo = (db: Db, limit: number, day: Day): Promise<Task[]> =>
  tasksOfEntries(db, limit, and(eq(planEntries.day, day), isWaiting, isOpen));

/** Still open from the plans before `day`, the latest first. */
export const unfinishedBefore = (db: Db, limit: number, day: Day): Promise<Task[]> =>
  tasksOfEntries(db, limit, and(isWaiting, lt(planEntries.day, day), isOpen), desc(planEntries.day));

/** `task` is null once it has been deleted. */
export type PastEntry = { id: string; done: boolean; task: Pick<Task, 'id' | 'title'> | null };

/** How a day that is over went, whatever has become of its tasks since. */
export const pastPlan = (db: Db, limit: number, day: Day): Promise<PastEntry[]> =>
  db
    .select({
      id: planEntries.id,
      done: sql`${planEntries.outcome} is 'done'`.mapWith(Boolean),
      task: { id: tasks.id, title: tasks.title },
    })
    .from(planEntries)
    .leftJoin(tasks, and(eq(tasks.id, planEntries.taskId), notDeleted))
    .where(and(eq(planEntries.day, day), not(isShelved)))
    .orderBy(planEntries.position)
    .limit(limit);
