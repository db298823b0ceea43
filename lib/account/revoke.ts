import { ApiError } from '@/lib/api/api-error';
import { authClient } from '@/lib/api/auth-client';
import { secrets } from '@/lib/device/secrets';

const KEY = 'tokens-to-revoke';

let turn: Promise<unknown> = Promise.resolve();

const isDead = (token: string): Promise<boolean> =>
  authClient.signOut(token).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.failure === 'signed-out',
  );

/** Ends these sessions on the backend, along with any that it could not be told about earlier. */
export function revokeTokens(...tokens: string[]): Promise<void> {
  const done = turn.then(async () => {
    const waiting = [...((await secrets.get(KEY))?.split(' ') ?? []), ...tokens];
    if (!waiting.length) return;
    await secrets.set(KEY, waiting.join(' '));
    const dead = await Promise.all(waiting.map(isDead));
    const left = waiting.filter((_, index) => !dead[index]);
    await (left.length ? secrets.set(KEY, left.join(' ')) : secrets.remove(KEY));
  });
  turn = done.catch(() => undefined);
  return done;
}
