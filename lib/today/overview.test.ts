import { read } from '@/lib/db';
import { enqueue } from '@/lib/db/queue';
import { today } from '@/lib/device/clock';
import { createGoal } from '@/lib/goals/goals';
import { commitNewOnDay } from '@/lib/plan/actions';
import { planTask } from '@/lib/plan/entries';
import { suggestionsFor } from '@/lib/plan/suggestions';
import { rescheduleTask } from '@/lib/tasks/tasks';
import { freshPlanner, setClock } from '@/test/planner';
import { act, add, childrenOf, tick, titlesOf } from '@/test/tasks';

import { hasNoTasks, overviewOf, SHOWN } from './overview';

beforeEach(freshPlanner);

const overview = (day = today()) => read((db) => overviewOf(db, day, today()));
const plan = (id, day = today()) => act((tx) => planTask(tx, id, day));

async function lists(day?) {
  const { plan, due, overdue } = await overview(day);
  return { plan: titlesOf(plan.tasks), due: titlesOf(due.tasks), overdue: titlesOf(overdue.tasks) };
}

test('each task shows once: in the plan, as due (timed ones first) or as overdue (latest first)', async () => {
  expect(hasNoTasks(await overview())).toBe(true);
  const dues = { Old: '2026-12-01', Late: '2027-01-05T23:59', Anytime: '2027-01-06', Night: '2027-01-06T23:59' };
  for (const [title, dueAt] of Object.entries({ ...dues, Dawn: '2027-01-06T00:00', Next: '2027-01-07' }))
    await add({ title, dueAt });
  await plan(await add({ title: 'Planned and due', dueAt: '2027-01-06' }));
  await plan(await add({ title: 'Planned and late', dueAt: '2027-01-04' }));
  expect(await lists()).toEqual({
    plan: ['Planned and due', 'Planned and late'],
    due: ['Dawn', 'Night', 'Anytime'],
    overdue: ['Late', 'Old'],
  });
  expect(await lists('2027-01-07')).toEqual({ plan: [], due: ['Next'], overdue: [] });
});

test('an unfinished planned task is not overdue, and putting off a due task does not hide its deadline', async () => {
  await plan(await add('Unfinished'));
  setClock('2027-01-07T07:00');
  await plan(await add({ title: 'Put off', dueAt: '2027-01-07' }), '2027-01-08');
  expect(await lists()).toEqual({ plan: [], due: ['Put off'], overdue: [] });
  expect(await overview()).toMatchObject({ leftOver: { tasks: [{ title: 'Unfinished' }] } });
});

test('a subtask that is due under an undated parent is on Today', async () => {
  const [pack] = await childrenOf(await add({ title: 'Trip', subtasks: ['Pack', 'Book'] }));
  await act((tx) => rescheduleTask(tx, pack.id, today()));
  expect(await lists()).toEqual({ plan: [], due: ['Pack'], overdue: [] });
});

test('what was done outside the plan stays on its day, which is then not empty', async () => {
  const doneOn = async (day) => titlesOf((await overview(day)).done.tasks);
  setClock('2027-01-05T23:58');
  await tick(await add('Last night'));
  setClock('2027-01-06T00:00');
  expect(hasNoTasks(await overview())).toBe(true);
  await tick(await add({ title: 'Milk', dueAt: today() }));
  expect(hasNoTasks(await overview())).toBe(false);
  const trip = await add({ title: 'Trip', subtasks: ['Undated', 'Dated', 'With its parent'] });
  const [undated, ...dated] = await childrenOf(trip);
  for (const { id } of dated) await act((tx) => rescheduleTask(tx, id, today()));
  await plan(trip);
  for (const id of [undated.id, dated[0].id, trip]) await tick(id);
  expect([await doneOn('2027-01-05'), await doneOn(today())]).toEqual([['Last night'], ['Dated', 'Milk']]);
});

test('a task typed on a day is planned for it, unless it names a later one', async () => {
  await commitNewOnDay(
    [{ title: 'Plain' }, { title: 'Tonight', dueAt: '2027-01-06T20:00' }, { title: 'Later', dueAt: '2027-01-07' }],
    today(),
  );
  expect([(await lists()).plan, (await lists('2027-01-07')).due]).toEqual([['Plain', 'Tonight'], ['Later']]);
});

test('long lists are cut short, and say so', async () => {
  for (let i = 0; i < SHOWN.due; i++) await add({ title: 'Due', dueAt: today() });
  for (let i = 0; i <= SHOWN.overdue; i++) await add({ title: 'Late', dueAt: '2027-01-01' });
  const { due, overdue } = await overview();
  expect([due.tasks.length, due.more]).toEqual([SHOWN.due, false]);
  expect([overdue.tasks.length, overdue.more]).toEqual([SHOWN.overdue, true]);
});

test('Today and its suggestions reach tasks and entries only through an index', async () => {
  const goalId = await act((tx) => createGoal(tx, { name: 'Marathon' }));
  await plan(await add({ title: 'Shoes', goalId }));
  const steps = await enqueue(async (connection) => {
    const statements = [];
    connection.onStatement = (sql) => statements.push(sql);
    await overviewOf(connection.db, today(), today());
    await suggestionsFor(connection.db, 5, today(), today());
    connection.onStatement = undefined;
    const explain = (sql) => connection.file.getAllAsync(`EXPLAIN QUERY PLAN ${sql.replaceAll('?', '1')}`);
    return (await Promise.all(statements.map(explain))).flat().map(({ detail }) => detail);
  });
  expect(steps.length).toBeGreaterThan(10);
  expect(steps.filter((step) => /^SCAN (tasks|plan_entries)|tasks_by_done(?!.*done_at>)/.test(step))).toEqual([]);
});
