import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { feel } from '@/lib/device/haptics';
import { commitDelete } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';

import { DragHandle, useDrag } from './drag-list';
import type { Extra } from './task-facts';
import { TaskRow, TaskText } from './task-row';

const SWIPE_TO_DELETE = 110;

const deleteSign = (): ReactNode => (
  <View style={styles.behind}>
    <Icon name="delete-outline" color="danger" />
  </View>
);

type Props = { task: Task; extras: Extra[]; draggable: boolean; onToggle: (id: string) => void };

/** Swipe left to delete. A long press picks the task up, or selects it where the order is not the user's. */
export function SwipeableTask({ task, extras, draggable, onToggle }: Props): ReactNode {
  const drag = useDrag();
  const swipeable = useRef<SwipeableMethods>(null);
  async function remove(): Promise<void> {
    feel('tick');
    if (!(await commitDelete([task]))) swipeable.current?.close();
  }
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      renderRightActions={deleteSign}
      onSwipeableWillOpen={remove}
    >
      <View style={styles.front}>
        <TaskRow task={task} extras={extras} onLongPress={draggable ? drag : () => onToggle(task.id)} />
      </View>
    </Swipeable>
  );
}

export function SelectableTask({
  task,
  extras,
  draggable,
  selected,
  onToggle,
}: Props & { selected: boolean }): ReactNode {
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
  front: { backgroundColor: theme.colors.card },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: theme.space.xl,
    backgroundColor: theme.colors.dangerTint,
  },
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
