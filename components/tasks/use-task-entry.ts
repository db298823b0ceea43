import { useState } from 'react';

import { useKnownNames } from '@/lib/capture/known-names';
import { usePreferences } from '@/lib/common/preferences';
import { useClock, wallNow } from '@/lib/device/clock';
import { feel } from '@/lib/device/haptics';
import { linesError, linesOf } from '@/lib/tasks/lines';
import { readLines, type Reading, type TypedTask } from '@/lib/tasks/quick-add';

export type TaskEntry = {
  text: string;
  /** What each line was read as. */
  tasks: TypedTask[];
  error: string | undefined;
  type: (text: string) => void;
  refuse: (reading: Reading) => void;
  /** A task for each line. */
  add: () => void;
  /** The first line as a task, and the rest as its subtasks. */
  addAsOne: () => void;
  /** Empties the field for some work, and puts the words back if that fails. */
  spend: (work: () => Promise<boolean>) => Promise<void>;
};

/** The state of any field in which tasks are typed or pasted. */
export function useTaskEntry(save: (tasks: TypedTask[]) => Promise<boolean>, neverRead: Reading[] = []): TaskEntry {
  const context = useKnownNames((known) => known.names);
  const currency = usePreferences((preferences) => preferences.currency);
  const zone = useClock((clock) => clock.zone);
  // The time is that of the last keystroke, so that what is saved is what was shown.
  const [{ text, at }, setTyped] = useState({ text: '', at: '' });
  const [refused, setRefused] = useState<Reading[]>([]);
  const lines = linesOf(text);
  const tasks = readLines(
    lines,
    { now: at, zone, currency, context },
    lines.length > 1 ? neverRead : [...neverRead, ...refused],
  );
  const error = linesError(tasks.map(({ title }) => title));

  function type(next: string): void {
    setTyped({ text: next, at: wallNow() });
    if (!next) setRefused([]);
  }
  async function spend(work: () => Promise<boolean>): Promise<void> {
    // Cleared first, so that the next task can be typed while this one is written.
    type('');
    if (await work()) return feel('saved');
    setTyped((latest) => ({ text: `${text}\n${latest.text}`.trim(), at }));
    setRefused(refused);
  }
  function addAll(adding: TypedTask[]): void {
    if (adding.length && !error) void spend(() => save(adding));
  }
  return {
    ...{ text, tasks, error, type, spend },
    refuse: (reading) => setRefused([...refused, reading]),
    add: () => addAll(tasks),
    addAsOne: () =>
      addAll(
        tasks.slice(0, 1).map((first) => ({ ...first, subtasks: [...(first.subtasks ?? []), ...lines.slice(1)] })),
      ),
  };
}
