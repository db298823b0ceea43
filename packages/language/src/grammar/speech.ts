import { readAmount, readBareNumber } from './amounts';
import { fixedDay } from './calendar';
import { Cursor, type Reader } from './cursor';
import { GOAL_SIGNS, LIST_SIGNS, readGoal, readList } from './names';
import { clue, firstsOf, wordSet } from './pattern';
import { readCorrectedReminder, readReminder, REMINDER_SIGNS } from './reminders';
import { readRepeat, REPEAT_SIGNS } from './repeats';
import { lineUp, tokenize } from './tokens';
import type { Setting, Span, SpanValue, Speech, Token } from './types';
import './vocabulary';
import { readWhen } from './when';

const FILLERS = wordSet('um umm ummm uh uhh uhm er erm ehm ah ahh hmm hm hmmm mm mmm');
const SEARCHING = clue("what's it called|what do you call it|whatchamacallit");
/** These have meanings of their own, so they are a hesitation only between pauses. */
const STALLING = clue(`
  (hang on|hold on|let me (think|see|check)|(just a|one|wait a|give me a) (sec|second|moment)|what (was|is) it|
  when (was|is) it|you know) ,`);
const HESITATIONS = firstsOf([SEARCHING, STALLING]);
const RETRACTION = clue(`
  [(actually|no|wait|oh) [,]] [(no|wait) [,]] ((scratch|scrap|strike|forget|ignore|disregard) (that|the) last
  (one|bit|part|thing)|(scratch|scrap|strike) (that|it)|never mind [that]|nevermind)`);
const WEAK_RETRACTION = clue('[(actually|no|wait|oh) [,]] [(no|wait) [,]] (forget|cancel|ignore|delete|drop) that');
const REPLACING = `(make|change|move|push|prepone|postpone) (that|it) [to]|make the (goal|target|amount|time|date)|call it|do (it|that)|let's (say|do|make it)|it's|it was|that's|that was|more like [a]`;
/** These take back what was said, whatever follows. */
const CORRECTION = clue(`
  [oh|or|ay] ((no|sorry|wait|actually|oops) [,] (no|sorry|wait|actually|i meant?) [[,] (sorry|wait|i meant?)]|i
  meant?|correction|or rather|(no|sorry|wait|hang on) [,] not _ ,|[no [,]] tell a lie) [[,] (${REPLACING})]`);
/** These do so only before another value of the kind just said. */
const WEAK_CORRECTION = clue(
  `[oh|or|ay] (well [[,] actually]|actually|sorry|no|nope|wait|oops|rather|hang on) [[,] (${REPLACING})]|[better] (make|change) (that|it) [to]`,
);
const SECOND_THOUGHTS = firstsOf([RETRACTION, WEAK_RETRACTION, CORRECTION, WEAK_CORRECTION]);
const PAUSE = clue('[,|.|-|:] [um|uh|er|hmm] [,]');
const REPORTING = clue('what|that|know');
const NAMING_A_THING = clue('the|an?|big|little|deep');
const SWAP = clue('(actually|sorry|no) [,] [make (it|that)] _ [_] [_] instead (.|,|please)');
const DENIAL = clue('[,] not');
const APOLOGY = clue('sorry|no');
const QUOTE_REACH = 16;
const CORRECTION_REACH = 10;

/** A value of the same kind as `earlier`, which may now be said more briefly: "at 3, no wait, 4". */
function readReplacement(cursor: Cursor, earlier: Span): SpanValue | undefined {
  if (earlier.kind === 'reminder') return readCorrectedReminder(cursor);
  if (earlier.kind === 'when' || earlier.kind === 'repeat') {
    return cursor.read(readRepeat) ?? readWhen(cursor, earlier.parts);
  }
  if (earlier.kind === 'list' || earlier.kind === 'goal') return cursor.read(readList) ?? readGoal(cursor);
  return cursor.read(readAmount) ?? readBareNumber(cursor);
}

/** The readers that need one of their `signs` to have been said, in the order in which they are tried. */
const RARE_READERS: { signs: Set<string>; reader: Reader<SpanValue> }[] = [
  { signs: LIST_SIGNS, reader: readList },
  { signs: GOAL_SIGNS, reader: readGoal },
  { signs: REMINDER_SIGNS, reader: readReminder },
  { signs: REPEAT_SIGNS, reader: readRepeat },
];

/** A phrase of days and times. After a repeat, as after a day, a bare number is a time. */
function readWhenAfter(cursor: Cursor, previous: Span | undefined): SpanValue | undefined {
  const followsRepeat = previous?.kind === 'repeat' && previous.to === cursor.at;
  return readWhen(cursor, undefined, followsRepeat ? { day: fixedDay(cursor.today) } : undefined);
}

function readValue(cursor: Cursor, rare: typeof RARE_READERS, previous: Span | undefined): SpanValue | undefined {
  for (const { reader } of rare) {
    const value = cursor.read(reader);
    if (value) return value;
  }
  if (!cursor.mayStartValue()) return undefined;
  return cursor.read(readAmount) ?? cursor.read(readWhenAfter, previous) ?? cursor.read(readBareNumber);
}

