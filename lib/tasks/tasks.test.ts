import { formatWhen } from '@/lib/common/format';
import { errorText } from '@/lib/common/errors';
import { read, undo } from '@/lib/db';
import { INBOX_ID, planEntries } from '@/lib/db/schema';
import { today, toWallTime } from '@/lib/device/clock';
import { plannedDayOf, planTask } from '@/lib/plan/entries';
import { remindersAroundNow } from '@/lib/reminders/implied';
import { freshPlanner, setClock } from '@/test/planner';
import { act, add, childrenOf, listed, sortedRows, taskOf, tick, titlesOf } from '@/test/tasks';

import { blankForm, loadForm, saveForm, withDue } from './form';
import { allLists, countedLists, createList, deleteList, placeList, renameList } from './lists';
import { upcomingTasks } from './queries';
import { detailsOf } from './row-details';
import { rescheduleTask, snoozeTask, updateTask } from './tasks';
import { deletedTasks, deleteTasks, purgeExpiredTasks, restoreTask } from './trash';
import { moveTasks, placeTask, setParent } from './tree';

beforeEach(freshPlanner);

const refusal = (promise) => promise.then(() => 'It was allowed.', errorText);
const reminders = async () => (await read(remindersAroundNow)).coming.map(({ at }) => toWallTime(at));
const upcoming = () => read((db) => upcomingTasks(db, 10, today()));
const trash = async () => titlesOf(await read((db) => deletedTasks(db, 10)));

describe('dates and reminders', () => {
  test.each(['America/New_York', 'Pacific/Honolulu', 'Pacific/Auckland'])('days and times hold in %s', async (zone) => {
    await add({ title: 'Day', dueAt: '2027-07-20' });
    await add({ title: 'Noon', dueAt: '2027-07-21T12:00' });
    setClock('2027-01-08T23:30', zone);
    const shown = (await upcoming()).map(({ dueAt }) => formatWhen(dueAt, today()).replace(/\s/g, ' '));
    expect(shown).toEqual(['Tue, Jul 20', 'Wed, Jul 21, 12:00 PM']);
    expect(await reminders()).toEqual(['2027-07-21T12:00']);
  });

  test('a task given a time reminds then, unless the user has turned that off', async () => {
    const id = await add({ title: 'Call', dueAt: '2027-01-08' });
    expect(await reminders()).toEqual([]);
    await act((tx) => rescheduleTask(tx, id, '2027-01-08T15:00'));
    expect(await reminders()).toEqual(['2027-01-08T15:00']);
    await act((tx) => updateTask(tx, id, { reminderMinutesBefore: null }));
    await act((tx) => rescheduleTask(tx, id, '2027-01-09T16:00'));
    await add({ title: 'Quiet', dueAt: '2027-01-08T15:00', reminderMinutesBefore: null });
    expect(await reminders()).toEqual([]);
  });

  test('a snooze outlasts a new title, but not a new time', async () => {
    const id = await add({ title: 'Call', dueAt: '2027-01-06T09:55' });
    await act((tx) => snoozeTask(tx, id, '2027-01-06T15:10:00.000Z'));
    await act((tx) => updateTask(tx, id, { title: 'Call back' }));
    expect(await reminders()).toEqual(['2027-01-06T10:10']);
    await act((tx) => rescheduleTask(tx, id, '2027-01-06T09:00'));
    expect(await reminders()).toEqual([]);
  });
});

