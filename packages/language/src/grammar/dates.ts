import { dayFrom, endOfMonth, partsOf, startOfMonth, type Day } from '../day';
import {
  fixedDay,
  MONTHS,
  nearest,
  nthWeekday,
  readCalendarName,
  realDay,
  regionOf,
  WEEKDAYS,
  closesShortName,
} from './calendar';
import type { Cursor } from './cursor';
import { readHolidayName } from './holidays';
import { stepDay } from './lengths';
import { readDigits, readNumber, readOrdinal, readPair, readSmall } from './numbers';
import { clue, phrase, wordMap, wordSet, type Pattern } from './pattern';
import type { DayReading } from './types';

/** A month, with its year if that is known. A month past 12 rolls over. */
type Month = { month: number; year?: number };

const STEPS = wordMap([
  ['this current the', 0],
  ['next following coming upcoming', 1],
  ['last previous past', -1],
]);
const MONTH_FIRST_REGIONS = wordSet('US PH CA JP CN KR TW');
const MONTH_WORDS = new Set([...MONTHS.keys(), 'month']);
const END_OF = phrase('[the] end of');
const WORKING_DAY = phrase('(working|business|work) day|workday|weekday');
const THE_MONTH = phrase('the month');
const SEPARATOR = phrase('/|-|.|,');
const DATE_MARK = phrase('/|-|\\');
const BEFORE_YEAR = phrase('[,|/|-|.] [of|in] [the year]');
const BEFORE_MONTH = phrase('[day] [of|in|/|-|.|,] [the month of]');
const THE_STEP = phrase('the (next|following|coming|upcoming|last|previous|current)');
const CLOCK_FOLLOWS = clue("am|pm|o'clock|oclock|hours|hrs");
const COUNTED = clue('%|dollars?|bucks|pounds?|quid|euros?|rupees|people|times|minutes|days|weeks');
const MONTH_EDGES: [Pattern, number][] = [
  [phrase('[very] (end|last day)'), -1],
  [phrase('start|beginning'), 1],
  [phrase('middle|mid|ides'), 15],
];

/** How many weeks, months or years from the present one "this", "next" or "the following" is. */
export function readStep(cursor: Cursor): number | undefined {
  if (cursor.sees(THE_STEP)) cursor.at++;
  return cursor.pick(STEPS);
}

function readYear(cursor: Cursor): number | undefined {
  const { year } = partsOf(cursor.today);
  const joined = cursor.sees(DATE_MARK) && cursor.token()?.glued && cursor.sees(DATE_MARK, -2);
  cursor.take(BEFORE_YEAR);
  const step = cursor.read(readStep);
  if (step !== undefined) return cursor.skip('year') ? year + step : undefined;
  if (joined || cursor.skip("'")) {
    const short = readDigits(cursor, 2, 2);
    if (short !== undefined) return 2000 + short;
  }
  const first = readNumber(cursor);
  const spoken = first === 20 ? 2000 + (readPair(cursor) ?? NaN) : first;
  const fits = spoken && Number.isInteger(spoken) && spoken >= year - 50 && spoken <= year + 30;
  return fits && !cursor.sees(CLOCK_FOLLOWS) && !cursor.sees(COUNTED) ? spoken : undefined;
}

/** "March", "March 2028", "next March" or "next month". */
function readMonth(cursor: Cursor): Month | undefined {
  const present = partsOf(cursor.today);
  const step = cursor.read(readStep);
  if (step !== undefined && cursor.skip('month')) return { month: present.month + step, year: present.year };
  const month = readCalendarName(cursor, MONTHS);
  if (!month) return undefined;
  const skipsPresent = step && month === present.month;
  return { month, year: cursor.read(readYear) ?? (skipsPresent ? present.year + step : undefined) };
}

function inYear(
  cursor: Cursor,
  year: number | undefined,
  dayIn: (year: number) => Day | undefined,
): DayReading | undefined {
  if (year === undefined) return nearest(cursor.today, (step) => dayIn(partsOf(cursor.today).year + step));
  const day = dayIn(year);
  return day ? fixedDay(day) : undefined;
}

const dateIn = (cursor: Cursor, { month, year }: Month, date: number): DayReading | undefined =>
  inYear(cursor, year, (each) => (date < 0 ? dayFrom(each, month + 1, 0) : realDay(each, month, date)));

