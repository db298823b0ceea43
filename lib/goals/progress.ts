import { addDays, type Day, type Instant } from '@voice-planner/language';
import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { goals, tasks } from '@/lib/db/schema';
import { waitingDay } from '@/lib/plan/entries';
import { firstRows } from '@/lib/tasks/queries';
import { isOpen, notDeleted, type Task } from '@/lib/tasks/rows';

import type { Goal } from './goals';

export type GoalProgress = Goal & {
  steps: number;
  stepsDone: number;
  lastDoneAt: Instant | null;
  /** `plannedDay` may be a day that is over. */
  next: { task: Task; plannedDay: Day | null } | null;
};

const PRESSING_DAYS = 7;

/** What is due within a week, then the undated steps as they were made. Race day must not come before the training. */
const stepOrder = (today: Day): SQL =>
  sql`coalesce(tasks.due_at, ${`${addDays(today, PRESSING_DAYS)}T24:00`}), tasks.created_at, tasks.rowid`;

/** The plus keeps SQLite on the goal's index, and off the one that holds every completed task in this order. */
const DONE_AT = sql`+tasks.done_at`;

export const openSteps = (db: Db, limit: number, goalId: string, today: Day): Promise<Task[]> =>
  firstRows(db, limit, and(eq(tasks.goalId, goalId), isOpen), stepOrder(today));

export const doneSteps = (db: Db, limit: number, goalId: string): Promise<Task[]> =>
  firstRows(db, limit, and(eq(tasks.goalId, goalId), notDeleted, eq(tasks.done, true)), desc(DONE_AT));

const ITS_STEPS = sql`from ${tasks} where tasks.goal_id = goals.id and tasks.deleted_at is null`;

async function progressWhere(db: Db, filter: SQL, today: Day): Promise<GoalProgress[]> {
  const rows = await db
    .select({
      ...getTableColumns(goals),
      steps: sql<number>`(select count(*) ${ITS_STEPS})`,
      stepsDone: sql<number>`(select count(*) ${ITS_STEPS} and done = 1)`,
      lastDoneAt: sql<Instant | null>`(select max(${DONE_AT}) ${ITS_STEPS} and done = 1)`,
      nextId: sql<string | null>`(select tasks.id ${ITS_STEPS} and done = 0 order by ${stepOrder(today)} limit 1)`,
    })
    .from(goals)
    .where(filter)
    .orderBy(sql`${goals.targetDay} is null`, goals.targetDay, goals.createdAt);
  const nextSteps = await db
    .select({ task: tasks, plannedDay: waitingDay })
    .from(tasks)
    .where(
      inArray(
        tasks.id,
        rows.flatMap(({ nextId }) => nextId ?? []),
      ),
    );
  return rows.map(({ nextId, ...goal }) => ({
    ...goal,
    next: nextSteps.find(({ task }) => task.id === nextId) ?? null,
  }));
}

/** The nearest target first. */
export const openGoalProgress = (db: Db, today: Day): Promise<GoalProgress[]> =>
  progressWhere(db, isNull(goals.achievedAt), today);

export const goalProgress = async (db: Db, id: string, today: Day): Promise<GoalProgress | null> =>
  (await progressWhere(db, eq(goals.id, id), today))[0] ?? null;
