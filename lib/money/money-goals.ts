import { fieldSchemas, type FieldsOf } from '@voice-planner/language';

import type { Tx } from '@/lib/db';
import { moneyGoals } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

export async function createMoneyGoal(tx: Tx, input: FieldsOf<'money_goal'>): Promise<string> {
  const id = newId();
  await tx.insert(moneyGoals).values({ id, ...fieldSchemas.money_goal.parse(input) });
  return id;
}
