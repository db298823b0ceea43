import { describe, expect, test } from 'vitest';

import { said, SPEAKER } from '../../../../test/speaker';
import { resolveWhen, type Setting } from '.';

const ahead = (words: string, changes?: Partial<Setting>) =>
  resolveWhen(...said(`feed the cat ${words}`, changes), 'future');
const inLocale = (locale: string) => ({ context: { ...SPEAKER.context, locale } });

describe('on Wednesday 6 January 2027 at 10:00', () => {
  test.each(
    Object.entries({
      '2027-01-06': ['today', 'later today', 'tonight', 'this arvo', 'by the EOD', 'this wednesday'],
      '2027-01-07': ['tmrw', 'first thing tomorrow', 'on Thurs., Jan 7', 'end of tomorrow', 'in a day or two'],
      '2027-01-08': [
        'fri',
        'this coming Friday',
        'day after tomorrow',
        'in a couple of days',
        'by the end of the week',
      ],
      '2027-01-09': ['this weekend', 'over the weekend', 'on sat', 'in a few days'],
      '2027-01-11': ['next monday', 'in 3 business days', 'next week', 'monday of next week'],
      '2027-01-13': ['on wednesday', 'a week today', "in a week's time"],
      '2027-01-15': ['on the 15th', 'by the fifteenth', 'Friday the 15th', 'a week on friday', 'next week on Friday'],
      '2027-01-20': ['in a fortnight', 'two weeks from now', '2 wednesdays from now', 'on the morning of the 20th'],
      '2027-01-31': ['by the end of the month', 'end of January', 'on the last day of the month'],
      '2027-02-01': ['on the first monday of next month', 'on the first of feb', 'at the start of next month'],
      '2027-02-05': ['on the 5th', 'next month on the 5th', 'the 5th of next month'],
      '2027-03-24': [
        'March 24',
        '24 Mar.',
        'march twenty-fourth',
        '3/24',
        '24/3',
        '2027-03-24',
        '24.03.2027',
        '24Mar2027',
      ],
      '2027-09-30': ['before october'],
      '2027-10-01': ['in October'],
      '2027-10-31': ['by October', 'due October', 'no later than October'],
      '2028-12-31': ['by 2028', 'by the end of 2028', 'by next year'],
      '2027-03-26': ['on Good Friday', 'two days before Easter'],
      '2027-11-25': ['on Thanksgiving', 'the fourth thursday in november'],
      '2027-12-24': ['on christmas eve', 'the day before xmas'],
      '2028-01-02': ['on January 2nd', 'Jan 2, twenty twenty eight', "2 Jan '28", '1/2/28'],
      '2028-02-29': ['on February 29'],
      '2038-04-25': ['on Easter Sunday 2038'],
    }).flatMap(([date, phrases]) => phrases.map((words) => [words, date])),
  )('"%s" is %s', (words, date) => {
    expect(ahead(words)).toMatchObject({ date });
    expect(ahead(words)?.time).toBeUndefined();
  });

  test.each([
    ['at 3', '01-06 15:00'],
    ['at 11', '01-06 11:00'],
    ['at 7', '01-06 19:00'],
    ['today at 9', '01-06 21:00'],
    ['tomorrow at 9', '01-07 09:00'],
    ['at 9am', '01-07 09:00'],
    ['tomorrow at 930', '01-07 09:30'],
    ['tomorrow 12 30', '01-07 12:30'],
    ['nine thirty tomorrow', '01-07 09:30'],
    ['friday at quarter to eight', '01-08 07:45'],
    ['friday at half seven', '01-08 07:30'],
    ['friday night at half seven', '01-08 19:30'],
    ['at ten to one', '01-06 12:50'],
    ['at twenty five past four', '01-06 16:25'],
    ['at six oh five p.m.', '01-06 18:05'],
    ['at 17h45', '01-06 17:45'],
    ['at 0615', '01-07 06:15'],
    ['at sixteen hundred hours', '01-06 16:00'],
    ['2ish', '01-06 14:00'],
    ['at noon', '01-06 12:00'],
    ['at midnight', '01-07 00:00'],
    ['tonight at 1', '01-07 01:00'],
    ['at half past 12 in the morning', '01-07 00:30'],
    ['at 5 in the morning on the 9th', '01-09 05:00'],
    ['saturday at 8 after dinner', '01-09 20:00'],
    ['in an hour and a half', '01-06 11:30'],
    ['in three quarters of an hour', '01-06 10:45'],
    ['in 1h20', '01-06 11:20'],
    ['in 36 hours', '01-07 22:00'],
    ['this time tomorrow', '01-07 10:00'],
    ['two hours before 5pm', '01-06 15:00'],
    ['2027-01-09T08:05', '01-09 08:05'],
    ['in room 4 11am', '01-06 11:00'],
    ['at 3 no wait 4', '01-06 16:00'],
    ['monday at 2, actually make that 2:45', '01-11 14:45'],
    ['monday at 2 sorry tuesday', '01-12 14:00'],
    ['friday at 8pm no 9', '01-08 21:00'],
    ['at 4, scratch that, 5', '01-06 17:00'],
  ])('"%s" is %s', (words, expected) => {
    const when = ahead(words);
    expect(`${when?.date.slice(5)} ${when?.time}`).toBe(expected);
  });

  test.each([
    ['tomorrow 11 to 12 30', { date: '2027-01-07', time: '11:00', endTime: '12:30' }],
    ['monday 9 to 5', { time: '09:00', endTime: '17:00' }],
    ['friday 7-9pm', { time: '19:00', endTime: '21:00' }],
    ['friday 11 till 1pm', { time: '11:00', endTime: '13:00' }],
    ['between 2 and 4', { time: '14:00', endTime: '16:00' }],
    ['from 10pm to 2am', { date: '2027-01-06', time: '22:00', endDate: '2027-01-07', endTime: '02:00' }],
    ['at 4 for 90 minutes', { time: '16:00', endTime: '17:30' }],
    ['march 3-5', { date: '2027-03-03', endDate: '2027-03-05' }],
    ['3rd to 5th of march', { date: '2027-03-03', endDate: '2027-03-05' }],
    ['from the 29th to the 2nd', { date: '2027-01-29', endDate: '2027-02-02' }],
    ['from january 4 to 9', { date: '2027-01-04', endDate: '2027-01-09' }],
    ['friday through tuesday', { date: '2027-01-08', endDate: '2027-01-12' }],
    ['on friday for three days', { date: '2027-01-08', endDate: '2027-01-10' }],
    ['friday 6pm to sunday 2pm', { date: '2027-01-08', time: '18:00', endDate: '2027-01-10', endTime: '14:00' }],
  ])('"%s" has an end', (words, expected) => {
    expect(resolveWhen(...said(`course ${words}`), 'future', { useMentions: true })).toMatchObject(expected);
  });

  test.each([
    ['yesterday', '2027-01-05'],
    ['last night', '2027-01-05'],
    ["for last night's taxi", '2027-01-05'],
    ['the day before yesterday', '2027-01-04'],
    ['on monday', '2027-01-04'],
    ['on wednesday', '2027-01-06'],
    ['last wednesday', '2026-12-30'],
    ['at the weekend', '2027-01-02'],
    ['on the 20th', '2026-12-20'],
    ['on christmas eve', '2026-12-24'],
    ['at 9am', '2027-01-06'],
    ['11 hours ago', '2027-01-05'],
    ['on shoes 2 weeks ago', '2026-12-23'],
  ])('spending "%s" was on %s', (words, date) => {
    expect(resolveWhen(...said(`spent 40 ${words}`), 'past')?.date).toBe(date);
  });

  test.each([
    ['daily', '01-06', { every: 'day', interval: 1 }],
    ['every 3 days', '01-06', { every: 'day', interval: 3 }],
    ['every morning at 8', '01-07', { every: 'day', interval: 1 }],
    ['every other tuesday', '01-12', { every: 'week', interval: 2, weekdays: [2] }],
    ['on mondays and fridays', '01-08', { every: 'week', interval: 1, weekdays: [1, 5] }],
    ['every mon-wed at 9am', '01-11', { every: 'week', interval: 1, weekdays: [1, 2, 3] }],
    ['every day except sunday', '01-06', { every: 'week', interval: 1, weekdays: [1, 2, 3, 4, 5, 6] }],
    ['every weekend', '01-09', { every: 'week', interval: 1, weekdays: [0, 6] }],
    ['fortnightly starting monday', '01-11', { every: 'week', interval: 2, weekdays: [1] }],
    ['on the 2nd of every month', '02-02', { every: 'month', interval: 1, monthDay: 2 }],
    ['monthly on the last day', '01-31', { every: 'month', interval: 1, monthDay: -1 }],
    ['quarterly', '01-06', { every: 'month', interval: 3 }],
    ['every june 5th', '06-05', { every: 'year', interval: 1 }],
    ['every day, no, every week', '01-06', { every: 'week', interval: 1 }],
  ])('"%s" repeats from %s', (words, date, repeat) => {
    expect(ahead(words)?.date).toBe(`2027-${date}`);
    expect(ahead(words)?.repeat).toEqual(repeat);
  });

  test.each([
    ['friday at 3pm', []],
    ['tonight at 9', []],
    ['friday at 3', ['meridiem']],
    ['next friday', ['week']],
    ['on 3/4', ['order']],
    ['next month', ['vague']],
    ['on monday or on tuesday', ['rival']],
    ['on the first monday of every month', ['pattern']],
    ['on the 1st and 15th of each month', ['pattern']],
  ])('"%s" raises the doubts %j', (words, doubts) => {
    expect(ahead(words)?.doubts).toEqual(doubts);
  });

  test.each(['on February 30', 'on 13/13', 'at 25:00', 'at 9:75', 'in 900 years'])('"%s" is no time', (words) => {
    expect(ahead(words)).toBeUndefined();
  });
});

test('figures and holidays follow the locale, or else the currency', () => {
  expect(ahead('on 3/4')?.date).toBe('2027-03-04');
  expect(ahead('on 3/4', inLocale('en-GB'))?.date).toBe('2027-04-03');
  expect(ahead('on 3/4', { currency: 'INR' })?.date).toBe('2027-04-03');
  expect(ahead("on mother's day")?.date).toBe('2027-05-09');
  expect(ahead("on mother's day", inLocale('en-GB'))?.date).toBe('2027-03-07');
});

test('short months are respected', () => {
  expect(ahead('in a month', { now: '2027-01-31T09:00' })?.date).toBe('2027-02-28');
  expect(ahead('on the 31st', { now: '2027-02-01T09:00' })?.date).toBe('2027-03-31');
});
