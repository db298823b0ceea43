import { create, get, isSupported } from 'react-native-passkeys';

/** Each platform reports a dismissed prompt in its own way. */
function quietIfCancelled(error: Error & { code?: string }): null {
  if (
    error.name === 'NotAllowedError' ||
    error.code === 'ERR_USER_CANCELLED' ||
    error.message.includes('UserCancelled')
  )
    return null;
  throw error;
}

/** Both take the backend's options as they came, and answer `null` if the user backs out. */
export const authenticator = {
  isSupported: (): boolean => isSupported(),
  create: (options: unknown): Promise<object | null> =>
    create(options as Parameters<typeof create>[0]).catch(quietIfCancelled),
  get: (options: unknown): Promise<object | null> => get(options as Parameters<typeof get>[0]).catch(quietIfCancelled),
};
