import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { knownNames } from '@/lib/capture/known-names';
import { commit } from '@/lib/common/commit';
import { countOf, formatReminder, formatWhen } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { useToday, wallNow } from '@/lib/device/clock';
import { feel } from '@/lib/device/haptics';
import { openGoals } from '@/lib/goals/goals';
import { nameOf } from '@/lib/tasks/actions';
import { linesError, linesOf } from '@/lib/tasks/lines';
import type { TaskList } from '@/lib/tasks/lists';
import { addAtTop, readingsOf, readLines, type Known, type Reading } from '@/lib/tasks/quick-add';
import { describeRepeat } from '@/lib/tasks/repeat';
import type { NewTask } from '@/lib/tasks/tasks';

import { LineInput } from './line-input';

const nameIn = (rows: Known['lists'], id: unknown): string => rows.find((row) => row.id === id)?.name ?? '';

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

/** Adds tasks to a list from typed or pasted words, showing first what it made of them. */
export function QuickAdd({ listId, lists }: { listId: string; lists: TaskList[] }): ReactNode {
  const context = useQuery(knownNames);
  const goals = useQuery(openGoals) ?? [];
  const currency = usePreferences((preferences) => preferences.currency);
  // The time is that of the last keystroke, so that what is saved is what was shown.
  const [{ text, at }, setTyped] = useState({ text: '', at: '' });
  const [refused, setRefused] = useState<Reading[]>([]);
  const known: Known = { setting: { now: at, currency, context }, lists, goals };
  const lines = linesOf(text);
  const tasks = readLines(lines, known, refused);
  const error = linesError(tasks.map(({ title }) => title));

  function type(next: string): void {
    setTyped({ text: next, at: wallNow() });
    if (!next) setRefused([]);
  }
  async function add(adding: NewTask[]): Promise<void> {
    if (!adding.length || error) return;
    // Cleared first, so that the next task can be typed while this one is written.
    type('');
    const elsewhere = adding.length === 1 && adding[0]?.listId !== listId && nameIn(lists, adding[0]?.listId);
    const message = `Added ${nameOf(adding)}${elsewhere ? ` to ${elsewhere}` : ''}`;
    if (await commit((tx) => addAtTop(tx, adding, listId), message)) return feel('saved');
    setTyped((latest) => ({ text: `${text}\n${latest.text}`.trim(), at }));
    setRefused(refused);
  }

  const [first] = tasks;
  return (
    <Column gap="xs">
      <Field label="Add a task" hideLabel error={error}>
        <Inline style={[styles.box, !!text && styles.active, !!error && styles.invalid]}>
          <Icon name="add" color="accentText" />
          <LineInput
            label="Add a task"
            placeholder="Add a task"
            value={text}
            onChangeText={type}
            onSubmit={() => add(tasks)}
          />
          {first ? (
            <IconButton
              label="Add"
              icon="arrow-circle-up"
              color="accentText"
              disabled={!!error}
              onPress={() => add(tasks)}
            />
          ) : (
            <IconButton label="New task with details" icon="tune" onPress={() => openScreen('TaskEdit', { listId })} />
          )}
        </Inline>
      </Field>
      {first && tasks.length === 1 && readingsOf(first).length > 0 && (
        <Understood task={first} known={known} onRefuse={(reading) => setRefused([...refused, reading])} />
      )}
      {first && tasks.length > 1 && !error && (
        <Inline wrap>
          <Button look="tinted" label={`Add ${tasks.length} tasks`} onPress={() => add(tasks)} />
          <Button
            look="plain"
            label="One task with subtasks"
            onPress={() => add([{ ...first, subtasks: [...(first.subtasks ?? []), ...lines.slice(1)] }])}
          />
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    minHeight: theme.size.control,
    gap: theme.space.lg,
    paddingLeft: theme.space.lg - 1,
    paddingRight: theme.space.xs,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    backgroundColor: theme.colors.card,
  },
  active: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.danger },
}));
