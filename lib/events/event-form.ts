import {
  addDays,
  addMinutes,
  dayOf,
  daySchema,
  timeOf,
  type Day,
  type Time,
  type WallTime,
} from '@voice-planner/language';

import { today, toWallTime, wallNow } from '@/lib/device/clock';

import type { CalendarEvent, EventFields } from './events';
import { DEFAULT_MINUTES, endDayOf } from './span';

/** The editor holds times for an all-day event too, for when that switch goes off. */
export type EventForm = EventFields & { time: Time; endDate: Day; endTime: Time; syncToDevice: boolean };
type Times = Pick<EventForm, 'date' | 'time' | 'endDate' | 'endTime'>;

const USUAL_START = '09:00';

const timesOf = (start: Day | WallTime, end: Day | WallTime): Times => ({
  date: dayOf(start),
  time: timeOf(start) ?? USUAL_START,
  endDate: dayOf(end),
  endTime: timeOf(end) ?? '10:00',
});

/** An hour on the given day: the next full hour if that is today. A link may carry anything as its day. */
export function blankForm(asked?: string): EventForm {
  const day = daySchema.safeParse(asked).data ?? today();
  const nextHour = addMinutes(`${wallNow().slice(0, 13)}:00`, 60);
  const start = day === today() ? nextHour : `${day}T${USUAL_START}`;
  return { title: '', allDay: false, syncToDevice: false, ...timesOf(start, addMinutes(start, DEFAULT_MINUTES)) };
}

export const formOf = ({ title, allDay, startAt, endAt, ...event }: CalendarEvent): EventForm => ({
  title,
  allDay,
  syncToDevice: event.syncToDevice,
  reminderMinutesBefore: event.reminderMinutesBefore ?? undefined,
  ...(allDay ? timesOf(startAt, endAt) : timesOf(toWallTime(startAt), toWallTime(endAt))),
});

/** Moves the start, and the end along with it, so that the event keeps its length. */
export function withStart<T extends Times>(form: T, date: Day, time: Time): T {
  const shiftMs = Date.parse(`${date}T${time}:00Z`) - Date.parse(`${form.date}T${form.time}:00Z`);
  return { ...form, ...timesOf(`${date}T${time}`, addMinutes(`${form.endDate}T${form.endTime}`, shiftMs / 60_000)) };
}

/** While an event is shorter than a day, its end day follows its end time: 22:00 to 01:00 ends on the next. */
export function withEndTime(form: EventForm, endTime: Time): EventForm {
  const follows = form.endDate === endDayOf(form.date, form.time, form.endTime);
  return { ...form, endTime, endDate: follows ? endDayOf(form.date, form.time, endTime) : form.endDate };
}

/** An event that ends at midnight does not reach the next day, and must not gain it by becoming all day. */
export function withAllDay(form: EventForm, allDay: boolean): EventForm {
  const endsAtMidnight = form.endTime === '00:00' && form.endDate > form.date;
  return { ...form, allDay, ...(allDay && endsAtMidnight && { endDate: addDays(form.endDate, -1), endTime: '23:59' }) };
}
