import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { completedInList } from '@/lib/tasks/queries';

import { TaskRow } from './task-row';

const MOST_DONE = 100;

/** Under a list: what was ticked off it today, so that a slip is easily put back, and the way to older tasks. */
export function ListEnd({ listId }: { listId: string }): ReactNode {
  const done = useQuery(completedInList, MOST_DONE, listId, useToday()) ?? [];
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Column gap="sm" style={styles.end}>
      {done.length > 0 && (
        <RowCard>
          <Row
            icon="task-alt"
            title={`${done.length} done today`}
            end={<Icon name={unfolded ? 'expand-less' : 'expand-more'} />}
            onPress={() => setUnfolded(!unfolded)}
          />
          {unfolded && done.map((task) => <TaskRow key={task.id} task={task} />)}
        </RowCard>
      )}
      <Inline wrap style={styles.links}>
        <Button look="plain" label="Completed" onPress={() => openScreen('Completed')} />
        <Button look="plain" label="Recently deleted" onPress={() => openScreen('DeletedTasks')} />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  end: { paddingTop: theme.space.md },
  links: { justifyContent: 'center' },
}));
