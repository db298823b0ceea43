import { DEFAULT_CATEGORIES, DIRECTIONS } from '@voice-planner/language';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { categories, INBOX_ID, taskLists } from './schema';

/** Inbox and the default categories have the same ids on every phone, so a restore never doubles them. */
export async function ensureStructure(db: SqliteRemoteDatabase): Promise<void> {
  await db.insert(taskLists).values({ id: INBOX_ID, name: 'Inbox', sortOrder: 0 }).onConflictDoNothing();
  const defaults = DIRECTIONS.flatMap((direction, group) =>
    DEFAULT_CATEGORIES[direction].map((name, place) => ({
      id: `00000000-0000-4000-8000-000000000${(group + 1) * 100 + place}`,
      name,
      direction,
      isDefault: true,
    })),
  );
  await db.insert(categories).values(defaults).onConflictDoNothing();
}
