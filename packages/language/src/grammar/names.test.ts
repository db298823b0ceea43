import { expect, test } from 'vitest';

import { said, SPEAKER } from '../../../../test/speaker';
import { draftTask, findCategory, findHabits } from '.';

test.each([
  ['add foil to groceries', { title: 'Foil', list: 'Groceries' }],
  ['put foil on the grocery list', { title: 'Foil', list: 'Groceries' }],
  ['foil on my shopping list', { title: 'Foil', list: 'Groceries' }],
  ['Groceries: foil', { title: 'Foil', list: 'Groceries' }],
  ['for the grocery list we need foil', { title: 'Foil', list: 'Groceries' }],
  ['groceries add foil', { title: 'Foil', list: 'Groceries' }],
  ['foil, that goes on the grocery list', { title: 'Foil', list: 'Groceries' }],
  ['expenses #work', { title: 'Expenses', list: 'Work' }],
  ['add sand the door to my house list', { title: 'Sand the door', list: 'House Projects' }],
  ['add cups to the cafe list', { title: 'Cups', list: 'Café' }],
  ['add pens to the work list, no, the grocery list', { title: 'Pens', list: 'Groceries' }],
  ['buy boots for my kilimanjaro goal', { title: 'Buy boots', goal: 'Climb Kilimanjaro' }],
  ['book a lesson towards learning the cello', { title: 'Book a lesson', goal: 'Learn the cello' }],
  ['take the laptop to work', { title: 'Take the laptop to work' }],
  ['send the work list to the printer', { title: 'Send the work list to the printer' }],
  ['buy strings for the cello', { title: 'Buy strings for the cello' }],
  ['add nails to my hardware list', { title: 'Add nails to my hardware list' }],
])('"%s"', (text, fields) => {
  expect(draftTask(text, SPEAKER).fields).toEqual(fields);
});

test.each([
  ['did my meditation', ['Meditate 1']],
  ['ran at 7', ['Go for a run 1']],
  ['a glass of water', ['Water 1']],
  ['two more glasses', ['Water 2']],
  ['drank all my water', ['Water 8']],
  ['3 glasses of water 2 days ago', ['Water 3']],
  ['three glasses of water no wait four', ['Water 4']],
  ['twenty five pushups', ['Push-ups 25']],
  ['3 glasses of water no wait um 4', ['Water 4']],
  ['3 sets of 12 press ups', ['Push-ups 36']],
  ['played piano for half an hour', ['Piano practice 30']],
  ['meditated for 10 minutes then 15 push ups', ['Meditate 1', 'Push-ups 15']],
  ['two glasses of water and ten reps done', ['Water 2']],
  ['had my water and ten pushups', ['Water 1', 'Push-ups 10']],
  ['20 pushups, well, actually 26', ['Push-ups 26']],
  ['three glasses. No, tell a lie, four', ['Water 4']],
  ['two glasses of wine', []],
  ['watered the lawn', []],
  ['500 ml of water', ['Water 1']],
  ['2 bottles of water', ['Water 2']],
  ['waited for 20 minutes', []],
])('"%s" mentions the habits %j', (text, expected) => {
  expect(findHabits(...said(text)).map(({ name, value }) => `${name} ${value}`)).toEqual(expected);
});

test.each([
  ['12 at the grocery store', 'Groceries'],
  ['30 on a leash, under pets', 'Pets'],
  ['40 for the pet insurance', 'Pet insurance'],
  ['5 on the other thing', undefined],
])('"%s" names the category %s', (text, category) => {
  expect(findCategory(...said(text), 'expense')).toBe(category);
});
