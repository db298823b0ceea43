import {
  addDays,
  addMonths,
  dayFrom,
  endOfMonth,
  partsOf,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  type Day,
} from '../day';
import {
  fixedDay,
  MONTHS,
  onOrAfter,
  onOrBefore,
  pluralWeekday,
  readCalendarName,
  WEEKDAY_NAMES,
  WEEKDAYS,
} from './calendar';
import type { Cursor } from './cursor';
import { monthDayReading, readDate, readHoliday, readStep } from './dates';
import { HOLIDAY_WORDS } from './holidays';
import { DAY_UNITS, DIRECTIONS, FROM_NOW, nearsLength, readLength, stepDay, WITHIN } from './lengths';
import { readOrdinal, readQuantity, readSmall } from './numbers';
import { phrase, wordMap, wordSet, type Pattern } from './pattern';
import type { DayReading } from './types';

const NEAR_DAYS = wordMap([
  ['today tdy', 0],
  ['tomorrow tmrw tmr tmw tomorow tommorow tommorrow tomoz', 1],
  ['overmorrow', 2],
  ['yesterday yday', -1],
]);
const NEAR_PHRASES: [Pattern, number][] = [
  [phrase('[the] day after (tomorrow|tmrw|tmr|next)'), 2],
  [phrase('[the] day before (yesterday|last)'), -2],
  [phrase('the (next|following) day'), 1],
];
const WEEK_LATER = phrase('week');
const GONE = phrase('[just] gone');
const COMING = phrase('[this|the] (coming|upcoming)');
const JUST_GONE = phrase('this (past|last)|[the] (last|previous|past)');
const NEXT = phrase('[the] (next|following)');
const AFTER_NEXT = phrase('after next');
const WEEK_EDGES: [Pattern, number][] = [
  [phrase('[the] end of|late|later'), 5],
  [phrase('[the] (start|beginning) of|early'), 1],
  [phrase('[the] middle of|mid'), 3],
];
const PERIODS = wordSet('week weekend wkend month year eom eoy');
const WEEKEND = phrase('weekend|week end|wkend');
const YEAR_END = phrase('[the] (end|last day) of [the|this] year|year end|eoy');
const MONTH_END = phrase('month end|eom');
const TODAY_OR_TOMORROW = phrase('today|tomorrow');
const THE_DAY = phrase('the (day|night)');
const OF = phrase('[,] [of|in|on]');
const COMMA = phrase('[,|-]');

const inWeek = (today: Day, step: number, weekday: number): Day =>
  addDays(startOfWeek(today), step * 7 + ((weekday + 6) % 7));

/** "next week" as a number of weeks from this one. */
function readWeek(cursor: Cursor): number | undefined {
  const step = cursor.read(readStep);
  if (!cursor.skip('week')) return undefined;
  return cursor.take(AFTER_NEXT) ? 2 : step;
}

/** "the 15th", which the caller must tell from "the 15th floor". */
export function readMonthDay(cursor: Cursor): DayReading | undefined {
  cursor.skip('the');
  const date = readOrdinal(cursor);
  return date ? monthDayReading(cursor.today, date) : undefined;
}

/** The date in "Friday the 13th" or "Mon, February 18". The weekday only settles which month is meant. */
function readDateAfterWeekday(cursor: Cursor, weekday: number): DayReading | undefined {
  cursor.take(COMMA);
  const date = cursor.read(readDate);
  if (date) return date;
  const monthDay = cursor.read(readMonthDay) ?? readMatchingNumber(cursor, weekday);
  if (!monthDay) return undefined;
  const fits = weekdayOf(monthDay.future) === weekday || weekdayOf(monthDay.past) === weekday;
  return fits ? monthDay : cursor.atBreak() ? { ...monthDay, doubt: 'rival' } : undefined;
}

/** The 15 of "Friday 15", which is a date only if no hour could be meant and the weekday agrees. */
function readMatchingNumber(cursor: Cursor, weekday: number): DayReading | undefined {
  const the = cursor.skip('the');
  const date = readSmall(cursor) ?? 0;
  const reading = (the || date > 12) && cursor.atBreak() ? monthDayReading(cursor.today, date) : undefined;
  return reading && weekdayOf(reading.future) === weekday ? reading : undefined;
}

