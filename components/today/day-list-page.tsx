import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { TaskBrowser } from '@/components/tasks/task-browser';
import { EmptyState } from '@/components/ui/notice';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

import { DAY_LISTS, putOff, type DayListName } from './day-lists';

/** The whole of a list that Today shows the start of. */
export function DayListPage({ list, day }: { list: DayListName; day: Day }): ReactNode {
  const today = useToday();
  const { query, empty } = DAY_LISTS[list];
  return (
    <TaskBrowser
      title={day === today ? list : `${list}: ${formatDay(day, today)}`}
      pages={useTaskPages(query, day)}
      shift={putOff(list, day)}
      empty={<EmptyState icon="task-alt" title={empty} />}
    />
  );
}
