import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { SectionLink } from '@/components/plan/section-link';
import type { Extra } from '@/components/tasks/task-facts';
import { TaskRow } from '@/components/tasks/task-row';
import { RowCard, Section } from '@/components/ui/card';
import { openScreen } from '@/lib/common/navigation';
import { useLingering } from '@/lib/tasks/ticks';
import type { Preview } from '@/lib/today/overview';

import type { DayListName } from './day-list-page';

const PLANNED_DAY: Extra[] = ['plan'];

/** The first few tasks of a list that may be long. Nothing when there are none. */
export function TaskPreview({ list, day, preview }: { list: DayListName; day: Day; preview: Preview }): ReactNode {
  const tasks = useLingering(preview.tasks);
  if (!tasks.length) return null;
  return (
    <Section
      title={list}
      action={
        preview.more && (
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
          <TaskRow key={task.id} task={task} extras={PLANNED_DAY} />
        ))}
      </RowCard>
    </Section>
  );
}