function readWeekday(cursor: Cursor): DayReading | undefined {
  if (!cursor.nears(WEEKDAYS, 9)) return undefined;
  const { today } = cursor;
  const weekBefore = cursor.read(() => {
    const step = readWeek(cursor);
    cursor.take(OF);
    return step;
  });
  const coming = cursor.take(COMING);
  const gone = !coming && cursor.take(JUST_GONE);
  const next = cursor.take(NEXT);
  const present = cursor.skip('this');
  const weekday = readCalendarName(cursor, WEEKDAYS);
  if (weekday === undefined) return undefined;

  const date = cursor.read(readDateAfterWeekday, weekday);
  if (date) return gone ? fixedDay(date.past) : date;
  const week = weekBefore ?? cursor.readAfter(OF, readWeek);
  if (week !== undefined) return fixedDay(inWeek(today, week, weekday));
  const ahead = onOrAfter(addDays(today, 1), weekday);
  if (cursor.take(AFTER_NEXT) || cursor.take(WEEK_LATER)) return fixedDay(addDays(ahead, 7), 'week');
  if (coming || cursor.skip('coming')) return fixedDay(ahead);
  if (gone || cursor.take(GONE)) return fixedDay(onOrBefore(addDays(today, -1), weekday));
  if (next) {
    const day = inWeek(today, 1, weekday);
    return fixedDay(day, day === ahead ? undefined : 'week');
  }
  const past = onOrBefore(today, weekday);
  if (present) return { future: onOrAfter(today, weekday), past };
  return { future: ahead, past, weekday, doubt: past === today ? 'week' : undefined };
}

/** "next week", "the end of the week", "this weekend": a stretch of days, read as the likeliest one of them. */
function readPeriod(cursor: Cursor): DayReading | undefined {
  if (!cursor.nears(PERIODS, 6)) return undefined;
  const { today } = cursor;
  if (cursor.take(YEAR_END)) return fixedDay(dayFrom(partsOf(today).year, 12, 31));
  if (cursor.take(MONTH_END)) return fixedDay(endOfMonth(today));
  const edge = cursor.choose(WEEK_EDGES);
  const the = cursor.word() === 'the';
  const step = cursor.take(COMING) ? 0 : cursor.read(readStep);
  if (step === undefined && !edge) return undefined;
  if (cursor.take(WEEKEND)) {
    const saturday = inWeek(today, cursor.take(AFTER_NEXT) ? 2 : (step ?? 0), 6);
    if (step) return fixedDay(saturday, step > 0 ? 'week' : undefined);
    return { future: saturday < today ? today : saturday, past: onOrBefore(today, 6) };
  }
  if (cursor.skip('week')) {
    const weeks = cursor.take(AFTER_NEXT) ? 2 : (step ?? 0);
    if (the && !edge && weeks < 2) return undefined;
    if (weeks < 0) return fixedDay(edge ? inWeek(today, weeks, edge) : addDays(today, -7), 'vague');
    const day = inWeek(today, weeks, edge ?? (weeks ? 1 : 5));
    const last = edge || !weeks ? undefined : inWeek(today, weeks, 5);
    return { future: day < today ? today : day, past: today, last, doubt: edge === 5 ? undefined : 'vague' };
  }
  if (the || step === undefined) return undefined;
  if (cursor.skip('month')) {
    const month = addMonths(today, step);
    if (step < 0) return fixedDay(month, 'vague');
    const last = edge ? undefined : endOfMonth(month);
    return { future: step && edge !== 5 ? startOfMonth(month) : endOfMonth(month), past: today, last, doubt: 'vague' };
  }
  if (step <= 0 || !cursor.skip('year')) return undefined;
  const [first, last] = [dayFrom(partsOf(today).year + 1, 1, 1), dayFrom(partsOf(today).year + 1, 12, 31)];
  return edge === 5 ? fixedDay(last) : { ...fixedDay(first, 'vague'), last: edge ? undefined : last };
}

/** A day that needs no other to be understood. */
function readAnchor(cursor: Cursor): DayReading | undefined {
  const offset = cursor.pick(NEAR_DAYS) ?? cursor.choose(NEAR_PHRASES);
  if (offset !== undefined) return fixedDay(addDays(cursor.today, offset + (cursor.take(WEEK_LATER) ? 7 : 0)));
  const date = cursor.read(readDate);
  if (!date) return cursor.read(readHoliday) ?? cursor.read(readWeekday) ?? cursor.read(readPeriod);
  // The weekday of "March 3rd, Wednesday" adds nothing.
  cursor.readAfter(COMMA, () => (cursor.pick(WEEKDAYS) === weekdayOf(date.future) ? true : undefined));
  return date;
}

