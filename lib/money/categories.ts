import type { Direction } from '@voice-planner/language';

import type { Db } from '@/lib/db';
import { categories } from '@/lib/db/schema';

export async function categoryNames(db: Db): Promise<Record<Direction, string[]>> {
  const names: Record<Direction, string[]> = { expense: [], income: [] };
  for (const { direction, name } of await db.select().from(categories)) names[direction].push(name);
  return names;
}
