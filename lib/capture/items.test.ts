import { editItem, flipTime, reminderOf, TYPE_NAMES, wordsOf } from './items';
import { firstProblem } from './problems';
import { blankItem, noteOf, retype } from './retype';

const context = {
  lists: ['Inbox'],
  goals: ['Learn Danish'],
  habits: [{ name: 'Water', type: 'count', target: 8 }],
  categories: { expense: ['Food', 'Other'], income: ['Other'] },
};
const setting = { now: '2027-01-06T10:00', currency: 'USD', context };
const item = (type, fields, text = '', heard = undefined) => ({
  key: 'k',
  type,
  fields,
  confidence: 0.9,
  heard: { text, fields: heard },
});
const milk = item('task', { title: 'Buy milk', date: '2027-01-07', time: '09:00' }, 'buy milk tomorrow at 9', {
  date: 'tomorrow',
  time: 'at 9',
});

describe('removing a date gives its words back to the title', () => {
  test.each([
    [
      'delete mails up to January 30th',
      'Delete mails',
      { date: 'up to January 30th' },
      'Delete mails up to January 30th',
    ],
    ['Friday prayers', 'Prayers', { date: 'Friday' }, 'Friday prayers'],
    [
      'remind me to watch Sunday football with Al.',
      'Watch football with Al',
      { date: 'Sunday' },
      'Watch Sunday football with Al',
    ],
    ['buy milk tomorrow at 9', 'Buy milk', { date: 'tomorrow', time: 'at 9' }, 'Buy milk tomorrow at 9'],
    ['buy milk at 9 tomorrow', 'Buy milk', { date: 'tomorrow', time: 'at 9' }, 'Buy milk at 9 tomorrow'],
    ['at 9 tomorrow buy milk', 'Buy milk', { date: 'tomorrow', time: 'at 9' }, 'At 9 tomorrow buy milk'],
    ['call Bo tonight', 'Call Bo', { date: 'tonight', time: 'tonight' }, 'Call Bo tonight'],
    ['Monday', 'Monday', { date: 'Monday' }, 'Monday'],
  ])('%s', (said, title, heard, expected) => {
    const edited = editItem(item('task', { title, date: '2027-01-30', time: '09:00' }, said, heard), {
      date: undefined,
    });
    expect(edited.fields).toEqual({ title: expected });
  });

  test('only once, and not for a date that the user chose', () => {
    const again = editItem(editItem(editItem(milk, { date: undefined }), { date: '2027-02-01' }), { date: undefined });
    expect(again.fields.title).toBe('Buy milk tomorrow at 9');
    const chosen = editItem(milk, { date: '2027-02-01', time: '10:00' });
    expect(editItem(chosen, { date: undefined }).fields.title).toBe('Buy milk');
  });

  test('words that also gave the day stay out when only the time goes', () => {
    const call = item('task', milk.fields, 'buy milk tonight', { date: 'tonight', time: 'tonight' });
    expect(editItem(call, { time: undefined }).fields).toEqual({ title: 'Buy milk', date: '2027-01-07' });
  });
});

test('am and pm flip, an event keeps its length, and the time is no longer a guess', () => {
  const flipped = flipTime({
    ...item('event', { date: '2027-01-07', time: '11:00', endTime: '13:30' }),
    unsure: ['time', 'date'],
  });
  expect(flipped).toMatchObject({ fields: { time: '23:00', endTime: '01:30' }, unsure: ['date'] });
  expect(flipTime(flipped).fields).toMatchObject({ time: '11:00', endTime: '13:30' });
});

test.each([
  [{ time: '14:00', endTime: '15:00' }, { time: '16:00' }, { endTime: '17:00' }],
  [{ time: '14:00', endTime: '15:00' }, { date: '2027-01-09' }, { endTime: '15:00' }],
  [{ time: '22:00', endTime: '01:00', endDate: '2027-01-08' }, { time: '10:00' }, { endTime: '13:00' }],
  [{ time: '22:00', endTime: '01:00', endDate: '2027-01-08' }, { endTime: '23:30' }, { endTime: '23:30' }],
  [{ time: '22:00', endTime: '01:00', endDate: '2027-01-08' }, { time: undefined }, {}],
  [{ endDate: '2027-01-09' }, { date: '2027-01-14' }, { endDate: '2027-01-16' }],
  [
    { time: '09:00', endTime: '17:00', endDate: '2027-01-09' },
    { date: '2027-01-06' },
    { endDate: '2027-01-08', endTime: '17:00' },
  ],
])('an event at %j, corrected with %j, ends at %j', (times, change, end) => {
  const { endDate, endTime } = editItem(item('event', { date: '2027-01-07', ...times }), change).fields;
  expect({ endDate, endTime }).toEqual(end);
});

test('a task with a time reminds then, unless that is turned off', () => {
  expect(reminderOf(milk)).toBe(0);
  expect(reminderOf(editItem(milk, { reminderMinutesBefore: null }))).toBeNull();
  expect(reminderOf(editItem(milk, { time: undefined }))).toBeNull();
});

test('another currency keeps the figure, or asks for it again', () => {
  const spent = (amountMinor) => item('transaction', { amountMinor, currency: 'USD' });
  expect(editItem(spent(1200), { currency: 'JPY' }).fields.amountMinor).toBe(12);
  expect(editItem(spent(1250), { currency: 'KWD' }).fields.amountMinor).toBe(12500);
  expect(editItem(spent(1250), { currency: 'JPY' }).fields.amountMinor).toBeUndefined();
});

