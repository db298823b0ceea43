import { keepSession } from '@/lib/api/session';
import { newDraft } from '@/lib/capture/drafts';
import { captureById, submitCapture } from '@/lib/capture/submit';
import { read } from '@/lib/db';
import { useNetwork } from '@/lib/device/network';

import { sessionOf } from './fake-backend';
import { freshPlanner } from './planner';

/** For `beforeEach`: an empty planner that is signed in and online. */
export async function connectedPlanner() {
  await freshPlanner();
  await keepSession(sessionOf());
  useNetwork.setState({ online: true });
}

export const draftOf = (transcript, origin = 'mic', preset = null) => ({ ...newDraft(origin, preset), transcript });

export const stored = ({ id }) => read((db) => captureById(db, id));

/** Submits the words, and answers the capture as it stands after the first try. */
export async function submitted(...args) {
  const draft = draftOf(...args);
  await submitCapture(draft);
  return stored(draft);
}
