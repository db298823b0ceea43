import {
  captures,
  freshPhone,
  mountNavigator,
  pass,
  recogniser,
  screens,
  session,
  setAppState,
} from '@/test/capture-phone';

import { closeCapture } from '@/lib/capture/listening';
import { ask } from '@/lib/common/ask';
import { goBack, navigation, openScreen } from '@/lib/common/navigation';
import { setPreferences } from '@/lib/common/preferences';
import { useToast } from '@/lib/common/toast';

import { useLastPress } from './last-press';
import { watchShortcut } from './press';

const LINK = 'voiceplanner://capture';
const mockLinking = { held: null, listener: undefined };

jest.mock('@/lib/device/haptics');
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.held,
  clearInitialURL: () => (mockLinking.held = null),
  addEventListener: (_, listener) => (mockLinking.listener = listener),
}));

function deliver(url) {
  mockLinking.held = url;
  mockLinking.listener({ url });
}

async function press(query = '') {
  deliver(LINK + query);
  await pass(600);
}

async function reopen(url = null) {
  setAppState('background');
  await pass(5000);
  mockLinking.held ??= url;
  setAppState('active');
  await pass();
}

let minutes = 0;
beforeAll(() => watchShortcut());
beforeEach(async () => {
  await freshPhone();
  // Later than the last test's press, which would otherwise be this one's echo.
  await pass((minutes += 1) * 60_000);
});

test('from cold it listens once active, with no navigator, and takes the currency that loads later', async () => {
  navigation.current = null;
  setAppState('inactive');
  mockLinking.held = LINK;
  watchShortcut();
  await pass();
  expect(recogniser.starts).toHaveLength(0);
  setAppState('active');
  await pass();
  setPreferences({ currency: 'JPY' });
  recogniser.say('spent 500 on lunch');
  mountNavigator();
  await pass();
  expect(screens()).toEqual(['Tabs', 'Capture']);
  expect(await captures()).toMatchObject([{ currency: 'JPY', origin: 'link' }]);
});

test('text from cold waits for the navigator, and stops at Review without the microphone', async () => {
  navigation.current = null;
  await press('?text=buy%20milk&list=Groceries');
  mountNavigator();
  await pass();
  expect([screens(), recogniser.starts]).toEqual([['Tabs', 'Review'], []]);
  expect(await captures()).toMatchObject([
    { transcript: 'buy milk', origin: 'link-text', preset: { list: 'Groceries' } },
  ]);
});

test('a second press stops, and a third keeps the card and listens anew', async () => {
  await press();
  recogniser.say('buy milk');
  await press();
  expect(screens()).toEqual(['Tabs', 'Review']);
  await press();
  expect([screens(), session().draft.transcript, recogniser.live]).toEqual([['Tabs', 'Capture'], '', true]);
  expect(await captures()).toMatchObject([{ transcript: 'buy milk' }]);
  expect(Date.now() - Date.parse(useLastPress.getState().at)).toBe(600);
});

test('a second press stops though Android pauses the app to deliver it', async () => {
  await press();
  recogniser.say('buy milk');
  setAppState('background');
  deliver(LINK);
  setAppState('active');
  await pass();
  expect([screens(), recogniser.starts.length]).toEqual([['Tabs', 'Review'], 1]);
});

test.each(['', '?text=milk'])('one press delivered twice counts once (%s)', async (query) => {
  deliver(LINK + query);
  await pass(50);
  await press(query);
  expect([recogniser.live, (await captures()).length]).toEqual(query ? [false, 1] : [true, 0]);
});

test('the event of a launch link is no second press, however late it comes', async () => {
  mockLinking.held = LINK;
  watchShortcut();
  await pass(2000);
  mockLinking.listener({ url: LINK });
  await pass();
  expect([screens(), recogniser.live]).toEqual([['Tabs', 'Capture'], true]);
});

test('reopening from Recents leaves the microphone off, and the same link listens again', async () => {
  await press();
  closeCapture();
  await reopen();
  expect([screens(), recogniser.starts.length]).toEqual([['Tabs'], 1]);
  await reopen(LINK);
  expect([screens(), recogniser.live]).toEqual([['Tabs', 'Capture'], true]);
});

test('it opens over another screen and its question, and closing goes back there', async () => {
  openScreen('SignIn');
  const answer = ask({ title: 'Sure?', choices: [] });
  await press();
  expect([screens(), await answer]).toEqual([['Tabs', 'SignIn', 'Capture'], undefined]);
  closeCapture();
  expect(screens()).toEqual(['Tabs', 'SignIn']);
});

test('a capture that another screen covered is kept, and there is never a second Capture screen', async () => {
  await press();
  recogniser.say('buy milk');
  openScreen('SignIn');
  await pass();
  await press();
  expect([screens(), recogniser.live]).toEqual([['Tabs', 'SignIn', 'Capture'], true]);
  expect(await captures()).toMatchObject([{ transcript: 'buy milk' }]);
});

test.each([true, false])('with “Stop after a pause” %s', async (stopAfterPause) => {
  setPreferences({ stopAfterPause });
  await press();
  await pass(4000);
  recogniser.say('buy milk');
  await pass(2000);
  recogniser.say('tomorrow');
  await pass(2000);
  expect(recogniser.live).toBe(true);
  await pass(600);
  expect(screens().at(-1)).toBe(stopAfterPause ? 'Review' : 'Capture');
});

test('a press in a pocket gives up after ten silent seconds', async () => {
  await press();
  await pass(10_000);
  expect([screens(), recogniser.open]).toEqual([['Tabs'], false]);
});

test('mode=type opens the keyboard, and text that is empty or too long is refused aloud', async () => {
  await press('?mode=type');
  expect(session().phase).toEqual({ status: 'typing' });
  goBack();
  await press(`?text=${'x'.repeat(10_001)}`);
  expect(useToast.getState().toast).toMatchObject({ tone: 'error' });
  await press('?text=');
  expect(useToast.getState().toast).toEqual({ message: 'There was nothing to keep.' });
  expect([screens(), recogniser.starts, await captures()]).toEqual([['Tabs'], [], []]);
});

test('“Listen when the app opens” is for the icon, when it is on, and never for Recents', async () => {
  await reopen('voiceplanner://opened');
  setPreferences({ listenOnOpen: true });
  await reopen();
  expect(recogniser.starts).toEqual([]);
  await reopen('voiceplanner://opened');
  expect([recogniser.live, session().draft.origin]).toEqual([true, 'app-open']);
});
