import { addDays, dayOf, instantIn, wallTimeIn, type Day } from '@voice-planner/language';
import { and, gte, lt } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { moodLogs } from '@/lib/db/schema';

export const TREND_DAYS = 30;

export const trendStart = (today: Day): Day => addDays(today, 1 - TREND_DAYS);

/** The average level of each of the last 30 days that has a log, oldest first. */
export async function moodTrend(db: Db, today: Day, zone: string): Promise<{ day: Day; average: number }[]> {
  const midnight = (day: Day): string => instantIn(`${day}T00:00`, zone);
  const logs = await db
    .select({ level: moodLogs.level, loggedAt: moodLogs.loggedAt })
    .from(moodLogs)
    .where(and(gte(moodLogs.loggedAt, midnight(trendStart(today))), lt(moodLogs.loggedAt, midnight(addDays(today, 1)))))
    .orderBy(moodLogs.loggedAt);
  const days = new Map<Day, { sum: number; count: number }>();
  for (const { level, loggedAt } of logs) {
    const day = dayOf(wallTimeIn(loggedAt, zone));
    const { sum, count } = days.get(day) ?? { sum: 0, count: 0 };
    days.set(day, { sum: sum + level, count: count + 1 });
  }
  return [...days].map(([day, { sum, count }]) => ({ day, average: sum / count }));
}
