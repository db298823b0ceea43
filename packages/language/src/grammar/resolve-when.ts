import {
  addDays,
  addMinutes,
  addMonths,
  dayOf,
  daysBetween,
  endOfMonth,
  timeFrom,
  timeOf,
  type Day,
  type Time,
} from '../day';
import type { Repeat } from '../record-rules';
import { onOrAfter } from './calendar';
import { wordMap } from './cursor';
import { MINUTES_PER_DAY } from './lengths';
import { spansIn } from './spans';
import type { Clock, Doubt, PartOfDay, Span, Speech, TokenRange, WhenParts } from './types';
import { RANK } from './when';

export type When = {
  date: Day;
  time?: Time;
  endDate?: Day;
  endTime?: Time;
  allDay?: boolean;
  partOfDay?: PartOfDay;
  repeat?: Repeat;
  /** The date was said, not worked out from a time or a repeat. */
  saidDay: boolean;
  doubts: Doubt[];
  /** The phrases that were used, and those that corrections took back. */
  spans: Span[];
};

type Dating = Extract<Span, { kind: 'when' | 'repeat' }>;
type Gathered = { parts: WhenParts; repeat?: Repeat; spans: Span[]; doubts: Doubt[] };

const NOON = 720;
/** Words that tell am from pm when nothing else does. */
const HINTS = wordMap<PartOfDay>([
  ['breakfast wake alarm sunrise morning brunch', 'morning'],
  [
    `dinner supper drinks party concert gig movie movies cinema film theatre theater pub bar karaoke trivia quiz bed
     evening night tonight reservation show comedy poker`,
    'evening',
  ],
]);

const clash = (one: WhenParts, other: WhenParts): boolean =>
  Boolean((one.day && other.day) ?? (one.clock && other.clock));

/** Joins the phrases of one record. A correction overrides; of rivals, the firmest wins, and then the later. */
function gather(spans: Span[], useMentions: boolean): Gathered {
  const groups: (Gathered & { rank: number })[] = [];
  let correcting = false;
  for (const span of spans) {
    if (span.kind === 'correction') correcting = true;
    if (span.kind !== 'when' && span.kind !== 'repeat') continue;
    const { parts } = span satisfies Dating;
    const repeat = span.kind === 'repeat' ? span.repeat : undefined;
    const rank = span.kind === 'when' ? span.rank : RANK.asked;
    const doubts = span.kind === 'repeat' && span.doubt ? [span.doubt] : [];
    const corrected = correcting
      ? (groups.findLast((group) => clash(group.parts, parts) || (repeat && group.repeat)) ?? groups.at(-1))
      : undefined;
    correcting = false;
    if (!corrected) {
      groups.push({ parts, repeat, rank, doubts, spans: [span] });
      continue;
    }
    // "At 8 pm, no, 9" is still in the evening.
    const old = corrected.parts.clock;
    const half =
      old?.settled && parts.clock && !parts.clock.settled
        ? { partOfDay: old.hour >= 12 ? ('afternoon' as const) : ('morning' as const) }
        : {};
    const weekdays = corrected.repeat?.weekdays && parts.day?.weekday !== undefined ? [parts.day.weekday] : undefined;
    corrected.parts = {
      ...(old && Math.abs((old.hour % 12) - ((parts.clock?.hour ?? 0) % 12)) < 4 && half),
      ...corrected.parts,
      ...(parts.clock && { endClock: undefined }),
      ...parts,
    };
    corrected.repeat = repeat ?? (weekdays && corrected.repeat ? { ...corrected.repeat, weekdays } : corrected.repeat);
    corrected.rank = Math.max(corrected.rank, rank);
    corrected.spans.push(span);
  }
  const result: Gathered = { parts: {}, spans: [], doubts: [] };
  let firmest = 0;
  for (const group of groups.reverse().sort((one, other) => other.rank - one.rank)) {
    const lasts = Boolean(group.parts.minutes && result.parts.clock);
    if (group.rank === RANK.mention && !lasts && (!useMentions || result.parts.day)) continue;
    if (clash(result.parts, group.parts) || (group.repeat && result.repeat)) {
      if (group.rank >= Math.min(firmest, RANK.bare)) result.doubts.push('rival');
      continue;
    }
    firmest = Math.max(firmest, group.rank);
    result.parts = { ...group.parts, ...result.parts };
    result.repeat ??= group.repeat;
    result.doubts.push(...group.doubts);
    result.spans.push(...group.spans);
  }
  result.spans.sort((one, other) => one.from - other.from);
  return result;
}

