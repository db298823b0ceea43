import { addDays, addMinutes, dayOf, timeOf, type Day, type Instant, type WallTime } from '@voice-planner/language';
import { and, between, gt, gte, inArray, isNotNull, lt, sql } from 'drizzle-orm';

import { formatWhen } from '@/lib/common/format';
import type { Db } from '@/lib/db';
import { events, tasks } from '@/lib/db/schema';
import { now, today, toInstant, toWallTime, wallNow } from '@/lib/device/clock';
import type { Notice } from '@/lib/device/notifier-types';
import { nextDueAt } from '@/lib/tasks/occurrences';
import { isOpen } from '@/lib/tasks/rows';

import { noticeId, subjectOf, type Subject } from './subject';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING = 60;
/** Longer than a clock change shifts a time, and than Android delays an inexact alarm. */
const SLACK_MINUTES = 120;
const MINUTES_PER_DAY = 1440;
/** A reminder for a whole day counts from this time on it. */
export const DAY_ONLY_TIME = '09:00';

type Timed = Subject & { at: Instant; title: string; when: () => Day | WallTime };

export const minutesAfter = (instant: Instant, minutes: number): Instant =>
  new Date(Date.parse(instant) + minutes * 60_000).toISOString();

const startOf = (when: Day | WallTime): Instant => toInstant(timeOf(when) ? when : `${when}T${DAY_ONLY_TIME}`);

/** "1 day before" keeps the time of day across a clock change; shorter offsets are time that really passes. */
const before = (start: Instant, minutes: number): Instant =>
  minutes > 0 && minutes % MINUTES_PER_DAY === 0
    ? toInstant(addMinutes(toWallTime(start), -minutes))
    : minutesAfter(start, -minutes);

async function taskReminders(db: Db, since: Instant): Promise<Timed[]> {
  const columns = {
    id: tasks.id,
    title: tasks.title,
    dueAt: sql<string>`${tasks.dueAt}`,
    minutes: sql<number>`${tasks.reminderMinutesBefore}`,
    snoozedUntil: tasks.snoozedUntil,
  };
  const [from, until] = [addMinutes(wallNow(), -SLACK_MINUTES), addMinutes(wallNow(), SLACK_MINUTES)];
  // SQLite knows no zones, so it only narrows the field: all that are about now, and the soonest after those.
  const roughly = sql`strftime('%Y-%m-%dT%H:%M', substr(${tasks.dueAt} || ${`T${DAY_ONLY_TIME}`}, 1, 16),
    -${tasks.reminderMinutesBefore} || ' minutes')`;
  const ahead = and(isOpen, gte(tasks.dueAt, dayOf(from)), isNotNull(tasks.reminderMinutesBefore));
  const near = await db
    .select(columns)
    .from(tasks)
    .where(and(ahead, between(roughly, from, until)));
  const soonest = db
    .select({ row: sql`rowid` })
    .from(tasks)
    .where(and(ahead, gt(roughly, until)))
    .orderBy(roughly, sql`rowid`)
    .limit(MAX_PENDING);
  const later = await db
    .select(columns)
    .from(tasks)
    .where(inArray(sql`rowid`, soonest));
  // The filter on open tasks is left out of this one, or SQLite would walk them all.
  const snoozed = await db
    .select({ ...columns, wanted: sql`${and(isOpen, isNotNull(tasks.dueAt), isNotNull(tasks.reminderMinutesBefore))}` })
    .from(tasks)
    .where(gte(tasks.snoozedUntil, since));

  const rows = new Map([...near, ...later, ...snoozed.filter(({ wanted }) => wanted)].map((row) => [row.id, row]));
  return [...rows.values()].map(({ id, title, dueAt, minutes, snoozedUntil }) => {
    const usual = before(startOf(dueAt), minutes);
    // A task that was moved to a later time has left its snooze behind.
    const at = snoozedUntil && usual <= now() && usual < snoozedUntil ? snoozedUntil : usual;
    return { kind: 'task', id, title, at, when: () => dueAt };
  });
}

/** A repeat that is left unticked makes no next task, and must not fall silent for that. */
async function repeatReminders(db: Db, since: Instant): Promise<Timed[]> {
  const dueByTomorrow = and(isOpen, lt(tasks.dueAt, addDays(today(), 2)), isNotNull(tasks.reminderMinutesBefore));
  const rows = await db
    .select()
    .from(tasks)
    .where(and(dueByTomorrow, isNotNull(tasks.repeat)));
  const moments = [toWallTime(since), wallNow()];
  return rows.flatMap((task) =>
    [...new Set(moments.flatMap((moment) => nextDueAt(task, moment) ?? []))].map((dueAt) => ({
      kind: 'task',
      id: task.id,
      again: dayOf(dueAt),
      title: task.title,
      at: before(startOf(dueAt), task.reminderMinutesBefore ?? 0),
      when: () => dueAt,
    })),
  );
}

async function eventReminders(db: Db, since: Instant): Promise<Timed[]> {
  const rows = await db
    .select()
    .from(events)
    .where(
      and(gte(events.endAt, dayOf(minutesAfter(since, -MINUTES_PER_DAY))), isNotNull(events.reminderMinutesBefore)),
    );
  return rows.map(({ id, title, allDay, startAt, reminderMinutesBefore }) => ({
    kind: 'event',
    id,
    title,
    at: before(allDay ? startOf(startAt) : startAt, reminderMinutesBefore ?? 0),
    when: () => (allDay ? startAt : toWallTime(startAt)),
  }));
}

const toNotice = ({ at, title, when, ...subject }: Timed): Notice => ({
  id: noticeId(subject),
  at,
  title,
  // "Today" and "Tomorrow" are read on the day that it fires.
  body: formatWhen(when(), dayOf(toWallTime(at))),
  withButtons: subject.kind === 'task',
});

/** What the database implies: the soonest reminders to come, and those whose time has only just passed. */
export async function remindersAroundNow(db: Db): Promise<{ coming: Notice[]; justPassed: Notice[] }> {
  const moment = now();
  const since = minutesAfter(moment, -SLACK_MINUTES);
  const all = [
    ...(await taskReminders(db, since)),
    ...(await repeatReminders(db, since)),
    ...(await eventReminders(db, since)),
  ];
  all.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return {
    coming: all
      .filter(({ at }) => at > moment)
      .slice(0, MAX_PENDING)
      .map(toNotice),
    justPassed: all.filter(({ at }) => at >= since && at <= moment).map(toNotice),
  };
}

/** Those of these notifications whose event still exists, or whose task is still open. */
export async function stillRelevant(db: Db, notices: string[]): Promise<string[]> {
  const ids = notices.flatMap((notice) => subjectOf(notice)?.id ?? []);
  if (!ids.length) return [];
  const foundTasks = await db.select().from(tasks).where(inArray(tasks.id, ids));
  const foundEvents = await db.select().from(events).where(inArray(events.id, ids));
  const alive = [...foundTasks.filter(({ done, deletedAt }) => !done && !deletedAt), ...foundEvents];
  return notices.filter((notice) => alive.some(({ id }) => id === subjectOf(notice)?.id));
}
