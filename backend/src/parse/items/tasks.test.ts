import { AUTO_SAVE_FROM } from '@voice-planner/language';
import { describe, expect, test } from 'vitest';

import { say } from '../../../test/speaker';

const tasks = (titles: string[], shared = {}) =>
  titles.map((title) => ({ type: 'task', fields: { title, ...shared } }));

describe('several doings', () => {
  test.each([
    ['call ann and email bob', ['Call ann', 'Email bob'], undefined],
    [
      'this weekend clean out the garage and fix the leaky tap',
      ['Clean out the garage', 'Fix the leaky tap'],
      '2027-01-09',
    ],
    [
      'tomorrow I want to work on the slides do laundry and pick up the dry cleaning',
      ['Work on the slides', 'Do laundry', 'Pick up the dry cleaning'],
      '2027-01-07',
    ],
    ['remind me to pay rent and water the plants tomorrow', ['Pay rent', 'Water the plants'], '2027-01-07'],
  ])('"%s" is a task for each', (said, titles, date) => {
    expect(say(said)).toMatchObject(tasks(titles, date && { date }));
  });

  test.each([
    'Go to the shop and buy milk',
    'Call Ann and ask about Friday',
    'Call the dentist and book a cleaning',
    'Print the form and sign it',
    'Wash and fold the laundry',
    'Ask Bob to call Ann and email Tom',
    'Buy milk and water filters',
  ])('"%s" stays one task, held for review', (said) => {
    const items = say(said);
    expect(items).toMatchObject(tasks([said]));
    expect(items[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
  });
});

describe('a list or goal that is said first', () => {
  test.each([
    ['On my work list finish the Q1 budget by Friday and email Tom about the contract', { list: 'Work' }, undefined],
    ['For my marathon goal buy running shoes and sign up for a 10K', { goal: 'Run a marathon' }, undefined],
    ['on my garden list prune the roses on Friday and order compost tomorrow', { list: 'Garden' }, ['list']],
    ['For my half marathon goal buy running shoes and sign up for a 10K', { goal: 'Half marathon' }, ['goal']],
  ])('reaches both tasks of "%s"', (said, fields, unsure) => {
    const items = say(said);
    expect(items).toMatchObject([{ fields }, { fields }]);
    expect(items.map((item) => item.unsure)).toEqual([unsure, unsure]);
  });

  test.each([
    ['on my work list email Tom tomorrow and put milk on the grocery list', 'Groceries'],
    ['On my work list email Tom tomorrow. Remind me to call mum on Friday.', undefined],
  ])('stops at the next request of "%s"', (said, list) => {
    expect(say(said).map(({ fields }) => ('list' in fields ? fields.list : undefined))).toEqual(['Work', list]);
  });
});

describe('a new list', () => {
  test.each([
    ['Create a list called camping with tent, stove and matches', 'Camping', ['Tent', 'Stove', 'Matches']],
    ['create a new list called Camping and add tent and stove to it', 'Camping', ['Tent', 'Stove']],
    ['new list called Picnic with eggs and bread', 'Picnic', ['Eggs', 'Bread']],
    ['start a list called road trip with snacks and water', 'Road trip', ['Snacks', 'Water']],
    ['Start a packing list for Lisbon with passport and sunglasses', 'Packing for Lisbon', ['Passport', 'Sunglasses']],
    ['make a packing list for Lisbon: passport, charger', 'Packing for Lisbon', ['Passport', 'Charger']],
  ])('that "%s" asks for is no guess', (said, list, titles) => {
    const items = say(said);
    expect(items).toMatchObject(tasks(titles, { list }));
    expect(items.flatMap(({ unsure }) => unsure ?? [])).toEqual([]);
  });

  test.each([
    ['add Dune and Project Hail Mary to my books to read list', 'Books to read', ['Dune', 'Project Hail Mary']],
    ['add sunscreen to my summer road trip list', 'Summer road trip', ['Sunscreen']],
    ['add weed the beds to my garden to do list', 'Garden', ['Weed the beds']],
  ])('that "%s" mentions keeps its whole name, as a guess', (said, list, titles) => {
    expect(say(said)).toMatchObject(tasks(titles, { list }).map((task) => ({ ...task, unsure: ['list'] })));
  });

  test('with no items, making it is the task', () => {
    expect(say('make a packing list for the trip')).toMatchObject(tasks(['Make a packing list for the trip']));
  });
});

test.each([
  ['I have to do the dishes', 'Do the dishes'],
  ['I should do yoga', 'Do yoga'],
  ['I do need to call mum', 'Call mum'],
])('"do" is kept only as the task’s own verb in "%s"', (said, title) => {
  expect(say(said)).toMatchObject(tasks([title]));
});

describe('a list or goal', () => {
  test.each([
    [
      'Three things for the Work list: order toner, file the contracts, and update the rota.',
      ['Order toner', 'File the contracts', 'Update the rota'],
      { list: 'Work' },
    ],
    ['Scrub the oven and mow the lawn, both on the Home list.', ['Scrub the oven', 'Mow the lawn'], { list: 'Home' }],
    ["We're out of coffee filters, so add them to Groceries.", ['Coffee filters'], { list: 'Groceries' }],
    ['pop marmalade on the groceries list would you', ['Marmalade'], { list: 'Groceries' }],
    ['groceries honey lemons and bread', ['Honey', 'Lemons', 'Bread'], { list: 'Groceries' }],
    ['add 2 kg rice and iced coffee to groceries', ['2 kg rice', 'Iced coffee'], { list: 'Groceries' }],
    ['new task in work plan the offsite', ['Plan the offsite'], { list: 'Work' }],
    ['find a tutor and link it to learn spanish', ['Find a tutor'], { goal: 'Learn Spanish' }],
  ])('takes all of "%s"', (said, titles, place) => expect(say(said)).toMatchObject(tasks(titles, place)));

  test('is a guess for the sentences that follow its heading', () => {
    expect(say('Home list. Hang the curtains. Fix the doorbell.')[1]).toMatchObject({
      fields: { list: 'Home' },
      unsure: ['list'],
    });
  });

  test.each([
    'Buy paint and put it in the home office',
    'Take two things to work',
    'Do step 1 and step 2 of the tutorial',
    'Give the landlord my sixty days notice',
    'Report the scratch that I found on the van',
  ])('or any other field is not read into "%s"', (said) =>
    expect(say(said).map(({ fields }) => fields)).toEqual([{ title: said }]),
  );
});

test.each([
  ['Add yogurt, grapes and bagels to Groceries. Sorry, not grapes, plums.', ['Yogurt', 'Plums', 'Bagels']],
  ['Add almond milk to Groceries. Actually, oat milk instead.', ['Oat milk']],
  ['put pretzels and almond milk no oat milk on the grocery list', ['Pretzels', 'Oat milk']],
])('"%s" replaces one item', (said, titles) => expect(say(said)).toMatchObject(tasks(titles)));

test.each([
  ['Hello, yes, please remind me to drain the pipes.', 'Drain the pipes'],
  ['yo remind me to grab my laundry', 'Grab my laundry'],
  ["mustn't forget to read the meter", 'Read the meter'],
  ['update the passbook today itself', 'Update the passbook'],
  ['Ask accounts whether the $200 deposit was paid', 'Ask accounts whether the $200 deposit was paid'],
])('"%s" is one task with a clean title', (said, title) => expect(say(said)).toMatchObject(tasks([title])));

test.each([
  'Ask Ann what the next step is with the visa',
  'Fix the first step of the stairs',
  'Buy everything including paint and brushes',
  'Tell the joiner to come and fix the door',
])('"%s" is one task with no steps', (title) => {
  expect(say(title).map(({ fields }) => fields)).toEqual([{ title }]);
});

test('an item that comes after the name of its list is held for review', () => {
  const items = say('add milk to the grocery list and bread too');
  expect(items).toMatchObject(tasks(['Milk', 'Bread'], { list: 'Groceries' }));
  expect(items[1].confidence).toBeLessThan(AUTO_SAVE_FROM);
});

test('a habit that is named in a plan is not logged', () => {
  expect(say('plan my day, the emails, then the report, then the gym').map(({ type }) => type)).not.toContain(
    'habit_log',
  );
});
