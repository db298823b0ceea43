import { CRISIS_MESSAGE } from '@voice-planner/language';

import { ApiError } from '@/lib/api/api-error';
import { moodClient } from '@/lib/api/mood-client';
import { useQuestion } from '@/lib/common/ask';
import { hideToast, showToast, useToast } from '@/lib/common/toast';
import { read, write } from '@/lib/db';
import { freshPlanner, settle } from '@/test/planner';

import { moodFieldsOf, moodFormErrors, moodFormOf } from './mood-form';
import { createMood, deleteMood, latestMood, updateMood } from './moods';
import { LOCAL_SUPPORT, offerSupport, storeSupport } from './support';
import { moodTrend } from './trend';

let server;
beforeEach(async () => {
  await freshPlanner();
  hideToast();
  jest.restoreAllMocks();
  server = jest.spyOn(moodClient, 'support').mockResolvedValue({ text: 'Well done.' });
});

const log = (level, at = '2027-01-06T15:00:00.000Z', fields = {}) =>
  write((tx) => createMood(tx, { level, tags: [], ...fields }, at));
const kept = async () => (await read(latestMood)).supportText;

test('the trend averages each of the last 30 local days', async () => {
  await log(1, '2026-12-08T04:59:00.000Z');
  await log(5, '2026-12-08T05:00:00.000Z');
  await log(2, '2027-01-06T05:00:00.000Z');
  await log(4, '2027-01-07T04:59:00.000Z');
  expect(await read((db) => moodTrend(db, '2027-01-06', 'America/New_York'))).toEqual([
    { day: '2026-12-08', average: 5 },
    { day: '2027-01-06', average: 3 },
  ]);
  expect(await read((db) => moodTrend(db, '2027-01-07', 'Pacific/Auckland'))).toEqual([
    { day: '2027-01-06', average: 2 },
    { day: '2027-01-07', average: 4 },
  ]);
});

test('the form tidies typed tags and needs a level', () => {
  const form = { ...moodFormOf({ tags: ['work', 'rain'] }), ownTags: 'rain, Work,, #gym #long walk' };
  expect(moodFieldsOf(form).tags).toEqual(['work', 'rain', 'gym', 'long walk']);
  expect(moodFormErrors(form)).toEqual({ level: 'Choose a mood.' });
});

test('the message is fetched with the level, tags and note, kept, and joins the toast that offers Undo', async () => {
  const action = { label: 'Undo', run: jest.fn() };
  const id = await log(4, undefined, { tags: ['work'], note: 'Shipped it' });
  showToast({ message: 'Saved', action });
  await offerSupport(id);
  expect(server).toHaveBeenCalledWith({ level: 4, tags: ['work'], note: 'Shipped it' });
  expect(await kept()).toBe('Well done.');
  expect(useToast.getState().toast).toEqual({ message: 'Saved\nWell done.', action });
});

test('a late message leaves a newer toast alone', async () => {
  const offered = offerSupport(await log(4));
  showToast({ message: 'Deleted' });
  await offered;
  expect(useToast.getState().toast).toEqual({ message: 'Deleted' });
});

test.each(['unreachable', 'timeout', 'signed-out', 'server'])('%s gives the fixed local text', async (failure) => {
  server.mockRejectedValue(new ApiError(failure));
  await storeSupport(await log(2));
  expect(await kept()).toBe(LOCAL_SUPPORT);
});

test('words of self-harm bring the fixed message, which stays until closed, and are not sent', async () => {
  await offerSupport(await log(4, undefined, { note: 'I want to end my life' }));
  expect(server).not.toHaveBeenCalled();
  expect(await kept()).toBe(CRISIS_MESSAGE);
  expect(useQuestion.getState().open).toMatchObject({ message: CRISIS_MESSAGE });
});

test.each([
  ['changed', (tx, id) => updateMood(tx, id, { level: 1, tags: [] })],
  ['deleted', deleteMood],
])('an answer for a mood that was %s meanwhile is dropped', async (_, meanwhile) => {
  let answer;
  server.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const id = await log(5);
  const offered = offerSupport(id);
  await settle();
  await write((tx) => meanwhile(tx, id));
  answer({ text: 'Wonderful!' });
  await offered;
  expect((await read(latestMood))?.supportText ?? null).toBeNull();
  expect(useToast.getState().toast).toBeNull();
});

test('an edit drops the message only if something changed', async () => {
  const id = await log(4);
  await storeSupport(id);
  await write((tx) => updateMood(tx, id, { level: 4, tags: [], note: '' }));
  expect(await kept()).toBe('Well done.');
  await write((tx) => updateMood(tx, id, { level: 2, tags: [] }));
  expect(await kept()).toBeNull();
});
