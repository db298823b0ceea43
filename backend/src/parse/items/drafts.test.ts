import { describe, expect, test } from 'vitest';

import { say } from '../../../test/speaker';
import { summaryOf } from '../../../test/summary';

const gives = (said: string, summary: string) => expect(summaryOf(say(said))).toBe(summary);

describe('lists', () => {
  test.each([
    [
      'add milk for tomorrow and eggs to groceries',
      '**task** “Milk”, 2027-01-07, list Groceries<br>**task** “Eggs”, list Groceries',
    ],
    [
      "add eggs and flour to groceries because we're baking",
      "**task** “Eggs”, list Groceries, Because we're baking<br>**task** “Flour”, list Groceries, Because we're baking",
    ],
    [
      'on the work list for Priya add the rota and the budget',
      '**task** “The rota”, list Work, For Priya<br>**task** “The budget”, list Work, For Priya',
    ],
    [
      'add oat milk no wait soy milk and bread to groceries',
      '**task** “Soy milk”, list Groceries<br>**task** “Bread”, list Groceries',
    ],
    ['add milk and eggs to groceries no wait to home', '**task** “Milk”, list Home<br>**task** “Eggs”, list Home'],
    ['make a shopping list with milk and eggs', '**task** “Milk”, list Groceries<br>**task** “Eggs”, list Groceries'],
    ['to do list call the bank post the parcel', '**task** “Call the bank”<br>**task** “Post the parcel”'],
    ['add milk to groceries and call the bank', '**task** “Milk”, list Groceries<br>**task** “Call the bank”'],
    ['add Bob to the guest list', '**task** “Add Bob to the guest list”'],
    ['print the shopping list', '**task** “Print the shopping list”'],
  ])('%s', gives);

  test('a bare name that may be a list is held for review', () => {
    expect(say('add nails and glue to hardware')).toMatchObject([{ unsure: ['list'] }]);
  });
});

describe('subtasks', () => {
  test.each([
    [
      'move house with subtasks book the van and redirect the mail by March 1st',
      '**task** “Move house”, 2027-03-01, subtasks Book the van / Redirect the mail',
    ],
    [
      'paint the bedroom, with subtasks buy paint and tape the edges, for my home list',
      '**task** “Paint the bedroom”, list Home, subtasks Buy paint / Tape the edges',
    ],
    [
      'create a checklist for moving house: book van, pack boxes, change address',
      '**task** “Moving house”, subtasks Book van / Pack boxes / Change address',
    ],
    [
      'create a task visa form due Friday, with subtasks photos and bank letter',
      '**task** “Visa form”, 2027-01-08, subtasks Photos / Bank letter',
    ],
    ['clean the front steps and the porch', '**task** “Clean the front steps and the porch”'],
  ])('%s', gives);
});

describe('a day’s plan', () => {
  test.each([
    [
      'plan for tomorrow: laundry, email Sam, and call the vet at 3',
      '**task change** plan, “laundry”, 2027-01-07<br>**task change** plan, “email Sam”, 2027-01-07<br>**task** “Call the vet”, 2027-01-07, 15:00',
    ],
    [
      'on saturday wash the car mow the lawn and call mum',
      '**task** “Wash the car”, 2027-01-09<br>**task** “Mow the lawn”, 2027-01-09<br>**task** “Call mum”, 2027-01-09',
    ],
    ['make a reminder, pay taxes on monday', '**task** “Pay taxes”, 2027-01-11, reminder'],
    ["plan tomorrow's meeting", "**task** “Plan tomorrow's meeting”"],
  ])('%s', gives);

  test('each item is heard apart, so that one that matches no task can become one', () => {
    expect(say("today's plan is laundry and taxes").map(({ heard }) => heard.fields.match)).toEqual([
      'laundry',
      'taxes',
    ]);
  });
});

test('"let’s see" is a title’s own verb where something is seen', () => {
  expect(say("let's see the new film on friday")).toMatchObject([{ fields: { title: 'See the new film' } }]);
});

