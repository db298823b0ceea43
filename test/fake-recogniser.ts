const listeners = new Map();
const emit = (name, event) => [...(listeners.get(name) ?? [])].forEach((listener) => listener(event));
const result = (transcript, isFinal) => emit('result', { isFinal, results: transcript ? [{ transcript }] : [] });
/** Native events cross a thread, so none arrives inside the call that caused it. */
const soon = (work) => setTimeout(work, 20);

export const DIALECTS = ['iOS 17', 'iOS 18', 'Android'];

/** The phone's recogniser, with the event orders that the library's native source gives. */
export const recogniser = {
  reset(dialect = 'iOS 18') {
    listeners.clear();
    Object.assign(recogniser, {
      dialect,
      permission: { granted: true, canAskAgain: true },
      grants: true,
      locales: { locales: ['de-DE', 'en-AU', 'en-US'], installedLocales: ['en-US'] },
      starts: [],
      live: false,
      open: false,
      segment: '',
      segments: 0,
      released: 0,
      /** How long a run takes to open the microphone. */
      setupMs: 20,
      /** How long the list of languages takes. */
      localesMs: 0,
      answersStop: true,
      failsToStart: undefined,
    });
  },
  emit,
  say(words) {
    recogniser.segment = `${recogniser.segment} ${words}`.trim();
    result(recogniser.segments ? ` ${recogniser.segment}` : recogniser.segment, false);
  },
  pause({ matched = true } = {}) {
    if (recogniser.dialect === 'iOS 17' || !recogniser.segment) return;
    if (matched) result(recogniser.segment, true);
    else emit('nomatch');
    recogniser.segment = '';
    recogniser.segments += 1;
  },
  end() {
    recogniser.live = recogniser.open = false;
    emit('audioend');
    emit('end');
  },
  fail(error) {
    emit('error', { error });
    recogniser.end();
  },
};

const mockModule = {
  addListener(name, listener) {
    listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
    return { remove: () => listeners.get(name)?.delete(listener) };
  },
  getPermissionsAsync: async () => recogniser.permission,
  requestPermissionsAsync: async () => (recogniser.permission = { granted: recogniser.grants, canAskAgain: false }),
  async getSupportedLocales() {
    if (recogniser.localesMs) await new Promise((resolve) => setTimeout(resolve, recogniser.localesMs));
    return recogniser.locales;
  },
  supportsOnDeviceRecognition: () => true,
  androidTriggerOfflineModelDownload: async () => ({ status: 'download_success' }),
  setAudioSessionActiveIOS: () => (recogniser.released += 1),
  start(options) {
    if (recogniser.open) throw new Error('Started while running');
    const run = recogniser.starts.push(options);
    Object.assign(recogniser, { open: true, segment: '', segments: 0 });
    setTimeout(() => {
      // iOS carries on with its set-up after a stop or an abort.
      if (run !== recogniser.starts.length || (!recogniser.open && recogniser.dialect === 'Android')) return;
      const error = recogniser.failsToStart?.(options);
      if (error && recogniser.dialect === 'Android') return recogniser.fail(error);
      // iOS reports the start before the recogniser has looked for its model.
      if (error) soon(() => recogniser.fail(error));
      recogniser.live = recogniser.open = true;
      for (const name of recogniser.dialect === 'Android' ? ['audiostart', 'start'] : ['start', 'audiostart'])
        emit(name);
    }, recogniser.setupMs);
  },
  stop() {
    if (!recogniser.answersStop) return;
    soon(() => {
      if (!recogniser.open) return;
      if (recogniser.dialect === 'Android' && recogniser.segment) return recogniser.fail('client');
      result(recogniser.segment, true);
      recogniser.end();
    });
  },
  abort() {
    recogniser.live = false;
    soon(() => recogniser.fail('aborted'));
  },
};

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));
