import { sessionSchema, type Session } from '@voice-planner/language';
import { create } from 'zustand';

import { secrets } from '@/lib/device/secrets';

const KEY = 'session';

type SessionState = {
  /** `undefined` until the keychain has been read. */
  session: Session | null | undefined;
  /** The last session ended because the backend turned its token down. */
  rejected: boolean;
};

export const useSession = create<SessionState>(() => ({ session: undefined, rejected: false }));

let loading: Promise<void> | undefined;

export async function currentSession(): Promise<Session | null> {
  await (loading ??= secrets
    .get(KEY)
    .then((stored) => (stored ? sessionSchema.parse(JSON.parse(stored)) : null))
    .catch(() => null)
    .then((session) => useSession.setState({ session })));
  return useSession.getState().session ?? null;
}

export async function keepSession(session: Session | null, rejected = false): Promise<void> {
  await currentSession();
  await (session ? secrets.set(KEY, JSON.stringify(session)) : secrets.remove(KEY));
  useSession.setState({ session, rejected });
}

export async function rejectToken(token: string): Promise<void> {
  if ((await currentSession())?.token === token) await keepSession(null, true);
}
