import { create, get, isSupported } from 'react-native-passkeys';

const named = (name: string, cause: Error): Error => Object.assign(new Error(cause.message, { cause }), { name });

/** A browser tells what happened by the error's name, iOS by its code, and Android only in its message. */
function explain(error: Error & { code?: string }): null {
  const says = (words: RegExp): boolean => words.test(`${error.name} ${error.code} ${error.message}`);
  if (says(/NotAllowedError|USER_CANCELLED|UserCancelled/)) return null;
  if (says(/InvalidStateError/)) throw named('InvalidStateError', error);
  if (says(/NoCredentials/)) throw named('NoPasskeyError', error);
  throw error;
}

/**
 * Both take the backend's options as they came, and answer `null` if the user backs out. They reject with an
 * `InvalidStateError` if the device has this passkey already, and on Android with a `NoPasskeyError` if it has none.
 */
export const authenticator = {
  isSupported: (): boolean => isSupported(),
  create: (options: unknown): Promise<object | null> => create(options as Parameters<typeof create>[0]).catch(explain),
  get: (options: unknown): Promise<object | null> => get(options as Parameters<typeof get>[0]).catch(explain),
};
