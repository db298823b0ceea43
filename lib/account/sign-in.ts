import { codeProofSchema, codeRequestSchema, type Session } from '@voice-planner/language';

import { authClient } from '@/lib/api/auth-client';
import { currentSession, keepSession } from '@/lib/api/session';
import { exportThenErase } from '@/lib/backup/delete-all';
import { hasRecords } from '@/lib/backup/tables';
import { ask } from '@/lib/common/ask';
import { usePreferences } from '@/lib/common/preferences';
import { read, write } from '@/lib/db';

import { ownerOf, setOwner } from './owner';
import { revokeTokens } from './revoke';

async function mayHaveRecords(email: string): Promise<boolean> {
  const owner = await read(ownerOf);
  if (!owner || owner === email || !(await read(hasRecords))) return true;
  const choice = await ask({
    title: 'These records belong to another account',
    message: `The records on this device were made as ${owner}. What should happen to them when you sign in as ${email}?`,
    choices: [
      { key: 'take', label: 'Take these records over' },
      { key: 'erase', label: 'Export and erase them', danger: true },
    ],
  });
  return choice === 'take' || (choice === 'erase' && exportThenErase());
}

/** Answers whether the user is now signed in. Until they have chosen, the new session is used for nothing. */
export async function admit(session: Session): Promise<boolean> {
  if (!(await mayHaveRecords(session.user.email))) {
    await revokeTokens(session.token);
    return false;
  }
  await write((tx) => setOwner(tx, session.user.email));
  const replaced = await currentSession();
  await keepSession(session);
  if (replaced) await revokeTokens(replaced.token);
  return true;
}

export type Delivery = 'email' | 'console';

export const sendCode = async (email: string): Promise<Delivery> =>
  (await authClient.requestCode(codeRequestSchema.parse({ email }).email)).sentTo;

export const signInWithCode = async (email: string, code: string): Promise<boolean> =>
  admit(
    await authClient.verifyCode(codeProofSchema.parse({ email, code, currency: usePreferences.getState().currency })),
  );
