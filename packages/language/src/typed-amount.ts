import { MAX_AMOUNT_MINOR, minorDigits } from './currency';

export type DecimalMark = '.' | ',';
export type TypedAmount = { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

/** The currencies that each common sign can stand for. Dollars' codes end in D. */
const SIGN_USERS: Record<string, RegExp> = {
  $: /D$|ARS|BRL|CLP|COP|CUP|CVE|DOP|MOP|MXN|NIO|TOP|UYU|WST/,
  '€': /EUR/,
  '£': /P$/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
  '₩': /KRW|KPW/,
};

const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])\d{2,3}(?=\1))*[.,' ]\d{3}$/;

/** An Arabic or Persian keypad has digits and separators of its own, which NFKC leaves alone. */
const inLatinDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .replace(/[’٬]/g, "'");

/** Reads an amount as people type it ("12,50", "1,234.50", "$12"), or says why it cannot. `own` is their locale's mark. */
export function readTypedAmount(typed: string, currency: string, own: DecimalMark = '.'): TypedAmount {
  const digits = minorDigits(currency);
  const sign = /\p{Sc}/u.exec(typed.normalize('NFKC'))?.[0];
  if (sign && SIGN_USERS[sign]?.test(currency) === false)
    return { error: `This amount is in ${currency}, not ${sign}.` };
  if (sign === '¢') return { error: `Enter cents after the point, such as 0${own}50.` };
  const text = inLatinDigits(typed)
    .replace(new RegExp(`\\p{Sc}|${currency}`, 'giu'), '')
    .trim()
    // "12,-" is twelve and no cents.
    .replace(/[.,][-–]$/, '');
  if (!/^[\d.,' ]*\d[.,]?$/.test(text)) return { error: `Enter an amount in digits, such as 12${own}50.` };

  const [, head = text, mark = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const allGroups = GROUPED.test(text) && new Set(text.replace(/\d/g, '')).size === 1;
  // "1.250" has two readings. It is taken only where the currency and the locale leave one.
  const twoReadings = allGroups && !!mark && /^\d+$/.test(head) && digits > 0;
  if (twoReadings && (mark === own) !== (digits === 3)) {
    const fraction = `${head}${own}${tail.slice(0, digits)}`;
    return { error: `“${text}” could be thousands or a fraction. Type ${head}${tail} or ${fraction}.` };
  }
  const markIsDecimal = !allGroups || (twoReadings && mark === own);
  const [whole, fraction] = markIsDecimal ? [head, tail] : [text, ''];
  if (!/^\d*$/.test(whole) && (!GROUPED.test(whole) || (markIsDecimal && mark && whole.includes(mark)))) {
    return { error: 'Check the separators in this amount.' };
  }
  if (/[1-9]/.test(fraction.slice(digits))) {
    return { error: digits ? `${currency} has only ${digits} decimal places.` : `${currency} has no decimal places.` };
  }
  const amountMinor = Number(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'));
  if (amountMinor === 0) return { error: 'The amount must be more than zero.' };
  return amountMinor > MAX_AMOUNT_MINOR ? { error: 'That amount is too large.' } : { amountMinor };
}
