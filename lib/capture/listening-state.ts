import type { SpeechEnd } from '@/lib/device/speech';
import type { Engine } from '@/lib/device/speech-setup';

import type { Draft } from './drafts';

/** Why the keyboard is showing although the user wanted to speak. */
export type Trouble = Exclude<SpeechEnd, 'done'>;

export type Phase =
  | { status: 'explaining' }
  | { status: 'starting'; handsFree: boolean }
  | { status: 'listening'; since: number; engine: Engine }
  | { status: 'stopping' }
  | { status: 'typing'; trouble?: Trouble; since?: number };

export type Session = {
  draft: Draft;
  phase: Phase;
  /** It adds to a capture from the Review card, whose proposal stands until the words change. */
  continued: boolean;
  changed: boolean;
  /** Set once it is over. The rest stays as it was, for the screen to show while it closes. */
  outcome?: 'finished' | 'left';
};

export type SessionEvent =
  | { type: 'listen' | 'explain' | 'stop' | 'type' | 'submit' | 'leave' }
  | { type: 'started'; at: number; engine: Engine }
  | { type: 'heard' | 'edited'; transcript: string }
  | { type: 'ended'; end: SpeechEnd; at: number };

export const usesMicrophone = ({ phase: { status }, outcome }: Session): boolean =>
  !outcome && (status === 'starting' || status === 'listening' || status === 'stopping');

/** The one state machine. An event that does not belong to the present phase changes nothing. */
export function advance(session: Session, event: SessionEvent): Session {
  if (session.outcome) return session;
  const { status } = session.phase;
  const live = usesMicrophone(session);
  const enter = (allowed: boolean, phase: Phase): Session => (allowed ? { ...session, phase } : session);

  switch (event.type) {
    case 'listen':
      return enter(!live, { status: 'starting', handsFree: false });
    case 'explain':
      return enter(status === 'starting', { status: 'explaining' });
    case 'started':
      // A run whose model failed starts again on the usual recogniser.
      if (session.phase.status === 'listening') return enter(true, { ...session.phase, engine: event.engine });
      return enter(status === 'starting', { status: 'listening', since: event.at, engine: event.engine });
    case 'stop':
      return enter(status === 'starting' || status === 'listening', { status: 'stopping' });
    case 'type':
      return enter(status !== 'typing', { status: 'typing' });
    case 'heard':
    case 'edited':
      if (event.type === 'heard' ? !live : status !== 'typing') return session;
      return { ...session, changed: true, draft: { ...session.draft, transcript: event.transcript } };
    case 'ended':
      if (status === 'typing') return session;
      // After Stop the user has said all they meant to, whatever happens to the recogniser.
      if (event.end === 'done' || status === 'stopping') return { ...session, outcome: 'finished' };
      return enter(true, { status: 'typing', trouble: event.end, since: event.at });
    case 'submit':
      return status === 'typing' ? { ...session, outcome: 'finished' } : session;
    case 'leave':
      return { ...session, outcome: 'left' };
  }
}
