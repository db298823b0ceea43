import { addDays, type Day } from '@voice-planner/language';
import { and, desc, gte, lt, not, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { completedOn, firstRows } from '@/lib/tasks/queries';
import { isOpen, type Task } from '@/lib/tasks/rows';

import { isPlanned } from './day-plan';

// A task that is in the day's plan is shown there, and so not here.

export const dueBetween = (first: Day, last: Day): SQL | undefined =>
  and(isOpen, gte(tasks.dueAt, first), lt(tasks.dueAt, addDays(last, 1)));

/** The days in a span on which an open task is due. */
export const daysWithDueTasks = async (db: Db, first: Day, last: Day): Promise<Day[]> =>
  (
    await db
      .selectDistinct({ day: sql<Day>`substr(${tasks.dueAt}, 1, 10)` })
      .from(tasks)
      .where(dueBetween(first, last))
  ).map(({ day }) => day);

export const dueBefore = (day: Day): SQL | undefined => and(isOpen, lt(tasks.dueAt, day));

/** Those with a time come first, in order. */
export const dueTasks = (db: Db, limit: number, day: Day): Promise<Task[]> =>
  firstRows(
    db,
    limit,
    and(dueBetween(day, day), not(isPlanned(day))),
    sql`${tasks.dueAt} = ${day}`,
    sql`${tasks.dueAt}`,
  );

/** The latest first, since what slipped yesterday matters more than what slipped last year. */
export const overdueTasks = (db: Db, limit: number, today: Day): Promise<Task[]> =>
  firstRows(db, limit, and(dueBefore(today), not(isPlanned(today))), desc(tasks.dueAt));

/** A subtask is listed only if it had a date of its own, and was not just finished along with its parent. */
export const doneTasks = (db: Db, limit: number, day: Day): Promise<Task[]> =>
  completedOn(
    db,
    limit,
    day,
    sql`not exists (select 1 from ${planEntries} where task_id = tasks.id and day = ${day})
      and not exists (select 1 from ${tasks} parent
        where parent.id = tasks.parent_id and (tasks.due_at is null or parent.done_at = tasks.done_at))`,
  );
