import type { ReactNode } from 'react';

import { NOT_FOR_SUBTASKS, type TypedTask } from '@/lib/tasks/quick-add';

import { EntryPreview } from './entry-preview';
import { EntryRow } from './entry-row';
import { useTaskEntry, type TaskEntry } from './use-task-entry';

export const useSubtaskEntry = (save: (subtasks: TypedTask[]) => Promise<boolean>): TaskEntry =>
  useTaskEntry(save, NOT_FOR_SUBTASKS);

/** The row where subtasks are typed one after another, or pasted a line each. */
export function SubtaskEntry({ entry }: { entry: TaskEntry }): ReactNode {
  return (
    <>
      <EntryRow label="Add a subtask" submitLabel="Add subtask" entry={entry} />
      {entry.tasks.length === 1 && <EntryPreview entry={entry} />}
    </>
  );
}
