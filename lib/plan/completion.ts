import { addDays, daysFrom, type Day } from '@voice-planner/language';
import { and, between, count, not, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { planEntries } from '@/lib/db/schema';

import { isShelved } from './entries';

/** `carried` counts what was put off, dropped or done late. It stays part of `planned`. */
export type DayTally = { day: Day; planned: number; done: number; carried: number };
type Completion = { planned: number; done: number; percent: number | null };
export type Week = Completion & { monday: Day; days: (Completion & { day: Day })[] };

export async function dayTallies(db: Db, first: Day, dayCount: number): Promise<DayTally[]> {
  const rows = await db
    .select({
      day: planEntries.day,
      planned: count(),
      done: sql<number>`sum(${planEntries.outcome} is 'done')`,
      carried: sql<number>`sum(${planEntries.outcome} is 'carried')`,
    })
    .from(planEntries)
    .where(and(between(planEntries.day, first, addDays(first, dayCount - 1)), not(isShelved)))
    .groupBy(planEntries.day);
  return daysFrom(first, dayCount).map(
    (day) => rows.find((row) => row.day === day) ?? { day, planned: 0, done: 0, carried: 0 },
  );
}

/** Days that have not begun do not count. With nothing planned there is no figure, which is not 0%. */
function completionOf(tallies: DayTally[], today: Day): Completion {
  const begun = tallies.filter(({ day }) => day <= today);
  const planned = begun.reduce((sum, tally) => sum + tally.planned, 0);
  const done = begun.reduce((sum, tally) => sum + tally.done, 0);
  return { planned, done, percent: planned ? Math.round((done / planned) * 100) : null };
}

/** Planned tasks done on their day ÷ planned, for the weeks that end with the one of `lastMonday`. Oldest first. */
export async function weeklyCompletion(db: Db, lastMonday: Day, weekCount: number, today: Day): Promise<Week[]> {
  const firstMonday = addDays(lastMonday, 7 * (1 - weekCount));
  const tallies = await dayTallies(db, firstMonday, 7 * weekCount);
  return Array.from({ length: weekCount }, (_, week) => {
    const days = tallies.slice(7 * week, 7 * week + 7);
    return {
      monday: addDays(firstMonday, 7 * week),
      ...completionOf(days, today),
      days: days.map((tally) => ({ day: tally.day, ...completionOf([tally], today) })),
    };
  });
}
