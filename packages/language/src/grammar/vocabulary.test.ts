import { expect, test, vi } from 'vitest';

import { SPEAKER } from '../../../../test/speaker';

test('loading the vocabulary alone teaches the scan the words that start values', async () => {
  vi.resetModules();
  const [{ Cursor }, { lineUp, tokenize }] = await Promise.all([import('./cursor'), import('./tokens')]);
  const words = 'friday march easter tomorrow tonight noon twelve fortnight fiver euros starting'.split(' ');
  const known = () => words.filter((word) => new Cursor(lineUp(tokenize(word)), SPEAKER).mayStartValue());
  expect(known()).toEqual([]);
  await import('./vocabulary');
  expect(known()).toEqual(words);
});
