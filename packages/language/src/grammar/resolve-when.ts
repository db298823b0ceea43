import {
  addDays,
  addMinutes,
  addMonths,
  dayOf,
  daysBetween,
  endOfMonth,
  MINUTES_PER_DAY,
  timeOf,
  type Day,
  type Time,
} from '../day';
import type { Repeat } from '../record-rules';
import { instantIn, wallTimeIn } from '../zone';
import { onOrAfter } from './calendar';
import { clockAt } from './clocks';
import { gatherWhen } from './gather-when';
import { hintIn } from './hints';
import { spansIn } from './spans';
import type { Clock, Doubt, PartOfDay, Setting, Span, Speech, TokenRange, WhenParts } from './types';

export type When = {
  date: Day;
  time?: Time;
  /** The last day of a stretch such as "next year". */
  lastDate?: Day;
  endDate?: Day;
  endTime?: Time;
  allDay?: boolean;
  partOfDay?: PartOfDay;
  repeat?: Repeat;
  /** The date was said, not worked out from a time or a repeat. */
  saidDay: boolean;
  doubts: Doubt[];
  /** The phrases that these fields hold in full, and those that corrections took back. Others stay in the title. */
  spans: Span[];
};

type Preference = 'future' | 'past';

const NOON = 720;

const minutesOf = ({ hour, minute, shift = 0 }: Clock, half?: number): number =>
  (half === undefined ? hour * 60 : (hour % 12) * 60 + half) + minute + shift;

/** Minutes from the start of the day, running past its end for "1 at night". */
function minutesInPart(clock: Clock, part: PartOfDay): number {
  const hour = clock.hour % 12;
  if (part === 'morning') return minutesOf(clock, hour === 0 && (clock.shift ?? 0) < 0 ? NOON : 0);
  if (part === 'night' || (part === 'evening' && hour === 0))
    return minutesOf(clock, hour < 5 ? MINUTES_PER_DAY : NOON);
  return minutesOf(clock, part === 'midday' && hour >= 10 ? 0 : NOON);
}

/** The first such time after `start`. */
function minutesAfter(clock: Clock, start: number): number {
  let minutes = minutesOf(clock, clock.settled ? undefined : 0);
  while (minutes <= start) minutes += clock.settled ? MINUTES_PER_DAY : NOON;
  return minutes;
}

/** With no am or pm, 1 to 6 is pm, and 7 to 11 is am unless the words say evening or that hour is already `gone`. */
function guessMinutes(clock: Clock, hint: PartOfDay | undefined, gone: number): number {
  const [am, pm] = [minutesOf(clock, 0), minutesOf(clock, NOON)];
  const hour = clock.hour % 12;
  if (hint === 'morning' && hour >= 4) return am;
  if (hint === 'night') return minutesInPart(clock, hour < 3 ? 'night' : 'evening');
  if (hour <= 6 || (hint === 'evening' && (hour < 10 || gone > am))) return pm;
  return am <= gone && pm > gone ? pm : am;
}

function firstOccurrence({ weekdays, monthDay }: Repeat, from: Day): Day {
  if (weekdays) return weekdays.map((weekday) => onOrAfter(from, weekday)).sort()[0] ?? from;
  if (!monthDay) return from;
  const day = monthDay < 0 ? endOfMonth(from) : addMonths(from, 0, monthDay);
  return day >= from ? day : addMonths(from, 1, monthDay);
}

/** "Every week … on Friday" and "monthly … on the 5th" say their days apart from their pace. */
function withSaidDay(repeat: Repeat, { day }: WhenParts): Repeat {
  if (repeat.every === 'week' && !repeat.weekdays && day?.weekday !== undefined)
    return { ...repeat, weekdays: [day.weekday] };
  return repeat.every === 'month' && !repeat.monthDay && day?.monthDay ? { ...repeat, monthDay: day.monthDay } : repeat;
}

/** The start in minutes, if the words settle am or pm. */
function settledStart({ day, clock, endClock, partOfDay }: WhenParts): number | undefined {
  if (!clock) return undefined;
  if (clock.settled) return minutesOf(clock) + (partOfDay === 'night' && day && clock.hour < 5 ? MINUTES_PER_DAY : 0);
  if (partOfDay) return minutesInPart(clock, partOfDay);
  if (!endClock?.settled) return undefined;
  const [am, pm] = [minutesOf(clock, 0), minutesOf(clock, NOON)];
  const end = minutesOf(endClock);
  return pm < end || am >= end ? pm : am;
}

/** The first and last days. The last is left out unless it is later. */
function daysOf(
  { day, endDay, clock, minutes }: WhenParts,
  date: Day,
  prefer: Preference,
  today: Day,
): Pick<When, 'date' | 'endDate'> {
  const lastingDays = !clock && minutes ? Math.floor(minutes / MINUTES_PER_DAY) : 0;
  if (!endDay) return { date, endDate: lastingDays > 1 ? addDays(date, lastingDays - 1) : undefined };
  const end = endDay.weekday === undefined ? endDay[prefer] : onOrAfter(date, endDay.weekday);
  // "January 3 to 9", said on the 6th, has already begun.
  const begun =
    day &&
    day.weekday === undefined &&
    [endDay.past, end].find((last) => day.past < today && last >= today && daysBetween(day.past, last) < 21);
  if (begun) return { date: day.past, endDate: begun };
  return { date, endDate: end > date ? end : undefined };
}

