import { addDays, partsOf, weekdayOf, type Day } from '../day';
import { fixedDay, HOMONYM_WEEKDAYS, MONTHS, realDay, WEEKDAYS } from './calendar';
import { PARTS_OF_DAY, readClock } from './clocks';
import type { Cursor } from './cursor';
import { monthDayReading, readDate, readWholeMonth, readWholeYear } from './dates';
import { readDay, readMonthDay } from './days';
import { readDigits, readOrdinal, readSmall } from './numbers';
import { clue, phrase, wordSet } from './pattern';
import { DETERMINER, NAMING, takeRangeLink, type Place } from './place';
import type { DayReading, WhenParts } from './types';

const DAY_LEADS = wordSet('on by for from before until til till to between over around due starting starts than');
const LIMITING_LEADS = wordSet('by before due than until til till');
/** What an ordinal describes when it is no date. */
const RANKED = clue(`
  floor|street|st|avenue|ave|grade|birthday|anniversary|hole|page|chapter|edition|time|try|attempt|
  row|shelf|level|round|
  draft|half|quarter|century|place|step|one|thing|day|week|month|year|of|wave|season|episode|class|lesson`);
const SUBJECT = clue('i|we|he|she|they|some|get|just');
const FRACTION = /^(?:[1-3]\/[2-48]|24\/7|\d+\/(?:5|10))$/;
const DATE_MARK = phrase('-|/');
const IN_MONTH = phrase('in [early]');
const STEPPED_MONTH = phrase('next|this');
const TONIGHT = phrase('tonight|tonite|to night');
const LAST_NIGHT = phrase('last (night|evening)');
const FIRST_THING = phrase('first thing [in the morning]');
const END_OF_DAY = phrase('[the] (end of [the] [work|business] day|(end|close) of (business|play)|eod|cob)');
const PART_WORDS = new Set([...PARTS_OF_DAY.keys(), ...wordSet('tonight tonite thing day business play eod cob')]);
const PRICE = clue(
  'set (me|us) back|cost (me|us)|came to|[_] [_] (hundred|thousand|dollars|bucks|pounds|quid|euros?|rupees)',
);
const IN_THE = phrase('[early|late|later] [in the|at|during the] [early|late|mid]');

/** "the evening of the 15th". */
function readPartOfSaidDay(cursor: Cursor): WhenParts | undefined {
  const partOfDay = cursor.skip('the') ? cursor.pick(PARTS_OF_DAY) : undefined;
  const day = partOfDay && cursor.skip('of') ? (cursor.read(readDay) ?? readMonthDay(cursor)) : undefined;
  return day && { day, partOfDay };
}

/** "tonight", "this afternoon", or the "morning" of "Friday morning". */
export function readPartOfDay(cursor: Cursor, { before, first, lead }: Place): WhenParts | undefined {
  if (!cursor.nears(PART_WORDS, 6)) return undefined;
  const { today } = cursor;
  if (cursor.take(TONIGHT)) return { day: fixedDay(today), partOfDay: 'night' };
  if (cursor.take(LAST_NIGHT)) return { day: fixedDay(addDays(today, -1)), partOfDay: 'night' };
  if (cursor.take(END_OF_DAY)) return { partOfDay: 'afternoon' };
  if (cursor.word(-1) !== 'the' && cursor.take(FIRST_THING)) return { partOfDay: 'morning' };
  const ofDay = cursor.read(readPartOfSaidDay);
  if (ofDay) return ofDay;
  const described = cursor.sees(DETERMINER, -1);
  const from = cursor.at;
  cursor.take(IN_THE);
  const introduced = cursor.at > from ? cursor.word(-1) === 'the' || cursor.word(-1) === 'at' : lead === 'at';
  const present = cursor.skip('this');
  const partOfDay = cursor.pick(PARTS_OF_DAY);
  if (!partOfDay) return undefined;
  if (present) return { day: fixedDay(today), partOfDay };
  const fits = first ? introduced && cursor.atBreak() : introduced || before.day || cursor.atBreak();
  // "Evening 7", as Indian English has it.
  const timed = !described && cursor.peek(() => readClock(cursor, true) && cursor.atBreak());
  return fits || timed ? { partOfDay } : undefined;
}

/** Whether "sun" or "sat" is a day here. */
function isShortWeekday(cursor: Cursor, led: boolean): boolean {
  if (cursor.sees(DETERMINER, -2) || cursor.sees(SUBJECT, -2)) return false;
  const timed = cursor.peek(() => {
    const at = cursor.skip('at');
    const clock = readClock(cursor, true);
    return clock && (at || clock.marked || cursor.atStop());
  });
  const ranged =
    cursor.word() === 'to' ? WEEKDAYS.has(cursor.word(1)) : cursor.token()?.glued && WEEKDAYS.has(cursor.word());
  return timed || ranged || PARTS_OF_DAY.has(cursor.word()) || (led ? cursor.atBreak() : cursor.atStop());
}

