import { partsOf } from '../day';
import type { Repeat } from '../record-rules';
import { nearest, pluralWeekday, WEEKDAY_NAMES, WEEKDAYS } from './calendar';
import { PARTS_OF_DAY } from './clocks';
import type { Cursor } from './cursor';
import { readDate, readNthDay } from './dates';
import { readNumber, readOrdinal, readQuantity, readSmall } from './numbers';
import { clue, firstsOf, wordMap, wordSet, type Pattern } from './pattern';
import type { SpanValue } from './types';

type RepeatValue = Extract<SpanValue, { kind: 'repeat' }>;
type Pace = Pick<Repeat, 'every' | 'interval'>;

const pace = (every: Repeat['every'], interval = 1): Pace => ({ every, interval });
const UNITS = wordMap([
  ['day days', pace('day')],
  ['week weeks wk wks', pace('week')],
  ['fortnight', pace('week', 2)],
  ['month months', pace('month')],
  ['quarter', pace('month', 3)],
  ['year years', pace('year')],
]);
const ADVERBS: [Pattern, Pace][] = [
  [clue('daily|nightly|everyday'), pace('day')],
  [clue('fortnightly|biweekly|bi weekly'), pace('week', 2)],
  [clue('weekly'), pace('week')],
  [clue('monthly'), pace('month')],
  [clue('quarterly'), pace('month', 3)],
  [clue('yearly|annually'), pace('year')],
];
const WORKING_WEEK = [1, 2, 3, 4, 5];
const DAY_SETS: [Pattern, number[]][] = [
  [clue('weekdays?|workdays?|(week|work|working|business) days?|weeknights?'), WORKING_WEEK],
  [clue('weekends?'), [0, 6]],
];
const TIMES = wordMap([
  ['twice', 2],
  ['thrice', 3],
]);
const TIMES_WORD = clue('times|x|days|nights');
const PER = clue('an?|per|every|each');
const HOURS = clue('hours?|hrs?');
const RANKING = clue('first|1 st|last');
const ALTERNATE = clue('alternate');
const OPENING = clue('[[and] (repeat|repeats|repeating|recurring) [it|that|this]] [on|for]');
const EVERY = clue('(every|each) [single]');
const OTHER = clue('other|alternate');
const ONCE = clue('once (an?|per|every|each)');
const AND = clue('[,] (and|&)|,|/');
const AND_THE = clue('(and|&) [the]');
const THROUGH = clue('to|through|thru|till?|until|-');
const OF_EVERY_MONTH = clue('[day] (of|in) (every|each) month|(every|each) month|monthly');
const OF_THE_MONTH = clue('[day] of (the|every|each) month');
const LAST_DAY = clue('[at] [the] (last day|end)');
const ON = clue('[,] [on|every]');
const ON_THE = clue('[,] [on|by]');
const EXCEPT = clue('[,] (except|but|apart from) [on|for]');
const DESCRIBING = clue('the|a|an|my|our|your|his|her|their|this|that|for');
/** No repeat is said without one of these. */
export const REPEAT_SIGNS = new Set([
  ...firstsOf(ADVERBS),
  ...[...WEEKDAY_NAMES].filter((name) => name.endsWith('days')),
  ...wordSet(
    'every each once twice thrice times x days alternate weekdays workdays weekends weeknights mornings afternoons evenings nights',
  ),
]);

const repeating = (repeat: Repeat, rest?: Partial<RepeatValue>): RepeatValue => ({
  kind: 'repeat',
  repeat,
  parts: {},
  ...rest,
});

function readOneWeekday(cursor: Cursor): number | undefined {
  const weekday = WEEKDAYS.get(cursor.word()) ?? pluralWeekday(cursor.word());
  if (weekday !== undefined) cursor.at++;
  return weekday;
}

/** "Monday, Wednesday and Friday", "Mon to Fri", "weekdays". */
function readWeekdays(cursor: Cursor): number[] | undefined {
  const set = cursor.choose(DAY_SETS);
  if (set) return set;
  const first = readOneWeekday(cursor);
  if (first === undefined) return undefined;
  const hyphenated = cursor.token()?.glued && !cursor.token(1)?.glued ? cursor.read(readOneWeekday) : undefined;
  const last = hyphenated ?? cursor.readAfter(THROUGH, readOneWeekday);
  const weekdays = new Set([first]);
  for (let day = first; last !== undefined && day !== last;) weekdays.add((day = (day + 1) % 7));
  for (let count = 1; count < 7; count++) {
    const next = cursor.read(() => {
      cursor.take(AND);
      cursor.skip('every');
      return readOneWeekday(cursor);
    });
    if (next === undefined) break;
    weekdays.add(next);
  }
  return [...weekdays].sort();
}

/** "the first Monday". A task can only repeat on that date of each month. */
function readNthDayOfMonth(cursor: Cursor, interval: number): RepeatValue | undefined {
  cursor.skip('the');
  const dayIn = readNthDay(cursor);
  if (!dayIn) return undefined;
  const { year, month } = partsOf(cursor.today);
  const day = nearest(cursor.today, (step) => dayIn(year, month + step));
  return repeating(pace('month', interval), { parts: { day }, doubt: 'pattern' });
}

/** "the 1st" or "the last day". Of "the 1st and 15th", a task can only hold the one that comes next. */
function readDateOfMonth(cursor: Cursor, interval: number): RepeatValue | undefined {
  const lastDay = cursor.take(LAST_DAY);
  cursor.skip('the');
  const date = lastDay || cursor.skip('last') ? -1 : readOrdinal(cursor);
  if (!date || date > 31) return undefined;
  const another = cursor.readAfter(AND_THE, readOrdinal);
  if (!another || another > 31) return repeating({ every: 'month', interval, monthDay: date });
  const dates = [date, another].sort((one, other) => one - other);
  const monthDay = dates.find((each) => each >= partsOf(cursor.today).date) ?? dates[0];
  return repeating({ every: 'month', interval, monthDay }, { doubt: 'pattern' });
}

