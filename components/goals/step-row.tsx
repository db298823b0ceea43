import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Extra } from '@/components/tasks/task-facts';
import { TaskRow } from '@/components/tasks/task-row';
import { Chip } from '@/components/ui/chip';
import { Column, Inline } from '@/components/ui/stack';
import { useToday } from '@/lib/device/clock';
import { commitPlan } from '@/lib/tasks/actions';
import { useRowDetails } from '@/lib/tasks/row-details';
import type { Task } from '@/lib/tasks/tasks';

const PLANNED_DAY: Extra[] = ['plan'];

/** A goal's task, with one tap to plan it for today. */
export function StepRow({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const details = useRowDetails(task.id);
  return (
    <Inline gap="none" style={styles.row}>
      <Column grow>
        <TaskRow task={task} extras={PLANNED_DAY} />
      </Column>
      {!task.done && !!details && details.plannedDay !== today && (
        <Column style={styles.plan}>
          <Chip
            look="tinted"
            icon="add"
            label="Today"
            aria-label={`Plan ${task.title} for today`}
            onPress={() => commitPlan([task], today)}
          />
        </Column>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: 'flex-start' },
  plan: { paddingTop: (theme.size.header - theme.size.touch) / 2, paddingRight: theme.space.md },
}));
