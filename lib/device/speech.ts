import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { speechSetup, type Engine } from './speech-setup';

export type SpeechEnd = 'done' | 'interrupted' | 'denied' | 'offline' | 'unavailable';
export type SpeechRun = { stop(): void; cancel(): void };
export type SpeechListener = {
  onStart(): void;
  /** The whole transcript so far, each time that it changes. */
  onText(text: string): void;
  /** Loudness, from 0 to 1. */
  onLevel(level: number): void;
  /** Called once, unless the run is cancelled first. */
  onEnd(end: SpeechEnd): void;
};

/** Android's idle `stop()` and one iOS failure never send `end`. */
const END_WAIT_MS = 2000;
const ABORT_WAIT_MS = 500;
/** Apple's advised limit. */
const MAX_HINTS = 100;
/** Browsers report no loudness, so there each new word stands in for it. */
const WORD_LEVEL = 0.7;

const ENDS: Record<string, SpeechEnd> = {
  'no-speech': 'done',
  'speech-timeout': 'done',
  'not-allowed': 'denied',
  network: 'offline',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  busy: 'interrupted',
};

/** Both phones say `network` when the process that recognises on the phone has died. */
const endAfter = (error: string, onDevice: Engine['onDevice']): SpeechEnd =>
  error === 'network' && onDevice !== 'no' ? 'unavailable' : (ENDS[error] ?? 'unavailable');

/** Events do not say which run they belong to, so a new run waits until an aborted one has sent its last. */
let draining: Promise<void> | undefined;

/** iOS sets a run up in the background, so one that was stopped meanwhile still opens the microphone. */
let lateStartGuard: { remove(): void } | undefined;

function abort(): void {
  draining = new Promise((resolve) => {
    const subscription = Recogniser.addListener('end', drained);
    const timer = setTimeout(drained, ABORT_WAIT_MS);
    let done = false;
    function drained(): void {
      if (done) return;
      done = true;
      subscription.remove();
      clearTimeout(timer);
      speechSetup.afterRun();
      draining = undefined;
      resolve();
    }
  });
  Recogniser.abort();
}

/** Listens once. `hints` are the user's own names, and go only to a recogniser that is on the phone. */
export function listen({ lang, onDevice }: Engine, hints: string[], listener: SpeechListener): SpeechRun {
  const finals: string[] = [];
  let subscriptions: { remove(): void }[] = [];
  let interim = '';
  let outcome: SpeechEnd = 'done';
  let stopping = false;
  let over = false;
  let metered = false;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function close(stillRunning: boolean): void {
    if (over) return;
    over = true;
    clearTimeout(watchdog);
    for (const subscription of subscriptions) subscription.remove();
    if (!subscriptions.length) return;
    if (Platform.OS === 'ios') lateStartGuard = Recogniser.addListener('start', abort);
    if (stillRunning) abort();
    else speechSetup.afterRun();
  }

  function finish(stillRunning: boolean): void {
    if (over) return;
    close(stillRunning);
    listener.onEnd(outcome);
  }

  function expectEnd(): void {
    watchdog ??= setTimeout(() => finish(true), END_WAIT_MS);
  }

  // iOS 17 resends the whole text; the others finalise a segment and start the next from nothing.
  function hear(words: string, isFinal: boolean): void {
    // A final result can be empty, and then the interim words are all there is.
    const segment = words || interim;
    if (!segment) return;
    const changed = segment !== interim;
    const text = [...finals, segment].join(' ');
    if (isFinal) finals.push(segment);
    interim = isFinal ? '' : segment;
    if (!changed) return;
    listener.onText(text);
    if (!metered) listener.onLevel(WORD_LEVEL);
  }

  function start(): void {
    if (over) return;
    lateStartGuard?.remove();
    // On the web a removed listener stays on its recogniser, so each one checks `over`.
    subscriptions = [
      Recogniser.addListener('start', () => over || listener.onStart()),
      Recogniser.addListener('result', ({ results, isFinal }) => {
        if (!over) hear(results[0]?.transcript.trim() ?? '', isFinal);
      }),
      // Both phones send this in place of an empty final result.
      Recogniser.addListener('nomatch', () => over || hear('', true)),
      Recogniser.addListener('volumechange', ({ value }) => {
        metered = true;
        listener.onLevel(Math.min(1, Math.max(0, value / 10)));
      }),
      Recogniser.addListener('error', ({ error }) => {
        if (over) return;
        // Android answers a stop in mid-segment with an error, though nothing went wrong.
        if (!stopping) outcome = endAfter(error, onDevice);
        expectEnd();
      }),
      Recogniser.addListener('end', () => finish(false)),
    ];
    try {
      Recogniser.start({
        lang,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        iosTaskHint: 'dictation',
        requiresOnDeviceRecognition: onDevice !== 'no',
        contextualStrings: onDevice === 'yes' ? hints.slice(0, MAX_HINTS) : [],
        volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
      });
    } catch {
      outcome = 'unavailable';
      finish(false);
    }
  }

  if (draining) void draining.then(start);
  else start();

  return {
    stop() {
      if (over || stopping) return;
      stopping = true;
      if (!subscriptions.length) return finish(false);
      expectEnd();
      Recogniser.stop();
    },
    cancel: () => close(true),
  };
}
