import { copyFileSync, existsSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { openDatabaseAsync } from '@/test/sqlite';

import { migrate } from './migrate';

const FIXTURE = join(__dirname, '../../test/fixtures/format-1');
const formatOne = readFileSync(`${FIXTURE}.json`, 'utf8');
let path;

beforeEach(() => {
  path = process.env.SQLITE_FILE = join(mkdtempSync(join(tmpdir(), 'voice-planner-')), 'planner.db');
  jest.resetModules();
});
afterAll(() => delete process.env.SQLITE_FILE);

const db = () => jest.requireActual('.');
const backup = () => jest.requireActual('@/test/backup');

test('a database of format 1 opens whole', async () => {
  copyFileSync(`${FIXTURE}.db`, path);
  expect(await backup().exportedRecords()).toMatchObject(JSON.parse(formatOne).records);
});

test('an export of format 1 restores whole', async () => {
  await backup().restoreFrom(formatOne);
  expect(await backup().exportedRecords()).toMatchObject(JSON.parse(formatOne).records);
});

test('a migration that fails half way applies nothing', async () => {
  const file = await openDatabaseAsync();
  await migrate(file, ['CREATE TABLE a (x)']);
  await expect(migrate(file, ['CREATE TABLE a (x)', 'CREATE TABLE b (x)', 'NOT SQL'])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(await file.getAllAsync('SELECT name, user_version FROM sqlite_master, pragma_user_version')).toEqual([
    { name: 'a', user_version: 1 },
  ]);
});

test.each([
  ['too-new', () => new Database(path).exec('CREATE TABLE later (x); PRAGMA user_version = 999').close()],
  ['unreadable', () => writeFileSync(path, readFileSync(`${FIXTURE}.db`).fill(7, 0, 200))],
])('a database that is %s is left untouched', async (status, prepare) => {
  prepare();
  const before = readFileSync(path);
  await expect(db().write(async () => {})).rejects.toBeDefined();
  expect(db().useDatabaseStatus.getState().status).toBe(status);
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('erasing leaves nothing readable in the file', async () => {
  const onDisk = () =>
    [path, `${path}-wal`]
      .filter(existsSync)
      .map((file) => readFileSync(file, 'latin1'))
      .join();
  await backup().restoreFrom(formatOne);
  expect(onDisk()).toMatch(/marathon/);
  const { eraseRecords, scrubFile } = jest.requireActual('./erase');
  await eraseRecords();
  await scrubFile();
  expect(onDisk()).not.toMatch(/marathon|boiler|Meditate|Pets/i);
});

test('damage deep in the file stops all writing once a query meets it', async () => {
  copyFileSync(`${FIXTURE}.db`, path);
  const intact = new Database(path);
  const page = intact.prepare("SELECT rootpage FROM sqlite_master WHERE name = 'journal_entries'").pluck().get();
  intact.close();
  writeFileSync(path, readFileSync(path).fill(7, (page - 1) * 4096, page * 4096));
  await expect(backup().exportedRecords()).rejects.toBeDefined();
  expect(db().useDatabaseStatus.getState().status).toBe('unreadable');
  await expect(db().write(async () => {})).rejects.toThrow(/damaged/);
});
