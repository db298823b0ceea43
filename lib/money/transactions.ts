import {
  endOfMonth,
  fieldSchemas,
  OTHER_CATEGORY,
  startOfMonth,
  type Day,
  type FieldsOf,
} from '@voice-planner/language';
import { between, desc, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { transactions } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

import { allCategories, categoryNamed } from './categories';
import { summarise } from './summary';

export type Transaction = typeof transactions.$inferSelect;

async function columnsOf(tx: Tx, input: FieldsOf<'transaction'>): Promise<Omit<Transaction, 'id'>> {
  const fields = fieldSchemas.transaction.parse(input);
  const known = categoryNamed(await allCategories(tx), fields.direction, fields.category);
  return { ...fields, category: known?.name ?? OTHER_CATEGORY, note: fields.note?.trim() || null };
}

export async function createTransaction(tx: Tx, input: FieldsOf<'transaction'>): Promise<string> {
  const id = newId();
  await tx.insert(transactions).values({ id, ...(await columnsOf(tx, input)) });
  return id;
}

export async function updateTransaction(tx: Tx, id: string, input: FieldsOf<'transaction'>): Promise<void> {
  await updateRow(tx, transactions, id, await columnsOf(tx, input));
}

export const deleteTransaction = (tx: Tx, id: string): Promise<void> => deleteRow(tx, transactions, id);

export const findTransaction = (db: Db, id: string): Promise<Transaction | null> => findRow(db, transactions, id);

const NEWEST_FIRST = [desc(transactions.date), desc(sql`rowid`)];

const transactionsBetween = (db: Db, first: Day, last: Day): Promise<Transaction[]> =>
  db
    .select()
    .from(transactions)
    .where(between(transactions.date, first, last))
    .orderBy(...NEWEST_FIRST);

/** The month that holds `day`, newest first. */
export const transactionsInMonth = (db: Db, day: Day): Promise<Transaction[]> =>
  transactionsBetween(db, startOfMonth(day), endOfMonth(day));

/** A day's expenses, with one total for each currency that was spent. */
export const spentOn = async (db: Db, day: Day): Promise<{ currency: string; amountMinor: number }[]> =>
  summarise(await transactionsBetween(db, day, day))
    .map(({ currency, expense }) => ({ currency, amountMinor: expense.totalMinor }))
    .filter(({ amountMinor }) => amountMinor > 0);

const RECENT_TRANSACTIONS = 100;

/** The currencies of the latest transactions, latest first. */
export async function recentCurrencies(db: Db): Promise<string[]> {
  const latest = await db
    .select({ currency: transactions.currency })
    .from(transactions)
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_TRANSACTIONS);
  return [...new Set(latest.map(({ currency }) => currency))];
}
