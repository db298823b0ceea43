import { describe, expect, test } from 'vitest';

import { say } from '../../../test/speaker';
import { summaryOf } from '../../../test/summary';

const changes = (said: string, fields: object) => expect(say(said)).toMatchObject([{ type: 'task_change', fields }]);
const typesIn = (said: string): string[] => say(said).map(({ type }) => type);

describe('a task that is done', () => {
  test.each([
    ["I've finished the quarterly report, you can tick that off.", 'quarterly report'],
    ["cross out fetch the curtains i've done it", 'fetch the curtains'],
    ['Task finished: clean the oven. Tick it off.', 'clean the oven'],
    ['On my Work list, mark the induction checklist done.', 'induction checklist'],
    ['the aircon service can be marked as done', 'aircon service'],
    ['The smoke alarm batteries are changed. Tick that one off.', 'smoke alarm batteries'],
    ["I rang the garage, so that task's done.", 'garage'],
    ['Tick the bike repair off, would you?', 'bike repair'],
    ["cross the report off today's plan", 'report'],
    ['the water bill can be ticked off now', 'water bill'],
    ['tick off do the dishes', 'do the dishes'],
  ])('%s', (said, match) => changes(said, { action: 'complete', match }));
});

describe('a task that is put off', () => {
  test.each([
    ["I won't get to the blog post, so push it back to Monday.", 'blog post', '2027-01-11'],
    ["I'm swamped. Delay the portfolio update till Friday.", 'portfolio update', '2027-01-08'],
    ["the shop's shut so shift collect the keys to thursday", 'collect the keys', '2027-01-07'],
    ['push the report to friday as i have no time today', 'report', '2027-01-08'],
    ['move the report to friday since Sam is away', 'report', '2027-01-08'],
    ['move submit claims to thursday instead of today', 'submit claims', '2027-01-07'],
    ['have the printer task due on monday rather than friday', 'printer', '2027-01-11'],
    ['the essay is due friday now not thursday', 'essay', '2027-01-08'],
    ['The council tax task should be on 6 April instead.', 'council tax', '2027-04-06'],
    ['leave the loft until saturday', 'loft', '2027-01-09'],
    ['i want the gutter task moved to saturday', 'gutter', '2027-01-09'],
    ['move the office move to friday', 'office move', '2027-01-08'],
  ])('%s', (said, match, date) => changes(said, { action: 'reschedule', match, date }));

  test('takes the last day, with its time', () => {
    changes('move the dentist from tuesday to thursday at 4', { match: 'dentist', date: '2027-01-14', time: '16:00' });
  });

  test('a delay counts from today, as a guess', () => {
    expect(say('push the report back two days')).toMatchObject([
      { fields: { action: 'reschedule', match: 'report', date: '2027-01-08' }, unsure: ['date'] },
    ]);
  });
});

describe('a task that is planned', () => {
  test.each([
    ["add the slide deck task to tomorrow's plan", 'slide deck', '2027-01-07'],
    ["i'd like the tender task planned for friday", 'tender', '2027-01-08'],
    ["squeeze the bank run into today's plan", 'bank run', '2027-01-06'],
    ["Could the survey task be part of Monday's plan?", 'survey', '2027-01-11'],
    ["there's a task called fix the tap add it to today's plan", 'fix the tap', '2027-01-06'],
    ["add the report to tomorrow's list", 'report', '2027-01-07'],
    ['When I plan Monday, I want the payroll task in there, so add it to that plan.', 'payroll', '2027-01-11'],
  ])('%s', (said, match, date) => changes(said, { action: 'plan', match, date }));
});

describe('words that only sound like a change', () => {
  test.each([
    "take the report off today's plan",
    'mark the report as not done',
    "don't tick off the report yet",
    "the report isn't done so don't cross it off",
    'today did not go according to the plan',
    'i stuck to my plan',
    'i finished my first task at the new job and felt proud',
  ])('"%s" changes no task', (said) => expect(typesIn(said)).not.toContain('task_change'));

  test.each([
    'check whether the invoice is done',
    'ask Sam to move the report to friday',
    'call the vet to postpone the jab until march',
    'leave the keys with Sam until friday',
    'switch to the family plan',
    'Take the laundry off the line',
    'i need to postpone my trip to Spain on monday',
    'i have to cross the names off the guest list',
  ])('"%s" is a new task', (said) => expect(typesIn(said)).toEqual(['task']));

  test('a habit is logged, and a thing that shares its name is not', () => {
    expect(typesIn('tick off my vitamins')).toEqual(['habit_log']);
    expect(typesIn("that's the water bill sorted")).not.toContain('habit_log');
  });
});

describe('a change beside another record', () => {
  test('a feeling is kept, though it is the reason', () => {
    expect(typesIn('feeling really low so move the report to friday')).toEqual(['mood', 'task_change']);
  });

  test('a habit is logged, though it is the reason', () => {
    expect(typesIn('went to the gym so move the run task to friday')).toEqual(['habit_log', 'task_change']);
  });

  test('a task is kept, though it is the reason', () => {
    expect(typesIn('call mum tomorrow so move the essay to friday')).toEqual(['task', 'task_change']);
  });

  test('each change keeps its own action', () => {
    expect(summaryOf(say('tick off the laundry and move the report to friday'))).toBe(
      '**task change** complete, “laundry”<br>**task change** reschedule, “report”, 2027-01-08',
    );
  });
});
