import { savedMessage } from './describe';

test.each([
  ['task', { title: 'Call mum', date: '2027-01-07' }, 'Saved task: “Call mum” · Tomorrow'],
  ['task_change', { action: 'complete', match: 'eggs' }, 'Completed “eggs”'],
  ['task_change', { action: 'reschedule', match: 'report', date: '2027-01-08' }, 'Moved “report” · Fri, Jan 8'],
])('says what a saved %s did', (type, fields, message) => {
  expect(savedMessage([{ key: 'a', type, fields, confidence: 1 }], '2027-01-06')).toBe(message);
});
