import { MAX_AMOUNT_MINOR, minorDigits } from '../currency';
import { mayBePrefix, readCurrency, readCurrencyPrefix, readHundredths, SPENT_ON } from './currency-words';
import type { Cursor } from './cursor';
import { readLength } from './lengths';
import {
  endsName,
  readAndFraction,
  readNumber,
  readOrdinal,
  readPair,
  readQuantity,
  readSmall,
  seesQuantity,
} from './numbers';
import { clue, phrase, wordSet, type Pattern } from './pattern';
import type { Money, SpanValue } from './types';

/** Where small change is out of use, so that "two fifty" is 250. */
const WHOLE_PRICES = wordSet('INR PKR LKR NPR BDT NGN KES PHP THB IDR HUF RUB TWD COP ARS');
const POINT_IS_DECIMAL = wordSet('USD GBP CAD AUD NZD INR SGD');
const NOTES: [Pattern, number][] = [
  [phrase('[a] fiver'), 5],
  [phrase('[a] tenner'), 10],
  [phrase('a dime'), 0.1],
  [phrase('a nickel'), 0.05],
];
const NOT_CENTS = clue('am|pm|%|percent|hundred|thousand|k|pages|glasses|pushups|push ups|reps');
const JOINER = phrase('[,] [and|with]');
const SPACED_CURRENCY = phrase('€|euros?|eur|kr|kronor|kroner|rand|zloty');
const MILLIONS = phrase('m|mm');
const PRODUCT = clue('iphone|pixel|galaxy|playstation|windows|size');
const HIGHEST_MODEL = 30;
const PENSION_PLAN = clue('401 k|403 b');

/** A number as prices are said. With `pair`, it was two numbers, as in "twelve fifty". */
type Figure = { value: number; pair?: number };

function moneyOf({ value, pair }: Figure, currency: string): Money | undefined {
  const scale = 10 ** minorDigits(currency);
  // Fifteen digits drop the binary error that would round 1.005 down.
  const minor = (units: number): number =>
    Number.isInteger(units) ? units * scale : Math.round(Number((units * scale).toPrecision(15)));
  const readings = pair === undefined ? [value] : [value + pair / 100, ...(value < 100 ? [value * 100 + pair] : [])];
  if (scale === 1 || WHOLE_PRICES.has(currency)) readings.reverse();
  const [amountMinor = 0, otherMinor] = readings.map(minor);
  if (!(amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR)) return undefined;
  return otherMinor && scale > 1 ? { amountMinor, currency, otherMinor } : { amountMinor, currency };
}

/** Two digits of small change, unless they belong to what follows, as in "20 minutes" or "15th". */
function readCents(cursor: Cursor): number | undefined {
  if (cursor.peek(readLength) ?? cursor.peek(readOrdinal)) return undefined;
  const cents = readPair(cursor);
  return cursor.sees(NOT_CENTS) ? undefined : cents;
}

/** The last part of "1 000" or "2 500 euros", where a space groups the digits. */
const seesGroup = (cursor: Cursor): boolean =>
  /^(?:000|\d{3}[.,]\d\d)$/.test(cursor.word()) || (/^\d{3}$/.test(cursor.word()) && cursor.sees(SPACED_CURRENCY, 1));

function readFigure(cursor: Cursor): Figure | undefined {
  const word = cursor.word();
  // Dictation writes "twelve fifty" as a time, and much of Europe writes a thousand as 1.000.
  const written = /^(\d\d?):(\d\d)$/.exec(word);
  const { currency } = cursor.setting;
  const dotted =
    /^[1-9]\d{0,2}\.\d{3}$/.test(word) &&
    minorDigits(currency) < 3 &&
    (word.endsWith('0') || !POINT_IS_DECIMAL.has(currency));
  const point = word === '.' && cursor.token(1)?.glued && !cursor.token()?.glued && /^\d\d?$/.test(cursor.word(1));
  if (written ?? point) {
    cursor.at += point ? 2 : 1;
    return { value: Number(written ? `${written[1]}.${written[2]}` : `0.${cursor.word(-1)}`) };
  }
  const from = cursor.at;
  let value = readNumber(cursor);
  if (value === undefined) return undefined;
  if (dotted && cursor.at === from + 1) return { value: Math.round(value * 1000) };
  if (cursor.token()?.text === 'M' && cursor.token()?.glued && cursor.skip('m')) return { value: value * 1e6 };
  while (value < 1e9 && /^\d{1,3}$/.test(word) && seesGroup(cursor)) {
    value = value * 1000 + Number(cursor.source.tokens[cursor.at++]?.word.replace(',', '.'));
  }
  const pair = Number.isInteger(value) ? cursor.read(readCents) : undefined;
  if (pair === undefined) return { value };
  // "One twenty five fifty".
  const cents = value < 100 ? cursor.read(readCents) : undefined;
  return cents === undefined ? { value, pair } : { value: value * 100 + pair + cents / 100 };
}

