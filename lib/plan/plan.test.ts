import { addDays } from '@voice-planner/language';
import fc from 'fast-check';

import { RuleError } from '@/lib/common/errors';
import { read, undo } from '@/lib/db';
import { planEntries, tasks } from '@/lib/db/schema';
import { today } from '@/lib/device/clock';
import { createGoal } from '@/lib/goals/goals';
import { deleteTasks, emptyTrash, restoreTask } from '@/lib/tasks/trash';
import { freshPlanner, rowsIn, setClock } from '@/test/planner';
import { act, add, childrenOf, taskOf, tick, titlesOf } from '@/test/tasks';

import { dayTallies, weeklyCompletion } from './completion';
import { pastPlan, plannedTasks } from './day-plan';
import { carryOver, placeInPlan, plannedDayOf, planTask, unplanTask } from './entries';
import { suggestionsFor } from './suggestions';

beforeEach(freshPlanner);

const [MON, TUE, WED, THU, FRI] = [4, 5, 6, 7, 8].map((date) => `2027-01-0${date}`);
const on = (day) => setClock(`${day}T10:00`);
const plan = (id, day) => act((tx) => planTask(tx, id, day));
const planOf = async (day) => titlesOf(await read((db) => plannedTasks(db, 50, day)));
const figure = async (day) => (await read((db) => dayTallies(db, day, 1))).map((t) => `${t.done}/${t.planned}`)[0];

async function planned(day, ...tasks) {
  const ids = [];
  for (const task of tasks) ids.push(await add(task));
  for (const id of ids) await plan(id, day);
  return ids;
}

async function suggested(day, limit = 5) {
  const groups = await read((db) => suggestionsFor(db, limit, day, today()));
  return Object.fromEntries(groups.map(({ reason, suggestions }) => [reason, suggestions.map((s) => s.task.title)]));
}

describe('planning', () => {
  test('keeps the user’s order, and planning twice changes nothing', async () => {
    const [a, b, c] = await planned(WED, 'A', 'B', 'C');
    await plan(a, WED);
    expect(await planOf(WED)).toEqual(['A', 'B', 'C']);
    await act((tx) => placeInPlan(tx, WED, c, null));
    expect(await planOf(WED)).toEqual(['C', 'A', 'B']);
    await act((tx) => placeInPlan(tx, WED, c, a));
    expect(await planOf(WED)).toEqual(['A', 'C', 'B']);
    await act((tx) => placeInPlan(tx, WED, a, b));
    expect(await planOf(WED)).toEqual(['C', 'B', 'A']);
  });

  test('never changes a deadline', async () => {
    const id = await add({ title: 'Report', dueAt: `${FRI}T17:00` });
    const before = await taskOf(id);
    await plan(id, WED);
    await act((tx) => carryOver(tx, WED, THU));
    await act((tx) => unplanTask(tx, id));
    expect(await taskOf(id)).toEqual(before);
  });

  test('refuses a day that is over, a day that does not exist and a deleted task', async () => {
    const id = await add('A');
    await expect(plan(id, TUE)).rejects.toThrow('That day is over');
    await expect(plan(id, '2027-02-30')).rejects.toThrow('Choose a day.');
    await act((tx) => deleteTasks(tx, [id]));
    await expect(plan(id, WED)).rejects.toThrow('deleted');
    expect(await rowsIn(planEntries)).toEqual([]);
  });

  test('moving the rest to tomorrow keeps their order and today’s figure, and one Undo takes it back', async () => {
    const [a, b] = await planned(WED, 'A', 'B', 'C');
    await planned(THU, 'D');
    await tick(b);
    expect(await act((tx) => carryOver(tx, WED, THU))).toBe(2);
    expect([await planOf(WED), await planOf(THU)]).toEqual([['B'], ['D', 'A', 'C']]);
    expect(await figure(WED)).toBe('1/3');
    expect(await read((db) => plannedDayOf(db, a))).toBe(THU);
    await undo();
    expect([await planOf(WED), await planOf(THU)]).toEqual([['A', 'B', 'C'], ['D']]);
  });

  test('a change of mind about a coming day, or taking a task off today, leaves no trace', async () => {
    const [id] = await planned(FRI, 'A');
    await plan(id, THU);
    await plan(id, WED);
    await act((tx) => unplanTask(tx, id));
    expect(await rowsIn(planEntries)).toEqual([]);
  });
});

describe('a deleted task', () => {
  const remove = (id) => act((tx) => deleteTasks(tx, [id]));
  const restore = (id) => act((tx) => restoreTask(tx, id));

  test('leaves the plan, and is restored to its place with its subtasks', async () => {
    const [, b] = await planned(WED, 'A', { title: 'B', subtasks: ['Part'] }, 'C');
    await plan((await childrenOf(b))[0].id, THU);
    await remove(b);
    expect([await planOf(WED), await figure(WED), await figure(THU)]).toEqual([['A', 'C'], '0/2', '0/0']);
    await restore(b);
    expect([await planOf(WED), await figure(WED), await planOf(THU)]).toEqual([['A', 'B', 'C'], '0/3', ['Part']]);
  });

  test.each([
    ['restored', restore],
    ['erased', () => act(emptyTrash)],
  ])('is no part of a day that ended without it, even once it is %s', async (_, change) => {
    const [id] = await planned(WED, 'A');
    await remove(id);
    on(THU);
    expect(await read((db) => pastPlan(db, 10, WED))).toEqual([]);
    await change(id);
    expect(await rowsIn(planEntries)).toEqual([]);
  });
});

