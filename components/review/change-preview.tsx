import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceField } from '@/components/fields/choice-fields';
import { Icon } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notice';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { FieldName } from '@/lib/capture/items';
import { chosenTask, movedDueAt } from '@/lib/capture/task-change';
import { formatDay, formatWhen } from '@/lib/common/format';
import { useQuery } from '@/lib/db';
import { plannedDayOf } from '@/lib/plan/entries';
import { findOpenTasks } from '@/lib/tasks/match';
import type { Task } from '@/lib/tasks/tasks';

import type { ItemView } from './fields/spec';
import { Headline } from './headline';

function BeforeAndAfter({ task, item: { fields, today } }: { task: Task; item: ItemView }): ReactNode {
  const planned = useQuery(plannedDayOf, task.id);
  const [before, after] = {
    complete: ['Open', 'Done'],
    reschedule: [
      task.dueAt ? formatWhen(task.dueAt, today) : 'No date',
      formatWhen(movedDueAt(task, fields, today), today),
    ],
    plan: [
      planned ? `Planned: ${formatDay(planned, today)}` : 'Not planned',
      `Planned: ${formatDay(fields.date ?? today, today)}`,
    ],
  }[fields.action ?? 'complete'];
  return (
    <Inline wrap accessible role="group" aria-label={`From ${before} to ${after}`}>
      <Txt color="textSoft">{before}</Txt>
      <Icon name="arrow-forward" size={18} />
      <Txt kind="strong" color="good">
        {after}
      </Txt>
    </Inline>
  );
}

type Props = {
  item: ItemView;
  onEdit: (field: FieldName) => void;
  onPick: (taskId: string) => void;
  onNewTask: () => void;
};

/** Which of the user's open tasks a spoken change is for, and what it does to it. */
export function ChangePreview({ item, onEdit, onPick, onNewTask }: Props): ReactNode {
  const matches = useQuery(findOpenTasks, item.fields.match ?? '');
  const task = matches && chosenTask(matches, item.fields);
  const options = (matches ?? []).map(({ id, title, dueAt }) => ({
    value: id,
    label: dueAt ? `${title} · ${formatWhen(dueAt, item.today)}` : title,
  }));
  return (
    <Column gap="xs" style={styles.preview}>
      <Headline item={item} title={task?.title} onEdit={onEdit} />
      {matches?.length === 0 && !!item.fields.match && (
        <Banner
          tone="warning"
          text="No open task matches this."
          action={{ label: 'Add as a new task', onPress: onNewTask }}
        />
      )}
      {options.length > (task ? 1 : 0) && (
        <ChoiceField label="Which one?" options={options} value={task?.id} onChange={onPick} />
      )}
      {task && <BeforeAndAfter task={task} item={item} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({ preview: { marginBottom: theme.space.xs } }));
