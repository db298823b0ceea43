import { fieldSchemas, foldText, type FieldsOf, type Instant } from '@voice-planner/language';
import { desc, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { moodLogs } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

export type Mood = typeof moodLogs.$inferSelect;

/** The names of levels 1 to 5. */
export const MOOD_NAMES = ['Awful', 'Low', 'Okay', 'Good', 'Great'] as const;

/** Without blanks, a leading # or repeats. */
export function tidyTags(typed: string[]): string[] {
  const tags = typed.map((tag) => tag.trim().replace(/^#\s*/, '')).filter(Boolean);
  const folded = tags.map(foldText);
  return tags.filter((_, place) => folded.indexOf(folded[place]!) === place);
}

function columnsOf(input: FieldsOf<'mood'>): Pick<Mood, 'level' | 'tags' | 'note'> {
  const { level, tags, note } = fieldSchemas.mood.parse(input);
  return { level, tags: tidyTags(tags), note: note?.trim() || null };
}

export async function createMood(tx: Tx, input: FieldsOf<'mood'>, loggedAt: Instant): Promise<string> {
  const id = newId();
  await tx.insert(moodLogs).values({ id, ...columnsOf(input), loggedAt });
  return id;
}

export const findMood = (db: Db, id: string): Promise<Mood | null> => findRow(db, moodLogs, id);

export const isSameMood = (...moods: Pick<Mood, 'level' | 'tags' | 'note'>[]): boolean =>
  new Set(moods.map(({ level, tags, note }) => JSON.stringify([level, tags, note]))).size === 1;

/** A change drops the supportive message, which answered the old words. */
export async function updateMood(tx: Tx, id: string, input: FieldsOf<'mood'>): Promise<void> {
  const [before, columns] = [await findMood(tx, id), columnsOf(input)];
  if (!before || !isSameMood(before, columns)) await updateRow(tx, moodLogs, id, { ...columns, supportText: null });
}

export const deleteMood = (tx: Tx, id: string): Promise<void> => deleteRow(tx, moodLogs, id);

export const recentMoods = (db: Db, limit: number): Promise<Mood[]> =>
  db
    .select()
    .from(moodLogs)
    .orderBy(desc(moodLogs.loggedAt), desc(sql`rowid`))
    .limit(limit);

export const latestMood = async (db: Db): Promise<Mood | null> => (await recentMoods(db, 1))[0] ?? null;
