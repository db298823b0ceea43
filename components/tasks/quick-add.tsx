import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { commit } from '@/lib/common/commit';
import { openScreen } from '@/lib/common/navigation';
import { nameOf } from '@/lib/tasks/actions';
import { addAtTop } from '@/lib/tasks/quick-add';

import { EntryPreview } from './entry-preview';
import { EntryRow } from './entry-row';
import { useTaskEntry } from './use-task-entry';

/** Adds tasks to a list from typed or pasted words, showing first what it made of them. */
export function QuickAdd({ listId }: { listId: string }): ReactNode {
  const entry = useTaskEntry((adding) => {
    const elsewhere = adding.length === 1 && adding[0]?.list;
    const message = `Added ${nameOf(adding)}${elsewhere ? ` to ${elsewhere}` : ''}`;
    return commit((tx) => addAtTop(tx, adding, listId), message);
  });
  const { text, error } = entry;
  return (
    <View style={[styles.box, !!text && styles.active, !!error && styles.invalid]}>
      <EntryRow
        label="Add a task"
        submitLabel="Add"
        entry={entry}
        idle={
          <IconButton label="New task with details" icon="tune" onPress={() => openScreen('TaskEdit', { listId })} />
        }
      />
      <EntryPreview entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    backgroundColor: theme.colors.card,
  },
  active: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.danger },
}));
