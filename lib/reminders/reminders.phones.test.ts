import { phoneNotifications as phone, resetNotifications, respondTo } from '@/test/fake-notifications';

import { addDays, instantIn } from '@voice-planner/language';
import { eq } from 'drizzle-orm';

import { navigation } from '@/lib/common/navigation';
import { undo, write } from '@/lib/db';
import { eraseRecords } from '@/lib/db/erase';
import { tasks } from '@/lib/db/schema';
import { useClock } from '@/lib/device/clock';
import { createEvent, deleteEvent } from '@/lib/events/events';
import { createTask, setTaskDone } from '@/lib/tasks/tasks';
import { returnToApp } from '@/test/foreground';
import { freshPlanner, rowsIn, settle } from '@/test/planner';

import { startReminders } from './reconcile';
import { useReminderStatus } from './status';

let stop;
async function launch() {
  stop = startReminders();
  await settle();
}

beforeEach(async () => {
  await freshPlanner();
  resetNotifications();
  useReminderStatus.setState(useReminderStatus.getInitialState());
  await launch();
});
afterEach(() => stop());

async function save(work) {
  const result = await write(work, { undoable: true });
  await settle();
  return result;
}
async function wait(minutes) {
  await jest.advanceTimersByTimeAsync(minutes * 60_000);
  await settle();
}
const addTask = (dueAt, reminderMinutesBefore = 0, title = 'Call the bank') =>
  save((tx) => createTask(tx, { title, dueAt, reminderMinutesBefore }));
const change = (id, columns) => save((tx) => tx.update(tasks).set(columns).where(eq(tasks.id, id)));
const local = (wall, zone = 'America/New_York') => instantIn(wall, zone);
const pendingTimes = () =>
  [...phone.pending.values()].map(({ trigger }) => new Date(trigger.date).toISOString()).sort();

test('check 10: a task with a reminder 10 minutes before, done before then, fires nothing', async () => {
  const done = await addTask('2027-01-06T11:00', 10, 'Done early');
  await addTask('2027-01-06T11:00', 10, 'Left open');
  await wait(30);
  await save((tx) => setTaskDone(tx, done, true));
  await wait(60);
  expect(phone.fired).toMatchObject([{ title: 'Left open', at: local('2027-01-06T10:50') }]);
  expect(phone.fired[0].body).toMatch(/^Today, 11:00\sAM$/);
});

test('a reminder follows edits, deleting and Undo', async () => {
  const id = await addTask('2027-01-06T15:00');
  await change(id, { dueAt: '2027-01-08', title: 'Renamed' });
  expect(pendingTimes()).toEqual([local('2027-01-08T09:00')]);
  expect(phone.pending.get(`task:${id}`).content.title).toBe('Renamed');
  await change(id, { deletedAt: new Date().toISOString() });
  expect(pendingTimes()).toEqual([]);
  await undo();
  await settle();
  expect(pendingTimes()).toEqual([local('2027-01-08T09:00')]);
  await change(id, { reminderMinutesBefore: null });
  expect(pendingTimes()).toEqual([]);
});

test('a time that has passed schedules nothing, and one a second away is not lost', async () => {
  await addTask('2027-01-06T10:05', 10);
  expect(pendingTimes()).toEqual([]);
  await jest.advanceTimersByTimeAsync(59_999);
  await addTask('2027-01-06T10:01', 0, 'Just in time');
  await wait(1);
  expect(phone.fired).toMatchObject([{ title: 'Just in time' }]);
});

test('of 100 reminders the soonest 60 are pending, and the rest follow as those fire', async () => {
  const days = Array.from({ length: 100 }, (_, place) => addDays('2027-01-07', place));
  await save(async (tx) => {
    for (const day of [...days].reverse()) await createTask(tx, { title: day, dueAt: day, reminderMinutesBefore: 0 });
  });
  const nineOn = (from) => days.slice(from, from + 60).map((day) => local(`${day}T09:00`));
  expect(pendingTimes()).toEqual(nineOn(0));
  await wait(24 * 60);
  expect(pendingTimes()).toEqual(nineOn(1));
  // Due last, but to be reminded of first.
  await addTask('2027-07-06T12:00', 180 * 1440);
  expect(pendingTimes()).toEqual([local('2027-01-07T12:00'), ...nineOn(1).slice(0, 59)]);
});

