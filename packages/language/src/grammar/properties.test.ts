import fc from 'fast-check';
import { expect, test } from 'vitest';

import { said, SPEAKER } from '../../../../test/speaker';
import { addDays, addMinutes, amountSchema, decimalText, fieldSchemas, MAX_TRANSCRIPT_LENGTH, partsOf } from '..';
import { buildEvent, buildTask, findAmount, findHabits, findHighlights, findWhen, resolveAmount, resolveWhen } from '.';

const RUNS = { seed: 20270106, numRuns: 1000 };
const WORDS = `at on by in for from to the a of and every other next last this half quarter past no wait sorry actually
  scratch that remind me before ago after until add list work goal cello water glasses today tomorrow tonight morning noon
  friday sat mondays march feb may easter end month week days years hours minutes weekend one twelve twenty fifty hundred
  thousand million point first 0 1 5 12 29 31 99 930 2027 9999 1.5 0.001 12:30 99999999999 3rd 31st am pm $ € cents k um
  , . - / : " # 🙂 constructor __proto__`.split(/\s+/);
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const chatter = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', ' ', '')), { maxLength: 14, size: 'max' })
  .map((words) => words.flat().join(''));
const nows = fc.integer({ min: 0, max: 1000 * 365 * 1440 }).map((minutes) => addMinutes('1970-01-01T00:00', minutes));

function expectSoundReading(text: string, now = SPEAKER.now): void {
  const whole = said(text, { now });
  fieldSchemas.task.parse(buildTask(...whole).fields);
  const event = fieldSchemas.event.parse(buildEvent(...whole).fields);
  expect(`${event.endDate ?? event.date} ${event.endTime ?? '24'}` > `${event.date} ${event.time ?? ''}`).toBe(true);
  fieldSchemas.event.shape.date.optional().parse(resolveWhen(...whole, 'past')?.date);
  amountSchema.optional().parse(resolveAmount(...whole)?.amountMinor);
  for (const { value } of findHabits(...whole)) fieldSchemas.habit_log.shape.value.parse(value);
  const edges = findHighlights(text, whole[0].setting).flatMap(({ start, end }) => [start, end]);
  expect(edges).toEqual([...edges].sort((one, other) => one - other));
  expect(edges.at(-1) ?? 0).toBeLessThanOrEqual(text.length);
}

test('any run of the words that the grammar knows fits the schemas', () => {
  fc.assert(fc.property(chatter, nows, expectSoundReading), { ...RUNS, numRuns: 5000 });
});

test('any text at all fits the schemas', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 300 }), nows, expectSoundReading), RUNS);
});

test('the longest transcript of one phrase over and over fits the schemas', () => {
  const repeated = chatter.map((text) => `${text} `.repeat(MAX_TRANSCRIPT_LENGTH).slice(0, MAX_TRANSCRIPT_LENGTH));
  const examples = ['1', '1,', 'a', '"', 'at 3 no wait ', 'one hundred and ', 'so please ', 'every monday '].map(
    (text): [string] => [text.repeat(MAX_TRANSCRIPT_LENGTH / text.length)],
  );
  fc.assert(
    fc.property(repeated, (text) => expectSoundReading(text)),
    { ...RUNS, numRuns: 40, examples },
  );
});

test('a day of the coming year reads back however it is written', () => {
  fc.assert(
    fc.property(nows, fc.integer({ min: 0, max: 364 }), (now, ahead) => {
      const day = addDays(now.slice(0, 10), ahead);
      const { year, month, date } = partsOf(day);
      const name = MONTHS[month - 1];
      for (const words of [`${name} ${date}`, `${date} ${name} ${year}`, `${month}/${date}`, day]) {
        expect(findWhen(`vote on ${words}`, { ...SPEAKER, now })?.date).toBe(day);
      }
    }),
    RUNS,
  );
});

test('a time with no day is the next such time', () => {
  fc.assert(
    fc.property(nows, fc.integer({ min: 0, max: 1439 }), (now, ahead) => {
      const wall = addMinutes(now, ahead);
      const hour = Number(wall.slice(11, 13));
      const when = findWhen(`vote at ${hour % 12 || 12} ${wall.slice(14)} ${hour < 12 ? 'a.m.' : 'pm'}`, {
        ...SPEAKER,
        now,
      });
      expect(`${when?.date}T${when?.time}`).toBe(wall);
    }),
    RUNS,
  );
});

test('an amount in digits reads back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom('USD', 'JPY', 'KWD'), (minor, currency) => {
      const text = `spent ${decimalText(minor, currency)} on books`;
      expect(findAmount(text, { ...SPEAKER, currency })?.amountMinor).toBe(minor);
    }),
    RUNS,
  );
});
