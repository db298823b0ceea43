import { expect, test } from 'vitest';

import { readTypedAmount } from '.';

test.each([
  ['12,50', 'USD', 1250],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,5', 'EUR', 123450],
  ['1,23,456', 'INR', 12345600],
  ['$12', 'USD', 1200],
  ['.5', 'USD', 50],
  ['500,000', 'KRW', 500000],
  ['1.250', 'KWD', 1250],
  ['1,250', 'GBP', 125000],
  ['1.500', 'JPY', 1500],
  ['١٢٫٥', 'KWD', 12500],
  ['1’234’567.50', 'CHF', 123456750],
])('reads %s %s', (typed, currency, amountMinor) => {
  expect(readTypedAmount(typed, currency)).toEqual({ amountMinor });
});

test.each([
  ['', 'USD', /digits/],
  ['-5', 'USD', /digits/],
  ['€12', 'USD', /in USD, not €/],
  ['50¢', 'USD', /cents/],
  ['0', 'USD', /zero/],
  ['1.2.3', 'USD', /separators/],
  ['0.125', 'USD', /decimal places/],
  ['12.5', 'JPY', /no decimal/],
  ['12.345', 'GBP', /Type 12345 or 12\.34\./],
  ['1,250', 'KWD', /thousands or a fraction/],
])('refuses %s %s', (typed, currency, reason) => {
  expect(readTypedAmount(typed, currency).error).toMatch(reason);
});

test.each([
  ['1,250', 'KWD', { amountMinor: 1250 }],
  ['1.250', 'EUR', { amountMinor: 125000 }],
  ['12,- €', 'EUR', { amountMinor: 1200 }],
  ['3.5', 'EUR', { amountMinor: 350 }],
  ['1.250', 'KWD', { error: '“1.250” could be thousands or a fraction. Type 1250 or 1,250.' }],
  ['1,250', 'EUR', { error: '“1,250” could be thousands or a fraction. Type 1250 or 1,25.' }],
])('where the decimal mark is a comma, %s %s gives %o', (typed, currency, reading) => {
  expect(readTypedAmount(typed, currency, ',')).toEqual(reading);
});
