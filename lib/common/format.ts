import {
  dayOf,
  daysBetween,
  decimalText,
  minorDigits,
  timeOf,
  type Day,
  type Time,
  type WallTime,
} from '@voice-planner/language';

import { hourCycle, localeTag } from '@/lib/device/locale';

// Making a formatter costs far more than using one, and lists format every row.
const formatters = new Map<string, unknown>();
function formatter<T, Options>(Format: new (locale: string, options: Options) => T, options: Options): T {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Format(localeTag(), options));
  return formatters.get(key) as T;
}

/** Formats a day or wall time in the user's locale, without moving it to any zone. */
export const formatCalendar = (when: Day | WallTime, options: Intl.DateTimeFormatOptions): string =>
  formatter(Intl.DateTimeFormat, { ...options, timeZone: 'UTC' }).format(
    Date.parse(`${dayOf(when)}T${timeOf(when) ?? '00:00'}:00Z`),
  );

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Tomorrow" or "Fri, Jan 8", with the year only when it is another. */
export const formatDay = (day: Day, today: Day): string =>
  NEAR_DAYS[daysBetween(today, day)] ??
  formatCalendar(day, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric',
  });

export const formatTime = (time: Time): string =>
  formatCalendar(`2000-01-01T${time}`, { hour: 'numeric', minute: '2-digit', hourCycle: hourCycle() });

export function formatWhen(when: Day | WallTime, today: Day): string {
  const time = timeOf(when);
  return formatDay(dayOf(when), today) + (time ? `, ${formatTime(time)}` : '');
}

/** 0 is Sunday, as was 2 January 2000. */
export const formatWeekday = (weekday: number, width: 'narrow' | 'short' | 'long' = 'short'): string =>
  formatCalendar(`2000-01-0${2 + weekday}`, { weekday: width });

export function formatMoney(amountMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  const options: Intl.NumberFormatOptions = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  };
  return formatter(Intl.NumberFormat, options).format(Number(decimalText(amountMinor, currency)));
}

/** "1 task", "3 tasks". */
export const countOf = (count: number, one: string, many = `${one}s`): string => `${count} ${count === 1 ? one : many}`;

export function formatReminder(minutesBefore: number | null): string {
  if (minutesBefore === null) return 'None';
  if (minutesBefore === 0) return 'On time';
  if (minutesBefore % 1440 === 0) return `${countOf(minutesBefore / 1440, 'day')} before`;
  return minutesBefore % 60 === 0 ? `${countOf(minutesBefore / 60, 'hour')} before` : `${minutesBefore} min before`;
}
