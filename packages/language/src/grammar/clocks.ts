import type { WallTime } from '../day';
import { MONTHS } from './calendar';
import type { Cursor } from './cursor';
import { seesCurrency } from './currency-words';
import { readOrdinal, readPair, readSmall, seesQuantity } from './numbers';
import { clue, firstsOf, phrase, wordMap, type Pattern } from './pattern';
import type { Clock, PartOfDay } from './types';

/** `marked` is set when the words can be nothing but a time, as "3pm" and "half past two" are. */
export type ClockReading = Clock & { marked: boolean; hasMinutes: boolean };

const NAMED_HOURS: [Pattern, number][] = [
  [phrase("[12|twelve|12:00] [o'clock] (noon|noonish|midday|mid day)|high noon"), 12],
  [phrase("[12|twelve|12:00] [o'clock] (midnight|mid night)"), 24],
];
const MERIDIEMS: [Pattern, number][] = [
  [phrase('[in the] (am|a m)'), 0],
  [phrase('[in the] (pm|p m)'), 12],
];
const SHORT_MERIDIEMS = wordMap([
  ['a', 0],
  ['p', 12],
]);
const MERIDIEM = clue('am|pm');
const OCLOCK = phrase("o'clock|o ['] clock");
const HOURS = phrase('hours|hrs|h');
const ON_THE_HOUR = phrase('hundred (hours|am|pm)');
const LEADING_ZERO = phrase('oh|o|zero');
const CLOCK_OPENERS = firstsOf([...NAMED_HOURS, LEADING_ZERO]);
const LABELLED = clue('room|seat|flat|apartment|apt|gate|unit|class|form|platform|bus|row');
const ROUGHLY = clue('[-] ish|sharp|approximately|on the dot|or so');
const MINUTES = phrase('minutes?|mins?');
const QUARTER = phrase('[a] quarter');
const PAST = phrase('past|after');
const TO = phrase("to|till?|['] til|before|of");
const ORDINAL_END = phrase('st|nd|rd|th');
/** What shows that the number before it is no time. */
const COUNTED = clue(`
  %|percent|per|k|grand|hundred|thousand|million|lakhs?|degrees?|°|x|times|people|guests|kids|years?|months?|weeks?|days?|
  hours?|minutes?|mins?|seconds|miles?|km|kg|kilos?|lbs?|grams?|inch|inches|feet|foot|cm|mm|meters|metres|pages?|glasses|
  reps|points|stars?|out of|of|/|[-] eleven`);
const STREET = clue('[_] [_] (street|road|avenue|ave|lane|boulevard|blvd|crescent|terrace)');

export const PARTS_OF_DAY = wordMap<PartOfDay>([
  ['morning morn', 'morning'],
  ['lunchtime', 'midday'],
  ['afternoon arvo', 'afternoon'],
  ['evening eve dinnertime teatime', 'evening'],
  ['night nite bedtime', 'night'],
]);

export const clockAt = (wall: WallTime): Clock => ({
  hour: Number(wall.slice(11, 13)),
  minute: Number(wall.slice(14, 16)),
  settled: true,
});

/** `written` is set by a colon or the like, and `padded` by a leading zero. */
type Face = { hour: number; minute?: number; written?: boolean; padded?: boolean };

/** Whether a month follows that has no date of its own after it, so that the number before is its date. */
const monthFollows = (cursor: Cursor): boolean =>
  MONTHS.has(cursor.word()) &&
  cursor.word(1) !== 'the' &&
  !cursor.peek(() => (cursor.at++, cursor.read(readOrdinal) ?? readSmall(cursor)));

function readMinutes(cursor: Cursor): number | undefined {
  if (cursor.sees(ON_THE_HOUR) && cursor.skip('hundred')) return 0;
  // "Eleven five pm".
  const pair = cursor.word() === 'five' && cursor.sees(MERIDIEM, 1) ? readSmall(cursor) : readPair(cursor);
  return pair !== undefined && pair < 60 && !cursor.sees(ORDINAL_END) && !monthFollows(cursor) ? pair : undefined;
}

