import { AUTO_SAVE_FROM } from '@voice-planner/language';

import type { Db } from '@/lib/db';
import { mentionsSelfHarm } from '@/lib/mood/crisis';

import type { Capture } from './drafts';
import { wordsOf, type CardItem } from './items';
import { knownNames } from './known-names';
import { problemsOf, unknownNames, usableNames } from './problems';
import { captureById } from './submit';
import { likelyDuplicate } from './task-change';

/** Any page can put text in a link, and a microphone that opened with the app may have heard anyone. */
const DELIBERATE: Capture['origin'][] = ['mic', 'typed', 'link'];

/** The capture's items if they may be saved unseen, which is only when the card would have nothing to say. */
export async function confidentItems(db: Db, id: string): Promise<CardItem[] | undefined> {
  const capture = await captureById(db, id);
  const items = capture?.status === 'parsed' ? capture.proposal : null;
  if (!capture || !items?.length) return undefined;
  if (!DELIBERATE.includes(capture.origin) || mentionsSelfHarm(capture.transcript)) return undefined;
  const names = usableNames(await knownNames(db), items);
  for (const item of items) {
    const needsALook =
      item.confidence < AUTO_SAVE_FROM ||
      item.type === 'task_change' ||
      item.unmatched !== undefined ||
      item.edited ||
      item.create?.length ||
      unknownNames(item, names).length ||
      Object.keys(problemsOf(item, names)).length ||
      (item.type === 'task' && (await likelyDuplicate(db, wordsOf(item))));
    if (needsALook) return undefined;
  }
  return items;
}
