import type { ReactNode } from 'react';

import { WithTodayChip } from '@/components/plan/with-today-chip';
import type { Extra } from '@/components/tasks/task-facts';
import { TaskRow } from '@/components/tasks/task-row';
import { useToday } from '@/lib/device/clock';
import { useRowDetails } from '@/lib/tasks/row-details';
import type { Task } from '@/lib/tasks/tasks';

const PLANNED_DAY: Extra[] = ['plan'];

/** A goal's task, with one tap to plan it for today. */
export function StepRow({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const details = useRowDetails(task.id);
  const plannable = !task.done && !!details && details.plannedDay !== today;
  return (
    <WithTodayChip tasks={plannable ? [task] : []} name={task.title}>
      <TaskRow task={task} extras={PLANNED_DAY} />
    </WithTodayChip>
  );
}
