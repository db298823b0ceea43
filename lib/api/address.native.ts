import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { ApiError } from './api-error';

type SourceCode = Omit<TurboModule, 'getConstants'> & { getConstants(): { scriptURL: string } };

export function backendAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!__DEV__) {
    if (address?.startsWith('https://')) return address;
    throw new ApiError('refused', 'This build has no HTTPS server address, so it works on this phone only.');
  }
  // In development the backend runs beside Metro, whose address the bundle came from.
  return (
    address ||
    `http://${new URL(TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants().scriptURL).hostname}:4000`
  );
}
