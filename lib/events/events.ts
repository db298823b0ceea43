import { addDays, type Day, type FieldsOf } from '@voice-planner/language';
import { and, gte, lt } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { events } from '@/lib/db/schema';
import { now, timeZone, toWallTime } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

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

export const findEvent = (db: Db, id: string): Promise<CalendarEvent | null> => findRow(db, events, id);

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

/** An hour that a clock change repeats has two instants, so a time that reads the same as before is left alone. */
export async function updateEvent(tx: Tx, id: string, fields: EventFields): Promise<void> {
  const [before, columns] = [await findEvent(tx, id), columnsOf(fields)];
  if (before && !before.allDay && !columns.allDay) {
    const edges = ['startAt', 'endAt'] as const;
    if (edges.every((edge) => toWallTime(before[edge]) === toWallTime(columns[edge])))
      for (const edge of edges) columns[edge] = before[edge];
  }
  await updateRow(tx, events, id, columns);
}

export const deleteEvent = (tx: Tx, id: string): Promise<void> => deleteRow(tx, events, id);
