import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { commit } from '@/lib/common/commit';
import { openScreen } from '@/lib/common/navigation';
import { nameOf } from '@/lib/tasks/actions';
import { nameIn } from '@/lib/tasks/names';
import { addAtTop } from '@/lib/tasks/quick-add';

import { EntryPreview } from './entry-preview';
import { LineInput } from './line-input';
import { useTaskEntry } from './use-task-entry';

/** Adds tasks to a list from typed or pasted words, showing first what it made of them. */
export function QuickAdd({ listId }: { listId: string }): ReactNode {
  const entry = useTaskEntry((adding, { lists }) => {
    const elsewhere = adding.length === 1 && adding[0]?.listId !== listId && nameIn(lists, adding[0]?.listId);
    const message = `Added ${nameOf(adding)}${elsewhere ? ` to ${elsewhere}` : ''}`;
    return commit((tx) => addAtTop(tx, adding, listId), message);
  });
  const { text, tasks, error, type, add } = entry;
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
          {tasks.length ? (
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
      <EntryPreview entry={entry} />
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
