import { useToast } from '@/lib/common/toast';
import { read, undo, write } from '@/lib/db';
import * as tables from '@/lib/db/schema';
import { plannedDayOf, planTask } from '@/lib/plan/entries';
import { createTask } from '@/lib/tasks/tasks';
import { connectedPlanner, stored, submitted } from '@/test/captures';
import { fakeParser } from '@/test/fake-backend';
import { rowsIn, setClock } from '@/test/planner';

import { agreeToCreate, editItem } from './items';
import { knownNames } from './known-names';
import { firstProblem } from './problems';
import { discardCard, saveCard } from './settle';
import { keepEdits, submitCapture } from './submit';

const DAY = '2027-01-06';
const parsed = (type, fields, text = undefined) => ({
  type,
  fields,
  confidence: 0.9,
  ...(text && { heard: { text } }),
});
const toast = () => useToast.getState().toast.message;
const addTask = (title, dueAt) => write((tx) => createTask(tx, { title, dueAt }));

function cardOf(items, preset = null) {
  fakeParser({ words: items });
  return submitted('words', 'link', preset);
}

beforeEach(connectedPlanner);

test('one Save writes all ten types, and one Undo takes them back', async () => {
  await addTask('Call the bank');
  const capture = await cardOf([
    parsed('task', { title: 'Buy shoes', date: DAY, time: '18:00', goal: 'run a marathon', subtasks: ['Try them on'] }),
    parsed('habit_log', { habit: 'Read', value: 5, date: DAY }),
    parsed('event', { title: 'Holiday', date: DAY, allDay: true }),
    parsed('journal', { kind: 'diary', text: 'A good day' }),
    parsed('transaction', {
      amountMinor: 500000,
      currency: 'KRW',
      direction: 'expense',
      category: 'Yachts',
      date: DAY,
    }),
    parsed('mood', { level: 4, tags: ['calm'] }),
    parsed('goal', { name: 'Run a marathon', date: '2027-10-31' }),
    parsed('task_change', { action: 'complete', match: 'call the bank' }),
    parsed('habit', { name: 'Read', type: 'count', target: 20, unit: 'pages', weekdays: [1, 2, 3, 4, 5] }),
    parsed('money_goal', { name: 'Bike', targetMinor: 200000, currency: 'USD' }),
  ]);
  setClock('2027-01-06T22:00');
  expect(await saveCard(capture.id, capture.proposal)).toBe(true);

  const [goal] = await rowsIn(tables.goals);
  const expected = {
    tasks: [
      { title: 'Call the bank', done: true },
      { title: 'Buy shoes', dueAt: `${DAY}T18:00`, reminderMinutesBefore: 0, goalId: goal.id },
      { title: 'Try them on' },
    ],
    goals: [{ name: 'Run a marathon', targetDay: '2027-10-31' }],
    habits: [{ name: 'Read', target: 20, unit: 'pages' }],
    habitLogs: [{ date: DAY, value: 5 }],
    events: [{ title: 'Holiday', allDay: true }],
    journalEntries: [{ kind: 'diary', createdAt: capture.createdAt }],
    transactions: [{ amountMinor: 500000, currency: 'KRW', category: 'Other' }],
    moodLogs: [{ level: 4, loggedAt: capture.createdAt }],
    moneyGoals: [{ name: 'Bike', targetMinor: 200000 }],
  };
  for (const [table, rows] of Object.entries(expected)) expect(await rowsIn(tables[table])).toMatchObject(rows);
  expect(await stored(capture)).toBeNull();

  await undo();
  for (const table of Object.keys(expected))
    expect(await rowsIn(tables[table])).toMatchObject(table === 'tasks' ? [{ done: false }] : []);
  expect(await stored(capture)).toEqual(capture);
});

test('Save writes once however often it is pressed', async () => {
  const { id, proposal } = await cardOf([parsed('task', { title: 'Buy milk' })]);
  await Promise.all([saveCard(id, proposal), saveCard(id, proposal), discardCard(id)]);
  await saveCard(id, proposal);
  expect(await rowsIn(tables.tasks)).toHaveLength(1);
  expect(toast()).toBe('Saved task: “Buy milk”');
  await undo();
  expect(await rowsIn(tables.tasks)).toEqual([]);
});

test('an item that cannot be saved keeps all the others, and the capture, as they were', async () => {
  const capture = await cardOf([
    parsed('task', { title: 'Stretch' }),
    parsed('habit_log', { habit: 'Yoga', value: 1, date: DAY }),
  ]);
  expect(await saveCard(capture.id, capture.proposal)).toBe(false);
  expect(toast()).toBe('There is no habit called “Yoga”.');
  expect(await rowsIn(tables.tasks)).toEqual([]);
  expect(await stored(capture)).toEqual(capture);
});

