import { getTableName, is, sql, Table } from 'drizzle-orm';

import { errorText } from '@/lib/common/errors';
import { read, write } from '@/lib/db';
import { eraseRecords, scrubFile } from '@/lib/db/erase';
import * as schema from '@/lib/db/schema';
import { planTask } from '@/lib/plan/entries';
import { createTask } from '@/lib/tasks/tasks';
import { exportedRecords, fileOf, restoreFrom } from '@/test/backup';
import { history } from '@/test/history';
import { freshPlanner, rowsIn } from '@/test/planner';

import { exportText } from './export';
import { readExport } from './read-export';
import { previewRestore } from './restore';
import { hasRecords, recordTables } from './tables';

beforeEach(freshPlanner);

const sample = () => history({ days: 5, tasks: 30 });
const edited = (change) => {
  const file = sample();
  change(file.records, file);
  return file;
};

test('every table of records is exported', () => {
  const all = Object.values(schema)
    .filter((value) => is(value, Table))
    .map(getTableName);
  const exported = recordTables.map(([, { table }]) => getTableName(table));
  expect(exported.sort()).toEqual(all.filter((name) => !/^(device_|facts$)/.test(name)).sort());
});

test('a parent with subtasks comes back as the same tree after export, delete all and restore', async () => {
  await write((tx) =>
    createTask(tx, {
      title: 'Café “trip” 🧳',
      notes: 'It\'s "on"\n100%',
      repeat: { every: 'week', interval: 2 },
      subtasks: ['Pack', 'Go'],
    }),
  );
  const before = await rowsIn(schema.tasks);
  const text = await read(exportText);
  await eraseRecords();
  expect(await read(hasRecords)).toBe(false);
  expect(await restoreFrom(text)).toEqual({ tasks: 3 });
  expect(await rowsIn(schema.tasks)).toEqual(before);
});

test('more records than one page survive the round trip', async () => {
  const file = history({ days: 3, tasks: 5200 });
  await restoreFrom(file);
  expect((await exportedRecords()).tasks).toEqual(file.records.tasks);
});

test('the preview adds nothing, and twice is the same as once', async () => {
  const preview = await previewRestore(await readExport(fileOf(sample())));
  expect(await read(hasRecords)).toBe(false);
  expect(await restoreFrom(sample())).toEqual(preview);
  await write(async (tx) => tx.update(schema.goals).set({ name: 'Edited since' }));
  const once = await exportedRecords();
  expect(await restoreFrom(sample())).toEqual({});
  expect(await exportedRecords()).toEqual(once);
});

test('another phone’s device ids are dropped', async () => {
  await restoreFrom(edited(({ events }) => Object.assign(events[0], { deviceEventId: '7', syncToDevice: true })));
  expect((await rowsIn(schema.events))[0]).toMatchObject({ deviceEventId: null, syncToDevice: false });
  expect(await rowsIn(schema.deviceOutbox)).toEqual([]);
});

test('a file saved again by an editor restores the same', async () => {
  await restoreFrom(sample());
  const clean = await exportedRecords();
  await eraseRecords();
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  await restoreFrom(`\uFEFF${JSON.stringify(sample(), reversed, 2).replaceAll('\n', '\r\n')}`);
  expect(await exportedRecords()).toEqual(clean);
});

test.each([
  ['truncated', JSON.stringify(sample()).slice(0, 900), /cut short/],
  ['empty', '', /not a Voice Planner export/],
  ['foreign', { tasks: [] }, /not a Voice Planner export/],
  ['with its format as text', edited((_, file) => (file.format = '1')), /bad “format”/],
  ['newer', edited((_, file) => (file.format = 2)), /newer/],
  ['UTF-16', Buffer.from(`\uFEFF${JSON.stringify(sample())}`, 'utf16le'), /UTF-8/],
  ['missing a table', edited((records) => delete records.moodLogs), /“moodLogs” is missing/],
  [
    'with a fractional amount',
    edited(({ transactions }) => (transactions[1].amountMinor = 12.5)),
    /record 2 of “transactions” has a bad “amountMinor”/,
  ],
  ['with an impossible day', edited(({ tasks }) => (tasks[0].dueAt = '2027-02-30')), /“dueAt”: "2027-02-30"/],
  ['with an impossible instant', edited(({ tasks }) => (tasks[0].createdAt = '2027-02-30T10:00:00Z')), /“createdAt”/],
  ['with a null for a record', edited(({ tasks }) => (tasks[2] = null)), /record 3 of “tasks” has no “id”/],
  ['with an orphan', edited((records) => (records.habits = [])), /a habit log belongs to a habit that is missing/],
])('a file that is %s is refused with the cause, and changes nothing', async (_, content, cause) => {
  await expect(restoreFrom(content)).rejects.toThrow(cause);
  expect(await read(hasRecords)).toBe(false);
});

