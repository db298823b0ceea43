import { addDays, addMinutes, dayOf, partsOf } from '../day';
import { fixedDay, HOMONYM_WEEKDAYS, MONTHS, realDay, WEEKDAYS } from './calendar';
import { PARTS_OF_DAY, readClock, type ClockReading } from './clocks';
import { Cursor, phrase, wordSet } from './cursor';
import { lineUp } from './tokens';
import { readDate, readHoliday, readWholeMonth } from './dates';
import { readDay, readMonthDay } from './days';
import { MINUTES_PER_DAY, minutesIn, readLength, stepDay } from './lengths';
import { readOrdinal, readSmall } from './numbers';
import type { DayReading, PartOfDay, SpanValue, WhenParts } from './types';

/** How firmly a phrase dates its record. */
export const RANK = { mention: 0, purpose: 1, bare: 2, led: 3, asked: 4 };

const LEAD = phrase(`
  [due|starting|starts|beginning|sometime|some time|anytime|scheduled|later|earlier]
  [on or before|no later than|not later than|on|by|at|@|for|from|before|until|till?|between|over|around|about|to|after]
  [around|about|approximately|approx|roughly|like|exactly]`);
const DAY_LEADS = wordSet(
  'on by for from before until til till between over around due starting starts beginning than at @',
);
const CLOCK_LEADS = wordSet('at @ by before until til till than around due starting starts from between after');
const RANGE_LINK = phrase(
  "-|[up] (to|until|till?)|['] til|through [to]|thru|(and|,) (ends|ending|finishes|finishing) at|(ends|ending|finishing) at",
);
const DETERMINERS = wordSet('the a an my our your his her their that about of re since every each good last');
const MOVING = phrase(
  'move|moved|push|pushed|reschedule|rescheduled|postpone|prepone|shift|change|bump|switch|snooze|defer|delay',
);
const ASKING = phrase('(remind|ping|alert|nudge|tell) (me|us)|reminder');
const NAMING = phrase('watch|watched|see|saw|read|reading|rent|stream|play|listen');
const PLACED = phrase(`
  floor|street|st|avenue|ave|grade|birthday|anniversary|hole|page|chapter|edition|time|try|attempt|row|shelf|level|
  round|draft|half|quarter|century|place|step|one|thing|day|week|month|year|of|wave|season|episode|class|lesson`);
const ALL_DAY = phrase("[for] [it's] [an|the] (all|whole|full|entire) day [long|event|thing]");
const THIS_PART = phrase('this');
const IN_THE = phrase('[early|late|later] [in the|at|during the] [early|late|mid]');
const TONIGHT = phrase('tonight|tonite|to night');
const LAST_NIGHT = phrase('last (night|evening)');
const FIRST_THING = phrase('first thing [in the morning]');
const ROUTINES: [RegExp, PartOfDay][] = [
  [phrase('(before|at|after) breakfast|before (work|school)'), 'morning'],
  [phrase('lunch time|(at|over|during) lunch'), 'midday'],
  [phrase('after (lunch|school)'), 'afternoon'],
  [phrase('after (work|dinner)'), 'evening'],
  [phrase('before bed'), 'night'],
];
const WITHIN = phrase('(in|within|after) [about|around|roughly|like|exactly|just|the next|another]');
const FROM_NOW = phrase('from [right] now|later|hence|time');
const LASTING = phrase('(for|lasting) [about|around]');
const JOINER = phrase(',|-');
const MONTH_LEAD = phrase('in [early]|(next|this) _');
const POSSESSIVE = /^(today|tonight|tomorrow|yesterday|[a-z]+day|night|morning)'s$/;

/** What is known of the words around a piece of the phrase. */
type Place = { lead: string; before: WhenParts; first: boolean; corrects?: WhenParts };

/** "in 20 minutes", "an hour ago". */
function readFromNow(cursor: Cursor): WhenParts | undefined {
  const within = cursor.take(WITHIN);
  const length = readLength(cursor);
  if (!length?.minutes) return undefined;
  const direction = cursor.skip('ago') ? -1 : cursor.take(FROM_NOW) || within ? 1 : 0;
  if (!direction) return undefined;
  const wall = addMinutes(cursor.setting.now, minutesIn(length) * direction);
  const clock = { hour: Number(wall.slice(11, 13)), minute: Number(wall.slice(14, 16)), settled: true };
  return { day: fixedDay(dayOf(wall)), clock };
}

