import { useEffect, useState } from 'react';

import { reusing, watch, type Db } from '@/lib/db';

import type { Task } from './rows';

const PAGE_SIZE = 30;
/** As many as are worth changing in one transaction. */
const MOST_AT_ONCE = 500;

export type TaskPages = {
  /** Those of the previous arguments, until the next are ready. */
  tasks: Task[] | undefined;
  /** Tells which arguments `tasks` answer. */
  key: string | undefined;
  /** Whether they are the present arguments. */
  current: boolean;
  loadMore: () => void;
  loadAll: () => void;
};

/** A live query that reads only as far as the user has scrolled. A failed read goes to the error boundary. */
export function useTaskPages<Args extends string[]>(
  query: (db: Db, limit: number, ...args: Args) => Promise<Task[]>,
  ...args: Args
): TaskPages {
  const key = JSON.stringify(args);
  const [reach, setReach] = useState({ key, limit: PAGE_SIZE });
  if (reach.key !== key) setReach({ key, limit: PAGE_SIZE });
  const { limit } = reach;
  const [loaded, setLoaded] = useState<{ key?: string; tasks?: Task[]; error?: unknown }>({});
  useEffect(
    () =>
      watch(
        (db) => query(db, limit, ...(JSON.parse(key) as Args)),
        (fresh) => setLoaded(({ tasks }) => ({ key, tasks: reusing(tasks, fresh) })),
        (error) => setLoaded({ error }),
      ),
    [query, key, limit],
  );
  if (loaded.error) throw loaded.error;
  function loadMore(): void {
    if (loaded.key === key && loaded.tasks?.length === limit)
      setReach({ key, limit: limit + Math.max(PAGE_SIZE, Math.round(limit / 2)) });
  }
  const loadAll = (): void => setReach({ key, limit: Math.max(limit, MOST_AT_ONCE) });
  return { tasks: loaded.tasks, key: loaded.key, current: loaded.key === key, loadMore, loadAll };
}
