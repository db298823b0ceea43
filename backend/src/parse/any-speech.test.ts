import { MAX_TRANSCRIPT_LENGTH, parsedItemsSchema } from '@voice-planner/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { say } from '../../test/speaker';
import { SPEAKER } from '../../training/judge';
import { readCorpus } from '../../training/read-corpus';
import { wordsOf } from './model/words';

const { captures, utterances } = readCorpus();
const sentences = [...captures, ...utterances].map(({ text }) => text);
const oneOf = (choices: string[]) => fc.nat(choices.length - 1).map((index) => choices[index]);
const word = oneOf([...new Set(sentences.flatMap((text) => text.split(' ')))]);
const awkward = oneOf(
  'no wait|scratch that|with subtasks|to my grocery list|0|99999999999999|$|.|,|\n|"|and|every|at|-|🙂|mood'.split('|'),
);
const speech = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.array(fc.oneof(word, awkward, oneOf(sentences)), { maxLength: 12 }).map((parts) => parts.join(' ')),
);
const context = fc.constantFrom(SPEAKER, undefined, {
  lists: ['', ' ', '(', 'a'.repeat(1000)],
  goals: ['*'],
  habits: [{ name: `Water ${'x'.repeat(100)}`, type: 'count' as const, target: 1 }],
  categories: { expense: [], income: [''] },
});

test('any speech gets an answer that fits the schema', () => {
  fc.assert(
    fc.property(speech, context, (text, context) => {
      const items = say(text, { context });
      expect(parsedItemsSchema.safeParse(items).error).toBeUndefined();
      expect(items.length > 0).toBe(text.trim() !== '');
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test('every word that is not taken back lies behind some item', () => {
  const kept = fc.array(oneOf(sentences.filter((text) => !/scra[tp]|strike|never ?mind|that/i.test(text))), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(kept, (parts) => {
      const heard = say(parts.join(' ')).flatMap((item) => wordsOf(item.heard.text).map(({ text }) => text));
      expect(heard).toEqual(expect.arrayContaining(wordsOf(parts.join(' ')).map(({ text }) => text)));
    }),
    { seed: 2, numRuns: 300 },
  );
});

// A runaway pattern would outlast the test's time limit.
test.each([
  'a',
  '1',
  '1,',
  ' .',
  'and ',
  'add ',
  'mood ',
  'milk, ',
  'at 9 ',
  'spent 5 on tea ',
  'no wait ',
  'buy tea scratch that ',
  'add tea to my grocery list ',
  'pack with subtasks socks, ',
  'new goal ',
  'today i walked and felt happy. ',
])('the longest transcript of "%s" gets an answer that fits the schema', (unit) => {
  const items = say(unit.repeat(MAX_TRANSCRIPT_LENGTH).slice(0, MAX_TRANSCRIPT_LENGTH));
  expect(parsedItemsSchema.parse(items).length).toBeGreaterThan(0);
});