/** What follows the unit in "13 dollars and 45 cents", "four pounds twenty" or "a dollar and a half". */
function readChange(cursor: Cursor): number | undefined {
  const named = cursor.readAfter(JOINER, () => {
    const cents = cursor.skip('a') ? 1 : readSmall(cursor);
    return readHundredths(cursor) ? cents : undefined;
  });
  if (named !== undefined) return named / 100;
  const fraction = cursor.read(readAndFraction);
  if (fraction) return fraction;
  const joined = cursor.skip('and');
  const cents = readCents(cursor);
  const complete = joined ? cursor.atStop() || cursor.sees(SPENT_ON) : cursor.atBreak() || !/s$/.test(cursor.word());
  return cents !== undefined && complete && !cursor.peek(readCurrency) ? cents / 100 : undefined;
}

function withChange(cursor: Cursor, figure: Figure, currency: string): Money | undefined {
  const takesChange = figure.pair === undefined && Number.isInteger(figure.value) && minorDigits(currency) > 0;
  const change = takesChange ? cursor.read(readChange) : undefined;
  return moneyOf(change ? { value: figure.value + change } : figure, currency);
}

/** "$12.50", "rs 500", "$20 43", "$1.2m". */
function readPrefixed(cursor: Cursor): Money | undefined {
  const prefix = readCurrencyPrefix(cursor);
  const figure = prefix ? readFigure(cursor) : undefined;
  if (!prefix || !figure) return undefined;
  if (cursor.token()?.glued && cursor.take(MILLIONS)) figure.value *= 1e6;
  if (figure.pair !== undefined) {
    cursor.read(readHundredths);
    return moneyOf({ value: figure.value + figure.pair / 100 }, prefix);
  }
  const suffix = cursor.token()?.kind === 'word' ? cursor.read(readCurrency) : undefined;
  return withChange(cursor, figure, suffix ?? prefix);
}

/** "40 quid", "a dollar fifty", "75 cents", "a tenner". */
function readSuffixed(cursor: Cursor): Money | undefined {
  const note = cursor.choose(NOTES);
  if (note) return moneyOf({ value: note }, cursor.setting.currency);
  if (!seesQuantity(cursor) && cursor.word() !== '.') return undefined;
  const counted = cursor.read(readFigure);
  const figure = counted ?? { value: cursor.word() === 'another' ? 0 : (readQuantity(cursor) ?? 0) };
  // A sign belongs to the number that it touches: "2 $5 coffees".
  const signOfNext =
    cursor.token()?.kind === 'mark' &&
    !cursor.token()?.glued &&
    cursor.token(1)?.glued &&
    cursor.token(1)?.kind === 'number';
  if (!figure.value && !counted) return undefined;
  if (signOfNext) return undefined;
  if (cursor.token()?.glued && cursor.token(1)?.kind === 'word' && cursor.take(MILLIONS)) figure.value *= 1e6;
  if (cursor.token()?.glued) cursor.skip('-');
  const currency = cursor.read(readCurrency);
  // "A dollar store" and "a pound cake" are no amounts.
  if (currency)
    return counted || cursor.atBreak() || cursor.peek(readSmall) ? withChange(cursor, figure, currency) : undefined;
  const whole = readHundredths(cursor);
  if (!whole) return undefined;
  return moneyOf({ value: figure.pair === undefined ? figure.value / 100 : figure.value + figure.pair / 100 }, whole);
}

/** Money that says its currency. */
export function readAmount(cursor: Cursor): SpanValue | undefined {
  const money = (mayBePrefix(cursor) ? cursor.read(readPrefixed) : undefined) ?? readSuffixed(cursor);
  return money && { kind: 'amount', money };
}

/** Any other number, with what it would be as a price. */
export function readBareNumber(cursor: Cursor): SpanValue | undefined {
  if (!seesQuantity(cursor) && cursor.word() !== '.') return undefined;
  if (endsName(cursor) || cursor.sees(PENSION_PLAN) || cursor.peek(readOrdinal)) return undefined;
  const followsProduct = cursor.sees(PRODUCT, -1);
  const figure = readFigure(cursor);
  // The 15 of "iPhone 15 case" is part of the name.
  if (!figure || (followsProduct && !figure.pair && figure.value <= HIGHEST_MODEL)) return undefined;
  const value = figure.pair === undefined ? figure.value : figure.value * 100 + figure.pair;
  return { kind: 'number', value, money: moneyOf(figure, cursor.setting.currency) };
}
