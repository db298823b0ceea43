import { addDays, dayOf, type Day } from '@voice-planner/language';
import type { Event } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Span } from './calendar-types';
import { timeZone, toInstant, toWallTime } from './clock';

// An all-day event runs between UTC midnights on Android, and from local midnight to 23:59:59 on iOS.

export const localMidnight = (day: Day): Date => new Date(toInstant(`${day}T00:00`));

export function toDeviceSpan({ startAt, endAt, allDay }: Span): Partial<Event> {
  // An event that was all-day has no zone on iOS, and its times would then move with the phone.
  if (!allDay) return { allDay, startDate: new Date(startAt), endDate: new Date(endAt), timeZone: timeZone() };
  const dayAfter = addDays(endAt, 1);
  return Platform.OS === 'android'
    ? { allDay, startDate: new Date(startAt), endDate: new Date(dayAfter), timeZone: 'UTC', endTimeZone: 'UTC' }
    : { allDay, startDate: localMidnight(startAt), endDate: new Date(localMidnight(dayAfter).getTime() - 1000) };
}

/** The zeros of the scripts that phones count in: Arabic, Persian, Devanagari, Bengali and Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

/** Android writes dates in the digits of the phone's language. */
function dateOf(text: string | Date): Date {
  if (typeof text !== 'string') return text;
  const valueOf = (code: number): number => code - (ZEROS.findLast((zero) => zero <= code) ?? 0x30);
  return new Date(text.replace(/\p{Nd}/gu, (digit) => String(valueOf(digit.charCodeAt(0)))));
}

export function fromDeviceSpan({ startDate, endDate, allDay }: Event): Span {
  const start = dateOf(startDate);
  const end = dateOf(endDate || startDate);
  if (!allDay) return { allDay, startAt: start.toISOString(), endAt: end.toISOString() };
  const dayAt = (ms: number): Day => {
    const instant = new Date(ms).toISOString();
    return dayOf(Platform.OS === 'android' ? instant : toWallTime(instant));
  };
  return { allDay, startAt: dayAt(start.getTime()), endAt: dayAt(Math.max(start.getTime(), end.getTime() - 1)) };
}
