import { addDays, addMonths, MINUTES_PER_DAY, weekdayOf, type Day } from '../day';
import type { Cursor } from './cursor';
import { readAndFraction, readPair, readQuantity, readSmall } from './numbers';
import { clue, phrase, wordMap, type Pattern } from './pattern';

/** A length of time. Months and days are kept apart from minutes because they are stepped on the calendar. */
export type Length = { months: number; days: number; workdays: number; minutes: number };

const LONGEST_DAYS = 36_600;

type Unit = [field: keyof Length, size: number];
type Term = [count: number, unit: Unit];

const MINUTES_IN: Length = {
  months: 30 * MINUTES_PER_DAY,
  days: MINUTES_PER_DAY,
  workdays: MINUTES_PER_DAY,
  minutes: 1,
};
const UNITS = wordMap<Unit>([
  ['second seconds sec secs', ['minutes', 1 / 60]],
  ['minute minutes min mins m', ['minutes', 1]],
  ['hour hours hr hrs h', ['minutes', 60]],
  ['day days d night nights', ['days', 1]],
  ['workday workdays weekday weekdays', ['workdays', 1]],
  ['week weeks wk wks w', ['days', 7]],
  ['fortnight fortnights', ['days', 14]],
  ['month months mo mos mth mths', ['months', 1]],
  ['year years yr yrs', ['months', 12]],
  ['decade decades', ['months', 120]],
]);
// "A day's time".
for (const [word, unit] of [...UNITS]) if (word.endsWith('s')) UNITS.set(`${word.slice(0, -1)}'s`, unit);
export const DAY_UNITS = [...UNITS].flatMap(([word, [field]]) => (field === 'minutes' ? [] : word));
const WORKDAYS = clue('(business|working|work) days?');
const MORE = phrase('more|full|whole|-');
const JOINER = phrase('[,] [and]');
const UP_TO = phrase('or|to|-');
const OR_MORE = clue('or (two|so)');

export const WITHIN = phrase('(in|within|after) [about|around|roughly|like|exactly|just|the next|another]');
/** What follows a length that counts from now, and which way. */
export const FROM_NOW: [Pattern, number][] = [
  [clue('from [right] now|hence|later|time|in the future'), 1],
  [clue('ago|back|earlier'), -1],
];
/** What follows a length that counts from another day or time, and which way. */
export const DIRECTIONS: [Pattern, number][] = [
  [phrase('after|from|following'), 1],
  [phrase('before|prior to|ahead of'), -1],
];

export const nearsLength = (cursor: Cursor): boolean => cursor.nears(UNITS);

function readUnit(cursor: Cursor): Unit | undefined {
  cursor.take(MORE);
  if (cursor.take(WORKDAYS)) return ['workdays', 1];
  const word = cursor.word();
  // A lone letter is a unit only in "30m".
  const unit = word.length > 1 || cursor.token()?.glued ? UNITS.get(word) : undefined;
  if (unit) cursor.at++;
  if (unit && cursor.token()?.glued) cursor.skip("'");
  return unit;
}

function readTerm(cursor: Cursor): Term | undefined {
  const count = readQuantity(cursor);
  if (count === undefined) return undefined;
  // "In two or three days" is read as the sooner.
  if (cursor.word(-2) === 'in') cursor.readAfter(UP_TO, readSmall);
  const unit = readUnit(cursor);
  return unit && [count + (cursor.read(readAndFraction) ?? 0), unit];
}

export const minutesIn = ({ months, days, workdays, minutes }: Length): number =>
  months * MINUTES_IN.months + (days + workdays) * MINUTES_PER_DAY + minutes;

const sizeOf = ([field, size]: Unit): number => MINUTES_IN[field] * size;

/** "20 minutes", "an hour and a half", "1h30", "two weeks and three days". */
export function readLength(cursor: Cursor): Length | undefined {
  let term = nearsLength(cursor) ? readTerm(cursor) : undefined;
  if (!term) return undefined;
  const length = { months: 0, days: 0, workdays: 0, minutes: 0 };
  while (term) {
    const [count, unit]: Term = term;
    length[unit[0]] += count * unit[1];
    term = cursor.readAfter(JOINER, () => {
      const next = readTerm(cursor);
      return next && sizeOf(next[1]) < sizeOf(unit) ? next : undefined;
    });
    if (!term && sizeOf(unit) === 60) length.minutes += cursor.read(readOddMinutes) ?? 0;
  }
  cursor.take(OR_MORE);
  if (minutesIn(length) > LONGEST_DAYS * MINUTES_PER_DAY || length.workdays > 366) return undefined;
  const days = length.days + Math.round((length.months % 1) * 30);
  // Half a day is hours, but a week and a half is still a number of days.
  const minutes = Math.ceil(length.minutes + (days < 3 ? (days % 1) * MINUTES_PER_DAY : 0));
  return { months: Math.floor(length.months), days: Math.floor(days), workdays: Math.ceil(length.workdays), minutes };
}

/** The end of "an hour twenty". */
function readOddMinutes(cursor: Cursor): number | undefined {
  const minutes = readPair(cursor);
  return minutes !== undefined && minutes < 60 && cursor.atBreak() ? minutes : undefined;
}

/** Moves `day` by the calendar part of `length`, forward (1) or back (−1). */
export function stepDay(day: Day, { months, days, workdays }: Length, direction: number): Day {
  let result = addDays(months ? addMonths(day, months * direction) : day, days * direction);
  for (let left = workdays; left > 0;) {
    result = addDays(result, direction);
    if (weekdayOf(result) % 6 !== 0) left--;
  }
  return result;
}