const shifted = ({ future, past, doubt }: DayReading, move: (day: Day) => Day): DayReading => ({
  future: move(future),
  past: move(past),
  doubt,
});

const readBase = (cursor: Cursor): DayReading | undefined => cursor.read(readAnchor) ?? readMonthDay(cursor);

/** "in a fortnight", "two days ago", "a week on Friday", "three days after Easter". */
function readCountedDays(cursor: Cursor): DayReading | undefined {
  if (!nearsLength(cursor)) return undefined;
  const within = cursor.take(WITHIN);
  const theDay = cursor.take(THE_DAY);
  const length = theDay ? { months: 0, days: 1, workdays: 0, minutes: 0 } : readLength(cursor);
  if (!length || length.minutes) return undefined;
  const fromNow = theDay ? undefined : cursor.choose(FROM_NOW);
  const fromDay = cursor.read(() => {
    if (fromNow) return undefined;
    const wholeWeeks = length.days > 0 && length.days % 7 === 0;
    const implied =
      wholeWeeks && !within && (cursor.skip('on') || cursor.sees(TODAY_OR_TOMORROW) || WEEKDAYS.has(cursor.word()));
    const direction = implied ? 1 : cursor.choose(DIRECTIONS);
    const base = direction ? readBase(cursor) : undefined;
    return base && shifted(base, (day) => stepDay(day, length, direction ?? 1));
  });
  if (fromDay || theDay || !(fromNow ?? within)) return fromDay;
  const day = stepDay(cursor.today, length, fromNow ?? 1);
  const weekday = length.days % 7 === 0 ? cursor.readAfter(OF, () => cursor.pick(WEEKDAYS)) : undefined;
  return fixedDay(weekday === undefined ? day : inWeek(day, 0, weekday));
}

/** "two Sundays from now", "the Friday after Christmas", "Tuesday in two weeks". */
function readCountedWeekdays(cursor: Cursor): DayReading | undefined {
  if (!cursor.nears(WEEKDAY_NAMES, 6)) return undefined;
  const within = cursor.skip('in');
  cursor.skip('the');
  const count = cursor.read(readOrdinal) ?? cursor.read(readQuantity) ?? 1;
  const plural = pluralWeekday(cursor.word());
  const weekday = plural ?? WEEKDAYS.get(cursor.word());
  if (weekday === undefined || count > 99 || !Number.isInteger(count)) return undefined;
  cursor.at++;
  const extraDays = (count - 1) * 7;
  const move = (day: Day, direction: number): Day =>
    direction > 0
      ? addDays(onOrAfter(addDays(day, 1), weekday), extraDays)
      : addDays(onOrBefore(addDays(day, -1), weekday), -extraDays);
  if (plural !== undefined) {
    const direction = cursor.choose(FROM_NOW) ?? (within ? 1 : undefined);
    if (direction) return fixedDay(move(cursor.today, direction));
  }
  if (cursor.word() === 'in' && count === 1) {
    const week = readCountedDays(cursor);
    return week && fixedDay(inWeek(week.future, 0, weekday));
  }
  const direction = cursor.word() === 'from' ? undefined : cursor.choose(DIRECTIONS);
  const base = direction ? readBase(cursor) : undefined;
  return base && shifted(base, (day) => move(day, direction ?? 1));
}

/** Every day but one in figures, such as 3/4, has one of these among its first words. */
const DAY_SIGNS = new Set([
  ...NEAR_DAYS.keys(),
  ...WEEKDAY_NAMES,
  ...MONTHS.keys(),
  ...PERIODS,
  ...DAY_UNITS,
  ...HOLIDAY_WORDS,
]);

export function readDay(cursor: Cursor): DayReading | undefined {
  if (!cursor.nears(DAY_SIGNS, 8) || !cursor.mayStartValue()) return cursor.read(readDate);
  return cursor.read(readCountedWeekdays) ?? cursor.read(readAnchor) ?? cursor.read(readCountedDays);
}
