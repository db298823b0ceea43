import { addDays, dayOf, type Day } from '@voice-planner/language';
import type { Event } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Span } from './calendar-types';
import { toInstant, toWallTime } from './clock';

// An all-day event runs between UTC midnights on Android, and from local midnight to 23:59:59 on iOS.

export const localMidnight = (day: Day): Date => new Date(toInstant(`${day}T00:00`));

export function toDeviceSpan({ startAt, endAt, allDay }: Span): Partial<Event> {
  if (!allDay) return { allDay, startDate: new Date(startAt), endDate: new Date(endAt) };
  const dayAfter = addDays(endAt, 1);
  return Platform.OS === 'android'
    ? { allDay, startDate: new Date(startAt), endDate: new Date(dayAfter), timeZone: 'UTC', endTimeZone: 'UTC' }
    : { allDay, startDate: localMidnight(startAt), endDate: new Date(localMidnight(dayAfter).getTime() - 1000) };
}

export function fromDeviceSpan({ startDate, endDate, allDay }: Event): Span {
  const start = new Date(startDate);
  const end = new Date(endDate || startDate);
  if (!allDay) return { allDay, startAt: start.toISOString(), endAt: end.toISOString() };
  const dayAt = (ms: number): Day => {
    const instant = new Date(ms).toISOString();
    return dayOf(Platform.OS === 'android' ? instant : toWallTime(instant));
  };
  return { allDay, startAt: dayAt(start.getTime()), endAt: dayAt(Math.max(start.getTime(), end.getTime() - 1)) };
}
