import type { ReactNode } from 'react';

import { linesError, linesOf } from '@/lib/tasks/lines';

import { EntryRow } from './entry-row';

type Props = { text: string; onChangeText: (text: string) => void; onAdd: (titles: string[]) => void };

/** The row where subtasks are typed one after another, or pasted a line each. */
export function SubtaskEntry({ text, onChangeText, onAdd }: Props): ReactNode {
  const titles = linesOf(text);
  const error = linesError(titles);
  return (
    <EntryRow
      label="Add a subtask"
      submitLabel="Add subtask"
      text={text}
      error={error}
      onChangeText={onChangeText}
      onSubmit={() => titles.length && !error && onAdd(titles)}
    />
  );
}
