import { fieldSchemas, foldText, type Day, type FieldsOf } from '@voice-planner/language';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { habitLogs, habits } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

export type Habit = typeof habits.$inferSelect;

export const habitSchema = fieldSchemas.habit.extend({
  target: z.int('Enter a whole number.').min(1, 'The target must be at least 1.'),
});

const habitsWhere = (db: Db, archived: boolean): Promise<Habit[]> =>
  db
    .select()
    .from(habits)
    .where(eq(habits.archived, archived))
    .orderBy(sql`rowid`);

export const activeHabits = (db: Db): Promise<Habit[]> => habitsWhere(db, false);
export const archivedHabits = (db: Db): Promise<Habit[]> => habitsWhere(db, true);

export const findHabit = async (db: Db, id: string): Promise<Habit | null> =>
  (await db.select().from(habits).where(eq(habits.id, id)))[0] ?? null;

/** Speech finds a habit by its name, so two in use cannot share one. */
async function requireFreeName(tx: Tx, id: string, name: string): Promise<void> {
  const twin = (await activeHabits(tx)).find((other) => other.id !== id && foldText(other.name) === foldText(name));
  if (twin) throw new RuleError(`You already have a habit called “${twin.name}”.`);
}

async function columnsOf(
  tx: Tx,
  id: string,
  input: FieldsOf<'habit'>,
): Promise<Omit<Habit, 'id' | 'archived' | 'createdOn'>> {
  const { unit, ...fields } = habitSchema.parse(input);
  await requireFreeName(tx, id, fields.name);
  return fields.type === 'check' ? { ...fields, target: 1, unit: null } : { ...fields, unit: unit?.trim() || null };
}

export async function createHabit(tx: Tx, input: FieldsOf<'habit'>): Promise<string> {
  const id = newId();
  await tx.insert(habits).values({ id, ...(await columnsOf(tx, id, input)), createdOn: today() });
  return id;
}

export async function updateHabit(tx: Tx, id: string, input: FieldsOf<'habit'>): Promise<void> {
  const columns = await columnsOf(tx, id, input);
  await tx.update(habits).set(columns).where(eq(habits.id, id));
}

export async function setHabitArchived(tx: Tx, { id, name }: Habit, archived: boolean): Promise<void> {
  if (!archived) await requireFreeName(tx, id, name);
  await tx.update(habits).set({ archived }).where(eq(habits.id, id));
}

/** Its logs go with it. */
export async function deleteHabit(tx: Tx, id: string): Promise<void> {
  await tx.delete(habits).where(eq(habits.id, id));
}

async function logDay(tx: Tx, habitId: string, date: Day, value: number, ifLogged: number | SQL): Promise<void> {
  await tx
    .insert(habitLogs)
    .values({ id: newId(), habitId, date, value })
    .onConflictDoUpdate({ target: [habitLogs.habitId, habitLogs.date], set: { value: ifLogged } });
}

/** Adds to what the day already holds. */
export const addToHabit = (tx: Tx, habitId: string, date: Day, value: number): Promise<void> =>
  logDay(tx, habitId, date, value, sql`${habitLogs.value} + ${value}`);

/**
 * Replaces what the day holds. A cleared day keeps its row, at zero, so that Undo still finds it after a later
 * tick and Restore does not tick it again.
 */
export const setHabitDay = (tx: Tx, habitId: string, date: Day, value: number): Promise<void> =>
  logDay(tx, habitId, date, value, value);
