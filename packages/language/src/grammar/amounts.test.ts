import { expect, test } from 'vitest';

import { said, SPEAKER } from '../../../../test/speaker';
import { findAmount, resolveAmount } from '.';

test.each([
  ['spent 12.50 on lunch', 'USD', '1250 USD'],
  ['twelve fifty for a sandwich', 'USD', '1250 USD'],
  ['the sandwich was 12:50', 'USD', '1250 USD'],
  ['groceries came to 88 07', 'USD', '8807 USD'],
  ['six oh five for the bus', 'USD', '605 USD'],
  ['a hundred twenty five fifty', 'USD', '12550 USD'],
  ['two fifty for the auto', 'INR', '25000 INR'],
  ['ramen eight fifty', 'JPY', '850 JPY'],
  ['a buck fifty', 'USD', '150 USD'],
  ['eight dollars and five cents', 'CAD', '805 CAD'],
  ['40 quid', 'USD', '4000 GBP'],
  ['three pounds sixty on chips', 'GBP', '360 GBP'],
  ['a fiver', 'GBP', '500 GBP'],
  ['80p', 'GBP', '80 GBP'],
  ['60 cents', 'EUR', '60 EUR'],
  ['1.5 lakh', 'INR', '15000000 INR'],
  ['Rs. 1,20,000', 'USD', '12000000 INR'],
  ['2k', 'USD', '200000 USD'],
  ['two and a half grand', 'USD', '250000 USD'],
  ['$1.2m', 'USD', '120000000 USD'],
  ['$30', 'AUD', '3000 AUD'],
  ['US$30', 'AUD', '3000 USD'],
  ['1.234,56 €', 'USD', '123456 EUR'],
  ['2 500 euros', 'USD', '250000 EUR'],
  ['1.005 dinars', 'KWD', '1005 KWD'],
  ['500,000 won', 'USD', '500000 KRW'],
  ['spent 19.99', 'USD', '1999 USD'],
  ['four hundred and ten point two five', 'USD', '41025 USD'],
  ['2 coffees for 9', 'USD', '900 USD'],
  ['2 $5 coffees', 'USD', '500 USD'],
  ['2 pounds of apples for 6', 'USD', '600 USD'],
  ['lunch today 12.50', 'USD', '1250 USD'],
  ['the taxi at 5 was 23', 'USD', '2300 USD'],
  ['paid 30 for 2 hours of parking on the 3rd', 'USD', '3000 USD'],
  ['spent 15 at 7-Eleven', 'USD', '1500 USD'],
  ['spent 20 no wait 25 on gas', 'USD', '2500 USD'],
  ['dinner was 80 split between two', 'USD', '8000 USD'],
  ['shoes for $80 down from $120', 'USD', '8000 USD'],
  ['2000 yen, sorry, 3000', 'USD', '3000 JPY'],
])('"%s" from a speaker with %s is %s', (text, currency, expected) => {
  const amount = findAmount(text, { ...SPEAKER, currency });
  expect(`${amount?.amountMinor} ${amount?.currency}`).toBe(expected);
});

test.each([
  'went to a dollar store',
  'ask about the 401k',
  'on the 3rd at 4pm',
  'spent 0',
  'spent 2 hours on it',
  'spent 99999999999999',
])('"%s" has no amount', (text) => expect(findAmount(text, SPEAKER)).toBeUndefined());

test('an amount says when it could be another', () => {
  expect(resolveAmount(...said('rent twelve fifty'))).toMatchObject({ otherMinor: 125_000, unsure: true });
  expect(resolveAmount(...said('$5 and $6'))).toMatchObject({ unsure: true });
  expect(resolveAmount(...said('3 shirts at 20 each'))).toMatchObject({ amountMinor: 6000, unsure: true });
  expect(resolveAmount(...said('spent $9 on 2 teas'))).toMatchObject({ explicit: true, unsure: false });
});

test('an address holds no amount', () => {
  expect(findAmount('pay at example.com/pay?usd=20&tip=$5 or 12.50@shop.org', SPEAKER)).toBeUndefined();
});

test.each([
  ['2 tickets at $15 each', 3000],
  ['three coffees for 4 dollars apiece', 1200],
  ['we paid 20 each for dinner', 2000],
  ['dinner for 4 people was 30 each', 3000],
])('"%s" comes to %i, as a guess', (text, amountMinor) => {
  expect(resolveAmount(...said(text))).toMatchObject({ amountMinor, unsure: true });
});

test("a model's number is no rival to its price", () => {
  expect(resolveAmount(...said('iPhone 15 case 25'))).toMatchObject({ amountMinor: 2500, unsure: false });
  expect(resolveAmount(...said('iphone 900'))).toMatchObject({ amountMinor: 90_000 });
});
