import { ApiError } from '@/lib/api/api-error';
import { authClient } from '@/lib/api/auth-client';
import { inTurn } from '@/lib/common/in-turn';
import { secrets } from '@/lib/device/secrets';

const KEY = 'tokens-to-revoke';

/** Not in the keychain yet. */
const justEnded: string[] = [];

const isDead = (token: string): Promise<boolean> =>
  authClient.signOut(token).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.failure === 'signed-out',
  );

const revokeWaiting = inTurn(async () => {
  const waiting = [...((await secrets.get(KEY))?.split(' ') ?? []), ...justEnded.splice(0)];
  if (!waiting.length) return;
  await secrets.set(KEY, waiting.join(' '));
  const dead = await Promise.all(waiting.map(isDead));
  const left = waiting.filter((_, index) => !dead[index]);
  await (left.length ? secrets.set(KEY, left.join(' ')) : secrets.remove(KEY));
});

/** Ends these sessions on the backend, along with any that it could not be told about earlier. */
export function revokeTokens(...tokens: string[]): Promise<void> {
  justEnded.push(...tokens);
  return revokeWaiting();
}