/** "9", "9:30", "9.30", "930", "9 30", "9h30", "nine thirty" or "oh nine hundred". */
function readFace(cursor: Cursor): Face | undefined {
  const figures = /^(\d\d?)([:.]?)(\d\d)(?::\d\d)?$/.exec(cursor.word());
  const padded = /^0\d/.test(cursor.word()) || (cursor.word(2) === 'hundred' && cursor.take(LEADING_ZERO));
  if (figures) {
    cursor.at++;
    return { hour: Number(figures[1]), minute: Number(figures[3]), written: figures[2] === ':', padded };
  }
  const hour = readSmall(cursor);
  if (hour === undefined) return undefined;
  // "2h" alone is more often a length.
  const lettered = cursor.token()?.glued && (hour > 12 || cursor.token(1)?.glued) && cursor.skip('h');
  const written = lettered || (!cursor.token()?.glued && /^\d\d$/.test(cursor.word(1)) && cursor.skip(':'));
  const hundred = padded && cursor.skip('hundred');
  return { hour, minute: hundred ? 0 : cursor.read(readMinutes), written, padded };
}

function readMeridiem(cursor: Cursor): number | undefined {
  const short = cursor.token()?.glued && !cursor.sees(LABELLED, -2) ? cursor.pick(SHORT_MERIDIEMS) : undefined;
  if (cursor.token(1)?.glued && cursor.sees(MERIDIEM, 1)) cursor.skip('.');
  return short ?? cursor.choose(MERIDIEMS);
}

/** Whether the number just read counts or names something. */
function countsSomething(cursor: Cursor, hasMinutes: boolean): boolean {
  const gluedToWord = cursor.token()?.kind === 'word' && cursor.token()?.glued;
  if (gluedToWord || cursor.sees(COUNTED) || seesCurrency(cursor)) return true;
  return (!cursor.atBreak() && cursor.sees(STREET)) || (!hasMinutes && monthFollows(cursor));
}

function readPlainClock(cursor: Cursor): ClockReading | undefined {
  const named = cursor.choose(NAMED_HOURS);
  if (named) {
    cursor.take(ROUGHLY);
    return { hour: named, minute: 0, settled: true, marked: true, hasMinutes: false };
  }
  const from = cursor.at;
  const face = readFace(cursor);
  if (!face || face.hour > 24 || (face.minute ?? 0) > 59) return undefined;
  const { hour, minute = 0, written = false, padded = false } = face;
  const hasMinutes = face.minute !== undefined;
  const military = hasMinutes && (written || !cursor.word(-1).includes('.')) && cursor.take(HOURS);
  const oclock = cursor.take(OCLOCK);
  const rough = cursor.take(ROUGHLY);
  const meridiem = readMeridiem(cursor);
  cursor.take(ROUGHLY);
  const marked = written || oclock || rough || meridiem !== undefined || (military && (padded || hour > 9));
  if (!marked && (military || countsSomething(cursor, hasMinutes))) return undefined;
  if (meridiem !== undefined && hour <= 12) {
    return { hour: (hour % 12) + meridiem, minute, settled: true, marked, hasMinutes };
  }
  const settled = hour > 12 || hour === 0 || padded || military;
  return { hour, minute, settled, looseAt: marked ? undefined : from, marked, hasMinutes };
}

/** "quarter to eight", "20 min past 3pm", "half seven". */
function readRelativeClock(cursor: Cursor): ClockReading | undefined {
  const half = cursor.skip('half');
  const quarter = !half && cursor.take(QUARTER);
  const minutes = half ? 30 : quarter ? 15 : readSmall(cursor);
  if (!minutes || minutes > 59) return undefined;
  const named = cursor.take(MINUTES) || quarter;
  const link = cursor.word();
  const past = cursor.take(PAST);
  if (!past && !half && !cursor.take(TO)) return undefined;
  const rounded = minutes % 5 === 0 || minutes > 12;
  const idiomatic = named || half || link === 'past' || (rounded && link !== 'of' && link !== 'before');
  const base = idiomatic ? readPlainClock(cursor) : undefined;
  const firm = named || link === 'past';
  if (!base || (!firm && (base.minute > 0 || (base.hour > 12 && !base.marked)))) return undefined;
  // "10 to 12" is more often a range, and "half seven" may go on as "half seven pounds".
  const marked = named || past || (half ? cursor.atBreak() : minutes > 12 && base.marked);
  return { ...base, shift: past || half ? minutes : -minutes, looseAt: undefined, marked, hasMinutes: true };
}

/** A time of day. With `rangeFirst`, "10 to 12" is left to be read as two. */
export function readClock(cursor: Cursor, rangeFirst: boolean): ClockReading | undefined {
  if (!seesQuantity(cursor) && !CLOCK_OPENERS.has(cursor.word())) return undefined;
  const relative = cursor.read(() => {
    const clock = readRelativeClock(cursor);
    const couldBeRange = clock && !clock.marked && (clock.shift ?? 0) < 0 && (clock.shift ?? 0) >= -12;
    return couldBeRange && rangeFirst ? undefined : clock;
  });
  return relative ?? cursor.read(readPlainClock);
}
