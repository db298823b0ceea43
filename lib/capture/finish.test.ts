import { navigation } from '@/lib/common/navigation';
import { setPreferences } from '@/lib/common/preferences';
import { useToast } from '@/lib/common/toast';
import { write } from '@/lib/db';
import { tasks } from '@/lib/db/schema';
import { feel } from '@/lib/device/haptics';
import { createTask } from '@/lib/tasks/tasks';
import { connectedPlanner, draftOf, stored } from '@/test/captures';
import { fakeParser } from '@/test/fake-backend';
import { rowsIn, settle } from '@/test/planner';

import { finishCapture } from './finish';
import { startRetries } from './retries';

jest.mock('@/lib/device/haptics');

const MILK = 'buy milk tomorrow at 9';
const task = (fields = {}, confidence = 0.85) => ({
  type: 'task',
  fields: { title: 'Water the plants', ...fields },
  confidence,
});
let route;

beforeEach(async () => {
  await connectedPlanner();
  setPreferences({ autoSave: true });
  jest.clearAllMocks();
  jest.spyOn(navigation, 'isReady').mockReturnValue(true);
  jest.spyOn(navigation, 'canGoBack').mockReturnValue(true);
  jest.spyOn(navigation, 'getCurrentRoute').mockImplementation(() => route);
  jest.spyOn(navigation, 'dispatch').mockImplementation(({ payload }) => (route = payload));
  jest.spyOn(navigation, 'goBack').mockImplementation(() => (route = { name: 'Today' }));
});

async function expectToWait(draft) {
  await finishCapture(draft);
  expect(await stored(draft)).toMatchObject({ status: 'parsed' });
  expect(route.name).toBe('Review');
  expect(feel.mock.calls).toEqual([['waiting']]);
}

test.each(['mic', 'typed', 'link'])(
  'a confident capture from %s saves itself, says what, and offers Undo',
  async (origin) => {
    fakeParser();
    await finishCapture(draftOf(MILK, origin));
    expect(await rowsIn(tasks)).toMatchObject([{ title: 'Buy milk' }]);
    expect(useToast.getState().toast).toMatchObject({
      message: expect.stringMatching(/^Saved task: “Buy milk” · Tomorrow, 9:00\sAM$/),
      action: { label: 'Undo' },
    });
    expect(route.name).toBe('Today');
    expect(feel.mock.calls).toEqual([['saved']]);
  },
);

test('0.85 is confident enough', async () => {
  fakeParser({ words: [task()] });
  await finishCapture(draftOf('words'));
  expect(await rowsIn(tasks)).toHaveLength(1);
});

test('not with the setting off', async () => {
  setPreferences({ autoSave: false });
  fakeParser();
  await expectToWait(draftOf(MILK));
});

test.each(['link-text', 'app-open'])('never from %s', async (origin) => {
  fakeParser();
  await expectToWait(draftOf(MILK, origin));
});

test.each([
  ['one item under 0.85', [task(), task({}, 0.84)]],
  ['an invalid item', [task({ title: '' })]],
  ['an unknown list', [task({ list: 'Garden' })]],
  ['a likely duplicate', [task({ title: 'Call bank' })]],
  ['a change', [{ type: 'task_change', fields: { action: 'complete', match: 'call the bank' }, confidence: 1 }]],
  ['a change to no task', [{ type: 'task_change', fields: { action: 'plan', match: 'sofa' }, confidence: 1 }]],
])('never with %s', async (_, items) => {
  await write((tx) => createTask(tx, { title: 'Call the bank' }));
  fakeParser({ words: items });
  await expectToWait(draftOf('words'));
});

test('never with words of self-harm, which are offered as a note and not as a task', async () => {
  const text = 'I want to kill myself';
  fakeParser({ [text]: [task({}, 1)] });
  const draft = draftOf(text);
  await expectToWait(draft);
  expect(await stored(draft)).toMatchObject({ proposal: [{ type: 'journal', fields: { kind: 'note', text } }] });
});

test('never when the answer comes from a retry', async () => {
  const parser = Object.assign(fakeParser(), { failure: 'server' });
  const stop = startRetries();
  const draft = draftOf(MILK);
  await finishCapture(draft);
  parser.failure = undefined;
  await settle();
  await jest.advanceTimersByTimeAsync(60_000);
  await settle();
  stop();
  expect(await stored(draft)).toMatchObject({ status: 'parsed' });
});

test('never after the user has left the card', async () => {
  fakeParser();
  const draft = draftOf(MILK);
  const finished = finishCapture(draft);
  route = { name: 'Today' };
  await finished;
  expect(await stored(draft)).toMatchObject({ status: 'parsed' });
});