function readPartOfDay(cursor: Cursor, { before, first, lead }: Place): WhenParts | undefined {
  const { today } = cursor;
  if (cursor.take(TONIGHT)) return { day: fixedDay(today), partOfDay: 'night' };
  if (cursor.take(LAST_NIGHT)) return { day: fixedDay(addDays(today, -1)), partOfDay: 'night' };
  if (cursor.word(-1) !== 'the' && cursor.take(FIRST_THING)) return { partOfDay: 'morning' };
  const from = cursor.at;
  cursor.take(IN_THE);
  const present = cursor.take(THIS_PART);
  const introduced = cursor.word(-1) === 'the' || (cursor.at === from && lead === 'at');
  const partOfDay = cursor.pick(PARTS_OF_DAY);
  if (!partOfDay) return undefined;
  if (present) return { day: fixedDay(today), partOfDay };
  if (before.day || (!first && (introduced || cursor.atBreak())) || (introduced && cursor.atBreak()))
    return { partOfDay };
  return cursor.peek(() => cursor.skip('at') && readClock(cursor, false)) && cursor.sees(OPENING, -2)
    ? { partOfDay }
    : undefined;
}
const OPENING = phrase('me|,|.');

/** Whether a day that could be something else is a day here. */
function isDayHere(cursor: Cursor, from: number, { lead, first, corrects }: Place): boolean {
  const said = cursor.source.tokens.slice(from, cursor.at);
  const [opening] = said;
  if (!opening) return false;
  const led = DAY_LEADS.has(lead) || !first || Boolean(corrects);
  if (said.length === 1 && HOMONYM_WEEKDAYS.has(opening.word)) {
    const timed = cursor.peek(() => {
      const at = cursor.skip('at');
      const clock = readClock(cursor, true);
      return clock && (at || clock.marked);
    });
    const follows = cursor.source.tokens[from - 1]?.word ?? '';
    if (DETERMINERS.has(follows) || /^(?:i|we|he|she|they|some|get|just)$/.test(follows)) return false;
    return Boolean(timed) || PARTS_OF_DAY.has(cursor.word()) || (led ? cursor.atBreak() : cursor.atStop());
  }
  // "1/2 cup" and "24/7" are not dates, nor is the score in "feeling 4/5".
  if (said.length === 3 && said[1]?.word === '/' && opening.kind === 'number' && said[2]?.kind === 'number') {
    const fraction = /^(?:[1-3]\/[2-48]|24\/7|\d+\/(?:5|10))$/.test(said.map(({ word }) => word).join(''));
    return fraction
      ? led && cursor.word() !== 'of' && cursor.atBreak()
      : led || cursor.atBreak() || cursor.token()?.kind === 'number';
  }
  return !(said.at(-1)?.word === 'later' && cursor.sees(NAMING, from - cursor.at - 1));
}

/** "the 15th", but not in "the 15th floor". */
function readLoneMonthDay(cursor: Cursor, { lead, first, corrects }: Place): DayReading | undefined {
  const the = cursor.word() === 'the';
  const inWords = cursor.token(the ? 1 : 0)?.kind === 'word';
  const day = readMonthDay(cursor);
  if (!day || cursor.sees(PLACED)) return undefined;
  const led = DAY_LEADS.has(lead) && lead !== 'at';
  if (inWords && !the && (day.monthDay ?? 0) < 4) return undefined;
  if (cursor.atBreak() || cursor.token()?.kind === 'number') return the || led || !first || corrects ? day : undefined;
  return /^(?:on|by)$/.test(lead) && (!inWords || (day.monthDay ?? 0) > 3) ? day : undefined;
}

/** The same month as `other`, for the bare end of "March 3 to 5" or the bare start of "3 to 5 March". */
function sameMonth(other: DayReading, date: number): DayReading | undefined {
  const [future, past] = [other.future, other.past].map((day) => realDay(partsOf(day).year, partsOf(day).month, date));
  return future && past ? { future, past } : undefined;
}

function readDatesSharingMonth(cursor: Cursor): WhenParts | undefined {
  cursor.skip('the');
  const date = cursor.read(readOrdinal) ?? readSmall(cursor);
  if (!date || !cursor.take(RANGE_LINK) || cursor.sees(DATE_GOES_ON, 1)) return undefined;
  const endDay = MONTHS.has(cursor.word()) ? undefined : readDate(cursor);
  const day = endDay && sameMonth(endDay, date);
  return day && endDay && day.future < endDay.future ? { day, endDay } : undefined;
}
const DATE_GOES_ON = phrase('-|/');

function readEndDay(cursor: Cursor, start: DayReading, { lead }: Place): DayReading | undefined {
  const hyphenated = cursor.token()?.glued && WEEKDAYS.has(cursor.word());
  if (!hyphenated && !cursor.take(RANGE_LINK) && !(lead === 'between' && cursor.skip('and'))) return undefined;
  const day = cursor.read(readDay);
  if (day) return day;
  cursor.skip('the');
  const ordinal = cursor.read(readOrdinal);
  const date =
    ordinal ?? (start.weekday === undefined && cursor.token(-2)?.kind === 'number' ? readSmall(cursor) : undefined);
  if (!date || !cursor.atBreak()) return undefined;
  const end = sameMonth(start, date);
  if (end && end.future > start.future) return end;
  const { year, month } = partsOf(start.future);
  const nextMonth = ordinal && realDay(year, month + 1, date);
  return nextMonth ? fixedDay(nextMonth) : undefined;
}

