import { MAX_TRANSCRIPT_LENGTH, wallTimeIn, type ParseContext, type Setting } from '@voice-planner/language';
import { eq } from 'drizzle-orm';

import { usePreferences } from '@/lib/common/preferences';
import type { Tx } from '@/lib/db';
import { pendingCaptures } from '@/lib/db/schema';
import { now, timeZone } from '@/lib/device/clock';
import { newId } from '@/lib/device/ids';

export type Capture = typeof pendingCaptures.$inferSelect;
export type Draft = Pick<Capture, 'id' | 'transcript' | 'createdAt' | 'timezone' | 'currency' | 'origin' | 'preset'>;

/** Only a `pending` capture is ever sent. */
export type DraftStatus = Extract<Capture['status'], 'draft' | 'pending'>;

export const newDraft = (origin: Draft['origin'], preset: Draft['preset'] = null): Draft => ({
  id: newId(),
  transcript: '',
  createdAt: now(),
  timezone: timeZone(),
  currency: usePreferences.getState().currency,
  origin,
  preset,
});

export const lengthProblem = (transcript: string): string | undefined =>
  transcript.trim().length > MAX_TRANSCRIPT_LENGTH ? `Use at most ${MAX_TRANSCRIPT_LENGTH} characters.` : undefined;

/** Words are always read as of when and where they were spoken. */
export const settingOf = (
  { createdAt, timezone, currency }: Pick<Draft, 'createdAt' | 'timezone' | 'currency'>,
  context?: ParseContext,
): Setting => ({ now: wallTimeIn(createdAt, timezone), zone: timezone, currency, context });

/** A stored capture's words and how they were spoken, without what has become of them since. */
export function asDraft({ id, transcript, createdAt, timezone, currency, origin, preset }: Draft): Draft {
  return { id, transcript, createdAt, timezone, currency, origin, preset };
}

/** Puts the words on disk. An earlier proposal stays, for its edits. */
export async function keepDraft(tx: Tx, draft: Draft, status: DraftStatus): Promise<void> {
  const row = { ...draft, status, error: null, attempts: 0, retryAt: null };
  await tx.insert(pendingCaptures).values(row).onConflictDoUpdate({ target: pendingCaptures.id, set: row });
}

/** Answers the capture, or nothing if it has been dealt with already. */
export async function removeCapture(tx: Tx, id: string): Promise<Capture | undefined> {
  const [capture] = await tx.delete(pendingCaptures).where(eq(pendingCaptures.id, id)).returning();
  return capture;
}
