import { addDays, type Day, type FieldsOf } from '@voice-planner/language';
import { and, eq, gte, lt } from 'drizzle-orm';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { events } from '@/lib/db/schema';
import { now, timeZone } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

import { byStart, eventSchema, spanOf, touches } from './span';

export type CalendarEvent = typeof events.$inferSelect;
export type EventFields = FieldsOf<'event'> & { syncToDevice?: boolean };

export async function eventsBetween(db: Db, first: Day, last: Day, zone = timeZone()): Promise<CalendarEvent[]> {
  // No zone is a whole day from UTC, so a day's margin catches every timed event.
  const near = await db
    .select()
    .from(events)
    .where(and(gte(events.endAt, addDays(first, -1)), lt(events.startAt, addDays(last, 2))));
  return near.filter((event) => touches(event, first, last, zone)).sort(byStart);
}

export const eventsOn = (db: Db, day: Day, zone = timeZone()): Promise<CalendarEvent[]> =>
  eventsBetween(db, day, day, zone);

export const findEvent = async (db: Db, id: string): Promise<CalendarEvent | null> =>
  (await db.select().from(events).where(eq(events.id, id)).get()) ?? null;

function columnsOf(input: EventFields): Omit<CalendarEvent, 'id' | 'deviceEventId'> {
  const fields = eventSchema.parse(input);
  return {
    ...spanOf(fields),
    title: fields.title,
    reminderMinutesBefore: fields.reminderMinutesBefore ?? null,
    syncToDevice: input.syncToDevice ?? false,
    updatedAt: now(),
  };
}

export async function createEvent(tx: Tx, fields: EventFields): Promise<string> {
  const id = newId();
  await tx.insert(events).values({ id, ...columnsOf(fields) });
  return id;
}

export async function updateEvent(tx: Tx, id: string, fields: EventFields): Promise<void> {
  const changed = await tx.update(events).set(columnsOf(fields)).where(eq(events.id, id)).returning({ id: events.id });
  if (!changed.length) throw new RuleError('This event was deleted.');
}

export async function deleteEvent(tx: Tx, id: string): Promise<void> {
  await tx.delete(events).where(eq(events.id, id));
}
