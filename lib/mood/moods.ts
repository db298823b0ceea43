import { fieldSchemas, type FieldsOf, type Instant } from '@voice-planner/language';

import type { Tx } from '@/lib/db';
import { moodLogs } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

/** The names of levels 1 to 5. */
export const MOOD_NAMES = ['Awful', 'Low', 'Okay', 'Good', 'Great'] as const;

export async function createMood(tx: Tx, input: FieldsOf<'mood'>, loggedAt: Instant): Promise<string> {
  const id = newId();
  await tx.insert(moodLogs).values({ id, ...fieldSchemas.mood.parse(input), loggedAt });
  return id;
}
