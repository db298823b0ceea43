import { fieldSchemas, MAX_TITLE_LENGTH, requiredText } from '@voice-planner/language';
import { desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { goals } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow } from '@/lib/records/rows';

export type Goal = typeof goals.$inferSelect;

export const goalSchema = fieldSchemas.goal.extend({
  name: requiredText('a name', MAX_TITLE_LENGTH),
  why: z.string().trim().optional(),
});
export type GoalFields = z.input<typeof goalSchema>;

export const openGoals = (db: Db): Promise<Goal[]> =>
  db.select().from(goals).where(isNull(goals.achievedAt)).orderBy(goals.createdAt);

export const achievedGoals = (db: Db, limit: number): Promise<Goal[]> =>
  db.select().from(goals).where(isNotNull(goals.achievedAt)).orderBy(desc(goals.achievedAt)).limit(limit);

export const findGoal = (db: Db, id: string): Promise<Goal | null> => findRow(db, goals, id);

function columnsOf(fields: GoalFields): Pick<Goal, 'name' | 'why' | 'targetDay'> {
  const { name, why, date } = goalSchema.parse(fields);
  return { name, why: why || null, targetDay: date ?? null };
}

export async function createGoal(tx: Tx, fields: GoalFields): Promise<string> {
  const id = newId();
  await tx.insert(goals).values({ id, ...columnsOf(fields), createdAt: now() });
  return id;
}

async function changeGoal(tx: Tx, id: string, change: Partial<Goal>): Promise<void> {
  if (!(await findGoal(tx, id))) throw new RuleError('That goal has been deleted.');
  await tx.update(goals).set(change).where(eq(goals.id, id));
}

export const updateGoal = async (tx: Tx, id: string, fields: GoalFields): Promise<void> =>
  changeGoal(tx, id, columnsOf(fields));

/** Its steps stay as they are, done or not. */
export const setGoalAchieved = (tx: Tx, id: string, achieved: boolean): Promise<void> =>
  changeGoal(tx, id, { achievedAt: achieved ? now() : null });

/** Its tasks stay in their lists. */
export const deleteGoal = (tx: Tx, id: string): Promise<void> => deleteRow(tx, goals, id);
