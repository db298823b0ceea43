import { AppState } from 'react-native';
import { create } from 'zustand';

import { commit } from '@/lib/common/commit';
import { errorText } from '@/lib/common/errors';
import { useDatabaseStatus, write } from '@/lib/db';
import { smallStorage } from '@/lib/device/small-storage';

import { keepDraft, removeCapture, type Draft, type DraftStatus } from './drafts';

/** With no `error`, the database has not answered yet. */
export type Unstored = { draft: Draft; status: DraftStatus; error?: string };

/** Words that the database does not have, by capture. Each has a spare copy outside it, for the next start. */
export const useUnstored = create<Record<string, Unstored | undefined>>(() => ({}));

/** Each capture's latest words, until the database has confirmed them. */
const unconfirmed = new Map<string, Unstored>();

const SPARE_PREFIX = 'spare-words/';

/** A disk that is full may refuse the spare copy too. The words are then in memory, and on screen. */
const ignore = (): void => undefined;

function releaseWords(id: string): void {
  unconfirmed.delete(id);
  if (!useUnstored.getState()[id]) return;
  useUnstored.setState({ [id]: undefined });
  smallStorage.removeItem(SPARE_PREFIX + id).catch(ignore);
}

export const releaseAllWords = (): void => Object.keys(useUnstored.getState()).forEach(releaseWords);

function holdWords(words: Unstored): void {
  const { id, transcript } = words.draft;
  if (!transcript) return releaseWords(id);
  unconfirmed.set(id, words);
  useUnstored.setState({ [id]: words });
  smallStorage.setItem(SPARE_PREFIX + id, JSON.stringify(words)).catch(ignore);
}

/** For words that are on their way to the database. Listening never waits for it, so it may not even be open. */
export function trackWords(draft: Draft, status: DraftStatus = 'draft'): Unstored {
  const words = { draft, status };
  unconfirmed.set(draft.id, words);
  if (useDatabaseStatus.getState().status !== 'open') holdWords(words);
  return words;
}

/** The one way for words to reach the database. If it refuses them, they are held and this rejects. */
export async function storeWords(draft: Draft, status: DraftStatus = 'draft'): Promise<void> {
  const words = trackWords(draft, status);
  try {
    await write<unknown>((tx) => (draft.transcript ? keepDraft(tx, draft, status) : removeCapture(tx, draft.id)));
    if (unconfirmed.get(draft.id) === words) releaseWords(draft.id);
  } catch (error) {
    holdWords({ ...(unconfirmed.get(draft.id) ?? words), error: errorText(error) });
    throw error;
  }
}

export async function discardWords(id: string): Promise<void> {
  await commit((tx) => removeCapture(tx, id), 'Capture discarded');
  releaseWords(id);
}

async function storeSpareCopy(key: string): Promise<void> {
  const { draft, status } = JSON.parse((await smallStorage.getItem(key)) ?? '') as Unstored;
  holdWords({ draft, status });
  await storeWords(draft, status);
}

/** Stores what an earlier run could not. Words that are refused again stay held. */
export async function storeSpareCopies(): Promise<void> {
  const keys = await smallStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(keys.filter((key) => key.startsWith(SPARE_PREFIX)).map(storeSpareCopy));
}

/** A page that is reloaded or closed is hidden first, and its last write may never finish. */
export function copyWhenLeaving(): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'background' && unconfirmed.forEach(holdWords),
  );
  return () => subscription.remove();
}
