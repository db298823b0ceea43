import { addDays, dayFrom, partsOf, weekdayOf, type Day } from '../day';
import type { Cursor } from './cursor';
import { wordMap, wordSet } from './pattern';
import type { DayReading, Doubt, Setting } from './types';

const numbered = (names: string[], first: number): Map<string, number> =>
  wordMap(names.map((words, index) => [words, first + index]));

export const WEEKDAYS = numbered(
  [
    'sunday sun',
    'monday mon',
    'tuesday tue tues',
    'wednesday wed weds',
    'thursday thu thur thurs',
    'friday fri',
    'saturday sat',
  ],
  0,
);
export const MONTHS = numbered(
  [
    'january jan',
    'february feb febuary',
    'march mar',
    'april apr',
    'may',
    'june jun',
    'july jul',
    'august aug',
    'september sep sept',
    'october oct',
    'november nov',
    'december dec',
  ],
  1,
);

/** "Friday" and "Fridays". */
export const WEEKDAY_NAMES = new Set(
  [...WEEKDAYS.keys()].flatMap((name) => (name.endsWith('day') ? [name, `${name}s`] : name)),
);

/** Short weekdays that are also everyday words. */
export const HOMONYM_WEEKDAYS = wordSet('sun sat wed mon');

/** Whether the dot at the cursor closes a short name such as "Feb.", and not a sentence. */
export const closesShortName = (cursor: Cursor): boolean =>
  cursor.word() === '.' && cursor.word(-1).length <= 4 && !/^(?:may|june|july)$/.test(cursor.word(-1));

/** Takes a weekday's or month's name, with the dot of "Feb." when more of the date follows. */
export function readCalendarName(cursor: Cursor, names: Map<string, number>): number | undefined {
  const value = cursor.pick(names);
  if (value === undefined || !closesShortName(cursor)) return value;
  const dateGoesOn =
    cursor.token(1)?.kind === 'number' || MONTHS.has(cursor.word(1)) || /^(?:,|at)$/.test(cursor.word(1));
  if (dateGoesOn) cursor.skip('.');
  return value;
}

/** The weekday of "Fridays". */
export const pluralWeekday = (word: string): number | undefined =>
  word.endsWith('days') ? WEEKDAYS.get(word.slice(0, -1)) : undefined;

export const fixedDay = (day: Day, doubt?: Doubt): DayReading => ({ future: day, past: day, doubt });

export const onOrAfter = (day: Day, weekday: number): Day => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

export const onOrBefore = (day: Day, weekday: number): Day => addDays(day, -((weekdayOf(day) - weekday + 7) % 7));

/** The day, unless the month has no such date. */
export function realDay(year: number, month: number, date: number): Day | undefined {
  const day = dayFrom(year, month, date);
  return partsOf(day).date === date ? day : undefined;
}

/** The `nth` such weekday of a month; −1 is the last. */
export const nthWeekday = (year: number, month: number, weekday: number, nth: number): Day =>
  nth < 0
    ? onOrBefore(dayFrom(year, month + 1, 0), weekday)
    : addDays(onOrAfter(dayFrom(year, month, 1), weekday), (nth - 1) * 7);

/** The next and the latest of something that recurs. `occurrence` is given steps from the present year or month. */
export function nearest(today: Day, occurrence: (step: number) => Day | undefined): DayReading | undefined {
  const present = occurrence(0);
  const search = (direction: number): Day | undefined => {
    if (present && (direction > 0 ? present >= today : present <= today)) return present;
    // February 29th can be eight years away.
    for (let step = 1; step <= 8; step++) {
      const day = occurrence(step * direction);
      if (day) return day;
    }
    return undefined;
  };
  const future = search(1);
  const past = future && search(-1);
  return future && past ? { future, past } : undefined;
}

/** The country of the speaker's locale, or else of their currency, whose code starts with it. */
export const regionOf = ({ context, currency }: Setting): string =>
  /[-_]([A-Z]{2})\b/.exec(context?.locale ?? '')?.[1] ?? currency.slice(0, 2);
