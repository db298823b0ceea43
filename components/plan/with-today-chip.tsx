import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/chip';
import { Column, Inline } from '@/components/ui/stack';
import { useToday } from '@/lib/device/clock';
import { commitPlan } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';

type Props = {
  tasks: Task[];
  /** What the chip's label calls them. */
  name: string;
  children: ReactNode;
};

/** A row with one tap at its end that plans some tasks for today. With none, there is no chip. */
export function WithTodayChip({ tasks, name, children }: Props): ReactNode {
  const today = useToday();
  return (
    <Inline gap="none" style={styles.row}>
      <Column grow>{children}</Column>
      {tasks.length > 0 && (
        <Column style={styles.chip}>
          <Chip
            look="tinted"
            icon="add"
            label="Today"
            aria-label={`Plan ${name} for today`}
            onPress={() => commitPlan(tasks, today)}
          />
        </Column>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: 'flex-start' },
  chip: { paddingTop: (theme.size.header - theme.size.touch) / 2, paddingRight: theme.space.md },
}));
