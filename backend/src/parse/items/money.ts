import {
  asTitle,
  clue,
  dayOf,
  daysBetween,
  nameIn,
  resolveAmount,
  resolveWhen,
  spansIn,
  textOf,
  type Day,
  type Money,
  type Span,
  type Wrapping,
} from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, isDayInDoubt, liesIn, type Clause, type Draft } from '../clause';
import { isPast } from '../model/word-classes';
import { categoryOf } from './categories';
import { furtherDaysIn } from './further-days';
import { isUnpaid } from './look-alikes';

/** The least that these are likely to come to, in hundredths: "twelve fifty" in rent is 1250, and not 12.50. */
const LEAST_SUMS: Record<string, number> = { Housing: 5000, Salary: 10_000, Freelance: 4000, Travel: 2500 };
/** The wrong direction costs twice the sum, so less doubt is enough to point it out. */
const DIRECTION_GUESS_BELOW = 0.8;
const RECENT = 7;
const LONG_AGO = 183;
const NOTE: Wrapping = {
  lead: clue(`
    i|we|i've|we've|just|have|spent|spend|paid|bought|got [paid]|received|earned|made|dropped|blew|forked out|log|
    add|record|an? (expense|income) [of]|about|around|like|another|on|for|from|of|at|in|the|an?|my|some`),
  tail: clue(`
    was|were|is|it|that|which|costs?|set me back|me|us|came (to|in)|for|of|at|about|around|like|paid|spent|sent|gave|
    charged|i|and`),
};

/** Korean won are no winnings. */
const withoutWon = (clause: Clause, amount: Span): Clause => ({
  ...clause,
  words: clause.words.filter((word) => word.text !== 'won' || !liesIn([amount], word)),
});

/** Whether the day is one to come that was paid for, as in "bought tickets for March 5th". */
function isPaidFor({ speech, words }: Clause, span: Span, today: Day): boolean {
  const day = span.kind === 'when' ? span.parts.day : undefined;
  if (!day || day.future <= today || day.past === today || !words.some(isPast)) return false;
  const isLongAgo = daysBetween(day.past, today) > LONG_AGO && daysBetween(today, day.future) < LONG_AGO;
  return isLongAgo || (speech.tokens[span.from]!.word === 'for' && day.past > today);
}

/** Whether a day only describes what was bought, as in "Halloween candy". "Monday's lunch" still dates it. */
const describesThing = (span: Span, today: Day): boolean =>
  span.kind === 'when' && !span.rank && daysBetween(span.parts.day?.past ?? today, today) > RECENT;

function likelierSum({ amountMinor, otherMinor }: Money, category: string): number {
  return otherMinor && amountMinor < (LEAST_SUMS[category] ?? 0) ? Math.max(amountMinor, otherMinor) : amountMinor;
}

function transactionOf(clause: Clause): Draft<'transaction'> | undefined {
  const { speech, range } = clause;
  const amount = resolveAmount(speech, range);
  if (!amount || isUnpaid(clause)) return undefined;
  const today = dayOf(speech.setting.now);
  const spans = spansIn(speech, range);
  const describing = spans.filter((span) => describesThing(span, today));
  const paidFor = spans.filter((span) => !describing.includes(span) && isPaidFor(clause, span, today));
  const when = resolveWhen(speech, range, 'past', { skip: [...describing, ...paidFor] });
  const date = when?.date ?? today;
  // "Venmo Carlos 40 tomorrow" has not been paid.
  if (date > today && !clause.words.some(isPast)) return undefined;
  const direction = ask(amount.currency === 'KRW' ? withoutWon(clause, amount.span) : clause, 'direction');
  const category = categoryOf(clause, direction.answer);
  const isCorrected = spans.some(({ kind }) => kind === 'correction');
  const sums = isCorrected ? spans.filter(({ kind }) => kind === 'amount' || kind === 'number') : [];
  // The price of one stays in the note, which shows how the total came about.
  const price = amount.count ? [] : [amount.span];
  const note = nameIn(speech, range, [...price, ...sums, ...(when?.spans ?? [])], NOTE).name;
  const isLedByFor = ({ from }: Span): boolean => /^(?:for|due)$/.test(speech.tokens[from]!.word);
  // "For Saturday" may be the one to come, and "on March 3rd" the one long gone.
  const isEitherDay = (date < today && when?.spans.some(isLedByFor)) || !paidFor.every(isLedByFor);
  const unsure = flagged({
    amountMinor: amount.unsure,
    direction: direction.chance < DIRECTION_GUESS_BELOW,
    category: category.chance < GUESS_BELOW,
    date: date > today || isEitherDay || isDayInDoubt(when),
  });
  return {
    type: 'transaction',
    fields: {
      amountMinor: likelierSum(amount, category.usual),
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
  };
}

/** "40 on gas on Monday and 35 on Friday" is two payments for the same thing. */
export function transactionsOf(clause: Clause): Draft[] | undefined {
  const { first: range, again } = furtherDaysIn(clause);
  const first = again.length ? transactionOf({ ...clause, range }) : undefined;
  const others = again.flatMap(({ date, number }): Draft | [] => {
    const money = number && resolveAmount(clause.speech, number);
    if (!first || money?.currency !== first.fields.currency) return [];
    const heard = {
      text: textOf(clause.speech, clause.range),
      fields: { amountMinor: textOf(clause.speech, money.span) },
    };
    return { ...first, fields: { ...first.fields, amountMinor: money.amountMinor, date }, heard, isHeld: true };
  });
  if (first && others.length === again.length) return [first, ...others];
  const only = transactionOf(clause);
  return only && [only];
}
