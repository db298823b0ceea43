import type { Day, Instant } from '@voice-planner/language';
import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { goals, tasks } from '@/lib/db/schema';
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

/** The step that is due soonest comes first, and then the steps in the order in which they were made. */
const STEP_ORDER = sql`tasks.due_at is null, tasks.due_at, tasks.created_at, tasks.rowid`;

/** The plus keeps SQLite on the goal's index, and off the one that holds every completed task in this order. */
const DONE_AT = sql`+tasks.done_at`;

export const openSteps = (db: Db, limit: number, goalId: string): Promise<Task[]> =>
  firstRows(db, limit, and(eq(tasks.goalId, goalId), isOpen), STEP_ORDER);

export const doneSteps = (db: Db, limit: number, goalId: string): Promise<Task[]> =>
  firstRows(db, limit, and(eq(tasks.goalId, goalId), notDeleted, eq(tasks.done, true)), desc(DONE_AT));

const ITS_STEPS = sql`from ${tasks} where tasks.goal_id = goals.id and tasks.deleted_at is null`;

async function progressWhere(db: Db, filter: SQL): Promise<GoalProgress[]> {
  const rows = await db
    .select({
      ...getTableColumns(goals),
      steps: sql<number>`(select count(*) ${ITS_STEPS})`,
      stepsDone: sql<number>`(select count(*) ${ITS_STEPS} and done = 1)`,
      lastDoneAt: sql<Instant | null>`(select max(${DONE_AT}) ${ITS_STEPS} and done = 1)`,
      nextId: sql<string | null>`(select tasks.id ${ITS_STEPS} and done = 0 order by ${STEP_ORDER} limit 1)`,
    })
    .from(goals)
    .where(filter)
    .orderBy(sql`${goals.targetDay} is null`, goals.targetDay, goals.createdAt);
  const nextSteps = await db
    .select({
      task: tasks,
      plannedDay: sql<Day | null>`(select max(day) from plan_entries where task_id = tasks.id and outcome is null)`,
    })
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
export const openGoalProgress = (db: Db): Promise<GoalProgress[]> => progressWhere(db, isNull(goals.achievedAt));

export const goalProgress = async (db: Db, id: string): Promise<GoalProgress | null> =>
  (await progressWhere(db, eq(goals.id, id)))[0] ?? null;
