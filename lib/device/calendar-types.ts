import type { Day, Instant, WallTime } from '@voice-planner/language';

import type { Access } from './access';

/** Instants; for an all-day event, its first and last day. */
export type Span = { startAt: Instant | Day; endAt: Instant | Day; allDay: boolean };
export type EventItem = Span & { title: string };
export type ReminderItem = { title: string; notes: string | null; dueAt: Day | WallTime | null; done: boolean };
/** The occurrences of a repeating event share one id. */
export type DeviceEvent = EventItem & { deviceId: string; calendarName: string };
export type Target = { id: string; name: string; account: string };

/** The phone's calendar or its reminders. Without permission, all but the first two calls reject. */
export interface DeviceStore<Item> {
  access(): Promise<Access>;
  requestAccess(): Promise<Access>;
  /** The calendars or lists that take new items, the phone's default first. */
  targets(): Promise<Target[]>;
  has(id: string): Promise<boolean>;
  /** With no target, the store chooses or rejects. */
  create(item: Item, targetId: string | null): Promise<string>;
  /** `withdrawn`: the store cannot make this change in place, so the item was removed and must be created again. */
  update(id: string, item: Item): Promise<'updated' | 'missing' | 'withdrawn'>;
  /** An item that is already gone is no error. */
  remove(id: string): Promise<void>;
}

export interface DeviceCalendar extends DeviceStore<EventItem> {
  /** Every event that touches these days, and perhaps some that are only near them. */
  eventsAround(first: Day, last: Day): Promise<DeviceEvent[]>;
}

const refuse = (): Promise<never> => Promise.reject(new Error('This platform has no such store.'));

export const absentStore: DeviceStore<unknown> & DeviceCalendar = {
  access: async () => 'unsupported',
  requestAccess: async () => 'unsupported',
  targets: refuse,
  has: refuse,
  create: refuse,
  update: refuse,
  remove: refuse,
  eventsAround: refuse,
};
