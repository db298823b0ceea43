import { REVIEW_BELOW } from '@voice-planner/language';
import { expect, test } from 'vitest';

import { say } from '../../../test/speaker';

test.each([
  'delete the dry cleaning task',
  'can you delete the task call mum and dad please',
  'delete buy milk',
  'remove milk from my grocery list',
  'take eggs off the shopping list',
  'cancel my reminder to call the bank',
  'delete my work list',
  'the dry cleaning task can be deleted',
  'rename buy milk to buy oat milk',
  'change the name of the slides task to pitch deck',
  'move email Priya to my work list',
  'move email Priya from inbox to work',
  'move buy nails to the hardware list',
  'put the report task on my work list',
  'add a subtask to plan birthday party buy candles',
  'add a subtask to plan the party: buy candles',
  'add a subtask, buy candles, to plan the party',
  'add subtasks to the party task buy candles and order the cake',
  'add buy candles as a subtask of plan the party',
  'add buy balloons under the birthday party task',
  'under the party task add buy balloons',
  'untick the laundry task',
  'make a new list called camping trip',
])('"%s" comes back whole, as one flagged note', (text) => {
  const items = say(text);
  expect(items).toMatchObject([{ type: 'journal', fields: { kind: 'note', text } }]);
  expect(items[0].confidence).toBeLessThan(REVIEW_BELOW);
});

test.each([
  ['delete old photos', 'Delete old photos'],
  ['move the sofa', 'Move the sofa'],
  ['move the sofa to the garage', 'Move the sofa to the garage'],
  ['rename the holiday photos', 'Rename the holiday photos'],
  ['remove Bob from the guest list', 'Remove Bob from the guest list'],
  ['add insulation under the floor', 'Add insulation under the floor'],
  ['add move the sofa to my home list', 'Move the sofa'],
  ['add email Tom under my work list', 'Email Tom'],
  ['new task delete old reminders', 'Delete old reminders'],
])('"%s" is an ordinary task', (said, title) => {
  expect(say(said)).toMatchObject([{ type: 'task', fields: { title } }]);
});

test('what may ask to delete a task does not save itself as one', () => {
  expect(say('Delete the dry cleaning')[0]!.confidence).toBeLessThan(0.85);
});

test('the records around a command are still read', () => {
  expect(say('spent 12 on lunch and move email Priya to my work list and remind me to call mum')).toMatchObject([
    { type: 'transaction' },
    { type: 'journal', fields: { text: 'move email Priya to my work list' } },
    { type: 'task', fields: { title: 'Call mum' } },
  ]);
});

test('a task that is done is still taken off its list', () => {
  expect(say('mark buy milk done and take it off my list')).toMatchObject([{ fields: { action: 'complete' } }]);
});
