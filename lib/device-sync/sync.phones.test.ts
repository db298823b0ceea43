import { phoneCalendar as phone, resetCalendar } from '@/test/fake-calendar';

import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { read, undo, write } from '@/lib/db';
import { eraseRecords } from '@/lib/db/erase';
import { deviceMirrors, deviceOutbox, events, tasks } from '@/lib/db/schema';
import { createEvent, deleteEvent, updateEvent } from '@/lib/events/events';
import { createTask, setTaskDone } from '@/lib/tasks/tasks';
import { returnToApp } from '@/test/foreground';
import { freshPlanner, rowsIn, setClock, settle } from '@/test/planner';

import { deviceEventsBetween } from './agenda';
import { countMirroredItems, removeMirroredItems } from './mirrored';
import { obstacleTo, useSyncStatus } from './status';
import { connectStore, startDeviceSync } from './sync';
import { chooseTarget } from './targets';

const ios = Platform.OS === 'ios';
const ZONE = 'America/New_York';
const dentist = { title: 'Dentist', date: '2027-01-08', time: '15:00', allDay: false, syncToDevice: true };

let stop;
beforeEach(async () => {
  await freshPlanner();
  resetCalendar();
  stop = startDeviceSync();
  await settle();
});
afterEach(() => stop());

async function save(work) {
  const result = await write(work, { undoable: true });
  await settle();
  return result;
}
const add = (fields) => save((tx) => createEvent(tx, { ...dentist, ...fields }));
const edit = (id, fields) => save((tx) => updateEvent(tx, id, { ...dentist, ...fields }));
const onPhone = () => [...phone.events.values()];
const waiting = () => useSyncStatus.getState().waiting;
const obstacle = (kind) => obstacleTo(kind, useSyncStatus.getState()[kind]);

test('check 5: a synced event appears in the device calendar, and goes when it is deleted in the app', async () => {
  const id = await add({ reminderMinutesBefore: 10 });
  expect(onPhone()).toMatchObject([
    {
      title: 'Dentist',
      calendarId: '3',
      startDate: '2027-01-08T20:00:00.000Z',
      endDate: '2027-01-08T21:00:00.000Z',
      alarms: [],
    },
  ]);
  expect(await rowsIn(events)).toMatchObject([{ deviceEventId: onPhone()[0].id }]);
  await save((tx) => deleteEvent(tx, id));
  expect(onPhone()).toEqual([]);
  expect(await rowsIn(deviceOutbox)).toEqual([]);
});

test('an edit updates the same item and keeps notes and alerts added there; the toggle off removes it', async () => {
  const id = await add();
  const theirs = { notes: 'Bring the card', location: 'High Street', alarms: [{ relativeOffset: -30 }] };
  Object.assign(onPhone()[0], theirs);
  await edit(id, { title: 'Hygienist' });
  expect(onPhone()).toMatchObject([{ id: '1', title: 'Hygienist', ...theirs }]);
  await edit(id, { syncToDevice: false });
  expect(onPhone()).toEqual([]);
  expect(await rowsIn(events)).toMatchObject([{ deviceEventId: null }]);
});

test('an all-day event that is given a time has that time and a zone', async () => {
  await edit(await add({ allDay: true }));
  expect(onPhone()).toMatchObject([{ allDay: false, startDate: '2027-01-08T20:00:00.000Z', timeZone: ZONE }]);
});

test('Undo of a delete brings the item back, and Undo of a create removes it', async () => {
  const id = await add();
  await save((tx) => deleteEvent(tx, id));
  await undo();
  await settle();
  expect(await rowsIn(events)).toMatchObject([{ syncToDevice: true, deviceEventId: onPhone()[0].id }]);
  await add({ title: 'By mistake' });
  await undo();
  await settle();
  expect(onPhone()).toMatchObject([{ title: 'Dentist' }]);
});

test.each([
  ['a return to the app', () => returnToApp()],
  ['the next edit', (id) => edit(id, { title: 'Hygienist' })],
])('an item deleted on the device is noticed at %s, and never made again', async (_, nextSync) => {
  const id = await add();
  phone.events.clear();
  await nextSync(id);
  await returnToApp();
  expect(await rowsIn(events)).toMatchObject([{ id, syncToDevice: false, deviceEventId: null }]);
  expect([onPhone(), waiting()]).toEqual([[], 0]);
});

test('deleting an event whose item is already gone leaves nothing waiting', async () => {
  const id = await add();
  phone.events.clear();
  await save((tx) => deleteEvent(tx, id));
  expect(await rowsIn(deviceOutbox)).toEqual([]);
});

test('with permission lost, ids are kept and changes wait until it is back', async () => {
  const id = await add();
  phone.permission.event = 'denied';
  await edit(id, { title: 'Hygienist' });
  await returnToApp();
  expect(await rowsIn(events)).toMatchObject([{ title: 'Hygienist', syncToDevice: true, deviceEventId: '1' }]);
  expect([waiting(), obstacle('event')]).toEqual([1, expect.stringMatching(/access is off/)]);
  phone.permission.event = 'granted';
  await returnToApp();
  expect([onPhone(), waiting()]).toMatchObject([[{ id: '1', title: 'Hygienist' }], 0]);
});

