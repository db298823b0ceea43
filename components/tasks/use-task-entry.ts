import { useState } from 'react';

import { knownNames } from '@/lib/capture/known-names';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { wallNow } from '@/lib/device/clock';
import { feel } from '@/lib/device/haptics';
import { openGoals } from '@/lib/goals/goals';
import { linesError, linesOf } from '@/lib/tasks/lines';
import { allLists } from '@/lib/tasks/lists';
import { readLines, type Known, type Reading } from '@/lib/tasks/quick-add';
import type { NewTask } from '@/lib/tasks/tasks';

export type TaskEntry = {
  text: string;
  lines: string[];
  /** What each line was read as. */
  tasks: NewTask[];
  known: Known;
  error: string | undefined;
  type: (text: string) => void;
  refuse: (reading: Reading) => void;
  add: (tasks: NewTask[]) => void;
  /** Empties the field for some work, and puts the words back if that fails. */
  spend: (work: () => Promise<boolean>) => Promise<void>;
};

/** The state of any field in which tasks are typed or pasted. */
export function useTaskEntry(save: (tasks: NewTask[], known: Known) => Promise<boolean>): TaskEntry {
  const context = useQuery(knownNames);
  const lists = useQuery(allLists) ?? [];
  const goals = useQuery(openGoals) ?? [];
  const currency = usePreferences((preferences) => preferences.currency);
  // The time is that of the last keystroke, so that what is saved is what was shown.
  const [{ text, at }, setTyped] = useState({ text: '', at: '' });
  const [refused, setRefused] = useState<Reading[]>([]);
  const known: Known = { setting: { now: at, currency, context }, lists, goals };
  const lines = linesOf(text);
  const tasks = readLines(lines, known, refused);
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
  function add(adding: NewTask[]): void {
    if (adding.length && !error) void spend(() => save(adding, known));
  }
  const refuse = (reading: Reading): void => setRefused([...refused, reading]);
  return { text, lines, tasks, known, error, type, refuse, add, spend };
}
