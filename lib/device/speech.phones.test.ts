import { recogniser } from '@/test/fake-recogniser';

import { Platform } from 'react-native';

import { smallStorage } from './small-storage';
import { listen } from './speech';
import { speechSetup } from './speech-setup';

const ios = Platform.OS === 'ios';
const ON_PHONE = { lang: 'en-US', onDevice: 'yes', canDownloadModel: false };

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const run = (listener) => listen(ON_PHONE, [], { onStart() {}, onText() {}, onLevel() {}, onEnd() {}, ...listener });

async function check() {
  const engine = speechSetup.check();
  await pass(400);
  return engine;
}

beforeEach(async () => {
  jest.useFakeTimers();
  recogniser.reset(ios ? 'iOS 18' : 'Android');
  await smallStorage.clear();
});

test('the nearest language is used, and Android offers the model that it lacks', async () => {
  recogniser.locales = { locales: ['de-DE', 'en-AU'], installedLocales: [] };
  expect(await check()).toEqual({ lang: 'en-AU', onDevice: ios ? 'if-able' : 'no', canDownloadModel: !ios });
});

test('regional preferences in the language tag do not change the language', async () => {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValueOnce([{ languageTag: 'en-AU-u-fw-mon-mu-celsius' }]);
  recogniser.locales.installedLocales.push('en-AU');
  expect(await check()).toEqual({ ...ON_PHONE, lang: 'en-AU' });
});

test('a slow list of languages is not waited for, and keeps the audio on the phone from then on', async () => {
  recogniser.localesMs = 1500;
  expect(await check()).toMatchObject({ onDevice: ios ? 'if-able' : 'no' });
  await pass(1500);
  let afterRestart;
  jest.isolateModules(() => {
    jest.doMock('./small-storage', () => ({ smallStorage }));
    afterRestart = jest.requireActual('./speech-setup').speechSetup;
  });
  expect(await afterRestart.check()).toEqual(ON_PHONE);
});

test('a model that arrives later is used after the next run', async () => {
  recogniser.locales = { locales: ['en-AU'], installedLocales: [] };
  await check();
  recogniser.locales = { locales: ['en-US'], installedLocales: ['en-US'] };
  run().stop();
  await pass(100);
  expect(await check()).toEqual(ON_PHONE);
});

test('words whose segment ends with no match are not replaced by the next segment', async () => {
  const onText = jest.fn();
  const listening = run({ onText });
  await pass(100);
  recogniser.say('milk');
  recogniser.pause({ matched: false });
  recogniser.say('and eggs');
  expect(onText).toHaveBeenLastCalledWith('milk and eggs');
  listening.stop();
  await pass(100);
});

test.each(['stop', 'cancel'])('the microphone stays off after a %s that comes during set-up', async (end) => {
  recogniser.setupMs = 300;
  run()[end]();
  await pass(1000);
  expect([recogniser.live, recogniser.open]).toEqual([false, false]);
});
