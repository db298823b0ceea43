import { dayOf, type Day } from '../day';
import { Cursor } from './cursor';
import { findHabits } from './habits';
import { minutesIn, readLength, stepDay, type Length } from './lengths';
import { clue, type Pattern } from './pattern';
import { PAYING, resolveAmount } from './resolve-amount';
import { resolveWhen, type When } from './resolve-when';
import { covers, wholeOf } from './spans';
import { readSpeech } from './speech';
import { offsetsOf } from './tokens';
import type { Highlight, Setting, Span, Speech, TokenRange } from './types';

const DELAYED = clue('(back|out) [by]|by|for');
const ROUGHLY = clue('[about|around]');

export function findWhen(text: string, setting: Setting, future = true): When | undefined {
  const speech = readSpeech(text, setting);
  return resolveWhen(speech, wholeOf(speech), future ? 'future' : 'past');
}

export function findAmount(
  text: string,
  setting: Setting,
): (Highlight & { amountMinor: number; currency: string }) | undefined {
  const speech = readSpeech(text, setting);
  const amount = resolveAmount(speech, wholeOf(speech));
  if (!amount) return undefined;
  const { span, amountMinor, currency } = amount;
  return { kind: 'amount', start: span.start, end: span.end, amountMinor, currency };
}

/** The first length of time in `range` that follows `lead` and for which `fits` holds. */
function findLength(
  speech: Speech,
  { from, to }: TokenRange,
  lead: Pattern,
  fits: (length: Length) => boolean,
): (TokenRange & Length) | undefined {
  const cursor = new Cursor(speech, speech.setting);
  for (let at = from; at < to; at++) {
    cursor.at = at;
    const length = cursor.readAfter(lead, readLength);
    if (length && cursor.at <= to && fits(length)) return { ...length, from: at, to: cursor.at };
  }
  return undefined;
}

/** "By a week" or "back two days", with the day that far from today. */
export function findDelay(speech: Speech, range: TokenRange): (TokenRange & { date: Day }) | undefined {
  const delay = findLength(speech, range, DELAYED, ({ minutes }) => !minutes);
  return delay && { from: delay.from, to: delay.to, date: stepDay(dayOf(speech.setting.now), delay, 1) };
}

/** "Half an hour". */
export const findMinutes = (speech: Speech, range: TokenRange): (TokenRange & { minutes: number }) | undefined =>
  findLength(speech, range, ROUGHLY, (length) => length.minutes > 0 && length.minutes === minutesIn(length));

function highlightKind(speech: Speech, span: Span): Highlight['kind'] | undefined {
  switch (span.kind) {
    case 'when':
      return span.rank > 0 ? 'when' : undefined;
    case 'number':
      return new Cursor(speech, speech.setting, span.from).saw(PAYING, 2) ? 'amount' : undefined;
    case 'correction':
    case 'retraction':
    case 'filler':
      return undefined;
    default:
      return span.kind;
  }
}

/** The dates, amounts and known names in `text`, in order and never overlapping. */
export function findHighlights(text: string, setting: Setting): Highlight[] {
  const speech = readSpeech(text, setting);
  const found = speech.spans.flatMap((span) => {
    const kind = highlightKind(speech, span);
    return kind ? [{ kind, start: span.start, end: span.end }] : [];
  });
  const habits = findHabits(speech, wholeOf(speech))
    .filter(({ exact, from, to }) => exact && !covers(speech.spans, from) && !covers(speech.spans, to - 1))
    .map((mention): Highlight => ({ kind: 'habit', ...offsetsOf(speech, mention) }));
  return [...found, ...habits]
    .sort((one, other) => one.start - other.start)
    .filter(({ start }, index, all) => start >= (all[index - 1]?.end ?? 0));
}
