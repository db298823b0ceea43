import { fieldSchemas, foldText, OTHER_CATEGORY, type FieldsOf } from '@voice-planner/language';

import type { Tx } from '@/lib/db';
import { transactions } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

import { categoryNames } from './categories';

export async function createTransaction(tx: Tx, input: FieldsOf<'transaction'>): Promise<string> {
  const fields = fieldSchemas.transaction.parse(input);
  const known = (await categoryNames(tx))[fields.direction];
  const category = known.find((name) => foldText(name) === foldText(fields.category)) ?? OTHER_CATEGORY;
  const id = newId();
  await tx.insert(transactions).values({ id, ...fields, category });
  return id;
}