test('an unknown name is created only when the user agrees, and only once', async () => {
  const { id, proposal } = await cardOf([
    parsed('task', { title: 'Tent', list: 'Camping' }),
    parsed('task', { title: 'Stove', list: 'camping' }),
    parsed('task', { title: 'Paint', list: 'Shed', goal: 'Tidy up', date: DAY, time: '12:00' }),
    parsed('habit_log', { habit: 'Yoga', value: 1, date: DAY }),
  ]);
  const [tent, stove, paint, yoga] = proposal;
  await saveCard(id, [
    stove,
    agreeToCreate(tent, 'list'),
    editItem(paint, { reminderMinutesBefore: null }),
    agreeToCreate(yoga, 'habit'),
  ]);
  const lists = await rowsIn(tables.taskLists);
  expect(lists.map(({ name }) => name)).toEqual(['Inbox', 'Camping']);
  expect(await rowsIn(tables.tasks)).toMatchObject([
    { listId: lists[1].id },
    { listId: lists[1].id },
    { listId: tables.INBOX_ID, goalId: null, reminderMinutesBefore: null },
  ]);
  expect(await rowsIn(tables.habits)).toMatchObject([{ name: 'Yoga', type: 'check' }]);
});

test('a name that the user agreed to create, and that an item creates too, is made once', async () => {
  const { id, proposal } = await cardOf([
    parsed('task', { title: 'Buy a bow', goal: 'Play the cello' }),
    parsed('habit_log', { habit: 'Scales', value: 1, date: DAY }),
    parsed('goal', { name: 'Play the cello', date: '2027-10-31' }),
    parsed('habit', { name: 'Scales', type: 'check', target: 1, weekdays: [3] }),
  ]);
  const [step, log, ...made] = proposal;
  const items = [agreeToCreate(step, 'goal'), agreeToCreate(log, 'habit'), ...made];
  expect(firstProblem(items, await read(knownNames))).toBeUndefined();
  await saveCard(id, items);
  const [{ goalId }] = await rowsIn(tables.tasks);
  expect(await rowsIn(tables.goals)).toMatchObject([{ id: goalId, targetDay: '2027-10-31' }]);
  expect(await rowsIn(tables.habits)).toMatchObject([{ weekdays: [3] }]);
});

test('edits outlive more speech, for the items that are heard the same', async () => {
  const [milk, eggs, tea] = ['milk', 'eggs', 'tea'].map((title) => parsed('task', { title }, title));
  fakeParser({ 'milk eggs': [milk, eggs], 'milk eggs tea': [milk, eggs, tea] });
  const capture = await submitted('milk eggs');
  const [first, second] = capture.proposal;
  await write((tx) =>
    keepEdits(tx, capture.id, [editItem(first, { title: 'Oat milk' }), { ...second, dropped: true, edited: true }]),
  );
  await submitCapture({ ...capture, transcript: 'milk eggs tea' });
  await saveCard(capture.id, (await stored(capture)).proposal);
  expect(await rowsIn(tables.tasks)).toMatchObject([{ title: 'Oat milk' }, { title: 'tea' }]);
});

