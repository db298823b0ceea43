import { captures, freshPhone, pass, recogniser, screens, setAppState } from '@/test/capture-phone';

import { sql } from 'drizzle-orm';

import { goBack } from '@/lib/common/navigation';
import { useDatabaseStatus, write } from '@/lib/db';
import { isReloadHeld } from '@/lib/db/reload-hold';
import { smallStorage } from '@/lib/device/small-storage';

import { readCapture } from './finish';
import { closeCapture, discardCapture, send, startCapture } from './listening';
import { copyWhenLeaving, releaseAllWords, storeSpareCopies, useUnstored } from './unstored';

jest.mock('@/lib/device/haptics');

const run = (statement) => write(async (tx) => tx.run(sql.raw(statement)));
const fillDisk = () =>
  run(`CREATE TEMP TRIGGER full BEFORE INSERT ON pending_captures BEGIN SELECT raise(ABORT, 'disk is full'); END`);
const freeDisk = () => run('DROP TRIGGER IF EXISTS full');
const held = () => Object.values(useUnstored.getState()).filter(Boolean);
const onTheSide = async () => JSON.stringify(await smallStorage.multiGet(await smallStorage.getAllKeys()));

async function say(words) {
  startCapture({ origin: 'mic' });
  await pass();
  recogniser.say(words);
  await pass();
}

async function stopAndGoBack() {
  send({ type: 'stop' });
  await pass();
  goBack();
}

beforeEach(async () => {
  await freeDisk();
  await freshPhone('iOS 18');
  releaseAllWords();
});

test.each([
  ['Stop and Back', stopAndGoBack, 'pending'],
  ['Close', closeCapture, 'draft'],
  ['Back', goBack, 'draft'],
])('words that a full disk refuses outlast %s, and a restart', async (_, leave, status) => {
  await fillDisk();
  await say('buy milk');
  await leave();
  await pass();
  expect(screens()).toEqual(['Tabs']);
  expect(held()).toMatchObject([{ draft: { transcript: 'buy milk' }, error: expect.stringContaining('out of space') }]);

  useUnstored.setState({}, true);
  await storeSpareCopies();
  expect(held()).toHaveLength(1);

  useUnstored.setState({}, true);
  await freeDisk();
  await storeSpareCopies();
  expect(await captures()).toMatchObject([{ transcript: 'buy milk', status }]);
  expect(held()).toEqual([]);
  expect(await onTheSide()).not.toContain('milk');
});

test('with no room for a spare copy either, they are held for another try', async () => {
  await fillDisk();
  const setItem = smallStorage.setItem.getMockImplementation();
  smallStorage.setItem.mockRejectedValue(new Error('disk is full'));
  await say('buy milk');
  await stopAndGoBack();
  smallStorage.setItem.mockImplementation(setItem);
  await freeDisk();
  await readCapture(held()[0].draft);
  expect([held(), await captures()]).toMatchObject([[], [{ transcript: 'buy milk' }]]);
});

test('discarding them leaves no copy', async () => {
  await fillDisk();
  await say('buy milk');
  await discardCapture();
  expect(held()).toEqual([]);
  expect(await onTheSide()).not.toContain('milk');
});

test('until the database opens, every word has a spare copy and the page is not reloaded', async () => {
  let open;
  void write(() => new Promise((resolve) => (open = resolve)));
  useDatabaseStatus.setState({ status: 'opening' });
  await say('buy');
  recogniser.say('milk');
  await pass();
  expect([await onTheSide(), isReloadHeld()]).toEqual([expect.stringContaining('buy milk'), true]);
  closeCapture();
  expect(isReloadHeld()).toBe(false);

  useDatabaseStatus.setState({ status: 'open' });
  open();
  await pass();
  expect(await captures()).toMatchObject([{ transcript: 'buy milk' }]);
  expect(await onTheSide()).not.toContain('milk');
});

test('a spare copy is made of words that are still being written only if the app is left', async () => {
  const stop = copyWhenLeaving();
  await say('buy');
  let finish;
  void write(() => new Promise((resolve) => (finish = resolve)));
  recogniser.say('milk');
  await pass();
  expect(await onTheSide()).not.toContain('buy');
  setAppState('background');
  expect(await onTheSide()).toContain('buy milk');
  finish();
  await pass();
  expect(await onTheSide()).not.toContain('buy');
  stop();
});
