import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { LineInput } from '@/components/tasks/line-input';
import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { useQuery } from '@/lib/db';
import { linesError, linesOf } from '@/lib/tasks/lines';
import { searchTasks } from '@/lib/tasks/queries';
import type { Task } from '@/lib/tasks/tasks';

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
  onCreate: (titles: string[]) => Promise<boolean>;
};

/** One field that finds an open task in any list, or makes a new one of each line. */
export function TaskFinder({ label, verb, has, onChoose, onCreate }: Props): ReactNode {
  const [text, setText] = useState('');
  const titles = linesOf(text);
  const error = linesError(titles);
  const words = titles.length === 1 ? text : '';
  const found = useQuery(searchTasks, MATCHES_READ, words) ?? [];
  const matches = words ? found.filter((task) => !task.done && !has(task)).slice(0, MATCHES_SHOWN) : [];

  async function finish(work: () => Promise<boolean>): Promise<void> {
    // Cleared first, so that the next one can be typed while this one is written.
    setText('');
    if (!(await work())) setText((latest) => `${text}\n${latest}`.trim());
  }
  function create(): void {
    if (titles.length && !error) void finish(() => onCreate(titles));
  }
  return (
    <RowCard>
      <Inline gap="md" style={styles.entry}>
        <Icon name="add" color="accentText" />
        <Column grow>
          <Field label={label} hideLabel error={error}>
            <Inline>
              <LineInput label={label} placeholder={label} value={text} onChangeText={setText} onSubmit={create} />
            </Inline>
          </Field>
        </Column>
        {titles.length > 0 && (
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
        <TaskChoice key={task.id} task={task} verb={verb} onChoose={() => finish(() => onChoose(task))} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { padding: theme.space.xs, paddingLeft: theme.space.lg },
}));