test('an oversized file is refused unread', async () => {
  await expect(readExport({ size: 150_000_001, arrayBuffer: undefined })).rejects.toThrow(/150 MB/);
});

test('a full disk fails the restore whole', async () => {
  const limitPages = (pages) => read((db) => db.run(sql.raw(`PRAGMA max_page_count = ${pages}`)));
  await scrubFile();
  await limitPages(100);
  const error = await restoreFrom(history({ days: 300, tasks: 3000 })).catch((failure) => failure);
  await limitPages(1_000_000);
  expect(errorText(error)).toMatch(/out of space/);
  expect(await read(hasRecords)).toBe(false);
});

test('a list, habit or category that was made again by name is not doubled', async () => {
  const { records } = sample();
  await write(async (tx) => {
    await tx.insert(schema.taskLists).values({ id: 'list', name: 'work', sortOrder: 1 });
    await tx.insert(schema.habits).values({ ...records.habits[0], id: 'habit' });
    await tx.insert(schema.categories).values({ id: 'category', name: 'PETS', direction: 'expense' });
  });
  const added = await restoreFrom(sample());
  expect([added.taskLists, added.habits, added.categories, added.tasks]).toEqual([2, 2, undefined, 30]);
  expect((await rowsIn(schema.habitLogs)).filter(({ habitId }) => habitId === 'habit')).toHaveLength(5);
  expect((await rowsIn(schema.tasks)).map(({ listId }) => listId)).toContain('list');
  expect(await restoreFrom(sample())).toEqual({});
});

test.each([
  ['deleted', { deletedAt: '2027-01-06T15:00:00.000Z' }, { parentId: null }],
  ['completed', { done: true }, { parentId: null }],
  ['moved', { listId: 'other' }, { parentId: expect.any(String), listId: 'other' }],
])('a subtask comes back in sight when its parent has been %s since', async (_, change, expected) => {
  await write((tx) => createTask(tx, { title: 'Parent', subtasks: ['Child'] }));
  const text = await read(exportText);
  await write(async (tx) => {
    await tx.insert(schema.taskLists).values({ id: 'other', name: 'Other', sortOrder: 1 });
    await tx.delete(schema.tasks).where(sql`title = 'Child'`);
    await tx.update(schema.tasks).set(change);
  });
  await restoreFrom(text);
  expect((await rowsIn(schema.tasks))[1]).toMatchObject({ title: 'Child', deletedAt: null, ...expected });
});

test('a task that was planned for another day since stays there alone', async () => {
  const id = await write((tx) => createTask(tx, { title: 'Slides' }));
  await write((tx) => planTask(tx, id, '2027-01-07'));
  const text = await read(exportText);
  await write((tx) => planTask(tx, id, '2027-01-08'));
  await restoreFrom(text);
  expect(await rowsIn(schema.planEntries)).toMatchObject([{ day: '2027-01-08' }]);
});

test('a transaction comes back under the name that its category has here', async () => {
  const file = edited(({ transactions }) => (transactions[0].category = 'Pets'));
  await write(async (tx) => tx.insert(schema.categories).values({ ...file.records.categories[0], name: 'Animals' }));
  await restoreFrom(file);
  expect((await rowsIn(schema.transactions))[0].category).toBe('Animals');
});

test('a record that is in the file twice, or a habit’s day that is here under another id, is counted once', async () => {
  const file = edited(({ tasks }) => tasks.push(tasks[0]));
  await write(async (tx) => {
    await tx.insert(schema.habits).values(file.records.habits[0]);
    await tx.insert(schema.habitLogs).values({ ...file.records.habitLogs[0], id: 'again', value: 3 });
  });
  const preview = await previewRestore(await readExport(fileOf(file)));
  expect(preview).toMatchObject({ tasks: 30, habits: 2, habitLogs: 14 });
  expect(await restoreFrom(file)).toEqual(preview);
  expect(await rowsIn(schema.habitLogs)).toHaveLength(15);
});

test.each(['2027-01-02T09:00:00-05:00', '2027-01-02 14:00:00.000Z', '2027-01-02T15:00:00+0100'])(
  'a position keeps every digit, and %s is stored in UTC',
  async (createdAt) => {
    const sortOrder = 1 + 2 ** -50;
    await restoreFrom(edited(({ tasks }) => Object.assign(tasks[0], { sortOrder, createdAt })));
    expect((await exportedRecords()).tasks[0]).toMatchObject({ sortOrder, createdAt: '2027-01-02T14:00:00.000Z' });
  },
);
