import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Check } from '@/components/ui/check';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { formatWhen } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { setTaskDone, type Task } from '@/lib/tasks/tasks';

export function TaskRow({ task }: { task: Task }): ReactNode {
  const today = useToday();
  return (
    <Inline gap="xs" style={styles.row}>
      <Check
        label={task.title}
        checked={task.done}
        onChange={(done) => commit((tx) => setTaskDone(tx, task.id, done), `Completed “${task.title}”`)}
      />
      <Column gap="none" grow>
        <Txt>{task.title}</Txt>
        {!!task.dueAt && <Txt kind="detail">{formatWhen(task.dueAt, today)}</Txt>}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.size.header, padding: theme.space.xs },
}));
