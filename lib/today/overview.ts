import type { Day } from '@voice-planner/language';

import type { Db } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { dayTallies, type DayTally } from '@/lib/plan/completion';
import { pastPlan, plannedTasks, type PastEntry } from '@/lib/plan/day-plan';
import { dueTasks, overdueTasks } from '@/lib/plan/due';
import { unfinishedTasks } from '@/lib/plan/suggestions';
import { isOpen, type Task } from '@/lib/tasks/rows';

/** The most rows that each list draws, so that Today costs the same however many tasks there are. */
export const SHOWN = { plan: 30, due: 6, overdue: 3 };

/** `more` says that the limit cut it short. */
export type Preview = { tasks: Task[]; more: boolean };

export type Overview = {
  day: Day;
  tally: DayTally;
  plan: Preview;
  past: PastEntry[];
  due: Preview;
  overdue: Preview;
  /** Whether earlier plans left anything open. */
  leftOver: boolean;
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
    leftOver: day === today && (await unfinishedTasks(db, 1, day, today)).length > 0,
    anyOpen:
      plan.tasks.some(({ done }) => !done) ||
      (await db.select({ id: tasks.id }).from(tasks).where(isOpen).limit(1)).length > 0,
  };
}

export const hasNoTasks = ({ tally, due, overdue, leftOver }: Overview): boolean =>
  !tally.planned && !due.tasks.length && !overdue.tasks.length && !leftOver;
