import type { Day, Time } from '../day';
import { Cursor } from './cursor';
import { findHabits } from './habits';
import { PAYING, resolveAmount } from './resolve-amount';
import { resolveWhen } from './resolve-when';
import { covers, wholeOf } from './spans';
import { readSpeech } from './speech';
import { offsetsOf } from './tokens';
import type { Highlight, Setting, Span, Speech } from './types';

export function findWhen(
  text: string,
  setting: Setting,
  future = true,
): (Highlight & { date: Day; time?: Time }) | undefined {
  const speech = readSpeech(text, setting);
  const when = resolveWhen(speech, wholeOf(speech), future ? 'future' : 'past');
  const [first] = when?.spans ?? [];
  return when && first && { kind: 'when', start: first.start, end: first.end, date: when.date, time: when.time };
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
