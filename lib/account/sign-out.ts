import { authClient } from '@/lib/api/auth-client';
import { currentSession, keepSession } from '@/lib/api/session';
import { exportThenErase } from '@/lib/backup/delete-all';
import { ask, confirmDanger } from '@/lib/common/ask';
import { showToast } from '@/lib/common/toast';

import { revokeTokens } from './revoke';

export async function signOut(): Promise<void> {
  const choice = await ask({
    title: 'Sign out?',
    message: 'Your records stay on this device, and anyone who opens the app can use them.',
    choices: [
      { key: 'keep', label: 'Sign out and keep records' },
      { key: 'erase', label: 'Export, erase and sign out', danger: true },
    ],
  });
  if (!choice || (choice === 'erase' && !(await exportThenErase()))) return;
  const session = await currentSession();
  await keepSession(null);
  if (session) await revokeTokens(session.token);
}

export async function deleteAccount(): Promise<void> {
  const message =
    'The server forgets your email and passkeys, and signs out every device. Your records stay on this device.';
  if (!(await confirmDanger('Delete your account?', message, 'Delete my account'))) return;
  await authClient.deleteAccount();
  await keepSession(null);
  showToast({ message: 'Your account has been deleted.' });
}
