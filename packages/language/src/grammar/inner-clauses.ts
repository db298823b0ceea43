import { REMINDING } from './carriers';
import type { Cursor } from './cursor';
import { clue, type Pattern } from './pattern';

const PASSING_ON = clue(
  "(ask|check|see|confirm|find out) [_] [_] (if|whether)|(tell|text|email|message) _ [_] that|tell _ (the|i|i'm|i'll|we|we're|we'll)|let _ [_] know",
);
/** What is incomplete without its day or time. */
const STATE = clue(`
  if|whether|is|are|it's|free|available|busy|open|closed|away|coming|(is|are|be|i'm|we're) (out|off|in|late|home|there)`);
const DEED = `(bought|sent|ordered|borrowed|lent|got|gave|left|wrote|made|took|called|came|met|saw|mentioned|received|missed)`;
const PAST_DEED = clue(
  `(i|we|he|she|they|you|who|that|which) ${DEED} [me|us]|_ (sent|gave|lent|wrote|mentioned) [me|us]|(that|which) (was|were)`,
);
const NEW_CLAUSE = clue('.|!|;|and|also|then|plus|oh');
const REACH = 10;

/** Whether `pattern` ends just at the cursor, and starts after the token `after`. */
function follows(cursor: Cursor, pattern: Pattern, after = -1): boolean {
  const end = cursor.at;
  const found = [1, 2, 3].some((back) => {
    cursor.at = end - back;
    return cursor.at > after && cursor.take(pattern) && cursor.at === end;
  });
  cursor.at = end;
  return found;
}

function isPassedOn(cursor: Cursor): boolean {
  if (!follows(cursor, STATE)) return false;
  let reach = 0;
  while (reach < REACH && !cursor.sees(NEW_CLAUSE, -reach - 1)) reach++;
  return cursor.saw(PASSING_ON, reach);
}

/** Whether the date at the cursor is part of a question or a message: "ask Ben if he's free on Saturday". */
export const datesMessage = (cursor: Cursor): boolean => isPassedOn(cursor) && !cursor.saw(REMINDING, REACH * 2);

/** Whether it follows what someone did to the task's object, which starts after `verb`: "the shirt I bought on Monday". */
export const followsDeed = (cursor: Cursor, verb: number): boolean => follows(cursor, PAST_DEED, verb + 1);

/** Whether it may date either the task or something that the task speaks of. */
export const mayDateOther = (cursor: Cursor, verb: number): boolean =>
  cursor.word() !== 'by' && (followsDeed(cursor, verb) || isPassedOn(cursor));
