import { resolveWhen, spansIn, type Day, type Span, type TokenRange } from '@voice-planner/language';

import { indexAt, liesIn, rangeBetween, type Clause } from '../clause';
import { MOST_LIST_WORDS } from './cuts';

/** The same thing done again, with its number if that was said. */
type Again = { date: Day; number?: Span };

const LINKING = /^(?:another|more|again|on)$/;

/**
 * Parts "20 pages on Monday and 30 on Tuesday", or "the gym yesterday and today", into the words of the first day and
 * the further days, which say no more than a number.
 */
export function furtherDaysIn({ speech, range, words }: Clause): { first: TokenRange; again: Again[] } {
  const spans = spansIn(speech, range);
  const again: Again[] = [];
  if (words.length > MOST_LIST_WORDS || spans.some(({ kind }) => kind === 'correction')) return { first: range, again };
  const firstDay = spans.find((span) => span.kind === 'when' && span.parts.day);
  let [first, end] = [range, words.length];
  for (let at = end - 1; firstDay && at >= indexAt(words, firstDay.end); at--) {
    if (!LINKING.test(words[at]!.text) && !liesIn(spans, words[at]!)) break;
    if (!/,|and/.test(words[at]!.gap)) continue;
    const piece = rangeBetween(speech, words[at]!.start, words[end - 1]!.end);
    const when = resolveWhen(speech, piece, 'past');
    if (!when?.saidDay) break;
    const number = spansIn(speech, piece).find(({ kind }) => kind === 'number' || kind === 'amount');
    again.unshift({ date: when.date, number });
    first = { from: range.from, to: rangeBetween(speech, words[0]!.start, words[at]!.start).to };
    end = at;
  }
  return { first, again };
}
