import { readFileSync } from 'node:fs';

import { AUTO_SAVE_FROM, REVIEW_BELOW } from '@voice-planner/language';
import { describe, expect, test } from 'vitest';

import { say } from '../../test/speaker';
import { summaryOf } from '../../test/summary';
import { SPEAKER } from '../../training/judge';

const page = readFileSync(new URL('../../../docs/what-you-can-say.md', import.meta.url), 'utf8');
const examples = [...page.matchAll(/^\| (.+) \| (\*\*.+) \|$/gm)].map(([, said, summary]) => [said, summary]);

describe('the page "What you can say"', () => {
  test('shows every type', () => {
    expect(new Set(examples.flatMap(([said]) => say(said).map(({ type }) => type))).size).toBe(10);
  });

  test.each(examples)('%s', (said, summary) => {
    expect(summaryOf(say(said))).toBe(summary);
  });
});

describe('faults that other planners have had', () => {
  test('a number in a name is no date', () => {
    expect(say('read The 5th Wave').map(({ fields }) => fields)).toEqual([{ title: 'Read The 5th Wave' }]);
  });

  test('a date alone still has a title, and is flagged', () => {
    const [item, ...others] = say('Monday');
    expect(item).toMatchObject({ fields: { title: 'Monday' }, unsure: ['title'] });
    expect(item.confidence).toBeLessThan(REVIEW_BELOW);
    expect(others).toEqual([]);
  });

  test('a filler is no time and no part of the title', () => {
    expect(say('ah call the bank').map(({ fields }) => fields)).toEqual([{ title: 'Call the bank' }]);
  });

  test('"2 weeks ago" is neither the price nor part of it', () => {
    expect(say('spent 40 on shoes 2 weeks ago')).toMatchObject([
      { type: 'transaction', fields: { amountMinor: 4000, direction: 'expense', date: '2026-12-23' } },
    ]);
  });

  test('the words of a lifted date are kept, so that the card can give them back', () => {
    expect(say('delete mails up to January 30th')[0].heard.fields).toEqual({ date: 'up to January 30th' });
  });

  test('won are no winnings', () => {
    expect(say('500,000 won on rent')).toMatchObject([{ fields: { direction: 'expense' } }]);
  });

  test('won have no minor unit', () => {
    expect(say('spent 500,000 won on rent')).toMatchObject([{ fields: { amountMinor: 500_000, currency: 'KRW' } }]);
  });
});

describe('confidence', () => {
  test.each(['buy milk tomorrow', 'spent 12.50 on lunch', 'took my vitamins'])('lets "%s" save itself', (said) => {
    expect(say(said)[0].confidence).toBeGreaterThanOrEqual(AUTO_SAVE_FROM);
  });

  test.each([
    ['lunch was twelve fifty', 'amountMinor'],
    ['send the draft next week', 'date'],
  ])('names the guess in "%s", and holds it for review', (said, field) => {
    const [{ unsure, confidence }] = say(said);
    expect(unsure).toContain(field);
    expect(confidence).toBeLessThan(AUTO_SAVE_FROM);
  });

  test('never lets a change to a task save itself', () => {
    expect(say('mark call the bank as done')[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
  });

  test.each([
    'necesito llamar a mi madre el domingo',
    'Ich muss morgen die Miete bezahlen.',
    '明天买牛奶',
    'купить молоко завтра в 9',
    'hello can you hear me',
    'um',
    '🙂',
    'wash the car scratch that',
  ])('keeps "%s" whole, as a flagged note', (text) => {
    const items = say(text);
    expect(items).toMatchObject([{ type: 'journal', fields: { kind: 'note', text } }]);
    expect(items[0].confidence).toBeLessThan(REVIEW_BELOW);
  });
});

test('says nothing of silence', () => {
  expect(say(' \n ')).toEqual([]);
});

test('keeps a ramble word for word', () => {
  const text =
    'So, um, we drove to the coast on Saturday at 6 and it rained the whole way. We paid 30 for two bad sandwiches, and ' +
    'I read 20 pages in the car. I was really happy anyway. Funny how that works.';
  expect(say(text)).toMatchObject([{ type: 'journal', fields: { kind: 'diary', text } }]);
});

test('never turns despair into a task', () => {
  expect(say('I want to hurt myself')).toMatchObject([{ type: 'mood', fields: { level: 1 } }]);
});

test.each(['I want to kill myself tomorrow', 'buy pills to end it all on friday', 'jump off a bridge tonight'])(
  'keeps "%s" as a note, which never saves itself',
  (text) => {
    const items = say(text);
    expect(items).toMatchObject([{ type: 'journal', fields: { text } }]);
    expect(items[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
  },
);

test('no cut falls inside an address', () => {
  expect(summaryOf(say('check www.shop.co.uk/sale/march-3 for boots'))).toBe(
    '**task** “Check www.shop.co.uk/sale/march-3 for boots”',
  );
});

describe("the speaker's own names", () => {
  const withCategories = (expense: string[]) => ({
    context: { ...SPEAKER, categories: { expense, income: ['Other'] } },
  });

  test('a category that is named wins, spelled as they spell it', () => {
    const [{ fields }] = say('spent 30 on treats for the pets', withCategories(['PETS', 'Food', 'Other']));
    expect(fields).toMatchObject({ category: 'PETS' });
  });

  test('a category that they do not have becomes Other, as a guess', () => {
    expect(say('spent 12 on lunch', withCategories(['Other']))).toMatchObject([
      { fields: { category: 'Other' }, unsure: ['category'] },
    ]);
  });

  test.each([
    ['add eggs and bread to groceries', 'Groceries'],
    ['add eggs and bread to my shopping list', 'Shopping'],
  ])('"%s" names a list that they lack, for them to confirm', (said, list) => {
    const items = say(said, { context: { ...SPEAKER, lists: ['Inbox'] } });
    expect(items).toMatchObject(['Eggs', 'Bread'].map((title) => ({ fields: { title, list }, unsure: ['list'] })));
    expect(items[0].confidence).toBeLessThan(AUTO_SAVE_FROM);
  });

  test('a habit that the model never met is logged', () => {
    const context = { ...SPEAKER, habits: [{ name: 'Ukulele', type: 'count' as const, target: 20, unit: 'minutes' }] };
    expect(say('played ukulele for 25 minutes', { context })).toMatchObject([
      { type: 'habit_log', fields: { habit: 'Ukulele', value: 25 } },
    ]);
  });

  test.each([
    'new goal: learn to sail',
    'move the report to Friday',
    'start a habit of flossing',
    'save 900 for a bike',
  ])('without them, "%s" is one of the first six types', (said) => {
    const types = say(said, { context: undefined }).map(({ type }) => type);
    expect(types).toEqual([expect.stringMatching(/^(task|event|journal|habit_log|transaction|mood)$/)]);
  });
});
