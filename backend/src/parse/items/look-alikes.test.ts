import { AUTO_SAVE_FROM } from '@voice-planner/language';
import { expect, test } from 'vitest';

import { say } from '../../../test/speaker';

test.each([
  'Did I take my vitamins today?',
  'do I have anything on Friday',
  "What's on my calendar tomorrow?",
  'Did I pay the $50 water bill?',
  'clear my grocery list',
  'the mechanic quoted me $600',
  'Dave owes me 30 dollars',
  'expecting a refund of 45 dollars',
  'I have 500 dollars left in my account',
  'I weigh 172 pounds',
  'the school sent me an invoice for 120',
  'my wife went to the gym',
  'he read 20 pages',
  'ran out of vitamins',
  'ordered more vitamins',
  'should have meditated today',
  'I almost went to the gym',
  'I met Sarah on Monday at 3',
])('"%s" is kept as words, for review', (text) => {
  const items = say(text);
  expect(items).toMatchObject([{ type: 'journal', fields: { text } }]);
  expect(items[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
});

test.each([
  ["I'm going to the gym later", 'task'],
  ['read pages 20 to 45 by Thursday', 'task'],
  ['tell Maria the meeting is at 3 on Friday', 'task'],
  ['did almost 30 pushups', 'habit_log'],
  ['paid Dave the 30 dollars I owe him', 'transaction'],
])('"%s" is a %s', (text, type) => {
  expect(say(text)).toMatchObject([{ type }]);
});

test.each(['lunch with Sam on Friday is off', 'the dentist cancelled Friday at 3'])(
  '"%s" never saves itself',
  (text) => {
    expect(say(text)[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
  },
);

test.each(['my wife and I went to the gym', 'went to the gym yesterday, forgot to log it'])(
  '"%s" is logged',
  (text) => {
    expect(say(text)).toMatchObject([{ type: 'habit_log', fields: { habit: 'Gym' } }]);
  },
);

test("what may be someone else's doing never saves itself", () => {
  expect(say('sarah did 20 pushups')[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
});