describe('completion', () => {
  test('counts a task done on its day or before, and not one done late', async () => {
    const [onTime, late] = await planned(WED, 'On time', 'Late');
    const [early] = await planned(THU, 'Early');
    await tick(onTime);
    await tick(early);
    on(THU);
    await tick(late);
    expect([await figure(WED), await figure(THU)]).toEqual(['1/2', '1/1']);
  });

  test('a task put off and then done today after all counts for today alone', async () => {
    const [id] = await planned(WED, 'A');
    await plan(id, THU);
    await tick(id);
    expect([await figure(WED), await figure(THU)]).toEqual(['1/1', '0/0']);
    await tick(id, false);
    expect([await figure(WED), await planOf(WED)]).toEqual(['0/1', ['A']]);
  });

  test('a week runs Monday to Sunday, leaves out days to come, and has no figure without a plan', async () => {
    on('2027-01-03');
    await tick((await planned('2027-01-03', 'Sunday'))[0]);
    on(MON);
    const [a, b] = await planned(MON, 'A', 'B');
    await tick(a);
    on(WED);
    await plan(b, WED);
    await tick(b);
    await planned(FRI, 'Later');
    const weeks = await read((db) => weeklyCompletion(db, MON, 3, WED));
    expect(weeks.map(({ monday, percent }) => [monday, percent])).toEqual([
      ['2026-12-21', null],
      ['2026-12-28', 100],
      [MON, 67],
    ]);
    expect(weeks[2].days.map(({ percent }) => percent)).toEqual([50, null, 100, null, null, null, null]);
  });

  test('a past day still lists a task that has since been erased', async () => {
    const [a, b] = await planned(WED, 'A', 'B');
    await tick(a);
    on(THU);
    await act((tx) => deleteTasks(tx, [b]));
    await act(emptyTrash);
    expect(await read((db) => pastPlan(db, 10, WED))).toMatchObject([
      { done: true, task: { title: 'A' } },
      { done: false, task: null },
    ]);
  });

  test('nothing that is done later changes a day that is over, and a task waits in one plan at most', async () => {
    const CHANGES = {
      today: (id) => plan(id, today()),
      tomorrow: (id) => plan(id, addDays(today(), 1)),
      unplan: (id) => act((tx) => unplanTask(tx, id)),
      tick: (id) => tick(id),
      untick: (id) => tick(id, false),
      carry: () => act((tx) => carryOver(tx, today(), addDays(today(), 1))),
      remove: (id) => act((tx) => deleteTasks(tx, [id])),
      restore: (id) => act((tx) => restoreTask(tx, id)),
      erase: () => act(emptyTrash),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(CHANGES), 'today', 'sleep'), fc.nat(2));
    const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
      await freshPlanner();
      const ids = await planned(WED, 'A', 'B', 'C');
      const closed = {};
      for (const [name, which] of steps) {
        if (name === 'sleep') {
          closed[today()] = await figure(today());
          on(addDays(today(), 1));
        } else await CHANGES[name](ids[which]).catch((error) => expect(error).toBeInstanceOf(RuleError));
        for (const day of Object.keys(closed)) expect(await figure(day)).toBe(closed[day]);
        const waiting = (await rowsIn(planEntries)).filter(({ outcome }) => !outcome).map(({ taskId }) => taskId);
        expect(waiting).toEqual([...new Set(waiting)]);
        const open = (await rowsIn(tasks)).filter(({ done }) => !done).map(({ id }) => id);
        expect(open).toEqual(expect.arrayContaining(waiting));
      }
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
  }, 60_000);
});

describe('suggestions', () => {
  test('offer what is unfinished, due soon, next for a goal, overdue and undated, each task once', async () => {
    on(TUE);
    await planned(TUE, { title: 'Left', dueAt: THU });
    on(WED);
    const goalId = await act((tx) => createGoal(tx, { name: 'Marathon' }));
    for (const task of [
      { title: 'Soon', dueAt: '2027-01-09T23:00' },
      { title: 'Far', dueAt: '2027-01-10' },
      { title: 'Late', dueAt: MON },
      { title: 'Shoes', goalId },
      { title: 'Run', goalId },
    ])
      await add(task);
    await planned(FRI, { title: 'Settled', dueAt: FRI });
    expect(await suggested(WED)).toEqual({
      unfinished: ['Left'],
      due: ['Soon'],
      goal: ['Shoes'],
      overdue: ['Late'],
      inbox: ['Run'],
    });
  });

  test('for tomorrow include what is still open today, and one that is dropped is not offered as unfinished', async () => {
    const [a] = await planned(WED, 'A', 'B');
    expect(await suggested(WED)).toEqual({});
    expect(await suggested(THU)).toEqual({ unfinished: ['A', 'B'] });
    on(THU);
    await act((tx) => unplanTask(tx, a));
    expect(await suggested(THU)).toEqual({ unfinished: ['B'], inbox: ['A'] });
    expect(await figure(WED)).toBe('0/2');
  });
});
