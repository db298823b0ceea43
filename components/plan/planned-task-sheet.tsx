import type { Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { DaySheet } from '@/components/tasks/choice-sheets';
import { MoveButtons } from '@/components/tasks/drag-list';
import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { openScreen } from '@/lib/common/navigation';
import { commitPlaceInPlan } from '@/lib/plan/actions';
import { commitPlan } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';

type Props = { task: Task; plan: Task[]; day: Day; onClose: () => void };

export function PlannedTaskSheet({ task, plan, day, onClose }: Props): ReactNode {
  const [choosingDay, setChoosingDay] = useState(false);
  const closeAnd = (work: () => unknown) => (): void => {
    onClose();
    work();
  };
  if (choosingDay)
    return (
      <DaySheet
        title="Plan for"
        value={day}
        noneLabel="No day"
        onChoose={(next) => commitPlan([task], next)}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={task.title} onClose={onClose}>
      <RowCard>
        <Row
          icon="swap-vert"
          title={`${plan.indexOf(task) + 1} of ${plan.length}`}
          end={<MoveButtons items={plan} id={task.id} onPlace={(id, afterId) => commitPlaceInPlan(day, id, afterId)} />}
        />
        <Row icon="event" title="Move to another day" onPress={() => setChoosingDay(true)} />
        <Row icon="edit" title="Edit task" onPress={closeAnd(() => openScreen('TaskEdit', { id: task.id }))} />
        <Row
          icon="remove-circle-outline"
          title="Take off the plan"
          end={null}
          onPress={closeAnd(() => commitPlan([task], null))}
        />
      </RowCard>
    </Sheet>
  );
}
