import { MONTHS } from './calendar';
import { phrase, wordMap, type Cursor } from './cursor';
import { seesCurrency } from './currency-words';
import { readPair, readSmall } from './numbers';
import type { Clock, PartOfDay } from './types';

/** `marked` is set when the words can be nothing but a time, as "3pm" and "half past two" are. */
export type ClockReading = Clock & { marked: boolean; hasMinutes: boolean };

const NAMED_HOURS: [RegExp, number][] = [
  [phrase("[12|twelve|12:00] [o'clock] (noon|noonish|midday|mid day)|high noon"), 12],
  [phrase("[12|twelve|12:00] [o'clock] (midnight|mid night)"), 24],
];
const MERIDIEMS: [RegExp, number][] = [
  [phrase('[in the] (am|a m)'), 0],
  [phrase('[in the] (pm|p m)'), 12],
];
const SHORT_MERIDIEMS = wordMap([
  ['a', 0],
  ['p', 12],
]);
const OCLOCK = phrase("o'clock|o ['] clock");
const HOURS = phrase('hundred hours|hours|hrs|h');
const ROUGHLY = phrase('[-] ish|sharp|on the dot|or so');
const MINUTES = phrase('minutes?|mins?');
const QUARTER = phrase('[a] quarter');
const PAST = phrase('past|after');
const TO = phrase("to|till?|['] til|before|of");
/** What shows that the number before it is no time. */
const COUNTED = phrase(
  `
  %|percent|per|k|grand|hundred|thousand|million|lakhs?|degrees?|°|x|times|each|people|guests|kids|years?|months?|weeks?|
  days?|hours?|minutes?|mins?|seconds|miles?|km|kg|kilos?|lbs?|grams?|inch|inches|feet|foot|cm|mm|met(ers|res)|pages?|
  glasses|reps|points|stars?|st|nd|rd|th|out of|of|/|eleven|- eleven|
  [_] [_] (street|road|avenue|ave|lane|boulevard|blvd|crescent|terrace)`.replace('met(ers|res)', 'meters|metres'),
);

export const PARTS_OF_DAY = wordMap<PartOfDay>([
  ['morning morn', 'morning'],
  ['lunchtime', 'midday'],
  ['afternoon arvo', 'afternoon'],
  ['evening eve dinnertime teatime', 'evening'],
  ['night nite bedtime', 'night'],
]);

type Face = { hour: number; minute?: number; written?: boolean; padded?: boolean };

/** "9", "9:30", "9.30", "930", "9 30", "9h30" or "nine thirty". */
function readFace(cursor: Cursor): Face | undefined {
  const figures = /^(\d\d?)([:.]?)(\d\d)(?::\d\d)?$/.exec(cursor.word());
  const padded = /^0\d/.test(cursor.word());
  if (figures) {
    cursor.at++;
    return { hour: Number(figures[1]), minute: Number(figures[3]), written: figures[2] === ':', padded };
  }
  const hour = readSmall(cursor);
  if (hour === undefined) return undefined;
  const written = cursor.token()?.glued && cursor.token(1)?.kind === 'number' && cursor.skip('h');
  const minute = cursor.read(() => {
    const pair = readPair(cursor);
    // In "at 9 12 March" the second number is the date.
    return pair !== undefined && pair < 60 && !cursor.sees(ORDINAL_END) ? pair : undefined;
  });
  return { hour, minute, written, padded };
}
const ORDINAL_END = phrase('st|nd|rd|th');

function readMeridiem(cursor: Cursor, { written }: Face): number | undefined {
  const short = cursor.token()?.glued && (written || cursor.word() === 'p') ? cursor.pick(SHORT_MERIDIEMS) : undefined;
  return short ?? cursor.choose(MERIDIEMS);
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
  const { hour, minute = 0 } = face;
  const hasMinutes = face.minute !== undefined;
  const military =
    hasMinutes &&
    (face.written || (face.padded ?? false) || hour > 12) &&
    cursor.word(-1).length > 3 &&
    cursor.take(HOURS);
  const oclock = cursor.take(OCLOCK);
  const rough = cursor.take(ROUGHLY);
  const meridiem = readMeridiem(cursor, face);
  cursor.take(ROUGHLY);
  const marked = Boolean(face.written) || military || oclock || rough || meridiem !== undefined;
  if (
    !marked &&
    ((cursor.sees(COUNTED) && !cursor.atBreak()) || cursor.word() === 'of' || seesCurrency(cursor) || gluedOn(cursor))
  )
    return undefined;
  if (
    !marked &&
    !hasMinutes &&
    MONTHS.has(cursor.word()) &&
    cursor.token(1)?.kind !== 'number' &&
    cursor.word(1) !== 'the'
  )
    return undefined;
  const looseAt = marked ? undefined : from;
  if (meridiem !== undefined && hour <= 12) {
    return { hour: (hour % 12) + meridiem, minute, settled: true, marked, hasMinutes };
  }
  return { hour, minute, settled: hour > 12 || hour === 0 || Boolean(face.padded), looseAt, marked, hasMinutes };
}

const gluedOn = (cursor: Cursor): boolean => cursor.token()?.kind === 'word' && Boolean(cursor.token()?.glued);

/** "quarter to eight", "20 min past 3pm", "half seven". */
function readRelativeClock(cursor: Cursor): ClockReading | undefined {
  const half = cursor.skip('half');
  const quarter = !half && cursor.take(QUARTER);
  const minutes = half ? 30 : quarter ? 15 : readSmall(cursor);
  if (!minutes || minutes > 59) return undefined;
  const saidMinutes = cursor.take(MINUTES);
  const past = cursor.take(PAST);
  if (!past && !half && (cursor.word() === 'of' ? !quarter : false)) return undefined;
  const link = cursor.word();
  if (!past && !half && !cursor.take(TO)) return undefined;
  // "10 to 12" is more often a range, and "ten to twelve" is only a time after "at".
  const isRound =
    quarter ||
    saidMinutes ||
    half ||
    (past ? cursor.word(-1) === 'past' || minutes % 5 === 0 : link === 'to' && minutes % 5 === 0);
  const base = isRound ? readPlainClock(cursor) : undefined;
  if (!base || base.hasMinutes || (base.hour > 12 && !base.marked)) return undefined;
  const marked = quarter || saidMinutes || (past ? true : half ? cursor.atBreak() : minutes > 12 && base.marked);
  return { ...base, shift: past || half ? minutes : -minutes, looseAt: undefined, marked, hasMinutes: true };
}

/** A time of day. With `rangeFirst`, "10 to 12" is left to be read as two. */
export function readClock(cursor: Cursor, rangeFirst: boolean): ClockReading | undefined {
  const relative = cursor.read(() => {
    const clock = readRelativeClock(cursor);
    const couldBeRange = clock && !clock.marked && (clock.shift ?? 0) < 0 && (clock.shift ?? 0) >= -12;
    return couldBeRange && rangeFirst ? undefined : clock;
  });
  return relative ?? cursor.read(readPlainClock);
}
