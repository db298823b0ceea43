/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone, so it never shifts. */
export type Day = string;
/** A time of day, `HH:mm`. */
export type Time = string;
/** What a wall clock shows, `YYYY-MM-DDTHH:mm`. */
export type WallTime = string;
/** A point in time, as `Date.prototype.toISOString` writes it. These sort as text. */
export type Instant = string;

const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

// UTC has no clock changes, so there, and only there, a day is always 24 hours.
const utcMidnight = (day: Day): number => Date.parse(day);

/** Several times quicker than `toISOString`, and the grammar steps days at every keystroke. */
function dayAt(ms: number): Day {
  const date = new Date(ms);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

/** Months count from 1. A month or date past its range rolls over. */
export const dayFrom = (year: number, month: number, date: number): Day => dayAt(Date.UTC(year, month - 1, date));

export const partsOf = (day: Day): { year: number; month: number; date: number } => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  date: Number(day.slice(8, 10)),
});

export const addDays = (day: Day, count: number): Day => (count ? dayAt(utcMidnight(day) + count * MS_PER_DAY) : day);

export const daysBetween = (from: Day, to: Day): number => (utcMidnight(to) - utcMidnight(from)) / MS_PER_DAY;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, i) => addDays(first, i));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();

/** Weeks run Monday to Sunday. */
export const startOfWeek = (day: Day): Day => addDays(day, -((weekdayOf(day) + 6) % 7));

export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function endOfMonth(day: Day): Day {
  const { year, month } = partsOf(day);
  return dayFrom(year, month + 1, 0);
}

/** Lands on `date` (the same date unless given), or on the last day of a month that is too short. */
export function addMonths(day: Day, count: number, date: number = partsOf(day).date): Day {
  const { year, month } = partsOf(day);
  const last = dayFrom(year, month + count + 1, 0);
  return date < partsOf(last).date ? dayFrom(year, month + count, date) : last;
}

export const dayOf = (when: Day | WallTime): Day => when.slice(0, 10);

export const timeOf = (when: Day | WallTime): Time | undefined => when.slice(11, 16) || undefined;

export const joinDayAndTime = (day: Day, time?: Time | null): Day | WallTime => (time ? `${day}T${time}` : day);

export function addMinutes(wall: WallTime, minutes: number): WallTime {
  const total = Math.floor(Number(wall.slice(11, 13)) * 60 + Number(wall.slice(14, 16)) + minutes);
  const days = Math.floor(total / MINUTES_PER_DAY);
  const left = total - days * MINUTES_PER_DAY;
  return `${addDays(dayOf(wall), days)}T${twoDigits(Math.floor(left / 60))}:${twoDigits(left % 60)}`;
}
