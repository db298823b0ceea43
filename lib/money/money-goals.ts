import {
  amountSchema,
  fieldSchemas,
  MAX_AMOUNT_MINOR,
  MAX_TITLE_LENGTH,
  readTypedAmount,
  requiredText,
  type TypedAmount,
} from '@voice-planner/language';
import { eq, gte, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db, Tx } from '@/lib/db';
import { moneyGoals } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

export type MoneyGoal = typeof moneyGoals.$inferSelect;

const savedSchema = z.int('Enter an amount.').min(0).max(MAX_AMOUNT_MINOR, 'That amount is too large.');
export const moneyGoalSchema = fieldSchemas.money_goal.extend({
  name: requiredText('a name', MAX_TITLE_LENGTH),
  savedMinor: savedSchema.default(0),
});
export type MoneyGoalInput = z.input<typeof moneyGoalSchema>;

/** Unlike any other amount, what has been saved may be blank or zero. */
export const readSavedAmount = (typed: string, currency: string): TypedAmount =>
  /^[\s0.,\p{Sc}]*$/u.test(typed) ? { amountMinor: 0 } : readTypedAmount(typed, currency);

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
  await tx.update(moneyGoals).set(columnsOf(input)).where(eq(moneyGoals.id, id));
}

export async function deleteMoneyGoal(tx: Tx, id: string): Promise<void> {
  await tx.delete(moneyGoals).where(eq(moneyGoals.id, id));
}

export const findMoneyGoal = async (db: Db, id: string): Promise<MoneyGoal | null> =>
  (await db.select().from(moneyGoals).where(eq(moneyGoals.id, id)))[0] ?? null;

export async function addSavings(tx: Tx, id: string, amountMinor: number): Promise<void> {
  const before = (await findMoneyGoal(tx, id))?.savedMinor ?? 0;
  const savedMinor = savedSchema.parse(before + amountSchema.parse(amountMinor));
  await tx.update(moneyGoals).set({ savedMinor }).where(eq(moneyGoals.id, id));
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
