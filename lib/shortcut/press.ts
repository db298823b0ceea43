import { MAX_TRANSCRIPT_LENGTH } from '@voice-planner/language';

import { captureText, openSession, send, startCapture } from '@/lib/capture/listening';
import { usesMicrophone } from '@/lib/capture/listening-state';
import { preferencesLoaded, usePreferences } from '@/lib/common/preferences';
import { showToast } from '@/lib/common/toast';
import { now } from '@/lib/device/clock';
import { links } from '@/lib/device/links';

import { isCaptureLink, readCaptureLink } from './capture-link';
import { useLastPress } from './last-press';

/** A button that bounces, or an automation that fires twice. */
const ECHO_MS = 500;
/** Android pauses the app to deliver a link, so a second press interrupts listening just before it arrives. */
const PAUSED_BY_PRESS_MS = 1500;

let last = { url: '', at: 0 };

/** Answers whether the press was taken as the end of the capture on screen. */
function stopsCapture(): boolean {
  const session = openSession();
  if (!session) return false;
  const { phase } = session;
  const justPaused =
    phase.status === 'typing' &&
    phase.trouble === 'interrupted' &&
    Date.now() - (phase.since ?? 0) < PAUSED_BY_PRESS_MS;
  if (!justPaused && !usesMicrophone(session)) return false;
  send({ type: justPaused ? 'submit' : 'stop' });
  return true;
}

function onLink(url: string): void {
  if (url === last.url && Math.abs(Date.now() - last.at) < ECHO_MS) return;
  last = { url, at: Date.now() };
  const { preset, text, typing } = readCaptureLink(url);
  if (text === undefined) {
    if (!stopsCapture()) startCapture({ origin: 'link', preset, typing });
  } else if (text.length <= MAX_TRANSCRIPT_LENGTH) captureText(text, preset);
  else showToast({ message: `That link’s text is over ${MAX_TRANSCRIPT_LENGTH} characters.`, tone: 'error' });
  useLastPress.setState({ at: now() });
}

async function onOpened(): Promise<void> {
  await preferencesLoaded;
  // A capture left on screen is not pushed aside merely because the app was opened.
  if (usePreferences.getState().listenOnOpen && !stopsCapture() && !openSession()) startCapture({ origin: 'app-open' });
}

export const watchShortcut = (): void => links.watch({ wants: isCaptureLink, onLink, onOpened });
