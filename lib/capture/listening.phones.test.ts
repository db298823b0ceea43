import { captures, freshPhone, pass, recogniser, screens, session, setAppState } from '@/test/capture-phone';

import { Platform } from 'react-native';

import { goBack, openScreen } from '@/lib/common/navigation';
import { useToast } from '@/lib/common/toast';
import { undo } from '@/lib/db';
import { feel } from '@/lib/device/haptics';

import { allowMicrophone, closeCapture, continueCapture, discardCapture, send, startCapture } from './listening';
import { useKnownNames } from './known-names';
import { useLevel } from './listening-run';

jest.mock('@/lib/device/haptics');

const ios = Platform.OS === 'ios';
const toast = () => useToast.getState().toast?.message;

async function listenTo(words) {
  startCapture({ origin: 'mic' });
  await pass();
  if (words) recogniser.say(words);
  await pass();
}

async function stop() {
  send({ type: 'stop' });
  await pass();
}

async function expectReviewOf(transcript) {
  expect(screens()).toEqual(['Tabs', 'Review']);
  expect(await captures()).toMatchObject([{ transcript, status: expect.not.stringMatching('draft') }]);
  expect(recogniser.open).toBe(false);
}

describe.each(ios ? ['iOS 17', 'iOS 18'] : ['Android'])('with the event order of %s', (dialect) => {
  beforeEach(() => freshPhone(dialect));

  test.each([false, true])('words around a pause come once each (pause before Stop: %s)', async (pauseAtEnd) => {
    await listenTo('buy');
    recogniser.say('milk');
    recogniser.pause();
    recogniser.say('tomorrow');
    recogniser.say('at 9');
    if (pauseAtEnd) recogniser.pause();
    await stop();
    await expectReviewOf('buy milk tomorrow at 9');
  });

  test('a phrase that is really said twice is kept twice', async () => {
    await listenTo('one more');
    recogniser.pause();
    recogniser.say('one more');
    await stop();
    await expectReviewOf('one more one more');
  });

  test('interim words are kept when the end comes with no final result', async () => {
    await listenTo('call the bank');
    recogniser.end();
    await pass();
    await expectReviewOf('call the bank');
  });

  test('an empty final result does not let the next segment replace the last', async () => {
    await listenTo('buy milk');
    recogniser.emit('result', { isFinal: true, results: [] });
    recogniser.segment = '';
    recogniser.say('and eggs');
    await stop();
    await expectReviewOf('buy milk and eggs');
  });

  test('a recogniser that never answers Stop is given up on', async () => {
    recogniser.answersStop = false;
    await listenTo('buy milk');
    await stop();
    await pass(2000);
    await expectReviewOf('buy milk');
  });

  test('the last events of a cancelled run do not end the next', async () => {
    await listenTo('buy milk');
    send({ type: 'type' });
    send({ type: 'listen' });
    await pass();
    recogniser.say('and eggs');
    expect(session()).toMatchObject({ phase: { status: 'listening' }, draft: { transcript: 'buy milk and eggs' } });
  });
});

