import { addDays, daysBetween, startOfWeek, weekdayOf } from '@voice-planner/language';
import fc from 'fast-check';

import { read, undo } from '@/lib/db';
import { plannedTasks } from '@/lib/plan/day-plan';
import { planTask } from '@/lib/plan/entries';
import { freshPlanner, setClock } from '@/test/planner';
import { act, add, childrenOf, listed, sortedRows, taskOf, tick } from '@/test/tasks';

import { skipOccurrence } from './occurrences';
import { describeRepeat, occurrenceAfter } from './repeat';
import { createTask, rescheduleTask, snoozeTask, updateTask } from './tasks';
import { deleteTasks, restoreTask } from './trash';

beforeEach(freshPlanner);

const daily = { every: 'day', interval: 1 };
const weekly = { every: 'week', interval: 1 };

async function nextDates(dueAt, repeat, count) {
  await add({ title: 'Again', dueAt, repeat });
  const dates = [];
  while (dates.length < count) {
    await tick((await listed())[0].id);
    dates.push(...(await listed()).map((task) => task.dueAt));
  }
  return dates;
}

test.each([
  ['monthly from January 31', '2027-01-31', { every: 'month', interval: 1 }, '2027-02-28 2027-03-31 2027-04-30'],
  ['the last day', '2027-02-28', { every: 'month', interval: 1, monthDay: -1 }, '2027-03-31 2027-04-30'],
  ['quarterly', '2027-11-30', { every: 'month', interval: 3 }, '2028-02-29 2028-05-30'],
  ['a leap day', '2028-02-29', { every: 'year', interval: 2 }, '2030-02-28 2032-02-29'],
  ['every third day', '2027-01-06', { every: 'day', interval: 3 }, '2027-01-09 2027-01-12'],
  ['across a clock change', '2027-03-13T09:00', daily, '2027-03-14T09:00 2027-03-15T09:00'],
  [
    'fortnightly on two days',
    '2027-01-11',
    { every: 'week', interval: 2, weekdays: [0, 1] },
    '2027-01-17 2027-01-25 2027-01-31',
  ],
  ['a missed week', '2026-12-07', weekly, '2027-01-11'],
  ['a missed year of days', '2026-01-01T08:00', daily, '2027-01-07T08:00'],
])('%s', async (_, dueAt, repeat, expected) => {
  const dates = expected.split(' ');
  expect(await nextDates(dueAt, repeat, dates.length)).toEqual(dates);
});

test('a weekly rule gives the first fitting day, as a walk through the calendar does', () => {
  const weekdays = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  const property = fc.property(fc.nat(400), fc.nat(400), fc.integer({ min: 1, max: 5 }), weekdays, (a, b, n, days) => {
    const start = addDays('2027-01-01', a);
    const after = addDays(start, b);
    const fits = (day) =>
      days.includes(weekdayOf(day)) && daysBetween(startOfWeek(start), startOfWeek(day)) % (7 * n) === 0;
    let walked = addDays(after, 1);
    while (!fits(walked)) walked = addDays(walked, 1);
    expect(occurrenceAfter({ every: 'week', interval: n, weekdays: days }, start, after)).toBe(walked);
  });
  fc.assert(property, { seed: 1 });
});

test('a repeat with no date starts on its first day, and ends when the date is taken away', async () => {
  const id = await add({ title: 'Bins', repeat: { ...weekly, interval: 2, weekdays: [1] } });
  expect((await taskOf(id)).dueAt).toBe('2027-01-11');
  expect((await taskOf(await add({ title: 'Pills', repeat: daily }))).dueAt).toBe('2027-01-06');
  await act((tx) => rescheduleTask(tx, id, null));
  expect(await taskOf(id)).toMatchObject({ dueAt: null, repeat: null });
});

test('the next weekly task has all three subtasks, unticked, and their dates move with it', async () => {
  const id = await add({ title: 'Clean', dueAt: '2027-01-08T09:00', repeat: weekly, subtasks: ['A', 'B', 'C'] });
  const [first, second] = await childrenOf(id);
  await tick(first.id);
  await act((tx) => rescheduleTask(tx, second.id, '2027-01-07'));
  await act((tx) => snoozeTask(tx, id, '2027-01-08T15:00:00.000Z'));
  await tick(id);
  const [next] = await listed();
  expect(next).toMatchObject({ dueAt: '2027-01-15T09:00', reminderMinutesBefore: 0, snoozedUntil: null });
  expect(await childrenOf(next.id)).toMatchObject([
    { title: 'A', done: false, dueAt: null },
    { title: 'B', done: false, dueAt: '2027-01-14' },
    { title: 'C', done: false, dueAt: null },
  ]);
});

