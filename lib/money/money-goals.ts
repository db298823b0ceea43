import {
  amountSchema,
  fieldSchemas,
  MAX_AMOUNT_MINOR,
  MAX_TITLE_LENGTH,
  requiredText,
  type TypedAmount,
} from '@voice-planner/language';
import { gte, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db, Tx } from '@/lib/db';
import { moneyGoals } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

import { readAmount } from './typed-amounts';

export type MoneyGoal = typeof moneyGoals.$inferSelect;

const savedSchema = z.int('Enter an amount.').min(0).max(MAX_AMOUNT_MINOR, 'That amount is too large.');
export const moneyGoalSchema = fieldSchemas.money_goal.extend({
  name: requiredText('a name', MAX_TITLE_LENGTH),
  savedMinor: savedSchema.default(0),
});
export type MoneyGoalInput = z.input<typeof moneyGoalSchema>;

/** Unlike any other amount, what has been saved may be blank or zero. */
export const readSavedAmount = (typed: string, currency: string): TypedAmount =>
  /^[\s0.,\p{Sc}]*$/u.test(typed) ? { amountMinor: 0 } : readAmount(typed, currency);

function columnsOf(input: MoneyGoalInput): Omit<MoneyGoal, 'id'> {
  const fields = moneyGoalSchema.parse(input);
  return { ...fields, deadline: fields.deadline ?? null };
}

export async function createMoneyGoal(tx: Tx, input: MoneyGoalInput): Promise<string> {
  const id = newId();
  await tx.insert(moneyGoals).values({ id, ...columnsOf(input) });
  return id;
}

export async function updateMoneyGoal(tx: Tx, id: string, input: MoneyGoalInput): Promise<void> {
  await updateRow(tx, moneyGoals, id, columnsOf(input));
}

export const deleteMoneyGoal = (tx: Tx, id: string): Promise<void> => deleteRow(tx, moneyGoals, id);

export const findMoneyGoal = (db: Db, id: string): Promise<MoneyGoal | null> => findRow(db, moneyGoals, id);

export async function addSavings(tx: Tx, id: string, amountMinor: number): Promise<void> {
  const before = (await findMoneyGoal(tx, id))?.savedMinor ?? 0;
  const savedMinor = savedSchema.parse(before + amountSchema.parse(amountMinor));
  await updateRow(tx, moneyGoals, id, { savedMinor });
}

/** Nearest deadline first, and those that are reached last. */
export const allMoneyGoals = (db: Db): Promise<MoneyGoal[]> =>
  db
    .select()
    .from(moneyGoals)
    .orderBy(
      gte(moneyGoals.savedMinor, moneyGoals.targetMinor),
      isNull(moneyGoals.deadline),
      moneyGoals.deadline,
      sql`rowid`,
    );
