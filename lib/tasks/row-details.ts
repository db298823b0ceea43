import type { Day } from '@voice-planner/language';
import { inArray, sql } from 'drizzle-orm';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showError } from '@/lib/common/errors';
import { watch, type Db } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { waitingDay } from '@/lib/plan/entries';

/** What a row shows that is not in its task's own columns. */
type RowDetails = {
  id: string;
  subtasks: number;
  subtasksDone: number;
  parentTitle: string | null;
  listName: string;
  goalName: string | null;
  plannedDay: Day | null;
};

export const detailsOf = (db: Db, ids: string[]): Promise<RowDetails[]> =>
  db
    .select({
      id: tasks.id,
      subtasks: sql<number>`(select count(*) from tasks child where child.parent_id = tasks.id and child.deleted_at is null)`,
      subtasksDone: sql<number>`(select count(*) from tasks child
        where child.parent_id = tasks.id and child.deleted_at is null and child.done = 1)`,
      parentTitle: sql<string | null>`(select title from tasks parent where parent.id = tasks.parent_id)`,
      listName: sql<string>`(select name from task_lists where task_lists.id = tasks.list_id)`,
      goalName: sql<string | null>`(select name from goals where goals.id = tasks.goal_id)`,
      plannedDay: waitingDay,
    })
    .from(tasks)
    .where(inArray(tasks.id, ids));

const useDetails = create<Record<string, RowDetails | undefined>>(() => ({}));
/** How many rows on screen show each task. */
const shown = new Map<string, number>();
let stopWatching: (() => void) | undefined;

const keep = (found: RowDetails[]): void =>
  useDetails.setState(Object.fromEntries(found.map((details) => [details.id, details])), true);

function show(id: string): () => void {
  const count = shown.get(id) ?? 0;
  shown.set(id, count + 1);
  if (!count) {
    // A watch that is stopped before its turn never runs, so rows that appear together cost one query.
    stopWatching?.();
    stopWatching = watch((db) => detailsOf(db, [...shown.keys()]), keep, showError);
  }
  return () => {
    const left = (shown.get(id) ?? 1) - 1;
    if (left) shown.set(id, left);
    else shown.delete(id);
    if (!shown.size) stopWatching?.();
  };
}

/** One live query serves every row on screen, whichever list it is in. */
function usePart<T>(id: string, pick: (details: RowDetails | undefined) => T): T {
  useEffect(() => show(id), [id]);
  return useDetails(useShallow((all) => pick(all[id])));
}

export const useRowDetails = (id: string): RowDetails | undefined => usePart(id, (details) => details);

/** Most rows have none, and so are not drawn again when their details arrive. */
export const useSubtaskCounts = (id: string): [done: number, all: number] =>
  usePart(id, (details) => [details?.subtasksDone ?? 0, details?.subtasks ?? 0]);
