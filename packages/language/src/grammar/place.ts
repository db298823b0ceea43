import type { Cursor } from './cursor';
import { clue, phrase } from './pattern';
import type { WhenParts } from './types';

/** What is known of the words around one piece of a phrase such as "on Friday at 3". */
export type Place = {
  /** The preposition before the piece, or ''. */
  lead: string;
  /** What the phrase has said so far. */
  before: WhenParts;
  first: boolean;
  /** The phrase that "no wait" has just taken back. */
  corrects?: WhenParts;
};

export const DETERMINER = clue('the|an?|my|our|your|his|her|their|that|every|each|good|last');
/** Verbs after which "to Friday" or "to 4" is a new time. */
export const MOVING = clue(
  'moved?|push|pushed|rescheduled?|postponed?|prepone|shift|changed?|bump|switch|snooze|defer|delay',
);
/** Verbs that the name of a film or a book may follow. */
export const NAMING = clue('watch|watched|rewatch|see|saw|read|reading|rent|stream');

const RANGE_LINK = phrase(`
  -|[up] (to|until|till?)|' til|through [to]|thru|[and|,] (ends|ending|finishes|finishing) [at|on]`);

export const takeRangeLink = (cursor: Cursor, { lead }: Place): boolean =>
  cursor.take(RANGE_LINK) || (lead === 'between' && cursor.skip('and'));