test('after a change of zone, a task due at 12:00 reminds at 12:00 there, and an event at its instant', async () => {
  const id = await addTask('2027-01-08T12:00');
  await save((tx) =>
    createEvent(tx, { title: 'Call', date: '2027-01-09', time: '12:00', allDay: false, reminderMinutesBefore: 30 }),
  );
  useClock.setState({ zone: 'Pacific/Honolulu' });
  await settle();
  expect(pendingTimes()).toEqual([local('2027-01-08T12:00', 'Pacific/Honolulu'), local('2027-01-09T11:30')]);
  expect(phone.pending.get(`task:${id}`).content.body).toMatch(/12:00\sPM/);
});

test.each(['America/New_York', 'Pacific/Honolulu', 'Pacific/Auckland'])(
  'a task or all-day event on July 20 reminds at 09:00 on July 20 in %s',
  async (zone) => {
    await addTask('2027-07-20');
    await save((tx) => createEvent(tx, { title: 'Fair', date: '2027-07-20', allDay: true, reminderMinutesBefore: 0 }));
    useClock.setState({ zone });
    await settle();
    expect(pendingTimes()).toEqual([local('2027-07-20T09:00', zone), local('2027-07-20T09:00', zone)]);
  },
);

test('across a clock change, a day before keeps the hour and ten minutes are ten minutes', async () => {
  await addTask('2027-03-14T12:00', 1440);
  await addTask('2027-03-14T03:05', 10);
  expect(pendingTimes()).toEqual([local('2027-03-13T12:00'), local('2027-03-14T01:55')]);
});

test('an alarm that the phone delivers late is not cancelled by a write meanwhile', async () => {
  phone.delayMs = 15 * 60_000;
  await addTask('2027-01-06T10:10');
  await wait(12);
  await addTask(null, null, 'Something else');
  await returnToApp();
  await wait(15);
  expect(phone.fired).toMatchObject([{ title: 'Call the bank' }]);
});

test('a restart sets again what the phone has dropped, and cancels what is no longer wanted', async () => {
  await addTask('2027-01-06T11:00', 0, 'Kept');
  const id = await addTask('2027-01-06T11:00', 0, 'Done meanwhile');
  stop();
  await save((tx) => setTaskDone(tx, id, true));
  // A forced stop on Android drops the alarms and keeps the list of them.
  clearTimeout([...phone.pending.values()].find(({ content }) => content.title === 'Kept').timer);
  await launch();
  await wait(61);
  expect(phone.fired).toMatchObject([{ title: 'Kept' }]);
});

test('Snooze reminds again in ten minutes, and Done completes the task', async () => {
  const id = await addTask('2027-01-06T10:05');
  await wait(6);
  respondTo(`task:${id}`, 'Snooze');
  await settle();
  expect(phone.delivered.size).toBe(0);
  expect(pendingTimes()).toEqual([local('2027-01-06T10:16')]);
  await wait(11);
  respondTo(`task:${id}`, 'Done');
  await settle();
  expect(await rowsIn(tasks)).toMatchObject([{ done: true, dueAt: '2027-01-06T10:05' }]);
  expect([phone.fired.length, phone.pending.size, phone.delivered.size]).toEqual([2, 0, 0]);
});

test('a task snoozed days after it was due still reminds, until it is moved to a later time', async () => {
  const id = await addTask('2027-01-01T10:00');
  await change(id, { snoozedUntil: local('2027-01-06T10:10') });
  expect(pendingTimes()).toEqual([local('2027-01-06T10:10')]);
  await change(id, { dueAt: '2027-01-07T08:00' });
  expect(pendingTimes()).toEqual([local('2027-01-07T08:00')]);
});