test('a write that the device refuses fails no save and holds up no other', async () => {
  phone.beforeSave = async ({ title }) => title === 'Dentist' && Promise.reject(new Error('busy'));
  await add();
  await add({ title: 'Lunch' });
  expect([onPhone(), waiting()]).toMatchObject([[{ title: 'Lunch' }], 1]);
  phone.beforeSave = async () => {};
  await returnToApp();
  expect([onPhone().length, waiting()]).toEqual([2, 0]);
});

test('an event deleted while its item is still being made leaves no item', async () => {
  let finish;
  phone.beforeSave = () => new Promise((resolve) => (finish = resolve));
  const id = await add();
  await save((tx) => deleteEvent(tx, id));
  finish();
  await settle();
  expect([phone.lastId, onPhone()]).toEqual([1, []]);
});

test('a save that is rolled back reaches neither the outbox nor the device', async () => {
  await expect(write((tx) => createEvent(tx, dentist).then(() => Promise.reject(new Error())))).rejects.toThrow();
  await returnToApp();
  expect(onPhone()).toEqual([]);
});

test('on a restored phone, an old id is never used, although another event now has it', async () => {
  const fromAnotherPhone = () => write((tx) => tx.update(deviceMirrors).set({ installId: 'the old phone' }));
  const id = await add();
  await fromAnotherPhone();
  onPhone()[0].title = 'Someone else’s';
  await save((tx) => deleteEvent(tx, id));
  const kept = await add({ title: 'Lunch' });
  await fromAnotherPhone();
  await returnToApp();
  expect(await rowsIn(events)).toMatchObject([{ id: kept, syncToDevice: false, deviceEventId: null }]);
  expect(onPhone()).toMatchObject([{ title: 'Someone else’s' }, { title: 'Lunch' }]);
});

test('new items go to the chosen calendar, or to the default once that is gone', async () => {
  expect(useSyncStatus.getState().event.targets.map(({ name }) => name)).toEqual(['Home', 'Work']);
  await save((tx) => chooseTarget(tx, 'event', '2'));
  await add();
  phone.calendars[1].allowsModifications = false;
  await add();
  expect(onPhone()).toMatchObject([{ calendarId: '2' }, { calendarId: '3' }]);
});

test('a refusal, or no calendar to write to, is explained', async () => {
  Object.assign(phone, { permission: { event: 'undetermined', reminder: 'undetermined' }, answer: 'denied' });
  expect([await connectStore('event'), obstacle('event')]).toEqual([false, expect.stringMatching(/access is off/)]);
  Object.assign(phone, { permission: { event: 'granted' }, calendars: [] });
  expect([await connectStore('event'), obstacle('event')]).toEqual([false, expect.stringMatching(/no calendar/)]);
  await settle();
});

test.each([
  ['America/New_York', '2027-07-20T04:00:00.000Z', '2027-07-22T03:59:59.000Z'],
  ['Pacific/Auckland', '2027-07-19T12:00:00.000Z', '2027-07-21T11:59:59.000Z'],
])('an all-day event keeps its days both ways in %s', async (zone, startDate, endDate) => {
  setClock('2027-01-06T10:00', zone);
  await add({ allDay: true, date: '2027-07-20', endDate: '2027-07-21' });
  const utc = { startDate: '2027-07-20T00:00:00.000Z', endDate: '2027-07-22T00:00:00.000Z', timeZone: 'UTC' };
  expect(onPhone()).toMatchObject([{ allDay: true, ...(ios ? { startDate, endDate } : utc) }]);
  phone.events.set('theirs', { ...onPhone()[0], id: 'theirs' });
  expect(await deviceEventsBetween('2027-07-21', '2027-07-21', zone)).toMatchObject([
    { deviceId: 'theirs', startAt: '2027-07-20', endAt: '2027-07-21' },
  ]);
  expect(await deviceEventsBetween('2027-07-22', '2027-07-22', zone)).toEqual([]);
});

test('a day shows the device’s events that span it, and not our own a second time', async () => {
  await add();
  const trip = { startDate: '2026-12-28T15:00:00.000Z', endDate: '2027-01-20T15:00:00.000Z', allDay: false };
  phone.events.set('trip', { id: 'trip', calendarId: '2', title: 'Trip', ...trip });
  expect(await deviceEventsBetween('2027-01-08', '2027-01-08', ZONE)).toMatchObject([
    { title: 'Trip', calendarName: 'Work' },
  ]);
});

test('a meeting that its organiser called off is not listed', async () => {
  const hour = { startDate: '2027-01-08T17:00:00.000Z', endDate: '2027-01-08T18:00:00.000Z', allDay: false };
  phone.events.set('off', { id: 'off', title: 'Off', status: 'cancelled', ...hour });
  phone.events.set('on', { id: 'on', title: 'On', status: 'tentative', ...hour });
  expect(await deviceEventsBetween('2027-01-08', '2027-01-08', ZONE)).toMatchObject([{ title: 'On' }]);
});

