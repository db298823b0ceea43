import type { Cursor } from './cursor';
import { phrase, wordMap, wordSet, type Pattern } from './pattern';

const counted = (words: string, first: number, step = 1): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

const SMALL = wordMap([
  ...counted('zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen', 0),
  ...counted('sixteen seventeen eighteen nineteen', 16),
]);
const TENS = wordMap([...counted('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10), ['fourty', 40]]);
const DIGITS = wordMap([...counted('zero one two three four five six seven eight nine', 0), ['oh o nought naught', 0]]);
const ORDINALS = wordMap([
  ...counted('first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth', 1),
  ...counted('fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth', 14),
  ['thirtieth', 30],
  ['twelveth', 12],
  ['nineth', 9],
]);
const SCALES = wordMap([
  ['dozen dozens', 12],
  ['hundred hundreds', 100],
  ['thousand thousands k grand', 1e3],
  ['lakh lakhs lac lacs', 1e5],
  ['million millions mil mn', 1e6],
  ['crore crores cr', 1e7],
  ['billion bn', 1e9],
]);
const FRACTIONS: [Pattern, number][] = [
  [phrase('[a|one] half|1 / 2|1⁄2'), 1 / 2],
  [phrase('three (quarters?|fourths)|3 / 4|3⁄4'), 3 / 4],
  [phrase('[a|one] quarter|(a|one) fourth|1 / 4|1⁄4'), 1 / 4],
];
const ROUGH_COUNTS: [Pattern, number][] = [
  [phrase('[a] (couple|pair) [of]'), 2],
  [phrase('[a] few|several'), 3],
  [phrase('an?|another'), 1],
];
const ORDINAL_SUFFIX = phrase('st|nd|rd|th');
const OF_A = phrase('[of] [an?]');
const POINT = phrase('point|dot');

const NUMBER_OPENERS = wordSet('a an another half quarter couple pair few several hundred thousand dozen point');
for (const word of [...SMALL.keys(), ...TENS.keys()]) NUMBER_OPENERS.add(word);

const startsNumber = (word: string): boolean => SMALL.has(word) || TENS.has(word);

/** Whether a number or a count such as "a few" could start here. */
export function seesQuantity(cursor: Cursor): boolean {
  const token = cursor.token();
  if (token?.kind === 'word') return NUMBER_OPENERS.has(token.word);
  return token?.kind === 'number' || Boolean(token?.word.includes('⁄'));
}

/** The value of digits as written anywhere: "1,234.50", "1.234,50", "1,20,000", "12,50". */
function valueOfDigits(text: string): number | undefined {
  if (/^\d+(?:\.\d+)?$/.test(text)) return Number(text);
  if (/^\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/.test(text)) return Number(text.replace(/,/g, ''));
  if (/^(?:\d+,\d\d?|\d{1,3}(?:\.\d{3})+(?:,\d\d?)?)$/.test(text)) {
    return Number(text.replace(/\./g, '').replace(',', '.'));
  }
  return undefined;
}

/** 0 to 99 in words. */
function readSmallWords(cursor: Cursor): number | undefined {
  const tens = cursor.pick(TENS);
  if (tens === undefined) return cursor.pick(SMALL);
  const dash = cursor.word() === '-' ? 1 : 0;
  const ones = SMALL.get(cursor.word(dash)) ?? 0;
  if (ones < 1 || ones > 9) return tens;
  cursor.at += dash + 1;
  return tens + ones;
}

/** Plain digits, of a length from `shortest` to `longest`. */
export function readDigits(cursor: Cursor, shortest: number, longest: number): number | undefined {
  const token = cursor.token();
  const word = token?.kind === 'number' ? token.word : '';
  if (word.length < shortest || word.length > longest || !/^\d+$/.test(word)) return undefined;
  cursor.at++;
  return Number(word);
}

/** 0 to 99, in digits or words. */
export const readSmall = (cursor: Cursor): number | undefined => readDigits(cursor, 1, 2) ?? readSmallWords(cursor);

/** The second half of "nine thirty", "12 05" or "four oh five". */
export function readPair(cursor: Cursor): number | undefined {
  if (DIGITS.get(cursor.word()) === 0) {
    cursor.at++;
    return readDigits(cursor, 1, 1) ?? cursor.pick(DIGITS);
  }
  const value = readDigits(cursor, 2, 2);
  if (value !== undefined) return value;
  const spoken = readSmallWords(cursor) ?? 0;
  return spoken >= 10 ? spoken : undefined;
}

/** "3rd" or "twenty-third". */
export function readOrdinal(cursor: Cursor): number | undefined {
  const digits = readDigits(cursor, 1, 2);
  if (digits !== undefined) return cursor.take(ORDINAL_SUFFIX) ? digits : undefined;
  const tens = cursor.pick(TENS) ?? 0;
  const ones = cursor.pick(ORDINALS);
  // In "by December first step is…", it counts no day.
  return ones && cursor.word() !== 'step' ? tens + ones : undefined;
}

function readDecimals(cursor: Cursor): number | undefined {
  let digits = '';
  if (/^\d+$/.test(cursor.word())) digits = cursor.source.tokens[cursor.at++]?.word ?? '';
  else if (!DIGITS.has(cursor.word())) digits = String(readSmallWords(cursor) ?? '');
  while (digits.length < 8 && DIGITS.has(cursor.word())) digits += cursor.pick(DIGITS);
  return digits ? Number(`0.${digits}`) : undefined;
}

const readFraction = (cursor: Cursor): number | undefined => cursor.choose(FRACTIONS);

export const readAndFraction = (cursor: Cursor): number | undefined =>
  cursor.skip('and') ? readFraction(cursor) : undefined;

/** The end of "1 1/2" or "1½". */
const readWrittenFraction = (cursor: Cursor): number | undefined =>
  cursor.word(1) === '/' || cursor.word().includes('⁄') ? readFraction(cursor) : undefined;

/** A number with no "hundred" or "thousand" in it. */
function readUnscaled(cursor: Cursor): number | undefined {
  const token = cursor.token();
  if (cursor.word() === 'point' && (DIGITS.has(cursor.word(1)) || /^\d\d$/.test(cursor.word(1))))
    return cursor.readAfter(POINT, readDecimals);
  let whole: number | undefined;
  if (token?.kind === 'number') {
    whole = valueOfDigits(token.word);
    cursor.at++;
  } else if (cursor.sees(POINT, 1) && DIGITS.has(cursor.word())) whole = cursor.pick(DIGITS);
  else whole = readSmallWords(cursor);
  if (whole === undefined) return undefined;
  return (
    whole + (cursor.readAfter(POINT, readDecimals) ?? cursor.read(readAndFraction) ?? readWrittenFraction(cursor) ?? 0)
  );
}

/** What comes before the scale in "a hundred", "half a million" or just "hundred". */
function readShareOfScale(cursor: Cursor): number | undefined {
  if (!cursor.nears(SCALES, 5)) return undefined;
  const from = cursor.at;
  const share = readFraction(cursor) ?? cursor.choose(ROUGH_COUNTS);
  if (share) cursor.take(OF_A);
  const standsAlone = cursor.at > from ? cursor.word() !== 'k' : /^(?:hundred|thousand|dozen)$/.test(cursor.word());
  if (cursor.word() === 'grand' && !cursor.peek(() => cursor.skip('grand') && cursor.atBreak())) return undefined;
  return standsAlone && SCALES.has(cursor.word()) ? (share ?? 1) : undefined;
}

/** The commonest number by far, and the quickest to read: digits that the next word does not continue. */
function readLoneDigits(cursor: Cursor): number | undefined {
  const next = cursor.word(1);
  return SCALES.has(next) || /^(?:and|point|dot|\/|\d)/.test(next) ? undefined : readDigits(cursor, 1, 15);
}

/** Any number, in digits, words or both: "2k", "two thousand and six", "1.5 lakh", "nine point five". */
export function readNumber(cursor: Cursor): number | undefined {
  if (!seesQuantity(cursor)) return undefined;
  const lone = readLoneDigits(cursor);
  if (lone !== undefined) return lone;
  let group = cursor.read(readShareOfScale) ?? readUnscaled(cursor);
  if (group === undefined) return undefined;
  let total = 0;
  let largest = Infinity;
  for (let scale = SCALES.get(cursor.word()); scale && scale < largest; scale = SCALES.get(cursor.word())) {
    if (scale <= 100 && group >= 100) break;
    cursor.at++;
    group *= scale;
    if (scale > 100) [total, group, largest] = [total + group, 0, scale];
    const rest = scale === 12 ? undefined : cursor.read(readRemainder, scale);
    if (rest === undefined && scale > 100) break;
    group += rest ?? 0;
  }
  return total + group + (cursor.readAfter(POINT, readDecimals) ?? 0);
}

/** What follows a scale in the same number. In "two hundred and three coffees" nothing can tell, so it is 203. */
function readRemainder(cursor: Cursor, scale: number): number | undefined {
  if (cursor.word(-1) === 'k') return undefined;
  const joined = cursor.skip('and');
  if (!joined && startsNumber(cursor.word(1)) && SCALES.has(cursor.word(2))) cursor.skip(',');
  const rest = (scale > 100 ? cursor.read(readShareOfScale) : undefined) ?? readUnscaled(cursor);
  return rest !== undefined && rest * (cursor.word() === 'hundred' ? 100 : 1) < scale ? rest : undefined;
}

/** How many of something: a number, or "a", "a couple of", "half a". */
export function readQuantity(cursor: Cursor): number | undefined {
  if (!seesQuantity(cursor)) return undefined;
  const lone = readLoneDigits(cursor);
  if (lone !== undefined) return lone;
  const fraction = cursor.read(() => {
    const share = readFraction(cursor);
    cursor.take(OF_A);
    return SCALES.has(cursor.word()) ? undefined : share;
  });
  return fraction ?? cursor.read(readNumber) ?? cursor.choose(ROUGH_COUNTS);
}

/** The 4 of "A4" is neither a date nor a price. */
export const endsName = (cursor: Cursor): boolean =>
  cursor.token()?.kind === 'number' && cursor.token()!.glued && cursor.token(-1)?.kind === 'word';
