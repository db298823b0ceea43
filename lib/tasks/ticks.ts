import { useState } from 'react';
import { create } from 'zustand';

import { commit } from '@/lib/common/commit';
import { formatWhen } from '@/lib/common/format';
import { read, type Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';

import { findTask, idsOf, type Task } from './rows';
import { setTaskDone } from './tasks';

const LINGER_MS = 450;

/** Tasks that were ticked or unticked a moment ago, as they now are. */
const useJustTicked = create<{ ticked: Task[] }>(() => ({ ticked: [] }));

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
    useJustTicked.setState(({ ticked }) => ({ ticked: [next, ...ticked] }));
    await commitTick(task, done);
    // This read waits its turn behind those that bring the lists up to date.
    await read(async () => undefined);
    setHoped((latest) => (latest === next ? undefined : latest));
    const forget = (): void => useJustTicked.setState(({ ticked }) => ({ ticked: ticked.filter((t) => t !== next) }));
    setTimeout(forget, LINGER_MS);
  }
  return [hoped?.id === task.id ? hoped.done : task.done, setDone];
}

/** Keeps a row in its place for a moment after a tick has taken it out of `rows`, so that the tick is seen. */
export function useLingering(rows: Task[]): Task[] {
  const { ticked } = useJustTicked();
  const [lastOrder, setLastOrder] = useState<string[]>([]);
  const shown = [...rows];
  lastOrder.forEach((id, index) => {
    const leaving = ticked.find((task) => task.id === id);
    if (leaving && !rows.some((task) => task.id === id)) shown.splice(index, 0, leaving);
  });
  const order = idsOf(shown);
  if (order.join() !== lastOrder.join()) setLastOrder(order);
  return shown;
}
