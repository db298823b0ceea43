import { passkeySchema, sessionSchema, type CodeProof, type Passkey, type Session } from '@voice-planner/language';
import { z } from 'zod';

import { callBackend } from './call-backend';

const deliverySchema = z.object({ sentTo: z.enum(['email', 'console']) });

export interface AuthClient {
  requestCode(email: string): Promise<z.infer<typeof deliverySchema>>;
  verifyCode(proof: CodeProof): Promise<Session>;
  signOut(token: string): Promise<unknown>;
  deleteAccount(): Promise<unknown>;
  passkeys(): Promise<Passkey[]>;
  removePasskey(id: string): Promise<unknown>;
  newPasskeyOptions(): Promise<unknown>;
  addPasskey(credential: object): Promise<unknown>;
  passkeySignInOptions(): Promise<unknown>;
  verifyPasskey(credential: object): Promise<Session>;
}

export const authClient: AuthClient = {
  requestCode: (email) =>
    callBackend({ path: '/auth/otp/request', body: { email }, answer: deliverySchema, token: null }),
  verifyCode: (body) => callBackend({ path: '/auth/otp/verify', body, answer: sessionSchema, token: null }),
  signOut: (token) => callBackend({ path: '/auth/sign-out', answer: z.unknown(), token }),
  deleteAccount: () => callBackend({ path: '/users/me', method: 'DELETE', answer: z.unknown() }),
  passkeys: () => callBackend({ path: '/auth/passkey', method: 'GET', answer: z.array(passkeySchema) }),
  removePasskey: (id) =>
    callBackend({ path: `/auth/passkey/${encodeURIComponent(id)}`, method: 'DELETE', answer: z.unknown() }),
  newPasskeyOptions: () => callBackend({ path: '/auth/passkey/register/options', answer: z.unknown() }),
  addPasskey: (body) => callBackend({ path: '/auth/passkey/register/verify', body, answer: z.unknown() }),
  passkeySignInOptions: () => callBackend({ path: '/auth/passkey/sign-in/options', answer: z.unknown(), token: null }),
  verifyPasskey: (body) =>
    callBackend({ path: '/auth/passkey/sign-in/verify', body, answer: sessionSchema, token: null }),
};