describe('goals, habits and money', () => {
  test.each([
    ['My long-term goal is to move to Portugal.', '**goal** “Move to Portugal”'],
    ['my goal for 2027 is to run a marathon', '**goal** “Run a marathon”, 2027-12-31'],
    ['my goal is to run a half marathon next year', '**goal** “Run a half marathon”, 2028-12-31'],
    ['add run 10k on sunday to my marathon goal', '**task** “Run 10k”, 2027-01-10, goal Run a marathon'],
    ['New savings goal called Rainy day, target $2,500.', '**money goal** “Rainy day”, 2500.00 USD'],
    [
      'New habit, three chess puzzles a day. Actually, make it five puzzles.',
      '**habit** “Chess puzzles”, count, target 5, puzzles, every day',
    ],
    [
      'Set up a habit called Cold shower, Monday, Wednesday and Friday.',
      '**habit** “Cold shower”, check, target 1, Mon Wed Fri',
    ],
    ['new habit brush teeth twice a day', '**habit** “Brush teeth”, count, target 2, times, every day'],
    ['new habit run 5k on saturdays', '**habit** “Run 5k”, check, target 1, Sat'],
    ['can you add yoga as a habit for mondays and fridays', '**habit** “Yoga”, check, target 1, Mon Fri'],
    [
      'new habit half an hour of piano every night except saturday',
      '**habit** “Piano”, count, target 30, minutes, Sun Mon Tue Wed Thu Fri',
    ],
    ['Another goal, please. Learn to sail.', '**goal** “Learn to sail”'],
    ["let's see i want to save 900 for a hot tub", '**money goal** “Hot tub”, 900.00 USD'],
    ['we need 5000 for the wedding set up a savings goal', '**money goal** “Wedding”, 5000.00 USD'],
    ['new habit walk the dog weekends only', '**habit** “Walk the dog”, check, target 1, Sun Sat'],
    ['give me a habit to tick off every day for stretching', '**habit** “Stretching”, check, target 1, every day'],
    ['track whether i make my bed every day', '**habit** “Make my bed”, check, target 1, every day'],
    ['new goal pass my JLPT N3 in December', '**goal** “Pass my JLPT N3”, 2027-12-31'],
    ['savings goal iPhone 17 1200', '**money goal** “iPhone 17”, 1200.00 USD'],
    ['Just Eat order 23 pounds', '**transaction** 23.00 GBP, expense, Food, 2027-01-06, “Just Eat order”'],
    ['spent 12 at In-N-Out', '**transaction** 12.00 USD, expense, Food, 2027-01-06, “In-N-Out”'],
    ['Venmo Carlos $40 tomorrow', '**task** “Venmo Carlos $40”, 2027-01-07'],
  ])('%s', gives);
});

test.each([
  [
    'paid the rent on the first six hundred dollars',
    '**transaction** 600.00 USD, expense, Housing, 2027-01-01, “Rent”',
  ],
  ["dentist monday at eleven oh hang on it's tuesday not monday", '**event** “Dentist”, 2027-01-12, 11:00'],
  ['new daily habit plank for sixty seconds', '**habit** “Plank”, count, target 60, seconds, every day'],
])('%s', gives);

test('money that was nearly spent is no transaction', () => {
  expect(say('nearly paid 300 dollars for a dash cam')).toMatchObject([{ type: 'journal' }]);
});

test('a mood keeps its "okay" when another record follows', () => {
  expect(say("I'm feeling okay and remind me to call mum")[0]).toMatchObject({ fields: { note: "I'm feeling okay" } });
});

test.each([
  ['drank 500 ml of water', 'value'],
  ['read 2 chapters', 'value'],
  ['went to the gym 3 times this week', 'date'],
  ['paid 50 for the hall for Saturday', 'date'],
  ['spent 900 on flights to Paris on March 3rd', 'date'],
])('"%s" marks its %s as a guess', (said, field) => {
  expect(say(said)).toMatchObject([{ unsure: expect.arrayContaining([field]) }]);
});

describe('more than one day or price', () => {
  test.each([
    [
      'drank 8 glasses of water yesterday and 3 today',
      '**habit log** Water, value 8, 2027-01-05<br>**habit log** Water, value 3, 2027-01-06',
    ],
    [
      'spent 40 on gas on Monday and 35 on Tuesday',
      '**transaction** 40.00 USD, expense, Transport, 2027-01-04, “Gas”<br>**transaction** 35.00 USD, expense, Transport, 2027-01-05, “Gas”',
    ],
    [
      'spent $20 on lunch and $30 on gas yesterday',
      '**transaction** 20.00 USD, expense, Food, 2027-01-05, “Lunch”<br>**transaction** 30.00 USD, expense, Transport, 2027-01-05, “Gas”',
    ],
    [
      'groceries 82 gas 40',
      '**transaction** 82.00 USD, expense, Groceries, 2027-01-06, “Groceries”<br>**transaction** 40.00 USD, expense, Transport, 2027-01-06, “Gas”',
    ],
    [
      'on Monday call the school on Tuesday pay the bill',
      '**task** “Call the school”, 2027-01-11<br>**task** “Pay the bill”, 2027-01-12',
    ],
  ])('%s', gives);
});

test('a day that only describes a thing starts no second task', () => {
  gives('tomorrow print the Saturday run route', '**task** “Print the Saturday run route”, 2027-01-07');
});
