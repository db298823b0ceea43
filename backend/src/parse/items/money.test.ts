import { expect, test } from 'vitest';

import { say } from '../../../test/speaker';

test.each([
  ['my aunt sent me eighty dollars', 'income'],
  ['a neighbour paid me 60 for clearing the snow', 'income'],
  ['got 45 for a drum lesson', 'income'],
  ['I sent my aunt eighty dollars', 'expense'],
  ['paid a neighbour 60 for clearing the snow', 'expense'],
  ['got a drum for 45', 'expense'],
])('"%s" is %s', (said, direction) => {
  expect(say(said)).toMatchObject([{ type: 'transaction', fields: { direction } }]);
});

test.each([
  ['Halloween candy was $34 and I paid $25 for the car wash', ['2027-01-06', '2027-01-06']],
  ["Monday's lunch cost 12", ['2027-01-04']],
  ['on Christmas I spent 40 on a taxi', ['2026-12-25']],
])('"%s" was paid on %j', (said, dates) => {
  expect(say(said)).toMatchObject(dates.map((date) => ({ fields: { date } })));
});

test.each([
  ['the motel was seventy nine ninety five', 'USD', [7995]],
  ['the flight was four fifty', 'USD', [45_000]],
  ['the hostel was four fifty', 'INR', [45_000]],
  ['parking was 18 dollars lunch was 12', 'USD', [1800, 1200]],
  ['iPhone 15 case 25', 'USD', [2500]],
])('"%s" in %s is %j', (said, currency, amounts) => {
  expect(say(said, { currency })).toMatchObject(amounts.map((amountMinor) => ({ fields: { amountMinor } })));
});
