import { useState } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { commit } from '@/lib/common/commit';
import { formatWhen } from '@/lib/common/format';
import { read, type Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';

import { findTask, idsOf, type Task } from './rows';
import { setTaskDone } from './tasks';

/** Counted from the latest tick, so that rows hold still under a finger that is working down a list. */
const LINGER_MS = 900;

/** Tasks that were ticked or unticked a moment ago, as they now are. */
const useJustTicked = create<{ ticked: Task[] }>(() => ({ ticked: [] }));

let lingering: ReturnType<typeof setTimeout> | undefined;

function forgetTicksSoon(): void {
  clearTimeout(lingering);
  lingering = setTimeout(() => useJustTicked.setState({ ticked: [] }), LINGER_MS);
}

async function tickAndTell(tx: Tx, { id, title }: Task, done: boolean): Promise<string> {
  await setTaskDone(tx, id, done);
  if (!done) return `Reopened “${title}”`;
  const successorId = (await findTask(tx, id))?.successorId;
  const next = successorId && (await findTask(tx, successorId))?.dueAt;
  return `Completed “${title}”${next ? `. Next: ${formatWhen(next, today())}` : ''}`;
}

const commitTick = (task: Task, done: boolean): Promise<boolean> =>
  commit(
    (tx) => tickAndTell(tx, task, done),
    (message) => message,
  );

/** Whether to draw a task as done, and the way to change that. The tick shows before it is written. */
export function useTick(task: Task): [done: boolean, setDone: (done: boolean) => Promise<void>] {
  const [hoped, setHoped] = useState<Task>();
  async function setDone(done: boolean): Promise<void> {
    const next = { ...task, done };
    setHoped(next);
    clearTimeout(lingering);
    useJustTicked.setState(({ ticked }) => ({ ticked: [next, ...ticked] }));
    await commitTick(task, done);
    // This read waits its turn behind those that bring the lists up to date.
    await read(async () => undefined);
    setHoped((latest) => (latest === next ? undefined : latest));
    forgetTicksSoon();
  }
  return [hoped?.id === task.id ? hoped.done : task.done, setDone];
}

/** Keeps a row in its place for a moment after a tick has taken it out of `rows`, so that the tick is seen. */
export function useLingering(rows: Task[]): Task[] {
  // Until a row has left, its tick must not redraw the whole list.
  const left = useJustTicked(useShallow(({ ticked }) => ticked.filter(({ id }) => !rows.some((row) => row.id === id))));
  const [lastOrder, setLastOrder] = useState<string[]>([]);
  const shown = [...rows];
  lastOrder.forEach((id, index) => {
    const leaving = left.find((task) => task.id === id);
    if (leaving) shown.splice(index, 0, leaving);
  });
  const order = idsOf(shown);
  if (order.join() !== lastOrder.join()) setLastOrder(order);
  return shown;
}