function readDays(cursor: Cursor, place: Place): WhenParts | undefined {
  const shared = cursor.read(readDatesSharingMonth);
  if (shared) return shared;
  const from = cursor.at;
  const day =
    cursor.read(() => {
      const found = readDay(cursor);
      return found && isDayHere(cursor, from, place) ? found : undefined;
    }) ??
    cursor.read(() => readLoneMonthDay(cursor, place)) ??
    (cursor.sees(MONTH_LEAD) && place.first
      ? cursor.read(() => (cursor.skip('in'), cursor.skip('early'), readWholeMonth(cursor)))
      : undefined);
  if (!day) return undefined;
  const endDay = cursor.read(() => readEndDay(cursor, day, place));
  return endDay ? { day, endDay } : { day };
}

/** Whether a number with no "pm" or colon is a time here. */
function isClockHere(cursor: Cursor, clock: ClockReading, ranged: boolean, { lead, before, corrects }: Place): boolean {
  const { hour, hasMinutes } = clock;
  if (hour > 12 && !hasMinutes && !/^(?:at|@)$/.test(lead)) return false;
  if (hour > 12 && !hasMinutes) return cursor.atBreak();
  if (/^(?:at|@|by|until|till?)$/.test(lead)) return hour > 0 || hasMinutes;
  if (corrects?.clock) return cursor.atBreak() || ranged;
  const dayFollows = cursor.peek(() => {
    const found = readPartOfDay(cursor, { lead: '', before: {}, first: true });
    return found ?? ((hasMinutes || ranged || CLOCK_LEADS.has(lead)) && (cursor.skip('on'), readDay(cursor)));
  });
  if (lead === 'for') return hasMinutes && (Boolean(dayFollows) || Boolean(before.day));
  if (lead === 'to') return cursor.atBreak() && cursor.saw(MOVING, 10);
  const afterDay = Boolean(before.partOfDay ?? (before.day && before.day.future >= cursor.today));
  if (afterDay) return ranged || cursor.atBreak() || (hasMinutes && !clock.settled);
  if (CLOCK_LEADS.has(lead)) return lead === 'from' || lead === 'between' ? ranged : cursor.atBreak();
  return (
    Boolean(dayFollows) &&
    (ranged ||
      Boolean(clock.shift) ||
      cursor.word() === 'in' ||
      (hasMinutes && !clock.settled && cursor.word() !== 'yesterday') ||
      (/^(?:tonight|this)$/.test(cursor.word()) && cursor.word(1) !== 'morning'))
  );
}

