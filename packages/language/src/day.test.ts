import { expect, test } from 'vitest';

import { addDays, addMinutes, addMonths, instantIn, startOfWeek, wallTimeIn } from '.';

test('steps days and months on the calendar', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
  expect(startOfWeek('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['2027-01-06T00:00', 'America/New_York', '2027-01-06T05:00:00.000Z', '2027-01-06T00:00'],
  ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30:00.000Z', '2027-03-14T03:30'],
  ['2027-03-14T09:00', 'America/New_York', '2027-03-14T13:00:00.000Z', '2027-03-14T09:00'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30:00.000Z', '2027-11-07T01:30'],
  ['2027-07-20T09:00', 'Asia/Kathmandu', '2027-07-20T03:15:00.000Z', '2027-07-20T09:00'],
])('%s in %s', (wall, zone, instant, shown) => {
  expect(instantIn(wall, zone)).toBe(instant);
  expect(wallTimeIn(instant, zone)).toBe(shown);
});

test('minutes carry over the ends of days and years, in both directions', () => {
  expect(addMinutes('2027-12-31T23:50', 25)).toBe('2028-01-01T00:15');
  expect(addMinutes('2028-03-01T00:10', -1451)).toBe('2028-02-28T23:59');
});
