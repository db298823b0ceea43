import {
  asTitle,
  clue,
  dayOf,
  nameIn,
  resolveAmount,
  resolveWhen,
  spansIn,
  textOf,
  type Span,
  type Wrapping,
} from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, liesIn, type Clause, type Draft } from '../clause';
import { isPast } from '../model/word-classes';
import { categoryOf } from './categories';

/** For these, "twelve fifty" is more likely 1250 than 12.50. */
const LARGE_SUMS = new Set(['Housing', 'Salary', 'Freelance', 'Travel']);
const NOTE: Wrapping = {
  lead: clue(`
    i|we|i've|we've|just|have|spent|spend|paid|bought|got [paid]|received|earned|made|dropped|blew|forked out|log|
    add|record|an? (expense|income) [of]|about|around|like|another|on|for|from|of|at|in|the|an?|my|some`),
  tail: clue(
    'was|were|is|it|that|which|costs?|set me back|me|us|came (to|in)|for|of|at|about|around|like|paid|spent|i|and',
  ),
};

/** Korean won are no winnings. */
const withoutWon = (clause: Clause, amount: Span): Clause => ({
  ...clause,
  words: clause.words.filter((word) => word.text !== 'won' || !liesIn([amount], word)),
});

export function transactionsOf(clause: Clause): Draft[] | undefined {
  const { speech, range } = clause;
  const amount = resolveAmount(speech, range);
  if (!amount) return undefined;
  const when = resolveWhen(speech, range, 'past');
  const today = dayOf(speech.setting.now);
  const date = when?.date ?? today;
  // "Venmo Carlos 40 tomorrow" has not been paid.
  if (date > today && !clause.words.some(isPast)) return undefined;
  const direction = ask(amount.currency === 'KRW' ? withoutWon(clause, amount.span) : clause, 'direction');
  const category = categoryOf(clause, direction.answer);
  const spans = spansIn(speech, range);
  const isCorrected = spans.some(({ kind }) => kind === 'correction');
  const sums = isCorrected ? spans.filter(({ kind }) => kind === 'amount' || kind === 'number') : [];
  const note = nameIn(speech, range, [amount.span, ...sums, ...(when?.spans ?? [])], NOTE).name;
  const unsure = flagged({
    amountMinor: amount.unsure,
    direction: direction.chance < GUESS_BELOW,
    category: category.chance < GUESS_BELOW,
    date: date > today || when?.doubts.some((doubt) => doubt !== 'meridiem'),
  });
  return [
    {
      type: 'transaction',
      fields: {
        amountMinor: (LARGE_SUMS.has(category.usual) && amount.otherMinor) || amount.amountMinor,
        currency: amount.currency,
        direction: direction.answer,
        category: category.name,
        date,
        ...(note && { note: asTitle(note) }),
      },
      unsure,
      heard: { text: textOf(speech, range), fields: { amountMinor: textOf(speech, amount.span) } },
      chance: direction.chance * category.chance,
      doubts: flagged({ leftover: !isCorrected && spans.filter(({ kind }) => kind === 'amount').length > 1 }),
    },
  ];
}
