import { createGoal } from '@/lib/goals/goals';
import { freshPlanner } from '@/test/planner';
import { act, listed } from '@/test/tasks';

import { linesError, linesOf } from './lines';
import { createList } from './lists';
import { addAtTop, NOT_FOR_SUBTASKS, readLine } from './quick-add';

const context = { lists: ['Inbox', 'Work'], goals: [], habits: [], categories: { expense: [], income: [] } };
const setting = { now: '2027-01-06T10:00', zone: 'America/New_York', currency: 'USD', context };

test.each([
  ['dentist fri 3pm', [], { title: 'Dentist', dueAt: '2027-01-08T15:00' }],
  ['dentist fri 3pm', ['when'], { title: 'Dentist fri 3pm' }],
  ['watch Friday night lights again', ['when'], { title: 'Watch Friday night lights again' }],
  ['iPhone repair tomorrow', [], { title: 'iPhone repair', dueAt: '2027-01-07' }],
  ['https://example.com/2027/01/08 notes', [], { title: 'https://example.com/2027/01/08 notes' }],
  ['iPhone repair tomorrow', ['when'], { title: 'iPhone repair tomorrow' }],
  ['call Bo at 3pm PST', [], { title: 'Call Bo', dueAt: '2027-01-06T18:00' }],
  ['book hotel fri', NOT_FOR_SUBTASKS, { title: 'Book hotel', dueAt: '2027-01-08' }],
  ['bins every monday', NOT_FOR_SUBTASKS, { title: 'Bins every monday' }],
  ['add slides to my work list', NOT_FOR_SUBTASKS, { title: 'Add slides to my work list' }],
  ['read The 5th Wave', [], { title: 'Read The 5th Wave' }],
  ['add slides to my work list tomorrow', [], { title: 'Slides', list: 'Work', dueAt: '2027-01-07' }],
  ['add tomorrow slides to my work list', ['when'], { title: 'Tomorrow slides', list: 'Work' }],
  [
    'bins every monday',
    [],
    { title: 'Bins', dueAt: '2027-01-11', repeat: { every: 'week', interval: 1, weekdays: [1] } },
  ],
  ['bins every monday', ['when'], { title: 'Bins every monday' }],
  ['bins every monday', ['repeat'], { title: 'Bins every monday' }],
  ['add slides to my garden list', [], { title: 'Add slides to my garden list' }],
  ['牛乳を買う 🥛', [], { title: '牛乳を買う 🥛' }],
])('"%s", refusing %j', (text, refused, task) => expect(readLine(text, setting, refused)).toEqual(task));

test('a pasted list loses its marks and blank lines, and one line is left as typed', () => {
  expect(linesOf('- [ ] Milk\r\n\r\n 2. Eggs\n•Tea\n-5 degrees\n1.5 kg flour')).toEqual([
    'Milk',
    'Eggs',
    'Tea',
    '-5 degrees',
    '1.5 kg flour',
  ]);
  expect(linesOf('1. FC Köln tickets\n')).toEqual(['1. FC Köln tickets']);
  expect(linesError(['Milk', 'x'.repeat(201)])).toBe('Line 2: Use at most 200 characters.');
});

test('a line that is too long is kept whole, to be refused at the field', () => {
  for (const text of ['x'.repeat(201), 'word '.repeat(50).trim()])
    expect(readLine(text, setting)).toEqual({ title: text });
});

test('typed tasks go to the top of the list on show, or of the one that they name', async () => {
  await freshPlanner();
  const [work, home] = [await act((tx) => createList(tx, 'Work')), await act((tx) => createList(tx, 'Home'))];
  const goalId = await act((tx) => createGoal(tx, { name: 'Marathon' }));
  await act((tx) => addAtTop(tx, [{ title: 'Old' }], home));
  await act((tx) =>
    addAtTop(tx, [{ title: 'A', goal: 'Marathon' }, { title: 'B', list: 'Work' }, { title: 'C' }], home),
  );
  expect(await listed(home)).toMatchObject([{ title: 'A', goalId }, { title: 'C', goalId: null }, { title: 'Old' }]);
  expect(await listed(work)).toMatchObject([{ title: 'B' }]);
});