describe('subtasks', () => {
  test('one that is due under an undated parent is listed, and names its parent', async () => {
    const id = await add({ title: 'Trip', subtasks: ['Pack', 'Book'] });
    const [pack, book] = await childrenOf(id);
    await act((tx) => rescheduleTask(tx, pack.id, '2027-01-06'));
    await tick(book.id);
    expect(titlesOf(await upcoming())).toEqual(['Pack']);
    expect(await read((db) => detailsOf(db, [pack.id]))).toMatchObject([{ parentTitle: 'Trip', listName: 'Inbox' }]);
    expect(await read((db) => detailsOf(db, [id]))).toMatchObject([{ subtasks: 2, subtasksDone: 1 }]);
  });

  test('unticking a parent reopens only those completed with it; unticking one reopens the parent', async () => {
    const id = await add({ title: 'Trip', subtasks: ['Pack', 'Book'] });
    const [pack] = await childrenOf(id);
    await tick(pack.id);
    await tick(id);
    expect(await childrenOf(id)).toMatchObject([{ done: true }, { done: true }]);
    await tick(id, false);
    expect(await childrenOf(id)).toMatchObject([{ done: true }, { done: false }]);
    await tick(id);
    await tick(pack.id, false);
    expect([await taskOf(id), ...(await childrenOf(id))].map(({ done }) => done)).toEqual([false, false, true]);
  });

  test('one becomes a task after its parent, a task becomes one, and there is never a second level', async () => {
    const trip = await add({ title: 'Trip', subtasks: ['Pack', 'Book'] });
    const visa = await add('Visa');
    const [pack, book] = await childrenOf(trip);
    await act((tx) => setParent(tx, pack.id, null));
    expect(titlesOf(await listed())).toEqual(['Trip', 'Pack', 'Visa']);
    expect(await refusal(act((tx) => setParent(tx, visa, book.id)))).toMatch(/cannot have subtasks/);
    expect(await refusal(act((tx) => setParent(tx, trip, visa)))).toMatch(/has subtasks/);
    await act((tx) => setParent(tx, visa, trip));
    expect(titlesOf(await childrenOf(trip))).toEqual(['Book', 'Visa']);
  });
});

describe('lists and order', () => {
  test('Inbox stays first, and takes the tasks of a deleted list', async () => {
    const [work, home] = [await act((tx) => createList(tx, 'Work')), await act((tx) => createList(tx, ' Home '))];
    await add({ title: 'Report', listId: work, subtasks: ['Draft'] });
    await add({ title: 'Slides', listId: work });
    for (const title of ['Milk', 'Eggs']) await add(title);
    await act((tx) => placeList(tx, home, null));
    await act((tx) => placeList(tx, INBOX_ID, work));
    await act((tx) => renameList(tx, work, 'WORK'));
    expect((await read(countedLists)).map(({ name, open }) => name + open)).toEqual(['Inbox2', 'Home0', 'WORK2']);
    expect(await refusal(act((tx) => createList(tx, 'hóme')))).toBe('There is already a list called “Home”.');
    expect(await refusal(act((tx) => deleteList(tx, INBOX_ID)))).toBe('Inbox cannot be deleted.');
    await act((tx) => deleteList(tx, work));
    expect(titlesOf(await listed())).toEqual(['Milk', 'Eggs', 'Report', 'Slides']);
    expect(await read(allLists)).toHaveLength(2);
  });

  test('the order stays right after more moves into one gap than a float can halve', async () => {
    const ids = [await add('A'), await add('B'), await add('C'), await add('D')];
    for (let move = 0; move < 70; move++) {
      await act((tx) => placeTask(tx, ids[move % 2 ? 1 : 2], ids[0]));
      expect(titlesOf(await listed()).join('')).toBe(move % 2 ? 'ABCD' : 'ACBD');
    }
  });
});

test.each([
  ['complete', (id) => tick(id)],
  ['delete', (id) => act((tx) => deleteTasks(tx, [id]))],
  ['move', (id) => act(async (tx) => moveTasks(tx, [id], await createList(tx, 'Work')))],
  ['reschedule', (id) => act((tx) => rescheduleTask(tx, id, null))],
])('one Undo of %s brings back the subtasks, plan and reminder', async (_, change) => {
  const repeat = { every: 'week', interval: 1 };
  const id = await add({ title: 'Trip', dueAt: '2027-01-08T09:00', repeat, subtasks: ['Pack', 'Book'] });
  await tick((await childrenOf(id))[0].id);
  await act((tx) => planTask(tx, id, '2027-01-06'));
  const state = async () => [await sortedRows(), await sortedRows(planEntries), await reminders()];
  const before = await state();
  await change(id);
  expect(await state()).not.toEqual(before);
  await undo();
  expect(await state()).toEqual(before);
});

