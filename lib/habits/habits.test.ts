import { addDays, daysFrom } from '@voice-planner/language';
import fc from 'fast-check';

import { read, undo, write } from '@/lib/db';
import { habitLogs } from '@/lib/db/schema';
import { freshPlanner, rowsIn, setClock } from '@/test/planner';

import { describeSchedule } from './describe';
import { addToHabit, createHabit, deleteHabit, findHabit, setHabitArchived, setHabitDay, updateHabit } from './habits';
import { habitActivity, habitProgress, habitsOn, isComplete, recentHabits } from './progress';

beforeEach(freshPlanner);

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const GYM = { name: 'Gym', type: 'check', target: 1, weekdays: EVERY_DAY };
const WATER = { name: 'Water', type: 'count', target: 8, unit: 'glasses', weekdays: EVERY_DAY };

const habitDone = (days, fields = {}) =>
  write(async (tx) => {
    const id = await createHabit(tx, { ...GYM, ...fields });
    for (const day of days) await addToHabit(tx, id, day, 1);
    return id;
  });
const progress = (id, today) => read((db) => habitProgress(db, id, today));
const percents = async (id, today) => (await progress(id, today)).weeks.map(({ percent }) => percent);

test('today counts in the week’s percentage, and the weeks before the start have none', async () => {
  const id = await habitDone(['2027-01-04', '2027-01-06'], { weekdays: [1, 3, 5] });
  expect(await percents(id, '2027-01-07')).toEqual([null, null, null, null, null, 100]);
  expect(await percents(id, '2027-01-08')).toEqual([null, null, null, null, null, 67]);
  expect(await percents(id, '2027-01-11')).toEqual([null, null, null, null, 67, 0]);
});

test('a habit starts at the earlier of its creation and its first log', async () => {
  const id = await habitDone([], { weekdays: [1, 2] });
  expect((await percents(id, '2027-01-06')).at(-1)).toBeNull();
  await write((tx) => setHabitDay(tx, id, '2027-01-04', 1));
  expect((await percents(id, '2027-01-06')).at(-1)).toBe(50);
  await write((tx) => setHabitDay(tx, id, '2027-01-04', 0));
  expect((await percents(id, '2027-01-06')).at(-1)).toBeNull();
});

test('each habit has its own start', async () => {
  await habitDone(['2026-12-01']);
  await habitDone([], WATER);
  const habits = await read((db) => recentHabits(db, '2027-01-06'));
  expect(habits.map(({ startsOn }) => startsOn)).toEqual(['2026-12-01', '2027-01-06']);
});

test('a Monday-to-Friday habit done Thursday, Friday and Monday has a streak of 3', async () => {
  const id = await habitDone(['2026-12-31', '2027-01-01', '2027-01-04'], { weekdays: [1, 2, 3, 4, 5] });
  expect((await progress(id, '2027-01-04')).streak).toBe(3);
  // An unfinished today does not break it, but a missed yesterday does.
  expect((await progress(id, '2027-01-05')).streak).toBe(3);
  expect((await progress(id, '2027-01-06')).streak).toBe(0);
});

test('a streak is exact however far back it runs', async () => {
  const id = await habitDone(daysFrom(addDays('2027-01-06', -999), 1000));
  expect((await progress(id, '2027-01-06')).streak).toBe(1000);
  await write((tx) => setHabitDay(tx, id, addDays('2027-01-06', -700), 0));
  expect((await progress(id, '2027-01-06')).streak).toBe(700);
});

test('the streak agrees with a plain count over any schedule and gaps', async () => {
  const days = daysFrom(addDays('2027-01-06', -119), 120);
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(EVERY_DAY, { minLength: 1 }),
      fc.subarray(days, { maxLength: 3 }),
      async (weekdays, missed) => {
        const id = await habitDone(
          days.filter((day) => !missed.includes(day)),
          { weekdays },
        );
        const due = days.filter((day) => weekdays.includes(new Date(day).getUTCDay()));
        const counted = due.filter((day) => day !== '2027-01-06' || !missed.includes(day));
        const expected = counted.length - 1 - counted.findLastIndex((day) => missed.includes(day));
        expect((await progress(id, '2027-01-06')).streak).toBe(expected);
        await write((tx) => deleteHabit(tx, id));
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

test('counts add up within a day, and complete it at the target', async () => {
  const id = await habitDone([], WATER);
  const done = async () => isComplete((await read((db) => habitsOn(db, '2027-01-06')))[0], '2027-01-06');
  await write((tx) => addToHabit(tx, id, '2027-01-06', 7));
  expect(await done()).toBe(false);
  await write((tx) => addToHabit(tx, id, '2027-01-06', 1));
  expect(await done()).toBe(true);
  expect(await rowsIn(habitLogs)).toMatchObject([{ value: 8 }]);
});

test('a day shows the habits that are scheduled or logged on it, and none that are archived', async () => {
  setClock('2027-01-01T10:00');
  await habitDone([], { name: 'Due', weekdays: [3] });
  await habitDone([], { name: 'Resting', weekdays: [4] });
  await habitDone(['2027-01-06'], { name: 'Extra', weekdays: [4] });
  const old = await habitDone([], { name: 'Old' });
  await write(async (tx) => setHabitArchived(tx, await findHabit(tx, old), true));
  expect((await read((db) => habitsOn(db, '2027-01-06'))).map(({ name }) => name)).toEqual(['Due', 'Extra']);
});

test('two habits in use cannot share a name, also by restoring one', async () => {
  const id = await habitDone([]);
  await expect(habitDone([], { name: ' gym ' })).rejects.toThrow('already have a habit called “Gym”');
  const archive = (archived) => write(async (tx) => setHabitArchived(tx, await findHabit(tx, id), archived));
  await archive(true);
  await habitDone([]);
  await expect(archive(false)).rejects.toThrow('already have');
});

test('a count that becomes a check loses its target and unit', async () => {
  const id = await habitDone([], WATER);
  await write((tx) => updateHabit(tx, id, { ...WATER, type: 'check' }));
  expect(await read((db) => findHabit(db, id))).toMatchObject({ target: 1, unit: null });
});

test('deleting a habit deletes its logs, and Undo brings back both', async () => {
  const id = await habitDone(['2027-01-05', '2027-01-06']);
  await write((tx) => deleteHabit(tx, id), { undoable: true });
  expect(await rowsIn(habitLogs)).toEqual([]);
  await undo();
  expect((await progress(id, '2027-01-06')).streak).toBe(2);
});

test.each([
  [EVERY_DAY, 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
])('describes the days %j', (weekdays, text) => expect(describeSchedule({ weekdays })).toBe(text));

test('Undo of a cleared day works after the day was ticked again', async () => {
  const id = await habitDone(['2027-01-06']);
  const activity = () => read((db) => habitActivity(db, id, 10));
  await write((tx) => setHabitDay(tx, id, '2027-01-06', 0), { undoable: true });
  expect(await activity()).toEqual([]);
  await write((tx) => setHabitDay(tx, id, '2027-01-06', 1));
  await undo();
  expect(await activity()).toMatchObject([{ date: '2027-01-06', value: 1 }]);
});
