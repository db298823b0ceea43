import { undo, write } from '@/lib/db';
import { now } from '@/lib/device/clock';
import { createEvent, updateEvent } from '@/lib/events/events';
import { createHabit, updateHabit } from '@/lib/habits/habits';
import { createEntry, updateEntry } from '@/lib/journal/entries';
import { createMoneyGoal, updateMoneyGoal } from '@/lib/money/money-goals';
import { createTransaction, updateTransaction } from '@/lib/money/transactions';
import { createMood, updateMood } from '@/lib/mood/moods';
import { freshPlanner } from '@/test/planner';

beforeEach(freshPlanner);

const date = '2027-01-06';
const spent = { amountMinor: 1, currency: 'USD', direction: 'expense', category: 'Food', date };

test.each([
  ['an entry', createEntry, updateEntry, { kind: 'note', text: 'An idea' }],
  ['an event', createEvent, updateEvent, { title: 'Fair', date, allDay: true }],
  ['a habit', createHabit, updateHabit, { name: 'Gym', type: 'check', target: 1, weekdays: [1] }],
  ['a transaction', createTransaction, updateTransaction, spent],
  ['a money goal', createMoneyGoal, updateMoneyGoal, { name: 'Bike', targetMinor: 1, currency: 'USD' }],
  ['a mood', createMood, updateMood, { level: 3, tags: [] }],
])('saving %s that Undo has taken away fails, so its editor stays open', async (_, create, update, fields) => {
  const id = await write((tx) => create(tx, fields, now()), { undoable: true });
  await undo();
  await expect(write((tx) => update(tx, id, fields))).rejects.toThrow(/deleted while you were editing/);
});
