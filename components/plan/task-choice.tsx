import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TaskText } from '@/components/tasks/task-row';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { feel } from '@/lib/device/haptics';
import type { Task } from '@/lib/tasks/tasks';

type Props = { task: Task; verb: string; note?: string; onChoose: () => void };

/** A task on offer, which one tap anywhere on it takes. */
export function TaskChoice({ task, verb, note, onChoose }: Props): ReactNode {
  function choose(): void {
    feel('tick');
    onChoose();
  }
  return (
    <Tap aria-label={`${verb} ${task.title}`} style={styles.row} onPress={choose}>
      <Inline gap="md">
        <Column gap="none" grow>
          <TaskText task={task} />
          {!!note && (
            <Txt kind="detail" numberOfLines={1}>
              {note}
            </Txt>
          )}
        </Column>
        <Icon name="add-circle-outline" size={24} color="accentText" />
      </Inline>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.size.header,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
}));
