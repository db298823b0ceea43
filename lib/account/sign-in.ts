import { codeProofSchema, codeRequestSchema } from '@voice-planner/language';

import { authClient } from '@/lib/api/auth-client';
import { currentSession, keepSession } from '@/lib/api/session';
import { usePreferences } from '@/lib/common/preferences';

export const sendCode = async (email: string): Promise<'email' | 'console'> =>
  (await authClient.requestCode(codeRequestSchema.parse({ email }).email)).sentTo;

export async function signInWithCode(email: string, code: string): Promise<void> {
  await keepSession(
    await authClient.verifyCode(codeProofSchema.parse({ email, code, currency: usePreferences.getState().currency })),
  );
}

export async function signOut(): Promise<void> {
  const session = await currentSession();
  await keepSession(null);
  if (session) await authClient.signOut(session.token);
}
