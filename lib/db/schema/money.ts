import { DIRECTIONS } from '@voice-planner/language';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const transactions = sqliteTable(
  'transactions',
  {
    id: text().primaryKey(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    direction: text({ enum: DIRECTIONS }).notNull(),
    category: text().notNull(),
    date: text().notNull(),
    note: text(),
  },
  (table) => [index('transactions_by_date').on(table.date)],
);

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  direction: text({ enum: DIRECTIONS }).notNull(),
  isDefault: integer({ mode: 'boolean' }).notNull().default(false),
});

export const moneyGoals = sqliteTable('money_goals', {
  id: text().primaryKey(),
  name: text().notNull(),
  targetMinor: integer().notNull(),
  savedMinor: integer().notNull().default(0),
  currency: text().notNull(),
  deadline: text(),
});