describe('listening', () => {
  beforeEach(() => freshPhone(ios ? 'iOS 18' : 'Android'));

  test('words are on disk as a draft while they are spoken', async () => {
    await listenTo('buy milk');
    expect(await captures()).toMatchObject([{ transcript: 'buy milk', status: 'draft', origin: 'mic' }]);
  });

  test('it is felt at the start and at Stop, meters the voice, and hands the audio back', async () => {
    feel.mockClear();
    await listenTo('buy milk');
    recogniser.emit('volumechange', { value: 5 });
    expect(useLevel.getState().level).toBe(0.5);
    await stop();
    expect(feel.mock.calls.flat()).toEqual(['listening', 'stopped', 'waiting']);
    expect(recogniser.released).toBe(ios ? 1 : 0);
  });

  test('the mic button waits through pauses, and stops at 60 seconds', async () => {
    await listenTo('a long story');
    await pass(59_000);
    expect(session().phase.status).toBe('listening');
    await pass(1000);
    await expectReviewOf('a long story');
    expect(toast()).toMatch(/stops after a minute/);
  });

  test.each([stop, () => recogniser.fail('no-speech')])('silence is discarded with a toast', async (end) => {
    await listenTo();
    await end();
    await pass();
    expect([screens(), toast(), await captures()]).toEqual([['Tabs'], 'Nothing was heard.', []]);
  });

  test.each([
    ['a call', () => recogniser.fail('interrupted'), 'interrupted'],
    ['leaving the app', () => setAppState('background'), 'interrupted'],
    ['another screen on top', () => openScreen('SignIn'), 'interrupted'],
    ['the phone’s own recogniser dying', () => recogniser.fail('network'), 'unavailable'],
    ['an error outside the library’s types', () => recogniser.fail('too-many-requests'), 'unavailable'],
  ])('%s turns the microphone off and keeps the words', async (_, happen, trouble) => {
    await listenTo('buy milk');
    happen();
    await pass();
    setAppState('active');
    await pass();
    expect(session().phase).toMatchObject({ status: 'typing', trouble });
    expect(recogniser.open).toBe(false);
    expect(await captures()).toMatchObject([{ transcript: 'buy milk', status: 'draft' }]);
  });

  test.each([closeCapture, goBack])('closing keeps the words for review', async (close) => {
    await listenTo('buy');
    recogniser.say('milk');
    close();
    await pass();
    expect([screens(), recogniser.open]).toEqual([['Tabs'], false]);
    expect(await captures()).toMatchObject([{ transcript: 'buy milk', status: 'draft' }]);
  });

  test('text that was typed and then deleted leaves nothing behind', async () => {
    startCapture({ origin: 'typed' });
    send({ type: 'edited', transcript: 'b' });
    await pass();
    send({ type: 'edited', transcript: ' ' });
    closeCapture();
    await pass();
    expect([await captures(), recogniser.starts]).toEqual([[], []]);
  });

  test('discarding can be undone, down to the last letter', async () => {
    startCapture({ origin: 'typed' });
    send({ type: 'edited', transcript: 'buy milk' });
    await discardCapture();
    expect(await captures()).toEqual([]);
    await undo();
    expect(await captures()).toMatchObject([{ transcript: 'buy milk' }]);
  });

  test('Keep talking adds to the same capture, and changes nothing if nothing is said', async () => {
    await listenTo('buy milk');
    await stop();
    const [first] = await captures();
    continueCapture(first);
    await pass();
    expect(screens()).toEqual(['Tabs', 'Capture']);
    await stop();
    expect([screens(), await captures()]).toEqual([['Tabs', 'Review'], [first]]);

    continueCapture(first);
    await pass();
    recogniser.say('and eggs');
    await stop();
    await expectReviewOf('buy milk and eggs');
    expect(await captures()).toMatchObject([{ id: first.id, createdAt: first.createdAt }]);
  });

  test('the first use explains, asks, and listens once the prompt has gone', async () => {
    recogniser.permission = { granted: false, canAskAgain: true };
    await listenTo();
    expect(session().phase.status).toBe('explaining');
    setAppState('inactive');
    await allowMicrophone();
    await pass();
    expect(recogniser.starts).toEqual([]);
    setAppState('active');
    await pass();
    expect(session().phase.status).toBe('listening');
  });

  test('check 4: a refusal gives the keyboard, then and from then on, and typing works', async () => {
    Object.assign(recogniser, { permission: { granted: false, canAskAgain: true }, grants: false });
    await listenTo();
    await allowMicrophone();
    expect(session().phase).toMatchObject({ status: 'typing', trouble: 'denied' });
    await listenTo();
    expect(session().phase).toMatchObject({ status: 'typing', trouble: 'denied' });
    send({ type: 'edited', transcript: ' buy milk\n' });
    send({ type: 'submit' });
    await pass();
    await expectReviewOf('buy milk');
  });

  test('a recogniser on the phone that dies at once gives way to the usual one, which a tunnel stops', async () => {
    recogniser.failsToStart = (options) => options.requiresOnDeviceRecognition && 'network';
    await listenTo('buy milk');
    recogniser.fail('network');
    expect(session()).toMatchObject({ phase: { trouble: 'offline' }, draft: { transcript: 'buy milk' } });
  });

  test('the user’s names go only to a recogniser on the phone', async () => {
    useKnownNames.setState({ names: { lists: ['Groceries'], goals: ['Marathon'], habits: [{ name: 'Yoga' }] } });
    recogniser.failsToStart = (options) => options.requiresOnDeviceRecognition && 'language-not-supported';
    await listenTo('buy milk');
    expect(recogniser.starts).toMatchObject([
      { lang: 'en-US', requiresOnDeviceRecognition: true, contextualStrings: ['Groceries', 'Marathon', 'Yoga'] },
      { requiresOnDeviceRecognition: false, contextualStrings: [] },
    ]);
    expect(session().phase).toMatchObject({ status: 'listening', engine: { onDevice: 'no' } });
  });
});
