import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';

import { localeTag } from './locale';

export type SpeechEnd = 'done' | 'denied' | 'unavailable';
export type SpeechRun = { stop(): void; cancel(): void };

/** Listens once. `onText` gets the whole transcript so far; `onEnd` is called once, unless cancelled. */
export function listen(onText: (text: string) => void, onEnd: (end: SpeechEnd) => void): SpeechRun {
  const finals: string[] = [];
  let ended = false;
  const subscriptions = [
    Recogniser.addListener('result', ({ isFinal, results }) => {
      const words = results[0]?.transcript.trim();
      if (!words) return;
      onText([...finals, words].join(' '));
      if (isFinal) finals.push(words);
    }),
    Recogniser.addListener('error', ({ error }) =>
      finish(error === 'not-allowed' ? 'denied' : error === 'no-speech' ? 'done' : 'unavailable'),
    ),
    Recogniser.addListener('end', () => finish('done')),
  ];
  function finish(end?: SpeechEnd): void {
    if (ended) return;
    ended = true;
    for (const subscription of subscriptions) subscription.remove();
    if (end) onEnd(end);
  }
  Recogniser.requestPermissionsAsync()
    .then(({ granted }) =>
      granted
        ? ended || Recogniser.start({ lang: localeTag(), continuous: true, interimResults: true })
        : finish('denied'),
    )
    .catch(() => finish('unavailable'));
  return {
    stop: () => Recogniser.stop(),
    cancel() {
      if (!ended) Recogniser.abort();
      finish();
    },
  };
}
