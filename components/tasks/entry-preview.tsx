import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { countOf, formatReminder, formatWhen } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { nameIn } from '@/lib/tasks/names';
import { readingsOf, type Known, type Reading } from '@/lib/tasks/quick-add';
import { describeRepeat } from '@/lib/tasks/repeat';
import type { NewTask } from '@/lib/tasks/tasks';

import type { TaskEntry } from './use-task-entry';

type ChipsProps = { task: NewTask; known: Known; onRefuse: (reading: Reading) => void };

function Understood({ task, known, onRefuse }: ChipsProps): ReactNode {
  const today = useToday();
  const chips: Record<Reading, [IconName, string | null | undefined]> = {
    when: ['event', task.dueAt && formatWhen(task.dueAt, today)],
    repeat: ['repeat', task.repeat && describeRepeat(task.repeat)],
    reminder: ['notifications-none', formatReminder(task.reminderMinutesBefore ?? null)],
    list: ['list', nameIn(known.lists, task.listId)],
    goal: ['outlined-flag', nameIn(known.goals, task.goalId)],
    details: ['notes', task.subtasks?.length ? countOf(task.subtasks.length, 'subtask') : 'Notes'],
  };
  return (
    <ChipRow role="group" aria-label="Understood">
      {readingsOf(task).map((reading) => {
        const [icon, label] = chips[reading];
        return (
          <Chip
            key={reading}
            look="tinted"
            icon={icon}
            endIcon="close"
            label={label ?? ''}
            aria-label={`Remove ${label}`}
            onPress={() => onRefuse(reading)}
          />
        );
      })}
    </ChipRow>
  );
}

/** What was made of one typed line, to take back; or the two ways to add several. */
export function EntryPreview({ entry }: { entry: TaskEntry }): ReactNode {
  const { tasks, lines, known, error, add, refuse } = entry;
  const [first] = tasks;
  if (!first) return null;
  if (tasks.length === 1)
    return readingsOf(first).length > 0 && <Understood task={first} known={known} onRefuse={refuse} />;
  return (
    !error && (
      <Inline wrap>
        <Button look="tinted" label={`Add ${tasks.length} tasks`} onPress={() => add(tasks)} />
        <Button
          look="plain"
          label="One task with subtasks"
          onPress={() => add([{ ...first, subtasks: [...(first.subtasks ?? []), ...lines.slice(1)] }])}
        />
      </Inline>
    )
  );
}