export function monthDayReading(today: Day, monthDay: number): DayReading | undefined {
  const { year, month } = partsOf(today);
  const reading = nearest(today, (step) => realDay(year, month + step, monthDay));
  return reading && { ...reading, monthDay };
}

function readDateNumber(cursor: Cursor): number | undefined {
  const date = cursor.read(readOrdinal) ?? readSmall(cursor);
  return date && date <= 31 && !cursor.sees(CLOCK_FOLLOWS) && !cursor.sees(COUNTED) ? date : undefined;
}

/** "March 3rd", "Nov the 16th, 2028", "Oct/2". */
function readMonthThenDate(cursor: Cursor): DayReading | undefined {
  // These are also a verb or a name: "may one day", "call Jan 3 times".
  const homonym = /^(?:may|march|mar)$/.test(cursor.word());
  const month = readCalendarName(cursor, MONTHS);
  if (!month) return undefined;
  if (cursor.word() !== '.' || cursor.token(1)?.glued || closesShortName(cursor)) cursor.take(SEPARATOR);
  cursor.skip('the');
  const spoken = cursor.token()?.kind === 'word';
  const date = readDateNumber(cursor);
  if (!date) return undefined;
  const year = cursor.read(readYear);
  return homonym && spoken && date <= 2 && !cursor.atBreak() ? undefined : dateIn(cursor, { month, year }, date);
}

/** "3 March", "the twenty third day of September", "23/Sep/2028", "the 21st of next month". */
function readDateThenMonth(cursor: Cursor): DayReading | undefined {
  cursor.skip('the');
  const ordinal = cursor.peek(readOrdinal);
  const date = readDateNumber(cursor);
  if (!date) return undefined;
  cursor.take(BEFORE_MONTH);
  if (!ordinal && !MONTHS.has(cursor.word())) return undefined;
  // In "at 5 March 3rd" the month goes with what follows it.
  if (!ordinal && cursor.word(-1) !== 'of' && cursor.peek(readMonthThenOrdinal)) return undefined;
  if (cursor.word() === 'the' && cursor.word(1) === 'month') {
    cursor.at += 2;
    return monthDayReading(cursor.today, date);
  }
  const month = readMonth(cursor);
  return month && dateIn(cursor, month, date);
}

function readMonthThenOrdinal(cursor: Cursor): number | undefined {
  if (!cursor.pick(MONTHS)) return undefined;
  cursor.skip('the');
  return readOrdinal(cursor);
}

/** "next month on the 5th", "2028 March 3". */
function readLargestFirst(cursor: Cursor): DayReading | undefined {
  const year = readDigits(cursor, 4, 4);
  if (year && Math.abs(year - partsOf(cursor.today).year) <= 30) {
    cursor.take(SEPARATOR);
    const month = readCalendarName(cursor, MONTHS);
    cursor.take(SEPARATOR);
    const date = month && readDateNumber(cursor);
    return date ? dateIn(cursor, { month, year }, date) : undefined;
  }
  const month = year === undefined && STEPS.has(cursor.word()) ? readMonth(cursor) : undefined;
  if (!month) return undefined;
  cursor.skip('on');
  cursor.skip('the');
  const date =
    cursor.read(readOrdinal) ??
    cursor.read(() => {
      const figure = readDigits(cursor, 1, 2);
      return cursor.atStop() ? figure : undefined;
    });
  return date ? dateIn(cursor, month, date) : undefined;
}

/** The day of a month that is meant, given its year and number. */
type DayInMonth = (year: number, month: number) => Day;

/** "third Tuesday" or "last working day". */
export function readNthDay(cursor: Cursor): DayInMonth | undefined {
  const nth = cursor.skip('last') ? -1 : readOrdinal(cursor);
  if (!nth || nth > 5) return undefined;
  const weekday = cursor.pick(WEEKDAYS);
  if (weekday !== undefined) return (year, month) => nthWeekday(year, month, weekday, nth);
  if (!cursor.take(WORKING_DAY)) return undefined;
  const workdays = { months: 0, days: 0, workdays: Math.abs(nth), minutes: 0 };
  return (year, month) =>
    stepDay(nth < 0 ? dayFrom(year, month + 1, 1) : dayFrom(year, month, 0), workdays, Math.sign(nth));
}

