import { ApiError } from '@/lib/api/api-error';
import { keepSession } from '@/lib/api/session';
import { navigation } from '@/lib/common/navigation';
import { hideToast, showToast, useToast } from '@/lib/common/toast';
import { write } from '@/lib/db';
import { journalEntries } from '@/lib/db/schema';
import { useNetwork } from '@/lib/device/network';
import { connectedPlanner, draftOf, stored, submitted } from '@/test/captures';
import { fakeParser, sessionOf } from '@/test/fake-backend';
import { rowsIn, setClock, settle } from '@/test/planner';

import { keepDraft } from './drafts';
import { startRetries } from './retries';
import { noteOf } from './retype';
import { saveCapture } from './save';
import { fillIn, submitCapture } from './submit';

const MILK = 'buy milk tomorrow at 9';
let parser, stop;

async function pass(seconds) {
  await settle();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  await settle();
}
const setOnline = (online) => useNetwork.setState({ online });

beforeEach(async () => {
  await connectedPlanner();
  parser = fakeParser();
  stop = startRetries();
});
afterEach(() => stop());

test('a capture is sent once, and a draft never', async () => {
  await write((tx) => keepDraft(tx, draftOf('still talking'), 'draft'));
  expect(await submitted(MILK)).toMatchObject({ status: 'parsed' });
  await pass(3600);
  expect(parser.requests.map(({ transcript }) => transcript)).toEqual([MILK]);
});

test.each(['server', 'timeout', 'unreachable'])(
  '%s: it retries after 1, 5 and 15 minutes, across restarts, then fails',
  async (failure) => {
    parser.failure = failure;
    const capture = await submitted(MILK);
    for (const [index, minutes] of [1, 5, 15].entries()) {
      stop();
      stop = startRetries();
      await pass(minutes * 60 - 1);
      expect(parser.requests).toHaveLength(index + 1);
      await pass(1);
      expect(parser.requests).toHaveLength(index + 2);
    }
    await pass(86_400);
    expect(parser.requests).toHaveLength(4);
    expect(await stored(capture)).toMatchObject({ status: 'failed', error: new ApiError(failure).message });

    parser.failure = undefined;
    await submitCapture(await stored(capture));
    expect(await stored(capture)).toMatchObject({ status: 'parsed', error: null });
  },
);

test('time offline is no failure, and reconnecting sends every capture as of when it was spoken', async () => {
  setOnline(false);
  const captures = [await submitted(MILK), await submitted('a second thought')];
  await pass(86_400);
  setClock('2027-01-09T08:00', 'Asia/Tokyo');
  expect(parser.requests).toEqual([]);
  setOnline(true);
  await settle();
  for (const capture of captures) expect(await stored(capture)).toMatchObject({ status: 'parsed', attempts: 0 });
  expect(parser.requests[0]).toMatchObject({
    now: '2027-01-06T15:00:00.000Z',
    timezone: 'America/New_York',
    currency: 'USD',
  });
});

test('a connection lost in mid-request is not counted, and reconnecting does not wait', async () => {
  Object.assign(parser, { delayMs: 1000, failure: 'unreachable' });
  const draft = draftOf(MILK);
  void submitCapture(draft);
  await pass(0.5);
  setOnline(false);
  await pass(0.5);
  expect(await stored(draft)).toMatchObject({ status: 'pending', attempts: 0 });
  Object.assign(parser, { delayMs: 0, failure: undefined });
  setOnline(true);
  await settle();
  expect(await stored(draft)).toMatchObject({ status: 'parsed' });
});

test('nothing is sent while signed out, and signing in sets it going', async () => {
  await keepSession(null);
  const capture = await submitted(MILK);
  await pass(3600);
  expect(parser.requests).toEqual([]);
  await keepSession(sessionOf());
  await settle();
  expect(await stored(capture)).toMatchObject({ status: 'parsed' });
});

test('a 401 keeps the capture', async () => {
  parser.failure = 'signed-out';
  expect(await submitted(MILK)).toMatchObject({ status: 'pending', attempts: 0 });
});

test('a 429 waits as long as it is told to, and is never a failure', async () => {
  parser.failure = new ApiError('rate-limited', undefined, 30);
  const capture = await submitted(MILK);
  await pass(29);
  expect(parser.requests).toHaveLength(1);
  for (let round = 0; round < 5; round++) await pass(30);
  expect(parser.requests).toHaveLength(6);
  expect(await stored(capture)).toMatchObject({ status: 'pending', attempts: 0 });
});

test('any other refusal fails at once, with the server’s text', async () => {
  parser.failure = new ApiError('refused', 'Not a known time zone.');
  expect(await submitted(MILK)).toMatchObject({ status: 'failed', error: 'Not a known time zone.' });
  await pass(3600);
  expect(parser.requests).toHaveLength(1);
});

test('a capture that was filled in reads "tomorrow" from when it was spoken, and is never parsed', async () => {
  setOnline(false);
  const capture = await submitted(MILK);
  setClock('2027-01-09T08:00', 'Asia/Tokyo');
  await write((tx) => fillIn(tx, capture.id));
  setOnline(true);
  await pass(3600);
  expect(parser.requests).toEqual([]);
  expect((await stored(capture)).proposal).toMatchObject([
    { type: 'task', fields: { title: 'Buy milk', date: '2027-01-07', time: '09:00' } },
  ]);
});

test('a late answer neither revives a saved note nor replaces newer words', async () => {
  parser.delayMs = 5000;
  const [saved, corrected] = [draftOf('an idea'), draftOf('by milk')];
  void submitCapture(saved);
  void submitCapture(corrected);
  await pass(1);
  await write((tx) => saveCapture(tx, saved.id, [noteOf('an idea')]));
  void submitCapture({ ...corrected, transcript: MILK });
  await pass(4.5);
  expect(await stored(corrected)).toMatchObject({ status: 'pending' });
  await pass(1);
  expect((await stored(corrected)).proposal).toMatchObject([{ fields: { title: 'Buy milk' } }]);
  expect(await stored(saved)).toBeNull();
  expect(await rowsIn(journalEntries)).toMatchObject([{ kind: 'note', text: 'an idea', sourceCaptureId: saved.id }]);
});

describe('a card that comes on reconnecting', () => {
  const undo = { message: 'Deleted', action: { label: 'Undo' } };
  async function reconnectOn(name, toast) {
    setOnline(false);
    const { id } = await submitted(MILK);
    const route = { name, params: { captureId: id } };
    jest.spyOn(navigation, 'isReady').mockReturnValue(true);
    jest.spyOn(navigation, 'getCurrentRoute').mockReturnValue(route);
    jest.spyOn(navigation, 'getRootState').mockReturnValue({ routes: [route] });
    if (toast) showToast(toast);
    else hideToast();
    setOnline(true);
    await pass(1);
    return id;
  }

  test('is offered wherever the user is', async () => {
    const dispatch = jest.spyOn(navigation, 'dispatch').mockReturnValue();
    const captureId = await reconnectOn('Tasks');
    useToast.getState().toast.action.run();
    expect(dispatch.mock.calls).toMatchObject([[{ payload: { name: 'Review', params: { captureId } } }]]);
  });

  test.each([
    ['Review', null],
    ['Capture', null],
    ['Tasks', undo],
  ])('is not offered on %s with the toast %j', async (name, toast) => {
    await reconnectOn(name, toast);
    expect(useToast.getState().toast).toEqual(toast);
  });
});
