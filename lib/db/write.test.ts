import { eq } from 'drizzle-orm';

import { commit } from '@/lib/common/commit';
import { hideToast, useToast } from '@/lib/common/toast';
import { freshPlanner, rowsIn, settle } from '@/test/planner';

import { undo, watch, write } from '.';
import { facts, habitLogs, habits } from './schema';

beforeEach(freshPlanner);

const habit = { id: 'h', name: "Bob's; 水 🙂", type: 'check', target: 1, weekdays: [1], createdOn: '2027-01-01' };
const log = { id: 'l', habitId: 'h', date: '2027-01-04', value: 1 };

test('a write that fails leaves nothing, and the queue carries on', async () => {
  const failing = write(async (tx) => {
    await tx.insert(habits).values(habit);
    await tx.insert(habitLogs).values({ ...log, habitId: 'missing' });
  });
  const next = write(async (tx) => tx.insert(facts).values({ id: 'a', value: 'b' }));
  await expect(failing).rejects.toThrow();
  await next;
  expect(await rowsIn(habits)).toEqual([]);
  expect(await rowsIn(facts)).toHaveLength(1);
});

test('Undo brings back cascaded rows, once', async () => {
  await write(async (tx) => [await tx.insert(habits).values(habit), await tx.insert(habitLogs).values(log)]);
  await write(async (tx) => tx.delete(habits), { undoable: true });
  expect(await rowsIn(habitLogs)).toEqual([]);
  await Promise.all([undo(), undo()]);
  expect(await rowsIn(habits)).toMatchObject([habit]);
  expect(await rowsIn(habitLogs)).toEqual([log]);
});

test('Undo keeps a later change to another column', async () => {
  await write(async (tx) => tx.insert(habits).values(habit));
  await write(async (tx) => tx.update(habits).set({ name: 'Renamed' }), { undoable: true });
  await write(async (tx) => tx.update(habits).set({ target: 5 }));
  await undo();
  expect(await rowsIn(habits)).toMatchObject([{ name: habit.name, target: 5 }]);
});

test('a watched query runs again only for the tables that it reads', async () => {
  const seen = [];
  const stop = watch(
    async (db) => db.select().from(habits).where(eq(habits.id, 'h')),
    (rows) => seen.push(rows.length),
    seen.push,
  );
  await write(async (tx) => tx.insert(facts).values({ id: 'a', value: 'b' }));
  await write(async (tx) => tx.insert(habits).values(habit));
  await settle();
  stop();
  expect(seen).toEqual([0, 1]);
});

test('a write that changed nothing offers no Undo, which would take back the one before it', async () => {
  await commit(async (tx) => tx.insert(habits).values(habit), 'Added');
  hideToast();
  expect(await commit(async (tx) => tx.delete(habitLogs), 'Cleared')).toBe(true);
  expect(useToast.getState().toast).toBeNull();
});

test('Undo puts a deleted row back in its place, or last if that has been taken', async () => {
  const add = (id) => write(async (tx) => tx.insert(habits).values({ ...habit, id }));
  const remove = (id) => write(async (tx) => tx.delete(habits).where(eq(habits.id, id)), { undoable: true });
  for (const step of [() => add('a'), () => add('b'), () => remove('a'), undo, () => remove('b'), () => add('c'), undo])
    await step();
  expect((await rowsIn(habits)).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
