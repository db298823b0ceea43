import { fieldSchemas, foldText, type Day, type FieldsOf } from '@voice-planner/language';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { habitLogs, habits } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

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

export const findHabit = (db: Db, id: string): Promise<Habit | null> => findRow(db, habits, id);

/** Speech finds a habit by its name, so two in use cannot share one. */
export function habitNameClash(active: Habit[], id: string | undefined, name: string): string | undefined {
  const twin = active.find((other) => other.id !== id && foldText(other.name) === foldText(name));
  return twin && `You already have a habit called “${twin.name}”.`;
}

async function requireFreeName(tx: Tx, id: string, name: string): Promise<void> {
  const clash = habitNameClash(await activeHabits(tx), id, name);
  if (clash) throw new RuleError(clash);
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
  await updateRow(tx, habits, id, await columnsOf(tx, id, input));
}

export async function setHabitArchived(tx: Tx, { id, name }: Habit, archived: boolean): Promise<void> {
  if (!archived) await requireFreeName(tx, id, name);
  await updateRow(tx, habits, id, { archived });
}

/** Its logs go with it. */
export const deleteHabit = (tx: Tx, id: string): Promise<void> => deleteRow(tx, habits, id);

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
