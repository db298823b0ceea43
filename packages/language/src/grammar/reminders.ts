import { MINUTES_PER_DAY } from '../day';
import type { Cursor } from './cursor';
import { minutesIn, readLength } from './lengths';
import { clue, wordSet } from './pattern';
import type { SpanValue } from './types';

const LONGEST = 365 * MINUTES_PER_DAY;
const NOTICE = '(reminder|alert|alarm|notification|warning|notice|heads up|nudge|ping)';
const OPENING = clue('[and|but] [please|can you|also]');
const ASKING = clue(`
  (remind|alert|ping|notify|warn|nudge|buzz|tell) (me|us) [about (it|that|this)|of (it|that)]|let me know|remind|
  [with|set|add|give me|send me|put|i want|i need] [an?|the] ${NOTICE} [for|of|set for|:]`);
const WITH_A = clue('[with|set|add|give me|send me]');
const GIVING = clue('(give|serve|hand in|send) (the|my|our|them|him|her|work)');
const NOTICE_WORD = clue(NOTICE);
const ROUGHLY = clue('[,] [about|like|around|at least]');
const BEFORE = clue(`
  (before|beforehand|prior|ahead|early|earlier|in advance) [hand|of time|it starts|it's due|it is due|that|then|it]`);
const THE_DAY = clue('the (day|night|evening)');
const THE_WEEK = clue('the week');
const ON_TIME = clue('at the time|on time|when it (starts|begins)');
/** No reminder is asked for without one of these. */
export const REMINDER_SIGNS = wordSet(
  'remind reminder alert alarm ping notify notification notice warn warning nudge buzz tell know heads',
);

function readOffset(cursor: Cursor): number | undefined {
  if (cursor.take(THE_DAY)) return MINUTES_PER_DAY;
  if (cursor.take(THE_WEEK)) return 7 * MINUTES_PER_DAY;
  const length = readLength(cursor);
  return length && minutesIn(length) <= LONGEST ? minutesIn(length) : undefined;
}

/** "remind me 15 minutes before". */
function readAsked(cursor: Cursor): number | undefined {
  if (!cursor.take(ASKING)) return undefined;
  cursor.take(ROUGHLY);
  if (cursor.take(ON_TIME)) return 0;
  const minutes = readOffset(cursor);
  return minutes !== undefined && cursor.take(BEFORE) ? minutes : undefined;
}

/** "with a 10 minute warning". */
function readNotice(cursor: Cursor): number | undefined {
  // "Give the landlord 30 days notice" is the thing to do.
  if (cursor.saw(GIVING, 5)) return undefined;
  cursor.take(WITH_A);
  const minutes = cursor.read(readOffset) ?? (cursor.skip('a') ? readOffset(cursor) : undefined);
  if (minutes === undefined || !cursor.take(NOTICE_WORD)) return undefined;
  cursor.take(BEFORE);
  return minutes;
}

/** The end of "remind me about the party two days before". */
function readAfterthought(cursor: Cursor): number | undefined {
  const from = cursor.at;
  const minutes = readOffset(cursor);
  const asked =
    minutes !== undefined && cursor.take(BEFORE) && cursor.atStop() && cursor.saw(ASKING, cursor.at - from + 16);
  return asked ? minutes : undefined;
}

export function readReminder(cursor: Cursor): SpanValue | undefined {
  cursor.take(OPENING);
  const minutes = cursor.read(readAsked) ?? cursor.read(readNotice) ?? readAfterthought(cursor);
  return minutes === undefined ? undefined : { kind: 'reminder', minutes };
}

/** The "an hour before" of "remind me 10 minutes before, no, an hour before". */
export function readCorrectedReminder(cursor: Cursor): SpanValue | undefined {
  const minutes = readOffset(cursor);
  cursor.take(BEFORE);
  return minutes === undefined ? undefined : { kind: 'reminder', minutes };
}