test('a second tick makes no second successor, and unticking removes an untouched one', async () => {
  const id = await add({ title: 'Water', dueAt: '2027-01-06', repeat: daily, subtasks: ['Fern'] });
  await tick(id);
  await tick(id);
  expect(await sortedRows()).toHaveLength(4);
  await tick(id, false);
  expect(await sortedRows()).toHaveLength(2);
  expect(await listed()).toMatchObject([{ id, repeat: daily, successorId: null }]);
});

test.each([
  ['edited', (tx, next) => updateTask(tx, next.id, { notes: 'Less' })],
  ['planned', (tx, next) => planTask(tx, next.id, '2027-01-07')],
  ['given a subtask', (tx, next) => createTask(tx, { title: 'Palm', parentId: next.id })],
])('a successor that was %s stays, and alone carries the series on', async (_, touch) => {
  const id = await add({ title: 'Water', dueAt: '2027-01-06', repeat: daily });
  await tick(id);
  const [next] = await listed();
  await act((tx) => touch(tx, next));
  await tick(id, false);
  await tick(id);
  expect(await listed()).toMatchObject([{ id: next.id, repeat: daily }]);
});

describe('unticking a task whose successor is in Recently deleted leaves one series', () => {
  const series = async () => (await listed()).filter(({ repeat }) => repeat);
  let id, next;
  beforeEach(async () => {
    id = await add({ title: 'Water', dueAt: '2027-01-06', repeat: daily });
    await tick(id);
    [next] = await listed();
  });

  test('that of the task, even once the successor is restored', async () => {
    await act((tx) => deleteTasks(tx, [next.id]));
    await tick(id, false);
    await act((tx) => restoreTask(tx, next.id));
    expect(await series()).toMatchObject([{ id }]);
  });

  test('that which has gone on, if the successor was completed', async () => {
    await tick(next.id);
    await act((tx) => deleteTasks(tx, [next.id]));
    await tick(id, false);
    expect(await series()).toMatchObject([{ dueAt: '2027-01-08' }]);
  });
});

test('skipping takes the subtasks that it unticks off the plan too', async () => {
  const id = await add({ title: 'Run', dueAt: '2027-01-06', repeat: weekly, subtasks: ['Stretch'] });
  const [stretch] = await childrenOf(id);
  await act((tx) => planTask(tx, stretch.id, '2027-01-06'));
  await tick(stretch.id);
  await act((tx) => skipOccurrence(tx, id));
  expect(await read((db) => plannedTasks(db, 10, '2027-01-06'))).toEqual([]);
});

test('skipping moves to the next occurrence and completes nothing', async () => {
  setClock('2027-01-20T10:00');
  const id = await add({ title: 'Run', dueAt: '2027-01-04T07:00', repeat: weekly, subtasks: ['Stretch'] });
  await tick((await childrenOf(id))[0].id);
  const before = await sortedRows();
  expect(await act((tx) => skipOccurrence(tx, id))).toBe('2027-01-25T07:00');
  expect(await sortedRows()).toMatchObject([{ done: false }, { done: false }]);
  await undo();
  expect(await sortedRows()).toEqual(before);
});

test.each([
  [daily, 'Every day'],
  [{ ...weekly, weekdays: [1, 2, 3, 4, 5] }, 'Every weekday'],
  [{ every: 'week', interval: 2, weekdays: [0, 4] }, 'Every 2 weeks on Thu, Sun'],
  [{ every: 'month', interval: 1, monthDay: 12 }, 'Every month on the 12th'],
  [{ every: 'month', interval: 3, monthDay: 22 }, 'Every 3 months on the 22nd'],
  [{ every: 'month', interval: 1, monthDay: -1 }, 'Every month on the last day'],
])('%j is described as %s', (repeat, words) => expect(describeRepeat(repeat)).toBe(words));

test.each([
  ['11:00', '2027-01-06T11:00'],
  ['09:00', '2027-01-07T09:00'],
])('ticking a missed daily task for %s at 10:00 leads to %s', async (time, next) => {
  expect(await nextDates(`2027-01-03T${time}`, daily, 1)).toEqual([next]);
});