test('a deleted task can be restored for 30 days, with the subtasks that went with it', async () => {
  const id = await add({ title: 'Trip', subtasks: ['Pack', 'Book'] });
  const [pack] = await childrenOf(id);
  await act((tx) => deleteTasks(tx, [pack.id]));
  await act((tx) => deleteTasks(tx, [id]));
  setClock('2027-02-05T09:59');
  await act(purgeExpiredTasks);
  expect(await trash()).toEqual(['Trip', 'Pack']);
  await act((tx) => restoreTask(tx, id));
  expect(titlesOf(await childrenOf(id))).toEqual(['Book']);
  setClock('2027-02-05T10:01');
  expect(await trash()).toEqual([]);
  await act(purgeExpiredTasks);
  expect(await sortedRows()).toHaveLength(2);
});

describe('the editor', () => {
  test('saves every field of a new task, and a reminder that was turned off stays off', async () => {
    const blank = blankForm();
    const timed = { ...blank, ...withDue(blank, '2027-01-08T15:00') };
    expect(timed.reminderMinutesBefore).toBe(0);
    const subtasks = [{ id: 'new', title: 'Pack', done: true, dueAt: '2027-01-07' }];
    const form = {
      ...timed,
      title: 'Trip',
      notes: 'By train',
      planDay: '2027-01-07',
      reminderMinutesBefore: null,
      syncToDevice: true,
      subtasks,
    };
    const id = await act((tx) => saveForm(tx, undefined, blank, form));
    expect(await read((db) => loadForm(db, id))).toEqual({
      ...form,
      subtasks: [{ ...subtasks[0], id: expect.any(String) }],
    });
  });

  test('turns a subtask into a repeating task in one save', async () => {
    const [{ id }] = await childrenOf(await add({ title: 'Garden', subtasks: ['Water'] }));
    const before = await read((db) => loadForm(db, id));
    const repeat = { every: 'day', interval: 1 };
    await act((tx) => saveForm(tx, id, before, { ...before, parent: null, dueAt: '2027-01-06', repeat }));
    expect(await taskOf(id)).toMatchObject({ parentId: null, repeat });
  });

  test('a new time alone leaves a yearly task on its date', async () => {
    const repeat = { every: 'year', interval: 1, monthDay: 29 };
    const form = { ...blankForm(), dueAt: '2027-02-28', repeat };
    expect(withDue(form, '2027-02-28T09:00').repeat).toEqual(repeat);
    expect(withDue(form, '2027-02-27').repeat).toEqual({ every: 'year', interval: 1 });
  });

  test('keeps what was changed elsewhere while it was open', async () => {
    const id = await add({ title: 'Trip', subtasks: ['Pack', 'Book', 'Go'] });
    const before = await read((db) => loadForm(db, id));
    const [pack, book] = before.subtasks;
    await tick(pack.id);
    await act((tx) => rescheduleTask(tx, id, '2027-01-09'));
    await act((tx) => planTask(tx, id, '2027-01-07'));
    await act((tx) => saveForm(tx, id, before, { ...before, title: 'Rome', subtasks: [book, pack] }));
    expect(await taskOf(id)).toMatchObject({ title: 'Rome', dueAt: '2027-01-09' });
    expect(await read((db) => plannedDayOf(db, id))).toBe('2027-01-07');
    expect(await childrenOf(id)).toMatchObject([{ title: 'Book' }, { title: 'Pack', done: true }]);
  });
});

test('limits count characters as people see them, and bad values are refused by name', async () => {
  const family = '👨‍👩‍👧‍👦';
  for (const title of [family.repeat(200), 'شراء الحليب 牛乳', `<b>'); DROP TABLE tasks; --`])
    expect((await taskOf(await add(title))).title).toBe(title);
  await act((tx) => createList(tx, family.repeat(50)));
  expect(await refusal(add(family.repeat(201)))).toBe('Use at most 200 characters.');
  expect(await refusal(act((tx) => createList(tx, 'x'.repeat(51))))).toBe('Use at most 50 characters.');
  expect(await refusal(add({ title: 'Fine', subtasks: [' \n '] }))).toBe('Enter a title.');
  expect(await refusal(add({ title: 'When', dueAt: '2027-02-30' }))).toBe('Choose a day.');
  expect(await refusal(add({ title: 'When', dueAt: '2027-02-03T25:00' }))).toBe('Choose a time.');
  expect(await sortedRows()).toHaveLength(3);
});

