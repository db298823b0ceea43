import { addDays, foldText, type Day } from '@voice-planner/language';
import { and, desc, eq, gte, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { toInstant } from '@/lib/device/clock';

import { isOpen, notDeleted, siblingsAt, type Task } from './rows';

// Each of these takes the number of rows to read first, and walks an index only that far.

const MAX_SEARCH_WORDS = 12;

export const firstRows = (db: Db, limit: number, filter: SQL | undefined, ...order: SQL[]): Promise<Task[]> =>
  db
    .select()
    .from(tasks)
    .where(filter)
    .orderBy(...order)
    .limit(limit);

const isCompleted = and(eq(tasks.done, true), notDeleted);
const latestFirst = desc(tasks.doneAt);
// A plus before a column keeps SQLite off that column's index, and so on the one that is in the wanted order.
const isTopLevel = sql`+${tasks.parentId} is null`;
const byText = sql`${tasks.doneAt}, ${tasks.searchText}`;

/** `instr`, unlike `like`, has no wildcards to escape. */
export const mentions = (word: string): SQL => sql`(instr(${tasks.searchText}, ${word}) > 0)`;

const mentionsAll = (text: string): SQL | undefined =>
  and(...foldText(text).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORDS).map(mentions));

export const listedTasks = (db: Db, limit: number, listId: string): Promise<Task[]> =>
  firstRows(db, limit, siblingsAt({ listId, parentId: null }), sql`${tasks.sortOrder}`);

export const upcomingTasks = (db: Db, limit: number, from: Day): Promise<Task[]> =>
  firstRows(db, limit, and(isOpen, gte(tasks.dueAt, from)), sql`${tasks.dueAt}`);

/** Subtasks are shown under their parents. */
export const completedTasks = (db: Db, limit: number): Promise<Task[]> =>
  firstRows(db, limit, and(isCompleted, isTopLevel), latestFirst);

/** What was completed on a day, the latest first. */
export function completedOn(db: Db, limit: number, day: Day, filter: SQL | undefined): Promise<Task[]> {
  const [start, end] = [toInstant(`${day}T00:00`), toInstant(`${addDays(day, 1)}T00:00`)];
  return firstRows(db, limit, and(isCompleted, gte(tasks.doneAt, start), lt(tasks.doneAt, end), filter), latestFirst);
}

export const completedInList = (db: Db, limit: number, listId: string, day: Day): Promise<Task[]> =>
  completedOn(db, limit, day, and(sql`+${tasks.listId} = ${listId}`, isTopLevel));

/** Open tasks whose title or notes hold every word. */
export async function searchOpenTasks(db: Db, limit: number, text: string): Promise<Task[]> {
  const words = mentionsAll(text);
  return words ? firstRows(db, limit, and(isOpen, words), byText) : [];
}

/** The open tasks that hold every word, then the most lately completed. */
export async function searchTasks(db: Db, limit: number, text: string): Promise<Task[]> {
  const words = mentionsAll(text);
  if (!words) return [];
  const open = await searchOpenTasks(db, limit, text);
  return [...open, ...(await firstRows(db, limit - open.length, and(isCompleted, words), latestFirst))];
}

/** Reads the search index into memory while the keyboard opens. */
export async function prepareSearch(db: Db): Promise<void> {
  // No text holds a line break once it is folded, so this walks the whole index.
  for (const state of [isOpen, isCompleted]) await firstRows(db, 1, and(state, mentions('\n')), latestFirst);
}

/** What `id` could become a subtask of: the tasks of its own list, or any that `text` finds. */
export function possibleParents(db: Db, limit: number, id: string, listId: string, text: string): Promise<Task[]> {
  const words = mentionsAll(text);
  return words
    ? firstRows(db, limit, and(isOpen, words, isNull(tasks.parentId), ne(tasks.id, id)), byText)
    : firstRows(db, limit, and(siblingsAt({ listId, parentId: null }), ne(tasks.id, id)), sql`${tasks.sortOrder}`);
}
