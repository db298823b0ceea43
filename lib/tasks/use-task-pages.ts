import { useState } from 'react';

import { useQuery, type Db } from '@/lib/db';

import type { Task } from './rows';

const PAGE_SIZE = 30;

export type TaskPages = { tasks: Task[] | undefined; loadMore: () => void };

/** A live query that reads only as far as the user has scrolled. */
export function useTaskPages<Args extends string[]>(
  query: (db: Db, limit: number, ...args: Args) => Promise<Task[]>,
  ...args: Args
): TaskPages {
  const key = JSON.stringify(args);
  const [reach, setReach] = useState({ key, limit: PAGE_SIZE });
  const limit = reach.key === key ? reach.limit : PAGE_SIZE;
  const fresh = useQuery<[number, ...Args], Task[]>(query, limit, ...args);

  // A task that did not change keeps its identity, so that one tick draws one row.
  const [known, setKnown] = useState<{ fresh?: Task[]; tasks?: Task[] }>({});
  if (fresh !== known.fresh) {
    const before = new Map(known.tasks?.map((task) => [JSON.stringify(task), task]));
    setKnown({ fresh, tasks: fresh?.map((task) => before.get(JSON.stringify(task)) ?? task) });
  }
  return {
    tasks: known.tasks,
    loadMore: () => {
      if (fresh?.length === limit) setReach({ key, limit: limit + Math.max(PAGE_SIZE, Math.round(limit / 2)) });
    },
  };
}