/** "the end of the month", "mid-March", "the third Tuesday of September". */
function readPlaceInMonth(cursor: Cursor): DayReading | undefined {
  cursor.skip('the');
  const edge = cursor.choose(MONTH_EDGES);
  const dayIn: DayInMonth | undefined = edge
    ? (year, month) => (edge < 0 ? dayFrom(year, month + 1, 0) : dayFrom(year, month, edge))
    : readNthDay(cursor);
  if (!dayIn) return undefined;
  cursor.take(BEFORE_MONTH);
  const present = partsOf(cursor.today);
  if (cursor.skip('month') || cursor.take(THE_MONTH)) {
    return nearest(cursor.today, (step) => dayIn(present.year, present.month + step));
  }
  const month = readMonth(cursor);
  return month && inYear(cursor, month.year, (year) => dayIn(year, month.month));
}

/** "2028-03-04", "3/4", "3/4/28", "4.3.2028". */
function readFigures(cursor: Cursor): DayReading | undefined {
  if (cursor.token()?.kind !== 'number') return undefined;
  const led = cursor.word(-1) === 'on';
  let figures = cursor.word().split('.');
  const mark = figures.length > 1 ? '.' : cursor.word(1);
  cursor.at++;
  while (figures.length < 3 && cursor.sees(DATE_MARK) && cursor.word() === mark) {
    figures = [...figures, cursor.word(1)];
    cursor.at += 2;
  }
  if (figures.length < (mark === '/' || led ? 2 : 3) || !figures.every((each) => /^\d{1,4}$/.test(each)))
    return undefined;
  const [first = 0, second = 0, third] = figures.map(Number);
  if (first >= 1970 && first < 3000) {
    return third && second >= 1 && second <= 12 ? dateIn(cursor, { month: second, year: first }, third) : undefined;
  }
  if (third !== undefined && !/^(?:\d\d|(?:19|2\d)\d\d)$/.test(figures[2] ?? '')) return undefined;
  const monthFirst = second > 12 || (first <= 12 && mark !== '.' && MONTH_FIRST_REGIONS.has(regionOf(cursor.setting)));
  const [month, date] = monthFirst ? [first, second] : [second, first];
  if (month < 1 || month > 12 || figures.length > 3) return undefined;
  const year = third === undefined ? cursor.read(readYear) : third < 100 ? 2000 + third : third;
  const reading = dateIn(cursor, { month, year }, date);
  return reading && { ...reading, doubt: date <= 12 && date !== month ? 'order' : undefined };
}

export function readHoliday(cursor: Cursor): DayReading | undefined {
  const step = cursor.word() === 'the' ? undefined : cursor.pick(STEPS);
  const holiday = readHolidayName(cursor);
  if (!holiday) return undefined;
  const reading = inYear(cursor, cursor.read(readYear), (year) => holiday(year, regionOf(cursor.setting)));
  return reading && step === -1 ? fixedDay(reading.past) : reading;
}

/** "March" or "next March", which names no one day. */
export function readWholeMonth(cursor: Cursor): DayReading | undefined {
  const month = readMonth(cursor);
  const reading = month && (cursor.atBreak() || cursor.word(1) === 'step') ? dateIn(cursor, month, 1) : undefined;
  if (!reading) return undefined;
  const { future, past } = startOfMonth(cursor.today) === reading.past ? fixedDay(cursor.today) : reading;
  return { future, past, last: endOfMonth(future), doubt: 'vague' };
}

/** "2028" or "the end of 2028". */
export function readWholeYear(cursor: Cursor): DayReading | undefined {
  const { today } = cursor;
  const atEnd = cursor.take(END_OF);
  const year = cursor.token()?.kind === 'number' || cursor.word() === 'twenty' ? readYear(cursor) : undefined;
  if (!year || year < partsOf(today).year || !cursor.atBreak()) return undefined;
  const [first, last] = [dayFrom(year, 1, 1), dayFrom(year, 12, 31)];
  return atEnd ? fixedDay(last) : { ...fixedDay(first < today ? today : first, 'vague'), last };
}

/** A date that names its month, in words or figures. */
export const readDate = (cursor: Cursor): DayReading | undefined =>
  cursor.nears(MONTH_WORDS)
    ? (cursor.read(readMonthThenDate) ??
      cursor.read(readDateThenMonth) ??
      cursor.read(readFigures) ??
      cursor.read(readPlaceInMonth) ??
      cursor.read(readLargestFirst))
    : cursor.read(readFigures);