/** A day, unless its words are doing another job, as in "sun cream", "1/2 cup" or "watch 28 Days Later". */
function readUnmistakableDay(cursor: Cursor, { lead, first, corrects }: Place): DayReading | undefined {
  const from = cursor.at;
  const day = readDay(cursor);
  if (!day) return undefined;
  const figures = cursor.at - from === 3 && cursor.word(-2) === '/' ? `${cursor.word(-3)}/${cursor.word(-1)}` : '';
  const led = DAY_LEADS.has(lead) || !first || Boolean(corrects);
  let fits = !(cursor.word(-1) === 'later' && cursor.sees(NAMING, from - cursor.at - 1));
  if (cursor.at === from + 1 && HOMONYM_WEEKDAYS.has(cursor.word(-1))) fits = isShortWeekday(cursor, led);
  else if (FRACTION.test(figures)) fits = led && cursor.word() !== 'of' && cursor.atBreak();
  else if (/^\d+\/\d+$/.test(figures)) fits = led || cursor.atBreak() || cursor.token()?.kind === 'number';
  return fits ? day : undefined;
}

/** "the 15th", but not in "the 15th floor". */
function readLoneMonthDay(cursor: Cursor, { lead, first, corrects }: Place): DayReading | undefined {
  const the = cursor.word() === 'the';
  const firmlyLed = lead === 'on' || lead === 'by';
  const inWords = cursor.token(the ? 1 : 0)?.kind === 'word';
  const day = cursor.read(readMonthDay);
  if (!day) {
    const date = (the ? DAY_LEADS.has(lead) && cursor.skip('the') : lead === 'on') && readDigits(cursor, 1, 2);
    const complete = the ? cursor.atBreak() : cursor.atStop() || cursor.word() === 'at';
    return date && complete ? monthDayReading(cursor.today, date) : undefined;
  }
  const everydayWord = inWords && (day.monthDay ?? 0) < 4;
  if (cursor.sees(RANKED) || (everydayWord && !the)) return undefined;
  const isPriced = lead === 'on' && cursor.sees(PRICE);
  if (!cursor.atBreak() && cursor.token()?.kind !== 'number' && !isPriced)
    return firmlyLed && !everydayWord ? day : undefined;
  cursor.read(() => (cursor.skip(',') && cursor.pick(WEEKDAYS) === weekdayOf(day.future)) || undefined);
  return the || DAY_LEADS.has(lead) || !first || corrects ? day : undefined;
}

/** "in March", "by 2028". */
function readStretch(cursor: Cursor, { lead }: Place): DayReading | undefined {
  const isLimit = LIMITING_LEADS.has(lead) || cursor.word(-1) === 'deadline';
  if (isLimit && !MONTHS.has(cursor.word()) && !cursor.sees(STEPPED_MONTH)) return readWholeYear(cursor);
  if (cursor.take(IN_MONTH)) return cursor.read(readWholeMonth) ?? readWholeYear(cursor);
  return isLimit || cursor.sees(STEPPED_MONTH) ? readWholeMonth(cursor) : undefined;
}

/** "By October" leaves all of October, and "before October" none of it. */
function asDeadline(day: DayReading, { lead }: Place, today: Day): DayReading {
  if (!day.last || (lead !== 'by' && lead !== 'before' && lead !== 'due' && lead !== 'than')) return day;
  const future = lead !== 'before' ? day.last : day.future > today ? addDays(day.future, -1) : today;
  return { future, past: day.past, doubt: day.doubt };
}

/** A date in the month of `other`, for the bare end of "March 3 to 5" or the bare start of "3 to 5 March". */
function inMonthOf(other: DayReading, date: number): DayReading | undefined {
  const [future, past] = [other.future, other.past].map((day) => realDay(partsOf(day).year, partsOf(day).month, date));
  return future && past ? { future, past } : undefined;
}

function readDatesSharingMonth(cursor: Cursor, place: Place): WhenParts | undefined {
  cursor.skip('the');
  const date = cursor.read(readOrdinal) ?? readSmall(cursor);
  if (!date || !takeRangeLink(cursor, place) || cursor.sees(DATE_MARK, 1) || MONTHS.has(cursor.word()))
    return undefined;
  const endDay = readDate(cursor);
  const day = endDay && inMonthOf(endDay, date);
  return day && day.future < endDay.future ? { day, endDay } : undefined;
}

function readEndDay(cursor: Cursor, start: DayReading, place: Place): DayReading | undefined {
  const hyphenated = cursor.token()?.glued && WEEKDAYS.has(cursor.word());
  const startedWithNumber = cursor.token(-1)?.kind === 'number';
  if (!hyphenated && !takeRangeLink(cursor, place)) return undefined;
  const day = cursor.read(readDay);
  if (day) return day;
  cursor.skip('the');
  const ordinal = cursor.read(readOrdinal);
  const date = ordinal ?? (startedWithNumber ? readSmall(cursor) : undefined);
  if (!date || !cursor.atBreak()) return undefined;
  const end = inMonthOf(start, date);
  if (end && end.future > start.future) return end;
  const { year, month } = partsOf(start.future);
  const inNextMonth = ordinal && realDay(year, month + 1, date);
  return inNextMonth ? fixedDay(inNextMonth) : undefined;
}

/** A day, or a run of days. */
export function readDays(cursor: Cursor, place: Place): WhenParts | undefined {
  const run = cursor.read(readDatesSharingMonth, place);
  if (run) return run;
  const day =
    cursor.read(readUnmistakableDay, place) ??
    cursor.read(readLoneMonthDay, place) ??
    (place.first ? cursor.read(readStretch, place) : undefined);
  if (!day) return undefined;
  const endDay = cursor.read(() => readEndDay(cursor, day, place));
  return endDay ? { day, endDay } : { day: asDeadline(day, place, cursor.today) };
}
