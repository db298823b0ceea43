import { readAmount, readBareNumber } from './amounts';
import { fixedDay } from './calendar';
import { Cursor, clue, phrase, wordSet } from './cursor';
import { readGoal, readList } from './names';
import { readCorrectedReminder, readReminder } from './reminders';
import { readRepeat } from './repeats';
import { lineUp, offsetsOf, tokenize } from './tokens';
import type { Setting, Span, SpanValue, Speech, Token, WhenParts } from './types';
import './vocabulary';
import { readWhen } from './when';

const FILLERS = wordSet('um umm ummm uh uhh uhm er erm ah ahh hmm hm hmmm mm mmm');
const RETRACTION = phrase(`
  [(actually|no|wait|oh) [,]] [(no|wait) [,]]
  ((scratch|scrap|strike|forget|ignore|disregard) (that|the) last (one|bit|part|thing)|(scratch|scrap|strike) (that|it)|never mind [that]|nevermind)`);
const WEAK_RETRACTION = phrase('[(actually|no|wait|oh) [,]] [(no|wait) [,]] (forget|cancel|ignore|delete|drop) that');
const REPLACING = `(make|change|move|push|prepone|postpone) (that|it) [to]|let's (say|do|make it)|it's|it was|that's|that was|more like [a]`;
/** These take back what was said, whatever follows. */
const CORRECTION = phrase(`
  [oh|or] ((no|sorry|wait|actually|oops) [,] (no|sorry|wait|actually|i meant?) [[,] (sorry|wait|i meant?)]|i meant?|correction|or rather|no [,] not _ ,|[no [,]] tell a lie)
  [[,] (${REPLACING})]`);
/** These do so only before another value of the kind just said. */
const WEAK_CORRECTION = phrase(
  `[oh|or] (well [[,] actually]|actually|sorry|no|nope|wait|oops|rather|hang on) [[,] (${REPLACING})]|(make|change) (that|it) [to]`,
);
const PAUSE = clue('[,|.|-|:] [um|uh|er|hmm] [,]');
const REPORTING = clue('what|that|know');
const APOLOGY = phrase('sorry|no');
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

function readValue(cursor: Cursor, said?: WhenParts): SpanValue | undefined {
  return (
    cursor.read(readReminder) ??
    cursor.read(readRepeat) ??
    cursor.read(readAmount) ??
    cursor.read(() => readWhen(cursor, undefined, said)) ??
    cursor.read(readBareNumber)
  );
}

function isFiller(cursor: Cursor): boolean {
  const token = cursor.token();
  if (!token || !FILLERS.has(token.word) || token.glued) return false;
  // Capitals are initials, as in "the ER", and "5 mm" is a length.
  return !/^[A-Z]{2}/.test(token.text) && !(token.word === 'mm' && cursor.token(-1)?.kind === 'number');
}

const isValue = ({ kind }: Span): boolean => kind !== 'filler' && kind !== 'correction' && kind !== 'retraction';

/** Where a quotation that opens at `from` ends. What is quoted is a title, whatever dates it holds. */
function quotationEnd(tokens: Token[], from: number): number | undefined {
  if (tokens[from]?.word !== '"' || !tokens[from + 1]?.glued || tokens[from]?.glued) return undefined;
  const length = tokens.slice(from + 1, from + QUOTE_REACH).findIndex(({ word }) => word === '"');
  return length < 0 ? undefined : from + length + 2;
}

/** Reads `text` once, in time that grows with its length, and finds all that the grammar understands. */
export function readSpeech(text: string, setting: Setting): Speech {
  const speech: Speech = { text, setting, ...lineUp(tokenize(text)), spans: [] };
  const { spans, tokens } = speech;
  const cursor = new Cursor(speech, setting);
  const add = (value: SpanValue, from: number, to = cursor.at): void => {
    spans.push({ ...value, from, to, ...offsetsOf(speech, { from, to }) });
  };

  /** Reads "no wait" and the like, with the value that replaces an earlier one. */
  function readSecondThought(from: number): true | undefined {
    const retracts =
      cursor.take(RETRACTION) || Boolean(cursor.readAfter(WEAK_RETRACTION, () => cursor.atStop() || undefined));
    const firm = retracts || (!cursor.sees(REPORTING, -1) && cursor.take(CORRECTION));
    const paused = cursor.word(-1) === ',' && cursor.word(1) === ',' && cursor.sees(APOLOGY);
    if (from === 0 || (!firm && !cursor.take(WEAK_CORRECTION))) return undefined;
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
      add({ kind: 'correction' }, from, valueFrom);
      add(value, valueFrom);
      return true;
    }
    cursor.at = to;
    if (!firm && !paused) return undefined;
    add({ kind: retracts ? 'retraction' : 'correction' }, from);
    return true;
  }

  while (cursor.at < tokens.length) {
    const from = cursor.at;
    if (isFiller(cursor)) {
      add({ kind: 'filler' }, from, ++cursor.at);
      continue;
    }
    const mayStart = cursor.mayStartValue();
    if (mayStart && cursor.read(() => readSecondThought(from))) continue;
    const previous = spans.at(-1);
    // After a repeat, as after a day, a bare number is a time.
    const said = previous?.kind === 'repeat' && previous.to === from ? { day: fixedDay(cursor.today) } : undefined;
    const value = cursor.read(readList) ?? cursor.read(readGoal) ?? (mayStart ? readValue(cursor, said) : undefined);
    if (value) add(value, from);
    else cursor.at = quotationEnd(tokens, from) ?? from + 1;
  }
  return speech;
}
