import { Platform } from 'react-native';

// Stands in for expo-calendar's native module, under the library's real JavaScript, with each platform's
// own errors and oddities. Import it before anything that reaches the calendar.

const ios = Platform.OS === 'ios';
const fail = (code) => Promise.reject(Object.assign(new Error(code), { code }));
const calendar = (id, title, more) => ({ id, title, allowsModifications: true, source: { name: 'Account' }, ...more });

const initial = () => ({
  permission: { event: 'granted', reminder: 'granted' },
  /** What the user answers when asked. */
  answer: 'granted',
  calendars: [
    calendar('1', 'Holidays', { allowsModifications: false }),
    calendar('2', 'Work'),
    calendar('3', 'Home', ios ? {} : { isPrimary: true }),
  ],
  events: new Map(),
  reminders: new Map(),
  /** Runs before each save, and may throw or wait. */
  beforeSave: async (_details) => {},
  lastId: 0,
  /** The zero of the script in which Android writes dates. */
  zero: '0',
});

export const phoneCalendar = initial();
export const resetCalendar = () => void Object.assign(phoneCalendar, initial());

const needs =
  (type, call) =>
  async (...args) =>
    phoneCalendar.permission[type] === 'granted'
      ? call(...args)
      : fail(ios ? 'ERR_MISSION_PERMISSIONS' : 'E_MISSING_PERMISSIONS');

let datesInUse = 0;

/** Android's module shares one date formatter between threads. */
const formatsDates =
  (call) =>
  async (...args) => {
    const overlapped = datesInUse++ > 0;
    try {
      const result = await call(...args);
      return overlapped && !ios ? await fail('E_GARBLED_DATES') : result;
    } finally {
      datesInUse -= 1;
    }
  };

const inLocalDigits = (text) =>
  ios ? text : text.replace(/\d/g, (digit) => String.fromCharCode(phoneCalendar.zero.charCodeAt(0) + Number(digit)));
const reported = (event) => ({
  ...event,
  startDate: inLocalDigits(event.startDate),
  endDate: inLocalDigits(event.endDate),
});

const permission = async (type) => ({
  status: phoneCalendar.permission[type],
  granted: phoneCalendar.permission[type] === 'granted',
});

function request(type) {
  if (phoneCalendar.permission[type] === 'undetermined') phoneCalendar.permission[type] = phoneCalendar.answer;
  return permission(type);
}

async function save(items, { id, ...details }, erasedUnlessSent) {
  await phoneCalendar.beforeSave(details);
  const key = id ?? String(++phoneCalendar.lastId);
  items.set(key, { ...items.get(key), ...erasedUnlessSent, ...details, id: key });
  return key;
}

const eventCalls = {
  getCalendarPermissionsAsync: () => permission('event'),
  requestCalendarPermissionsAsync: () => request('event'),
  async getCalendarsAsync(type) {
    if (ios && !type) return fail('ERR_MISSION_PERMISSIONS');
    return needs(type, () => (type === 'event' ? phoneCalendar.calendars : [calendar('list', 'Errands')]))();
  },
  getEventByIdAsync: needs(
    'event',
    (id) => phoneCalendar.events.get(id) ?? fail(ios ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND'),
  ),
  getEventsAsync: needs('event', (from, until) =>
    [...phoneCalendar.events.values()]
      .filter(({ startDate, endDate }) =>
        ios ? startDate < until && endDate >= from : startDate >= from && endDate <= until,
      )
      .map(reported),
  ),
  saveEventAsync: needs('event', (details) => {
    if (details.id && !phoneCalendar.events.has(details.id)) return ios ? fail('ERR_EVENT_NOT_FOUND') : details.id;
    const target = phoneCalendar.calendars.find(({ id }) => id === details.calendarId);
    if (!details.id && !target?.allowsModifications) return fail('ERR_CALENDAR_ID_NOT_FOUND');
    const erased = {
      alarms: [],
      ...(ios ? { title: '', notes: '', location: '', allDay: false } : { timeZone: 'local' }),
    };
    // iOS sets the times first, and an event that is still all-day is taken to drop them.
    const tooEarly = ios && phoneCalendar.events.get(details.id)?.allDay && !details.allDay;
    const { startDate: _start, endDate: _end, ...timeless } = details;
    return save(phoneCalendar.events, tooEarly ? timeless : details, erased);
  }),
  deleteEventAsync: needs('event', ({ id }) => phoneCalendar.events.delete(id) || ios || fail('E_EVENT_NOT_DELETED')),
};

for (const name of ['getEventByIdAsync', 'getEventsAsync', 'saveEventAsync'])
  eventCalls[name] = formatsDates(eventCalls[name]);

const noReminder = () => fail('ERR_REMINDER_NOT_FOUND');

const appleCalls = {
  getDefaultCalendarAsync: needs('event', () => phoneCalendar.calendars[2] ?? fail('ERR_DEFAULT_CALENDAR_NOT_FOUND')),
  getRemindersPermissionsAsync: () => permission('reminder'),
  requestRemindersPermissionsAsync: () => request('reminder'),
  getReminderByIdAsync: needs('reminder', (id) => phoneCalendar.reminders.get(id) ?? noReminder()),
  saveReminderAsync: needs('reminder', (details) =>
    details.id && !phoneCalendar.reminders.has(details.id)
      ? noReminder()
      : save(phoneCalendar.reminders, details, { title: '', notes: '', location: '' }),
  ),
  deleteReminderAsync: needs('reminder', (id) => phoneCalendar.reminders.delete(id) || noReminder()),
};

const mockNative = { ...eventCalls, ...(ios && appleCalls) };
jest.mock('../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({ __esModule: true, default: mockNative }));
