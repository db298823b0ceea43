import { fieldSchemas, type Day, type FieldsOf } from '@voice-planner/language';
import { eq, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { habitLogs, habits } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

export type Habit = typeof habits.$inferSelect;

export const activeHabits = (db: Db): Promise<Habit[]> => db.select().from(habits).where(eq(habits.archived, false));

export async function createHabit(tx: Tx, input: FieldsOf<'habit'>): Promise<string> {
  const id = newId();
  await tx.insert(habits).values({ id, ...fieldSchemas.habit.parse(input), createdOn: today() });
  return id;
}

/** Adds to what the day already holds. */
export async function addToHabit(tx: Tx, habitId: string, date: Day, value: number): Promise<void> {
  await tx
    .insert(habitLogs)
    .values({ id: newId(), habitId, date, value })
    .onConflictDoUpdate({
      target: [habitLogs.habitId, habitLogs.date],
      set: { value: sql`${habitLogs.value} + ${value}` },
    });
}
