import { dayOf, wallTimeIn, type Day } from '@voice-planner/language';

import { waitingCaptures } from '@/lib/capture/submit';
import type { Db } from '@/lib/db';
import { habitsOn } from '@/lib/habits/progress';
import { spentOn } from '@/lib/money/transactions';
import { latestMood } from '@/lib/mood/moods';

/** Whether a day has anything to show besides tasks and events. */
export async function hasOtherRecords(db: Db, day: Day, zone: string): Promise<boolean> {
  const mood = await latestMood(db);
  if (mood && dayOf(wallTimeIn(mood.loggedAt, zone)) === day) return true;
  return [await waitingCaptures(db), await habitsOn(db, day), await spentOn(db, day)].some((rows) => rows.length > 0);
}
