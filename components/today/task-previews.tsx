import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { SectionLink } from '@/components/plan/section-link';
import type { Extra } from '@/components/tasks/task-facts';
import { RowCard, Section } from '@/components/ui/card';
import { openScreen } from '@/lib/common/navigation';
import type { Task } from '@/lib/tasks/tasks';
import { useLingering } from '@/lib/tasks/ticks';
import type { Overview } from '@/lib/today/overview';

import { putOff, type DayListName } from './day-lists';
import { DayTask } from './day-task';

const EXTRAS: Extra[] = ['plan', 'goal'];

type Props = { list: DayListName; day: Day; tasks: Task[]; more: boolean };

/** The first few tasks of a list that may be long. Nothing when there are none. */
function Preview({ list, day, tasks, more }: Props): ReactNode {
  if (!tasks.length) return null;
  const shift = putOff(list, day);
  return (
    <Section
      title={list}
      action={
        more && (
          <SectionLink
            label="See all"
            aria-label={`See all ${list.toLowerCase()}`}
            onPress={() => openScreen('DayList', { list, day })}
          />
        )
      }
    >
      <RowCard>
        {tasks.map((task) => (
          <DayTask key={task.id} task={task} extras={EXTRAS} shift={shift} />
        ))}
      </RowCard>
    </Section>
  );
}

/** A day's tasks outside its plan. What is done comes last, after `children`, so that what is left stays in view. */
export function TaskPreviews({ overview, children }: { overview: Overview; children: ReactNode }): ReactNode {
  const { day, due, overdue, done } = overview;
  const dueRows = useLingering(due.tasks);
  const overdueRows = useLingering(overdue.tasks);
  // A task that was just ticked joins Done once it has left its own list.
  const doneRows = done.tasks.filter(({ id }) => ![...dueRows, ...overdueRows].some((row) => row.id === id));
  return (
    <>
      <Preview list="Due" day={day} tasks={dueRows} more={due.more} />
      <Preview list="Overdue" day={day} tasks={overdueRows} more={overdue.more} />
      {children}
      <Preview list="Done" day={day} tasks={doneRows} more={done.more} />
    </>
  );
}
