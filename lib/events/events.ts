import { addDays, fieldSchemas, type FieldsOf } from '@voice-planner/language';
import { gte } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { events } from '@/lib/db/schema';
import { now, toInstant } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

const DEFAULT_LENGTH_MS = 3_600_000;

function spanOf({ date, time, endDate, endTime, allDay }: FieldsOf<'event'>): {
  startAt: string;
  endAt: string;
  allDay: boolean;
} {
  if (allDay || !time) return { startAt: date, endAt: endDate ?? date, allDay: true };
  const startAt = toInstant(`${date}T${time}`);
  if (!endTime) return { startAt, endAt: new Date(Date.parse(startAt) + DEFAULT_LENGTH_MS).toISOString(), allDay };
  return { startAt, endAt: toInstant(`${endDate ?? (endTime < time ? addDays(date, 1) : date)}T${endTime}`), allDay };
}

export async function createEvent(tx: Tx, input: FieldsOf<'event'>): Promise<string> {
  const fields = fieldSchemas.event.parse(input);
  const id = newId();
  await tx
    .insert(events)
    .values({
      id,
      title: fields.title,
      reminderMinutesBefore: fields.reminderMinutesBefore,
      ...spanOf(fields),
      updatedAt: now(),
    });
  return id;
}

export const eventsFrom = (db: Db, day: string): Promise<(typeof events.$inferSelect)[]> =>
  db.select().from(events).where(gte(events.endAt, day)).orderBy(events.startAt);