describe('changing the type', () => {
  test('carries the title, day and time over', () => {
    expect(retype(milk, 'event', setting).fields).toMatchObject(milk.fields);
    expect(retype(milk, 'goal', setting).fields).toMatchObject({ name: 'Buy milk', date: '2027-01-07' });
  });

  test('to a journal entry keeps all the words, or the ones that the user wrote', () => {
    expect(retype(milk, 'journal', setting).fields.text).toBe('Buy milk tomorrow at 9');
    expect(retype(editItem(milk, { title: 'Buy oats' }), 'journal', setting).fields.text).toBe('Buy oats');
  });

  test('reads what the new type needs from the words', () => {
    expect(retype(noteOf('dentist friday at 3pm'), 'event', setting).fields).toMatchObject({
      title: 'Dentist',
      date: '2027-01-08',
      time: '15:00',
    });
    const asTask = retype(noteOf('spent $40 on shoes on Monday'), 'task', setting);
    expect(retype(asTask, 'transaction', setting).fields).toMatchObject({
      amountMinor: 4000,
      currency: 'USD',
      date: '2027-01-04',
    });
    expect(retype(noteOf('drank some water'), 'habit_log', setting).fields).toMatchObject({ habit: 'Water', value: 1 });
  });

  test('a time is not taken for an amount', () => {
    expect(retype(milk, 'transaction', setting).fields.amountMinor).toBeUndefined();
    const call = { ...noteOf('at 3 call Ann'), type: 'task', fields: { title: 'Call Ann', time: '15:00' } };
    expect(retype(call, 'transaction', setting).fields.amountMinor).toBeUndefined();
    expect(retype(noteOf('taxi at 7 for 30'), 'transaction', setting).fields.amountMinor).toBe(3000);
  });

  test('an amount keeps its own currency', () => {
    const won = item('transaction', { amountMinor: 500000, currency: 'KRW', note: 'bike' });
    expect(retype(won, 'money_goal', setting).fields).toMatchObject({
      name: 'Bike',
      targetMinor: 500000,
      currency: 'KRW',
    });
  });

  test('a habit is found by its words, with its count, and not inside another word', () => {
    const logOf = (text) => retype(noteOf(text), 'habit_log', setting).fields;
    expect(logOf('drank 3 glasses of water')).toMatchObject({ habit: 'Water', value: 3 });
    expect(logOf('ate a watermelon').habit).toBe('Ate a watermelon');
  });

  test('a day that the user writes into an entry replaces the one that was heard', () => {
    const entry = editItem(retype(milk, 'journal', setting), { text: 'Buy oats on Friday' });
    expect(retype(entry, 'task', setting).fields).toMatchObject({ title: 'Buy oats', date: '2027-01-08' });
  });

  describe.each(Object.keys(TYPE_NAMES))('to %s and back', (type) => {
    const prayers = item('task', { title: 'Prayers', date: '2027-01-08' }, 'Friday prayers', { date: 'Friday' });
    test.each([
      ['one title of several', item('task', { title: 'Tent' }, 'get a tent and a stove')],
      ['the words for a task', item('task_change', { action: 'complete', match: 'report' }, 'I did the report')],
      ['a title whose day was removed', editItem(prayers, { date: undefined })],
      ['what the user wrote', editItem(noteOf('lease'), { text: `Ask Ann tomorrow. ${'It is long. '.repeat(30)}` })],
    ])('keeps %s', (_, first) => {
      expect(wordsOf(retype(retype(first, type, setting), first.type, setting))).toBe(wordsOf(first));
    });
  });

  test.each(Object.keys(TYPE_NAMES))('to %s and back loses nothing', (type) => {
    const there = retype(milk, type, setting);
    expect(wordsOf(there)).toMatch(/^Buy milk/);
    expect(retype(there, 'task', setting).fields).toMatchObject(milk.fields);
  });
});

test('"Monday" is a task that can be saved', () => {
  const task = retype(noteOf('Monday'), 'task', setting);
  expect(task.fields.title).toBe('Monday');
  expect(firstProblem([task], context)).toBeUndefined();
});

test.each([
  [blankItem('task', setting), 'Enter a title.'],
  [blankItem('transaction', setting), 'Enter an amount.'],
  [blankItem('mood', setting), 'Choose a mood.'],
  [blankItem('task_change', setting), 'Enter the task to change.'],
  [editItem(milk, { title: 'x'.repeat(201) }), 'Use at most 200 characters.'],
  [item('habit_log', { habit: 'Yoga', value: 1, date: '2027-01-06' }), 'Choose a habit, or create this one.'],
  [item('habit', { name: 'water', type: 'check', weekdays: [1] }), 'You already have a habit with this name.'],
  [item('goal', { name: 'learn danish' }), 'You already have a goal with this name.'],
  [item('event', { title: 'Trip', date: '2027-01-09', endDate: '2027-01-08' }), 'The event ends before it starts.'],
])('what stops a save is said plainly (%#)', (broken, message) => {
  expect(firstProblem([milk, broken], context)).toMatchObject({ key: broken.key, message });
  expect(firstProblem([milk, { ...broken, dropped: true }], context)).toBeUndefined();
});
