import { create } from 'zustand';

import { showError } from '@/lib/common/errors';
import { inTurn } from '@/lib/common/in-turn';
import { goBack, replaceScreen } from '@/lib/common/navigation';
import { preferencesLoaded, usePreferences } from '@/lib/common/preferences';
import { hideToast, showToast } from '@/lib/common/toast';
import { holdReload } from '@/lib/db/reload-hold';
import type { SpeechRun } from '@/lib/device/speech';
import { speechSetup } from '@/lib/device/speech-setup';

import { asDraft, newDraft, type Draft } from './drafts';
import { finishCapture } from './finish';
import { startRun } from './listening-run';
import { capturePlace, showCaptureScreen, showIfWanted } from './listening-screen';
import { advance, usesMicrophone, type Phase, type Session, type SessionEvent } from './listening-state';
import { sayKept } from './settle';
import { discardWords, storeWords, trackWords } from './unstored';

/** The capture on screen. It lives outside React, so that a link can start listening before anything is drawn. */
export const useListening = create<{ session?: Session }>(() => ({}));

let run: SpeechRun | undefined;
let shown = Promise.resolve();
/** The Capture screen is about to give way to Review. */
let handingOver = false;

const current = (): Session | undefined => useListening.getState().session;

export function openSession(): Session | undefined {
  const session = current();
  return session?.outcome ? undefined : session;
}

/** Call after `preferencesLoaded`: from cold, a draft is made before the stored currency is known. */
const draftOf = ({ draft, continued }: Session): Draft => ({
  ...draft,
  transcript: draft.transcript.trim(),
  currency: continued ? draft.currency : usePreferences.getState().currency,
});

async function store(session: Session | undefined): Promise<void> {
  if (session?.changed) await storeWords(draftOf(session)).catch(showError);
}

// The session is read as the write is queued, so a late write cannot bring back a capture that has moved on.
const storeLatest = inTurn(() => preferencesLoaded.then(() => store(openSession())));
const storeLast = (session: Session): void => void preferencesLoaded.then(() => store(session));

function closeScreen({ continued, changed, draft }: Session): void {
  if (capturePlace() !== 'on-top') return;
  if (continued && !changed) replaceScreen('Review', { captureId: draft.id });
  else goBack();
}

async function handOver(session: Session): Promise<void> {
  handingOver = true;
  await Promise.all([shown, preferencesLoaded]);
  handingOver = false;
  const draft = draftOf(session);
  const onScreen = current() === session && capturePlace() === 'on-top';
  const hasNews = !!draft.transcript && session.changed;
  if (onScreen && hasNews) return finishCapture(draft);
  storeLast(session);
  if (!onScreen) return;
  const spoken = session.phase.status !== 'typing';
  if (spoken || !draft.transcript) showToast({ message: spoken ? 'Nothing was heard.' : 'There was nothing to keep.' });
  closeScreen(session);
}

/** Makes the microphone and the disk agree with a step of the machine. */
function enter(session: Session, before?: Session): void {
  const { phase, draft, outcome } = session;
  useListening.setState({ session });
  holdReload(!outcome);
  if (!usesMicrophone(session)) {
    run?.cancel();
    run = undefined;
  } else if (phase !== before?.phase) {
    if (phase.status === 'starting') run = startRun(draft.transcript, phase.handsFree, send);
    if (phase.status === 'stopping') run?.stop();
  }
  if (outcome === 'finished') void handOver(session);
  if (outcome || !before || draft === before.draft) return;
  trackWords(draftOf(session));
  void storeLatest();
}

export function send(event: SessionEvent): void {
  const before = current();
  const after = before && advance(before, event);
  if (after && after !== before) enter(after, before);
}

/** Ends the capture unfinished. Its words wait on Today. */
function setAside(): Session | undefined {
  const session = openSession();
  if (!session) return;
  send({ type: 'leave' });
  storeLast(session);
  if (session.changed && session.draft.transcript.trim()) sayKept();
  return session;
}

function begin(draft: Draft, phase: Phase, continued = false): void {
  // What the last capture said would cover this one's timer.
  hideToast();
  setAside();
  enter({ draft, phase, continued, changed: !continued && !!draft.transcript });
  // After the microphone, which must not wait for a screen to be drawn.
  shown = showCaptureScreen();
}

type Start = Pick<Draft, 'origin'> & { preset?: Draft['preset']; typing?: boolean };

/** Opens Capture, listening or with the keyboard. */
export function startCapture({ origin, preset = null, typing = origin === 'typed' }: Start): void {
  begin(newDraft(origin, preset), typing ? { status: 'typing' } : { status: 'starting', handsFree: origin !== 'mic' });
}

/** Takes words that a link carried to the Review card. */
export function captureText(transcript: string, preset: Draft['preset']): void {
  begin({ ...newDraft('link-text', preset), transcript }, { status: 'typing' });
  send({ type: 'submit' });
}

/** Listens for more, in place of the capture's Review card. */
export function continueCapture(capture: Draft): void {
  begin(asDraft(capture), { status: 'starting', handsFree: false }, true);
}

export async function allowMicrophone(): Promise<void> {
  const asking = openSession()?.phase;
  const granted = await speechSetup.askAccess();
  if (openSession()?.phase === asking) send(granted ? { type: 'listen' } : { type: 'ended', end: 'denied', at: 0 });
}

export function closeCapture(): void {
  const session = setAside();
  if (session) closeScreen(session);
}

export async function discardCapture(): Promise<void> {
  const session = openSession();
  if (!session) return;
  send({ type: 'leave' });
  goBack();
  await preferencesLoaded;
  // Stored first, so that Undo has the latest words to bring back.
  await Promise.all([store(session), discardWords(session.draft.id)]);
}

/** For every change of screen: the back gesture, the browser's buttons, or another screen opening on top. */
export function followScreens(): void {
  if (showIfWanted() || handingOver) return;
  const place = capturePlace();
  const session = openSession();
  if (place === 'absent') setAside();
  else if (place === 'on-top' && !session) startCapture({ origin: 'typed' });
  else if (place === 'covered' && session && usesMicrophone(session)) interruptListening();
}

export const interruptListening = (): void => send({ type: 'ended', end: 'interrupted', at: 0 });
