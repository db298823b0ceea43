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

let loading: Promise<string> | undefined;

/** Names this install. It is kept with the secrets, which no backup carries to another phone. */
export const installId = (): Promise<string> =>
  (loading ??= load().finally(() => {
    loading = undefined;
  }));
