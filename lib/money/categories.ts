import { foldText, nameSchema, OTHER_CATEGORY, type Direction } from '@voice-planner/language';
import { and, eq, sql } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { categories, transactions } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

export type Category = typeof categories.$inferSelect;

/** The defaults, then one's own, then Other. */
export const allCategories = (db: Db): Promise<Category[]> =>
  db
    .select()
    .from(categories)
    .orderBy(eq(categories.name, OTHER_CATEGORY), sql`rowid`);

export async function categoryNames(db: Db): Promise<Record<Direction, string[]>> {
  const names: Record<Direction, string[]> = { expense: [], income: [] };
  for (const { direction, name } of await allCategories(db)) names[direction].push(name);
  return names;
}

/** The category with this name, whatever its case or accents. */
export const categoryNamed = (all: Category[], direction: Direction, name: string): Category | undefined =>
  all.find((one) => one.direction === direction && foldText(one.name) === foldText(name));

type Naming = { id?: string; direction: Direction; name: string };

/** Why a category cannot have this name, if another has it. */
export function nameClash(all: Category[], { id, direction, name }: Naming): string | undefined {
  const twin = categoryNamed(all, direction, name);
  return twin && twin.id !== id ? `There is already a category called “${twin.name}”.` : undefined;
}

async function freeName(tx: Tx, naming: Naming): Promise<string> {
  const clash = nameClash(await allCategories(tx), naming);
  if (clash) throw new RuleError(clash);
  return nameSchema.parse(naming.name);
}

async function moveTransactions(tx: Tx, from: Category, category: string): Promise<void> {
  if (from.isDefault) throw new RuleError('The built-in categories cannot be changed.');
  await tx
    .update(transactions)
    .set({ category })
    .where(and(eq(transactions.direction, from.direction), eq(transactions.category, from.name)));
}

export async function createCategory(tx: Tx, direction: Direction, typed: string): Promise<void> {
  await tx.insert(categories).values({ id: newId(), direction, name: await freeName(tx, { direction, name: typed }) });
}

export async function renameCategory(tx: Tx, category: Category, typed: string): Promise<void> {
  const name = await freeName(tx, { ...category, name: typed });
  await moveTransactions(tx, category, name);
  await tx.update(categories).set({ name }).where(eq(categories.id, category.id));
}

/** Its transactions move to Other. */
export async function deleteCategory(tx: Tx, category: Category): Promise<void> {
  await moveTransactions(tx, category, OTHER_CATEGORY);
  await tx.delete(categories).where(eq(categories.id, category.id));
}