function readClocks(cursor: Cursor, place: Place): WhenParts | undefined {
  const previous = cursor.token(-1);
  if (cursor.token()?.glued && previous && !/^[@,(~-]$/.test(previous.word) && previous.word !== 't') return undefined;
  const clock = readClock(cursor, !/^(?:at|by|@)$/.test(place.lead));
  if (!clock) return undefined;
  const endClock = cursor.read(() =>
    cursor.take(RANGE_LINK) || (place.lead === 'between' && cursor.skip('and')) ? readClock(cursor, false) : undefined,
  );
  if (!clock.marked && !endClock?.marked && !isClockHere(cursor, clock, Boolean(endClock), place)) return undefined;
  return endClock ? { clock, endClock } : { clock };
}

/** "for two hours" or "for three days", after a day or a time. */
function readLasting(cursor: Cursor, { day, clock }: WhenParts): WhenParts | undefined {
  const length = cursor.take(LASTING) ? readLength(cursor) : undefined;
  if (!length) return undefined;
  if (minutesIn(length) < MINUTES_PER_DAY) return { minutes: length.minutes };
  return day && !clock ? { endDay: fixedDay(addDays(stepDay(day.future, length, 1), -1)) } : undefined;
}

/** The far end of "Friday 6pm to Sunday 2pm", or of "at 2 tomorrow until 4". */
function readEnd(cursor: Cursor): WhenParts | undefined {
  if (!cursor.take(RANGE_LINK)) return undefined;
  const endDay = cursor.read(readDay);
  const endClock = cursor.read(() => (cursor.skip('at'), readClock(cursor, false)));
  if (endClock && !endClock.marked && !cursor.atBreak()) return undefined;
  return endDay ? { endDay, ...(endClock && { endClock }) } : endClock && { endClock };
}

function readPiece(
  cursor: Cursor,
  before: WhenParts,
  first: boolean,
  corrects?: WhenParts,
): [WhenParts, string] | undefined {
  const whole = cursor.take(ALL_DAY)
    ? { allDay: true }
    : (cursor.read(() => readLasting(cursor, before)) ?? (before.clock && cursor.read(readEnd)));
  if (whole) return [whole, ''];
  const routine = first ? undefined : cursor.choose(ROUTINES);
  // "After work" says more than any field holds, so the words stay in the title.
  if (routine) return undefined;
  const fromNow = cursor.read(readFromNow);
  if (fromNow) return [fromNow, 'in'];
  const from = cursor.at;
  const counted = cursor.word() === 'after' ? cursor.read(readDay) : undefined;
  if (counted) return [{ day: counted }, 'in'];
  cursor.take(LEAD);
  const leads = cursor.source.tokens.slice(from, cursor.at).map(({ word }) => word);
  const lead =
    leads.findLast((word, index) => index === 0 || !/^(?:around|about|approx.*|roughly|like|exactly)$/.test(word)) ??
    '';
  const place = { lead, before, first, corrects };
  const parts =
    cursor.read(() => readPartOfDay(cursor, place)) ??
    cursor.read(() => readDays(cursor, place)) ??
    cursor.read(() => readClocks(cursor, place)) ??
    (leads.length ? cursor.read(readFromNow) : undefined);
  return parts && [parts, lead];
}

const overlaps = (one: WhenParts, other: WhenParts): boolean => Object.keys(other).some((key) => key in one);

function rankOf(cursor: Cursor, from: number, lead: string, parts: WhenParts): number {
  const wordBefore = cursor.source.tokens[from - 1]?.word ?? '';
  const back = from - cursor.at;
  if (cursor.sees(ASKING, back - 2) || cursor.sees(ASKING, back - 1)) return RANK.asked;
  if (lead === 'to') return cursor.saw(MOVING, 12) ? RANK.asked : RANK.mention;
  if (parts.minutes && !parts.day && !parts.clock) return RANK.mention;
  if (parts.clock)
    return lead === 'for' ? RANK.purpose : lead || !DETERMINERS.has(wordBefore) ? RANK.led : RANK.mention;
  const at = cursor.at;
  cursor.at = from + (lead ? 1 : 0);
  const holiday = cursor.peek(readHoliday);
  const near = /^(?:today|tomorrow|tonight|yesterday|this|next|in)$/.test(cursor.word());
  const opensWithThe = cursor.word() === 'the';
  cursor.at = at;
  if (holiday)
    return cursor.atBreak() && /^(?:on|by|before|until|due|at)$/.test(lead)
      ? RANK.led
      : wordBefore === 'is'
        ? RANK.bare
        : RANK.mention;
  if (lead === 'about' || (lead === 'from' && !parts.endDay && !(parts.day && near && parts.day.future > cursor.today)))
    return RANK.mention;
  if (opensWithThe && /^weekend$/.test(cursor.word(-1)) && !cursor.atBreak()) return RANK.mention;
  if (lead === 'for' || lead === 'after' || lead === 'until') return RANK.purpose;
  if (lead) return RANK.led;
  if (DETERMINERS.has(wordBefore) && !near && (!cursor.atBreak() || !/^(?:her|that)$/.test(wordBefore)))
    return RANK.mention;
  return near ? RANK.led : RANK.bare;
}

/** A whole phrase of days and times. `corrects` is the phrase that "no wait" has just taken back. */
export function readWhen(cursor: Cursor, corrects?: WhenParts, opening: WhenParts = {}): SpanValue | undefined {
  const from = cursor.at;
  const owner = POSSESSIVE.exec(cursor.word())?.[1];
  if (owner) return readPossessive(cursor, owner);
  let parts: WhenParts = {};
  let firstLead: string | undefined;
  for (;;) {
    const first = firstLead === undefined;
    const piece = cursor.read(() => {
      if (!first) cursor.take(JOINER);
      const found = readPiece(cursor, { ...opening, ...parts }, first, corrects);
      return found && !overlaps(parts, found[0]) ? found : undefined;
    });
    if (!piece) break;
    parts = { ...parts, ...piece[0] };
    firstLead ??= piece[1];
  }
  if (firstLead === undefined) return undefined;
  return { kind: 'when', parts, rank: corrects ? RANK.led : rankOf(cursor, from, firstLead, parts) };
}

/** "Tomorrow's meeting" mentions a day without being dated by it. */
function readPossessive(cursor: Cursor, owner: string): SpanValue | undefined {
  const word = owner === 'tonight' || owner === 'morning' ? 'today' : owner === 'night' ? 'yesterday' : owner;
  const token = cursor.token();
  if (!token) return undefined;
  const day = readDay(new Cursor(lineUp([{ ...token, word }]), cursor.setting));
  cursor.at++;
  return day && { kind: 'when', parts: { day }, rank: RANK.mention };
}
