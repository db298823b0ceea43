import { MAX_AMOUNT_MINOR, minorDigits } from '../currency';
import { readBareNumber } from './amounts';
import { Cursor } from './cursor';
import { clue } from './pattern';
import { spansIn } from './spans';
import { offsetsOf } from './tokens';
import type { Money, Span, Speech, TokenRange } from './types';

type Amount = Money & {
  /** A currency was said. */
  explicit: boolean;
  /** Another number or another reading is nearly as likely. */
  unsure: boolean;
  /** Where the price was said of "each", how many times it is counted. */
  count?: number;
  span: Span;
};

export const PAYING = clue(`
  spent|spend|paid|pay|cost|costs|charged|earned|made|received|refunded|dropped|blew|tipped|gave|sent|owe|won|saved`);
const PRICING = clue('was|were|is|for|to|of|me|about|around|like|total|got|another|:');
const PRICED = clue('on|for|at|in|to|from|total|back|today|yesterday|each');
const MEASURED = clue(`
  %|percent|x|[-] (pack|kg|kilos?|lbs?|litres?|liters?|gallons?|miles?|km|months?|weeks?|days?|years?|hours?|minutes?|nights?|people)|of`);
const LASTING = clue('hours|minutes|mins|days|weeks|months|years');
/** These lead to a number of people, or to a price that was not paid. */
const BESIDE_PRICE = clue('(down|reduced|up) from|instead of|(split|shared|divided) (between|among|by)');
const LABELLED = clue('number|no|#|route|bus|gate|room|size|iphone|table|terminal|flight');
const EACH = clue('each|apiece|a piece|a pop');
const SHARING = clue('people|ways|of us|friends');

type Candidate = { span: Span; money: Money; score: number };

function scoreOf(speech: Speech, span: Span, money: Money): number {
  const cursor = new Cursor(speech, speech.setting, span.from);
  const fractional = money.amountMinor % 10 ** minorDigits(money.currency) > 0;
  let score = (span.kind === 'amount' ? 8 : 0) + (fractional ? 2 : 0);
  if (cursor.saw(PAYING, 1)) score += 3;
  else if (cursor.saw(PRICING, 1) || cursor.saw(PAYING, 3)) score += 1.5;
  if (cursor.saw(LABELLED, 1) || cursor.word() === 'one') score -= 1;
  if (cursor.sees(BESIDE_PRICE, -2)) score -= 5;
  cursor.at = span.to;
  if (cursor.sees(MEASURED) && span.kind !== 'amount') score -= 4;
  else if (cursor.atStop() || cursor.sees(PRICED)) score += 2;
  else if (cursor.token()?.glued && cursor.word() !== '/') score -= 3;
  // Of two bare numbers, the small one is usually a count.
  return score + Math.min(Math.log10(money.amountMinor), 6) / 4;
}

/** A number that was taken for a time only because of its place, as in "lunch today 12.50". */
function looseNumberIn(speech: Speech, span: Span): Span | undefined {
  if (span.kind !== 'when' || !span.parts.clock) return undefined;
  const written = speech.tokens.slice(span.from, span.to).findIndex(({ word }) => /^\d\d?:\d\d$/.test(word));
  const from =
    span.parts.clock.looseAt ??
    (written < 0 || speech.tokens[span.from]?.word === 'at' ? undefined : span.from + written);
  if (from === undefined) return undefined;
  const cursor = new Cursor(speech, speech.setting, from);
  const value = readBareNumber(cursor);
  const range = { from, to: cursor.at };
  return value && { ...value, ...range, ...offsetsOf(speech, range) };
}

/** How many were bought at `price`, as in "2 tickets at $15 each". What people paid each is one person's share. */
function countAt(speech: Speech, price: Candidate, candidates: Candidate[]): number | undefined {
  const [count, ...others] = candidates.filter(({ span }) => span.to < price.span.from).map(({ span }) => span);
  if (count?.kind !== 'number' || others.length || !Number.isInteger(count.value)) return undefined;
  const after = new Cursor(speech, speech.setting, count.to);
  const isTooMuch = count.value * price.money.amountMinor > MAX_AMOUNT_MINOR;
  return after.atBreak() || after.sees(SHARING) || isTooMuch ? undefined : count.value;
}

/** The likeliest price in `range`. */
export function resolveAmount(speech: Speech, range: TokenRange): Amount | undefined {
  const candidates: Candidate[] = [];
  let correctedAt = -1;
  for (const found of spansIn(speech, range)) {
    if (found.kind === 'correction') correctedAt = found.to;
    const span = looseNumberIn(speech, found) ?? found;
    if ((span.kind !== 'amount' && span.kind !== 'number') || !span.money) continue;
    if (span.kind === 'number' && new Cursor(speech, speech.setting, span.to).sees(LASTING)) continue;
    const score = scoreOf(speech, span, span.money) - (span === found ? 0 : 2.5);
    const earlier = correctedAt >= 0 && span.from - correctedAt <= 3 && span === found ? candidates.at(-1) : undefined;
    if (!earlier) {
      candidates.push({ span, money: span.money, score });
      continue;
    }
    // "Twenty euros, no, thirty" is still in euros.
    const { currency } = span.kind === 'amount' ? span.money : earlier.money;
    const cursor = new Cursor(speech, { ...speech.setting, currency }, span.from);
    const again = span.kind === 'number' ? readBareNumber(cursor) : undefined;
    const money = (again?.kind === 'number' && again.money) || span.money;
    candidates[candidates.length - 1] = { span, money, score: Math.max(score, earlier.score) };
  }
  const [best, rival] = candidates.sort((one, other) => other.score - one.score);
  if (!best) return undefined;
  const isEach = new Cursor(speech, speech.setting, best.span.to).sees(EACH);
  const count = isEach ? (countAt(speech, best, candidates) ?? 1) : undefined;
  const money = count
    ? { amountMinor: best.money.amountMinor * count, currency: best.money.currency, count }
    : best.money;
  const unsure =
    best.money.otherMinor !== undefined ||
    isEach ||
    best.score < 0 ||
    (rival !== undefined && best.score - rival.score < 3);
  return { ...money, explicit: best.score >= 8 || best.span.kind === 'amount', unsure, span: best.span };
}