function setTimes(when: When, { endClock, minutes }: WhenParts, start: number): void {
  const begins = addMinutes(`${when.date}T00:00`, start);
  let end = minutes ? start + minutes : undefined;
  if (endClock && !when.endDate) end = minutesAfter(endClock, start);
  else if (endClock) end = endClock.settled ? minutesOf(endClock) : guessMinutes(endClock, undefined, -1);
  const ends = end === undefined ? undefined : addMinutes(`${when.endDate ?? when.date}T00:00`, end);
  const endDate = ends ? dayOf(ends) : when.endDate;
  when.date = dayOf(begins);
  when.time = timeOf(begins);
  when.endDate = endDate && endDate > when.date ? endDate : undefined;
  when.endTime = ends && ends > begins ? timeOf(ends) : undefined;
}

/** Puts times that were said in `zone` on the speaker's clock, unless that is unknown or would shift a date of the month. */
function moveToOwnZone(when: When, zone: string, { zone: own }: Setting): boolean {
  const said = `${when.date}T${when.time}`;
  const start = own && wallTimeIn(instantIn(said, zone), own);
  if (start === said) return true;
  when.doubts = [...when.doubts.filter((doubt) => doubt !== 'meridiem'), 'zone'];
  if (!start) return false;
  const { repeat } = when;
  const shift = daysBetween(when.date, dayOf(start));
  if (shift && repeat?.monthDay) return false;
  if (repeat?.weekdays)
    when.repeat = { ...repeat, weekdays: repeat.weekdays.map((day) => (day + shift + 7) % 7).sort() };
  if (when.endTime) {
    const end = wallTimeIn(instantIn(`${when.endDate ?? when.date}T${when.endTime}`, zone), own);
    when.endTime = end > start ? timeOf(end) : undefined;
    when.endDate = dayOf(end);
  }
  when.date = dayOf(start);
  when.time = timeOf(start);
  if (when.endDate && when.endDate <= when.date) when.endDate = undefined;
  return true;
}

const namesNoZone = (span: Span): boolean => span.kind !== 'when' || !span.parts.zone;

/** Whether a repeating task holds all that the phrase says. */
const fitsRepeat = (span: Span): boolean =>
  span.kind === 'when' ? !span.parts.endDay : span.kind === 'repeat' && !span.doubt;

/** When the record in `range` is, or was. Mentions, such as "Friday's party", count only with `useMentions`. */
export function resolveWhen(
  speech: Speech,
  range: TokenRange,
  prefer: Preference,
  { skip, useMentions = prefer === 'past' }: { skip?: TokenRange[]; useMentions?: boolean } = {},
): When | undefined {
  const { parts, spans, doubts, repeat: said } = gatherWhen(spansIn(speech, range, skip), speech.tokens, useMentions);
  const { day, clock, partOfDay, allDay } = parts;
  if (!(day ?? clock ?? partOfDay ?? said ?? allDay)) return undefined;
  const { now: own, zone } = speech.setting;
  // With no day, "9am Pacific" is the next such time over there.
  const now = parts.zone && zone && !day ? wallTimeIn(instantIn(own, zone), parts.zone) : own;
  const today = dayOf(now);
  const elapsed = prefer === 'future' ? minutesOf(clockAt(now)) : -1;
  const repeat = said && withSaidDay(said, parts);

  let start = settledStart(parts);
  if (clock && start === undefined) {
    const isToday = !repeat && (day?.future ?? today) === today;
    start = guessMinutes(clock, hintIn(speech, range), isToday ? elapsed : -1);
    doubts.push('meridiem');
  }
  if (day?.doubt && (prefer === 'future' || day.doubt !== 'week')) doubts.push(day.doubt);

  const passed = start === undefined ? partOfDay === 'morning' && elapsed >= NOON : start < elapsed;
  const date = day?.[prefer] ?? (passed ? addDays(today, 1) : today);
  const days = repeat ? { date: firstOccurrence(repeat, date) } : daysOf(parts, date, prefer, today);
  const when: When = {
    date: days.date,
    endDate: days.endDate,
    lastDate: day?.last,
    allDay,
    partOfDay,
    repeat,
    saidDay: Boolean(day),
    doubts,
    spans,
  };
  if (start !== undefined) setTimes(when, parts, start);
  if (repeat && parts.endDay) doubts.push('pattern');
  if (parts.zone && !moveToOwnZone(when, parts.zone, speech.setting)) when.spans = spans.filter(namesNoZone);
  if (repeat) when.spans = when.spans.filter(fitsRepeat);
  return when;
}
