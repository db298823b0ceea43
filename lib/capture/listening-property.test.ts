import { captures, freshPhone, pass, recogniser, screens, session, setAppState } from '@/test/capture-phone';

import fc from 'fast-check';

import { goBack, navigation, openScreen } from '@/lib/common/navigation';
import { write } from '@/lib/db';
import { journalEntries } from '@/lib/db/schema';
import { DIALECTS } from '@/test/fake-recogniser';
import { rowsIn } from '@/test/planner';

import { removeCapture } from './drafts';
import {
  captureText,
  closeCapture,
  continueCapture,
  discardCapture,
  openSession,
  send,
  startCapture,
} from './listening';
import { saveCapture } from './save';

jest.mock('@/lib/device/haptics');

let given;
let discarded;

function newWord() {
  given.push(`word${given.length}x`);
  return given.at(-1);
}

const onTop = (name) => screens().at(-1) === name;
const typing = () => onTop('Capture') && openSession()?.phase.status === 'typing';
const whileLive = (work) => () => recogniser.live && work();
const onCard = (work) => async () => {
  const all = await captures();
  const capture = onTop('Review') && all.find(({ id }) => id === navigation.getCurrentRoute().params.captureId);
  if (capture) await work(capture);
};

const STEPS = {
  mic: () => startCapture({ origin: 'mic' }),
  link: () => startCapture({ origin: 'link' }),
  keyboard: () => startCapture({ origin: 'typed' }),
  linkText: () => captureText(newWord(), null),
  say: whileLive(() => recogniser.say(newWord())),
  pause: whileLive(recogniser.pause),
  endByItself: whileLive(recogniser.end),
  call: whileLive(() => recogniser.fail('interrupted')),
  tunnel: whileLive(() => recogniser.fail('network')),
  hang: () => (recogniser.answersStop = !recogniser.answersStop),
  stop: () => send({ type: 'stop' }),
  typeInstead: () => send({ type: 'type' }),
  speakAgain: () => onTop('Capture') && send({ type: 'listen' }),
  type: () => typing() && send({ type: 'edited', transcript: `${session().draft.transcript} ${newWord()}` }),
  submit: () => typing() && send({ type: 'submit' }),
  discardTyped: () => typing() && discarded.push(session().draft.transcript) && discardCapture(),
  close: () => onTop('Capture') && closeCapture(),
  back: () => navigation.canGoBack() && goBack(),
  cover: () => openScreen('SignIn'),
  background: () => setAppState('background'),
  foreground: () => setAppState('active'),
  minute: () => pass(61_000),
  keepTalking: onCard(continueCapture),
  saveTwice: onCard(({ id, transcript }) => {
    const items = [{ key: 'note', type: 'journal', fields: { kind: 'note', text: transcript }, confidence: 1 }];
    return Promise.all([1, 2].map(() => write((tx) => saveCapture(tx, id, items))));
  }),
  discard: onCard(({ id, transcript }) => discarded.push(transcript) && write((tx) => removeCapture(tx, id))),
};

const OFTEN = ['mic', 'say', 'stop', 'foreground', 'saveTwice', 'keepTalking'];
const step = fc.tuple(
  fc.oneof(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(...OFTEN), fc.constant('say')),
  // With no wait, the next step comes before the recogniser and the database have answered.
  fc.constantFrom(null, 0, 30, 30),
);

test('in any order of events, every word ends saved once, waiting, or discarded by the user', async () => {
  const totals = { saved: 0, waiting: 0, discarded: 0 };
  const property = fc.asyncProperty(
    fc.constantFrom(...DIALECTS),
    fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
    async (dialect, steps) => {
      await freshPhone(dialect);
      given = [];
      discarded = [];
      for (const [name, wait] of steps) {
        await STEPS[name]();
        if (wait !== null) await pass(wait);
      }
      // Nobody closes the screen, as in a crash: only what is on disk counts.
      await pass(65_000);
      const saved = (await rowsIn(journalEntries)).map(({ text }) => text);
      const waiting = (await captures()).map(({ transcript }) => transcript);
      const words = [...saved, ...waiting, ...discarded].flatMap((text) => text.match(/\S+/g) ?? []);
      expect(words.sort()).toEqual([...given].sort());
      expect(waiting).not.toContain('');
      expect(recogniser.open).toBe(false);
      expect(screens().filter((name) => name === 'Capture').length).toBeLessThan(2);
      for (const [fate, texts] of Object.entries({ saved, waiting, discarded })) totals[fate] += texts.length;
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 200 });
  for (const total of Object.values(totals)) expect(total).toBeGreaterThan(0);
});
