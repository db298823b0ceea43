import { sessionSchema, type CodeProof, type Session } from '@voice-planner/language';
import { z } from 'zod';

import { callBackend } from './call-backend';

const deliverySchema = z.object({ sentTo: z.enum(['email', 'console']) });

export interface AuthClient {
  requestCode(email: string): Promise<z.infer<typeof deliverySchema>>;
  verifyCode(proof: CodeProof): Promise<Session>;
  signOut(token: string): Promise<unknown>;
}

export const authClient: AuthClient = {
  requestCode: (email) =>
    callBackend({ path: '/auth/otp/request', body: { email }, answer: deliverySchema, token: null }),
  verifyCode: (body) => callBackend({ path: '/auth/otp/verify', body, answer: sessionSchema, token: null }),
  signOut: (token) => callBackend({ path: '/auth/sign-out', answer: z.unknown(), token }),
};