test.each(['0', '٠', '۰', '०'])(
  'two screens can read the calendar at once, on a phone whose zero is %s',
  async (zero) => {
    const lunch = { startDate: '2027-01-08T17:59:00.000Z', endDate: '2027-01-08T18:30:00.000Z', allDay: false };
    phone.events.set('lunch', { id: 'lunch', ...lunch });
    phone.zero = zero;
    const day = () => deviceEventsBetween('2027-01-08', '2027-01-08', ZONE);
    const found = [{ startAt: lunch.startDate, endAt: lunch.endDate }];
    expect(await Promise.all([day(), day()])).toMatchObject([found, found]);
  },
);

test('Delete all leaves the device’s items, unless they are removed first', async () => {
  await add();
  await eraseRecords();
  await returnToApp();
  await add({ title: 'Lunch' });
  expect(await read(countMirroredItems)).toBe(1);
  phone.permission.event = 'denied';
  await expect(removeMirroredItems()).rejects.toThrow('1 synced item could not be removed');
  phone.permission.event = 'granted';
  await removeMirroredItems();
  await returnToApp();
  expect(onPhone()).toMatchObject([{ title: 'Dentist' }]);
});

test('after any run of edits, undos and refused writes, the device holds exactly the synced events', async () => {
  const steps = {
    add: (_, title) => write((tx) => createEvent(tx, { ...dentist, title }), { undoable: true }),
    rename: (id, title) => id && write((tx) => updateEvent(tx, id, { ...dentist, title }), { undoable: true }),
    switchOff: (id) =>
      id && write((tx) => updateEvent(tx, id, { ...dentist, syncToDevice: false }), { undoable: true }),
    remove: (id) => id && write((tx) => deleteEvent(tx, id), { undoable: true }),
    undo,
    deny: () => (phone.permission.event = 'denied'),
    allow: () => (phone.permission.event = 'granted'),
    settle,
  };
  const step = fc.tuple(fc.constantFrom(...Object.values(steps)), fc.nat(3));
  const pairs = (rows, key) => rows.map((row) => `${row[key]} ${row.title}`).sort();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (run) => {
      await eraseRecords();
      resetCalendar();
      for (const [place, [act, which]] of run.entries()) {
        const rows = await rowsIn(events);
        await act(rows[which % rows.length]?.id, `Title ${place}`);
      }
      steps.allow();
      await returnToApp();
      const synced = (await rowsIn(events)).filter(({ syncToDevice }) => syncToDevice);
      expect([pairs(onPhone(), 'id'), waiting()]).toEqual([pairs(synced, 'deviceEventId'), 0]);
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe('tasks', () => {
  const change = (id, columns) => save((tx) => tx.update(tasks).set(columns).where(eq(tasks.id, id)));
  const reminders = () => [...phone.reminders.values()];

  if (!ios) {
    test('have no store to sync with, and the toggle says so', async () => {
      expect([await connectStore('task'), obstacle('task')]).toEqual([false, expect.stringMatching(/Only an iPhone/)]);
    });
    return;
  }

  test('follow into Reminders: due time, completion, a removed date, deletion and Undo', async () => {
    const id = await save((tx) => createTask(tx, { title: 'Buy milk', dueAt: '2027-01-07T09:00' }));
    await change(id, { syncToDevice: true });
    expect(reminders()).toMatchObject([{ title: 'Buy milk', dueDate: '2027-01-07T14:00:00.000Z', allDay: false }]);
    await change(id, { dueAt: '2027-01-08' });
    await save((tx) => setTaskDone(tx, id, true));
    expect(reminders()).toMatchObject([
      { id: '1', dueDate: '2027-01-08T05:00:00.000Z', allDay: true, completed: true },
    ]);
    await change(id, { dueAt: null });
    expect(reminders().map(({ dueDate }) => dueDate)).toEqual([undefined]);
    expect(await rowsIn(tasks)).toMatchObject([{ deviceReminderId: reminders()[0].id }]);
    await change(id, { deletedAt: new Date().toISOString() });
    expect(reminders()).toEqual([]);
    await undo();
    await settle();
    expect(reminders()).toMatchObject([{ title: 'Buy milk' }]);
  });

  test('leave Reminders with their parent, and stop syncing when deleted there', async () => {
    const parentId = await save((tx) => createTask(tx, { title: 'Trip' }));
    await change(await save((tx) => createTask(tx, { title: 'Pack', parentId })), { syncToDevice: true });
    const other = await save((tx) => createTask(tx, { title: 'Other' }));
    await change(other, { syncToDevice: true });
    await save((tx) => tx.delete(tasks).where(eq(tasks.id, parentId)));
    expect(reminders()).toMatchObject([{ title: 'Other' }]);
    phone.reminders.clear();
    await returnToApp();
    expect(await rowsIn(tasks)).toMatchObject([{ id: other, syncToDevice: false, deviceReminderId: null }]);
  });
});
