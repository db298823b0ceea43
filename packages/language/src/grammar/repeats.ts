import { partsOf } from '../day';
import type { Repeat } from '../record-rules';
import { nearest, nthWeekday, pluralWeekday, WEEKDAY_NAMES, WEEKDAYS } from './calendar';
import { PARTS_OF_DAY } from './clocks';
import type { Cursor } from './cursor';
import { readDate } from './dates';
import { readNumber, readOrdinal, readQuantity } from './numbers';
import { clue, firstsOf, phrase, wordMap, wordSet, type Pattern } from './pattern';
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
  [phrase('daily|nightly|everyday'), pace('day')],
  [phrase('fortnightly|biweekly|bi weekly'), pace('week', 2)],
  [phrase('weekly'), pace('week')],
  [phrase('monthly'), pace('month')],
  [phrase('quarterly'), pace('month', 3)],
  [phrase('yearly|annually'), pace('year')],
];
const WORKING_WEEK = [1, 2, 3, 4, 5];
const DAY_SETS: [Pattern, number[]][] = [
  [phrase('weekdays?|workdays?|(week|work|working|business) days?|weeknights?'), WORKING_WEEK],
  [phrase('weekends?'), [0, 6]],
];
const ALTERNATE = phrase('alternate');
const OPENING = phrase('[[and] (repeat|repeats|repeating|recurring) [it|that|this]] [on|for]');
const EVERY = phrase('(every|each) [single]');
const OTHER = phrase('other|alternate');
const ONCE = phrase('once (an?|per|every|each)');
const AND = phrase('[,] (and|&)|,|/');
const AND_THE = phrase('(and|&) [the]');
const THROUGH = phrase('to|through|thru|till?|until|-');
const OF_EVERY_MONTH = phrase('[day] (of|in) (every|each) month|(every|each) month|monthly');
const OF_THE_MONTH = phrase('[day] of (the|every|each) month');
const LAST_DAY = phrase('[at] [the] (last day|end)');
const ON = phrase('[,] [on|every]');
const ON_THE = phrase('[,] [on|by]');
const EXCEPT = phrase('[,] (except|but|apart from) [on|for]');
const DESCRIBING = clue('the|a|an|my|our|your|his|her|their|this|that|for');
/** No repeat is said without one of these. */
export const REPEAT_SIGNS = new Set([
  ...firstsOf(ADVERBS),
  ...[...WEEKDAY_NAMES].filter((name) => name.endsWith('days')),
  ...wordSet('every each once alternate weekdays workdays weekends weeknights mornings afternoons evenings nights'),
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

/** "the 1st", "the last day" or "the first Monday", followed by `ending`. */
function readPlaceInMonth(cursor: Cursor, interval: number, ending?: Pattern): RepeatValue | undefined {
  const lastDay = cursor.take(LAST_DAY);
  cursor.skip('the');
  const nth = lastDay || cursor.skip('last') ? -1 : readOrdinal(cursor);
  const weekday = lastDay ? undefined : cursor.pick(WEEKDAYS);
  const another = weekday === undefined ? cursor.readAfter(AND_THE, readOrdinal) : undefined;
  if (!nth || nth > (weekday === undefined ? 31 : 4) || (ending && !cursor.take(ending))) return undefined;
  if (weekday === undefined)
    return repeating({ every: 'month', interval, monthDay: nth }, { doubt: another ? 'pattern' : undefined });
  const { year, month } = partsOf(cursor.today);
  const day = nearest(cursor.today, (step) => nthWeekday(year, month + step, weekday, nth));
  return repeating({ every: 'month', interval }, { parts: { day }, doubt: 'pattern' });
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
  const date = cursor.read(readDate);
  if (date) return repeating(pace('year'), { parts: { day: date } });
  const ordinal = cursor.read(readOrdinal);
  const count = ordinal ?? (cursor.take(OTHER) ? 2 : UNITS.has(cursor.word()) ? 1 : (cursor.read(readQuantity) ?? 1));
  if (!Number.isInteger(count) || count < 1 || count > 300) return undefined;
  const unit = cursor.pick(UNITS);
  if (unit) return withDays(cursor, pace(unit.every, unit.interval * count));
  const weekdays = readWeekdays(cursor);
  const partOfDay = cursor.pick(PARTS_OF_DAY);
  const parts = partOfDay ? { partOfDay } : {};
  if (weekdays) return repeating({ every: 'week', interval: count, weekdays }, { parts });
  if (partOfDay) return repeating(pace('day', count), { parts });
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
  const partOfDay = PARTS_OF_DAY.get(cursor.word().replace(/s$/, ''));
  if (partOfDay) cursor.at++;
  if (!led && (describes || cursor.word() === 'with' || !(cursor.atBreak() || cursor.peek(readNumber))))
    return undefined;
  return repeating({ every: 'week', interval: 1, weekdays }, { parts: partOfDay ? { partOfDay } : {} });
}

export function readRepeat(cursor: Cursor): RepeatValue | undefined {
  const from = cursor.at;
  cursor.take(OPENING);
  const led = cursor.at > from && cursor.word(-1) !== 'for';
  if (cursor.at > from && !led && !cursor.sees(EVERY)) return undefined;
  if (cursor.take(ONCE) || cursor.take(EVERY) || cursor.sees(ALTERNATE)) return readAfterEvery(cursor);
  const describes = cursor.sees(DESCRIBING, -1);
  const opens = cursor.atOpening();
  const adverb = cursor.choose(ADVERBS);
  // "The weekly shop" only describes a thing.
  if (adverb) return led || cursor.atBreak() || (opens && !describes) ? withDays(cursor, adverb) : undefined;
  return cursor.read(() => readPlaceInMonth(cursor, 1, OF_EVERY_MONTH)) ?? readPluralDays(cursor, led);
}