test.each([
  ['week', '2027-01-11', '2027-01-12', '2027-01-18'],
  ['month', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['week', '2027-01-11', '2027-01-09', '2027-01-18'],
  ['year', '2027-01-06', '2027-01-07', '2028-01-06'],
  ['year', '2027-01-06', '2027-03-07', '2028-01-06'],
])('a task of every %s, due %s and moved to %s, is next due %s', async (every, dueAt, movedTo, next) => {
  const id = await add({ title: 'Bins', dueAt, repeat: { every, interval: 1 } });
  await act((tx) => rescheduleTask(tx, id, movedTo));
  await tick(id);
  expect(await listed()).toMatchObject([{ dueAt: next }]);
});

test.each([
  ['week', 2, '2027-01-20'],
  ['month', 3, '2027-04-06'],
])('a task of every few %ss keeps its day when it is put off by one', async (every, interval, next) => {
  const id = await add({ title: 'Bins', dueAt: '2027-01-06', repeat: { every, interval } });
  await act((tx) => rescheduleTask(tx, id, '2027-01-07'));
  await tick(id);
  expect(await listed()).toMatchObject([{ dueAt: next }]);
});

test.each([
  [{ every: 'week', interval: 2 }, '2027-01-09', ['2027-01-10', '2027-01-11'], '2027-01-23'],
  [{ every: 'week', interval: 2, weekdays: [3] }, '2027-01-06', ['2027-01-11'], '2027-01-20'],
  [{ every: 'week', interval: 2, weekdays: [1, 4] }, '2027-01-07', ['2027-01-11'], '2027-01-18'],
  [{ every: 'month', interval: 3 }, '2027-01-30', ['2027-01-31', '2027-02-01'], '2027-04-30'],
  [{ every: 'month', interval: 3, monthDay: 1 }, '2027-02-01', ['2027-01-30'], '2027-05-01'],
  [{ every: 'month', interval: 1, monthDay: 15 }, '2027-01-15', ['2027-01-06'], '2027-02-15'],
  [{ every: 'month', interval: 1 }, '2027-01-31', ['2027-03-02'], '2027-03-31'],
  [{ every: 'year', interval: 1 }, '2026-12-31', ['2027-01-07'], '2027-12-31'],
])('a task of %j, due %s and moved to %j, is next due %s', async (repeat, dueAt, moves, next) => {
  const id = await add({ title: 'Bins', dueAt, repeat });
  for (const day of moves) await act((tx) => rescheduleTask(tx, id, day));
  await tick(id);
  expect(await listed()).toMatchObject([{ dueAt: next }]);
});

describe('a weekly task that was put off from Friday to Sunday', () => {
  let id;
  beforeEach(async () => {
    id = await add({ title: 'Clean', dueAt: '2027-01-08', repeat: { every: 'week', interval: 1 } });
    await add({ title: 'Buy soap', dueAt: '2027-01-07', parentId: id });
    await act((tx) => rescheduleTask(tx, id, '2027-01-10'));
  });

  test('returns to Friday, with its subtask on Thursday, even once it is given a time', async () => {
    await act((tx) => updateTask(tx, id, { dueAt: '2027-01-10T09:00' }));
    await tick(id);
    const [next] = await listed();
    expect(next).toMatchObject({ dueAt: '2027-01-15T09:00', seriesDay: null });
    expect(await childrenOf(next.id)).toMatchObject([{ dueAt: '2027-01-14' }]);
  });

  test('follows a new day from the editor', async () => {
    await act((tx) => updateTask(tx, id, { dueAt: '2027-01-12' }));
    await tick(id);
    expect(await listed()).toMatchObject([{ dueAt: '2027-01-19' }]);
  });
});
