import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import type { Task } from '@/lib/tasks/tasks';

import { DragHandle } from './drag-list';
import type { Extra } from './task-facts';
import { TaskText } from './task-row';

type Props = { task: Task; extras: Extra[]; draggable: boolean; selected: boolean; onToggle: (id: string) => void };

export function SelectableTask({ task, extras, draggable, selected, onToggle }: Props): ReactNode {
  return (
    <Inline gap="none" style={selected && styles.selected}>
      <Tap
        role="checkbox"
        aria-checked={selected}
        aria-label={`Select ${task.title}`}
        style={styles.choice}
        onPress={() => onToggle(task.id)}
      >
        <View style={styles.box}>
          <Icon
            name={selected ? 'check-box' : 'check-box-outline-blank'}
            size={24}
            color={selected ? 'accentText' : 'outline'}
          />
        </View>
        <Column gap="none" grow>
          <TaskText task={task} extras={extras} />
        </Column>
      </Tap>
      {draggable && <DragHandle />}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  selected: { backgroundColor: theme.colors.accentTint },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: theme.size.header,
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
  },
  box: { width: theme.size.touch, alignItems: 'center' },
}));
