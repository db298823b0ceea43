import { addMinutes, dayOf } from '../day';
import { fixedDay } from './calendar';
import { clockAt, readClock, type ClockReading } from './clocks';
import type { Cursor } from './cursor';
import { readDay } from './days';
import { DIRECTIONS, FROM_NOW, minutesIn, nearsLength, readLength, WITHIN } from './lengths';
import { clue, phrase, wordSet } from './pattern';
import { MOVING, takeRangeLink, type Place } from './place';
import { PAYING } from './resolve-amount';
import type { WhenParts } from './types';
import { readPartOfDay } from './when-days';

const POINTING_LEADS = wordSet('at @ by');
const FIRM_LEADS = wordSet('at @ by until til till');
const LOOSE_LEADS = wordSet('before than around due starting starts after');
const THIS_TIME = phrase('[at|around|about|by] this time');
/** Words that make the next number a label or a quantity. */
const NUMBERING = clue(`
  pages?|chapters?|questions?|exercises?|problems?|slides?|rooms?|ages?|sizes?|verses?|units?|number|buy|get|order|need|table for|
  (look|looks|looking|looked) at|(increase|reduce|cut|lower|raise|divide|multiply) [it] by`);
const MONEY_TALK = clue('pay|rent|send|transfer|owe|venmo|zelle|deposit|withdraw|budget|save|invoice');
const HEATING = clue('oven|thermostat|heating|preheat|bake|roast|wash');
const SEPARATE_FROM_NUMBER = /^[@,(~-]$/;

/** "in 20 minutes", "an hour ago", "two hours before noon", and the start of "this time tomorrow". */
export function readCountedTime(cursor: Cursor): WhenParts | undefined {
  const { now } = cursor.setting;
  if (cursor.take(THIS_TIME)) return cursor.peek(readDay) && { clock: clockAt(now) };
  if (!nearsLength(cursor)) return undefined;
  const within = cursor.take(WITHIN);
  const length = readLength(cursor);
  if (!length?.minutes) return undefined;
  const direction = cursor.choose(FROM_NOW) ?? (within ? 1 : undefined);
  if (direction) {
    const wall = addMinutes(now, minutesIn(length) * direction);
    return { day: fixedDay(dayOf(wall)), clock: clockAt(wall) };
  }
  const side = cursor.choose(DIRECTIONS);
  const clock = side && readClock(cursor, false);
  return clock && clock.marked
    ? { clock: { ...clock, shift: (clock.shift ?? 0) + side * minutesIn(length) } }
    : undefined;
}

/** Whether the words before a number show that it is no time. */
function followsCounting(cursor: Cursor, { lead }: Place): boolean {
  const from = cursor.at;
  const numbered = [1, 2, 3].some((back) => {
    cursor.at = from - back;
    return cursor.take(NUMBERING) && cursor.at === from;
  });
  cursor.at = from;
  if (numbered || cursor.sees(PAYING, -1)) return true;
  const couldBePrice = /^(?:\d{3,4}|\d+\.\d\d)$/.test(cursor.word());
  if (couldBePrice && !FIRM_LEADS.has(lead) && cursor.saw(MONEY_TALK, 5)) return true;
  return Number(cursor.word()) > 12 && cursor.saw(HEATING, 4);
}

/** Whether a number with no "pm" or colon is a time, going by the words around it. */
function isTimeHere(cursor: Cursor, clock: ClockReading, ranged: boolean, place: Place): boolean {
  const { lead, before, corrects } = place;
  const { hour, minute, hasMinutes, settled } = clock;
  if (cursor.token()?.glued && cursor.token(1)?.glued && cursor.token(1)?.kind === 'number') return false;
  if (settled && !hasMinutes)
    return hour > 12 && POINTING_LEADS.has(lead) && cursor.atBreak() && cursor.word() !== 'each';
  if (FIRM_LEADS.has(lead)) return true;
  if (corrects?.clock) return ranged || cursor.atBreak();
  if (lead === 'to') return cursor.atBreak() && cursor.saw(MOVING, 10);
  const looksLikeTime = hasMinutes && minute % 5 === 0;
  const dayFollows = Boolean(cursor.peek(() => (cursor.skip('on'), readDay(cursor))));
  if (lead === 'for') return looksLikeTime && (dayFollows || Boolean(before.day));
  if (ranged) return Boolean(lead || before.day || dayFollows) || cursor.atBreak();
  if (before.partOfDay ?? (before.day && before.day.future >= cursor.today)) {
    return cursor.atBreak() || (looksLikeTime && !settled);
  }
  if (LOOSE_LEADS.has(lead) && cursor.atBreak()) return true;
  const partFollows = cursor.peek(() => readPartOfDay(cursor, { lead, before, corrects, first: false }));
  return Boolean(partFollows) || (dayFollows && looksLikeTime && (!settled || cursor.word(-1).length === 4));
}

/** A time, or the times that something starts and ends. */
export function readClocks(cursor: Cursor, place: Place): WhenParts | undefined {
  const inTimestamp = cursor.word() === 't' && cursor.token()?.glued && cursor.skip('t');
  if (!inTimestamp && cursor.token()?.glued && !SEPARATE_FROM_NUMBER.test(cursor.word(-1))) return undefined;
  const from = cursor.at;
  const clock = readClock(cursor, !POINTING_LEADS.has(place.lead));
  if (!clock) return undefined;
  const endClock = cursor.read(() => {
    const end = takeRangeLink(cursor, place) ? readClock(cursor, false) : undefined;
    return end && (end.marked || (end.minute % 5 === 0 && (end.hasMinutes || !end.settled || clock.settled)))
      ? end
      : undefined;
  });
  const to = cursor.at;
  const isCertain = (clock.marked && !clock.shift) || endClock?.marked;
  cursor.at = from;
  // In "room 4 10am" the time starts at the second number.
  const twoNumbers = clock.hasMinutes && !/^\d+\D?\d\d/.test(cursor.word());
  if ((!isCertain || twoNumbers) && followsCounting(cursor, place)) return undefined;
  cursor.at = to;
  if (!isCertain && !clock.marked && !isTimeHere(cursor, clock, Boolean(endClock), place)) return undefined;
  return endClock ? { clock, endClock } : { clock };
}

/** The far end of "Friday 6pm to Sunday 2pm", or of "at 2 tomorrow until 4". */
export function readEnd(cursor: Cursor, place: Place): WhenParts | undefined {
  if (!takeRangeLink(cursor, place)) return undefined;
  const endDay = cursor.read(readDay);
  const endClock = cursor.read(() => {
    cursor.skip('at');
    const clock = readClock(cursor, false);
    return clock && (clock.marked || cursor.atBreak()) ? clock : undefined;
  });
  return endDay ? { endDay, ...(endClock && { endClock }) } : endClock && { endClock };
}