describe('a change to a task', () => {
  const change = async (fields, text) => cardOf([parsed('task_change', fields, text)]);
  const tickOff = (...matches) =>
    cardOf(matches.map((match) => parsed('task_change', { action: 'complete', match }, 'tick them off')));

  test.each([
    [['Buy salt and pepper', 'Pepper spray'], ['salt and pepper']],
    [
      ['Salt', 'Pepper', 'Fill the salt and pepper mills'],
      ['salt', 'pepper'],
    ],
    [
      ['Buy salt', 'Buy pepper'],
      ['salt', 'pepper'],
    ],
  ])('with %j open, "salt and pepper" names %j', async (titles, matches) => {
    for (const title of titles) await addTask(title);
    const { proposal } = await tickOff('salt', 'pepper');
    expect(proposal.map(({ fields }) => fields.match)).toEqual(matches);
  });

  test('two that name one repeating task complete it once', async () => {
    await write((tx) => createTask(tx, { title: 'Water ferns', dueAt: DAY, repeat: { every: 'week', interval: 1 } }));
    const { id, proposal } = await change({ action: 'complete', match: 'ferns' });
    await saveCard(id, [...proposal, ...proposal]);
    expect(await rowsIn(tables.tasks)).toMatchObject([{ done: true }, { done: false, dueAt: '2027-01-13' }]);
  });

  test.each([
    [{ date: '2027-01-08' }, '2027-01-08T15:00'],
    [{ time: '17:00' }, '2027-01-07T17:00'],
  ])('moving it by %j keeps the rest', async (to, dueAt) => {
    await addTask('Write the report', '2027-01-07T15:00');
    const { id, proposal } = await change({ action: 'reschedule', match: 'the report', ...to });
    await saveCard(id, proposal);
    expect(await rowsIn(tables.tasks)).toMatchObject([{ dueAt }]);
  });

  test('several matches need a choice, and planning leaves the deadline', async () => {
    await addTask('Sales slides');
    const taskId = await addTask('Board slides', '2027-01-20');
    const { id, proposal } = await change({ action: 'plan', match: 'slides', date: DAY });
    expect(await saveCard(id, proposal)).toBe(false);
    expect(toast()).toBe('Choose the task that “slides” means.');
    await saveCard(id, [editItem(proposal[0], { taskId })]);
    expect(await rowsIn(tables.planEntries)).toMatchObject([{ taskId, day: DAY }]);
    expect((await rowsIn(tables.tasks))[1].dueAt).toBe('2027-01-20');
  });

  test('several in one sentence that match nothing each take their own words', async () => {
    const text = 'my plan for today is slides and taxes';
    const plan = (match) => ({
      ...parsed('task_change', { action: 'plan', match, date: DAY }),
      heard: { text, fields: { match } },
    });
    const { id, proposal } = await cardOf([plan('slides'), plan('taxes')]);
    expect(proposal).toMatchObject(
      ['Slides', 'Taxes'].map((title) => ({ type: 'task', fields: { title, plannedFor: DAY } })),
    );
    await saveCard(id, proposal);
    expect(await rowsIn(tables.tasks)).toMatchObject([{ dueAt: null }, { dueAt: null }]);
    expect(await rowsIn(tables.planEntries)).toMatchObject([{ day: DAY }, { day: DAY }]);
  });

  test('moving a planned task to a later day takes it off today’s plan', async () => {
    const taskId = await addTask('Laundry');
    await write((tx) => planTask(tx, taskId, DAY));
    const { id, proposal } = await change({ action: 'reschedule', match: 'laundry', date: '2027-01-08' });
    await saveCard(id, proposal);
    expect(await read((db) => plannedDayOf(db, taskId))).toBe('2027-01-08');
  });

  test.each([
    ['push the report back two days', '2027-01-20T15:00', '2027-01-22T15:00'],
    ['push the report back two days', '2027-01-02', '2027-01-08'],
    ['push the report back two days', undefined, '2027-01-08'],
    ['move the report to Friday', '2027-01-20', '2027-01-08'],
  ])('"%s", when it is due %s, makes it due %s', async (text, dueAt, moved) => {
    await addTask('Write the report', dueAt);
    const fields = { action: 'reschedule', match: 'report', date: '2027-01-08' };
    const { id, proposal } = await cardOf([{ ...parsed('task_change', fields, text), unsure: ['date'] }]);
    await saveCard(id, proposal);
    expect(await rowsIn(tables.tasks)).toMatchObject([{ dueAt: moved }]);
  });

  test.each([
    ['add the taxes to my plan', DAY, 'Taxes'],
    ['put the taxes on today’s plan', DAY, 'Taxes'],
    ['plan the taxes for today', DAY, 'Plan the taxes'],
    ['plan the taxes', undefined, 'Plan the taxes'],
  ])('"%s" with no such task plans a new one', async (text, date, title) => {
    const { proposal } = await change({ action: 'plan', match: 'taxes', date }, text);
    expect(proposal).toMatchObject([{ type: 'task', fields: { title, plannedFor: DAY } }]);
  });

  test('no match offers a new task', async () => {
    const { proposal } = await change(
      { action: 'reschedule', match: 'the sofa', date: '2027-01-08' },
      'move the sofa on Friday',
    );
    expect(proposal).toMatchObject([
      { type: 'task', unmatched: 'the sofa', fields: { title: 'Move the sofa', date: '2027-01-08' } },
    ]);
  });
});

test.each([
  ['create a list called camping with tent and stove', ['Inbox', 'Camping']],
  ['start a camping list: tent and stove', ['Inbox', 'Camping']],
  ['add tent and stove to my camping list', ['Inbox']],
])('after "%s" the lists are %j', async (text, names) => {
  const { id, proposal } = await cardOf(
    ['Tent', 'Stove'].map((title) => parsed('task', { title, list: 'Camping' }, text)),
  );
  await saveCard(id, proposal);
  expect((await rowsIn(tables.taskLists)).map(({ name }) => name)).toEqual(names);
});

describe('a link’s preset', () => {
  test('a list makes tasks of plain words, and gives way to a list that is spoken', async () => {
    const { proposal } = await cardOf(
      [parsed('journal', { kind: 'note', text: 'milk' }, 'milk'), parsed('task', { title: 'Nails', list: 'DIY' })],
      { list: 'Groceries' },
    );
    expect(proposal).toMatchObject([
      { type: 'task', fields: { title: 'Milk', list: 'Groceries' } },
      { type: 'task', fields: { list: 'DIY' } },
    ]);
  });

  test('a journal keeps everything said as one entry', async () => {
    const { proposal } = await cardOf([parsed('task', { title: 'A' }), parsed('mood', { level: 2, tags: [] })], {
      type: 'journal',
    });
    expect(proposal).toMatchObject([{ type: 'journal', fields: { kind: 'note', text: 'words' }, confidence: 1 }]);
  });

  test('words that meant another type are flagged', async () => {
    const { proposal } = await cardOf([parsed('task', { title: 'Pay $9' }, 'pay $9')], { type: 'transaction' });
    expect(proposal).toMatchObject([{ type: 'transaction', fields: { amountMinor: 900 } }]);
    expect(proposal[0].confidence).toBeLessThan(0.6);
  });
});

test('an empty answer still gives a card', async () => {
  expect((await cardOf([])).proposal).toMatchObject([{ type: 'task', fields: { title: 'Words' } }]);
});
