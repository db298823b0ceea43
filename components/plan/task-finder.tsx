import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { EntryPreview } from '@/components/tasks/entry-preview';
import { LineInput } from '@/components/tasks/line-input';
import { useTaskEntry } from '@/components/tasks/use-task-entry';
import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { useQuery } from '@/lib/db';
import { searchTasks } from '@/lib/tasks/queries';
import type { NewTask, Task } from '@/lib/tasks/tasks';

import { TaskChoice } from './task-choice';

const MATCHES_READ = 20;
const MATCHES_SHOWN = 5;

type Props = {
  label: string;
  /** What choosing a task that was found does to it. */
  verb: string;
  /** Tasks that are here already, and so are not offered. */
  has: (task: Task) => boolean;
  onChoose: (task: Task) => Promise<boolean>;
  onCreate: (tasks: NewTask[]) => Promise<boolean>;
};

/** One field that finds an open task in any list, or makes a new one of each line. */
export function TaskFinder({ label, verb, has, onChoose, onCreate }: Props): ReactNode {
  const entry = useTaskEntry(onCreate);
  const { text, tasks, error } = entry;
  const words = tasks.length === 1 ? text : '';
  const found = useQuery(searchTasks, MATCHES_READ, words) ?? [];
  const matches = words ? found.filter((task) => !task.done && !has(task)).slice(0, MATCHES_SHOWN) : [];

  const create = (): void => entry.add(tasks);
  return (
    <Column gap="xs">
      <RowCard>
        <Inline gap="md" style={styles.entry}>
          <Icon name="add" color="accentText" />
          <Column grow>
            <Field label={label} hideLabel error={error}>
              <Inline>
                <LineInput label={label} placeholder={label} value={text} onChangeText={entry.type} onSubmit={create} />
              </Inline>
            </Field>
          </Column>
          {tasks.length > 0 && (
            <IconButton
              label="Add as new"
              icon="arrow-circle-up"
              color="accentText"
              disabled={!!error}
              onPress={create}
            />
          )}
        </Inline>
        {matches.map((task) => (
          <TaskChoice key={task.id} task={task} verb={verb} onChoose={() => entry.spend(() => onChoose(task))} />
        ))}
      </RowCard>
      <EntryPreview entry={entry} />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { padding: theme.space.xs, paddingLeft: theme.space.lg },
}));
