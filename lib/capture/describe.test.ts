import { savedMessage } from './describe';

const SHOES = { amountMinor: 4000, currency: 'USD', direction: 'expense', category: 'Shopping' };

test.each([
  ['task', { title: 'Call mum', date: '2027-01-07' }, 'Saved task: “Call mum” · Tomorrow'],
  ['task_change', { action: 'complete', match: 'eggs' }, 'Completed “eggs”'],
  ['task_change', { action: 'reschedule', match: 'report', date: '2027-01-08' }, 'Moved “report” · Fri, Jan 8'],
])('says what a saved %s did', (type, fields, message) => {
  expect(savedMessage([{ key: 'a', type, fields, confidence: 1 }], '2027-01-06')).toBe(message);
});

test.each([
  ['transaction', { ...SHOES, date: '2027-01-06' }, 'Saved expense: $40.00, Shopping'],
  ['transaction', { ...SHOES, date: '2027-01-05' }, 'Saved expense: $40.00, Shopping · Yesterday'],
  ['habit_log', { habit: 'Water', value: 3, date: '2027-01-05' }, 'Saved habit log: “Water” +3 · Yesterday'],
])('a saved %s says enough to catch a mistake (%#)', (type, fields, message) => {
  expect(savedMessage([{ type, fields }], '2027-01-06')).toBe(message);
});
