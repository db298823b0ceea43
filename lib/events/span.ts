import {
  addDays,
  addMinutes,
  dayOf,
  daysBetween,
  fieldSchemas,
  timeOf,
  wallTimeIn,
  type Day,
  type FieldsOf,
  type Time,
  type WallTime,
} from '@voice-planner/language';

import { formatTime } from '@/lib/common/format';
import type { Span } from '@/lib/device/calendar-types';
import { toInstant } from '@/lib/device/clock';

type Fields = FieldsOf<'event'>;

export const DEFAULT_MINUTES = 60;

/** "22:00 to 01:00" ends on the next day. */
export const endDayOf = (date: Day, time: Time, endTime: Time): Day => (endTime < time ? addDays(date, 1) : date);

/** The start and end on the local clock. No end means an hour. */
function localSpan({ date, time, endDate, endTime, allDay }: Fields): [Day | WallTime, Day | WallTime] {
  if (allDay || !time) return [date, endDate ?? date];
  const start = `${date}T${time}`;
  if (!endTime) return [start, addMinutes(`${endDate ?? date}T${time}`, DEFAULT_MINUTES)];
  return [start, `${endDate ?? endDayOf(date, time, endTime)}T${endTime}`];
}

export const eventSchema = fieldSchemas.event.refine(
  (fields) => {
    const [start, end] = localSpan(fields);
    return start <= end;
  },
  { path: ['endDate'], error: 'The event ends before it starts.' },
);

export function spanOf(fields: Fields): Span {
  const [start, end] = localSpan(fields);
  if (!timeOf(start)) return { startAt: start, endAt: end, allDay: true };
  // A start in the hour that a clock change skips moves forward, perhaps past the end.
  const [startAt, endAt] = [toInstant(start), toInstant(end)];
  return { startAt, endAt: endAt < startAt ? startAt : endAt, allDay: false };
}

/** The first and last day that an event shows on. One that ends at midnight does not reach the next day. */
export function daysOf({ startAt, endAt, allDay }: Span, zone: string): [Day, Day] {
  if (allDay) return [startAt, endAt];
  const lastMoment = new Date(Math.max(Date.parse(startAt), Date.parse(endAt) - 1)).toISOString();
  return [dayOf(wallTimeIn(startAt, zone)), dayOf(wallTimeIn(lastMoment, zone))];
}

export function touches(span: Span, first: Day, last: Day, zone: string): boolean {
  const [start, end] = daysOf(span, zone);
  return start <= last && end >= first;
}

/** All-day events come first. */
export const byStart = (a: Span, b: Span): number =>
  Number(b.allDay) - Number(a.allDay) || Date.parse(a.startAt) - Date.parse(b.startAt);

/** The part of an event that falls on one day: "9:00 AM – 10:00 AM", or "Until 1:00 AM · Day 2 of 2". */
export function describeOn(day: Day, span: Span, zone: string): string {
  const [first, last] = daysOf(span, zone);
  const clock = (instant: string): string => formatTime(wallTimeIn(instant, zone).slice(11));
  if (first === last) {
    if (span.allDay) return 'All day';
    return span.startAt === span.endAt ? clock(span.startAt) : `${clock(span.startAt)} – ${clock(span.endAt)}`;
  }
  let hours = 'All day';
  if (!span.allDay && day === first) hours = `From ${clock(span.startAt)}`;
  if (!span.allDay && day === last) hours = `Until ${clock(span.endAt)}`;
  return `${hours} · Day ${daysBetween(first, day) + 1} of ${daysBetween(first, last) + 1}`;
}
