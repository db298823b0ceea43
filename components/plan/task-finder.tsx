import { Fragment, use, type ReactNode } from 'react';

import { EntryPreview } from '@/components/tasks/entry-preview';
import { EntryRow } from '@/components/tasks/entry-row';
import { useTaskEntry } from '@/components/tasks/use-task-entry';
import { Divider } from '@/components/ui/card';
import { InTabs } from '@/components/ui/page';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { useQuery } from '@/lib/db';
import { searchOpenTasks } from '@/lib/tasks/queries';
import type { TypedTask } from '@/lib/tasks/quick-add';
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
  onCreate: (tasks: TypedTask[]) => Promise<boolean>;
};

/** A card's row that finds an open task in any list, or makes a new one of each line. */
export function TaskFinder({ label, verb, has, onChoose, onCreate }: Props): ReactNode {
  const entry = useTaskEntry(onCreate);
  // A tab stays mounted, and so keeps the words.
  useLeaveGuard(!use(InTabs) && entry.tasks.length > 0);
  const words = entry.tasks.length === 1 ? (entry.tasks[0]?.title ?? '') : '';
  const found = useQuery(searchOpenTasks, MATCHES_READ, words) ?? [];
  const matches = words ? found.filter((task) => !has(task)).slice(0, MATCHES_SHOWN) : [];
  return (
    <>
      <EntryRow label={label} submitLabel="Add as new" entry={entry} />
      <EntryPreview entry={entry} />
      {matches.map((task) => (
        <Fragment key={task.id}>
          <Divider />
          <TaskChoice task={task} verb={verb} onChoose={() => entry.spend(() => onChoose(task))} />
        </Fragment>
      ))}
    </>
  );
}
