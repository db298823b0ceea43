import { addDays, addMonths, weekdayOf, type Day } from '../day';
import { phrase, wordMap, type Cursor } from './cursor';
import { readAndFraction, readPair, readQuantity } from './numbers';

/** A length of time. Months and days are kept apart from minutes because they are stepped on the calendar. */
export type Length = { months: number; days: number; workdays: number; minutes: number };

export const MINUTES_PER_DAY = 1440;
const LONGEST_DAYS = 36_600;

type Unit = [field: keyof Length, size: number];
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
const WORKDAYS = phrase('(business|working|work) days?');
const MORE = phrase('more|full|whole|-');
const JOINER = phrase('[,] [and]');

function readUnit(cursor: Cursor): Unit | undefined {
  cursor.take(MORE);
  if (cursor.take(WORKDAYS)) return ['workdays', 1];
  const word = cursor.word().replace(/'s$/, 's');
  // A lone letter is a unit only in "30m".
  const unit = word.length > 1 || cursor.token()?.glued ? UNITS.get(word) : undefined;
  if (unit) cursor.at++;
  if (unit && cursor.token()?.glued) cursor.skip("'");
  return unit;
}

function readTerm(cursor: Cursor): [count: number, unit: Unit] | undefined {
  const count = readQuantity(cursor);
  const unit = count === undefined ? undefined : readUnit(cursor);
  if (count === undefined || !unit) return undefined;
  return [count + (cursor.read(readAndFraction) ?? 0), unit];
}

export const minutesIn = ({ months, days, workdays, minutes }: Length): number =>
  (months * 30 + days + workdays) * MINUTES_PER_DAY + minutes;

/** "20 minutes", "an hour and a half", "1h30", "two weeks and three days". */
export function readLength(cursor: Cursor): Length | undefined {
  const length = { months: 0, days: 0, workdays: 0, minutes: 0 };
  let term = readTerm(cursor);
  if (!term) return undefined;
  while (term) {
    const [count, [field, size]]: [number, Unit] = term;
    length[field] += count * size;
    const termMinutes = minutesIn({ months: 0, days: 0, workdays: 0, minutes: 0, [field]: size });
    term = cursor.read(() => {
      cursor.take(JOINER);
      const next = readTerm(cursor);
      const smaller = next && minutesIn({ months: 0, days: 0, workdays: 0, minutes: 0, [next[1][0]]: next[1][1] });
      return smaller && smaller < termMinutes ? next : undefined;
    });
    if (!term && size === 60) length.minutes += cursor.read(readOddMinutes) ?? 0;
  }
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
