import { expect, test } from 'vitest';

import { wallTimeIn } from './zone';

test('an offset that was just read serves neither another zone nor the minute after a clock change', () => {
  expect([
    wallTimeIn('2027-03-14T06:59:59.999Z', 'America/New_York'),
    wallTimeIn('2027-03-14T07:00:00Z', 'America/New_York'),
    wallTimeIn('2027-03-14T07:14:30Z', 'America/New_York'),
    wallTimeIn('2027-03-14T07:14:30Z', 'Asia/Kathmandu'),
  ]).toEqual(['2027-03-14T01:59', '2027-03-14T03:00', '2027-03-14T03:14', '2027-03-14T12:59']);
});
