import { authClient } from '@/lib/api/auth-client';
import { RuleError, showError } from '@/lib/common/errors';
import { showToast } from '@/lib/common/toast';
import { authenticator } from '@/lib/device/passkeys';

import { admit } from './sign-in';

const EXPLANATIONS: Record<string, string> = {
  InvalidStateError: 'This device already has a passkey for your account.',
  NoPasskeyError: 'This device has no passkey for Voice Planner yet. Sign in with an email code, then add one.',
};

function explain({ name }: Error): never {
  throw new RuleError(
    EXPLANATIONS[name] ?? 'This device could not use a passkey. It needs a screen lock; an email code always works.',
  );
}

export async function addPasskey(): Promise<void> {
  const credential = await authenticator.create(await authClient.newPasskeyOptions()).catch(explain);
  if (!credential) return;
  await authClient.addPasskey(credential);
  showToast({ message: 'Passkey added.' });
}

export async function signInWithPasskey(): Promise<boolean> {
  const credential = await authenticator.get(await authClient.passkeySignInOptions()).catch(explain);
  return credential ? admit(await authClient.verifyPasskey(credential)) : false;
}

/** After signing in by code, if the account has no passkey yet. It never stands in the user's way. */
export async function offerPasskey(): Promise<void> {
  const existing = authenticator.isSupported() ? await authClient.passkeys().catch(() => undefined) : undefined;
  if (existing?.length !== 0) return;
  showToast({
    message: 'Signed in. Next time, use one tap?',
    action: { label: 'Add a passkey', run: () => void addPasskey().catch(showError) },
  });
}
