import { read, write } from '@/lib/db';
import { freshPlanner } from '@/test/planner';

import { createEntry, findEntry, searchEntries, updateEntry } from './entries';

const add = (kind, text, day) => write((tx) => createEntry(tx, { kind, text }, `2027-01-0${day}T12:00:00.000Z`));
const found = async (search, kind = null, limit = 30) =>
  (await read((db) => searchEntries(db, search, kind, limit))).map(({ text }) => text);

beforeEach(async () => {
  await freshPlanner();
  await add('work', 'Gave 100% at the CAFÉ', 2);
  await add('diary', 'It’s a quiet cafe day', 3);
  await add('note', 'file_name 水', 1);
});

test('lists newest first, a page at a time', async () => {
  expect(await found('', null, 2)).toEqual(['It’s a quiet cafe day', 'Gave 100% at the CAFÉ']);
});

test.each([
  ['café', null, 2],
  ['cafe', 'work', 1],
  ['  DAY   quiet ', null, 1],
  ["it's", null, 1],
  ['%', null, 1],
  ['_', null, 1],
  ['水', null, 1],
  ['quiet gave', null, 0],
  ['', 'diet', 0],
])('searching “%s” in kind %s finds %i', async (search, kind, count) => {
  expect(await found(search, kind)).toHaveLength(count);
});

test('an edit is found by its new words, to the end of a long entry, and keeps its time', async () => {
  const id = await add('note', 'before', 4);
  const text = `${'word '.repeat(500)}after`;
  await write((tx) => updateEntry(tx, id, { kind: 'study', text }));
  expect(await found('before')).toEqual([]);
  expect(await found('after', 'study')).toHaveLength(1);
  expect(await read((db) => findEntry(db, id))).toMatchObject({ text, createdAt: '2027-01-04T12:00:00.000Z' });
  await expect(write((tx) => updateEntry(tx, id, { kind: 'study', text: ' \n' }))).rejects.toThrow('Write something');
});