function readPlaceInMonth(cursor: Cursor, interval: number, ending?: Pattern): RepeatValue | undefined {
  const placed = cursor.read(readNthDayOfMonth, interval) ?? readDateOfMonth(cursor, interval);
  return !ending || cursor.take(ending) ? placed : undefined;
}

/** "twice a day" or "three times a week", of which a task can hold only the first. */
function readSeveralTimes(cursor: Cursor): RepeatValue | undefined {
  const times =
    cursor.pick(TIMES) ??
    cursor.read(() => {
      const count = readSmall(cursor);
      return cursor.take(TIMES_WORD) ? count : undefined;
    });
  if (!times || times < 2) return undefined;
  const each = cursor.readAfter(PER, () => cursor.pick(UNITS)) ?? cursor.choose(ADVERBS);
  if (each?.every === 'week' && times === 7) return repeating(pace('day'));
  return each && repeating(each, { times, doubt: 'pattern' });
}

/** What may follow "every week" or "monthly" to say on which days. */
function withDays(cursor: Cursor, { every, interval }: Pace): RepeatValue {
  if (every === 'month') {
    const placed = cursor.readAfter(ON_THE, () => readPlaceInMonth(cursor, interval));
    if (placed) return placed;
  }
  const left = every === 'day' && interval === 1 ? cursor.readAfter(EXCEPT, readWeekdays) : undefined;
  if (left && left.length < 7) {
    return repeating({
      every: 'week',
      interval,
      weekdays: [0, ...WORKING_WEEK, 6].filter((day) => !left.includes(day)),
    });
  }
  const weekdays = every === 'week' ? cursor.readAfter(ON, readWeekdays) : undefined;
  return repeating(weekdays ? { every, interval, weekdays } : { every, interval });
}

function readAfterEvery(cursor: Cursor): RepeatValue | undefined {
  const placed = cursor.read(() => readPlaceInMonth(cursor, 1, OF_THE_MONTH));
  if (placed) return placed;
  // "Every first Monday" is of the month, and "every second Monday" is fortnightly.
  const ranked = cursor.sees(RANKING) ? cursor.read(readNthDayOfMonth, 1) : undefined;
  if (ranked) return ranked;
  const date = cursor.read(readDate);
  if (date) return repeating(pace('year'), { parts: { day: date } });
  const ordinal = cursor.read(readOrdinal);
  const count = ordinal ?? (cursor.take(OTHER) ? 2 : UNITS.has(cursor.word()) ? 1 : (cursor.read(readQuantity) ?? 1));
  if (!Number.isInteger(count) || count < 1 || count > 300) return undefined;
  if (count < 24 && cursor.take(HOURS)) return repeating(pace('day'), { doubt: 'pattern' });
  const unit = cursor.pick(UNITS);
  if (unit) return withDays(cursor, pace(unit.every, unit.interval * count));
  const weekdays = readWeekdays(cursor);
  const partOfDay = cursor.pick(PARTS_OF_DAY);
  const parts = partOfDay ? { partOfDay } : {};
  // "Every third Thursday" may as well be of the month.
  const doubt = ordinal && ordinal > 2 ? 'pattern' : undefined;
  if (weekdays) return repeating({ every: 'week', interval: count, weekdays }, { parts, doubt });
  if (partOfDay) return repeating(withDays(cursor, pace('day', count)).repeat, { parts });
  return ordinal && ordinal <= 31 && cursor.atBreak() ? repeating({ ...pace('month'), monthDay: ordinal }) : undefined;
}

/** "on Mondays and Thursdays", but not "Tuesdays with Morrie". */
function readPluralDays(cursor: Cursor, led: boolean): RepeatValue | undefined {
  const plural =
    /^(?:\w+days|weekends|weeknights)$/.test(cursor.word()) ||
    /^(?:morning|afternoon|evening|night)s$/.test(cursor.word(1));
  const describes = cursor.sees(DESCRIBING, -1);
  const weekdays = plural ? readWeekdays(cursor) : undefined;
  if (!weekdays) return undefined;
  const isList = weekdays.length > 1 && cursor.word(-2) === 'and';
  const partOfDay = PARTS_OF_DAY.get(cursor.word().replace(/s$/, ''));
  if (partOfDay) cursor.at++;
  const isClosed = cursor.skip('only') || cursor.atBreak() || cursor.peek(readNumber);
  if (!led && ((describes && !isList) || cursor.word() === 'with' || !isClosed)) return undefined;
  return repeating({ every: 'week', interval: 1, weekdays }, { parts: partOfDay ? { partOfDay } : {} });
}

export function readRepeat(cursor: Cursor): RepeatValue | undefined {
  const from = cursor.at;
  cursor.take(OPENING);
  const led = cursor.at > from && cursor.word(-1) !== 'for';
  if (cursor.at > from && !led && !cursor.sees(EVERY)) return undefined;
  if (cursor.take(ONCE) || cursor.take(EVERY) || cursor.sees(ALTERNATE)) return readAfterEvery(cursor);
  const several = cursor.read(readSeveralTimes);
  if (several) return several;
  const describes = cursor.sees(DESCRIBING, -1);
  const opens = cursor.atOpening();
  const adverb = cursor.choose(ADVERBS);
  // "The weekly shop" only describes a thing.
  if (adverb) return led || cursor.atBreak() || (opens && !describes) ? withDays(cursor, adverb) : undefined;
  return cursor.read(() => readPlaceInMonth(cursor, 1, OF_EVERY_MONTH)) ?? readPluralDays(cursor, led);
}
