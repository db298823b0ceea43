import { expect, test } from 'vitest';

import { clue } from './pattern';

test.each([
  ['(a|b c) d|e', 'a b e', false],
  ['[the] [very] end of', 'the very end', false],
  ['[,] [and|with]', ', and with', true],
  ['([oh] no|wait) sorry', 'oh no wait', false],
  ["o'clock|days?", "o'clock oclock days day", false],
  ["valentine's?", "valentine's valentine' valentines valentine", false],
])('"%s" begins with one of "%s"', (source, firsts, optional) => {
  expect(clue(source)).toMatchObject({ firsts: new Set(firsts.split(' ')), optional });
});

test('a pattern that may open with any word rules out none', () => {
  expect(clue('[_] street').firsts).toBeUndefined();
});

test('a match ends after its last word and that word’s space', () => {
  expect([0, 3].map((offset) => clue('the (day|night)').endIn('on the night shift ', offset))).toEqual([-1, 13]);
});
