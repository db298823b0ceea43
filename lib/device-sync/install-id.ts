import { newId } from '@/lib/device/ids';
import { secrets } from '@/lib/device/secrets';

const KEY = 'install-id';

async function load(): Promise<string> {
  const stored = await secrets.get(KEY);
  if (stored) return stored;
  const made = newId();
  await secrets.set(KEY, made);
  return made;
}

let loaded: Promise<string> | undefined;

/** Names this install. It is kept with the secrets, which no backup carries to another phone. */
export const installId = (): Promise<string> =>
  // Read once, since the database's queue waits for it. A failure is tried again.
  (loaded ??= load().catch((error: unknown) => {
    loaded = undefined;
    throw error;
  }));
