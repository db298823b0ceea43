import type { Day } from '@voice-planner/language';

import type { Db } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { dayTallies, type DayTally } from '@/lib/plan/completion';
import { pastPlan, plannedTasks, unfinishedBefore, type PastEntry } from '@/lib/plan/day-plan';
import { doneTasks, dueTasks, overdueTasks } from '@/lib/plan/beside-plan';
import { isOpen, type Task } from '@/lib/tasks/rows';

/** The most rows that each list draws, so that Today costs the same however many tasks there are. */
export const SHOWN = { plan: 30, due: 6, overdue: 3, done: 3, leftOver: 20 };

/** `more` says that the limit cut it short. */
export type Preview = { tasks: Task[]; more: boolean };

export type Overview = {
  day: Day;
  tally: DayTally;
  plan: Preview;
  past: PastEntry[];
  due: Preview;
  overdue: Preview;
  /** Completed that day, outside its plan. */
  done: Preview;
  /** What earlier plans left open. */
  leftOver: Preview;
  anyOpen: boolean;
};

const NOTHING: Preview = { tasks: [], more: false };

/** The tasks of one day, read together so that the screen never shows half of a change. */
export async function overviewOf(db: Db, day: Day, today: Day): Promise<Overview> {
  async function preview(query: typeof dueTasks, limit: number): Promise<Preview> {
    const rows = await query(db, limit + 1, day);
    return { tasks: rows.slice(0, limit), more: rows.length > limit };
  }
  const [tally] = (await dayTallies(db, day, 1)) as [DayTally];
  const plan = day >= today && tally.planned ? await preview(plannedTasks, SHOWN.plan) : NOTHING;
  return {
    day,
    tally,
    plan,
    past: day < today ? await pastPlan(db, SHOWN.plan, day) : [],
    due: await preview(dueTasks, SHOWN.due),
    overdue: day === today ? await preview(overdueTasks, SHOWN.overdue) : NOTHING,
    done: day <= today ? await preview(doneTasks, SHOWN.done) : NOTHING,
    leftOver: day === today ? await preview(unfinishedBefore, SHOWN.leftOver) : NOTHING,
    anyOpen:
      plan.tasks.some(({ done }) => !done) ||
      (await db.select({ id: tasks.id }).from(tasks).where(isOpen).limit(1)).length > 0,
  };
}

export const hasNoTasks = ({ tally, due, overdue, done, leftOver }: Overview): boolean =>
  !tally.planned && [due, overdue, done, leftOver].every((list) => !list.tasks.length);