test('a daily task that is left unticked reminds again each day, and Done there ends that', async () => {
  const repeat = { every: 'day', interval: 1 };
  const id = await save((tx) => createTask(tx, { title: 'Pills', dueAt: '2027-01-07T08:00', repeat }));
  stop();
  await wait(47 * 60);
  const times = ['07', '08', '09'].map((day) => local(`2027-01-${day}T08:00`));
  expect(phone.fired.map(({ at }) => at)).toEqual(times.slice(0, 2));
  await launch();
  expect([phone.delivered.size, pendingTimes()]).toEqual([2, [times[2]]]);

  respondTo(`task@2027-01-08:${id}`, 'Done');
  await settle();
  expect(await rowsIn(tasks)).toMatchObject([{ done: true }, { done: false, dueAt: '2027-01-09T08:00' }]);
  expect([phone.delivered.size, pendingTimes()]).toEqual([0, [times[2], local('2027-01-10T08:00')]]);
});

test('a button that starts the app acts once, though it also comes as an event', async () => {
  const id = await addTask('2027-01-06T10:05');
  stop();
  await wait(6);
  const response = respondTo(`task:${id}`, 'Done');
  await launch();
  expect(await rowsIn(tasks)).toMatchObject([{ done: true }]);
  await save((tx) => setTaskDone(tx, id, false));
  phone.listeners.forEach((listener) => listener(response));
  stop();
  await launch();
  expect(await rowsIn(tasks)).toMatchObject([{ done: false }]);
});

test('a tap opens the task once the screens are ready, and an event’s opens the event', async () => {
  const id = await addTask('2027-01-06T10:05');
  const event = { title: 'Dentist', date: '2027-01-06', time: '10:15', allDay: false, reminderMinutesBefore: 10 };
  const eventId = await save((tx) => createEvent(tx, event));
  await wait(6);
  respondTo(`task:${id}`);
  await settle();
  const onReady = [];
  const dispatch = jest.fn();
  navigation.current = {
    isReady: () => true,
    addListener: (_, listener) => onReady.push(listener),
    removeListener: jest.fn(),
    getCurrentRoute: () => ({ name: 'Today' }),
    dispatch,
  };
  onReady.forEach((listener) => listener());
  respondTo(`event:${eventId}`);
  await settle();
  navigation.current = null;
  expect(dispatch.mock.calls.map(([{ payload }]) => payload)).toEqual([
    { name: 'TaskEdit', params: { id } },
    { name: 'EventEdit', params: { id: eventId } },
  ]);
});

test('permission is asked for with the first reminder, once, and a later grant schedules it', async () => {
  Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
  await addTask(null, null);
  expect(phone.prompts).toBe(0);
  await addTask('2027-01-07T09:00');
  await addTask('2027-01-07T10:00');
  expect([phone.prompts, phone.pending.size, useReminderStatus.getState().access]).toEqual([1, 0, 'denied']);
  phone.permission = 'granted';
  await returnToApp();
  expect([phone.pending.size, useReminderStatus.getState().access]).toEqual([2, 'granted']);
});

test('starting the app never prompts, since that would end a capture that the shortcut started', async () => {
  await addTask('2027-01-07T09:00');
  stop();
  resetNotifications();
  phone.permission = 'undetermined';
  await launch();
  await returnToApp();
  expect(phone.prompts).toBe(0);
  await addTask(null, null);
  expect([phone.prompts, phone.pending.size]).toEqual([1, 1]);
});

test('deleting an event, or everything, cancels what is pending and clears what was delivered', async () => {
  await addTask('2027-01-06T10:05');
  await addTask('2027-01-09T10:05');
  const id = await save((tx) =>
    createEvent(tx, { title: 'Trip', date: '2027-01-09', allDay: true, reminderMinutesBefore: 1440 }),
  );
  await wait(6);
  expect([phone.pending.size, phone.delivered.size]).toEqual([2, 1]);
  await save((tx) => deleteEvent(tx, id));
  expect([phone.pending.size, phone.delivered.size]).toEqual([1, 1]);
  await eraseRecords();
  await settle();
  expect([phone.pending.size, phone.delivered.size]).toEqual([0, 0]);
});
