import { fieldSchemas, type FieldsOf } from '@voice-planner/language';
import { isNull } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { goals } from '@/lib/db/schema';
import { now } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

export type Goal = typeof goals.$inferSelect;

export const openGoals = (db: Db): Promise<Goal[]> =>
  db.select().from(goals).where(isNull(goals.achievedAt)).orderBy(goals.createdAt);

export async function createGoal(tx: Tx, input: FieldsOf<'goal'>): Promise<string> {
  const { name, date } = fieldSchemas.goal.parse(input);
  const id = newId();
  await tx.insert(goals).values({ id, name, targetDay: date, createdAt: now() });
  return id;
}
