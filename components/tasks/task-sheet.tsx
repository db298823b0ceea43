import { dayOf, daysBetween, startOfWeek } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { DayChips } from '@/components/fields/day-chips';
import { Field } from '@/components/fields/field';
import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { openScreen } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';
import { commitDelete, commitDueDay, commitPlan, commitSkip } from '@/lib/tasks/actions';
import { useRowDetails } from '@/lib/tasks/row-details';
import type { Task } from '@/lib/tasks/tasks';

import { DaySheet } from './choice-sheets';

type Props = {
  task: Task;
  /** A row that reorders it. */
  order?: ReactNode;
  onClose: () => void;
};

/** The commonest changes to an open task, one tap each. */
export function TaskSheet({ task, order, onClose }: Props): ReactNode {
  const plannedDay = useRowDetails(task.id)?.plannedDay;
  const [choosingDay, setChoosingDay] = useState(false);
  const today = useToday();
  const toNextMonday = 7 - daysBetween(startOfWeek(today), today);
  const few = { offsets: [...new Set([0, 1, toNextMonday])], none: 'None' };
  function closeAnd(work: () => unknown): void {
    onClose();
    work();
  }
  if (choosingDay)
    return (
      <DaySheet title="Plan for" value={plannedDay} onChoose={(day) => commitPlan([task], day)} onClose={onClose} />
    );
  return (
    <Sheet title={task.title} onClose={onClose}>
      <Field label="Plan for">
        <DayChips
          {...few}
          label="Plan for"
          value={plannedDay}
          onChange={(day) => closeAnd(() => commitPlan([task], day))}
        />
      </Field>
      <Field label="Due">
        <DayChips
          {...few}
          label="Due"
          value={task.dueAt && dayOf(task.dueAt)}
          onChange={(day) => closeAnd(() => commitDueDay([task], day))}
        />
      </Field>
      <RowCard>
        {order}
        <Row icon="event" title="Plan for another day" onPress={() => setChoosingDay(true)} />
        {task.repeat && (
          <Row icon="redo" title="Skip this one" end={null} onPress={() => closeAnd(() => commitSkip(task))} />
        )}
        <Row icon="edit" title="Edit task" onPress={() => closeAnd(() => openScreen('TaskEdit', { id: task.id }))} />
        <Row
          icon="delete-outline"
          title="Delete task"
          danger
          end={null}
          onPress={() => closeAnd(() => commitDelete([task]))}
        />
      </RowCard>
    </Sheet>
  );
}
