import { addDays, daysFrom, startOfWeek, weekdayOf, type Day } from '@voice-planner/language';
import { and, between, desc, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { habitLogs, habits } from '@/lib/db/schema';

import type { Habit } from './habits';

/** A habit with what was logged on each day of some span. */
export type TrackedHabit = Habit & {
  /** The earlier of its creation day and its first log. */
  startsOn: Day;
  values: Record<Day, number>;
};

export const STRIP_DAYS = 7;
const CHART_WEEKS = 6;

export const isScheduled = (habit: Habit, day: Day): boolean => habit.weekdays.includes(weekdayOf(day));
export const isDue = (habit: TrackedHabit, day: Day): boolean => habit.startsOn <= day && isScheduled(habit, day);
export const valueOn = (habit: TrackedHabit, day: Day): number => habit.values[day] ?? 0;
export const isComplete = (habit: TrackedHabit, day: Day): boolean => valueOn(habit, day) >= habit.target;

/** Completed out of scheduled days in the week of `day`, up to and with today; `null` if none was scheduled. */
export function weekPercent(habit: TrackedHabit, day: Day, today: Day): number | null {
  const due = daysFrom(startOfWeek(day), 7).filter((one) => one <= today && isDue(habit, one));
  return due.length ? Math.round((due.filter((one) => isComplete(habit, one)).length * 100) / due.length) : null;
}

/** A day that was cleared holds zero, and counts as never logged. */
const isLogged = gt(habitLogs.value, 0);

async function track(db: Db, which: SQL, first: Day, last: Day): Promise<TrackedHabit[]> {
  const firstLog = db
    .select({ date: sql`min(${habitLogs.date})` })
    .from(habitLogs)
    .where(and(eq(habitLogs.habitId, habits.id), isLogged));
  const rows = await db
    .select({ ...getTableColumns(habits), startsOn: sql<Day>`min(${habits.createdOn}, ifnull(${firstLog}, '9999'))` })
    .from(habits)
    .where(which)
    .orderBy(sql`rowid`);
  const tracked = new Map<string, TrackedHabit>(rows.map((row) => [row.id, { ...row, values: {} }]));
  const logs = await db
    .select({ habitId: habitLogs.habitId, date: habitLogs.date, value: habitLogs.value })
    .from(habitLogs)
    .where(and(inArray(habitLogs.habitId, [...tracked.keys()]), between(habitLogs.date, first, last)));
  for (const { habitId, date, value } of logs) tracked.get(habitId)!.values[date] = value;
  return [...tracked.values()];
}

/** The habits in use over the seven days that end today, which always cover this week so far. */
export const recentHabits = (db: Db, today: Day): Promise<TrackedHabit[]> =>
  track(db, eq(habits.archived, false), addDays(today, 1 - STRIP_DAYS), today);

/** The habits that are scheduled on a day, or were logged on it anyway. */
export const habitsOn = async (db: Db, day: Day): Promise<TrackedHabit[]> =>
  (await track(db, eq(habits.archived, false), day, day)).filter(
    (habit) => isDue(habit, day) || valueOn(habit, day) > 0,
  );

/** Walks back from today inside SQLite and stops at the first missed day, so older history is never read. */
async function streakOf(db: Db, { id, target, weekdays, startsOn }: TrackedHabit, today: Day): Promise<number> {
  const scheduled = sql`(weekday in ${weekdays})`;
  const [streak] = await db.get<[number]>(sql`
    with recursive walk (day, weekday, streak) as (
      select ${today}, ${weekdayOf(today)}, 0
      union all
      select date(day, '-1 day'), (weekday + 6) % 7, streak + (${scheduled} and log.value is not null)
      from walk left join ${habitLogs} log on log.habit_id = ${id} and log.date = day and log.value >= ${target}
      where day >= ${startsOn} and (log.value is not null or not ${scheduled} or day = ${today})
    )
    select max(streak) from walk`);
  return streak;
}

export type HabitProgress = {
  habit: TrackedHabit;
  streak: number;
  /** Oldest first, ending with this week. */
  weeks: { monday: Day; percent: number | null }[];
};

export async function habitProgress(db: Db, id: string, today: Day): Promise<HabitProgress | null> {
  const first = addDays(startOfWeek(today), 7 * (1 - CHART_WEEKS));
  const [habit] = await track(db, eq(habits.id, id), first, today);
  if (!habit) return null;
  const weeks = Array.from({ length: CHART_WEEKS }, (_, week) => addDays(first, 7 * week)).map((monday) => ({
    monday,
    percent: weekPercent(habit, monday, today),
  }));
  return { habit, weeks, streak: await streakOf(db, habit, today) };
}

export const habitActivity = (db: Db, id: string, limit: number): Promise<(typeof habitLogs.$inferSelect)[]> =>
  db
    .select()
    .from(habitLogs)
    .where(and(eq(habitLogs.habitId, id), isLogged))
    .orderBy(desc(habitLogs.date))
    .limit(limit);
