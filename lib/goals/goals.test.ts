import { errorText } from '@/lib/common/errors';
import { read, undo } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { createList } from '@/lib/tasks/lists';
import { deleteTasks } from '@/lib/tasks/trash';
import { freshPlanner, setClock } from '@/test/planner';
import { act, add, taskOf, tick, titlesOf } from '@/test/tasks';

import { describeStall, describeTimeLeft } from './describe';
import { achievedGoals, createGoal, deleteGoal, findGoal, setGoalAchieved, updateGoal } from './goals';
import { goalProgress, openGoalProgress, openSteps } from './progress';

beforeEach(freshPlanner);

const newGoal = (fields = {}) => act((tx) => createGoal(tx, { name: 'Marathon', ...fields }));
const progressOf = (id) => read((db) => goalProgress(db, id, today()));
const openNames = async () => (await read((db) => openGoalProgress(db, today()))).map(({ name }) => name);

test('progress counts linked tasks from any list, and the next step is one due within a week, then the oldest', async () => {
  const goalId = await newGoal();
  expect(await progressOf(goalId)).toMatchObject({ steps: 0, stepsDone: 0, next: null });
  const listId = await act((tx) => createList(tx, 'Sport'));
  await add({ title: 'Shoes', goalId, listId });
  await add({ title: 'Run 5k', goalId });
  await add('Unrelated');
  await add({ title: 'Race', goalId, dueAt: '2027-01-14' });
  const enter = await add({ title: 'Enter', goalId, dueAt: '2027-01-13T23:59' });
  const dropped = await add({ title: 'Dropped', goalId, dueAt: '2027-01-07' });
  await act((tx) => deleteTasks(tx, [dropped]));
  expect(titlesOf(await read((db) => openSteps(db, 10, goalId, today())))).toEqual([
    'Enter',
    'Shoes',
    'Run 5k',
    'Race',
  ]);
  expect(await progressOf(goalId)).toMatchObject({ steps: 4, stepsDone: 0, next: { task: { title: 'Enter' } } });
  await tick(enter);
  expect(await progressOf(goalId)).toMatchObject({ steps: 4, stepsDone: 1, next: { task: { title: 'Shoes' } } });
});

test('a goal stalls after two weeks without a step done, and a step done revives it', async () => {
  const goalId = await newGoal();
  const step = await add({ title: 'Shoes', goalId });
  const stallAt = async (wall) => {
    setClock(wall);
    return describeStall(await progressOf(goalId), today());
  };
  expect(await stallAt('2027-01-19T23:00')).toBeNull();
  expect(await stallAt('2027-01-20T23:00')).toBe('No progress for 2 weeks');
  await tick(step);
  expect(await stallAt('2027-02-02T08:00')).toBeNull();
  expect(await stallAt('2027-02-03T08:00')).toBe('No progress for 2 weeks');
  await act((tx) => setGoalAchieved(tx, goalId, true));
  expect(await stallAt('2027-06-01T08:00')).toBeNull();
});

test.each([
  ['2027-01-06', 'Target is today'],
  ['2027-01-07', '1 day left'],
  ['2027-01-19', '13 days left'],
  ['2027-03-05', '8 weeks left'],
  ['2027-03-06', '2 months left'],
  ['2027-10-01', '8 months left'],
  ['2030-01-05', '2 years left'],
  ['2027-01-03', '3 days past target'],
])('a target of %s reads “%s”', (target, words) => expect(describeTimeLeft(target, '2027-01-06')).toBe(words));

test('open goals come by nearest target, and can be achieved and reopened', async () => {
  await newGoal({ name: 'Someday' });
  await newGoal({ name: 'Autumn', date: '2027-10-01' });
  const spring = await newGoal({ name: 'Spring', date: '2027-04-01' });
  expect(await openNames()).toEqual(['Spring', 'Autumn', 'Someday']);
  await act((tx) => setGoalAchieved(tx, spring, true));
  expect(await openNames()).toEqual(['Autumn', 'Someday']);
  expect(await read((db) => achievedGoals(db, 10))).toMatchObject([{ name: 'Spring' }]);
  await act((tx) => setGoalAchieved(tx, spring, false));
  expect(await openNames()).toHaveLength(3);
});

test('deleting a goal keeps its tasks, and Undo links them again', async () => {
  const goalId = await newGoal();
  const step = await add({ title: 'Shoes', goalId });
  await act((tx) => deleteGoal(tx, goalId));
  expect(await taskOf(step)).toMatchObject({ title: 'Shoes', goalId: null });
  await undo();
  expect(await progressOf(goalId)).toMatchObject({ name: 'Marathon', steps: 1 });
});

test('an edit can clear the why and the target, and bad values are refused by name', async () => {
  const name = '👨‍👩‍👧‍👦'.repeat(200);
  const id = await newGoal({ why: ' For me ', date: '2027-10-01' });
  expect(await read((db) => findGoal(db, id))).toMatchObject({ why: 'For me', targetDay: '2027-10-01' });
  await act((tx) => updateGoal(tx, id, { name, why: ' ' }));
  expect(await read((db) => findGoal(db, id))).toMatchObject({ name, why: null, targetDay: null });
  expect(await newGoal({ name: ' ' }).catch(errorText)).toBe('Enter a name.');
  expect(await newGoal({ name: `${name}!` }).catch(errorText)).toBe('Use at most 200 characters.');
  expect(await newGoal({ date: '2027-02-30' }).catch(errorText)).toBe('Choose a day.');
  expect(await act((tx) => updateGoal(tx, 'gone', { name: 'A' })).catch(errorText)).toBe('That goal has been deleted.');
});
