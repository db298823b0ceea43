import type { ParseContext } from '@voice-planner/language';
import { and, desc, eq } from 'drizzle-orm';

import { ApiError } from '@/lib/api/api-error';
import { parserClient } from '@/lib/api/parser-client';
import { currentSession } from '@/lib/api/session';
import { errorText } from '@/lib/common/errors';
import { write, type Db, type Tx } from '@/lib/db';
import { pendingCaptures } from '@/lib/db/schema';
import { useNetwork } from '@/lib/device/network';
import { findRow } from '@/lib/records/rows';

import { asDraft, settingOf, type Capture, type Draft } from './drafts';
import type { CardItem } from './items';
import { currentNames, knownNames } from './known-names';
import { draftProposal, proposalFrom } from './proposal';
import { storeWords } from './unstored';

/** The waits before the three retries. When the last of them fails too, so has the capture. */
const BACKOFF_MINUTES = [1, 5, 15];

export const captureById = (db: Db, id: string): Promise<Capture | null> => findRow(db, pendingCaptures, id);

export const waitingCaptures = (db: Db): Promise<Capture[]> =>
  db.select().from(pendingCaptures).orderBy(desc(pendingCaptures.createdAt));

async function update(tx: Tx, id: string, change: Partial<Capture>): Promise<void> {
  await tx.update(pendingCaptures).set(change).where(eq(pendingCaptures.id, id));
}

const secondsFromNow = (seconds: number): string => new Date(Date.now() + seconds * 1000).toISOString();

function afterFailure({ attempts }: Capture, cause: unknown, wentOffline: boolean): Partial<Capture> {
  const error = errorText(cause);
  const { failure, retryAfterSeconds = 60 } = cause instanceof ApiError ? cause : new ApiError('server');
  if (failure === 'refused') return { status: 'failed', error, retryAt: null };
  // None of these is the capture's fault, so none counts against it.
  if (wentOffline || failure === 'signed-out' || failure === 'rate-limited')
    return { error, retryAt: secondsFromNow(retryAfterSeconds) };
  const wait = BACKOFF_MINUTES.at(attempts);
  return {
    error,
    attempts: attempts + 1,
    ...(wait ? { retryAt: secondsFromNow(wait * 60) } : { status: 'failed', retryAt: null }),
  };
}

export const canSend = async (): Promise<boolean> => !!(await currentSession()) && useNetwork.getState().online;

async function askParser(
  { id, transcript, timezone, createdAt, currency }: Draft,
  context: ParseContext,
): Promise<void> {
  let wentOffline = false;
  const stopWatching = useNetwork.subscribe(({ online }) => (wentOffline ||= !online));
  const answer = await parserClient.parse({ transcript, timezone, now: createdAt, currency, context }).then(
    (items) => ({ items }),
    (error: unknown) => ({ error }),
  );
  stopWatching();
  await write(async (tx) => {
    const capture = await captureById(tx, id);
    // Meanwhile the user may have saved it, filled it in, or changed its words.
    if (capture?.status !== 'pending' || capture.transcript !== transcript) return;
    if ('error' in answer) return update(tx, id, afterFailure(capture, answer.error, wentOffline));
    const proposal = await proposalFrom(tx, answer.items, capture, settingOf(capture, context));
    await update(tx, id, { status: 'parsed', proposal, error: null, retryAt: null });
  });
}

const inFlight = new Map<string, Promise<void>>();

/** Asks the parser about a pending capture. A request for the same words that is already out is shared. */
export function sendCapture(capture: Draft): Promise<void> {
  const key = capture.id + capture.transcript;
  const sending =
    inFlight.get(key) ??
    Promise.all([currentNames(), canSend()])
      .then(([names, possible]) => (possible ? askParser(capture, names) : undefined))
      .finally(() => inFlight.delete(key));
  inFlight.set(key, sending);
  return sending;
}

/** Stores the finished words, and asks the parser meanwhile. Whatever the backend does, they stay on the phone. */
export async function submitCapture(capture: Draft): Promise<void> {
  await Promise.all([storeWords(asDraft(capture), 'pending'), sendCapture(capture)]);
}

/** Makes the card on the phone. The capture is no longer pending, so it is never sent. */
export async function fillIn(tx: Tx, id: string): Promise<void> {
  const capture = await captureById(tx, id);
  if (!capture || capture.status === 'parsed') return;
  const proposal = draftProposal(capture, settingOf(capture, await knownNames(tx)));
  await update(tx, id, { status: 'parsed', proposal, error: null, retryAt: null });
}

export async function keepEdits(tx: Tx, id: string, proposal: CardItem[]): Promise<void> {
  await tx
    .update(pendingCaptures)
    .set({ proposal })
    .where(and(eq(pendingCaptures.id, id), eq(pendingCaptures.status, 'parsed')));
}
