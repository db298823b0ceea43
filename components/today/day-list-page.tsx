import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { TaskBrowser } from '@/components/tasks/task-browser';
import { EmptyState } from '@/components/ui/notice';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { plannedTasks } from '@/lib/plan/day-plan';
import { dueTasks, overdueTasks } from '@/lib/plan/due';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

const LISTS = {
  Plan: { query: plannedTasks, empty: 'Nothing is planned' },
  Due: { query: dueTasks, empty: 'Nothing more is due' },
  Overdue: { query: overdueTasks, empty: 'You have caught up' },
};
export type DayListName = keyof typeof LISTS;

/** The whole of a list that Today shows the start of. */
export function DayListPage({ list, day }: { list: DayListName; day: Day }): ReactNode {
  const today = useToday();
  const { query, empty } = LISTS[list];
  return (
    <TaskBrowser
      title={day === today ? list : `${list}: ${formatDay(day, today)}`}
      pages={useTaskPages(query, day)}
      empty={<EmptyState icon="task-alt" title={empty} />}
    />
  );
}