function isFiller(cursor: Cursor): boolean {
  const token = cursor.token();
  if (!token || !FILLERS.has(token.word) || token.glued) return false;
  // Capitals are initials, as in "the ER", and "5 mm" is a length.
  return !/^[A-Z]{2}/.test(token.text) && !(token.word === 'mm' && cursor.token(-1)?.kind === 'number');
}

/** Takes "um", or the "hang on" of "it's on, hang on, Thursday". */
function takeFiller(cursor: Cursor): boolean {
  if (isFiller(cursor)) return cursor.skip(cursor.word());
  if (!HESITATIONS.has(cursor.word())) return false;
  return cursor.take(SEARCHING) || (cursor.atOpening() && cursor.take(STALLING));
}

const isValue = ({ kind }: Span): boolean => kind !== 'filler' && kind !== 'correction' && kind !== 'retraction';

/** Where a quotation that opens at `from` ends. What is quoted is a title, whatever dates it holds. */
function quotationEnd(tokens: Token[], from: number): number | undefined {
  if (tokens[from]?.word !== '"' || !tokens[from + 1]?.glued || tokens[from]?.glued) return undefined;
  const length = tokens.slice(from + 1, from + QUOTE_REACH).findIndex(({ word }) => word === '"');
  return length < 0 ? undefined : from + length + 2;
}

const spanOf = (value: SpanValue, { source: { tokens } }: Cursor, from: number, to: number): Span =>
  Object.assign(value, { from, to, start: tokens[from]!.start, end: tokens[to - 1]!.end });

/** Whether a weak correction replaces plain words: "Brian, sorry, Ryan", or "almond milk no oat milk". */
const swapsWords = (cursor: Cursor, last: Span | undefined): boolean =>
  (last?.kind === 'list' && last.to + 1 === cursor.at && cursor.sees(SWAP)) ||
  (cursor.sees(APOLOGY) &&
    (cursor.word(-1) === ',' ? cursor.word(1) === ',' : !cursor.atOpening() && cursor.word(-1) === cursor.word(2)));

/** Reads "no wait" and the like, with the value that replaces one of the earlier `spans`. */
function readSecondThought(cursor: Cursor, spans: Span[]): Span[] | undefined {
  const from = cursor.at;
  // "The scratch that I found" takes nothing back.
  if (cursor.sees(NAMING_A_THING, -1)) return undefined;
  const swaps = swapsWords(cursor, spans.at(-1));
  const retracts =
    cursor.take(RETRACTION) || Boolean(cursor.readAfter(WEAK_RETRACTION, () => cursor.atStop() || undefined));
  const firm = retracts || (!cursor.sees(REPORTING, -1) && cursor.take(CORRECTION));
  if (!firm && !cursor.take(WEAK_CORRECTION)) return undefined;
  const to = cursor.at;
  cursor.take(PAUSE);
  if (retracts && cursor.take(WEAK_CORRECTION)) cursor.take(PAUSE);
  const valueFrom = cursor.at;
  const recent = spans.slice(-4).filter((span) => isValue(span) && span.to >= from - CORRECTION_REACH);
  for (const earlier of recent.reverse()) {
    const value = cursor.read(() => {
      const found = readReplacement(cursor, earlier);
      return retracts && !cursor.atStop() ? undefined : found;
    });
    if (!value) continue;
    cursor.readAfter(DENIAL, () => readReplacement(cursor, earlier));
    return [spanOf({ kind: 'correction' }, cursor, from, valueFrom), spanOf(value, cursor, valueFrom, cursor.at)];
  }
  cursor.at = to;
  return firm || swaps ? [spanOf({ kind: retracts ? 'retraction' : 'correction' }, cursor, from, to)] : undefined;
}

/** Reads `text` once, in time that grows with its length, and finds all that the grammar understands. */
export function readSpeech(text: string, setting: Setting): Speech {
  const { tokens, line, offsets } = lineUp(tokenize(text));
  const spans: Span[] = [];
  const speech: Speech = { tokens, line, offsets, text, setting, spans };
  const cursor = new Cursor(speech, setting);
  const rare = RARE_READERS.filter(({ signs }) => cursor.nears(signs, tokens.length));
  while (cursor.at < tokens.length) {
    const from = cursor.at;
    const thought = from > 0 && SECOND_THOUGHTS.has(cursor.word()) && cursor.read(readSecondThought, spans);
    if (thought) spans.push(...thought);
    else if (takeFiller(cursor)) spans.push(spanOf({ kind: 'filler' }, cursor, from, cursor.at));
    else {
      const value = readValue(cursor, rare, spans.at(-1));
      if (value) spans.push(spanOf(value, cursor, from, cursor.at));
      else cursor.at = quotationEnd(tokens, from) ?? from + 1;
    }
  }
  return speech;
}
