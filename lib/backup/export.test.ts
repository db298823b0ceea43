import { sql } from 'drizzle-orm';

import { keepDraft, newDraft } from '@/lib/capture/drafts';
import { saveCapture } from '@/lib/capture/save';
import { useQuestion } from '@/lib/common/ask';
import { usePreferences } from '@/lib/common/preferences';
import { read, write } from '@/lib/db';
import { eraseRecords } from '@/lib/db/erase';
import { pendingCaptures } from '@/lib/db/schema';
import { files } from '@/lib/device/files';
import { restoreFrom } from '@/test/backup';
import { freshPlanner, rowsIn, settle } from '@/test/planner';

import { exportRecords, shareExport } from './export';

jest.mock('@/lib/device/files', () => ({ files: { share: jest.fn() } }));

async function exported() {
  await shareExport();
  return files.share.mock.lastCall[1];
}

let draft;
const save = () =>
  write((tx) => saveCapture(tx, draft.id, [{ key: 'a', type: 'task', confidence: 1, fields: { title: 'Buy milk' } }]));

beforeEach(async () => {
  await freshPlanner();
  draft = { ...newDraft('mic'), transcript: 'buy milk' };
  await write((tx) => keepDraft(tx, draft, 'pending'));
});

test('a capture that was saved since the export does not come back', async () => {
  const file = await exported();
  await save();
  expect(await restoreFrom(file)).toEqual({});
  expect(await rowsIn(pendingCaptures)).toEqual([]);
});

test('it comes back once its records are erased too, and only until it is saved again', async () => {
  const file = await exported();
  await save();
  await eraseRecords();
  expect(await restoreFrom(file)).toEqual({ pendingCaptures: 1 });
  await save();
  expect(await restoreFrom(file)).toEqual({});
});

test('a new phone learns from a later export that it was saved', async () => {
  const earlier = await exported();
  await save();
  const later = await exported();
  await eraseRecords();
  expect(await restoreFrom(later)).toEqual({ tasks: 1 });
  expect(await restoreFrom(earlier)).toEqual({});
});

test('a database that takes no more writes can still be exported', async () => {
  const refuseWrites = (on) => read((db) => db.run(sql.raw(`PRAGMA query_only = ${on}`)));
  await refuseWrites(true);
  const file = await exported().finally(() => refuseWrites(false));
  expect(JSON.parse(file).records.pendingCaptures).toMatchObject([{ transcript: 'buy milk' }]);
});

test('on a phone, an export counts as the last one only if the user says that it was saved', async () => {
  async function lastExportAfter(answer) {
    const exporting = exportRecords();
    await settle();
    useQuestion.getState().open.answer(answer);
    await exporting;
    return usePreferences.getState().lastExportAt;
  }
  expect(await lastExportAfter(undefined)).toBeNull();
  expect(await lastExportAfter('saved')).toBe('2027-01-06T15:00:00.000Z');
});
