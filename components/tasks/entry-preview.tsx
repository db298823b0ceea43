import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { countOf, formatReminder, formatWhen } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { readingsOf, type Reading, type TypedTask } from '@/lib/tasks/quick-add';
import { describeRepeat } from '@/lib/tasks/repeat';

import type { TaskEntry } from './use-task-entry';

type ChipsProps = { task: TypedTask; onRefuse: (reading: Reading) => void };

function Understood({ task, onRefuse }: ChipsProps): ReactNode {
  const today = useToday();
  const chips: Record<Reading, [IconName, string | null | undefined]> = {
    when: ['event', task.dueAt && formatWhen(task.dueAt, today)],
    repeat: ['repeat', task.repeat && describeRepeat(task.repeat)],
    reminder: ['notifications-none', formatReminder(task.reminderMinutesBefore ?? null)],
    list: ['list', task.list],
    goal: ['outlined-flag', task.goal],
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
  const { tasks, error, add, addAsOne, refuse } = entry;
  const [first] = tasks;
  if (!first || (tasks.length === 1 ? !readingsOf(first).length : error)) return null;
  return (
    <View style={styles.preview}>
      {tasks.length === 1 ? (
        <Understood task={first} onRefuse={refuse} />
      ) : (
        <Inline wrap>
          <Button look="tinted" label={`Add ${tasks.length} tasks`} onPress={add} />
          <Button look="plain" label="One task with subtasks" style={styles.long} onPress={addAsOne} />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  long: { maxWidth: '100%' },
  preview: { paddingHorizontal: theme.space.md, paddingBottom: theme.space.sm },
}));
