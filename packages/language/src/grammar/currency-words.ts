import { isCurrency } from '../currency';
import type { Cursor } from './cursor';
import { firstsOf, clue, phrase, wordMap, wordSet, type Pattern } from './pattern';

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD JMD TTD BBD BSD BZD BMD FJD NAD XCD BND GYD';
const PESOS = 'MXN PHP ARS CLP COP DOP UYU CUP';

/** The currencies that a word can mean: the speaker's own if it is among them, or else the first. */
const MEANINGS = wordMap(
  Object.entries({
    $: `${DOLLARS} ${PESOS} BRL`,
    'dollar dollars': DOLLARS,
    'buck bucks': `${DOLLARS} ZAR INR`,
    '£ pound pounds': 'GBP EGP GIP FKP LBP',
    'quid sterling': 'GBP',
    '€ euro euros': 'EUR',
    '₹ rs rupee rupees': 'INR PKR LKR NPR MUR',
    '¥': 'JPY CNY',
    'yen 円': 'JPY',
    'yuan rmb renminbi': 'CNY',
    '₩ won': 'KRW',
    'peso pesos': PESOS,
    '₱': 'PHP',
    'franc francs': 'CHF XOF XAF RWF',
    'kr krona kronor krone kroner': 'SEK NOK DKK ISK',
    'rand rands': 'ZAR',
    '₦ naira': 'NGN',
    'shilling shillings bob ksh': 'KES UGX TZS',
    'cedi cedis ₵': 'GHS',
    'dirham dirhams dhs': 'AED MAD',
    'riyal riyals': 'SAR QAR',
    'dinar dinars': 'KWD BHD JOD IQD TND RSD DZD',
    'ringgit rm': 'MYR',
    '฿ baht': 'THB',
    'rupiah rp': 'IDR',
    '₫ dong': 'VND',
    '৳ taka': 'BDT',
    '₺ lira': 'TRY',
    '₽ ruble rubles rouble roubles': 'RUB',
    '₪ shekel shekels': 'ILS',
    '₴ hryvnia': 'UAH',
    'zloty zlotys zł': 'PLN',
    'forint forints': 'HUF',
    koruna: 'CZK',
    reais: 'BRL',
  }).map(([words, codes]) => [words, codes.split(' ')]),
);
const NATIONAL = Object.entries({
  '(us|u . s .|american|united states) (dollars?|$)': 'USD',
  'canadian dollars?|(c|ca|can) $': 'CAD',
  '(australian|aussie) dollars?|au $': 'AUD',
  '(new zealand|nz|kiwi) (dollars?|$)': 'NZD',
  '(singapore|sing) dollars?|s $': 'SGD',
  '(hong kong|hk) (dollars?|$)': 'HKD',
  'r $': 'BRL',
  'british pounds?|pounds? sterling': 'GBP',
  'egyptian pounds?': 'EGP',
  'indian rupees?': 'INR',
  'pakistani rupees?': 'PKR',
  'japanese yen': 'JPY',
  'chinese yuan': 'CNY',
  'korean won': 'KRW',
  'mexican pesos?': 'MXN',
  'philippine pesos?': 'PHP',
  'swiss francs?': 'CHF',
  'thai baht': 'THB',
  'norwegian kroner?': 'NOK',
  'danish kroner?': 'DKK',
  'swedish (krona|kronor)': 'SEK',
}).map(([pattern, code]): [Pattern, string] => [phrase(pattern), code]);
const NATIONS = firstsOf(NATIONAL);

/** Codes that count in lower case too. Others, such as "all" and "cup", must be in capitals. */
const PLAIN_CODE = phrase('usd|eur|gbp|inr|jpy|cad|aud|nzd|sgd|hkd|chf|cny|aed|zar|mxn|php|krw|sek|nok|dkk|ngn|kes');
/** Words that come before their number. */
const PREFIXES = wordSet('rs rm rp ksh kr dhs rupees');
const HUNDREDTHS = wordMap([
  ['cent cents ¢ c', `${DOLLARS} EUR ZAR KES`.split(' ')],
  ['p pence', ['GBP']],
  ['penny pennies', ['GBP', 'USD', 'CAD']],
  ['paise paisa', ['INR']],
]);
const EURO_CENTS = phrase('euro cents?');
export const SPENT_ON = clue('on|for|at');
const WEIGHED = clue('(pounds?|won) (of|a|the)|bob _');

const among = (codes: string[] | undefined, own: string): string | undefined =>
  codes?.includes(own) ? own : codes?.[0];

export function readCurrency(cursor: Cursor): string | undefined {
  if (cursor.sees(EURO_CENTS)) return undefined;
  const national = NATIONS.has(cursor.word()) ? cursor.choose(NATIONAL) : undefined;
  if (national) return national;
  const { currency } = cursor.setting;
  const token = cursor.token();
  // "Two pounds of mince" is a weight, except where pounds are the money.
  if (!token || (cursor.sees(WEIGHED) && !MEANINGS.get(token.word)?.includes(currency))) return undefined;
  const named = among(cursor.pick(MEANINGS), currency);
  if (named) return named;
  const code = cursor.sees(PLAIN_CODE) ? token.word.toUpperCase() : token.text;
  if (!isCurrency(code)) return undefined;
  cursor.at++;
  return code;
}

/** A prefix is a mark, a short word, or a nation before its "$". */
export function mayBePrefix(cursor: Cursor): boolean {
  const { kind, word = '' } = cursor.token() ?? {};
  return kind === 'mark' || (kind === 'word' && (word.length === 3 || PREFIXES.has(word) || NATIONS.has(word)));
}

/** A sign, code or short form that stands before its number. */
export function readCurrencyPrefix(cursor: Cursor): string | undefined {
  const word = cursor.word();
  if (word === 'r' && cursor.setting.currency === 'ZAR' && cursor.skip('r')) return 'ZAR';
  const currency = readCurrency(cursor);
  const last = cursor.token(-1);
  if (!currency || (last?.kind !== 'mark' && !PREFIXES.has(word) && word !== currency.toLowerCase())) return undefined;
  if (PREFIXES.has(word)) cursor.skip('.');
  return currency;
}

/** The currency that "cents" or "pence" is a hundredth of. */
export function readHundredths(cursor: Cursor): string | undefined {
  if (cursor.take(EURO_CENTS)) return 'EUR';
  const letter = cursor.word() === 'c' && !cursor.token()?.glued && !cursor.sees(SPENT_ON, 1);
  return letter ? undefined : among(cursor.pick(HUNDREDTHS), cursor.setting.currency);
}

export const seesCurrency = (cursor: Cursor): boolean =>
  cursor.token(1)?.kind !== 'number' && (cursor.peek(readCurrency) ?? cursor.peek(readHundredths)) !== undefined;
