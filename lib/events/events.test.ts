import { read, write } from '@/lib/db';
import { freshPlanner, setClock } from '@/test/planner';

import { blankForm, formOf, withAllDay, withEndTime, withStart } from './event-form';
import { createEvent, eventsBetween, findEvent, updateEvent } from './events';
import { describeOn } from './span';

beforeEach(freshPlanner);

const ZONE = 'America/New_York';
const add = (fields) => write((tx) => createEvent(tx, { title: 'Event', allDay: false, ...fields }));
const hoursOn = async (day, zone = ZONE) =>
  (await read((db) => eventsBetween(db, day, day, zone))).map((event) =>
    describeOn(day, event, zone).replace(/\s/g, ' '),
  );

test('an event that spans days shows on each, all-day ones first', async () => {
  await add({ date: '2027-01-08', time: '22:00', endDate: '2027-01-10', endTime: '06:30' });
  await add({ date: '2027-01-10', allDay: true });
  expect(await hoursOn('2027-01-07')).toEqual([]);
  expect(await hoursOn('2027-01-08')).toEqual(['From 10:00 PM · Day 1 of 3']);
  expect(await hoursOn('2027-01-09')).toEqual(['All day · Day 2 of 3']);
  expect(await hoursOn('2027-01-10')).toEqual(['All day', 'Until 6:30 AM · Day 3 of 3']);
  expect(await hoursOn('2027-01-11')).toEqual([]);
});

test('an event that ends at midnight stays on its own day', async () => {
  await add({ date: '2027-01-08', time: '23:00', endTime: '00:00' });
  expect(await hoursOn('2027-01-08')).toEqual(['11:00 PM – 12:00 AM']);
  expect(await hoursOn('2027-01-09')).toEqual([]);
});

test.each([
  ['America/New_York', ['All day', '3:00 PM – 4:00 PM']],
  ['Pacific/Honolulu', ['All day', '9:00 AM – 10:00 AM']],
  ['Pacific/Auckland', ['All day']],
])('in %s, an all-day event stays on July 20 and a timed one keeps its instant', async (zone, hours) => {
  await add({ date: '2027-07-20', allDay: true });
  await add({ date: '2027-07-20', time: '15:00' });
  expect(await hoursOn('2027-07-20', zone)).toEqual(hours);
});

test('an end before the start and an empty title are refused by name', async () => {
  await expect(add({ date: '2027-01-08', endDate: '2027-01-07', allDay: true })).rejects.toThrow('ends before');
  await expect(add({ date: '2027-01-08', time: '10:00', endDate: '2027-01-08', endTime: '09:00' })).rejects.toThrow(
    'ends before',
  );
  await expect(add({ date: '2027-01-08', title: '  ' })).rejects.toThrow('Enter a title');
});

test('the editor opens on the next full hour, keeps the length as the start moves, and shows what was saved', async () => {
  setClock('2027-01-06T22:20');
  const blank = blankForm('not a day');
  expect(blank).toMatchObject({ date: '2027-01-06', time: '23:00', endDate: '2027-01-07', endTime: '00:00' });
  const form = { ...withStart(blank, '2027-02-01', '08:30'), title: 'Call', reminderMinutesBefore: 0 };
  expect(form).toMatchObject({ endDate: '2027-02-01', endTime: '09:30' });
  const id = await add(form);
  expect(formOf(await read((db) => findEvent(db, id)))).toEqual(form);
});

test('the end day follows the end time while the event is shorter than a day', () => {
  const evening = withStart(blankForm(), '2027-01-08', '22:00');
  const late = withEndTime(evening, '01:00');
  expect(late.endDate).toBe('2027-01-09');
  expect(withEndTime(late, '23:30').endDate).toBe('2027-01-08');
  expect(withEndTime({ ...evening, endDate: '2027-01-11' }, '01:00').endDate).toBe('2027-01-11');
});

test('an event that ends at midnight becomes one whole day, not two', () => {
  expect(withAllDay(withStart(blankForm(), '2027-01-08', '23:00'), true).endDate).toBe('2027-01-08');
});

test('a new title leaves an event where it is in the hour that a clock change repeats', async () => {
  setClock('2027-11-01T10:00', 'Europe/London');
  const id = await add({ date: '2027-11-07', time: '06:30' });
  setClock('2027-11-02T10:00');
  const find = () => read((db) => findEvent(db, id));
  const form = formOf(await find());
  await write((tx) => updateEvent(tx, id, { ...form, title: 'Call home' }));
  expect(await find()).toMatchObject({ title: 'Call home', startAt: '2027-11-07T06:30:00.000Z' });
});
