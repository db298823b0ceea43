import { nameSchema } from '@voice-planner/language';
import { sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { taskLists } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

export type TaskList = typeof taskLists.$inferSelect;

export const allLists = (db: Db): Promise<TaskList[]> => db.select().from(taskLists).orderBy(taskLists.sortOrder);

export async function createList(tx: Tx, name: string): Promise<string> {
  const id = newId();
  await tx
    .insert(taskLists)
    .values({ id, name: nameSchema.parse(name), sortOrder: sql`(select max(sort_order) + 1 from ${taskLists})` });
  return id;
}
