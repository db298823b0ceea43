import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Check } from '@/components/ui/check';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { commitNewSubtasks } from '@/lib/tasks/actions';
import { useSubtaskCounts } from '@/lib/tasks/row-details';
import { subtasksOf } from '@/lib/tasks/rows';
import type { Task } from '@/lib/tasks/tasks';
import { useTick } from '@/lib/tasks/ticks';

import { SubtaskEntry, useSubtaskEntry } from './subtask-entry';
import { TaskFacts, type Extra } from './task-facts';
import { TaskSwipes, type Shift } from './task-swipes';

const NO_EXTRAS: Extra[] = [];

type TextProps = {
  task: Task;
  extras?: Extra[];
  /** Under its parent, which it then need not name. */
  nested?: boolean;
};
type Props = TextProps & {
  /** Lets it, and its subtasks, be swiped. */
  shift?: Shift;
  onLongPress?: () => void;
};

export function TaskText({
  task,
  extras = NO_EXTRAS,
  nested = false,
  ticked,
}: TextProps & { ticked?: boolean }): ReactNode {
  const done = ticked ?? task.done;
  return (
    <>
      <Txt color={done ? 'textSoft' : 'text'} numberOfLines={3} style={done && styles.struck}>
        {task.title}
      </Txt>
      <TaskFacts task={task} extras={extras} nested={nested} />
    </>
  );
}

function Subtasks({ parent, shift }: { parent: Task; shift?: Shift }): ReactNode {
  const subtasks = useQuery(subtasksOf, parent.id);
  const entry = useSubtaskEntry((typed) => commitNewSubtasks(parent, typed));
  if (!subtasks) return null;
  return (
    <View style={styles.subtasks}>
      {subtasks.map((subtask) => (
        <TaskRow key={subtask.id} task={subtask} shift={shift} nested />
      ))}
      {!parent.done && <SubtaskEntry entry={entry} />}
    </View>
  );
}

/** A task in any list: tick it, tap to edit it, or unfold its subtasks in place. */
export function TaskRow({ task, extras, nested = false, shift, onLongPress }: Props): ReactNode {
  const [subtasksDone, subtasks] = useSubtaskCounts(task.id);
  const [done, setDone] = useTick(task);
  const [wanted, setWanted] = useState(false);
  const unfolded = wanted && subtasks > 0;
  const line = (
    <Inline gap="xs" style={[styles.row, nested && styles.nested]}>
      <Check label={task.title} checked={done} onChange={setDone} />
      <Tap style={styles.text} onPress={() => openScreen('TaskEdit', { id: task.id })} onLongPress={onLongPress}>
        <TaskText task={task} ticked={done} extras={extras} nested={nested} />
      </Tap>
      {subtasks > 0 && (
        <Tap
          aria-label={`Subtasks of ${task.title}, ${subtasksDone} of ${subtasks} done`}
          aria-expanded={unfolded}
          style={styles.count}
          onPress={() => setWanted(!unfolded)}
        >
          <Txt kind="detail">{`${subtasksDone}/${subtasks}`}</Txt>
          <Icon name={unfolded ? 'expand-less' : 'expand-more'} size={20} />
        </Tap>
      )}
    </Inline>
  );
  return (
    <>
      {shift ? (
        <TaskSwipes task={task} shift={shift}>
          {line}
        </TaskSwipes>
      ) : (
        line
      )}
      {unfolded && <Subtasks parent={task} shift={shift} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.size.header, padding: theme.space.xs },
  nested: { minHeight: theme.size.touch, paddingVertical: 0 },
  text: { flex: 1, alignSelf: 'stretch', paddingVertical: theme.space.xs, paddingRight: theme.space.sm },
  struck: { textDecorationLine: 'line-through' },
  count: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.space.xs },
  subtasks: { paddingLeft: theme.space.xl + theme.space.md },
}));