const minutesOf = ({ hour, minute, shift = 0 }: Clock, half?: number): number =>
  (half === undefined ? hour * 60 : (hour % 12) * 60 + half) + minute + shift;

/** Minutes from the start of the day, running past its end for "1 at night". */
function minutesInPart(clock: Clock, part: PartOfDay): number {
  const hour = clock.hour % 12;
  if (part === 'morning') return minutesOf(clock, hour === 0 && clock.shift ? NOON : 0);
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

export type WhenOptions = { skip?: TokenRange[]; useMentions?: boolean };

/** When the record in `range` is, or was. */
export function resolveWhen(
  speech: Speech,
  range: TokenRange,
  prefer: 'future' | 'past',
  { skip, useMentions = prefer === 'past' }: WhenOptions = {},
): When | undefined {
  const { parts, spans, doubts, repeat: said } = gather(spansIn(speech, range, skip), useMentions);
  const { day, endDay, clock, endClock, partOfDay, allDay } = parts;
  if (!spans.length || !(day ?? clock ?? partOfDay ?? said ?? allDay)) return undefined;
  const { now } = speech.setting;
  const today = dayOf(now);
  const nowMinutes = Number(now.slice(11, 13)) * 60 + Number(now.slice(14, 16));
  const future = prefer === 'future';
  const repeat = said && withSaidDay(said, parts);

  let start: number | undefined;
  if (clock?.settled) start = minutesOf(clock) + (partOfDay === 'night' && day && clock.hour < 5 ? MINUTES_PER_DAY : 0);
  else if (clock && partOfDay) start = minutesInPart(clock, partOfDay);
  else if (clock && endClock?.settled)
    start = (minutesAfter(clock, minutesOf(endClock) - NOON - 1) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  else if (clock) {
    const hint = speech.tokens
      .slice(range.from, range.to)
      .map(({ word }) => HINTS.get(word))
      .findLast(Boolean);
    const isToday = future && !repeat && (!day || day.future === today);
    start = guessMinutes(clock, hint, isToday ? nowMinutes : -1);
    doubts.push('meridiem');
  }

  const passed = future && (start === undefined ? partOfDay === 'morning' && nowMinutes >= NOON : start < nowMinutes);
  let date = day?.[prefer] ?? (passed ? addDays(today, 1) : today);
  if (repeat) date = firstOccurrence(repeat, date);
  if (day?.doubt && (future || day.doubt !== 'week')) doubts.push(day.doubt);
  const when: When = { date, allDay, partOfDay, repeat, saidDay: Boolean(day), doubts, spans };

  if (endDay) {
    const end = endDay.weekday === undefined ? endDay[prefer] : onOrAfter(date, endDay.weekday);
    // "January 3 to 9", said on the 6th, has already begun.
    if (end < date && day && daysBetween(day.past, end) < 60 && day.past <= end) when.date = day.past;
    if (end > when.date) when.endDate = end;
  }
  if (start === undefined) return when;
  const wallAt = (on: Day, minutes: number): string => addMinutes(`${on}T${timeFrom(0, 0)}`, minutes);
  const begins = wallAt(when.date, start);
  const lasting = parts.minutes && start + parts.minutes;
  const end = endClock
    ? when.endDate
      ? endClock.settled
        ? minutesOf(endClock)
        : guessMinutes(endClock, undefined, -1)
      : minutesAfter(endClock, start)
    : lasting;
  const ends = end === undefined ? undefined : wallAt(when.endDate ?? when.date, end);
  const endDate = ends ? dayOf(ends) : when.endDate;
  return {
    ...when,
    date: dayOf(begins),
    time: timeOf(begins),
    endDate: endDate && endDate > dayOf(begins) ? endDate : undefined,
    endTime: ends && timeOf(ends),
  };
}
