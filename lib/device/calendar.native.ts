import { addDays, timeOf } from '@voice-planner/language';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Access } from './access';
import { fromDeviceSpan, localMidnight, toDeviceSpan } from './calendar-spans';
import { absentStore, type DeviceCalendar, type DeviceStore, type ReminderItem, type Target } from './calendar-types';
import { toInstant } from './clock';

const NOT_FOUND = ['ERR_EVENT_NOT_FOUND', 'ERR_REMINDER_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
/** As iOS spells it. The library's own `EventStatus.CANCELED` never matches. */
const CANCELLED: string = 'cancelled';
/** Android lists only the events that lie wholly inside the range, so a long one needs room on both sides. */
const MARGIN_DAYS = Platform.OS === 'android' ? 45 : 0;

const accessOf = ({ granted, status }: Calendar.PermissionResponse): Access =>
  granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';

/** Only "not found" means that an item is gone. Lost permission and every other fault still reject. */
const unlessMissing = <T>(lookup: Promise<T>): Promise<T | undefined> =>
  lookup.catch((error: { code?: string }) =>
    NOT_FOUND.includes(error.code ?? '') ? undefined : Promise.reject(error),
  );

let lastCall: Promise<unknown> = Promise.resolve();

/** Android reads and writes every event's dates with one formatter, which calls that overlap would garble. */
function alone<T>(call: () => Promise<T>): Promise<T> {
  const result = lastCall.then(call);
  lastCall = result.catch(() => undefined);
  return result;
}

const findEvent = (id: string): Promise<Calendar.Event | undefined> =>
  unlessMissing(alone(() => Calendar.getEventAsync(id)));
const findReminder = (id: string): Promise<Calendar.Reminder | undefined> =>
  unlessMissing(Calendar.getReminderAsync(id));

async function writable(type: Calendar.EntityTypes, defaultId?: string): Promise<Target[]> {
  const rank = ({ id, isPrimary }: Calendar.Calendar): number => (id === defaultId || isPrimary ? 0 : 1);
  return (await Calendar.getCalendarsAsync(type))
    .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
    .sort((a, b) => rank(a) - rank(b))
    .map(({ id, title, source }) => ({ id, name: title, account: source?.name ?? '' }));
}

export const deviceCalendar: DeviceCalendar = {
  access: async () => accessOf(await Calendar.getCalendarPermissionsAsync()),
  requestAccess: async () => accessOf(await Calendar.requestCalendarPermissionsAsync()),
  async targets() {
    // Android has no default calendar, and iOS may have none.
    const usual = await Calendar.getDefaultCalendarAsync().catch(() => undefined);
    return writable(Calendar.EntityTypes.EVENT, usual?.id);
  },
  has: async (id) => !!(await findEvent(id)),
  async create(item, targetId) {
    const calendarId = targetId ?? (await deviceCalendar.targets())[0]?.id;
    if (!calendarId) throw new Error('No calendar takes new events.');
    // The app sends its own reminder, and an alarm here would be a second one.
    return alone(() => Calendar.createEventAsync(calendarId, { title: item.title, ...toDeviceSpan(item), alarms: [] }));
  },
  async update(id, item) {
    // Android reports success for an event that is gone, and both erase fields that are left out.
    const found = await findEvent(id);
    if (!found) return 'missing';
    const { notes, location, availability, alarms } = found;
    const kept = { notes: notes ?? '', location: location ?? '', availability, alarms: alarms ?? [] };
    const save = (): Promise<string> =>
      alone(() => Calendar.updateEventAsync(id, { ...kept, title: item.title, ...toDeviceSpan(item) }));
    await save();
    // iOS sets the times before the all-day flag, so the first save gave them to an event of the other kind.
    if (Platform.OS === 'ios' && found.allDay !== item.allDay) await save();
    return 'updated';
  },
  async remove(id) {
    if (await findEvent(id)) await Calendar.deleteEventAsync(id);
  },
  async eventsAround(first, last) {
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    if (!calendars.length) return [];
    const names = new Map(calendars.map(({ id, title }) => [id, title]));
    const from = localMidnight(addDays(first, -MARGIN_DAYS));
    const until = localMidnight(addDays(last, 1 + MARGIN_DAYS));
    const found = await alone(() => Calendar.getEventsAsync([...names.keys()], from, until));
    return found
      .filter(({ status }) => status !== CANCELLED)
      .map((event) => ({
        ...fromDeviceSpan(event),
        deviceId: event.id,
        title: event.title || 'Untitled event',
        calendarName: names.get(event.calendarId) ?? '',
      }));
  },
};

function toReminder({ title, notes, dueAt, done }: ReminderItem): Calendar.Reminder {
  const reminder = { title, notes: notes ?? '', completed: done, alarms: [] };
  if (!dueAt) return reminder;
  const allDay = !timeOf(dueAt);
  const dueDate = allDay ? localMidnight(dueAt) : new Date(toInstant(dueAt));
  // EventKit wants a start beside every due date.
  return { ...reminder, allDay, dueDate, startDate: dueDate };
}

const appleReminders: DeviceStore<ReminderItem> = {
  access: async () => accessOf(await Calendar.getRemindersPermissionsAsync()),
  requestAccess: async () => accessOf(await Calendar.requestRemindersPermissionsAsync()),
  targets: () => writable(Calendar.EntityTypes.REMINDER),
  has: async (id) => !!(await findReminder(id)),
  create: (item, targetId) => Calendar.createReminderAsync(targetId, toReminder(item)),
  async update(id, item) {
    const found = await findReminder(id);
    if (!found) return 'missing';
    // The library cannot clear a due date.
    if (found.dueDate && !item.dueAt) {
      await Calendar.deleteReminderAsync(id);
      return 'withdrawn';
    }
    await Calendar.updateReminderAsync(id, { ...toReminder(item), location: found.location ?? '' });
    return 'updated';
  },
  async remove(id) {
    await unlessMissing(Calendar.deleteReminderAsync(id));
  },
};

export const deviceReminders: DeviceStore<ReminderItem> = Platform.OS === 'ios' ? appleReminders : absentStore;
