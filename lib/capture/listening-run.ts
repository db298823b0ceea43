import { AppState } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '@/lib/common/preferences';
import { showToast } from '@/lib/common/toast';
import { onForeground } from '@/lib/device/foreground';
import { feel } from '@/lib/device/haptics';
import { listen, type SpeechEnd, type SpeechRun } from '@/lib/device/speech';
import { speechSetup, type Engine } from '@/lib/device/speech-setup';

import { useKnownNames } from './known-names';
import type { SessionEvent } from './listening-state';

export const LISTENING_LIMIT_MS = 60_000;
const PAUSE_MS = 2500;
const FIRST_WORD_WAIT_MS = 10_000;

/** Loudness from 0 to 1, in a store of its own since it changes ten times a second. */
export const useLevel = create<{ level: number }>(() => ({ level: 0 }));

function hints(): string[] {
  const { names } = useKnownNames.getState();
  return names ? [...names.lists, ...names.goals, ...names.habits.map(({ name }) => name)] : [];
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** One stretch of listening, with its timers. What it hears is added to `before`. It is silent once cancelled. */
export function startRun(before: string, handsFree: boolean, send: (event: SessionEvent) => void): SpeechRun {
  let speech: SpeechRun | undefined;
  let cancelled = false;
  let stopping = false;
  let heard = false;
  let limit: Timer;
  let pause: Timer;
  let unsubscribe: (() => void) | undefined;

  const end = (how: SpeechEnd): void => send({ type: 'ended', end: how, at: Date.now() });

  function stopAtLimit(): void {
    // The speaker may not be looking, and must not think that the rest was heard.
    showToast({ message: 'Listening stops after a minute. “Keep talking” adds more.' });
    send({ type: 'stop' });
  }

  function stopIfSilentFor(ms: number): void {
    clearTimeout(pause);
    // The setting is read late, because from cold it has not loaded yet.
    if (handsFree) pause = setTimeout(() => usePreferences.getState().stopAfterPause && send({ type: 'stop' }), ms);
  }

  function open(engine: Engine): void {
    if (cancelled) return;
    unsubscribe?.();
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && end('interrupted'));
    unsubscribe = () => subscription.remove();
    speech = listen(engine, hints(), {
      onStart() {
        if (!limit) feel('listening');
        limit ??= setTimeout(stopAtLimit, LISTENING_LIMIT_MS);
        if (!heard) stopIfSilentFor(FIRST_WORD_WAIT_MS);
        send({ type: 'started', at: Date.now(), engine });
      },
      onText(words) {
        heard = true;
        stopIfSilentFor(PAUSE_MS);
        send({ type: 'heard', transcript: `${before.trimEnd()} ${words}`.trim() });
      },
      onLevel: (level) => useLevel.setState({ level }),
      onEnd(how) {
        // A phone can claim a model that then fails to load. Its usual recogniser may still work.
        if (how === 'unavailable' && engine.onDevice !== 'no' && !heard && !stopping)
          open({ ...engine, onDevice: 'no' });
        else end(how);
      },
    });
  }

  void speechSetup.check().then((engine) => {
    if (cancelled) return;
    if (engine === 'unasked') send({ type: 'explain' });
    else if (typeof engine === 'string') end(engine);
    else if (AppState.currentState === 'active') open(engine);
    // Only in plain sight; iOS also ends recognition that starts while the app is inactive.
    else unsubscribe = onForeground(() => open(engine));
  });

  return {
    stop() {
      stopping = true;
      feel('stopped');
      if (speech) speech.stop();
      else end('done');
    },
    cancel() {
      cancelled = true;
      clearTimeout(limit);
      clearTimeout(pause);
      unsubscribe?.();
      speech?.cancel();
    },
  };
}
